import { hash } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import { DAY_MS, toTimestamp } from '../clock.ts';
import { runTransaction, type Queryable } from '../db/connection.ts';
import { beginFleetWrite, findRecord } from '../db/recordStore.ts';
import { idempotencyKeys } from '../db/schema/accounts.ts';
import type { RecordWrite } from '../records/collection.ts';
import { createRoleError, requireManager, requireSession, type AppContext } from './context.ts';

const IDEMPOTENCY_KEY_LIFETIME_MS = 30 * DAY_MS;

/**
 * Runs `operation` in a transaction. With an `Idempotency-Key` header, the same transaction stores
 * the result, and a repeated request returns it without running `operation`.
 */
export function runIdempotentWrite<Result>(
  context: AppContext,
  operation: (transaction: Queryable, timestamp: string) => Promise<Result>,
): Promise<Result> {
  const { writeDatabase, clock } = context.get('services');
  const { userId } = requireSession(context);
  const key = context.req.header('Idempotency-Key');
  const timestamp = toTimestamp(clock.now());

  return runTransaction(writeDatabase, async transaction => {
    if (!key) {
      return operation(transaction, timestamp);
    }
    const keyHash = hash('sha256', `${context.req.method} ${context.req.path} ${key}`);
    const hasKey = and(eq(idempotencyKeys.userId, userId), eq(idempotencyKeys.keyHash, keyHash));
    const expiresAt = toTimestamp(clock.now() + IDEMPOTENCY_KEY_LIFETIME_MS);
    // Blocks until a concurrent transaction with the same key commits or rolls back.
    const { rowCount } = await transaction
      .insert(idempotencyKeys)
      .values({ userId, keyHash, expiresAt })
      .onConflictDoNothing();
    if (rowCount === 0) {
      const [stored] = await transaction.select().from(idempotencyKeys).where(hasKey);
      return stored.response as Result;
    }
    const response = await operation(transaction, timestamp);
    await transaction.update(idempotencyKeys).set({ response }).where(hasKey);
    return response;
  });
}

/** Runs a manager's edit with the fleet locked and its revision incremented. */
export function runFleetWrite<Result>(
  context: AppContext,
  operation: (write: RecordWrite) => Promise<Result>,
): Promise<Result> {
  const { id, fleetId } = requireManager(context);
  return runIdempotentWrite(context, async (transaction, timestamp) => {
    const write = await beginFleetWrite(transaction, fleetId, timestamp);
    // The caller may have been removed or demoted while this request waited for the fleet's lock.
    const caller = await findRecord(transaction, 'members', fleetId, id);
    if (!write || caller?.role !== 'manager' || caller.status !== 'active') {
      throw createRoleError();
    }
    return operation({ ...write, services: context.get('services') });
  });
}
