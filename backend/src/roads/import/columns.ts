/** Helpers that build tables in typed arrays, which take a fraction of the memory of objects. */
type NumberArray = Uint8Array | Int32Array | Uint32Array | Float32Array | Float64Array;

const INITIAL_CAPACITY = 256;

/** A typed array that grows. */
export class NumberList<Values extends NumberArray> {
  length = 0;
  private values: Values;
  private readonly ArrayType: new (length: number) => Values;

  constructor(ArrayType: new (length: number) => Values) {
    this.ArrayType = ArrayType;
    this.values = new ArrayType(INITIAL_CAPACITY);
  }

  push(value: number): void {
    if (this.length === this.values.length) {
      const grown = new this.ArrayType(2 * this.length);
      grown.set(this.values);
      this.values = grown;
    }
    this.values[this.length++] = value;
  }

  /** A view of the values pushed so far. */
  toArray(): Values {
    return this.values.subarray(0, this.length) as Values;
  }
}

export function appendToGroup<Key, Value>(groups: Map<Key, Value[]>, key: Key, value: Value): void {
  const group = groups.get(key);
  if (group) {
    group.push(value);
  } else {
    groups.set(key, [value]);
  }
}
