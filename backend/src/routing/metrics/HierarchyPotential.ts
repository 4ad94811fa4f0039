import type { Hierarchy } from '../../roads/hierarchy/hierarchy.ts';
import { getParentRanks, NO_RANK } from './eliminationTree.ts';
import type { Metric } from './metric.ts';

const RankState = { Untouched: 0, Reached: 1, Final: 2 } as const;

/** The cost between any node and the cheapest of some seed nodes, each with a cost of its own. */
export interface Potential {
  /** `direction` is that of travel. A seed is identified by its index in the two arrays. */
  setSeeds(metric: Metric, seeds: Seeds, direction: 'to_seeds' | 'from_seeds'): void;
  getCost(node: number): number;
  /** Whether the cost of the node that has this rank is known already. */
  isEvaluated(rank: number): boolean;
}

export interface Seeds {
  nodes: number[];
  costs: number[];
}

/** Turns A* into Dijkstra's algorithm. */
export const ZERO_POTENTIAL: Potential = {
  setSeeds() {},
  getCost: () => 0,
  isEvaluated: () => true,
};

/**
 * Exact costs in a metric, evaluated on demand and memoized (CCH-Potentials: Strasser and Zeitz,
 * 2021). A rank's cost depends only on its ancestors in the elimination tree.
 */
export class HierarchyPotential implements Potential {
  /** The first `touchedCount` are the ranks reached or evaluated since `setSeeds`. */
  readonly touchedRanks: number[] = [];
  touchedCount = 0;
  private readonly hierarchy: Hierarchy;
  private readonly parentRanks: Int32Array;
  private readonly states: Uint8Array;
  private readonly costs: Float64Array;
  private readonly seedIndexes: Int32Array;
  private readonly stack: number[] = [];
  private evaluationCosts: Float32Array = new Float32Array();

  constructor(hierarchy: Hierarchy) {
    const rankCount = hierarchy.nodeRank.length;
    this.hierarchy = hierarchy;
    this.parentRanks = getParentRanks(hierarchy);
    this.states = new Uint8Array(rankCount);
    this.costs = new Float64Array(rankCount);
    this.seedIndexes = new Int32Array(rankCount);
  }

  /** A cost above `maxCost` may be overstated. A low limit spares the top of the hierarchy. */
  setSeeds(
    metric: Metric,
    seeds: Seeds,
    direction: 'to_seeds' | 'from_seeds',
    maxCost = Infinity,
  ): void {
    this.resetRanks();
    this.addSeeds(seeds);
    const isToSeeds = direction === 'to_seeds';
    this.propagateSeeds(isToSeeds ? metric.downwardCosts : metric.upwardCosts, maxCost);
    this.finalizeUnreachedRanks();
    this.evaluationCosts = isToSeeds ? metric.upwardCosts : metric.downwardCosts;
  }

  getCost(node: number): number {
    return this.getRankCost(this.hierarchy.nodeRank[node]);
  }

  isEvaluated(rank: number): boolean {
    return this.states[rank] === RankState.Final;
  }

  getRankCost(rank: number): number {
    if (!this.isEvaluated(rank)) {
      this.evaluateAncestors(rank);
    }
    return this.costs[rank];
  }

  /** The cheapest seed of a rank whose cost has been evaluated and is finite. */
  getSeedIndex(rank: number): number {
    return this.seedIndexes[rank];
  }

  private resetRanks(): void {
    const { states, touchedRanks } = this;
    for (let index = 0; index < this.touchedCount; index++) {
      states[touchedRanks[index]] = RankState.Untouched;
    }
    this.touchedCount = 0;
  }

  private addSeeds({ nodes, costs }: Seeds): void {
    for (let index = 0; index < nodes.length; index++) {
      const rank = this.hierarchy.nodeRank[nodes[index]];
      this.reachAncestors(rank);
      if (costs[index] < this.costs[rank]) {
        this.costs[rank] = costs[index];
        this.seedIndexes[rank] = index;
      }
    }
  }

  /** Stacks `rank` and its ancestors, up to the first that has `endState`. Returns their count. */
  private stackAncestors(rank: number, endState: number): number {
    const { states, stack, parentRanks } = this;
    let count = 0;
    let ancestor = rank;
    while (ancestor !== NO_RANK && states[ancestor] !== endState) {
      stack[count++] = ancestor;
      ancestor = parentRanks[ancestor];
    }
    return count;
  }

  /** Appends to `touchedRanks` from the top down, so each rank follows all of its ancestors. */
  private reachAncestors(lowestRank: number): void {
    const { states, costs, stack, touchedRanks } = this;
    for (let index = this.stackAncestors(lowestRank, RankState.Reached) - 1; index >= 0; index--) {
      const rank = stack[index];
      states[rank] = RankState.Reached;
      costs[rank] = Infinity;
      touchedRanks[this.touchedCount++] = rank;
    }
  }

  private propagateSeeds(arcCosts: Float32Array, maxCost: number): void {
    const { firstArc, arcHead } = this.hierarchy;
    const { costs, seedIndexes, touchedRanks } = this;
    for (let index = this.touchedCount - 1; index >= 0; index--) {
      const rank = touchedRanks[index];
      const rankCost = costs[rank];
      if (rankCost > maxCost) {
        costs[rank] = Infinity;
        continue;
      }
      const seedIndex = seedIndexes[rank];
      const endArc = firstArc[rank + 1];
      for (let arc = firstArc[rank]; arc < endArc; arc++) {
        const head = arcHead[arc];
        const cost = rankCost + arcCosts[arc];
        if (cost < costs[head]) {
          costs[head] = cost;
          seedIndexes[head] = seedIndex;
        }
      }
    }
  }

  /** A rank needs no evaluation when its cost and those of all its ancestors are infinite. */
  private finalizeUnreachedRanks(): void {
    const { states, costs, touchedRanks } = this;
    for (
      let index = 0;
      index < this.touchedCount && costs[touchedRanks[index]] === Infinity;
      index++
    ) {
      states[touchedRanks[index]] = RankState.Final;
    }
  }

  /** Ranks and arcs are both read in descending order, which the processor can prefetch. */
  private evaluateAncestors(lowestRank: number): void {
    const { firstArc, arcHead } = this.hierarchy;
    const { states, costs, seedIndexes, stack, evaluationCosts } = this;
    for (let index = this.stackAncestors(lowestRank, RankState.Final) - 1; index >= 0; index--) {
      const rank = stack[index];
      const isReached = states[rank] === RankState.Reached;
      let bestCost = isReached ? costs[rank] : Infinity;
      let bestRank = rank;
      const startArc = firstArc[rank];
      for (let arc = firstArc[rank + 1] - 1; arc >= startArc; arc--) {
        const head = arcHead[arc];
        const cost = evaluationCosts[arc] + costs[head];
        if (cost < bestCost) {
          bestCost = cost;
          bestRank = head;
        }
      }
      costs[rank] = bestCost;
      seedIndexes[rank] = seedIndexes[bestRank];
      states[rank] = RankState.Final;
      if (!isReached) {
        this.touchedRanks[this.touchedCount++] = rank;
      }
    }
  }
}
