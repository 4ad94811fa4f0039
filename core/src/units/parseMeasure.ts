// Parses one non-negative measure. Lists, keywords and plausibility checks are left to callers.
import {
  KMH_PER_UNIT,
  METERS_PER_UNIT,
  TONNES_PER_UNIT,
  type LengthUnit,
  type MassUnit,
  type SpeedUnit,
} from './conversions.ts';
import {
  normalizeMeasureText,
  parseLengthUnit,
  parseMassUnit,
  parseSpeedUnit,
} from './unitSpellings.ts';

export interface ParsedMeasure {
  /** Meters, tonnes or km/h. */
  value: number;
  /** False when the default unit was applied. */
  hasUnit: boolean;
  /** True for a unitless "80,000" that was read as a decimal, but may be 80000 of a smaller unit. */
  isAmbiguous: boolean;
}

const MAX_TEXT_LENGTH = 64;
const NUMBER_AND_UNIT = /^(\d[\d., ]*\d|[.,]?\d+)[.,]? ?(\D*)$/;
const FEET_AND_INCHES = /^(\d+) ?([a-z'.]+)[ ,-]*(\d+(?:[.,]\d+)?) ?(\D*)$/;

const DECIMAL = /^\d*[.,]?\d+$/;
const SINGLE_COMMA_GROUP = /^[1-9]\d{0,2},\d{3}$/;
const COMMA_GROUPS = /^[1-9]\d{0,2}(,\d{3})+(\.\d+)?$/;
const SPACE_GROUPS = /^[1-9]\d{0,2}( \d{3})+([.,]\d+)?$/;
const PERIOD_GROUPS = /^[1-9]\d{0,2}(\.\d{3})+,\d+$/;

/** Only values in these units reach the thousands: "3,500 kg" is 3500, but "4,115 m" is 4.115. */
const UNITS_WITH_THOUSANDS: readonly string[] = ['mm', 'cm', 'in', 'kg', 'lb'];

function parseDecimal(text: string): number {
  return Number(text.replace(',', '.'));
}

function parseGroupedNumber(text: string): number | null {
  if (COMMA_GROUPS.test(text)) {
    return Number(text.replaceAll(',', ''));
  }
  if (SPACE_GROUPS.test(text)) {
    return parseDecimal(text.replaceAll(' ', ''));
  }
  if (PERIOD_GROUPS.test(text)) {
    return parseDecimal(text.replaceAll('.', ''));
  }
  return DECIMAL.test(text) ? parseDecimal(text) : null;
}

function removeFloatError(value: number): number {
  return Number(value.toFixed(6));
}

function parseMeasure<Unit extends string>(
  text: string,
  defaultUnit: Unit,
  parseUnit: (unitText: string) => Unit | null,
  factorByUnit: Record<Unit, number>,
): ParsedMeasure | null {
  const normalizedText = normalizeMeasureText(text);
  const match = normalizedText.length <= MAX_TEXT_LENGTH && NUMBER_AND_UNIT.exec(normalizedText);
  if (!match) {
    return null;
  }
  const [, numberText, unitText] = match;
  const hasUnit = unitText !== '';
  const unit = hasUnit ? parseUnit(unitText) : defaultUnit;
  if (unit === null) {
    return null;
  }
  const isDecimalComma =
    SINGLE_COMMA_GROUP.test(numberText) && !UNITS_WITH_THOUSANDS.includes(unit);
  const amount = isDecimalComma ? parseDecimal(numberText) : parseGroupedNumber(numberText);
  if (amount === null) {
    return null;
  }
  const value = removeFloatError(amount * factorByUnit[unit]);
  return { value, hasUnit, isAmbiguous: isDecimalComma && !hasUnit };
}

function parseFeetAndInches(text: string): ParsedMeasure | null {
  const normalizedText = normalizeMeasureText(text);
  const match = normalizedText.length <= MAX_TEXT_LENGTH && FEET_AND_INCHES.exec(normalizedText);
  if (!match) {
    return null;
  }
  const [, feetText, feetUnit, inchesText, inchesUnit] = match;
  const inches = parseDecimal(inchesText);
  const hasValidUnits =
    parseLengthUnit(feetUnit) === 'ft' && (!inchesUnit || parseLengthUnit(inchesUnit) === 'in');
  if (!hasValidUnits || inches >= 12) {
    return null;
  }
  const lengthM = Number(feetText) * METERS_PER_UNIT.ft + inches * METERS_PER_UNIT.in;
  return { value: removeFloatError(lengthM), hasUnit: true, isAmbiguous: false };
}

/** Parses text such as "4,3", "430 cm" or 14'1" to meters. Returns null for any other text. */
export function parseLength(text: string, defaultUnit: LengthUnit): ParsedMeasure | null {
  return (
    parseMeasure(text, defaultUnit, parseLengthUnit, METERS_PER_UNIT) ?? parseFeetAndInches(text)
  );
}

/** Parses text such as "7.5 t" or "10,000 lbs" to tonnes. See `parseMassUnit` for `tonUnit`. */
export function parseMass(
  text: string,
  defaultUnit: MassUnit,
  tonUnit?: MassUnit,
): ParsedMeasure | null {
  const parseUnit = (unitText: string) => parseMassUnit(unitText, tonUnit);
  return parseMeasure(text, defaultUnit, parseUnit, TONNES_PER_UNIT);
}

/** Parses text such as "50" or "25 mph" to km/h. */
export function parseSpeed(text: string, defaultUnit: SpeedUnit): ParsedMeasure | null {
  return parseMeasure(text, defaultUnit, parseSpeedUnit, KMH_PER_UNIT);
}
