import type { Collection, FieldsByCollection, Fleet } from '@spanwise/core';
import pLimit from 'p-limit';
import type { Api } from '../../shared/services/Api';
import { isApiError, type ApiErrorKind } from '../../shared/services/ApiError';
import type { AccountScope } from '../accountScope';
import { findNextEdit } from './dependencies';
import { INITIAL_VERSION, type Edit, type FleetRecord, type Refusal } from './edit';

const FORMAT_VERSION = 1;

/** After any other kind of error, the edit stays waiting and is sent again with the same key. */
const REFUSAL_KINDS: ApiErrorKind[] = ['forbidden', 'not_found', 'conflict', 'invalid', 'server'];

type EditResult = FleetRecord | Fleet | null;

export interface EditQueue {
  getEdits(): readonly Edit[];
  /** Stores the new list before it takes effect, so a failed write changes nothing. */
  updateEdits(update: (edits: readonly Edit[]) => readonly Edit[]): Promise<void>;
  /**
   * Sends the first unblocked edit, and resolves to false when there is none. Rejects at a temporary
   * failure. Calls must not overlap.
   */
  sendNextEdit(): Promise<boolean>;
}

async function sendEdit(api: Api, { id, operation }: Edit): Promise<EditResult> {
  const options = { idempotencyKey: id };
  const { recordId } = operation;
  switch (operation.type) {
    case 'create': {
      const fields = operation.fields as FieldsByCollection[Collection];
      return api.createRecord(operation.collection, { ...fields, id: recordId }, options);
    }
    case 'update': {
      const patch = { ...operation.fields, version: operation.baseVersion };
      return operation.collection === 'fleet'
        ? api.updateFleet(recordId, patch, options)
        : api.updateRecord(operation.collection, recordId, patch, options);
    }
    case 'delete':
      await api.deleteRecord(operation.collection, recordId, operation.baseVersion, options);
      return null;
    case 'merge':
      return api.mergeStructure(recordId, operation.merge, options);
  }
}

/** Edits that were made on top of `sentEdit` move to the version that it produced. */
function markSent(edits: readonly Edit[], sentEdit: Edit, result: EditResult): Edit[] {
  const sent = sentEdit.operation;
  const oldVersion = sent.type === 'create' ? INITIAL_VERSION : sent.baseVersion;
  // A merge has no version check, so a larger step includes another user's change.
  const newVersion = Math.min(result?.version ?? oldVersion, oldVersion + 1);
  return edits.map(edit => {
    const { id, createdAt, operation } = edit;
    if (id === sentEdit.id) {
      return { id, createdAt, operation, status: 'sent', result };
    }
    const isBasedOnSentEdit =
      edit.status === 'waiting' &&
      operation.type !== 'create' &&
      operation.recordId === sent.recordId &&
      operation.baseVersion === oldVersion;
    return isBasedOnSentEdit
      ? { ...edit, operation: { ...operation, baseVersion: newVersion } }
      : edit;
  });
}

function markRefused(edits: readonly Edit[], refusedEdit: Edit, error: Refusal): Edit[] {
  if (refusedEdit.operation.type === 'delete' && error.kind === 'not_found') {
    return markSent(edits, refusedEdit, null);
  }
  const { kind, code, message, fieldErrors, duplicateOf } = error;
  const refusal = { kind, code, message, fieldErrors, duplicateOf };
  return edits.map(edit =>
    edit.id === refusedEdit.id ? { ...edit, status: 'refused', refusal } : edit,
  );
}

export async function openEditQueue(
  api: Api,
  scope: AccountScope,
  onChange: () => void,
): Promise<EditQueue> {
  const storedEdits = scope.openDocument<readonly Edit[]>('edits', FORMAT_VERSION);
  const runUpdate = pLimit(1);
  let edits = (await storedEdits.read()) ?? [];

  const updateEdits: EditQueue['updateEdits'] = update =>
    runUpdate(async () => {
      const nextEdits = update(edits);
      await storedEdits.write(nextEdits);
      edits = nextEdits;
      onChange();
    });

  async function sendAndRecordEdit(edit: Edit): Promise<void> {
    try {
      const result = await sendEdit(api, edit);
      await updateEdits(current => markSent(current, edit, result));
    } catch (error) {
      if (!isApiError(error, ...REFUSAL_KINDS)) {
        throw error;
      }
      await updateEdits(current => markRefused(current, edit, error));
    }
  }

  return {
    getEdits: () => edits,
    updateEdits,
    async sendNextEdit() {
      // Waits for pending updates, so that an edit that is being discarded is not sent.
      const edit = await runUpdate(() => findNextEdit(edits));
      if (!edit || !scope.isOpen()) {
        return false;
      }
      await sendAndRecordEdit(edit);
      return true;
    },
  };
}
