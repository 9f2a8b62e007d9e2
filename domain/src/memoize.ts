const MAX_ENTRIES = 10_000;

/** Caches a pure function of one primitive argument. The cache is emptied when it is full. */
export function memoize<Key extends string | number, Value>(compute: (key: Key) => Value) {
  const cache = new Map<Key, Value>();
  return (key: Key): Value => {
    let value = cache.get(key);
    if (value === undefined) {
      if (cache.size >= MAX_ENTRIES) cache.clear();
      value = compute(key);
      cache.set(key, value);
    }
    return value;
  };
}
