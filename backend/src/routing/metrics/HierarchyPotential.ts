import type { Hierarchy } from '../../roads/hierarchy/hierarchy.ts';
import type { Metric } from './metric.ts';

const RankState = { Untouched: 0, Reached: 1, Final: 2 } as const;
const NO_RANK = -1;

/** The cost between any node and the cheapest of some seed nodes, each with a cost of its own. */
export interface Potential {
  /** `direction` is that of travel. A seed is identified by its index in the two arrays. */
  setSeeds(metric: Metric, seeds: Seeds, direction: 'to_seeds' | 'from_seeds'): void;
  getCost(node: number): number;
}

export interface Seeds {
  nodes: number[];
  costs: number[];
}

/** Turns A* into Dijkstra's algorithm. */
export const ZERO_POTENTIAL: Potential = { setSeeds() {}, getCost: () => 0 };

/**
 * Exact costs in a metric, evaluated on demand and memoized (CCH-Potentials: Strasser and Zeitz,
 * 2021). A rank's cost depends only on its ancestors in the elimination tree.
 */
export class HierarchyPotential implements Potential {
  /** The first `touchedCount` are the ranks reached or evaluated since `setSeeds`. */
  readonly touchedRanks: number[] = [];
  touchedCount = 0;
  private readonly hierarchy: Hierarchy;
  private readonly states: Uint8Array;
  private readonly costs: Float64Array;
  private readonly seedIndexes: Int32Array;
  private readonly stack: number[] = [];
  private evaluationCosts: Float32Array = new Float32Array();

  constructor(hierarchy: Hierarchy) {
    const rankCount = hierarchy.nodeRank.length;
    this.hierarchy = hierarchy;
    this.states = new Uint8Array(rankCount);
    this.costs = new Float64Array(rankCount);
    this.seedIndexes = new Int32Array(rankCount);
  }

  setSeeds(metric: Metric, seeds: Seeds, direction: 'to_seeds' | 'from_seeds'): void {
    const { states, costs, touchedRanks } = this;
    for (let index = 0; index < this.touchedCount; index++) {
      states[touchedRanks[index]] = RankState.Untouched;
    }
    this.touchedCount = 0;
    for (let index = 0; index < seeds.nodes.length; index++) {
      const rank = this.hierarchy.nodeRank[seeds.nodes[index]];
      this.reachAncestors(rank);
      if (seeds.costs[index] < costs[rank]) {
        costs[rank] = seeds.costs[index];
        this.seedIndexes[rank] = index;
      }
    }
    const isToSeeds = direction === 'to_seeds';
    this.propagateSeeds(isToSeeds ? metric.downwardCosts : metric.upwardCosts);
    this.evaluationCosts = isToSeeds ? metric.upwardCosts : metric.downwardCosts;
  }

  getCost(node: number): number {
    return this.getRankCost(this.hierarchy.nodeRank[node]);
  }

  getRankCost(rank: number): number {
    if (this.states[rank] !== RankState.Final) {
      for (let index = this.stackAncestors(rank, RankState.Final) - 1; index >= 0; index--) {
        this.evaluateRank(this.stack[index]);
      }
    }
    return this.costs[rank];
  }

  /** The cheapest seed of a rank whose cost has been evaluated and is finite. */
  getSeedIndex(rank: number): number {
    return this.seedIndexes[rank];
  }

  /** Stacks `rank` and its ancestors, up to the first that has `endState`. Returns their count. */
  private stackAncestors(rank: number, endState: number): number {
    const { firstArc, arcHead } = this.hierarchy;
    const { states, stack } = this;
    let count = 0;
    let ancestor = rank;
    while (ancestor !== NO_RANK && states[ancestor] !== endState) {
      stack[count++] = ancestor;
      ancestor =
        firstArc[ancestor] < firstArc[ancestor + 1] ? arcHead[firstArc[ancestor]] : NO_RANK;
    }
    return count;
  }

  private reachRank(rank: number): void {
    this.states[rank] = RankState.Reached;
    this.costs[rank] = Infinity;
    this.touchedRanks[this.touchedCount++] = rank;
  }

  /** Appends to `touchedRanks` from the top down, so each rank follows all of its ancestors. */
  private reachAncestors(rank: number): void {
    for (let index = this.stackAncestors(rank, RankState.Reached) - 1; index >= 0; index--) {
      this.reachRank(this.stack[index]);
    }
  }

  private propagateSeeds(arcCosts: Float32Array): void {
    const { firstArc, arcHead } = this.hierarchy;
    const { costs, seedIndexes, touchedRanks } = this;
    for (let index = this.touchedCount - 1; index >= 0; index--) {
      const rank = touchedRanks[index];
      const rankCost = costs[rank];
      const endArc = firstArc[rank + 1];
      for (let arc = firstArc[rank]; arc < endArc; arc++) {
        const cost = rankCost + arcCosts[arc];
        if (cost < costs[arcHead[arc]]) {
          costs[arcHead[arc]] = cost;
          seedIndexes[arcHead[arc]] = seedIndexes[rank];
        }
      }
    }
  }

  private evaluateRank(rank: number): void {
    const { firstArc, arcHead } = this.hierarchy;
    const { costs, evaluationCosts } = this;
    if (this.states[rank] === RankState.Untouched) {
      this.reachRank(rank);
    }
    let bestCost = costs[rank];
    let bestRank = rank;
    const endArc = firstArc[rank + 1];
    for (let arc = firstArc[rank]; arc < endArc; arc++) {
      const cost = evaluationCosts[arc] + costs[arcHead[arc]];
      if (cost < bestCost) {
        bestCost = cost;
        bestRank = arcHead[arc];
      }
    }
    costs[rank] = bestCost;
    this.seedIndexes[rank] = this.seedIndexes[bestRank];
    this.states[rank] = RankState.Final;
  }
}
