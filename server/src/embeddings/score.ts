import {MIN_LINK_SCORE} from '@phrasetrail/corpus';

import type {Embedding} from './types';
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

export function scoreEmbeddings(left: Embedding, right: Embedding): number {
  const mentionWeight = Math.max(
    getMentionWeight(left, right.lemma),
    getMentionWeight(right, left.lemma),
  );
  const evidence =
    computeFeatureOverlap(left, right) +
    CHARACTER_FACTOR * sumSharedWeights(left.characters, right.characters) +
    MENTION_FACTOR * mentionWeight;
  const penalty = SENSE_INDEX_PENALTY * (left.senseIndex + right.senseIndex);
  return calibrateScore(
    computeDotProduct(left.vector, right.vector) +
      MAX_BONUS * Math.tanh(evidence) -
      penalty,
  );
}
