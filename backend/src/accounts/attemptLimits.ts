import { eq, sql } from 'drizzle-orm';
import { MINUTE_MS, toTimestamp } from '../clock.ts';
import { attemptCounters } from '../db/schema/accounts.ts';
import { RequestError } from '../errors.ts';
import type { Services } from '../services.ts';

export interface AttemptLimit {
  name: string;
  maxAttempts: number;
  windowMs: number;
}

function getCounterKey(limit: AttemptLimit, subject: string): string {
  return `${limit.name}:${subject}`;
}

function createLimitError(remainingMs: number): RequestError {
  const format = new Intl.RelativeTimeFormat('en');
  const minutes = Math.ceil(remainingMs / MINUTE_MS);
  const delay =
    minutes > 60
      ? format.format(Math.ceil(minutes / 60), 'hour')
      : format.format(minutes, 'minute');
  return new RequestError(
    429,
    { code: 'too_many_attempts', message: `Too many tries. Try again ${delay}.` },
    { retryAfterS: Math.ceil(remainingMs / 1000) },
  );
}

/** Counts an attempt by `subject`, and throws a 429 when it exceeds `limit`. */
export async function consumeAttempt(
  { database, clock }: Services,
  limit: AttemptLimit,
  subject: string,
): Promise<void> {
  const nowMs = clock.now();
  const { key, attemptCount, expiresAt } = attemptCounters;
  const windowEnd = toTimestamp(nowMs + limit.windowMs);
  const isExpired = sql`${expiresAt} <= ${toTimestamp(nowMs)}`;
  const [counter] = await database
    .insert(attemptCounters)
    .values({ key: getCounterKey(limit, subject), attemptCount: 1, expiresAt: windowEnd })
    .onConflictDoUpdate({
      target: key,
      set: {
        attemptCount: sql`case when ${isExpired} then 1 else ${attemptCount} + 1 end`,
        expiresAt: sql`case when ${isExpired} then ${windowEnd} else ${expiresAt} end`,
      },
    })
    .returning();
  if (counter.attemptCount > limit.maxAttempts) {
    throw createLimitError(Date.parse(counter.expiresAt) - nowMs);
  }
}

/** Reverses `consumeAttempt` after a failure that the user did not cause. */
export async function revertAttempt(
  { database }: Services,
  limit: AttemptLimit,
  subject: string,
): Promise<void> {
  await database
    .update(attemptCounters)
    .set({ attemptCount: sql`${attemptCounters.attemptCount} - 1` })
    .where(eq(attemptCounters.key, getCounterKey(limit, subject)));
}
