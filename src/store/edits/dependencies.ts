import type { NetworkSegmentFields, PermitFields, VehicleFields } from '@spanwise/core';
import type { Edit, EditOperation } from './edit';

type ReferenceFields = Partial<PermitFields & VehicleFields & NetworkSegmentFields>;

function getReferencedIds(operation: EditOperation): string[] {
  if (operation.type === 'delete') {
    return [];
  }
  if (operation.type === 'merge') {
    return 'duplicateId' in operation.merge ? [operation.merge.duplicateId] : [];
  }
  const fields: ReferenceFields = operation.fields;
  return [
    fields.vehicleId,
    fields.permitId,
    ...(fields.assignedMemberIds ?? []),
    ...(fields.excludedStructureIds ?? []),
    ...(fields.conditions ?? []).map(condition => condition.structureId),
  ].filter(id => typeof id === 'string');
}

/**
 * The ids of waiting edits that must not be sent before a refused edit is decided: later edits of
 * the same record, and edits that refer to a record whose creation is refused or blocked.
 */
export function findBlockedEditIds(edits: readonly Edit[]): Set<string> {
  const blockedEditIds = new Set<string>();
  const blockedRecordIds = new Set<string>();
  const uncreatedRecordIds = new Set<string>();
  for (const { id, status, operation } of edits) {
    const isBlocked =
      status === 'waiting' &&
      (blockedRecordIds.has(operation.recordId) ||
        getReferencedIds(operation).some(recordId => uncreatedRecordIds.has(recordId)));
    if (isBlocked) {
      blockedEditIds.add(id);
    }
    if (isBlocked || status === 'refused') {
      blockedRecordIds.add(operation.recordId);
      if (operation.type === 'create') {
        uncreatedRecordIds.add(operation.recordId);
      }
    }
  }
  return blockedEditIds;
}

export function findNextEdit(edits: readonly Edit[]): Edit | undefined {
  const blockedEditIds = findBlockedEditIds(edits);
  return edits.find(edit => edit.status === 'waiting' && !blockedEditIds.has(edit.id));
}
