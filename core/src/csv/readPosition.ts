import proj4 from 'proj4';
import { NZTM_PROJECTION } from '../geometry/projections.ts';
import { isInRegion } from '../regions.ts';
import type { LatLon, NumberRange } from '../schemas/primitives.ts';
import type { Region } from '../schemas/region.ts';
import { parseLength } from '../units/index.ts';
import { normalizeNumberText, normalizeSymbols, quoteText } from './cells.ts';
import { RowError } from './errors.ts';

const REGION_NAMES: Record<Region, string> = {
  NZ: 'New Zealand',
  AU: 'Australia',
  US: 'the United States',
};

const HEMISPHERES = { latitude: 'NS', longitude: 'EW' };
type Axis = keyof typeof HEMISPHERES;

/** Covers the mainland. The older NZ Map Grid has greater eastings, and must not pass for NZTM. */
const NZTM_EASTINGS: NumberRange = { min: 1_000_000, max: 2_100_000 };
const NZTM_NORTHINGS: NumberRange = { min: 4_700_000, max: 6_250_000 };
const MIN_GRID_COORDINATE_M = 10_000;
const nztm = proj4(NZTM_PROJECTION);

/** About a centimeter. */
const COORDINATE_SCALE = 1e7;
const MAX_COORDINATE_LENGTH = 80;

const DECIMAL_DEGREES = /^[+-]?\d+(\.\d+)?$/;
const NUMBER = String.raw`(\d+(?:\.\d+)?)`;
/** Matches "37.78 S", "S 37°47.2'" and "-37 47 13.2". */
const ANGLE = new RegExp(
  `^([NSEW+-]?) ?${NUMBER}(?:[°: ]+${NUMBER})?(?:['′’: ]+${NUMBER})?[°'′’"” ]*([NSEW]?)$`,
);
const PAIR_SEPARATORS = [';', ', ', ',', /(?<=[NS]) /i, ' '];

export function roundPoint({ lat, lon }: LatLon): LatLon {
  return {
    lat: Math.round(lat * COORDINATE_SCALE) / COORDINATE_SCALE,
    lon: Math.round(lon * COORDINATE_SCALE) / COORDINATE_SCALE,
  };
}

/** Returns null when `minutes` or `seconds` is 60 or more. */
export function toDecimalDegrees(degrees: number, minutes: number, seconds: number): number | null {
  return minutes < 60 && seconds < 60 ? degrees + minutes / 60 + seconds / 3600 : null;
}

function parseAngle(cell: string, axis: Axis): number | null {
  const text = normalizeNumberText(cell).replace(',', '.');
  if (DECIMAL_DEGREES.test(text)) {
    return Number(text);
  }
  const match = text.length <= MAX_COORDINATE_LENGTH && ANGLE.exec(text.toUpperCase());
  if (!match) {
    return null;
  }
  const [, prefix, degrees, minutes = '0', seconds = '0', suffix] = match;
  const hemisphere = `${prefix}${suffix}`.replace(/[+-]/, '');
  const magnitude = toDecimalDegrees(Number(degrees), Number(minutes), Number(seconds));
  if (magnitude === null || hemisphere.length > 1 || !HEMISPHERES[axis].includes(hemisphere)) {
    return null;
  }
  return /[SW-]/.test(prefix + suffix) ? -magnitude : magnitude;
}

function parseGridCoordinate(cell: string): number | null {
  return parseLength(normalizeNumberText(cell), 'm')?.value ?? null;
}

export function isGridCoordinate(cell: string): boolean {
  return (parseGridCoordinate(cell) ?? 0) >= MIN_GRID_COORDINATE_M;
}

/** Returns `value`, which was parsed from `cell`, or throws when it is null. */
function requireCoordinate(value: number | null, name: string, cell: string): number {
  if (value === null) {
    const problem = cell === '' ? 'is missing' : `${quoteText(cell)} cannot be read`;
    throw new RowError(`The ${name} ${problem}.`);
  }
  return value;
}

function describeMisplacedPoint({ lat, lon }: LatLon, region: Region): string {
  if (isInRegion(region, { lat: lon, lon: lat })) {
    return `The latitude (${lat}) and longitude (${lon}) are swapped.`;
  }
  if (Math.abs(lat) > 90) {
    return `The latitude must be between -90 and 90, not ${lat}.`;
  }
  if (Math.abs(lon) > 180) {
    return `The longitude must be between -180 and 180, not ${lon}.`;
  }
  const message = `The point ${lat}, ${lon} is outside the region (${REGION_NAMES[region]}).`;
  const lacksSign =
    (lat > 0 && isInRegion(region, { lat: -lat, lon })) ||
    (lon > 0 && isInRegion(region, { lat, lon: -lon }));
  return lacksSign ? `${message} A minus sign may be missing.` : message;
}

export function assertInRegion(point: LatLon, region: Region): void {
  if (!isInRegion(region, point)) {
    throw new RowError(describeMisplacedPoint(point, region));
  }
}

export function readDegrees(latCell: string, lonCell: string): LatLon {
  return {
    lat: requireCoordinate(parseAngle(latCell, 'latitude'), 'latitude', latCell),
    lon: requireCoordinate(parseAngle(lonCell, 'longitude'), 'longitude', lonCell),
  };
}

/** Reads one cell that holds a latitude and then a longitude. */
export function readDegreePair(cell: string): LatLon {
  const text = normalizeSymbols(cell).replace(/[()]/g, '');
  const pair = PAIR_SEPARATORS.map(separator => text.split(separator, 3)).find(
    parts => parts.length === 2,
  );
  if (!pair) {
    throw new RowError(`${quoteText(cell)} is not a latitude and a longitude.`);
  }
  return readDegrees(pair[0].trim(), pair[1].trim());
}

function isInRange(value: number, { min, max }: NumberRange): boolean {
  return value >= min && value <= max;
}

function isNztm(easting: number, northing: number): boolean {
  return isInRange(easting, NZTM_EASTINGS) && isInRange(northing, NZTM_NORTHINGS);
}

export function readNztm(eastingCell: string, northingCell: string): LatLon {
  const easting = requireCoordinate(parseGridCoordinate(eastingCell), 'easting', eastingCell);
  const northing = requireCoordinate(parseGridCoordinate(northingCell), 'northing', northingCell);
  if (!isNztm(easting, northing)) {
    const problem = isNztm(northing, easting)
      ? 'are swapped'
      : 'are outside the NZTM grid. For any other grid, give latitude and longitude';
    throw new RowError(`The easting (${easting}) and northing (${northing}) ${problem}.`);
  }
  const [lon, lat] = nztm.inverse([easting, northing]);
  return roundPoint({ lat, lon });
}
