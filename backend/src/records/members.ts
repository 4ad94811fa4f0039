import {
  memberInputSchema,
  memberPatchSchema,
  memberSchema,
  type Member,
  type Role,
} from '@spanwise/core';
import { and, eq } from 'drizzle-orm';
import { z } from 'zod';
import { generateInviteCode, INVITE_LIFETIME_MS } from '../accounts/inviteCodes.ts';
import { toTimestamp } from '../clock.ts';
import { updateRecord, type FleetWrite } from '../db/recordStore.ts';
import { sessions } from '../db/schema/accounts.ts';
import { members } from '../db/schema/fleets.ts';
import { RequestError } from '../errors.ts';
import type { CollectionRules } from './collection.ts';

/** Read-only fields of a patch are ignored, which for `removed` would seem to end the member's access. */
const patchSchema = memberPatchSchema.extend({
  status: z.enum(['invited', 'active'], 'To remove a member, delete the record.').optional(),
});

/** The fleet's lock is held, so two managers cannot both pass this check. */
async function assertNotLastManager(write: FleetWrite, member: Member): Promise<void> {
  if (member.role !== 'manager' || member.status !== 'active') {
    return;
  }
  const managerCount = await write.transaction.$count(
    members,
    and(
      eq(members.fleetId, write.fleet.id),
      eq(members.role, 'manager'),
      eq(members.status, 'active'),
    ),
  );
  if (managerCount === 1) {
    throw new RequestError(409, {
      code: 'last_manager',
      message: 'A fleet needs at least one manager. Make someone else a manager first.',
    });
  }
}

/** Keeps the record, with status `removed`, and ends the user's sessions. */
export async function removeMember(write: FleetWrite, member: Member): Promise<Member> {
  await assertNotLastManager(write, member);
  if (member.userId !== null) {
    await write.transaction.delete(sessions).where(eq(sessions.userId, member.userId));
  }
  return updateRecord(write, 'members', member.id, {
    status: 'removed',
    userId: null,
    inviteCode: null,
    inviteExpiresAt: null,
  });
}

/** A driver who could read a manager's invite code could join as that manager. */
export function redactMember(member: Member, role: Role): Member {
  return role === 'manager' ? member : { ...member, inviteCode: null };
}

export const memberRules: CollectionRules<'members'> = {
  collection: 'members',
  recordName: 'member',
  inputSchema: memberInputSchema,
  patchSchema,
  recordSchema: memberSchema,
  removeRecord: removeMember,
  redactRecord: redactMember,

  async prepareValues(write, fields, stored) {
    if (!stored) {
      return {
        ...fields,
        userId: null,
        status: 'invited',
        inviteCode: generateInviteCode(),
        inviteExpiresAt: toTimestamp(Date.parse(write.timestamp) + INVITE_LIFETIME_MS),
      };
    }
    if (fields.role !== 'manager') {
      await assertNotLastManager(write, stored);
    }
    return { ...stored, ...fields };
  },
};
