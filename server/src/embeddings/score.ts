import {MIN_LINK_SCORE} from '@phrasetrail/corpus';

import {hashKey, mayHaveKey} from './keyFilter';
import type {Embedding, EmbeddingMatrix} from './types';
import {computeDotProduct} from './vectors';

/** The similarity that scores `MIN_LINK_SCORE`. See docs/network.md. */
const LINK_SIMILARITY = 0.72;
const MAX_BONUS = 0.35;
const CHARACTER_FACTOR = 0.7;
const MENTION_FACTOR = 0.7;
/** Ranks the neighbors of a phrase's most frequent sense first. */
const SENSE_INDEX_PENALTY = 0.08;
const MAX_SIMILARITY = 1 + MAX_BONUS;
const MIN_SIMILARITY = -0.4;

/** No pair with a lower cosine reaches `MIN_LINK_SCORE`. */
export const MIN_LINK_COSINE = LINK_SIMILARITY - MAX_BONUS;

/** Maps a similarity to a score, linearly on each side of `LINK_SIMILARITY`. */
function calibrateScore(similarity: number): number {
  const slope =
    similarity >= LINK_SIMILARITY
      ? (1 - MIN_LINK_SCORE) / (MAX_SIMILARITY - LINK_SIMILARITY)
      : MIN_LINK_SCORE / (LINK_SIMILARITY - MIN_SIMILARITY);
  const score = MIN_LINK_SCORE + slope * (similarity - LINK_SIMILARITY);
  return Math.min(Math.max(score, 0), 1);
}

function sumSharedWeights(
  left: Map<string, number>,
  right: Map<string, number>,
): number {
  let sum = 0;
  for (const [key, weight] of left) {
    sum += weight * (right.get(key) ?? 0);
  }
  return sum;
}

function getMentionWeight({mentions}: Embedding, lemma: string): number {
  return mentions.find(([words]) => words.includes(`\t${lemma}\t`))?.[1] ?? 0;
}

export function computeFeatureOverlap(
  left: Embedding,
  right: Embedding,
): number {
  return sumSharedWeights(left.features, right.features);
}

function computeBonus(
  featureOverlap: number,
  characterOverlap: number,
  mentionWeight: number,
): number {
  const evidence =
    featureOverlap +
    CHARACTER_FACTOR * characterOverlap +
    MENTION_FACTOR * mentionWeight;
  return MAX_BONUS * Math.tanh(evidence);
}

export function scoreEmbeddings(left: Embedding, right: Embedding): number {
  const bonus = computeBonus(
    computeFeatureOverlap(left, right),
    sumSharedWeights(left.characters, right.characters),
    Math.max(
      getMentionWeight(left, right.lemma),
      getMentionWeight(right, left.lemma),
    ),
  );
  const penalty = SENSE_INDEX_PENALTY * (left.senseIndex + right.senseIndex);
  return calibrateScore(
    computeDotProduct(left.vector, right.vector) + bonus - penalty,
  );
}

/** Returns a function that gives an upper bound of a row's score against `center`, without reading the row. */
export function createScoreBound(center: Embedding) {
  const hashKeys = (weights: Map<string, number>) =>
    [...weights].map(([key, weight]) => ({keyBits: hashKey(key), weight}));
  const features = hashKeys(center.features);
  const characters = hashKeys(center.characters);
  const lemmaBits = hashKey(center.lemma);

  return ({summary}: EmbeddingMatrix, rowIndex: number, cosine: number) => {
    if (!summary) {
      return calibrateScore(cosine + MAX_BONUS);
    }
    const mayShareKey = (keyBits: number[]) =>
      mayHaveKey(summary.keyFilters, rowIndex, keyBits);
    // No weight of the row exceeds 1.
    const sumWeights = (keys: typeof features) =>
      keys.reduce(
        (sum, {keyBits, weight}) => (mayShareKey(keyBits) ? sum + weight : sum),
        0,
      );
    const mentionWeight = mayShareKey(lemmaBits)
      ? 1
      : getMentionWeight(center, summary.lemmas[rowIndex] ?? '');
    return calibrateScore(
      cosine +
        computeBonus(
          sumWeights(features),
          sumWeights(characters),
          mentionWeight,
        ),
    );
  };
}

/** Returns the highest result of `compare` over all pairs, or 0 if there is none. */
export function computeBestMatch(
  leftEmbeddings: Embedding[],
  rightEmbeddings: Embedding[],
  compare: (left: Embedding, right: Embedding) => number,
): number {
  const results = leftEmbeddings.flatMap(left =>
    rightEmbeddings.map(right => compare(left, right)),
  );
  return Math.max(0, ...results);
}
