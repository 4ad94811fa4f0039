import type { Region } from '@spanwise/core';
import { count, desc, eq, gte } from 'drizzle-orm';
import type { Queryable } from './connection.ts';
import { fleets, structures } from './schema/fleets.ts';

/** Binding this many structures to a graph takes about a quarter of a second. */
export const LARGE_FLEET_STRUCTURE_COUNT = 5000;

/** The fleets with the most structures in `region`, largest first. */
export function selectLargeFleets(queryable: Queryable, region: Region, maxFleetCount: number) {
  return queryable
    .select({ id: fleets.id, revision: fleets.revision })
    .from(structures)
    .innerJoin(fleets, eq(fleets.id, structures.fleetId))
    .where(eq(structures.region, region))
    .groupBy(fleets.id)
    .having(gte(count(), LARGE_FLEET_STRUCTURE_COUNT))
    .orderBy(desc(count()))
    .limit(maxFleetCount);
}
