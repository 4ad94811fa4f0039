import { and, eq, ne, sql } from 'drizzle-orm';
import type { Queryable } from '../db/connection.ts';
import { isAnyOf, selectRecords } from '../db/recordStore.ts';
import { fleets, networkSegments, structures } from '../db/schema/fleets.ts';
import { compareBindings, formatBindingReport, type BindingReport } from '../restrictions/index.ts';
import type { RoadGraph } from '../roads/index.ts';

/** Leaves `version` alone: a flag is not an edit, so it must not make a queued edit stale. */
async function refreshFleet(
  transaction: Queryable,
  { id: fleetId, revision }: { id: string; revision: number },
  previousGraph: RoadGraph | null,
  graph: RoadGraph,
): Promise<BindingReport> {
  const isRegionStructure = eq(structures.region, graph.region);
  const isRegionSegment = eq(networkSegments.region, graph.region);
  const report = compareBindings(previousGraph, graph, {
    structures: await selectRecords(transaction, 'structures', fleetId, isRegionStructure),
    segments: await selectRecords(transaction, 'networkSegments', fleetId, isRegionSegment),
  });

  const unbound = sql`(${isAnyOf(structures.id, report.unboundStructureIds)})`;
  await transaction
    .update(structures)
    .set({ unbound, revision })
    .where(
      and(eq(structures.fleetId, fleetId), isRegionStructure, ne(structures.unbound, unbound)),
    );

  const unmatched = sql`(${isAnyOf(networkSegments.id, report.unmatchedSegmentIds)})`;
  const isFleetSegment = eq(networkSegments.fleetId, fleetId);
  await transaction
    .update(networkSegments)
    .set({ unmatched, revision })
    .where(and(isFleetSegment, isRegionSegment, ne(networkSegments.unmatched, unmatched)));
  return report;
}

/** Updates every fleet's `unbound` and `unmatched` flags for `graph`. Returns the report's text. */
export async function refreshBindings(
  transaction: Queryable,
  previousGraph: RoadGraph | null,
  graph: RoadGraph,
): Promise<string> {
  // Edits wait until the commit, so that none stores a flag derived from the previous graph.
  await transaction.execute(sql`lock table ${fleets} in share row exclusive mode`);
  const lockedFleets = await transaction
    .update(fleets)
    .set({ revision: sql`${fleets.revision} + 1` })
    .returning();
  const sections = [];
  for (const fleet of lockedFleets) {
    const report = await refreshFleet(transaction, fleet, previousGraph, graph);
    const { lostStructures, movedStructures, lostSegments } = report;
    if (lostStructures.length + movedStructures.length + lostSegments.length > 0) {
      sections.push(`Fleet ${JSON.stringify(fleet.name)}:\n${formatBindingReport(report)}`);
    }
  }
  if (!previousGraph) {
    return "There are no previous roads to compare the fleets' structures and corridors with.";
  }
  return sections.join('\n') || "No fleet's structure or corridor moved or was lost.";
}
