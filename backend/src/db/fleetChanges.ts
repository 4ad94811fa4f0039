import type { Collection, FleetChanges } from '@spanwise/core';
import { and, eq, getTableColumns, gt } from 'drizzle-orm';
import { createNotFoundError } from '../errors.ts';
import type { Queryable } from './connection.ts';
import { RECORD_TABLES, selectRecords } from './recordStore.ts';
import { fleets, structures, tombstones } from './schema/fleets.ts';
import { networkSources } from './schema/regions.ts';

/** After a restore from backup, the operator adds more than this, so every reader starts again. */
const MAX_REVISION_GAP = 1_000_000;

export async function selectFleet(queryable: Queryable, fleetId: string) {
  const row = (await queryable.select().from(fleets).where(eq(fleets.id, fleetId))).at(0);
  if (!row) {
    throw createNotFoundError('fleet');
  }
  const { revision, ...fleet } = row;
  return { fleet, revision };
}

function selectNetworkSources(snapshot: Queryable) {
  const { region, network, name, importedAt } = networkSources;
  return snapshot
    .select({ region, network, name, importedAt })
    .from(networkSources)
    .orderBy(region, network, name);
}

function getStructureFieldColumns() {
  const { fleetId, version, revision, createdAt, updatedAt, unbound, ...columns } =
    getTableColumns(structures);
  return columns;
}

/**
 * Reads what was written after `sinceRevision`. `snapshot` must come from `readSnapshot`, and
 * `revision` must be the fleet's revision in that snapshot.
 */
export function createChangeReader(
  snapshot: Queryable,
  fleetId: string,
  { sinceRevision, revision }: { sinceRevision: number; revision: number },
) {
  const revisionGap = revision - sinceRevision;
  const isFullSnapshot = sinceRevision === 0 || revisionGap < 0 || revisionGap > MAX_REVISION_GAP;
  const isCurrent = revisionGap === 0;
  const knownRevision = isFullSnapshot ? 0 : sinceRevision;
  return {
    isFullSnapshot,
    async selectChanged<C extends Collection>(collection: C) {
      const isChanged = gt(RECORD_TABLES[collection].revision, knownRevision);
      return isCurrent ? [] : selectRecords(snapshot, collection, fleetId, isChanged);
    },
    /** Leaves out the metadata, whose timestamps take most of the time to decode a row. */
    selectChangedStructureFields() {
      return snapshot
        .select(getStructureFieldColumns())
        .from(structures)
        .where(and(eq(structures.fleetId, fleetId), gt(structures.revision, knownRevision)))
        .orderBy(structures.createdAt, structures.id);
    },
    async selectDeleted(): Promise<FleetChanges['deleted']> {
      if (isFullSnapshot || isCurrent) {
        return [];
      }
      return snapshot
        .select({ collection: tombstones.collection, id: tombstones.id })
        .from(tombstones)
        .where(and(eq(tombstones.fleetId, fleetId), gt(tombstones.revision, sinceRevision)));
    },
  };
}

export async function selectFleetChanges(
  snapshot: Queryable,
  fleetId: string,
  sinceRevision: number,
): Promise<FleetChanges> {
  const { fleet, revision } = await selectFleet(snapshot, fleetId);
  const reader = createChangeReader(snapshot, fleetId, { sinceRevision, revision });
  return {
    revision,
    isFullSnapshot: reader.isFullSnapshot,
    fleet,
    networkSources: await selectNetworkSources(snapshot),
    vehicles: await reader.selectChanged('vehicles'),
    permits: await reader.selectChanged('permits'),
    structures: await reader.selectChanged('structures'),
    networkSegments: await reader.selectChanged('networkSegments'),
    members: await reader.selectChanged('members'),
    deleted: await reader.selectDeleted(),
  };
}
