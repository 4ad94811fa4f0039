import {
  DUPLICATE_DISTANCE_M,
  findDuplicateStructure,
  mergePermitStructures,
  mergeStructures,
  permitInputSchema,
  type Structure,
  type StructureFields,
  type StructureMerge,
} from '@spanwise/core';
import { deleteRecord, findRecord, updateRecord } from '../db/recordStore.ts';
import { createFieldError, parseInput } from '../errors.ts';
import { getRecord, type RecordWrite } from './collection.ts';
import { createReferenceError } from './references.ts';
import { selectDependentPermits, structureRules } from './structures.ts';

/** Moves every permit's references from `duplicateId` to `targetId`, then deletes the duplicate. */
async function replaceStructure(write: RecordWrite, duplicateId: string, targetId: string) {
  for (const permit of await selectDependentPermits(write, duplicateId)) {
    const merged = mergePermitStructures(permit, targetId, duplicateId);
    await updateRecord(write, 'permits', permit.id, parseInput(permitInputSchema, merged));
  }
  await deleteRecord(write, 'structures', duplicateId);
}

/** A merge of distant structures would remove the limits from the duplicate's road. */
function assertIsDuplicate(target: Structure, duplicate: StructureFields & { id?: string }): void {
  if (duplicate.id === target.id || !findDuplicateStructure(duplicate, [target])) {
    const message = `Only two structures of the same kind within ${DUPLICATE_DISTANCE_M} m can be merged.`;
    throw createFieldError('duplicate', 'not_a_duplicate', message);
  }
}

/** A `duplicate` with the id of a stored structure is an edit that moved it next to the target. */
export async function mergeDuplicate(
  write: RecordWrite,
  targetId: string,
  merge: StructureMerge,
): Promise<Structure> {
  const { transaction, fleet } = write;
  const target = await getRecord(transaction, structureRules, fleet.id, targetId);
  const duplicateId = 'duplicate' in merge ? merge.duplicate.id : merge.duplicateId;
  const stored = duplicateId
    ? await findRecord(transaction, 'structures', fleet.id, duplicateId)
    : undefined;
  const duplicate = 'duplicate' in merge ? merge.duplicate : stored;
  if (!duplicate) {
    throw createReferenceError('duplicateId', 'structure');
  }
  assertIsDuplicate(target, duplicate);
  if (stored) {
    await replaceStructure(write, stored.id, target.id);
  }
  const merged = mergeStructures(target, duplicate);
  const values = await structureRules.prepareValues(write, merged, target);
  return updateRecord(write, 'structures', target.id, values);
}
