import type { Region } from '../schemas/region.ts';
import {
  HEIGHT_COLUMN_UNITS,
  MASS_COLUMN_UNITS,
  type ColumnRole,
  type ColumnUnit,
} from '../schemas/structureImport.ts';
import { parseLength, parseLengthUnit, parseMass, parseMassUnit } from '../units/index.ts';
import { normalizeNumberText } from './cells.ts';
import { splitHeader } from './classifyHeader.ts';

export interface ColumnSample {
  /** For messages: the header, or else a name such as "Column C". */
  name: string;
  /** Empty when the column has no header. */
  header: string;
  /** Some non-empty cells, from the top. */
  values: string[];
}

/** Road clearances are below this many meters, and above this many feet. */
const METERS_OR_FEET_THRESHOLD = 8;

export function getTonUnit(region: Region): 't' | 'st' {
  return region === 'US' ? 'st' : 't';
}

export function toHeightUnit(unit: string | null) {
  return HEIGHT_COLUMN_UNITS.find(candidate => candidate === unit);
}

export function toMassUnit(unit: string | null) {
  return MASS_COLUMN_UNITS.find(candidate => candidate === unit);
}

function getMedian(amounts: number[]): number | undefined {
  return amounts.sort((first, second) => first - second).at(Math.floor((amounts.length - 1) / 2));
}

/** Inches come last, so "in" is a preposition in "Height in m", and "ft in" means feet. */
export function findHeightUnit(header: string): ColumnUnit | undefined {
  const statedUnits = splitHeader(header).map(parseLengthUnit);
  return HEIGHT_COLUMN_UNITS.find(unit => statedUnits.includes(unit));
}

function findMassUnit(header: string, region: Region): ColumnUnit | undefined {
  const words = splitHeader(header);
  // US lists write short tons as "(T)". "Mass" is the metric term, so there it stays tonnes.
  if (region === 'US' && header.includes('(T)') && !words.includes('mass')) {
    return 'st';
  }
  const wordPairs = words.slice(1).map((word, index) => `${words[index]} ${word}`);
  return [...wordPairs, ...words]
    .map(text => toMassUnit(parseMassUnit(text, getTonUnit(region))))
    .find(Boolean);
}

export function inferHeightUnit(values: string[], region: Region): ColumnUnit | null {
  const measures = values.map(value => parseLength(normalizeNumberText(value), 'm'));
  const median = getMedian(measures.flatMap(item => (item && !item.hasUnit ? item.value : [])));
  if (median === undefined) {
    return region === 'US' ? 'ft' : 'm';
  }
  if (median < METERS_OR_FEET_THRESHOLD) {
    return 'm';
  }
  if (region === 'US') {
    return median < 100 ? 'ft' : null;
  }
  return median >= 2000 ? 'mm' : null;
}

function inferMassUnit(values: string[], region: Region): ColumnUnit {
  // Read as kilograms, a median of a tonne or more means that the figures are in thousands.
  const measures = values.map(value => parseMass(normalizeNumberText(value), 'kg'));
  const medianT = getMedian(measures.flatMap(item => (item && !item.hasUnit ? item.value : [])));
  if (medianT === undefined || medianT <= 1) {
    return getTonUnit(region);
  }
  return region === 'US' ? 'lb' : 'kg';
}

/**
 * Returns the unit that the header states, else the one that the magnitude of the values implies in
 * `region`. Null when `role` has no unit, or when the values fit several.
 */
export function inferColumnUnit(
  role: ColumnRole,
  { header, values }: ColumnSample,
  region: Region,
): ColumnUnit | null {
  if (role === 'maxHeightM') {
    return findHeightUnit(header) ?? inferHeightUnit(values, region);
  }
  if (role === 'maxMassT') {
    return findMassUnit(header, region) ?? inferMassUnit(values, region);
  }
  return null;
}
