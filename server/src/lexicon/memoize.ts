const MAX_CACHE_SIZE = 30_000;

/** Caches `compute` by its argument. The cache is emptied when it is full. */
export function memoize<Value>(
  compute: (key: string) => Value,
): (key: string) => Value {
  const cache = new Map<string, Value>();
  return key => {
    let value = cache.get(key);
    if (value === undefined) {
      if (cache.size >= MAX_CACHE_SIZE) {
        cache.clear();
      }
      value = compute(key);
      cache.set(key, value);
    }
    return value;
  };
}
