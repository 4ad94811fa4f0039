import { memoizeByObject } from '../../memoize.ts';
import { groupIndexesByKey } from '../../roads/hierarchy/adjacency.ts';
import type { Hierarchy } from '../../roads/hierarchy/hierarchy.ts';
import { createSharedArray } from '../../sharedArray.ts';

export const NO_RANK = -1;
/** Holds the ranks whose subtree is too large for a batch. */
export const TOP_BATCH = 0;
const MAX_BATCH_SHARE = 1 / 32;

/** Each batch after the top one is a set of whole subtrees, so it depends on no other batch. */
export interface RankBatches {
  lastBatch: number;
  /** By batch, plus one: its range in `ranks`. */
  firstRank: Int32Array;
  /** In shared memory. They ascend within a batch. */
  ranks: Int32Array;
}

/** By rank. Reading the parent from the arcs would miss the cache. */
export const getParentRanks = memoizeByObject(({ nodeRank, firstArc, arcHead }: Hierarchy) => {
  const parentRanks = new Int32Array(nodeRank.length);
  for (let rank = 0; rank < parentRanks.length; rank++) {
    parentRanks[rank] = firstArc[rank] < firstArc[rank + 1] ? arcHead[firstArc[rank]] : NO_RANK;
  }
  return parentRanks;
});

function computeSubtreeSizes(parentRanks: Int32Array): Int32Array {
  const sizes = new Int32Array(parentRanks.length).fill(1);
  for (let rank = 0; rank < parentRanks.length; rank++) {
    if (parentRanks[rank] !== NO_RANK) {
      sizes[parentRanks[rank]] += sizes[rank];
    }
  }
  return sizes;
}

function assignBatches(parentRanks: Int32Array): { batchByRank: Int32Array; lastBatch: number } {
  const subtreeSizes = computeSubtreeSizes(parentRanks);
  const maxBatchSize = MAX_BATCH_SHARE * parentRanks.length;
  const batchByRank = new Int32Array(parentRanks.length);
  let lastBatch = TOP_BATCH + 1;
  let batchSize = 0;
  for (let rank = parentRanks.length - 1; rank >= 0; rank--) {
    const parentBatch = parentRanks[rank] === NO_RANK ? TOP_BATCH : batchByRank[parentRanks[rank]];
    if (parentBatch !== TOP_BATCH || subtreeSizes[rank] > maxBatchSize) {
      batchByRank[rank] = parentBatch;
      continue;
    }
    if (batchSize + subtreeSizes[rank] > maxBatchSize) {
      lastBatch++;
      batchSize = 0;
    }
    batchSize += subtreeSizes[rank];
    batchByRank[rank] = lastBatch;
  }
  return { batchByRank, lastBatch };
}

export const getRankBatches = memoizeByObject((hierarchy: Hierarchy): RankBatches => {
  const { batchByRank, lastBatch } = assignBatches(getParentRanks(hierarchy));
  const { first, indexes } = groupIndexesByKey(batchByRank, lastBatch + 1);
  const ranks = createSharedArray(Int32Array, indexes.length);
  ranks.set(indexes);
  return { lastBatch, firstRank: first, ranks };
});
