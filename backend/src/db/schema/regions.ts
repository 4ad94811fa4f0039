import type { Network, Region } from '@spanwise/core';
import { integer, json, pgTable, primaryKey, text, unique } from 'drizzle-orm/pg-core';
import type { NetworkData, NetworkMatch } from '../../restrictions/index.ts';
import { isoTimestamp } from './columns.ts';

export const roadGraphs = pgTable('road_graphs', {
  region: text().$type<Region>().primaryKey(),
  /** Relative to DATA_DIR. */
  fileName: text().notNull(),
  /** Kept on disk until the next import, for requests in progress and for the latest backup. */
  previousFileName: text(),
  importedAt: isoTimestamp().notNull(),
});

/** A source is immutable: importing it again replaces the row, so `id` is a valid cache key. */
export const networkSources = pgTable(
  'network_sources',
  {
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    region: text().$type<Region>().notNull(),
    network: text().$type<Network>().notNull(),
    name: text().notNull(),
    /** One value, because all of a source's lines are read at once. */
    data: json().$type<NetworkData>().notNull(),
    dataFormatVersion: integer().notNull().default(1),
    importedAt: isoTimestamp().notNull(),
  },
  table => [unique('network_sources_name').on(table.region, table.network, table.name)],
);

/** A cache: each row is derived from its key's source and graph, and may be deleted at any time. */
export const networkMatches = pgTable(
  'network_matches',
  {
    sourceId: integer()
      .notNull()
      .references(() => networkSources.id, { onDelete: 'cascade' }),
    /** A hash of the graph's content, so the edge indexes in `data` reach no other graph. */
    graphFileName: text().notNull(),
    matcherVersion: integer().notNull(),
    data: json().$type<NetworkMatch>().notNull(),
  },
  table => [
    primaryKey({
      name: 'network_matches_key',
      columns: [table.sourceId, table.graphFileName, table.matcherVersion],
    }),
  ],
);
