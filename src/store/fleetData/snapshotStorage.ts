import type { Collection } from '@spanwise/core';
import { shallow } from 'zustand/vanilla/shallow';
import type { AccountScope } from '../accountScope';
import type { FleetRecord } from '../edits/edit';
import { COLLECTIONS, createRecordMaps, type Snapshot, type SnapshotHeader } from './snapshot';

const FORMAT_VERSION = 1;

/** With 20,000 structures, one change rewrites about 400 KB instead of 7 MB. */
const SHARD_COUNTS: Record<Collection, number> = {
  vehicles: 1,
  permits: 4,
  structures: 16,
  networkSegments: 4,
  members: 1,
};

function splitIntoShards(records: Iterable<FleetRecord>, shardCount: number): FleetRecord[][] {
  const shards = Array.from({ length: shardCount }, (): FleetRecord[] => []);
  for (const record of records) {
    shards[record.id.charCodeAt(record.id.length - 1) % shardCount].push(record);
  }
  return shards;
}

function compareByCreation(first: FleetRecord, second: FleetRecord): number {
  const key = first.createdAt === second.createdAt ? 'id' : 'createdAt';
  return first[key] < second[key] ? -1 : 1;
}

export function openSnapshotStorage(scope: AccountScope) {
  const storedHeader = scope.openDocument<SnapshotHeader | null>('snapshot', FORMAT_VERSION);
  const storedShards = new Map<Collection, FleetRecord[][]>();
  let storedSnapshot: Snapshot | undefined;

  function openShard(collection: Collection, index: number) {
    return scope.openDocument<FleetRecord[]>(`snapshot/${collection}/${index}`, FORMAT_VERSION);
  }

  async function readCollection(collection: Collection): Promise<void> {
    const shards = Array.from(
      { length: SHARD_COUNTS[collection] },
      async (_, index) => (await openShard(collection, index).read()) ?? [],
    );
    storedShards.set(collection, await Promise.all(shards));
  }

  async function writeCollection(collection: Collection, records: Iterable<FleetRecord>) {
    const previousShards = storedShards.get(collection) ?? [];
    for (const [index, shard] of splitIntoShards(records, SHARD_COUNTS[collection]).entries()) {
      if (!shallow(previousShards[index], shard)) {
        await openShard(collection, index).write(shard);
        previousShards[index] = shard;
      }
    }
  }

  return {
    async readSnapshot(): Promise<Snapshot> {
      await Promise.all(COLLECTIONS.map(readCollection));
      const recordsById = createRecordMaps(collection => {
        const records = (storedShards.get(collection) ?? []).flat().sort(compareByCreation);
        return new Map(records.map(record => [record.id, record]));
      });
      storedSnapshot = { header: await storedHeader.read(), recordsById };
      return storedSnapshot;
    },

    async writeSnapshot(snapshot: Snapshot): Promise<void> {
      for (const collection of COLLECTIONS) {
        if (snapshot.recordsById[collection] !== storedSnapshot?.recordsById[collection]) {
          await writeCollection(collection, snapshot.recordsById[collection].values());
        }
      }
      // The revision goes last: after an interruption, the next refresh repeats the changes.
      if (snapshot.header !== storedSnapshot?.header) {
        await storedHeader.write(snapshot.header);
      }
      storedSnapshot = snapshot;
    },
  };
}
