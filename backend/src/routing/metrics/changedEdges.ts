import { isDeepStrictEqual } from 'node:util';
import { BACKWARD, FORWARD, toDirectedEdge } from '../../roads/index.ts';
import type { RoadRules } from '../costs/roadRules.ts';

export type EdgeRules = Pick<RoadRules, 'flags' | 'offNetworkM'>;

/** Above this share of changed edges, a full customization is the faster. */
const MAX_UPDATED_EDGE_SHARE = 0.003;
/** Arrays are compared in blocks of this many values, nearly all of which are equal. */
const BLOCK_LENGTH = 4096;

/** Stops once it has more than `maxCount`. */
function findChangedIndexes(
  first: Uint8Array | Float32Array,
  second: Uint8Array | Float32Array,
  maxCount: number,
): number[] {
  const indexes: number[] = [];
  const length = first === second ? 0 : first.length;
  for (let start = 0; start < length && indexes.length <= maxCount; start += BLOCK_LENGTH) {
    const end = Math.min(length, start + BLOCK_LENGTH);
    if (isDeepStrictEqual(first.subarray(start, end), second.subarray(start, end))) {
      continue;
    }
    for (let index = start; index < end; index++) {
      if (first[index] !== second[index]) {
        indexes.push(index);
      }
    }
  }
  return indexes;
}

/** The directed edges whose rules differ, or null when there are too many for a partial update. */
export function findChangedEdges(first: EdgeRules, second: EdgeRules): number[] | null {
  const maxCount = MAX_UPDATED_EDGE_SHARE * first.flags.length;
  const changedEdges = findChangedIndexes(first.flags, second.flags, maxCount);
  for (const edge of findChangedIndexes(first.offNetworkM, second.offNetworkM, maxCount)) {
    changedEdges.push(toDirectedEdge(edge, FORWARD), toDirectedEdge(edge, BACKWARD));
  }
  return changedEdges.length > maxCount ? null : changedEdges;
}
