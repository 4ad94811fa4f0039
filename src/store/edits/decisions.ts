import { createId } from '../../shared/createId';
import type { FleetView } from '../fleetData/fleetDataState';
import { isVersionConflict, type Edit } from './edit';

function rebaseEdits(edits: readonly Edit[], recordId: string, baseVersion: number): Edit[] {
  return edits.map(edit =>
    edit.operation.recordId === recordId && edit.operation.type !== 'create'
      ? { ...edit, operation: { ...edit.operation, baseVersion } }
      : edit,
  );
}

export function requeueEdit(edits: readonly Edit[], editId: string, view: FleetView) {
  const refused = edits.find(edit => edit.id === editId);
  if (refused?.status !== 'refused') {
    return edits;
  }
  const { createdAt, operation, refusal } = refused;
  // After a server error the write may have been applied, so the idempotency key is kept.
  const id = refusal.kind === 'server' ? editId : createId();
  const requeued = edits.map((edit): Edit =>
    edit === refused ? { id, status: 'waiting', createdAt, operation } : edit,
  );
  const { collection, recordId } = operation;
  const current = collection === 'fleet' ? view.fleet : view.recordsById[collection].get(recordId);
  return isVersionConflict(refused) && current
    ? rebaseEdits(requeued, recordId, current.version)
    : requeued;
}

/** Removing a creation also removes the later edits of that record. */
export function removeEdit(edits: readonly Edit[], editId: string): Edit[] {
  const operation = edits.find(edit => edit.id === editId)?.operation;
  return operation?.type === 'create'
    ? edits.filter(edit => edit.operation.recordId !== operation.recordId)
    : edits.filter(edit => edit.id !== editId);
}
