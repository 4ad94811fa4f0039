/** Customization: the costs of a hierarchy's arcs for one set of edge costs. */
import { memoizeByObject } from '../../restrictions/memoize.ts';
import type { Hierarchy } from '../../roads/hierarchy/hierarchy.ts';
import type { RoadGraph } from '../../roads/index.ts';

type MetricGraph = Pick<RoadGraph, 'hierarchy' | 'headNode'>;

export interface Metric extends MetricGraph {
  /** By directed edge. Infinity closes the edge. */
  edgeCosts: Float32Array;
  /** By arc: the cheapest way through lower ranks from tail to head, and from head to tail. */
  upwardCosts: Float32Array;
  downwardCosts: Float32Array;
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
    const costToLower = downwardCosts[lowerArc];
    const costFromLower = upwardCosts[lowerArc];
    const endArc = firstArc[incomingTail[slot] + 1];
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

/** Requires the arcs of every lower rank to be up to date. */
function customizeRank(metric: Metric, rank: number, arcByHead: Int32Array): void {
  applyEdgeCosts(metric, rank, arcByHead);
  applyLowerTriangles(metric, rank, arcByHead);
}

/** Its costs are all zero until `customizeMetric` or `copyMetric` sets them. */
export function allocateMetric({ hierarchy, headNode }: MetricGraph): Metric {
  return {
    hierarchy,
    headNode,
    edgeCosts: new Float32Array(headNode.length),
    upwardCosts: new Float32Array(hierarchy.arcHead.length),
    downwardCosts: new Float32Array(hierarchy.arcHead.length),
  };
}

export function customizeMetric(metric: Metric, getCost: (directedEdge: number) => number): void {
  const { hierarchy, edgeCosts } = metric;
  for (let directedEdge = 0; directedEdge < edgeCosts.length; directedEdge++) {
    edgeCosts[directedEdge] = getCost(directedEdge);
  }
  const { arcByHead } = getBuffers(hierarchy);
  for (let rank = 0; rank < hierarchy.nodeRank.length; rank++) {
    customizeRank(metric, rank, arcByHead);
  }
}

/** A changed arc is in a lower triangle of its own head and of each lower head of the same tail. */
function refreshRank(metric: Metric, rank: number, { arcByHead, isStale }: Buffers): void {
  const { upwardCosts, downwardCosts, hierarchy } = metric;
  const startArc = hierarchy.firstArc[rank];
  const endArc = hierarchy.firstArc[rank + 1];
  const previousUpwardCosts = upwardCosts.slice(startArc, endArc);
  const previousDownwardCosts = downwardCosts.slice(startArc, endArc);
  customizeRank(metric, rank, arcByHead);
  isStale[rank] = 0;
  let hasChanged = false;
  for (let arc = endArc - 1; arc >= startArc; arc--) {
    hasChanged ||=
      upwardCosts[arc] !== previousUpwardCosts[arc - startArc] ||
      downwardCosts[arc] !== previousDownwardCosts[arc - startArc];
    if (hasChanged) {
      isStale[hierarchy.arcHead[arc]] = 1;
    }
  }
}

/** Sets the costs of some directed edges, and customizes only the ranks that depend on them. */
export function updateMetric(metric: Metric, costsByEdge: ReadonlyMap<number, number>): void {
  const { headNode } = metric;
  const { nodeRank } = metric.hierarchy;
  const buffers = getBuffers(metric.hierarchy);
  const { isStale } = buffers;
  for (const [edge, cost] of costsByEdge) {
    metric.edgeCosts[edge] = cost;
    isStale[Math.min(nodeRank[headNode[edge]], nodeRank[headNode[edge ^ 1]])] = 1;
  }
  for (let rank = isStale.indexOf(1); rank !== -1; rank = isStale.indexOf(1, rank)) {
    refreshRank(metric, rank, buffers);
  }
}

export function copyMetric(source: Metric, target: Metric): void {
  target.edgeCosts.set(source.edgeCosts);
  target.upwardCosts.set(source.upwardCosts);
  target.downwardCosts.set(source.downwardCosts);
}

export function getMetricByteLength({ hierarchy, headNode }: MetricGraph): number {
  return Float32Array.BYTES_PER_ELEMENT * (headNode.length + 2 * hierarchy.arcHead.length);
}
