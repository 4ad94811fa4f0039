/** An undirected simple graph. The neighbors of `node` are at `first[node]` to `first[node + 1]`. */
export interface Adjacency {
  first: Int32Array;
  neighbors: Int32Array;
}

/** Counting sort: the indexes whose key is `key` are at `first[key]` to `first[key + 1]`. */
export function groupIndexesByKey(
  keys: ArrayLike<number>,
  keyCount: number,
): { first: Int32Array; indexes: Int32Array } {
  const first = new Int32Array(keyCount + 1);
  for (let index = 0; index < keys.length; index++) {
    first[keys[index] + 1]++;
  }
  for (let key = 0; key < keyCount; key++) {
    first[key + 1] += first[key];
  }
  const cursors = first.slice();
  const indexes = new Int32Array(keys.length);
  for (let index = 0; index < keys.length; index++) {
    indexes[cursors[keys[index]]++] = index;
  }
  return { first, indexes };
}

/** `endpoints` holds two nodes for each link. Self-loops and parallel links are dropped. */
export function buildAdjacency(nodeCount: number, endpoints: ArrayLike<number>): Adjacency {
  const groups = groupIndexesByKey(endpoints, nodeCount);
  const first = new Int32Array(nodeCount + 1);
  const neighbors = new Int32Array(endpoints.length);
  const lastSeenFrom = new Int32Array(nodeCount).fill(-1);
  let neighborCount = 0;
  for (let node = 0; node < nodeCount; node++) {
    for (let slot = groups.first[node]; slot < groups.first[node + 1]; slot++) {
      const neighbor = endpoints[groups.indexes[slot] ^ 1];
      if (neighbor !== node && lastSeenFrom[neighbor] !== node) {
        lastSeenFrom[neighbor] = node;
        neighbors[neighborCount++] = neighbor;
      }
    }
    first[node + 1] = neighborCount;
  }
  return { first, neighbors: neighbors.subarray(0, neighborCount) };
}
