import {preventInlining} from '../preventInlining';

const MAX_CACHE_SIZE = 30_000;

/** Caches `compute` by its argument. The cache is emptied when it is full. */
export function memoize<Value>(
  compute: (key: string) => Value,
): (key: string) => Value {
  const cache = new Map<string, Value>();

  const addValue = preventInlining((key: string) => {
    if (cache.size >= MAX_CACHE_SIZE) {
      cache.clear();
    }
    const value = compute(key);
    cache.set(key, value);
    return value;
  });

  return key => {
    const value = cache.get(key);
    return value === undefined ? addValue(key) : value;
  };
}
