import {crc32} from 'node:zlib';

import type {Embedding} from './types';

/** A key filter is a Bloom filter of an embedding's features, characters and mentioned words. */

const FILTER_BYTE_COUNT = 128;
const FILTER_BIT_COUNT = 8 * FILTER_BYTE_COUNT;

/** Returns the indexes of the bits that stand for `key`. */
export function hashKey(key: string): number[] {
  const hash = crc32(key);
  return [hash % FILTER_BIT_COUNT, (hash >>> 16) % FILTER_BIT_COUNT];
}

export function createKeyFilter({
  features,
  characters,
  mentions,
}: Embedding): Uint8Array {
  const filter = new Uint8Array(FILTER_BYTE_COUNT);
  const mentionedWords = mentions.flatMap(([words]) => words.split('\t'));
  for (const key of [
    ...features.keys(),
    ...characters.keys(),
    ...mentionedWords,
  ]) {
    for (const bit of hashKey(key)) {
      filter[bit >> 3] = (filter[bit >> 3] ?? 0) | (1 << (bit & 7));
    }
  }
  return filter;
}

/** False proves that the embedding at `rowIndex` of the concatenated `filters` lacks the key. */
export function mayHaveKey(
  filters: Uint8Array,
  rowIndex: number,
  keyBits: number[],
): boolean {
  const start = rowIndex * FILTER_BYTE_COUNT;
  return keyBits.every(
    bit => (filters[start + (bit >> 3)] ?? 0) & (1 << (bit & 7)),
  );
}
