import {addVector, computeDotProduct} from '../embeddings/vectors';
import type {Passage} from './passage';
import type {SenseCandidate} from './senseCandidates';
import {type ContextWord, GENERAL_WORDS} from './senseContext';
import {embedSense, type EmbedWords} from './senseVectors';

/** Scores are on the scale of the logarithm of a sense's frequency. */
const SIMILARITY_SCORE = 6;
/** The weight of the surrounding sentences against the word's own. */
const PASSAGE_WEIGHT = 0.75;
/** A word's own vector is closest to its commonest senses, which WordNet's small counts often miss. */
const TYPICALITY_SCORE = 3.5;
/** The similarity of a sense without cues, as a fraction of the word's own. */
const BASELINE_WEIGHT = 0.6;
/** With this many words among its cues, a sense's vector is half noise. */
const HALF_RELIABLE_CUE_COUNT = 1.5;

export type ScoreSimilarity = (candidate: SenseCandidate) => number;

/** Moves the `similarity` of a sense of the data files toward `baseline`, as far as its vector is unreliable. */
function smoothSimilarity(
  {wordCueCount}: SenseCandidate,
  similarity: number,
  baseline: number,
): number {
  const reliability = wordCueCount / (wordCueCount + HALF_RELIABLE_CUE_COUNT);
  return baseline + reliability * (similarity - baseline);
}

export function createSimilarityScorerFactory(embedWords: EmbedWords) {
  let generalVector: Float32Array | undefined;

  /** Removes the direction of everyday language, which would favor the senses with everyday cues in any context. */
  function embedContext(
    contextWords: ContextWord[],
    passage?: Passage,
  ): Float32Array {
    const vector = embedWords(
      contextWords
        .filter(({isFunctionWord}) => !isFunctionWord)
        .map(({word, weight}) => [word.lemma, weight]),
    );
    if (passage) {
      addVector(vector, passage.vector, PASSAGE_WEIGHT);
    }
    generalVector ??= embedWords([...GENERAL_WORDS].map(word => [word, 1]));
    addVector(vector, generalVector, -computeDotProduct(vector, generalVector));
    return vector;
  }

  /** Returns a function that scores a sense of `lemma` by its word vectors. */
  return function createSimilarityScorer(
    lemma: string,
    contextWords: ContextWord[],
    passage?: Passage,
  ): ScoreSimilarity {
    const contextVector = embedContext(contextWords, passage);
    const lemmaVector = embedWords([[lemma, 1]]);
    const baseline =
      BASELINE_WEIGHT * computeDotProduct(lemmaVector, contextVector);

    return candidate => {
      const vector = (candidate.vector ??= embedSense(
        candidate,
        lemma,
        embedWords,
      ));
      const similarity = computeDotProduct(vector, contextVector);
      return candidate.isWordNetSense
        ? SIMILARITY_SCORE * similarity +
            TYPICALITY_SCORE * computeDotProduct(vector, lemmaVector)
        : SIMILARITY_SCORE * smoothSimilarity(candidate, similarity, baseline);
    };
  };
}
