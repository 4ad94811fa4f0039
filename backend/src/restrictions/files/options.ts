import type { parseArgs, ParseArgsConfig } from 'node:util';

export const NETWORK_FILE_OPTIONS = {
  layer: { type: 'string', multiple: true },
  crs: { type: 'string' },
  where: { type: 'string', multiple: true },
  'name-field': { type: 'string' },
  'access-field': { type: 'string' },
  approve: { type: 'string', multiple: true },
  ban: { type: 'string', multiple: true },
  ignore: { type: 'string', multiple: true },
  'ban-all': { type: 'boolean' },
  'all-roads-except': { type: 'boolean' },
  'limits-only': { type: 'boolean' },
  'height-field': { type: 'string' },
  'height-unit': { type: 'string' },
  'height-blank': { type: 'string', multiple: true },
  'dg-field': { type: 'string' },
  'dg-ban': { type: 'string', multiple: true },
  'dg-ban-all': { type: 'boolean' },
} as const satisfies ParseArgsConfig['options'];

export type NetworkFileOptions = ReturnType<
  typeof parseArgs<{ options: typeof NETWORK_FILE_OPTIONS }>
>['values'];

export const NETWORK_FILE_USAGE = `FILE is GeoJSON (.geojson, .json), a shapefile (.shp, .zip) or a GeoPackage (.gpkg).
Options marked * can be repeated.

  --layer NAME *          The layer to read, where a file has several
  --crs CRS               EPSG:2193 or a PROJ string, for a file that does not state its own
  --where FIELD=VALUE *   Read only these features; FIELD!=VALUE leaves them out
  --name-field FIELD      The road or bridge name (default: road_name or name)

Every line is approved, unless one of these says otherwise:
  --access-field FIELD    Decides each feature's access (default: access_code, if present)
  --approve VALUE *         a value that approves the road
  --ban VALUE *             a value that closes the road
  --ignore VALUE *          a value that does neither
  --ban-all               Every feature is a ban
  --all-roads-except      Every feature is a ban, and every other road is approved
  --limits-only           Features carry heights or dangerous-goods bans and approve nothing

  --height-field FIELD    The clearance
  --height-unit UNIT      m, cm, mm, ft or in, for bare figures (default: m; required in the US)
  --height-blank VALUE *  Text that means no clearance is recorded
  --dg-field FIELD        Marks dangerous-goods bans
  --dg-ban VALUE *          a value that bans dangerous goods
  --dg-ban-all            Every feature bans dangerous goods`;
