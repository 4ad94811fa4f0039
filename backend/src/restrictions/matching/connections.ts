import { getEdge, getTailNode, type RoadGraph } from '../../roads/index.ts';
import type { Candidate } from './roadSegments.ts';

/** A road may be this much longer than the line between two samples, as at a corner. */
const MAX_DETOUR_RATIO = 1.6;
const DETOUR_ALLOWANCE_M = 30;

export function getMaxRoadDistanceM(lineDistanceM: number): number {
  return lineDistanceM * MAX_DETOUR_RATIO + DETOUR_ALLOWANCE_M;
}

function getRemainingM(graph: RoadGraph, { directedEdge, offsetM }: Candidate): number {
  return graph.lengthM[getEdge(directedEdge)] - offsetM;
}

/** The distance by road over at most one intermediate edge, or Infinity. */
export function getLocalRoadDistanceM(graph: RoadGraph, from: Candidate, to: Candidate): number {
  if (from.directedEdge === to.directedEdge) {
    return Math.abs(to.offsetM - from.offsetM);
  }
  const exitNode = graph.headNode[from.directedEdge];
  const entryNode = getTailNode(graph, to.directedEdge);
  const distanceM = getRemainingM(graph, from) + to.offsetM;
  if (exitNode === entryNode) {
    return distanceM;
  }
  const { firstOutgoing, outgoing } = graph;
  for (let index = firstOutgoing[exitNode]; index < firstOutgoing[exitNode + 1]; index++) {
    if (graph.headNode[outgoing[index]] === entryNode) {
      return distanceM + graph.lengthM[getEdge(outgoing[index])];
    }
  }
  return Infinity;
}

interface Label {
  node: number;
  distanceM: number;
  edges: number[];
}

/** The edges between two candidates on the shortest path of at most `maxDistanceM`, or null. */
export function findConnectingEdges(
  graph: RoadGraph,
  from: Candidate,
  to: Candidate,
  maxDistanceM: number,
): number[] | null {
  const { firstOutgoing, outgoing, headNode, lengthM } = graph;
  const targetNode = getTailNode(graph, to.directedEdge);
  const endsM = getRemainingM(graph, from) + to.offsetM;
  if (headNode[from.directedEdge] === targetNode) {
    return endsM <= maxDistanceM ? [] : null;
  }
  // The search covers a few junctions, so arrays are faster than a heap and a set.
  const queue: Label[] = [{ node: headNode[from.directedEdge], distanceM: endsM, edges: [] }];
  const settledNodes: number[] = [];
  for (let label = queue.pop(); label && label.distanceM <= maxDistanceM; label = queue.pop()) {
    if (label.node === targetNode) {
      return label.edges;
    }
    if (settledNodes.includes(label.node)) {
      continue;
    }
    settledNodes.push(label.node);
    for (let index = firstOutgoing[label.node]; index < firstOutgoing[label.node + 1]; index++) {
      const edge = getEdge(outgoing[index]);
      const distanceM = label.distanceM + lengthM[edge];
      if (distanceM <= maxDistanceM) {
        queue.push({ node: headNode[outgoing[index]], distanceM, edges: [...label.edges, edge] });
      }
    }
    queue.sort((first, second) => second.distanceM - first.distanceM);
  }
  return null;
}
