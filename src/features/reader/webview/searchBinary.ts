/** Returns the first index below `length` for which the monotonic `predicate` holds, or `length`. */
export function searchBinary(
  length: number,
  predicate: (index: number) => boolean,
): number {
  let [low, high] = [0, length];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (predicate(middle)) {
      high = middle;
    } else {
      low = middle + 1;
    }
  }
  return low;
}

/** Returns the first of the ascending `offsets` after `offset`, or Infinity. */
export function findNextOffset(offsets: number[], offset: number): number {
  return (
    offsets[
      searchBinary(offsets.length, index => (offsets[index] ?? 0) > offset)
    ] ?? Infinity
  );
}
