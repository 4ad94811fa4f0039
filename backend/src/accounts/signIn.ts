import { hash, randomBytes, randomInt, randomUUID, scrypt } from 'node:crypto';
import type { SignInResponse } from '@spanwise/core';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { DAY_MS, MINUTE_MS, toTimestamp } from '../clock.ts';
import { runTransaction } from '../db/connection.ts';
import { signInCodes, users } from '../db/schema/accounts.ts';
import { createFieldError, RequestError } from '../errors.ts';
import { describeError } from '../logging.ts';
import { createSignInMail } from '../mail/signInMail.ts';
import type { Services } from '../services.ts';
import { consumeAttempt, revertAttempt, type AttemptLimit } from './attemptLimits.ts';
import { findActiveMember } from './membership.ts';
import { createSession } from './sessions.ts';

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPTS_PER_CODE = 5;
const CODE_REQUEST_LIMITS: AttemptLimit[] = [
  { name: 'codes-per-quarter-hour', maxAttempts: 6, windowMs: 15 * MINUTE_MS },
  { name: 'codes-per-day', maxAttempts: 20, windowMs: DAY_MS },
];
/** There are only a million codes, so the hash must be too slow to try them all in a code's lifetime. */
const SCRYPT_COST = 4096;

function hashCode(code: string, salt: string): Promise<string> {
  return new Promise((resolve, reject) => {
    scrypt(code, salt, 32, { cost: SCRYPT_COST }, (error, key) =>
      error ? reject(error) : resolve(key.toString('hex')),
    );
  });
}

/** One message for every cause, so that it reveals nothing about the address. */
function createInvalidCodeError(): RequestError {
  const message = 'That code is wrong or has expired. Check it, or ask for a new one.';
  return createFieldError('code', 'invalid_code', message);
}

async function storeSignInCode({ database, clock }: Services, emailHash: string, code: string) {
  const salt = randomBytes(16).toString('hex');
  const values = {
    codeHash: await hashCode(code, salt),
    salt,
    attemptCount: 0,
    expiresAt: toTimestamp(clock.now() + CODE_LIFETIME_MINUTES * MINUTE_MS),
  };
  await database
    .insert(signInCodes)
    .values({ emailHash, ...values })
    .onConflictDoUpdate({ target: signInCodes.emailHash, set: values });
}

/** Does not read `users`, so neither the response nor its timing reveals who has an account. */
export async function sendSignInCode(services: Services, email: string): Promise<void> {
  const { mailer, logger } = services;
  const emailHash = hash('sha256', email);
  for (const limit of CODE_REQUEST_LIMITS) {
    await consumeAttempt(services, limit, emailHash);
  }

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  try {
    await mailer.sendMail(createSignInMail(email, code, CODE_LIFETIME_MINUTES));
  } catch (error) {
    logger.error({ error: describeError(error) }, 'Sending mail failed. Check SMTP_URL.');
    await Promise.all(CODE_REQUEST_LIMITS.map(limit => revertAttempt(services, limit, emailHash)));
    throw new RequestError(503, {
      code: 'mail_unavailable',
      message: 'The sign-in e-mail could not be sent. Check the address and try again shortly.',
    });
  }
  // A failed send counts against no limit, so a code stored before it would allow unlimited guesses.
  await storeSignInCode(services, emailHash, code);
}

/** Consumes the code, and creates the user at their first sign-in. */
export async function verifySignInCode(
  { database, clock }: Services,
  email: string,
  code: string,
): Promise<SignInResponse> {
  const now = toTimestamp(clock.now());
  const hasEmail = eq(signInCodes.emailHash, hash('sha256', email));
  // The attempt is counted before the comparison, so parallel requests cannot exceed the limit.
  const attempts = await database
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(
      and(
        hasEmail,
        gt(signInCodes.expiresAt, now),
        lt(signInCodes.attemptCount, MAX_ATTEMPTS_PER_CODE),
      ),
    )
    .returning({ salt: signInCodes.salt });
  if (attempts.length === 0) {
    throw createInvalidCodeError();
  }
  const hasCode = eq(signInCodes.codeHash, await hashCode(code, attempts[0].salt));

  return runTransaction(database, async transaction => {
    const { rowCount } = await transaction.delete(signInCodes).where(and(hasEmail, hasCode));
    if (rowCount === 0) {
      throw createInvalidCodeError();
    }
    const [user] = await transaction
      .insert(users)
      .values({ id: randomUUID(), email, createdAt: now })
      .onConflictDoUpdate({ target: users.email, set: { email } })
      .returning();
    return {
      accessToken: await createSession(transaction, user.id, clock.now()),
      member: await findActiveMember(transaction, user.id),
    };
  });
}
