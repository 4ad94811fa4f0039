import type { StructureImportResult } from '@spanwise/core';
import { assertCapacity } from '../db/recordStore.ts';
import { selectRegionVersions } from '../db/regionVersions.ts';
import { upsertStructures } from '../db/upsertStructures.ts';
import type { PreparedImport } from '../workers/structureImportTask.ts';
import type { RecordWrite } from './collection.ts';

/** A worker validates `bodyJson` and reads its rows. The valid ones are written together. */
export async function importStructures(
  write: RecordWrite,
  bodyJson: string,
): Promise<StructureImportResult> {
  const regionVersions = await selectRegionVersions(write.transaction);
  const input = { fleetId: write.fleet.id, regionVersions, bodyJson };
  const json = await write.services.workers.runTask('prepareStructureImport', input);
  const { recordsJson, result } = JSON.parse(json) as PreparedImport;
  await assertCapacity(write, 'structures', result.imported);
  await upsertStructures(write, recordsJson);
  return result;
}
