import {addVector, computeDotProduct} from '../embeddings/vectors';
import type {SenseCandidate} from './senseCandidates';
import type {ContextWord} from './senseContext';
import {embedSense, type EmbedWords} from './senseVectors';

/** Scores are on the scale of the logarithm of a sense's frequency. */
const SIMILARITY_SCORE = 6;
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

  return function scoreSimilarity(candidate: SenseCandidate): number {
    const vector = (candidate.vector ??= embedSense(
      candidate,
      lemma,
      embedWords,
    ));
    // The order of the data files' senses is more reliable than their vectors.
    const typicality = candidate.isWordNetSense
      ? computeDotProduct(vector, lemmaVector)
      : 0;
    return (
      SIMILARITY_SCORE * computeDotProduct(vector, contextVector) +
      TYPICALITY_SCORE * typicality
    );
  };
}
