const MAX_CACHE_SIZE = 30_000;

/** Returns an object without a prototype. V8 interns its keys, so it finds a recurring string faster than a Map does. */
export function createStringMap<Value>(): Record<string, Value> {
  return Object.create(null);
}

/** Caches `compute` by its argument. The cache is emptied when it is full. */
export function memoize<Value>(
  compute: (key: string) => Value,
): (key: string) => Value {
  let cache = createStringMap<Value>();
  let cacheSize = 0;
  return key => {
    let value = cache[key];
    if (value === undefined) {
      if (cacheSize >= MAX_CACHE_SIZE) {
        cache = createStringMap();
        cacheSize = 0;
      }
      value = compute(key);
      cache[key] = value;
      cacheSize++;
    }
    return value;
  };
}
