import {MIN_LINK_SCORE} from '@phrasetrail/corpus';

import type {Embedding} from './types';
import {computeDotProduct} from './vectors';

/** The similarity that scores `MIN_LINK_SCORE`. See docs/network.md. */
const LINK_SIMILARITY = 0.62;
const MAX_FEATURE_BONUS = 0.3;
const MAX_SIMILARITY = 1 + MAX_FEATURE_BONUS;
const MIN_SIMILARITY = -0.4;

/** No pair with a lower cosine reaches `MIN_LINK_SCORE`. */
export const MIN_LINK_COSINE = LINK_SIMILARITY - MAX_FEATURE_BONUS;

/** Maps a similarity to a score, linearly on each side of `LINK_SIMILARITY`. */
function calibrateScore(similarity: number): number {
  const slope =
    similarity >= LINK_SIMILARITY
      ? (1 - MIN_LINK_SCORE) / (MAX_SIMILARITY - LINK_SIMILARITY)
      : MIN_LINK_SCORE / (LINK_SIMILARITY - MIN_SIMILARITY);
  const score = MIN_LINK_SCORE + slope * (similarity - LINK_SIMILARITY);
  return Math.min(Math.max(score, 0), 1);
}

export function computeFeatureOverlap(
  left: Embedding,
  right: Embedding,
): number {
  let overlap = 0;
  for (const [feature, weight] of left.features) {
    overlap += weight * (right.features.get(feature) ?? 0);
  }
  return overlap;
}

export function scoreEmbeddings(left: Embedding, right: Embedding): number {
  return calibrateScore(
    computeDotProduct(left.vector, right.vector) +
      MAX_FEATURE_BONUS * Math.tanh(computeFeatureOverlap(left, right)),
  );
}
