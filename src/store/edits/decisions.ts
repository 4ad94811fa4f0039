import {
  mergePermitStructures,
  type PermitFields,
  type Structure,
  type StructureFields,
} from '@spanwise/core';
import { createId } from '../../shared/createId';
import { findRecord, type FleetView } from '../fleetData/fleetDataState';
import { createMergeOperation, isVersionConflict, pickFields, type Edit } from './edit';

/** The stored structure that a refused edit duplicates. */
export function findMergeTarget(edit: Edit, view: FleetView): Structure | undefined {
  if (edit.status !== 'refused' || edit.refusal.code !== 'duplicate_structure') {
    return undefined;
  }
  return view.recordsById.structures.get(edit.refusal.duplicateOf ?? '');
}

function redirectPermitEdit(edit: Edit, targetId: string, duplicateId: string): Edit {
  const { operation } = edit;
  if (edit.status === 'sent' || operation.collection !== 'permits' || !('fields' in operation)) {
    return edit;
  }
  const permit: Partial<PermitFields> = operation.fields;
  const references = { excludedStructureIds: [], conditions: [], ...permit };
  const merged = mergePermitStructures(references, targetId, duplicateId);
  return { ...edit, operation: { ...operation, fields: pickFields(merged, Object.keys(permit)) } };
}

/** Replaces the unsent changes of the duplicate with one merge, which queued permits then follow. */
function convertToMerge(edits: readonly Edit[], refused: Edit, target: Structure, view: FleetView) {
  const duplicateId = refused.operation.recordId;
  const duplicate = { ...view.recordsById.structures.get(duplicateId) } as StructureFields;
  const otherEdits: Edit[] = [];
  for (const edit of edits) {
    const { status, operation } = edit;
    if (status !== 'sent' && operation.recordId === duplicateId && 'fields' in operation) {
      Object.assign(duplicate, operation.fields);
    } else {
      otherEdits.push(redirectPermitEdit(edit, target.id, duplicateId));
    }
  }
  otherEdits.splice(edits.indexOf(refused), 0, {
    id: createId(),
    status: 'waiting',
    createdAt: refused.createdAt,
    operation: createMergeOperation(target, { duplicate }),
  });
  return otherEdits;
}

export function requeueEdit(edits: readonly Edit[], editId: string, view: FleetView) {
  const refused = edits.find(edit => edit.id === editId);
  if (refused?.status !== 'refused') {
    return edits;
  }
  const mergeTarget = findMergeTarget(refused, view);
  if (mergeTarget) {
    return convertToMerge(edits, refused, mergeTarget, view);
  }
  let { operation } = refused;
  const current = findRecord(view, operation.collection, operation.recordId);
  // Later edits of the record keep their old version, so each gets its own decision.
  if (isVersionConflict(refused) && current && operation.type !== 'create') {
    operation = { ...operation, baseVersion: current.version };
  }
  // After a server error the write may have been applied, so the idempotency key is kept.
  const id = refused.refusal.kind === 'server' ? editId : createId();
  const requeued: Edit = { id, status: 'waiting', createdAt: refused.createdAt, operation };
  return edits.map(edit => (edit === refused ? requeued : edit));
}

/** Removing a creation also removes the later edits of that record. */
export function removeEdit(edits: readonly Edit[], editId: string): Edit[] {
  const operation = edits.find(edit => edit.id === editId)?.operation;
  return operation?.type === 'create'
    ? edits.filter(edit => edit.operation.recordId !== operation.recordId)
    : edits.filter(edit => edit.id !== editId);
}
