/**
 * A straight run is a stretch of one road that a cheapest way to the goal follows. The potential at
 * its two ends proves that, and gives the potential of the junctions between without evaluating it.
 */
import {
  EdgeFlag,
  getEdge,
  getOutgoingEdges,
  hasEdgeFlag,
  reverseDirectedEdge,
  type RoadGraph,
} from '../../roads/index.ts';
import { getEdgeShapes, getShapeTurnDeg, ShapeFlag } from '../costs/edgeShapes.ts';
import { TURN_ANGLE_DEG } from '../costs/turnCosts.ts';
import type { Potential } from '../metrics/HierarchyPotential.ts';

const NO_EDGE = -1;
const MIN_EDGE_COUNT = 2;
const MAX_EDGE_COUNT = 64;
/** Covers the rounding of a metric's 32-bit costs. */
const COST_TOLERANCE = 0.1;

/** Of the open edges straight ahead: a main line before a ramp, then by class, then by angle. */
function findContinuation(graph: RoadGraph, from: number): number {
  const shapes = getEdgeShapes(graph);
  const getAngleDeg = (to: number) => Math.abs(getShapeTurnDeg(shapes[from], shapes[to]));
  const isRamp = (to: number) => hasEdgeFlag(graph, getEdge(to), EdgeFlag.Link);
  const candidates = [...getOutgoingEdges(graph, graph.headNode[from])]
    .filter(to => to !== reverseDirectedEdge(from) && shapes[to] & ShapeFlag.Open)
    .filter(to => getAngleDeg(to) < TURN_ANGLE_DEG)
    .sort(
      (first, second) =>
        Number(isRamp(first)) - Number(isRamp(second)) ||
        graph.roadClass[getEdge(first)] - graph.roadClass[getEdge(second)] ||
        getAngleDeg(first) - getAngleDeg(second),
    );
  return candidates.at(0) ?? NO_EDGE;
}

/** Knows no turn rules: the search applies them as it drives a run. */
export class StraightRunFinder {
  /** The directed edges that `findRun` followed last. */
  readonly edges = new Int32Array(MAX_EDGE_COUNT);
  /** By index in `edges`: the rank of the head, and the cost from the start of the run to there. */
  private readonly headRanks = new Int32Array(MAX_EDGE_COUNT);
  private readonly totalCosts = new Float64Array(MAX_EDGE_COUNT);
  /** By directed edge, filled on first use. Zero also means not known, so unused pages take no memory. */
  private readonly continuations: Int32Array;

  constructor(private readonly graph: RoadGraph) {
    this.continuations = new Int32Array(2 * graph.edgeCount);
  }

  /** Returns how many of `edges` form a run from the head of `from`. */
  findRun(from: number, edgeCosts: Float32Array, potential: Potential): number {
    const { headNode } = this.graph;
    const maxCost = potential.getCost(headNode[from]) + COST_TOLERANCE;
    let edgeCount = this.followRoad(from, edgeCosts, potential);
    while (edgeCount >= MIN_EDGE_COUNT) {
      // The highest rank is an ancestor of all the others, so it takes the least evaluation.
      const index = this.findHighestRankIndex(edgeCount);
      if (this.totalCosts[index] + potential.getCost(headNode[this.edges[index]]) <= maxCost) {
        return index + 1;
      }
      edgeCount = index;
    }
    return 0;
  }

  /** Stops at the first junction whose potential is evaluated. Returns the number of edges. */
  private followRoad(from: number, edgeCosts: Float32Array, potential: Potential): number {
    const { headNode, hierarchy } = this.graph;
    let edgeCount = 0;
    let totalCost = 0;
    let edge = this.getContinuation(from);
    while (edge !== NO_EDGE && edgeCount < MAX_EDGE_COUNT && edgeCosts[edge] < Infinity) {
      const rank = hierarchy.nodeRank[headNode[edge]];
      totalCost += edgeCosts[edge];
      this.edges[edgeCount] = edge;
      this.headRanks[edgeCount] = rank;
      this.totalCosts[edgeCount] = totalCost;
      edgeCount++;
      edge = potential.isEvaluated(rank) ? NO_EDGE : this.getContinuation(edge);
    }
    return edgeCount;
  }

  private findHighestRankIndex(edgeCount: number): number {
    const { headRanks } = this;
    let highestIndex = 0;
    for (let index = 1; index < edgeCount; index++) {
      if (headRanks[index] > headRanks[highestIndex]) {
        highestIndex = index;
      }
    }
    return highestIndex;
  }

  private getContinuation(from: number): number {
    return (this.continuations[from] ||= findContinuation(this.graph, from));
  }
}
