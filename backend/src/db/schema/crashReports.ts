import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { isoTimestamp } from './columns.ts';

/** One row for each distinct crash, with no reference to a user, fleet or address. */
export const crashReports = pgTable('crash_reports', {
  fingerprint: text().primaryKey(),
  errorName: text().notNull(),
  stackFrames: text().array().notNull(),
  appVersion: text().notNull(),
  platform: text().notNull(),
  reportCount: integer().notNull(),
  expiresAt: isoTimestamp().notNull(),
});
