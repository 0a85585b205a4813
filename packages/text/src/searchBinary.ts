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
