import { permitInputSchema, permitPatchSchema, permitSchema, type Region } from '@spanwise/core';
import { eq } from 'drizzle-orm';
import { deleteRecord, findMissingIds, insertRecords, selectRecords } from '../db/recordStore.ts';
import { networkSegments } from '../db/schema/fleets.ts';
import { findMapStructure } from '../restrictions/index.ts';
import type { CollectionRules, RecordWrite } from './collection.ts';
import { assertNetworksAvailable, assertRecordsExist, createReferenceError } from './references.ts';

/** Stores each structure of the road data that `ids` names, and throws for any other unknown id. */
async function adoptStructures(write: RecordWrite, region: Region, ids: string[], field: string) {
  const missingIds = await findMissingIds(write, 'structures', ids);
  if (missingIds.length === 0) {
    return;
  }
  const graph = await write.services.graphs.findCurrentGraph(write.transaction, region);
  const adopted = missingIds.map(id => {
    const structure = graph && findMapStructure(graph, id);
    if (!structure) {
      throw createReferenceError(field, 'structure');
    }
    return { ...structure, unbound: false };
  });
  await insertRecords(write, 'structures', adopted);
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
    const conditionIds = fields.conditions.map(condition => condition.structureId);
    await adoptStructures(
      write,
      fields.region,
      fields.excludedStructureIds,
      'excludedStructureIds',
    );
    await adoptStructures(write, fields.region, conditionIds, 'conditions');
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
