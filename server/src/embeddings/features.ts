import type {Embedding} from './types';

/** Returns the JSON of all but the lemma and the vector. */
export function encodeFeatures({
  features,
  characters,
  mentions,
  senseIndex,
}: Embedding): string {
  return JSON.stringify([[...features], [...characters], mentions, senseIndex]);
}

export function decodeEmbedding(
  lemma: string,
  vector: Float32Array,
  featuresJson: string,
): Embedding {
  const [features, characters, mentions, senseIndex] = JSON.parse(featuresJson);
  return {
    lemma,
    senseIndex,
    vector,
    features: new Map(features),
    characters: new Map(characters),
    mentions,
  };
}
