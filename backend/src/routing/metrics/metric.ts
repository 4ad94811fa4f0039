/** Customization: the costs of a hierarchy's arcs for one set of edge costs. */
import { memoizeByObject } from '../../memoize.ts';
import type { Hierarchy } from '../../roads/hierarchy/hierarchy.ts';
import type { RoadGraph } from '../../roads/index.ts';
import { createSharedArray } from '../../sharedArray.ts';

type MetricGraph = Pick<RoadGraph, 'hierarchy' | 'headNode'>;

export interface Metric extends MetricGraph {
  /** The three arrays below are views of this one, in their order. */
  allCosts: Float32Array;
  /** By directed edge. Infinity closes the edge. */
  edgeCosts: Float32Array;
  /** By arc: the cheapest way through lower ranks from tail to head, and from head to tail. */
  upwardCosts: Float32Array;
  downwardCosts: Float32Array;
}

/** Changes to a metric in their order: an index in `allCosts`, and the cost that it had. */
export interface CostJournal {
  indexes: number[];
  previousCosts: number[];
}

/** By rank. Reused, so that a small update allocates nothing of the graph's size. */
interface Buffers {
  arcByHead: Int32Array;
  isStale: Uint8Array;
}

const getBuffers = memoizeByObject(({ nodeRank }: Hierarchy): Buffers => ({
  arcByHead: new Int32Array(nodeRank.length),
  isStale: new Uint8Array(nodeRank.length),
}));

function applyEdgeCosts(metric: Metric, rank: number, arcByHead: Int32Array): void {
  const { edgeCosts, upwardCosts, downwardCosts } = metric;
  const { firstArc, arcHead, firstUpwardEdge, upwardEdge, upwardEdgeHead } = metric.hierarchy;
  for (let arc = firstArc[rank]; arc < firstArc[rank + 1]; arc++) {
    arcByHead[arcHead[arc]] = arc;
    upwardCosts[arc] = Infinity;
    downwardCosts[arc] = Infinity;
  }
  for (let slot = firstUpwardEdge[rank]; slot < firstUpwardEdge[rank + 1]; slot++) {
    const arc = arcByHead[upwardEdgeHead[slot]];
    upwardCosts[arc] = Math.min(upwardCosts[arc], edgeCosts[upwardEdge[slot]]);
    downwardCosts[arc] = Math.min(downwardCosts[arc], edgeCosts[upwardEdge[slot] ^ 1]);
  }
}

/** A lower triangle of an arc is a way between its two ends through one lower rank. */
function applyLowerTriangles(metric: Metric, rank: number, arcByHead: Int32Array): void {
  const { upwardCosts, downwardCosts } = metric;
  const { firstArc, arcHead, firstIncoming, incomingArc, incomingTail } = metric.hierarchy;
  for (let slot = firstIncoming[rank]; slot < firstIncoming[rank + 1]; slot++) {
    const lowerArc = incomingArc[slot];
    const endArc = firstArc[incomingTail[slot] + 1];
    const costToLower = downwardCosts[lowerArc];
    const costFromLower = upwardCosts[lowerArc];
    for (let sideArc = lowerArc + 1; sideArc < endArc; sideArc++) {
      const arc = arcByHead[arcHead[sideArc]];
      const upwardCost = costToLower + upwardCosts[sideArc];
      const downwardCost = downwardCosts[sideArc] + costFromLower;
      if (upwardCost < upwardCosts[arc]) {
        upwardCosts[arc] = upwardCost;
      }
      if (downwardCost < downwardCosts[arc]) {
        downwardCosts[arc] = downwardCost;
      }
    }
  }
}

/** Reads only the arcs of the rank's descendants, and writes only its own. */
function customizeRank(metric: Metric, rank: number, arcByHead: Int32Array): void {
  applyEdgeCosts(metric, rank, arcByHead);
  applyLowerTriangles(metric, rank, arcByHead);
}

function getCostCount({ hierarchy, headNode }: MetricGraph): number {
  return headNode.length + 2 * hierarchy.arcHead.length;
}

