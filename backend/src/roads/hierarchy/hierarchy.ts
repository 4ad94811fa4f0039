/**
 * The structure of a customizable contraction hierarchy (Dibbelt, Strasser and Wagner, 2016). It
 * depends on the topology alone, so one hierarchy serves every vehicle and permit.
 */
import { buildAdjacency, groupIndexesByKey } from './adjacency.ts';
import { computeNodeRanks } from './nodeOrder.ts';

const NONE = -1;

export interface Topology {
  /** In any unit that both share. */
  nodeLat: ArrayLike<number>;
  nodeLon: ArrayLike<number>;
  /** By directed edge. The reverse of `edge` is `edge ^ 1`. */
  edgeHead: ArrayLike<number>;
}

/** An arc joins a rank, its tail, to a higher rank, its head. Each `first...` array is by rank. */
export interface Hierarchy {
  nodeRank: Int32Array;
  /** A rank's arcs are sorted by head, so the first leads to its parent in the elimination tree. */
  firstArc: Int32Array;
  arcHead: Int32Array;
  /** The arcs that end at each rank, and their tails. */
  firstIncoming: Int32Array;
  incomingArc: Int32Array;
  incomingTail: Int32Array;
  /** The directed edges that lead from each rank to a higher one, and their head ranks. */
  firstUpwardEdge: Int32Array;
  upwardEdge: Int32Array;
  upwardEdgeHead: Int32Array;
}

/** Contracting a rank joins its higher neighbors, so each rank inherits its children's arcs. */
function buildArcs(
  rankCount: number,
  headRanks: Int32Array,
): Pick<Hierarchy, 'firstArc' | 'arcHead'> {
  const { first, neighbors } = buildAdjacency(rankCount, headRanks);
  const firstArc = new Int32Array(rankCount + 1);
  const arcHead: number[] = [];
  const firstChild = new Int32Array(rankCount).fill(NONE);
  const nextSibling = new Int32Array(rankCount);
  for (let rank = 0; rank < rankCount; rank++) {
    const adjacentRanks = new Set(neighbors.subarray(first[rank], first[rank + 1]));
    for (let child = firstChild[rank]; child !== NONE; child = nextSibling[child]) {
      for (let arc = firstArc[child]; arc < firstArc[child + 1]; arc++) {
        adjacentRanks.add(arcHead[arc]);
      }
    }
    const heads = [...adjacentRanks]
      .filter(head => head > rank)
      .sort((left, right) => left - right);
    arcHead.push(...heads);
    firstArc[rank + 1] = arcHead.length;
    if (heads.length > 0) {
      nextSibling[rank] = firstChild[heads[0]];
      firstChild[heads[0]] = rank;
    }
  }
  return { firstArc, arcHead: new Int32Array(arcHead) };
}

export function buildHierarchy(topology: Topology): Hierarchy {
  const nodeRank = computeNodeRanks(topology);
  const rankCount = nodeRank.length;
  const headRanks = new Int32Array(topology.edgeHead).map(node => nodeRank[node]);
  const { firstArc, arcHead } = buildArcs(rankCount, headRanks);

  const arcTail = new Int32Array(arcHead.length);
  for (let rank = 0; rank < rankCount; rank++) {
    arcTail.fill(rank, firstArc[rank], firstArc[rank + 1]);
  }
  const incoming = groupIndexesByKey(arcHead, rankCount);

  const edges = headRanks
    .map((_, edge) => edge)
    .filter(edge => headRanks[edge] > headRanks[edge ^ 1]);
  const edgesByTail = groupIndexesByKey(
    edges.map(edge => headRanks[edge ^ 1]),
    rankCount,
  );
  const upwardEdge = edgesByTail.indexes.map(index => edges[index]);

  return {
    nodeRank,
    firstArc,
    arcHead,
    firstIncoming: incoming.first,
    incomingArc: incoming.indexes,
    incomingTail: incoming.indexes.map(arc => arcTail[arc]),
    firstUpwardEdge: edgesByTail.first,
    upwardEdge,
    upwardEdgeHead: upwardEdge.map(edge => headRanks[edge]),
  };
}
