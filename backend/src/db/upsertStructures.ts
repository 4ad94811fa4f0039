import { sql } from 'drizzle-orm';
import type { FleetWrite } from './recordStore.ts';
import { structures } from './schema/fleets.ts';

/**
 * Adds or updates any number of structures in one statement. `recordsJson` is an array of structure
 * fields with `id` and `unbound`. PostgreSQL parses it, so this thread does no work for each record.
 */
export async function upsertStructures(
  { transaction, fleet, revision, timestamp }: FleetWrite,
  recordsJson: string,
): Promise<void> {
  await transaction.execute(sql`
    insert into ${structures} (
      fleet_id, version, revision, created_at, updated_at,
      id, region, name, kind, lat, lon, max_height_m, max_mass_t,
      risk_level, restricted, external_id, applies_to, unbound
    )
    select ${fleet.id}, 1, ${revision}, ${timestamp}, ${timestamp}, record.*
    from json_to_recordset(${recordsJson}) as record (
      id text, region text, name text, kind text, lat float8, lon float8,
      "maxHeightM" float8, "maxMassT" float8,
      "riskLevel" text, restricted boolean, "externalId" text, "appliesTo" text, unbound boolean
    )
    on conflict (fleet_id, id) do update set
      version = ${structures.version} + 1,
      revision = excluded.revision,
      updated_at = excluded.updated_at,
      name = excluded.name,
      kind = excluded.kind,
      lat = excluded.lat,
      lon = excluded.lon,
      max_height_m = excluded.max_height_m,
      max_mass_t = excluded.max_mass_t,
      risk_level = excluded.risk_level,
      restricted = excluded.restricted,
      external_id = excluded.external_id,
      applies_to = excluded.applies_to,
      unbound = excluded.unbound
  `);
}
