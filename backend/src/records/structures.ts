import {
  DUPLICATE_DISTANCE_M,
  expandBoundingBox,
  findDuplicateStructure,
  getBoundingBox,
  structureInputSchema,
  structurePatchSchema,
  structureSchema,
  type Permit,
  type StructureFields,
} from '@spanwise/core';
import { and, between, or, sql } from 'drizzle-orm';
import { deleteRecord, selectRecords, type FleetWrite } from '../db/recordStore.ts';
import { permits, structures } from '../db/schema/fleets.ts';
import { RequestError } from '../errors.ts';
import { isStructureUnbound } from '../restrictions/index.ts';
import type { CollectionRules } from './collection.ts';
import { formatPermitList } from './references.ts';

/** Returns the permits that exclude the structure or have a condition for it. */
export function selectDependentPermits(write: FleetWrite, structureId: string): Promise<Permit[]> {
  const hasStructure = or(
    sql`${permits.excludedStructureIds} ? ${structureId}`,
    sql`${permits.conditions} @> ${JSON.stringify([{ structureId }])}`,
  );
  return selectRecords(write.transaction, 'permits', write.fleet.id, hasStructure);
}

async function assertNoDuplicate(write: FleetWrite, fields: StructureFields, ownId?: string) {
  const box = expandBoundingBox(getBoundingBox([fields]), 2 * DUPLICATE_DISTANCE_M);
  const isInBox = and(
    between(structures.lat, box.south, box.north),
    between(structures.lon, box.west, box.east),
  );
  const neighbors = await selectRecords(write.transaction, 'structures', write.fleet.id, isInBox);
  const candidates = neighbors.filter(neighbor => neighbor.id !== ownId);
  const duplicate = findDuplicateStructure(fields, candidates);
  if (duplicate) {
    throw new RequestError(409, {
      code: 'duplicate_structure',
      message: `${duplicate.name} is within ${DUPLICATE_DISTANCE_M} m and is the same kind of structure. Merge the two, or move this one.`,
      duplicateOf: duplicate.id,
    });
  }
}

export const structureRules: CollectionRules<'structures'> = {
  collection: 'structures',
  recordName: 'structure',
  inputSchema: structureInputSchema,
  patchSchema: structurePatchSchema,
  recordSchema: structureSchema,

  async prepareValues(write, fields, stored) {
    if (fields.kind !== stored?.kind || fields.lat !== stored.lat || fields.lon !== stored.lon) {
      await assertNoDuplicate(write, fields, stored?.id);
    }
    const graph = await write.services.graphs.findCurrentGraph(write.transaction, fields.region);
    return { ...fields, unbound: graph === null || isStructureUnbound(graph, fields) };
  },

  async removeRecord(write, structure) {
    const dependents = await selectDependentPermits(write, structure.id);
    if (dependents.length > 0) {
      throw new RequestError(409, {
        code: 'structure_in_use',
        message: `This structure is named on ${formatPermitList(dependents)}. Take it off there first.`,
      });
    }
    await deleteRecord(write, 'structures', structure.id);
    return structure;
  },
};
