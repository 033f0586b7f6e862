/** Caches a fact about an immutable record for as long as that record lives. */
export const oncePerObject = <Key extends object, Value>(compute: (key: Key) => Value) => {
  const cache = new WeakMap<Key, Value>()
  return (key: Key): Value => {
    let value = cache.get(key)
    if (value === undefined) {
      value = compute(key)
      cache.set(key, value)
    }
    return value
  }
}
