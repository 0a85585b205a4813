import {addVector, computeDotProduct} from '../embeddings/vectors';
import type {SenseCandidate} from './senseCandidates';
import type {ContextWord} from './senseContext';
import {embedSense, type EmbedWords} from './senseVectors';

/** Scores are on the scale of the logarithm of a sense's frequency. */
const SIMILARITY_SCORE = 6;
/** The similarity of a sense without cues, as a fraction of the word's own. */
const BASELINE_WEIGHT = 0.8;
/** With fewer words among its cues, a sense's vector is mostly noise. */
const RELIABLE_CUE_COUNT = 4;
/** The weight of the surrounding sentences against the word's own. */
const TOPIC_WEIGHT = 0.75;
/** A word's own vector is closest to its commonest senses, which WordNet's small counts often miss. */
const TYPICALITY_SCORE = 3.5;

/** Returns a function that scores a sense of `lemma` by its word vectors. */
export function createSimilarityScorer(
  lemma: string,
  contextWords: ContextWord[],
  embedWords: EmbedWords,
  topicVector?: Float32Array,
) {
  const contextVector = embedWords(
    contextWords
      .filter(({isFunctionWord}) => !isFunctionWord)
      .map(({word, weight}) => [word.lemma, weight]),
  );
  if (topicVector) {
    addVector(contextVector, topicVector, TOPIC_WEIGHT);
  }
  const lemmaVector = embedWords([[lemma, 1]]);
  const baseline =
    BASELINE_WEIGHT * computeDotProduct(lemmaVector, contextVector);

  return function scoreSimilarity(candidate: SenseCandidate): number {
    const vector = (candidate.vector ??= embedSense(
      candidate,
      lemma,
      embedWords,
    ));
    const similarity = computeDotProduct(vector, contextVector);
    if (candidate.isWordNetSense) {
      const typicality = computeDotProduct(vector, lemmaVector);
      return SIMILARITY_SCORE * similarity + TYPICALITY_SCORE * typicality;
    }
    const reliability = Math.min(
      candidate.wordCueCount / RELIABLE_CUE_COUNT,
      1,
    );
    const gain = reliability * (similarity - baseline);
    // A default sense also fits the contexts that its cues do not describe.
    return (
      SIMILARITY_SCORE *
      (baseline + (candidate.isDefaultSense ? Math.max(gain, 0) : gain))
    );
  };
}
