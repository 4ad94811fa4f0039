import type {
  Collection,
  Fleet,
  RecordByCollection,
  Structure,
  StructureMerge,
} from '@spanwise/core';
import isDeepEqual from 'fast-deep-equal';
import { ApiError } from '../../shared/services/ApiError';

export type FleetRecord = RecordByCollection[Collection];
export type FieldValues = Record<string, unknown>;

interface Target {
  recordId: string;
  /** Names the edit on screen, also after the record is deleted. */
  recordName: string;
}

interface VersionedTarget extends Target {
  /** The version that the user saw. The backend refuses the edit when it has a newer one. */
  baseVersion: number;
}

export type EditOperation =
  | (Target & { type: 'create'; collection: Collection; fields: FieldValues })
  | (VersionedTarget & {
      type: 'update';
      collection: Collection | 'fleet';
      /** Only the fields that changed. */
      fields: FieldValues;
      /** The same fields at `baseVersion`. */
      baseFields: FieldValues;
    })
  | (VersionedTarget & { type: 'delete'; collection: Collection; baseFields: FieldValues })
  | (VersionedTarget & { type: 'merge'; collection: 'structures'; merge: StructureMerge });

export type OperationOfType<T> = Extract<EditOperation, { type: T }>;

export type Refusal = Pick<ApiError, 'kind' | 'code' | 'message' | 'fieldErrors' | 'duplicateOf'>;

type EditState =
  | { status: 'waiting' }
  | { status: 'refused'; refusal: Refusal }
  /** Stays in the queue until a refresh has stored the result in the snapshot. */
  | { status: 'sent'; result: FleetRecord | Fleet | null };

export type Edit = EditState & {
  /** Also the idempotency key. */
  id: string;
  createdAt: string;
  operation: EditOperation;
};

export type RefusedEdit = Extract<Edit, { status: 'refused' }>;

/** The version that the backend gives a new record. */
export const INITIAL_VERSION = 1;

const NAME_FIELDS: Record<Collection | 'fleet', string> = {
  fleet: 'name',
  vehicles: 'label',
  permits: 'reference',
  structures: 'name',
  networkSegments: 'source',
  members: 'displayName',
};

export function getRecordName(collection: Collection | 'fleet', fields: FieldValues): string {
  return String(fields[NAME_FIELDS[collection]]);
}

export function isVersionConflict(edit: Edit): boolean {
  return edit.status === 'refused' && edit.refusal.code === 'stale_version';
}

export function toApiError({ kind, code, message, fieldErrors, duplicateOf }: Refusal): ApiError {
  return code === null
    ? new ApiError(kind)
    : new ApiError(kind, { code, message, fieldErrors, duplicateOf: duplicateOf ?? undefined });
}

/** Set by the backend, so they are never sent and a change to them is no conflict. */
const SERVER_FIELDS = new Set([
  'id',
  'fleetId',
  'version',
  'createdAt',
  'updatedAt',
  'unbound',
  'unmatched',
  'userId',
  'status',
  'inviteCode',
  'inviteExpiresAt',
]);

export function findChangedFieldNames(original: FieldValues, fields: FieldValues): string[] {
  return Object.keys(fields).filter(
    name =>
      !SERVER_FIELDS.has(name) &&
      fields[name] !== undefined &&
      !isDeepEqual(original[name], fields[name]),
  );
}

export function pickFields(fields: FieldValues, names: string[]): FieldValues {
  return Object.fromEntries(names.map(name => [name, fields[name]]));
}

export function createMergeOperation(target: Structure, merge: StructureMerge): EditOperation {
  const { id: recordId, name: recordName, version: baseVersion } = target;
  return { type: 'merge', collection: 'structures', recordId, recordName, baseVersion, merge };
}

export function getDuplicateId(merge: StructureMerge): string | undefined {
  return 'duplicateId' in merge ? merge.duplicateId : merge.duplicate.id;
}
