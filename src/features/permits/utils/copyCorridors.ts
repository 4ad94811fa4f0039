import type { FleetDataStore } from '../../../store/fleetData/fleetDataState';
import { listCountedCorridors, type PermitScope } from './networkLines';

/** Copies the corridors of `sourcePermit` to `permitId`. Resolves to the number of refused copies. */
export async function copyCorridors(
  fleetData: FleetDataStore,
  sourcePermit: PermitScope,
  permitId: string,
): Promise<number> {
  const { records, createRecord } = fleetData.getState();
  let refusedCount = 0;
  for (const corridor of listCountedCorridors(sourcePermit, records.networkSegments)) {
    const { id, fleetId, version, createdAt, updatedAt, unmatched, ...fields } = corridor;
    const result = await createRecord('networkSegments', { ...fields, permitId });
    if (result.status === 'refused') {
      refusedCount++;
    }
  }
  return refusedCount;
}
