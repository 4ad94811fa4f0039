import type { Adjacency } from './adjacency.ts';

const NONE = -1;
const SUPER_SOURCE = -2;

export interface VertexCut {
  separator: number[];
  /** Nodes that remain connected to the sources once the separator is removed. */
  sourceSideSize: number;
}

/**
 * Maximum flow with unit node capacities. Each node is split into an entry state, `2 * node`, and
 * an exit state, `2 * node + 1`.
 */
interface FlowNetwork extends Adjacency {
  sources: Int32Array;
  isSink: Uint8Array;
  /** By node: where its unit of flow comes from, or NONE. */
  inflow: Int32Array;
  /** By state: its parent in the latest breadth-first search, or NONE if it was not reached. */
  parents: Int32Array;
  queue: Int32Array;
}

/** Returns the exit state of a sink that the residual network reaches, or NONE. */
function findAugmentingPath(network: FlowNetwork): number {
  const { first, neighbors, sources, isSink, inflow, parents, queue } = network;
  parents.fill(NONE);
  let queueLength = 0;
  for (let index = 0; index < sources.length; index++) {
    parents[2 * sources[index]] = SUPER_SOURCE;
    queue[queueLength++] = 2 * sources[index];
  }
  for (let index = 0; index < queueLength; index++) {
    // An entry state has one residual arc: through its node, or back along the flow that fills it.
    const entry = queue[index];
    const node = inflow[entry >> 1] === NONE ? entry >> 1 : inflow[entry >> 1];
    const exit = 2 * node + 1;
    if (node === SUPER_SOURCE || parents[exit] !== NONE) {
      continue;
    }
    parents[exit] = entry;
    if (isSink[node]) {
      return exit;
    }
    if (parents[2 * node] === NONE) {
      parents[2 * node] = exit;
      queue[queueLength++] = 2 * node;
    }
    for (let slot = first[node]; slot < first[node + 1]; slot++) {
      const nextEntry = 2 * neighbors[slot];
      if (parents[nextEntry] === NONE) {
        parents[nextEntry] = exit;
        queue[queueLength++] = nextEntry;
      }
    }
  }
  return NONE;
}

function augmentFlow({ inflow, parents }: FlowNetwork, sinkExit: number): void {
  let entry = parents[sinkExit];
  while (parents[entry] !== SUPER_SOURCE) {
    const previousNode = parents[entry] >> 1;
    inflow[entry >> 1] = previousNode === entry >> 1 ? NONE : previousNode;
    entry = parents[parents[entry]];
  }
  inflow[entry >> 1] = SUPER_SOURCE;
}

/** The fewest nodes, terminals included, whose removal disconnects `sources` from `sinks`. */
export function findMinimumVertexCut(
  { first, neighbors }: Adjacency,
  sources: Int32Array,
  sinks: Int32Array,
): VertexCut {
  const nodeCount = first.length - 1;
  const network: FlowNetwork = {
    first,
    neighbors,
    sources,
    isSink: new Uint8Array(nodeCount),
    inflow: new Int32Array(nodeCount).fill(NONE),
    parents: new Int32Array(2 * nodeCount),
    queue: new Int32Array(nodeCount),
  };
  for (const sink of sinks) {
    network.isSink[sink] = 1;
  }
  for (let exit = findAugmentingPath(network); exit !== NONE; exit = findAugmentingPath(network)) {
    augmentFlow(network, exit);
  }

  const cut: VertexCut = { separator: [], sourceSideSize: 0 };
  for (let node = 0; node < nodeCount; node++) {
    if (network.parents[2 * node + 1] !== NONE) {
      cut.sourceSideSize++;
    } else if (network.parents[2 * node] !== NONE) {
      cut.separator.push(node);
    }
  }
  return cut;
}
