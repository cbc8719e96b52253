/**
 * Caches `compute` per key, so that a document-wide value costs one pass however many elements need it.
 * A thrown error is cached too; otherwise one malformed amount would make validation quadratic.
 */
export function memoize<Key extends object, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  const results = new WeakMap<Key, { value: Value } | { error: unknown }>();
  return (key) => {
    let result = results.get(key);
    if (!result) {
      try {
        result = { value: compute(key) };
      } catch (error) {
        result = { error };
      }
      results.set(key, result);
    }
    if ('error' in result) throw result.error;
    return result.value;
  };
}
