import {DictionaryError} from './dictionaryError';

const MEBIBYTE = 1024 ** 2;
const GIBIBYTE = 1024 ** 3;

export const MAX_OUTPUT_BYTES = 4 * GIBIBYTE;
/** Applies to whatever is in memory as a whole: a block, an index or a resource. */
export const MAX_BUFFER_BYTES = 128 * MEBIBYTE;
/** Applies to an entry, a header and the stylesheet. */
export const MAX_TEXT_LENGTH = 8 * MEBIBYTE;
export const MAX_ELEMENT_DEPTH = 5000;
export const MAX_ARCHIVE_FILES = 200_000;

const MAX_EXPANSION_RATIO = 100;
const MIN_EXPANSION_BYTES = GIBIBYTE;
const MAX_EXPANSION_BYTES = 8 * GIBIBYTE;

export function assertWithinLimit(
  name: string,
  value: number,
  limit: number,
): void {
  if (value > limit) {
    throw new DictionaryError('tooLarge', `${name} ${value} exceeds ${limit}`);
  }
}

/** Returns a function that adds up the bytes that all stages of a conversion produce. */
export function createExpansionCounter(inputBytes: number) {
  const limit = Math.min(
    Math.max(inputBytes * MAX_EXPANSION_RATIO, MIN_EXPANSION_BYTES),
    MAX_EXPANSION_BYTES,
  );
  let totalBytes = 0;
  return (byteCount: number): void => {
    totalBytes += byteCount;
    assertWithinLimit('Decompressed size', totalBytes, limit);
  };
}
