import { getDistanceM } from '../geometry/distance.ts';
import type { StructureFields } from '../schemas/structure.ts';

export const DUPLICATE_DISTANCE_M = 15;

type StructurePosition = Pick<StructureFields, 'kind' | 'lat' | 'lon'>;

/** Returns the nearest of `candidates` that has the same kind and is within `DUPLICATE_DISTANCE_M`. */
export function findDuplicateStructure<Candidate extends StructurePosition>(
  structure: StructurePosition,
  candidates: Iterable<Candidate>,
): Candidate | undefined {
  let nearest: Candidate | undefined;
  let nearestDistanceM = DUPLICATE_DISTANCE_M;
  for (const candidate of candidates) {
    const distanceM = getDistanceM(structure, candidate);
    if (candidate.kind === structure.kind && distanceM <= nearestDistanceM) {
      nearest = candidate;
      nearestDistanceM = distanceM;
    }
  }
  return nearest;
}
