import { lte } from 'drizzle-orm';
import { toTimestamp } from '../clock.ts';
import type { Queryable } from './connection.ts';
import { attemptCounters, idempotencyKeys, sessions, signInCodes } from './schema/accounts.ts';
import { crashReports } from './schema/crashReports.ts';

export async function deleteExpiredRows(database: Queryable, nowMs: number): Promise<void> {
  for (const table of [sessions, signInCodes, attemptCounters, idempotencyKeys, crashReports]) {
    await database.delete(table).where(lte(table.expiresAt, toTimestamp(nowMs)));
  }
}
