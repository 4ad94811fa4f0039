import type {
  Collection,
  FieldsByCollection,
  Fleet,
  Member,
  NetworkSource,
  RecordByCollection,
  RegionFlags,
  StructureMerge,
} from '@spanwise/core';
import type { StoreApi } from 'zustand/vanilla';
import type { ApiError } from '../../shared/services/ApiError';
import type { Edit } from '../edits/edit';
import type { RecordLists, RecordMaps } from './snapshot';

export type SaveResult =
  /** `needs_decision`: the edit is kept, and the Waiting edits screen asks what to do with it. */
  | { status: 'saved' | 'queued' | 'needs_decision'; recordId: string }
  /** The edit is not kept, so the form must stay open and show the error. */
  | { status: 'refused'; error: ApiError };

/** The backend's snapshot with the queued edits applied. */
export interface FleetView {
  /** False until the first snapshot has been loaded, from the device or the backend. */
  isLoaded: boolean;
  fleet: Fleet | null;
  /** The signed-in user's member record. */
  member: Member | null;
  regionFlags: RegionFlags;
  networkSources: readonly NetworkSource[];
  /** A list keeps its identity until its collection changes. */
  records: RecordLists;
  recordsById: RecordMaps;
  /** Waiting and refused edits, oldest first. */
  edits: readonly Edit[];
}

export interface SyncStatus {
  isSyncing: boolean;
  /** Why the last synchronization failed. Null after one that succeeded. */
  syncError: ApiError | null;
}

/** Each action rejects only when the device cannot store the edit. */
export interface EditActions {
  createRecord: <C extends Collection>(
    collection: C,
    fields: FieldsByCollection[C],
    id?: string,
  ) => Promise<SaveResult>;
  /** `original` is the record that the user started from. Only fields that differ are sent. */
  updateRecord: <C extends Collection>(
    collection: C,
    original: RecordByCollection[C],
    fields: Partial<FieldsByCollection[C]>,
  ) => Promise<SaveResult>;
  deleteRecord: <C extends Collection>(
    collection: C,
    original: RecordByCollection[C],
  ) => Promise<SaveResult>;
  mergeStructure: (targetId: string, merge: StructureMerge) => Promise<SaveResult>;
  updateFleet: (fields: Partial<Pick<Fleet, 'name' | 'regionsEnabled'>>) => Promise<SaveResult>;
}

export interface DecisionActions {
  /** Sends a refused edit again: on top of a newer version, or as a merge into its duplicate. */
  retryEdit: (editId: string) => Promise<void>;
  discardEdit: (editId: string) => Promise<void>;
}

export interface FleetDataState extends FleetView, SyncStatus, EditActions, DecisionActions {
  /** Sends the queued edits, then refreshes the snapshot. Reports failure in `syncError`. */
  synchronizeData: () => Promise<void>;
  /** Sends the queued edits. Rejects with an `ApiError` at a temporary failure. */
  sendEdits: () => Promise<void>;
}

export type FleetDataStore = StoreApi<FleetDataState>;

export type EditedRecords = Pick<FleetView, 'recordsById' | 'edits'>;

export function findRecord(view: FleetView, collection: Collection | 'fleet', id: string) {
  return collection === 'fleet' ? view.fleet : view.recordsById[collection].get(id);
}
