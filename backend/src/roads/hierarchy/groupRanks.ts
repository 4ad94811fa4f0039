/**
 * Any order that puts each node before its parent in the elimination tree gives the same arcs. This
 * one gives nodes with nearby indexes nearby ranks, so that a potential has fewer cache misses.
 */
import type { Adjacency } from './adjacency.ts';

const NONE = -1;

/** By node: its parent in the elimination tree, by Liu's algorithm with path compression. */
function findParents(ranks: Int32Array, { first, neighbors }: Adjacency): Int32Array {
  const nodesByRank = new Int32Array(ranks.length);
  ranks.forEach((rank, node) => {
    nodesByRank[rank] = node;
  });
  const parents = new Int32Array(ranks.length).fill(NONE);
  const ancestors = parents.slice();
  for (const node of nodesByRank) {
    for (let slot = first[node]; slot < first[node + 1]; slot++) {
      let descendant = neighbors[slot];
      while (descendant !== NONE && ranks[descendant] < ranks[node]) {
        const next = ancestors[descendant];
        ancestors[descendant] = node;
        if (next === NONE) {
          parents[descendant] = node;
        }
        descendant = next;
      }
    }
  }
  return parents;
}

/** Takes the nodes in order, and gives each one and its unranked ancestors the highest free ranks. */
export function groupRanksByNode(ranks: Int32Array, adjacency: Adjacency): Int32Array {
  const parents = findParents(ranks, adjacency);
  const groupedRanks = new Int32Array(ranks.length).fill(NONE);
  let nextRank = ranks.length - 1;
  for (let node = 0; node < ranks.length; node++) {
    const chain = [];
    for (let next = node; next !== NONE && groupedRanks[next] === NONE; next = parents[next]) {
      chain.push(next);
    }
    for (const ancestor of chain.reverse()) {
      groupedRanks[ancestor] = nextRank--;
    }
  }
  return groupedRanks;
}
