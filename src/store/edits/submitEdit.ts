import type { SaveResult } from '../fleetData/fleetDataState';
import type { FleetReplica } from '../fleetData/fleetReplica';
import { logError } from '../logError';
import { findBlockedEditIds } from './dependencies';
import { getRecordName, isVersionConflict, toApiError, type Edit } from './edit';

function getSaveResult(edits: readonly Edit[], { id, operation }: Edit): SaveResult {
  const { recordId } = operation;
  const edit = edits.find(candidate => candidate.id === id);
  if (!edit || edit.status === 'sent') {
    return { status: 'saved', recordId };
  }
  if (isVersionConflict(edit) || findBlockedEditIds(edits).has(id)) {
    return { status: 'needs_decision', recordId };
  }
  return edit.status === 'refused'
    ? { status: 'refused', error: toApiError(edit.refusal) }
    : { status: 'queued', recordId };
}

function isRefusedCreation({ status, operation }: Edit, recordId: string): boolean {
  return status === 'refused' && operation.type === 'create' && operation.recordId === recordId;
}

/** Replaces the edits of a record that was never created with one corrected creation. */
function amendCreation(edits: readonly Edit[], amendment: Edit): Edit[] {
  const { type, collection, recordId } = amendment.operation;
  const otherEdits = edits.filter(edit => edit.operation.recordId !== recordId);
  if (type === 'delete' || collection === 'fleet') {
    return otherEdits;
  }
  const fields = {};
  for (const { operation } of [...edits, amendment]) {
    if (operation.recordId === recordId && 'fields' in operation) {
      Object.assign(fields, operation.fields);
    }
  }
  const recordName = getRecordName(collection, fields);
  const creationIndex = edits.findIndex(edit => edit.operation.recordId === recordId);
  otherEdits.splice(creationIndex, 0, {
    ...amendment,
    operation: { type: 'create', collection, recordId, recordName, fields },
  });
  return otherEdits;
}

/**
 * Stores `edit` and sends the queue. With `awaitsResponse`, the result reflects the backend's
 * response, and the edit stays out of the view until then, so that a refusal causes no flicker.
 */
export async function submitEdit(
  replica: FleetReplica,
  edit: Edit,
  awaitsResponse: boolean,
): Promise<SaveResult> {
  const { type, recordId } = edit.operation;
  const isAmendment =
    type !== 'merge' && replica.getEdits().some(queued => isRefusedCreation(queued, recordId));
  const showEdit = isAmendment ? undefined : replica.hideEdit(edit.id);
  try {
    await replica.updateEdits(edits =>
      isAmendment ? amendCreation(edits, edit) : [...edits, edit],
    );
    // After a failure the edit stays waiting, and the next synchronization sends it.
    const sending = replica.sendEdits().catch(logError);
    if (awaitsResponse) {
      await sending;
    }
    const result = getSaveResult(replica.getEdits(), edit);
    if (result.status === 'refused' && !isAmendment) {
      await replica.updateEdits(edits => edits.filter(queued => queued.id !== edit.id));
    }
    if (result.status === 'refused' && result.error.duplicateOf) {
      // The form offers a merge, so the snapshot must hold the other structure.
      await replica.synchronizeData();
    }
    return result;
  } finally {
    showEdit?.();
  }
}
