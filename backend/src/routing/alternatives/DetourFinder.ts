import { memoizeByObject } from '../../memoize.ts';
import type { Hierarchy } from '../../roads/hierarchy/hierarchy.ts';
import { getEdge } from '../../roads/index.ts';
import type { Label } from '../search/label.ts';
import type { Anchor } from './anchors.ts';
import {
  createForkSeeds,
  createRejoinSeeds,
  type AnchorSeeds,
  type LegContext,
} from './anchorSeeds.ts';

export const ANY_EDGE = -1;
/** How many nodes beyond the known routes have their edges tried. */
const SIDE_NODE_COUNT = 32;
/** A detour that bypasses less of the best route than this is no use, even combined with others. */
const MIN_BYPASSED_SHARE = 0.1;

/** The cheapest route through one node, estimated without its turns. */
export interface Detour {
  legIndex: number;
  node: number;
  /** The edge on which the route reaches `node`, or ANY_EDGE. */
  directedEdge: number;
  fork: Anchor;
  /** The label of `fork`, or one that the best search reached from there. */
  forkLabel: Label;
  rejoin: Anchor;
  /** Of the whole route. */
  cost: number;
}

const getNodesByRank = memoizeByObject(({ nodeRank }: Hierarchy) => {
  const nodes = new Int32Array(nodeRank.length);
  nodeRank.forEach((rank, node) => {
    nodes[rank] = node;
  });
  return nodes;
});

/**
 * Finds detours from one leg of the known routes. A detour either crosses a separator above those
 * routes in the hierarchy, or is a short chain of edges beside them, so only those are tried.
 */
export class DetourFinder {
  private readonly detours = new Map<Anchor, Map<Anchor, Detour>>();
  private readonly leg: LegContext;
  private readonly maxCost: number;
  private readonly forks: AnchorSeeds;
  private readonly rejoins: AnchorSeeds;

  constructor(leg: LegContext, maxCost: number) {
    this.leg = leg;
    this.maxCost = maxCost;
    this.forks = createForkSeeds(leg);
    this.rejoins = createRejoinSeeds(leg);
  }

  /** The cheapest detour between each two anchors. */
  findDetours(): Detour[] {
    const { metric, buffers } = this.leg.search;
    buffers.forkPotential.setSeeds(metric, this.forks, 'from_seeds');
    buffers.rejoinPotential.setSeeds(metric, this.rejoins, 'to_seeds');
    this.trySideEdges();
    for (let index = 0; index < buffers.rejoinPotential.touchedCount; index++) {
      const rank = buffers.rejoinPotential.touchedRanks[index];
      this.tryDetour(rank, ANY_EDGE, rank);
    }
    return [...this.detours.values()].flatMap(detoursByRejoin => [...detoursByRejoin.values()]);
  }

  /** An edge shorter than the spacing of the anchors is too short to be much of a detour. */
  private trySideEdges(): void {
    const { search, known, anchors, legIndex } = this.leg;
    const { firstOutgoing, outgoing, headNode, lengthM, hierarchy } = search.costModel.graph;
    const { spacingM } = anchors[0].legs[legIndex];
    const nodes = this.forks.nodes.slice(0, this.forks.routeSeedCount);
    const sideNodes = new Set<number>();
    for (const node of nodes) {
      for (let slot = firstOutgoing[node]; slot < firstOutgoing[node + 1]; slot++) {
        const directedEdge = outgoing[slot];
        const head = headNode[directedEdge];
        const isAffordable =
          lengthM[getEdge(directedEdge)] >= spacingM &&
          search.metric.edgeCosts[directedEdge] < Infinity &&
          !known.isOnAnyRoute(directedEdge) &&
          !known.isOnAnyRoute(directedEdge ^ 1) &&
          this.tryDetour(hierarchy.nodeRank[node], directedEdge, hierarchy.nodeRank[head]);
        if (isAffordable && sideNodes.size < SIDE_NODE_COUNT && !sideNodes.has(head)) {
          sideNodes.add(head);
          nodes.push(head);
        }
      }
    }
  }

  /** Records the route through a node or an edge. Returns whether it is within `maxCost`. */
  private tryDetour(tailRank: number, directedEdge: number, headRank: number): boolean {
    const { forkPotential, rejoinPotential } = this.leg.search.buffers;
    const costBefore = forkPotential.getRankCost(tailRank);
    const costAfter = rejoinPotential.getRankCost(headRank);
    if (costBefore + costAfter > this.maxCost) {
      return false;
    }
    const forkSeed = forkPotential.getSeedIndex(tailRank);
    const fork = this.forks.anchors[forkSeed];
    const rejoin = this.rejoins.anchors[rejoinPotential.getSeedIndex(headRank)];
    const { end } = this.leg.anchors[rejoin.routeIndex];
    const drivenM = costBefore === fork.seedCost ? fork.distanceM : Infinity;
    const detourCost =
      costBefore -
      fork.seedCost +
      this.getEdgeCost(directedEdge, drivenM) +
      costAfter -
      (end.seedCost - rejoin.seedCost);
    const cost = fork.cost + detourCost + end.cost - rejoin.cost;
    if (cost > this.maxCost) {
      return false;
    }
    const isCrossover = fork.routeIndex !== rejoin.routeIndex;
    if (isCrossover || rejoin.distanceM - fork.distanceM >= MIN_BYPASSED_SHARE * end.distanceM) {
      this.recordDetour(forkSeed, rejoin, cost, directedEdge, headRank);
    }
    return true;
  }

  private getEdgeCost(directedEdge: number, drivenM: number): number {
    if (directedEdge === ANY_EDGE) {
      return 0;
    }
    const { costModel, stopGoals } = this.leg.search;
    const remainingM = stopGoals[this.leg.legIndex].zone.getRemainingM(directedEdge);
    const lengthM = costModel.graph.lengthM[getEdge(directedEdge)];
    return costModel.getSpanCost(directedEdge, 0, lengthM, drivenM, remainingM);
  }

  private recordDetour(
    forkSeed: number,
    rejoin: Anchor,
    cost: number,
    directedEdge: number,
    rank: number,
  ): void {
    const { search, legIndex } = this.leg;
    const fork = this.forks.anchors[forkSeed];
    const forkLabel = this.forks.labels[forkSeed];
    const detoursByRejoin = this.detours.get(fork) ?? new Map<Anchor, Detour>();
    if (cost < (detoursByRejoin.get(rejoin)?.cost ?? Infinity)) {
      const node = getNodesByRank(search.metric.hierarchy)[rank];
      detoursByRejoin.set(rejoin, {
        legIndex,
        node,
        directedEdge,
        fork,
        forkLabel,
        rejoin,
        cost,
      });
      this.detours.set(fork, detoursByRejoin);
    }
  }
}
