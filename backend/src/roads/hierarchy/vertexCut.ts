import type { Adjacency } from './adjacency.ts';

const NONE = -1;
const SUPER_SOURCE = -2;

/** Nodes that a cut must keep apart. A terminal may itself be part of the cut. */
export interface Terminals {
  sources: number[];
  sinks: number[];
}

interface VertexCut {
  separator: number[];
  /** The size of the separator for each node on its smaller side. */
  expansion: number;
}

/**
 * Maximum flow with unit node capacities. Each node is split into an entry state, `2 * node`, and
 * an exit state, `2 * node + 1`.
 */
interface FlowNetwork extends Adjacency {
  /** The sources that have a neighbor outside the source set. No flow starts at the others. */
  sources: number[];
  isSink: Uint8Array;
  /** By node: where its unit of flow comes from, or NONE. */
  inflow: Int32Array;
  /** By state: its parent in the latest breadth-first search, or NONE if it was not reached. */
  parents: Int32Array;
  /** `parents` before a search: the entries of the sources, and the exits of the inner ones. */
  initialParents: Int32Array;
  queue: Int32Array;
}

/** Returns the exit state of a sink that the residual network reaches, or NONE. */
function findAugmentingPath(network: FlowNetwork): number {
  const { first, neighbors, sources, isSink, inflow, parents, queue } = network;
  parents.set(network.initialParents);
  let queueLength = 0;
  for (let index = 0; index < sources.length; index++) {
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

function createFlowNetwork({ first, neighbors }: Adjacency, terminals: Terminals): FlowNetwork {
  const nodeCount = first.length - 1;
  const isSink = new Uint8Array(nodeCount);
  for (const sink of terminals.sinks) {
    isSink[sink] = 1;
  }
  const initialParents = new Int32Array(2 * nodeCount).fill(NONE);
  for (const source of terminals.sources) {
    initialParents[2 * source] = SUPER_SOURCE;
  }
  const sources: number[] = [];
  for (const source of terminals.sources) {
    let slot = first[source];
    while (slot < first[source + 1] && initialParents[2 * neighbors[slot]] === SUPER_SOURCE) {
      slot++;
    }
    if (slot < first[source + 1]) {
      sources.push(source);
    } else {
      initialParents[2 * source + 1] = 2 * source;
    }
  }
  const inflow = new Int32Array(nodeCount).fill(NONE);
  const parents = new Int32Array(2 * nodeCount);
  const queue = new Int32Array(nodeCount);
  return { first, neighbors, sources, isSink, inflow, parents, initialParents, queue };
}

/** The minimum cut of a network whose flow is at its maximum. */
function readCut({ inflow, parents }: FlowNetwork): VertexCut {
  const separator: number[] = [];
  let sourceSideSize = 0;
  for (let node = 0; node < inflow.length; node++) {
    if (parents[2 * node + 1] !== NONE) {
      sourceSideSize++;
    } else if (parents[2 * node] !== NONE) {
      separator.push(node);
    }
  }
  const sinkSideSize = inflow.length - separator.length - sourceSideSize;
  return { separator, expansion: separator.length / (1 + Math.min(sourceSideSize, sinkSideSize)) };
}

/**
 * Of the minimum vertex cuts for each choice of terminals, the one with the least expansion. The
 * flows grow in lock step, so a poor choice, such as along a long thin country, is dropped early.
 */
export function findBestVertexCut(adjacency: Adjacency, choices: readonly Terminals[]): number[] {
  const largestSmallerSide = adjacency.first.length / 2;
  const networks = new Set(choices.map(terminals => createFlowNetwork(adjacency, terminals)));
  let best: VertexCut = { separator: [], expansion: Infinity };
  for (let flow = 0; networks.size > 0 && flow < best.expansion * largestSmallerSide; flow++) {
    for (const network of networks) {
      const sinkExit = findAugmentingPath(network);
      if (sinkExit === NONE) {
        const cut = readCut(network);
        best = cut.expansion < best.expansion ? cut : best;
        networks.delete(network);
      } else {
        augmentFlow(network, sinkExit);
      }
    }
  }
  return best.separator;
}
