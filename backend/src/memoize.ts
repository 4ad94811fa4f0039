interface MemoizedFunction<Key, Value> {
  (key: Key): Value;
  /** Stores a value that another thread has computed. */
  setValue(key: Key, value: Value): void;
}

/** Computes a value once for each object, and keeps it for as long as that object lives. */
export function memoizeByObject<Key extends object, Value extends object>(
  compute: (key: Key) => Value,
): MemoizedFunction<Key, Value> {
  const values = new WeakMap<Key, Value>();

  function getValue(key: Key): Value {
    let value = values.get(key);
    if (!value) {
      value = compute(key);
      values.set(key, value);
    }
    return value;
  }

  getValue.setValue = (key: Key, value: Value) => values.set(key, value);
  return getValue;
}
