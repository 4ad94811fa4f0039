import type { Region } from '@spanwise/core';
import { sql } from 'drizzle-orm';
import { createFieldError } from '../errors.ts';
import type { Queryable } from './connection.ts';

/** Identifies the operator's data for a region. Every cache of that data is keyed on it. */
export interface RegionVersion {
  region: Region;
  graphFileName: string;
  importedAt: string;
  networkSourceIds: number[];
}

/** A scalar subquery, with one entry for each region that has roads. */
export const regionVersionsSql = sql<RegionVersion[]>`(
  select coalesce(json_agg(json_build_object(
    'region', graph.region,
    'graphFileName', graph.file_name,
    'importedAt', to_char(graph.imported_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'),
    'networkSourceIds', array(
      select source.id from network_sources source where source.region = graph.region order by 1
    )
  )), '[]')
  from road_graphs graph
)`;

export async function selectRegionVersions(queryable: Queryable): Promise<RegionVersion[]> {
  const { rows } = await queryable.execute<{ versions: RegionVersion[] }>(
    sql`select ${regionVersionsSql} as versions`,
  );
  return rows[0].versions;
}

export function findRegionVersion(versions: RegionVersion[], region: Region) {
  return versions.find(version => version.region === region);
}

export function requireRegionVersion(versions: RegionVersion[], region: Region): RegionVersion {
  const version = findRegionVersion(versions, region);
  if (!version) {
    const message = `No roads are loaded for ${region}. Ask whoever runs the server to import them.`;
    throw createFieldError('region', 'no_road_data', message);
  }
  return version;
}
