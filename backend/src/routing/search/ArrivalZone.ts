import { RuleFlag } from '../../restrictions/index.ts';
import {
  getEdge,
  getNextTurnState,
  getNodeDegree,
  getTailNode,
  reverseDirectedEdge,
  TURN_BANNED,
} from '../../roads/index.ts';
import type { CostModel } from '../costs/CostModel.ts';
import type { Seeds } from '../metrics/HierarchyPotential.ts';
import type { LabelQueue } from './LabelQueue.ts';
import type { GoalPosition } from './stops.ts';

export const NO_ENTRY = -1;

/**
 * The roads that lead to a stop, searched backward with turns. Here the metric does not hold:
 * local-access roads are open, and off-network road costs little extra. Every route from outside
 * enters through the frontier, so a stop that turn rules cut off has an infinite potential.
 */
export class ArrivalZone {
  /** The tails of the outermost edges, with the cost of the trip from them. */
  readonly frontier: Seeds = { nodes: [], costs: [] };
  readonly frontierEntries: number[] = [];
  /** By entry: a directed edge, the entry after it, and the cost and length from its head. */
  readonly directedEdges: number[] = [];
  readonly nextEntries: number[] = [];
  readonly remainingCosts: number[] = [];
  private readonly remainingLengthsM: number[] = [];
  private readonly queue: LabelQueue;
  private readonly costModel: CostModel;
  private readonly entryByEdge: Int32Array;

  /** `entryByEdge` is a buffer by directed edge. It needs no clearing between zones. */
  constructor(costModel: CostModel, entryByEdge: Int32Array, queue: LabelQueue) {
    this.queue = queue;
    this.costModel = costModel;
    this.entryByEdge = entryByEdge;
  }

  /** Searches to the end of the allowance and of local-access roads, and at least `minEdgeCount` edges. */
  build(positions: readonly GoalPosition[], minEdgeCount: number): void {
    const { costModel, queue } = this;
    queue.clear();
    for (const { directedEdge, offsetM, snapCost, onwardCost, onwardM } of positions) {
      const cost =
        snapCost + onwardCost + costModel.getSpanCost(directedEdge, 0, offsetM, Infinity, onwardM);
      const flags = costModel.getSpanFlags(directedEdge, 0, offsetM);
      this.addPredecessors(NO_ENTRY, directedEdge, flags, cost, onwardM + offsetM);
    }
    for (let entry = queue.pop(); entry !== undefined; entry = queue.pop()) {
      if (this.entryByEdge[this.directedEdges[entry]] === entry) {
        this.expandEntry(entry, minEdgeCount);
      }
    }
  }

  /** From the head of a directed edge, staying inside the zone. Infinity outside it. */
  getRemainingCost(directedEdge: number): number {
    const entry = this.findEntry(directedEdge);
    return entry === NO_ENTRY ? Infinity : this.remainingCosts[entry];
  }

  getRemainingM(directedEdge: number): number {
    const entry = this.findEntry(directedEdge);
    return entry === NO_ENTRY ? Infinity : this.remainingLengthsM[entry];
  }

  private findEntry(directedEdge: number): number {
    const entry = this.entryByEdge[directedEdge];
    const isValid = entry < this.directedEdges.length && this.directedEdges[entry] === directedEdge;
    return isValid ? entry : NO_ENTRY;
  }

  private expandEntry(entry: number, minEdgeCount: number): void {
    const { costModel } = this;
    const directedEdge = this.directedEdges[entry];
    const lengthM = costModel.graph.lengthM[getEdge(directedEdge)];
    const afterM = this.remainingLengthsM[entry];
    const cost =
      this.remainingCosts[entry] +
      costModel.getSpanCost(directedEdge, 0, lengthM, Infinity, afterM);
    if (cost === Infinity) {
      return;
    }
    const flags = costModel.getSpanFlags(directedEdge, 0, lengthM);
    const isInside =
      afterM + lengthM < costModel.allowanceM ||
      (flags & RuleFlag.LocalAccess) !== 0 ||
      this.directedEdges.length < minEdgeCount;
    if (isInside) {
      this.addPredecessors(entry, directedEdge, flags, cost, afterM + lengthM);
    } else {
      this.frontier.nodes.push(getTailNode(costModel.graph, directedEdge));
      this.frontier.costs.push(cost);
      this.frontierEntries.push(entry);
    }
  }

  /** `cost` and `remainingM` are from the tail of `to`, and `flags` are those of `to`. */
  private addPredecessors(
    nextEntry: number,
    to: number,
    flags: number,
    cost: number,
    remainingM: number,
  ): void {
    const { costModel } = this;
    const { graph, terms } = costModel;
    const node = getTailNode(graph, to);
    const allowsLocalAccess = (flags & RuleFlag.LocalAccess) !== 0;
    for (let slot = graph.firstOutgoing[node]; slot < graph.firstOutgoing[node + 1]; slot++) {
      const from = reverseDirectedEdge(graph.outgoing[slot]);
      const isLocalAccess = (terms.rules.flags[from] & RuleFlag.LocalAccess) !== 0;
      if (
        graph.isDirectionOpen[from] &&
        (allowsLocalAccess || !isLocalAccess) &&
        graph.outgoing[slot] !== to &&
        getNextTurnState(graph, from, to, terms.turnBanMask) !== TURN_BANNED
      ) {
        const remainingCost = cost + costModel.getTurnCost(from, to, 0, remainingM);
        if (remainingCost < this.getRemainingCost(from)) {
          this.addEntry(from, nextEntry, remainingCost, remainingM);
        }
      }
    }
  }

  private addEntry(
    directedEdge: number,
    nextEntry: number,
    remainingCost: number,
    remainingM: number,
  ): void {
    const entry = this.directedEdges.length;
    this.entryByEdge[directedEdge] = entry;
    this.directedEdges.push(directedEdge);
    this.nextEntries.push(nextEntry);
    this.remainingCosts.push(remainingCost);
    this.remainingLengthsM.push(remainingM);
    const { graph } = this.costModel;
    if (getNodeDegree(graph, getTailNode(graph, directedEdge)) > 1) {
      this.queue.push(entry, remainingCost);
    }
  }
}
