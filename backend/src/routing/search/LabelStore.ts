export const NO_LABEL = -1;
export const NO_POSITION = -1;
const INITIAL_CAPACITY = 1 << 14;

function doubleCapacity<Values extends Uint8Array | Int32Array | Float64Array>(
  values: Values,
  ArrayType: new (length: number) => Values,
): Values {
  const grown = new ArrayType(2 * values.length);
  grown.set(values);
  return grown;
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
  /** 1 once a cheaper label has the same turn state and variant. */
  isReplaced = new Uint8Array(INITIAL_CAPACITY);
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
  }

  /** Earlier labels stay readable, but no longer compete with new ones. */
  startSearch(): void {
    this.firstLabelOfSearch = this.count;
  }

  /** The caller sets `goalIndex`, `accessPhase`, `cost` and `distanceM`. */
  append(parent: number, directedEdge: number, turnState: number): number {
    if (this.count === this.parent.length) {
      this.grow();
    }
    const label = this.count++;
    this.parent[label] = parent;
    this.directedEdge[label] = directedEdge;
    this.turnState[label] = turnState;
    this.positionIndex[label] = NO_POSITION;
    this.isReplaced[label] = 0;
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
    if (this.cost[label] >= (rival === NO_LABEL ? Infinity : this.cost[rival])) {
      this.count--;
      return false;
    }
    if (rival !== NO_LABEL) {
      this.isReplaced[rival] = 1;
    }
    this.variant[label] = variant;
    this.previousInState[label] = latest;
    this.latestLabel[turnState] = label;

    return true;
  }

  private grow(): void {
    this.parent = doubleCapacity(this.parent, Int32Array);
    this.directedEdge = doubleCapacity(this.directedEdge, Int32Array);
    this.turnState = doubleCapacity(this.turnState, Int32Array);
    this.goalIndex = doubleCapacity(this.goalIndex, Uint8Array);
    this.accessPhase = doubleCapacity(this.accessPhase, Uint8Array);
    this.positionIndex = doubleCapacity(this.positionIndex, Int32Array);
    this.cost = doubleCapacity(this.cost, Float64Array);
    this.distanceM = doubleCapacity(this.distanceM, Float64Array);
    this.isReplaced = doubleCapacity(this.isReplaced, Uint8Array);
    this.variant = doubleCapacity(this.variant, Int32Array);
    this.previousInState = doubleCapacity(this.previousInState, Int32Array);
  }
}
