import {
  mergePermitStructures,
  mergeStructures,
  type Collection,
  type Fleet,
  type RecordByCollection,
} from '@spanwise/core';
import { createRecordMaps, type RecordMaps } from '../fleetData/snapshot';
import {
  getDuplicateId,
  INITIAL_VERSION,
  type Edit,
  type FieldValues,
  type FleetRecord,
  type OperationOfType,
} from './edit';

const SERVER_FIELD_DEFAULTS: Partial<Record<Collection, FieldValues>> = {
  structures: { unbound: false },
  networkSegments: { unmatched: false },
  members: { userId: null, status: 'invited', inviteCode: null, inviteExpiresAt: null },
};

function createLocalRecord(
  { collection, recordId, fields }: OperationOfType<'create'>,
  fleetId: string,
  createdAt: string,
): FleetRecord {
  const metadata = {
    id: recordId,
    fleetId,
    version: INITIAL_VERSION,
    createdAt,
    updatedAt: createdAt,
  };
  return { ...SERVER_FIELD_DEFAULTS[collection], ...fields, ...metadata } as FleetRecord;
}

/** Returns undefined for a record that does not exist. An edit never hides a newer version. */
function applyEdit<T extends FleetRecord | Fleet>(
  current: T | undefined,
  edit: Edit,
  fleetId: string,
): T | undefined {
  const { operation } = edit;
  if (edit.status === 'sent') {
    const result = (edit.result ?? undefined) as T | undefined;
    return result && current && current.version >= result.version ? current : result;
  }
  if (operation.type === 'create') {
    // A refused creation stays visible, so that the user can correct it in its form.
    return current ?? (createLocalRecord(operation, fleetId, edit.createdAt) as T);
  }
  if (!current || edit.status === 'refused' || current.version > operation.baseVersion) {
    return current;
  }
  switch (operation.type) {
    case 'update':
      return { ...current, ...operation.fields };
    case 'delete':
      return undefined;
    case 'merge':
      return current;
  }
}

type GetEditableRecords = <C extends Collection>(
  collection: C,
) => Map<string, RecordByCollection[C]>;

function applyMerge({ recordId, merge }: OperationOfType<'merge'>, getRecords: GetEditableRecords) {
  const structures = getRecords('structures');
  const target = structures.get(recordId);
  const duplicate = 'duplicate' in merge ? merge.duplicate : structures.get(merge.duplicateId);
  if (!target || !duplicate) {
    return;
  }
  structures.set(recordId, mergeStructures(target, duplicate));
  const duplicateId = getDuplicateId(merge);
  if (duplicateId && structures.delete(duplicateId)) {
    const permits = getRecords('permits');
    permits.forEach((permit, id) =>
      permits.set(id, mergePermitStructures(permit, recordId, duplicateId)),
    );
  }
}

/** A collection that no edit touches keeps its identity. */
export function applyEdits(baseFleet: Fleet, baseRecords: RecordMaps, edits: readonly Edit[]) {
  const editedRecords = new Map<Collection, Map<string, FleetRecord>>();
  let fleet = baseFleet;

  function getEditableRecords<C extends Collection>(collection: C) {
    const records =
      editedRecords.get(collection) ?? new Map<string, FleetRecord>(baseRecords[collection]);
    editedRecords.set(collection, records);
    return records as Map<string, RecordByCollection[C]>;
  }

  for (const edit of edits) {
    const { collection, recordId } = edit.operation;
    if (collection === 'fleet') {
      fleet = applyEdit(fleet, edit, fleet.id) ?? fleet;
      continue;
    }
    const records = getEditableRecords(collection);
    const record = applyEdit(records.get(recordId), edit, fleet.id);
    if (record) {
      records.set(recordId, record);
    } else {
      records.delete(recordId);
    }
    if (edit.operation.type === 'merge' && edit.status !== 'refused') {
      applyMerge(edit.operation, getEditableRecords);
    }
  }
  const recordsById = createRecordMaps(
    collection => editedRecords.get(collection) ?? baseRecords[collection],
  );
  return { fleet, recordsById };
}
