import type { Account } from '@spanwise/core';
import { eq, getTableColumns } from 'drizzle-orm';
import type { Queryable } from '../db/connection.ts';
import {
  beginFleetWrite,
  selectRecords,
  updateRecord,
  type FleetWrite,
} from '../db/recordStore.ts';
import { users } from '../db/schema/accounts.ts';
import { fleets, members } from '../db/schema/fleets.ts';
import { createNotFoundError } from '../errors.ts';
import { removeMember } from '../records/members.ts';
import { findActiveMember, lockUser } from './membership.ts';

const DELETED_MEMBER_NAME = 'Deleted account';

export async function getAccount(queryable: Queryable, userId: string): Promise<Account> {
  const { revision: memberRevision, ...member } = getTableColumns(members);
  const { revision: fleetRevision, ...fleet } = getTableColumns(fleets);
  const rows = await queryable
    .select({ userId: users.id, email: users.email, member, fleet })
    .from(users)
    .leftJoin(members, eq(members.userId, users.id))
    .leftJoin(fleets, eq(fleets.id, members.fleetId))
    .where(eq(users.id, userId));
  if (rows.length === 0) {
    throw createNotFoundError('account');
  }
  return rows[0];
}

/** Deletes the fleet too when the user is its only active member. */
async function leaveFleet(write: FleetWrite, userId: string): Promise<void> {
  const { transaction, fleet } = write;
  const isActive = eq(members.status, 'active');
  const activeMembers = await selectRecords(transaction, 'members', fleet.id, isActive);
  const member = activeMembers.find(candidate => candidate.userId === userId);
  if (!member) {
    return;
  }
  if (activeMembers.length === 1) {
    await transaction.delete(fleets).where(eq(fleets.id, fleet.id));
    return;
  }
  await removeMember(write, member);
  await updateRecord(write, 'members', member.id, { displayName: DELETED_MEMBER_NAME });
}

export async function deleteAccount(
  transaction: Queryable,
  userId: string,
  timestamp: string,
): Promise<void> {
  await lockUser(transaction, userId);
  const member = await findActiveMember(transaction, userId);
  const write = member && (await beginFleetWrite(transaction, member.fleetId, timestamp));
  if (write) {
    await leaveFleet(write, userId);
  }
  await transaction.delete(users).where(eq(users.id, userId));
}
