import type { Region } from '../schemas/region.ts';
import { STRUCTURE_RANGES } from '../schemas/structure.ts';
import type { ColumnUnit } from '../schemas/structureImport.ts';
import { parseLength, parseMass, type ParsedMeasure } from '../units/index.ts';
import { normalizeNumberText, quoteText } from './cells.ts';
import { getTonUnit, toHeightUnit, toMassUnit } from './columnUnits.ts';
import { RowError } from './errors.ts';

export type LimitField = keyof typeof STRUCTURE_RANGES;

const NO_LIMIT = /^(none|nil|no limit|no restriction|unlimited|unrestricted)\.?$/i;

const LIMIT_WORDING = {
  maxHeightM: { noun: 'height limit', unit: 'm', examples: `4.3 m or 14'1"` },
  maxMassT: { noun: 'mass limit', unit: 't', examples: '44 t or 80,000 lb' },
};

export function isNoLimit(cell: string): boolean {
  return NO_LIMIT.test(cell);
}

/** "44,000" is 44 t whether it is in kilograms or in tonnes, but "1,000" can be 1 t or 1000 t. */
function hasAmbiguousComma(measure: ParsedMeasure, unit: ColumnUnit | undefined): boolean {
  const canBeThousands = measure.value * 1000 <= STRUCTURE_RANGES.maxMassT.max;
  return measure.isAmbiguous && (unit === 'st' || (unit === 't' && canBeThousands));
}

function parseLimit(field: LimitField, text: string, units: (string | null)[], region: Region) {
  if (field === 'maxHeightM') {
    const unit = units.map(toHeightUnit).find(Boolean);
    return { unit, measure: parseLength(text, unit ?? 'm') };
  }
  const unit = units.map(toMassUnit).find(Boolean);
  // US signs write short tons as "T".
  const massText = unit === 'st' || unit === 'lb' ? text.replace(/(\d) ?T$/, '$1 st') : text;
  return { unit, measure: parseMass(massText, unit ?? 't', getTonUnit(region)) };
}

/**
 * Reads a non-empty cell as meters or tonnes. Null is a stated "no limit". A bare number has the
 * first of `units` that suits `field`.
 */
export function readLimit(
  field: LimitField,
  cell: string,
  units: (string | null)[],
  region: Region,
): number | null {
  const text = normalizeNumberText(cell);
  if (isNoLimit(text)) {
    return null;
  }
  const wording = LIMIT_WORDING[field];
  const createError = (problem: string) =>
    new RowError(`The ${wording.noun} ${quoteText(cell)} ${problem}.`);
  const { unit, measure } = parseLimit(field, text, units, region);
  if (!measure) {
    throw createError(`cannot be read. Write it like ${wording.examples}, or write “none”`);
  }
  if (!measure.hasUnit && !unit) {
    throw createError('has no unit. Write one in the cell or in the header');
  }
  if (hasAmbiguousComma(measure, unit)) {
    throw createError('has a comma that can mark thousands or decimals. Write it without one');
  }
  const { min, max } = STRUCTURE_RANGES[field];
  if (measure.value < min || measure.value > max) {
    throw createError(`is outside ${min}–${max} ${wording.unit}. Check the figure and its unit`);
  }
  return measure.value;
}
