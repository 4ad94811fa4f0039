export const NO_INDEX = -1;
/** Leaves room in 32 bits for any index. */
const MAX_OFFSET = 2 ** 30;

/** A table from small integers to array indexes, which is cleared in constant time. */
export class IndexTable {
  /** By key: its index plus `offset`. A lower value was set before the last `clear`. */
  private readonly values: Int32Array;
  private offset = 1;
  private nextOffset = 1;

  constructor(keyCount: number) {
    this.values = new Int32Array(keyCount);
  }

  clear(): void {
    if (this.nextOffset > MAX_OFFSET) {
      this.values.fill(0);
      this.nextOffset = 1;
    }
    this.offset = this.nextOffset;
  }

  getIndex(key: number): number {
    const index = this.values[key] - this.offset;
    return index < 0 ? NO_INDEX : index;
  }

  /** `index` must be higher than every other since the last `clear`. */
  setIndex(key: number, index: number): void {
    this.values[key] = this.offset + index;
    this.nextOffset = this.offset + index + 1;
  }
}
