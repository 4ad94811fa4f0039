import { index, integer, json, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { isoTimestamp } from './columns.ts';

export const users = pgTable('users', {
  id: text().primaryKey(),
  email: text().notNull().unique(),
  createdAt: isoTimestamp().notNull(),
});

function createUserIdColumn() {
  return text()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });
}

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: createUserIdColumn(),
    expiresAt: isoTimestamp().notNull(),
  },
  table => [index('sessions_user').on(table.userId)],
);

export const signInCodes = pgTable('sign_in_codes', {
  emailHash: text().primaryKey(),
  codeHash: text().notNull(),
  salt: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: isoTimestamp().notNull(),
});

/** Fixed-window counters. They are in the database so that they hold across backend processes. */
export const attemptCounters = pgTable('attempt_counters', {
  key: text().primaryKey(),
  attemptCount: integer().notNull(),
  expiresAt: isoTimestamp().notNull(),
});

export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    userId: createUserIdColumn(),
    /** Hash of the method, the path and the `Idempotency-Key` header. */
    keyHash: text().notNull(),
    response: json(),
    expiresAt: isoTimestamp().notNull(),
  },
  table => [primaryKey({ columns: [table.userId, table.keyHash] })],
);
