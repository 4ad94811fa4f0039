import { KMH_PER_UNIT, METERS_PER_UNIT, TONNES_PER_UNIT, type UnitSystem } from './conversions.ts';

/** Selects the safe rounding direction: a `limit` rounds down and a `vehicle` value rounds up. */
export type MeasureRole = 'limit' | 'vehicle';

/** A rounded measure, for callers that style or speak the amount and the unit separately. */
export interface DisplayMeasure<Unit extends string = string> {
  amount: number;
  unit: Unit;
}

// Values are significant to 1 mm, 1 kg and 0.01 km/h. Half of that is conversion error, which
// must not change the display: 3.962 m is 13′0″, not 12′11″.
const TOLERANCE_M = 0.0005;
const TOLERANCE_T = 0.0005;
const TOLERANCE_KMH = 0.005;

const POUND_STEP = 10;

function countSteps(value: number, step: number, tolerance: number, role: MeasureRole): number {
  return role === 'limit'
    ? Math.floor((value + tolerance) / step)
    : Math.max(0, Math.ceil((value - tolerance) / step));
}

function roundToMultiple(value: number, step: number): number {
  return Math.round(value / step) * step;
}

export function toDisplayDimension(
  lengthM: number,
  units: UnitSystem,
  role: MeasureRole,
): DisplayMeasure<'m' | 'in'> {
  if (units === 'metric') {
    return { amount: countSteps(lengthM, 0.01, TOLERANCE_M, role) / 100, unit: 'm' };
  }
  return { amount: countSteps(lengthM, METERS_PER_UNIT.in, TOLERANCE_M, role), unit: 'in' };
}

export function toDisplayMass(
  massT: number,
  units: UnitSystem,
  role: MeasureRole,
): DisplayMeasure<'t' | 'lb'> {
  if (units === 'metric') {
    return { amount: countSteps(massT, 0.01, TOLERANCE_T, role) / 100, unit: 't' };
  }
  const stepCount = countSteps(massT, POUND_STEP * TONNES_PER_UNIT.lb, TOLERANCE_T, role);
  return { amount: stepCount * POUND_STEP, unit: 'lb' };
}

/** A `limit` rounds down. A `measured` speed rounds to the nearest integer. */
export function toDisplaySpeed(
  speedKmh: number,
  units: UnitSystem,
  role: 'limit' | 'measured' = 'limit',
): DisplayMeasure<'km/h' | 'mph'> {
  const unit = units === 'metric' ? 'km/h' : 'mph';
  const amount =
    role === 'limit'
      ? countSteps(speedKmh, KMH_PER_UNIT[unit], TOLERANCE_KMH, role)
      : Math.round(speedKmh / KMH_PER_UNIT[unit]);
  return { amount, unit };
}

export function toDisplayDistance(
  distanceM: number,
  units: UnitSystem,
): DisplayMeasure<'m' | 'km' | 'ft' | 'mi'> {
  const shortUnit = units === 'metric' ? 'm' : 'ft';
  const shortAmount = roundToMultiple(distanceM / METERS_PER_UNIT[shortUnit], 10);
  if (shortAmount < 1000) {
    return { amount: shortAmount, unit: shortUnit };
  }
  const longUnit = units === 'metric' ? 'km' : 'mi';
  const longAmount = distanceM / METERS_PER_UNIT[longUnit];
  return { amount: Number(longAmount.toFixed(longAmount < 100 ? 1 : 0)), unit: longUnit };
}

/** Groups thousands with commas. `Intl.NumberFormat` is avoided: its output varies by phone. */
export function formatNumber(value: number): string {
  const [integerPart, fractionPart] = String(value).split('.');
  const groupedPart = integerPart.replace(/\B(?=(\d{3})+$)/g, ',');
  return fractionPart ? `${groupedPart}.${fractionPart}` : groupedPart;
}

function formatMeasure({ amount, unit }: DisplayMeasure): string {
  return unit === 'in'
    ? `${Math.floor(amount / 12)}′${amount % 12}″`
    : `${formatNumber(amount)} ${unit}`;
}

/** Returns text such as "4.3 m" or "14′1″". */
export function formatDimension(lengthM: number, units: UnitSystem, role: MeasureRole): string {
  return formatMeasure(toDisplayDimension(lengthM, units, role));
}

/** Returns text such as "44 t" or "80,000 lb". */
export function formatMass(massT: number, units: UnitSystem, role: MeasureRole): string {
  return formatMeasure(toDisplayMass(massT, units, role));
}

/** Formats a speed limit, such as "10 km/h" or "6 mph". */
export function formatSpeed(speedKmh: number, units: UnitSystem): string {
  return formatMeasure(toDisplaySpeed(speedKmh, units));
}

/** Returns text such as "300 m", "12.4 km", "500 ft" or "0.5 mi". */
export function formatDistance(distanceM: number, units: UnitSystem): string {
  return formatMeasure(toDisplayDistance(distanceM, units));
}
