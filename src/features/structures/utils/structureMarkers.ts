import type { MapStructure } from '@spanwise/core';
import type { StructureMarker, StructureStatus } from '../../../shared/map';

function getStatus({ restricted, riskLevel }: MapStructure): StructureStatus {
  if (restricted) {
    return 'closed';
  }
  return riskLevel === 'high' ? 'warned' : 'open';
}

/** Marks each structure by its own flags, for no particular vehicle. */
export function toStructureMarkers(structures: readonly MapStructure[]): StructureMarker[] {
  return structures.map(structure => {
    const { id, name, lat, lon } = structure;
    return { id, name, lat, lon, status: getStatus(structure) };
  });
}
