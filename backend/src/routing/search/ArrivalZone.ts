import { RuleFlag } from '../../restrictions/index.ts';
import { getEdge, getTailNode, reverseDirectedEdge, TURN_BANNED } from '../../roads/index.ts';
import type { CostModel } from '../costs/CostModel.ts';
import { ShapeFlag } from '../costs/edgeShapes.ts';
import type { Seeds } from '../metrics/HierarchyPotential.ts';
import { NO_INDEX, type IndexTable } from './IndexTable.ts';
import type { LabelQueue } from './LabelQueue.ts';
import type { GoalPosition } from './stops.ts';

/** The cheapest way inside the zone from the head of a directed edge. A class, as `Label` is. */
export class ZoneEntry {
  constructor(
    readonly directedEdge: number,
    /** Null when the stop is on the next edge. */
    readonly next: ZoneEntry | null,
    /** Infinity for the edge of a stop, unless a way from its head leads to the stop too. */
    readonly remainingCost: number,
    readonly remainingM: number,
  ) {}
}

/**
 * The roads that lead to a stop, searched backward with turns. Here the metric does not hold:
 * local-access roads are open, and off-network road costs little extra. Every route from outside
 * enters through the frontier, so a stop that turn rules cut off has an infinite potential.
 */
export class ArrivalZone {
  readonly entries: ZoneEntry[] = [];
  /** The tails of the outermost edges, with the cost of the trip from them. */
  readonly frontier: Seeds = { nodes: [], costs: [] };
  readonly frontierEntries: ZoneEntry[] = [];
  private readonly queue: LabelQueue;
  private readonly costModel: CostModel;
  private readonly entryIndexes: IndexTable;

  /** `entryIndexes` is a buffer by directed edge. */
  constructor(costModel: CostModel, entryIndexes: IndexTable, queue: LabelQueue) {
    this.queue = queue;
    this.costModel = costModel;
    this.entryIndexes = entryIndexes;
  }

  /** Searches to the end of the allowance and of local-access roads, and at least `minEdgeCount` edges. */
  build(positions: readonly GoalPosition[], minEdgeCount: number): void {
    const { costModel, queue } = this;
    queue.clear();
    this.entryIndexes.clear();
    for (const { directedEdge } of positions) {
      this.addEntry(new ZoneEntry(directedEdge, null, Infinity, Infinity));
    }
    for (const { directedEdge, offsetM, snapCost, onwardCost, onwardM } of positions) {
      const cost =
        snapCost + onwardCost + costModel.getSpanCost(directedEdge, 0, offsetM, Infinity, onwardM);
      const flags = costModel.getSpanFlags(directedEdge, 0, offsetM);
      this.addPredecessors(null, directedEdge, flags, cost, onwardM + offsetM);
    }
    for (let index = queue.pop(); index !== undefined; index = queue.pop()) {
      const entry = this.entries[index];
      if (this.entryIndexes.getIndex(entry.directedEdge) === index) {
        this.expandEntry(entry, minEdgeCount);
      }
    }
  }

  containsEdge(directedEdge: number): boolean {
    return this.findEntry(directedEdge) !== null;
  }

  /** From the head of a directed edge, staying inside the zone. Infinity outside it. */
  getRemainingCost(directedEdge: number): number {
    const entry = this.findEntry(directedEdge);
    return entry ? entry.remainingCost : Infinity;
  }

  getRemainingM(directedEdge: number): number {
    const entry = this.findEntry(directedEdge);
    return entry ? entry.remainingM : Infinity;
  }

  private findEntry(directedEdge: number): ZoneEntry | null {
    const index = this.entryIndexes.getIndex(directedEdge);
    return index === NO_INDEX ? null : this.entries[index];
  }

  private expandEntry(entry: ZoneEntry, minEdgeCount: number): void {
    const { costModel } = this;
    const { directedEdge, remainingCost, remainingM } = entry;
    const lengthM = costModel.graph.lengthM[getEdge(directedEdge)];
    const isInAllowance = remainingM + lengthM < costModel.allowanceM;
    const cost =
      remainingCost +
      (isInAllowance && costModel.isPlainEdge(directedEdge)
        ? costModel.getPlainCost(directedEdge, true)
        : costModel.getSpanCost(directedEdge, 0, lengthM, Infinity, remainingM));
    if (cost === Infinity) {
      return;
    }
    const flags = costModel.terms.rules.flags[directedEdge];
    const isInside =
      isInAllowance || (flags & RuleFlag.LocalAccess) !== 0 || this.entries.length < minEdgeCount;
    if (isInside) {
      this.addPredecessors(entry, directedEdge, flags, cost, remainingM + lengthM);
    } else {
      this.frontier.nodes.push(getTailNode(costModel.graph, directedEdge));
      this.frontier.costs.push(cost);
      this.frontierEntries.push(entry);
    }
  }

  /** `cost` and `remainingM` are from the tail of `to`, and `flags` are those of `to`. */
  private addPredecessors(
    next: ZoneEntry | null,
    to: number,
    flags: number,
    cost: number,
    remainingM: number,
  ): void {
    const { costModel } = this;
    const { graph, shapes, terms } = costModel;
    const toShape = shapes[to];
    const node = getTailNode(graph, to);
    const allowsLocalAccess = (flags & RuleFlag.LocalAccess) !== 0;
    const isInAllowance = remainingM < costModel.allowanceM;
    const endSlot = graph.firstOutgoing[node + 1];
    for (let slot = graph.firstOutgoing[node]; slot < endSlot; slot++) {
      const from = reverseDirectedEdge(graph.outgoing[slot]);
      const fromShape = shapes[from];
      const knownCost = this.getRemainingCost(from);
      if (
        knownCost <= cost ||
        from === reverseDirectedEdge(to) ||
        !(fromShape & ShapeFlag.Open) ||
        (!allowsLocalAccess && terms.rules.flags[from] & RuleFlag.LocalAccess) ||
        costModel.getNextTurnState(from, to, toShape) === TURN_BANNED
      ) {
        continue;
      }
      const remainingCost = cost + costModel.getTurnCost(fromShape, toShape, 0, isInAllowance);
      if (remainingCost < knownCost) {
        if (!(shapes[reverseDirectedEdge(from)] & ShapeFlag.DeadEnd)) {
          this.queue.push(this.entries.length, remainingCost);
        }
        this.addEntry(new ZoneEntry(from, next, remainingCost, remainingM));
      }
    }
  }

  private addEntry(entry: ZoneEntry): void {
    this.entryIndexes.setIndex(entry.directedEdge, this.entries.length);
    this.entries.push(entry);
  }
}
