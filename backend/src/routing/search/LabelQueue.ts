import FlatQueue from 'flatqueue';

/**
 * A priority queue that holds its least entry outside the heap. With a good potential, the next
 * label to expand is nearly always the last one pushed, which then costs no heap operation.
 */
export class LabelQueue {
  private readonly heap = new FlatQueue<number>();
  private frontEntry = 0;
  /** Infinity when there is no front entry. */
  private frontKey = Infinity;

  clear(): void {
    this.heap.clear();
    this.frontKey = Infinity;
  }

  /** `key` must be finite. */
  push(entry: number, key: number): void {
    if (key >= this.getLeastKey()) {
      this.heap.push(entry, key);
      return;
    }
    if (this.frontKey < Infinity) {
      this.heap.push(this.frontEntry, this.frontKey);
    }
    this.frontEntry = entry;
    this.frontKey = key;
  }

  /** Infinity when the queue is empty. */
  getLeastKey(): number {
    return this.frontKey < Infinity ? this.frontKey : (this.heap.peekValue() ?? Infinity);
  }

  pop(): number | undefined {
    if (this.frontKey === Infinity) {
      return this.heap.pop();
    }
    this.frontKey = Infinity;
    return this.frontEntry;
  }
}
