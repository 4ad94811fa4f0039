/** Matching a national network takes seconds, so it is done once for each source and graph. */
import { and, eq, inArray, isNull, ne } from 'drizzle-orm';
import { MATCHER_VERSION, matchNetwork, type NetworkMatch } from '../restrictions/index.ts';
import type { RoadGraph } from '../roads/index.ts';
import type { Queryable } from './connection.ts';
import { networkMatches, networkSources } from './schema/regions.ts';

export interface NamedGraph {
  graph: RoadGraph;
  graphFileName: string;
}

function isValidMatch(sourceId: number | typeof networkSources.id, graphFileName: string) {
  return and(
    eq(networkMatches.sourceId, sourceId),
    eq(networkMatches.graphFileName, graphFileName),
    eq(networkMatches.matcherVersion, MATCHER_VERSION),
  );
}

async function matchSource(queryable: Queryable, graph: RoadGraph, sourceId: number) {
  const [{ data }] = await queryable
    .select({ data: networkSources.data })
    .from(networkSources)
    .where(eq(networkSources.id, sourceId));
  return matchNetwork(graph, data);
}

/** Matches the source when it has no valid stored match. Writes nothing. */
export async function loadNetworkMatch(
  snapshot: Queryable,
  { graph, graphFileName }: NamedGraph,
  sourceId: number,
): Promise<NetworkMatch> {
  const rows = await snapshot
    .select({ data: networkMatches.data })
    .from(networkMatches)
    .where(isValidMatch(sourceId, graphFileName));
  return rows.at(0)?.data ?? matchSource(snapshot, graph, sourceId);
}

/** Stores a match for each source of the graph's region that has no valid one. */
export async function storeMissingMatches(
  queryable: Queryable,
  { graph, graphFileName }: NamedGraph,
): Promise<void> {
  const sources = await queryable
    .select({ sourceId: networkSources.id })
    .from(networkSources)
    .leftJoin(networkMatches, isValidMatch(networkSources.id, graphFileName))
    .where(and(eq(networkSources.region, graph.region), isNull(networkMatches.sourceId)));
  for (const { sourceId } of sources) {
    const data = await matchSource(queryable, graph, sourceId);
    await queryable
      .insert(networkMatches)
      .values({ sourceId, graphFileName, matcherVersion: MATCHER_VERSION, data })
      // Backends that start together store the same match.
      .onConflictDoNothing();
  }
}

/** Deletes the matches to the region's other graphs. */
export async function deleteObsoleteMatches(
  queryable: Queryable,
  { graph, graphFileName }: NamedGraph,
): Promise<void> {
  const regionSourceIds = queryable
    .select({ id: networkSources.id })
    .from(networkSources)
    .where(eq(networkSources.region, graph.region));
  await queryable
    .delete(networkMatches)
    .where(
      and(
        inArray(networkMatches.sourceId, regionSourceIds),
        ne(networkMatches.graphFileName, graphFileName),
      ),
    );
}
