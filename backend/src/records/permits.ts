import {
  permitInputSchema,
  permitPatchSchema,
  permitSchema,
  type PermitFields,
} from '@spanwise/core';
import { eq } from 'drizzle-orm';
import { deleteRecord, selectRecords } from '../db/recordStore.ts';
import { networkSegments } from '../db/schema/fleets.ts';
import type { CollectionRules, RecordWrite } from './collection.ts';
import { assertNetworksAvailable, assertRecordsExist } from './references.ts';

async function resolveStructures(write: RecordWrite, permit: PermitFields): Promise<void> {
  const idsByField = {
    excludedStructureIds: permit.excludedStructureIds,
    conditions: permit.conditions.map(condition => condition.structureId),
  };
  for (const [field, ids] of Object.entries(idsByField)) {
    await assertRecordsExist(write, 'structures', ids, { field, recordName: 'structure' });
  }
}

export const permitRules: CollectionRules<'permits'> = {
  collection: 'permits',
  recordName: 'permit',
  inputSchema: permitInputSchema,
  patchSchema: permitPatchSchema,
  recordSchema: permitSchema,

  async prepareValues(write, fields, stored) {
    await assertRecordsExist(write, 'vehicles', [fields.vehicleId], {
      field: 'vehicleId',
      recordName: 'vehicle',
    });
    // A permit stays editable after its region or network is disabled.
    const addsNetwork =
      fields.region !== stored?.region ||
      fields.networks.some(network => !stored.networks.includes(network));
    if (addsNetwork) {
      assertNetworksAvailable(write.fleet, write.services.settings.regionFlags, fields);
    }
    await resolveStructures(write, fields);
    return fields;
  },

  async removeRecord(write, permit) {
    const { transaction, fleet } = write;
    const hasPermit = eq(networkSegments.permitId, permit.id);
    const corridors = await selectRecords(transaction, 'networkSegments', fleet.id, hasPermit);
    for (const corridor of corridors) {
      await deleteRecord(write, 'networkSegments', corridor.id);
    }
    await deleteRecord(write, 'permits', permit.id);
    return permit;
  },
};
