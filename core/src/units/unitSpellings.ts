import type { LengthUnit, MassUnit, SpeedUnit } from './conversions.ts';

function indexSpellings<Unit extends string>(
  spellingsByUnit: Record<Unit, string[]>,
): Map<string, Unit> {
  const units = Object.keys(spellingsByUnit) as Unit[];
  return new Map(units.flatMap(unit => spellingsByUnit[unit].map(spelling => [spelling, unit])));
}

const LENGTH_UNITS = indexSpellings<LengthUnit>({
  mm: ['mm', 'millimeter', 'millimeters', 'millimetre', 'millimetres'],
  cm: ['cm', 'centimeter', 'centimeters', 'centimetre', 'centimetres'],
  m: ['m', 'mtr', 'mtrs', 'meter', 'meters', 'metre', 'metres'],
  km: ['km', 'kilometer', 'kilometers', 'kilometre', 'kilometres'],
  in: ['"', 'in', 'ins', 'inch', 'inches'],
  ft: ["'", 'ft', 'foot', 'feet'],
  mi: ['mi', 'mile', 'miles'],
});

const MASS_UNITS = indexSpellings<MassUnit | 'ton'>({
  kg: ['kg', 'kgs', 'kilo', 'kilos', 'kilogram', 'kilograms'],
  t: ['t', 'tonne', 'tonnes', 'metric ton', 'metric tons'],
  lb: ['lb', 'lbs', 'pound', 'pounds'],
  st: ['st', 'short ton', 'short tons', 'us ton', 'us tons'],
  lt: ['lt', 'long ton', 'long tons'],
  ton: ['ton', 'tons'],
});

const SPEED_UNITS = indexSpellings<SpeedUnit>({
  'km/h': ['km/h', 'km/hr', 'kmh', 'kph', 'kmph'],
  mph: ['mph', 'mi/h'],
  kn: ['kn', 'knot', 'knots'],
});

const GROSS_MASS_SUFFIX = / (mgw|gvm|gvw|gross)$/;

/** Lowercases `text`, collapses its whitespace and maps every foot and inch mark to ' and ". */
export function normalizeMeasureText(text: string): string {
  return text
    .toLowerCase()
    .replace(/[‘’′´`]/g, "'")
    .replace(/[“”″]|''/g, '"')
    .replace(/\s+/g, ' ')
    .trim();
}

function normalizeUnit(text: string): string {
  return normalizeMeasureText(text).replace(/\.$/, '');
}

export function parseLengthUnit(text: string): LengthUnit | null {
  return LENGTH_UNITS.get(normalizeUnit(text)) ?? null;
}

/** `tonUnit` resolves the ambiguous "ton". The default is the lightest, which is safe for a limit. */
export function parseMassUnit(text: string, tonUnit: MassUnit = 'st'): MassUnit | null {
  const unit = MASS_UNITS.get(normalizeUnit(text).replace(GROSS_MASS_SUFFIX, '')) ?? null;
  return unit === 'ton' ? tonUnit : unit;
}

export function parseSpeedUnit(text: string): SpeedUnit | null {
  return SPEED_UNITS.get(normalizeUnit(text)) ?? null;
}
