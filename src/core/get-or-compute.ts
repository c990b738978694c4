/** Returns the value that `cache` holds for `key`, after storing `compute()` if there is none. */
export function getOrCompute<Key, Value extends object>(
  cache: Map<Key, Value>,
  key: Key,
  compute: () => Value,
): Value {
  let value = cache.get(key);
  if (value === undefined) {
    value = compute();
    cache.set(key, value);
  }
  return value;
}
