import {searchBinary} from '@phrasetrail/text';

/** Returns the first of the ascending `offsets` after `offset`, or Infinity. */
export function findNextOffset(offsets: number[], offset: number): number {
  return (
    offsets[
      searchBinary(offsets.length, index => (offsets[index] ?? 0) > offset)
    ] ?? Infinity
  );
}
