/** Keys come from users' text, so a cache needs a bound. */
const MAX_CACHE_SIZE = 100_000;

export function memoize<Result>(
  compute: (key: string) => Result,
): (key: string) => Result {
  const cache = new Map<string, Result>();
  return key => {
    let result = cache.get(key);
    if (result === undefined) {
      if (cache.size >= MAX_CACHE_SIZE) {
        cache.clear();
      }
      result = compute(key);
      cache.set(key, result);
    }
    return result;
  };
}
