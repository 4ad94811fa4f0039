import { randomUUID } from 'node:crypto';
import type { FleetInput, FleetJoin, Member, Membership } from '@spanwise/core';
import { and, eq, getTableColumns, gt } from 'drizzle-orm';
import { HOUR_MS } from '../clock.ts';
import type { Queryable } from '../db/connection.ts';
import { beginFleetWrite, insertRecords, updateRecord } from '../db/recordStore.ts';
import { users } from '../db/schema/accounts.ts';
import { fleets, members } from '../db/schema/fleets.ts';
import { createFieldError, createNotFoundError, RequestError } from '../errors.ts';
import type { AttemptLimit } from './attemptLimits.ts';
import { normalizeInviteCode } from './inviteCodes.ts';

export const JOIN_LIMIT: AttemptLimit = { name: 'joins', maxAttempts: 10, windowMs: HOUR_MS };

export async function findActiveMember(
  queryable: Queryable,
  userId: string,
): Promise<Member | null> {
  const { revision, ...columns } = getTableColumns(members);
  const rows = await queryable.select(columns).from(members).where(eq(members.userId, userId));
  return rows.at(0) ?? null;
}

/** Serializes the transactions that change which fleet a user belongs to. */
export async function lockUser(transaction: Queryable, userId: string): Promise<void> {
  const rows = await transaction
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update');
  if (rows.length === 0) {
    throw createNotFoundError('account');
  }
}

async function assertHasNoFleet(transaction: Queryable, userId: string): Promise<void> {
  if (await findActiveMember(transaction, userId)) {
    throw new RequestError(409, {
      code: 'already_in_fleet',
      message: 'This account already belongs to a fleet.',
    });
  }
}

function getActiveMemberValues(userId: string, displayName: string) {
  return {
    userId,
    displayName,
    status: 'active',
    inviteCode: null,
    inviteExpiresAt: null,
  } as const;
}

export async function createFleet(
  transaction: Queryable,
  userId: string,
  { displayName, ...fields }: FleetInput,
  timestamp: string,
): Promise<Membership> {
  await lockUser(transaction, userId);
  await assertHasNoFleet(transaction, userId);
  const fleet = { id: randomUUID(), ...fields, version: 1, createdAt: timestamp };
  const write = { transaction, fleet, revision: 1, timestamp };
  await transaction.insert(fleets).values({ ...fleet, revision: write.revision });
  const [member] = await insertRecords(write, 'members', [
    { id: randomUUID(), role: 'manager', ...getActiveMemberValues(userId, displayName) },
  ]);
  return { fleet, member };
}

async function findInvite(transaction: Queryable, inviteCode: string, timestamp: string) {
  const rows = await transaction
    .select({ id: members.id, fleetId: members.fleetId })
    .from(members)
    .where(
      and(
        eq(members.inviteCode, normalizeInviteCode(inviteCode)),
        gt(members.inviteExpiresAt, timestamp),
      ),
    );
  return rows.at(0);
}

export async function joinFleet(
  transaction: Queryable,
  userId: string,
  { inviteCode, displayName }: FleetJoin,
  timestamp: string,
): Promise<Membership> {
  await lockUser(transaction, userId);
  const invite = await findInvite(transaction, inviteCode, timestamp);
  const write = invite && (await beginFleetWrite(transaction, invite.fleetId, timestamp));
  // Another transaction may have used the code while this one waited for the fleet's lock.
  if (!invite || !write || !(await findInvite(transaction, inviteCode, timestamp))) {
    const message = 'That invite code is wrong, used or expired. Ask your manager for a new one.';
    throw createFieldError('inviteCode', 'invalid_invite', message);
  }
  await assertHasNoFleet(transaction, userId);
  const values = getActiveMemberValues(userId, displayName);
  return { fleet: write.fleet, member: await updateRecord(write, 'members', invite.id, values) };
}
