import type { Collection, Fleet, RecordByCollection } from '@spanwise/core';
import { and, eq, getTableColumns, sql, type Column, type SQL } from 'drizzle-orm';
import { createFieldError } from '../errors.ts';
import type { Queryable } from './connection.ts';
import {
  fleets,
  members,
  networkSegments,
  permits,
  structures,
  tombstones,
  vehicles,
} from './schema/fleets.ts';

export const RECORD_TABLES = { vehicles, permits, structures, networkSegments, members };
type RecordTable = (typeof RECORD_TABLES)[Collection];

const MAX_RECORDS_PER_FLEET: Record<Collection, number> = {
  vehicles: 10_000,
  permits: 50_000,
  structures: 200_000,
  networkSegments: 200_000,
  members: 10_000,
};

/** Keeps a statement below PostgreSQL's limit of 65,535 parameters. */
const INSERT_BATCH_SIZE = 1000;

/** A transaction that holds the fleet's row lock, which serializes the fleet's writes. */
export interface FleetWrite {
  transaction: Queryable;
  fleet: Fleet;
  revision: number;
  timestamp: string;
}

/** A record without the metadata that this module sets. */
export type RecordValues<C extends Collection> = Omit<
  RecordByCollection[C],
  'id' | 'fleetId' | 'version' | 'createdAt' | 'updatedAt'
>;

/** Locks the fleet and increments its revision. Undefined when the fleet has been deleted. */
export async function beginFleetWrite(
  transaction: Queryable,
  fleetId: string,
  timestamp: string,
): Promise<FleetWrite | undefined> {
  const rows = await transaction
    .update(fleets)
    .set({ revision: sql`${fleets.revision} + 1` })
    .where(eq(fleets.id, fleetId))
    .returning();
  return rows.map(({ revision, ...fleet }) => ({ transaction, fleet, revision, timestamp })).at(0);
}

/** Like `inArray`, with one array parameter, so `values` can have any length. */
export function isAnyOf(column: Column, values: readonly string[]): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}

// Drizzle cannot infer a row type from a generic table, so the functions below assert it.
function getRecordColumns(table: RecordTable) {
  const { revision, ...columns } = getTableColumns(table);
  return columns;
}

export async function selectRecords<C extends Collection>(
  queryable: Queryable,
  collection: C,
  fleetId: string,
  condition?: SQL,
): Promise<RecordByCollection[C][]> {
  const table: RecordTable = RECORD_TABLES[collection];
  const rows = await queryable
    .select(getRecordColumns(table))
    .from(table)
    .where(and(eq(table.fleetId, fleetId), condition))
    .orderBy(table.createdAt, table.id);
  return rows as RecordByCollection[C][];
}

export async function findRecord<C extends Collection>(
  queryable: Queryable,
  collection: C,
  fleetId: string,
  id: string,
): Promise<RecordByCollection[C] | undefined> {
  const hasId = eq(RECORD_TABLES[collection].id, id);
  return (await selectRecords(queryable, collection, fleetId, hasId)).at(0);
}

/** Returns those of `ids` that the fleet has no record for. */
export async function findMissingIds(
  { transaction, fleet }: FleetWrite,
  collection: Collection,
  ids: readonly string[],
): Promise<string[]> {
  if (ids.length === 0) {
    return [];
  }
  const table = RECORD_TABLES[collection];
  const rows = await transaction
    .select({ id: table.id })
    .from(table)
    .where(and(eq(table.fleetId, fleet.id), isAnyOf(table.id, ids)));
  const storedIds = new Set(rows.map(row => row.id));
  return [...new Set(ids)].filter(id => !storedIds.has(id));
}

export async function assertCapacity(
  write: FleetWrite,
  collection: Collection,
  addedCount: number,
) {
  const table = RECORD_TABLES[collection];
  const limit = MAX_RECORDS_PER_FLEET[collection];
  const storedCount = await write.transaction.$count(table, eq(table.fleetId, write.fleet.id));
  if (storedCount + addedCount > limit) {
    const message = `A fleet can have up to ${limit.toLocaleString('en-NZ')} records of this kind.`;
    throw createFieldError('body', 'record_limit', message);
  }
}

export async function insertRecords<C extends Collection>(
  write: FleetWrite,
  collection: C,
  records: readonly (RecordValues<C> & { id: string })[],
): Promise<RecordByCollection[C][]> {
  await assertCapacity(write, collection, records.length);
  const { transaction, fleet, revision, timestamp } = write;
  const table: RecordTable = RECORD_TABLES[collection];
  const metadata = { fleetId: fleet.id, version: 1, createdAt: timestamp, updatedAt: timestamp };
  const inserted = records.map(record => ({ ...record, ...metadata }) as RecordByCollection[C]);
  for (let start = 0; start < inserted.length; start += INSERT_BATCH_SIZE) {
    const batch: RecordByCollection[Collection][] = inserted.slice(
      start,
      start + INSERT_BATCH_SIZE,
    );
    const ids = batch.map(record => record.id);
    await transaction.insert(table).values(batch.map(record => ({ ...record, revision })));
    await transaction
      .delete(tombstones)
      .where(
        and(
          eq(tombstones.fleetId, fleet.id),
          eq(tombstones.collection, collection),
          isAnyOf(tombstones.id, ids),
        ),
      );
  }
  return inserted;
}

export async function updateRecord<C extends Collection>(
  { transaction, fleet, revision, timestamp }: FleetWrite,
  collection: C,
  id: string,
  values: Partial<RecordValues<C>>,
): Promise<RecordByCollection[C]> {
  const table: RecordTable = RECORD_TABLES[collection];
  const [row] = await transaction
    .update(table)
    .set({ ...values, version: sql`${table.version} + 1`, revision, updatedAt: timestamp })
    .where(and(eq(table.fleetId, fleet.id), eq(table.id, id)))
    .returning(getRecordColumns(table));
  return row as RecordByCollection[C];
}

export async function deleteRecord(
  { transaction, fleet, revision }: FleetWrite,
  collection: Collection,
  id: string,
): Promise<void> {
  const table = RECORD_TABLES[collection];
  await transaction.delete(table).where(and(eq(table.fleetId, fleet.id), eq(table.id, id)));
  await transaction.insert(tombstones).values({ fleetId: fleet.id, collection, id, revision });
}
