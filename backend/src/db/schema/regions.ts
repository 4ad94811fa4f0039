import type { Network, Region } from '@spanwise/core';
import { integer, json, pgTable, text, unique } from 'drizzle-orm/pg-core';
import type { NetworkData } from '../../restrictions/index.ts';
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
    /** One value, because a worker reads all of a source's lines at once. */
    data: json().$type<NetworkData>().notNull(),
    dataFormatVersion: integer().notNull().default(1),
    importedAt: isoTimestamp().notNull(),
  },
  table => [unique('network_sources_name').on(table.region, table.network, table.name)],
);
