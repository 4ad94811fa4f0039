import { hash } from 'node:crypto';
import type { CrashReport } from '@spanwise/core';
import { eq, sql } from 'drizzle-orm';
import { DAY_MS, toTimestamp } from '../clock.ts';
import type { Queryable } from './connection.ts';
import { crashReports } from './schema/crashReports.ts';

const RETENTION_DAYS = 90;
/** The endpoint is public, so the table's size needs a bound. */
const MAX_DISTINCT_CRASHES = 10_000;

export async function saveCrashReport(
  database: Queryable,
  report: CrashReport,
  nowMs: number,
): Promise<void> {
  const fingerprint = hash('sha256', JSON.stringify(report));
  // Rounded to a day, so that the time cannot link a report to a user's request.
  const expiresAt = toTimestamp((Math.floor(nowMs / DAY_MS) + RETENTION_DAYS) * DAY_MS);
  if ((await database.$count(crashReports)) < MAX_DISTINCT_CRASHES) {
    await database
      .insert(crashReports)
      .values({ ...report, fingerprint, reportCount: 0, expiresAt })
      .onConflictDoNothing();
  }
  await database
    .update(crashReports)
    .set({ reportCount: sql`${crashReports.reportCount} + 1`, expiresAt })
    .where(eq(crashReports.fingerprint, fingerprint));
}
