import { hash, randomBytes } from 'node:crypto';
import type { Role } from '@spanwise/core';
import { and, eq, gt, sql } from 'drizzle-orm';
import { DAY_MS, toTimestamp } from '../clock.ts';
import type { Queryable } from '../db/connection.ts';
import { regionVersionsSql, type RegionVersion } from '../db/regionVersions.ts';
import { sessions } from '../db/schema/accounts.ts';
import { fleets, members } from '../db/schema/fleets.ts';
import type { Services } from '../services.ts';

/** Counted from the last use. */
const SESSION_LIFETIME_MS = 90 * DAY_MS;
const RENEWAL_INTERVAL_MS = DAY_MS;

export interface SessionMember {
  id: string;
  role: Role;
  fleetId: string;
  fleetRevision: number;
}

export interface Session {
  tokenHash: string;
  userId: string;
  member: SessionMember | null;
  /** Read in the same snapshot as `member.fleetRevision`. */
  regionVersions: RegionVersion[];
}

/** Returns the access token. Only its hash is stored. */
export async function createSession(
  queryable: Queryable,
  userId: string,
  nowMs: number,
): Promise<string> {
  const accessToken = randomBytes(32).toString('base64url');
  await queryable.insert(sessions).values({
    tokenHash: hash('sha256', accessToken),
    userId,
    expiresAt: toTimestamp(nowMs + SESSION_LIFETIME_MS),
  });
  return accessToken;
}

export async function deleteSession(queryable: Queryable, session: Session): Promise<void> {
  await queryable.delete(sessions).where(eq(sessions.tokenHash, session.tokenHash));
}

/** The lookup also reads every cache key, so a calculation on cached data needs no other query. */
export function createSessionLookup({ database, clock }: Services) {
  const query = database
    .select({
      userId: sessions.userId,
      expiresAt: sessions.expiresAt,
      member: { id: members.id, role: members.role },
      fleet: { fleetId: fleets.id, fleetRevision: fleets.revision },
      regionVersions: regionVersionsSql,
    })
    .from(sessions)
    .leftJoin(members, eq(members.userId, sessions.userId))
    .leftJoin(fleets, eq(fleets.id, members.fleetId))
    .where(
      and(
        eq(sessions.tokenHash, sql.placeholder('tokenHash')),
        gt(sessions.expiresAt, sql.placeholder('now')),
      ),
    )
    .prepare('find_session');

  return async function findSession(accessToken: string): Promise<Session | null> {
    const nowMs = clock.now();
    const tokenHash = hash('sha256', accessToken);
    const row = (await query.execute({ tokenHash, now: toTimestamp(nowMs) })).at(0);
    if (!row) {
      return null;
    }
    const { userId, expiresAt, member, fleet, regionVersions } = row;
    if (Date.parse(expiresAt) < nowMs + SESSION_LIFETIME_MS - RENEWAL_INTERVAL_MS) {
      await database
        .update(sessions)
        .set({ expiresAt: toTimestamp(nowMs + SESSION_LIFETIME_MS) })
        .where(eq(sessions.tokenHash, tokenHash));
    }
    return {
      tokenHash,
      userId,
      member: member && fleet && { ...member, ...fleet },
      regionVersions,
    };
  };
}
