/**
 * The contraction order: dead ends and chains first, then nested dissection by inertial flow
 * (Schild and Sommer, 2015), which cuts each cell between its two ends along a compass axis.
 */
import { buildAdjacency, type Adjacency } from './adjacency.ts';
import { splitCell, type Cell } from './cell.ts';
import { groupRanksByNode } from './groupRanks.ts';
import type { Topology } from './hierarchy.ts';
import { findBestVertexCut } from './vertexCut.ts';

const PROJECTION_AXES = [
  { east: 1, north: 0 },
  { east: 0, north: 1 },
  { east: 1, north: 1 },
  { east: 1, north: -1 },
];
/** The share of a cell's nodes, at each end of an axis, that the cut must separate. */
const TERMINAL_SHARE = 0.3;
const LOW_DEGREE_ROUND_COUNT = 8;
/** The order within a cell this small hardly changes the number of arcs. */
const MAX_LEAF_SIZE = 4;

/**
 * Contracts an independent set of nodes that have one or two neighbors, and appends them to
 * `order`. Independence halves a chain in each round, which keeps the elimination tree shallow.
 */
function contractLowDegreeNodes({ first, neighbors }: Adjacency, order: number[]): Adjacency {
  const nodeCount = first.length - 1;
  const isContracted = new Uint8Array(nodeCount);
  const endpoints: number[] = [];
  for (let node = 0; node < nodeCount; node++) {
    const degree = first[node + 1] - first[node];
    if (degree !== 1 && degree !== 2) {
      continue;
    }
    const firstNeighbor = neighbors[first[node]];
    const lastNeighbor = neighbors[first[node + 1] - 1];
    if (!isContracted[firstNeighbor] && !isContracted[lastNeighbor]) {
      isContracted[node] = 1;
      order.push(node);
      endpoints.push(firstNeighbor, lastNeighbor);
    }
  }
  for (let node = 0; node < nodeCount; node++) {
    for (let slot = first[node]; slot < first[node + 1]; slot++) {
      if (node < neighbors[slot] && !isContracted[node] && !isContracted[neighbors[slot]]) {
        endpoints.push(node, neighbors[slot]);
      }
    }
  }
  return buildAdjacency(nodeCount, endpoints);
}

function createRootCell({ first, neighbors }: Adjacency, { nodeLat, nodeLon }: Topology): Cell {
  const nodes = Int32Array.from({ length: nodeLat.length }, (_, node) => node);
  const axisOrders = PROJECTION_AXES.map(({ east, north }) => {
    const positions = Float64Array.from(
      nodes,
      node => east * nodeLon[node] + north * nodeLat[node],
    );
    return Array.from(nodes).sort((left, right) => positions[left] - positions[right]);
  });
  return { first, neighbors, nodes, axisOrders };
}

function findSeparator(cell: Cell): number[] {
  const nodeCount = cell.nodes.length;
  if (nodeCount <= MAX_LEAF_SIZE) {
    return cell.axisOrders[0];
  }
  const terminalCount = Math.ceil(nodeCount * TERMINAL_SHARE);
  return findBestVertexCut(
    cell,
    cell.axisOrders.map(order => ({
      sources: order.slice(0, terminalCount),
      sinks: order.slice(-terminalCount),
    })),
  );
}

/** By node: its position in the contraction order. A separator outranks the cells it separates. */
export function computeNodeRanks(topology: Topology): Int32Array {
  const nodeCount = topology.nodeLat.length;
  const lowDegreeNodes: number[] = [];
  let adjacency = buildAdjacency(nodeCount, topology.edgeHead);
  for (let round = 0; round < LOW_DEGREE_ROUND_COUNT; round++) {
    adjacency = contractLowDegreeNodes(adjacency, lowDegreeNodes);
  }

  const ranks = new Int32Array(nodeCount);
  lowDegreeNodes.forEach((node, rank) => {
    ranks[node] = rank;
  });
  let nextRank = nodeCount - 1;
  const pendingCells = splitCell(createRootCell(adjacency, topology), lowDegreeNodes);
  for (let cell = pendingCells.pop(); cell; cell = pendingCells.pop()) {
    const separator = findSeparator(cell);
    for (const index of separator) {
      ranks[cell.nodes[index]] = nextRank--;
    }
    pendingCells.push(...splitCell(cell, separator));
  }
  return groupRanksByNode(ranks, buildAdjacency(nodeCount, topology.edgeHead));
}
