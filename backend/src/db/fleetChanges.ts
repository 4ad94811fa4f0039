import type { Collection, FleetChanges } from '@spanwise/core';
import { and, eq, gt } from 'drizzle-orm';
import { createNotFoundError } from '../errors.ts';
import type { Queryable } from './connection.ts';
import { RECORD_TABLES, selectRecords } from './recordStore.ts';
import { fleets, tombstones } from './schema/fleets.ts';
import { networkSources } from './schema/regions.ts';

export async function selectFleet(queryable: Queryable, fleetId: string) {
  const row = (await queryable.select().from(fleets).where(eq(fleets.id, fleetId))).at(0);
  if (!row) {
    throw createNotFoundError('fleet');
  }
  const { revision, ...fleet } = row;
  return { fleet, revision };
}

function selectTombstones(snapshot: Queryable, fleetId: string, sinceRevision: number) {
  return snapshot
    .select({ collection: tombstones.collection, id: tombstones.id })
    .from(tombstones)
    .where(and(eq(tombstones.fleetId, fleetId), gt(tombstones.revision, sinceRevision)));
}

function selectNetworkSources(snapshot: Queryable) {
  const { region, network, name, importedAt } = networkSources;
  return snapshot
    .select({ region, network, name, importedAt })
    .from(networkSources)
    .orderBy(region, network, name);
}

/** `snapshot` must come from `readSnapshot`, so that the records match the returned revision. */
export async function selectFleetChanges(
  snapshot: Queryable,
  fleetId: string,
  sinceRevision: number,
): Promise<FleetChanges> {
  const { fleet, revision } = await selectFleet(snapshot, fleetId);
  // A reader is ahead of the database after a restore from backup.
  const isFullSnapshot = sinceRevision === 0 || sinceRevision > revision;
  const selectChanged = <C extends Collection>(collection: C) => {
    const isChanged = gt(RECORD_TABLES[collection].revision, isFullSnapshot ? 0 : sinceRevision);
    return selectRecords(snapshot, collection, fleetId, isChanged);
  };
  return {
    revision,
    isFullSnapshot,
    fleet,
    networkSources: await selectNetworkSources(snapshot),
    vehicles: await selectChanged('vehicles'),
    permits: await selectChanged('permits'),
    structures: await selectChanged('structures'),
    networkSegments: await selectChanged('networkSegments'),
    members: await selectChanged('members'),
    deleted: isFullSnapshot ? [] : await selectTombstones(snapshot, fleetId, sinceRevision),
  };
}
