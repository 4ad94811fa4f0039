import { randomUUID } from 'node:crypto';
import {
  idSchema,
  type Collection,
  type FieldsByCollection,
  type RecordByCollection,
  type Role,
} from '@spanwise/core';
import type { z } from 'zod';
import type { Queryable } from '../db/connection.ts';
import {
  findRecord,
  insertRecords,
  updateRecord,
  type FleetWrite,
  type RecordValues,
} from '../db/recordStore.ts';
import { createNotFoundError, parseInput, RequestError } from '../errors.ts';
import type { Services } from '../services.ts';

export interface RecordWrite extends FleetWrite {
  services: Services;
}

type RecordInput<C extends Collection> = FieldsByCollection[C] & { id?: string };
type RecordPatch<C extends Collection> = Partial<FieldsByCollection[C]> & { version?: number };

/** What differs between the collections. The functions below hold what they share. */
export interface CollectionRules<C extends Collection> {
  collection: C;
  /** Singular, for messages. */
  recordName: string;
  inputSchema: z.ZodType<RecordInput<C>>;
  patchSchema: z.ZodType<RecordPatch<C>>;
  recordSchema: z.ZodType<RecordByCollection[C]>;
  /** Checks `fields` against the fleet's other records, and adds the values that the server derives. */
  prepareValues(
    write: RecordWrite,
    fields: FieldsByCollection[C],
    stored?: RecordByCollection[C],
  ): Promise<RecordValues<C>>;
  /** Returns the record's final state. */
  removeRecord(write: RecordWrite, stored: RecordByCollection[C]): Promise<RecordByCollection[C]>;
  /** Clears the fields that `role` may not read. */
  redactRecord?(record: RecordByCollection[C], role: Role): RecordByCollection[C];
}

export function assertCurrentVersion(
  recordName: string,
  stored: { version: number },
  expectedVersion: number | undefined,
): void {
  if (expectedVersion !== undefined && expectedVersion !== stored.version) {
    throw new RequestError(409, {
      code: 'stale_version',
      message: `Someone else changed this ${recordName} after you opened it.`,
    });
  }
}

export async function getRecord<C extends Collection>(
  queryable: Queryable,
  rules: CollectionRules<C>,
  fleetId: string,
  id: string,
): Promise<RecordByCollection[C]> {
  const isValidId = idSchema.safeParse(id).success;
  const record = isValidId && (await findRecord(queryable, rules.collection, fleetId, id));
  if (!record) {
    throw createNotFoundError(rules.recordName);
  }
  return record;
}

export async function createRecord<C extends Collection>(
  write: RecordWrite,
  rules: CollectionRules<C>,
  input: RecordInput<C>,
): Promise<RecordByCollection[C]> {
  const { transaction, fleet } = write;
  if (input.id && (await findRecord(transaction, rules.collection, fleet.id, input.id))) {
    throw new RequestError(409, {
      code: 'duplicate_id',
      message: `Your fleet already has this ${rules.recordName}.`,
      duplicateOf: input.id,
    });
  }
  const values = await rules.prepareValues(write, input);
  const id = input.id ?? randomUUID();
  const [record] = await insertRecords(write, rules.collection, [{ ...values, id }]);
  return record;
}

export async function patchRecord<C extends Collection>(
  write: RecordWrite,
  rules: CollectionRules<C>,
  id: string,
  patch: RecordPatch<C>,
): Promise<RecordByCollection[C]> {
  const stored = await getRecord(write.transaction, rules, write.fleet.id, id);
  assertCurrentVersion(rules.recordName, stored, patch.version);
  // Rules that span fields, such as the order of two dates, apply to the patched record.
  const fields = parseInput(rules.inputSchema, { ...stored, ...patch });
  const values = await rules.prepareValues(write, fields, stored);
  return updateRecord(write, rules.collection, id, values);
}

export async function removeRecord<C extends Collection>(
  write: RecordWrite,
  rules: CollectionRules<C>,
  id: string,
  expectedVersion: number | undefined,
): Promise<RecordByCollection[C]> {
  const stored = await getRecord(write.transaction, rules, write.fleet.id, id);
  assertCurrentVersion(rules.recordName, stored, expectedVersion);
  return rules.removeRecord(write, stored);
}