export function getMetricByteLength(graph: MetricGraph): number {
  return Float32Array.BYTES_PER_ELEMENT * getCostCount(graph);
}

/** All zeros, in memory that helper threads can write to. */
export function allocateMetric({ hierarchy, headNode }: MetricGraph): Metric {
  const allCosts = createSharedArray(Float32Array, getCostCount({ hierarchy, headNode }));
  const downwardStart = headNode.length + hierarchy.arcHead.length;
  return {
    hierarchy,
    headNode,
    allCosts,
    edgeCosts: allCosts.subarray(0, headNode.length),
    upwardCosts: allCosts.subarray(headNode.length, downwardStart),
    downwardCosts: allCosts.subarray(downwardStart),
  };
}

/** `ranks` ascend, and each of their descendants is among them or is up to date. */
export function customizeRanks(metric: Metric, ranks: Int32Array): void {
  const { arcByHead } = getBuffers(metric.hierarchy);
  for (let index = 0; index < ranks.length; index++) {
    customizeRank(metric, ranks[index], arcByHead);
  }
}

/** Returns whether the cost at `index` differs from `previousCost`. */
function recordChange(
  { allCosts }: Metric,
  journal: CostJournal,
  index: number,
  previousCost: number,
): boolean {
  const hasChanged = allCosts[index] !== previousCost;
  if (hasChanged) {
    journal.indexes.push(index);
    journal.previousCosts.push(previousCost);
  }
  return hasChanged;
}

/** A changed arc is in a lower triangle of its own head and of each lower head of the same tail. */
function refreshRank(
  metric: Metric,
  rank: number,
  { arcByHead, isStale }: Buffers,
  journal: CostJournal,
): void {
  const { edgeCosts, upwardCosts, downwardCosts, hierarchy } = metric;
  const startArc = hierarchy.firstArc[rank];
  const endArc = hierarchy.firstArc[rank + 1];
  const previousUpwardCosts = upwardCosts.slice(startArc, endArc);
  const previousDownwardCosts = downwardCosts.slice(startArc, endArc);
  customizeRank(metric, rank, arcByHead);
  isStale[rank] = 0;
  let hasChanged = false;
  for (let arc = endArc - 1; arc >= startArc; arc--) {
    const upwardIndex = edgeCosts.length + arc;
    const downwardIndex = upwardIndex + upwardCosts.length;
    const isUpwardChanged = recordChange(
      metric,
      journal,
      upwardIndex,
      previousUpwardCosts[arc - startArc],
    );
    const isDownwardChanged = recordChange(
      metric,
      journal,
      downwardIndex,
      previousDownwardCosts[arc - startArc],
    );
    hasChanged ||= isUpwardChanged || isDownwardChanged;
    if (hasChanged) {
      isStale[hierarchy.arcHead[arc]] = 1;
    }
  }
}

/**
 * Sets the costs of some directed edges, and customizes only the ranks that depend on them. It adds
 * each change to `journal`.
 */
export function updateMetric(
  metric: Metric,
  costsByEdge: ReadonlyMap<number, number>,
  journal: CostJournal,
): void {
  const { headNode, edgeCosts } = metric;
  const { nodeRank } = metric.hierarchy;
  const buffers = getBuffers(metric.hierarchy);
  const { isStale } = buffers;
  for (const [edge, cost] of costsByEdge) {
    const previousCost = edgeCosts[edge];
    edgeCosts[edge] = cost;
    if (recordChange(metric, journal, edge, previousCost)) {
      isStale[Math.min(nodeRank[headNode[edge]], nodeRank[headNode[edge ^ 1]])] = 1;
    }
  }
  for (let rank = isStale.indexOf(1); rank !== -1; rank = isStale.indexOf(1, rank)) {
    refreshRank(metric, rank, buffers, journal);
  }
}

export function revertMetric({ allCosts }: Metric, journal: CostJournal): void {
  for (let entry = journal.indexes.length - 1; entry >= 0; entry--) {
    allCosts[journal.indexes[entry]] = journal.previousCosts[entry];
  }
}
