import {
  collectionSchema,
  type Collection,
  type Fleet,
  type FleetChanges,
  type NetworkSource,
  type RecordByCollection,
  type RegionFlags,
} from '@spanwise/core';
import isDeepEqual from 'fast-deep-equal';
import type { FleetRecord } from '../edits/edit';

export const COLLECTIONS = collectionSchema.options;

export type RecordMaps = { [C in Collection]: ReadonlyMap<string, RecordByCollection[C]> };
export type RecordLists = { [C in Collection]: readonly RecordByCollection[C][] };

export interface SnapshotHeader {
  revision: number;
  fleet: Fleet;
  regionFlags: RegionFlags;
  networkSources: NetworkSource[];
}

/** The fleet's data as the backend last sent it. Unchanged parts keep their identity. */
export interface Snapshot {
  /** Null until the first refresh. */
  header: SnapshotHeader | null;
  recordsById: RecordMaps;
}

export function createRecordMaps(
  getMap: (collection: Collection) => ReadonlyMap<string, FleetRecord>,
): RecordMaps {
  const entries = COLLECTIONS.map(collection => [collection, getMap(collection)]);
  return Object.fromEntries(entries) as RecordMaps;
}

export function createRecordLists(
  getList: (collection: Collection) => readonly FleetRecord[],
): RecordLists {
  const entries = COLLECTIONS.map(collection => [collection, getList(collection)]);
  return Object.fromEntries(entries) as RecordLists;
}

export function reuseIfEqual<T>(previous: T | null | undefined, next: T): T {
  return previous && isDeepEqual(previous, next) ? previous : next;
}

function applyCollectionChanges(
  previous: ReadonlyMap<string, FleetRecord>,
  collection: Collection,
  changes: FleetChanges,
): ReadonlyMap<string, FleetRecord> {
  const deletions = changes.deleted.filter(deletion => deletion.collection === collection);
  if (!changes.isFullSnapshot && deletions.length === 0 && changes[collection].length === 0) {
    return previous;
  }
  const records = new Map(changes.isFullSnapshot ? [] : previous);
  deletions.forEach(({ id }) => records.delete(id));
  changes[collection].forEach(record => records.set(record.id, record));
  return records;
}

export function applyChanges(
  { header, recordsById }: Snapshot,
  changes: FleetChanges,
  regionFlags: RegionFlags,
): Snapshot {
  return {
    header: reuseIfEqual(header, {
      revision: changes.revision,
      fleet: reuseIfEqual(header?.fleet, changes.fleet),
      regionFlags: reuseIfEqual(header?.regionFlags, regionFlags),
      networkSources: reuseIfEqual(header?.networkSources, changes.networkSources),
    }),
    recordsById: createRecordMaps(collection =>
      applyCollectionChanges(recordsById[collection], collection, changes),
    ),
  };
}
