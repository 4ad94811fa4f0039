export const NO_LABEL = -1;
export const NO_POSITION = -1;
const INITIAL_CAPACITY = 1 << 16;
/** The memory of a larger search is released before the next one. */
const MAX_RETAINED_CAPACITY = 1 << 18;

/** A label is replaced by a cheaper one that has the same turn state and variant. */
export const LabelStatus = { Replaceable: 0, Replaced: 1, Final: 2 } as const;

function resizeArray<Values extends Uint8Array | Int32Array | Float64Array>(
  values: Values,
  ArrayType: new (length: number) => Values,
  length: number,
): Values {
  const resized = new ArrayType(length);
  resized.set(values.subarray(0, length));
  return resized;
}

/**
 * The labels of a search, in parallel arrays that are reused between searches. A label is a partial
 * route that ends at the head of its edge, or at a stop on that edge.
 */
export class LabelStore {
  count = 0;
  parent = new Int32Array(INITIAL_CAPACITY);
  directedEdge = new Int32Array(INITIAL_CAPACITY);
  turnState = new Int32Array(INITIAL_CAPACITY);
  /** The goal that the route is heading for. */
  goalIndex = new Uint8Array(INITIAL_CAPACITY);
  accessPhase = new Uint8Array(INITIAL_CAPACITY);
  /** Which position of the stop the label is at, or NO_POSITION at the head of the edge. */
  positionIndex = new Int32Array(INITIAL_CAPACITY);
  cost = new Float64Array(INITIAL_CAPACITY);
  distanceM = new Float64Array(INITIAL_CAPACITY);
  status = new Uint8Array(INITIAL_CAPACITY);
  private variant = new Int32Array(INITIAL_CAPACITY);
  private previousInState = new Int32Array(INITIAL_CAPACITY);
  /** By turn state. An entry is valid only if that label is of this search and has that state. */
  private readonly latestLabel: Int32Array;
  private firstLabelOfSearch = 0;

  constructor(turnStateCount: number) {
    this.latestLabel = new Int32Array(turnStateCount);
  }

  clear(): void {
    this.count = 0;
    if (this.parent.length > MAX_RETAINED_CAPACITY) {
      this.resize(INITIAL_CAPACITY);
    }
  }

  /** Earlier labels stay readable, but no longer compete with new ones. */
  startSearch(): void {
    this.firstLabelOfSearch = this.count;
  }

  /** The caller sets `goalIndex`, `accessPhase`, `cost` and `distanceM`. */
  append(parent: number, directedEdge: number, turnState: number): number {
    if (this.count === this.parent.length) {
      this.resize(2 * this.count);
    }
    const label = this.count++;
    this.parent[label] = parent;
    this.directedEdge[label] = directedEdge;
    this.turnState[label] = turnState;
    this.positionIndex[label] = NO_POSITION;
    this.status[label] = LabelStatus.Replaceable;
    return label;
  }

  /**
   * Keeps the last label if it is the cheapest with its turn state and `variant`, and removes it
   * otherwise. Labels that may continue differently must differ in `variant`.
   */
  keepLastIfCheapest(variant: number): boolean {
    const label = this.count - 1;
    const turnState = this.turnState[label];
    const entry = this.latestLabel[turnState];
    const isValid =
      entry >= this.firstLabelOfSearch &&
      entry < label &&
      this.turnState[entry] === turnState &&
      this.positionIndex[entry] === NO_POSITION;
    const latest = isValid ? entry : NO_LABEL;
    let rival = latest;
    while (rival !== NO_LABEL && this.variant[rival] !== variant) {
      rival = this.previousInState[rival];
    }
    const isKept =
      rival === NO_LABEL
        ? this.cost[label] < Infinity
        : this.cost[label] < this.cost[rival] && this.status[rival] !== LabelStatus.Final;
    if (!isKept) {
      this.count--;
      return false;
    }
    if (rival !== NO_LABEL) {
      this.status[rival] = LabelStatus.Replaced;
    }
    this.variant[label] = variant;
    this.previousInState[label] = latest;
    this.latestLabel[turnState] = label;

    return true;
  }

  private resize(capacity: number): void {
    this.parent = resizeArray(this.parent, Int32Array, capacity);
    this.directedEdge = resizeArray(this.directedEdge, Int32Array, capacity);
    this.turnState = resizeArray(this.turnState, Int32Array, capacity);
    this.goalIndex = resizeArray(this.goalIndex, Uint8Array, capacity);
    this.accessPhase = resizeArray(this.accessPhase, Uint8Array, capacity);
    this.positionIndex = resizeArray(this.positionIndex, Int32Array, capacity);
    this.cost = resizeArray(this.cost, Float64Array, capacity);
    this.distanceM = resizeArray(this.distanceM, Float64Array, capacity);
    this.status = resizeArray(this.status, Uint8Array, capacity);
    this.variant = resizeArray(this.variant, Int32Array, capacity);
    this.previousInState = resizeArray(this.previousInState, Int32Array, capacity);
  }
}
