const MAX_CACHE_SIZE = 1000;

/** Caches the results for the tag and class names that a dictionary repeats in each entry. */
export function memoize<Result extends object | string | null>(
  compute: (name: string) => Result,
) {
  const results = new Map<string, Result>();
  return (name: string): Result => {
    let result = results.get(name);
    if (result === undefined) {
      if (results.size === MAX_CACHE_SIZE) {
        results.clear();
      }
      // A copy, because a slice would keep the whole entry in memory.
      const key = Buffer.from(name).toString();
      result = compute(key);
      results.set(key, result);
    }
    return result;
  };
}
