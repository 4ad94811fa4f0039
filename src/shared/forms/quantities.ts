// Converts between the text of a numeric field and its metric value.
import {
  formatDimension,
  formatMass,
  formatSpeed,
  parseLength,
  parseMass,
  parseSpeed,
  roundSpeedLimitKmh,
  toDisplayDimension,
  toDisplayMass,
  toDisplaySpeed,
  toKilograms,
  type MeasureRole,
  type NumberRange,
  type UnitSystem,
} from '@spanwise/core';

export type Quantity = 'dimension' | 'mass' | 'speed' | 'count';

export interface QuantityCodec {
  /** The unit of a bare number. Empty for a count. */
  unit: string;
  /** Returns NaN for unreadable text, so that validation fails even in an optional field. */
  parseText: (text: string) => number;
  /** The field's text, which omits `unit`. */
  formatInput: (value: number) => string;
  formatValue: (value: number) => string;
}

function createDimensionCodec(units: UnitSystem, role: MeasureRole): QuantityCodec {
  const unit = units === 'metric' ? 'm' : 'ft';
  const formatValue = (value: number) => formatDimension(value, units, role);
  return {
    unit,
    parseText: text => parseLength(text, unit)?.value ?? NaN,
    formatInput: value =>
      unit === 'm' ? String(toDisplayDimension(value, units, role).amount) : formatValue(value),
    formatValue,
  };
}

function createMassCodec(units: UnitSystem, role: MeasureRole): QuantityCodec {
  const unit = units === 'metric' ? 't' : 'lb';
  const tonUnit = units === 'metric' ? 't' : 'st';
  return {
    unit,
    parseText: text => toKilograms(parseMass(text, unit, tonUnit)?.value ?? NaN) / 1000,
    formatInput: value => String(toDisplayMass(value, units, role).amount),
    formatValue: value => formatMass(value, units, role),
  };
}

function createSpeedCodec(units: UnitSystem): QuantityCodec {
  const unit = units === 'metric' ? 'km/h' : 'mph';
  return {
    unit,
    parseText: text => roundSpeedLimitKmh(parseSpeed(text, unit)?.value ?? NaN),
    formatInput: value => String(toDisplaySpeed(value, units).amount),
    formatValue: value => formatSpeed(value, units),
  };
}

const COUNT_CODEC: QuantityCodec = {
  unit: '',
  parseText: text => (/^\s*\d+\s*$/.test(text) ? Number(text) : NaN),
  formatInput: String,
  formatValue: String,
};

export function createCodec(
  quantity: Quantity,
  units: UnitSystem,
  role: MeasureRole,
): QuantityCodec {
  switch (quantity) {
    case 'dimension':
      return createDimensionCodec(units, role);
    case 'mass':
      return createMassCodec(units, role);
    case 'speed':
      return createSpeedCodec(units);
    case 'count':
      return COUNT_CODEC;
  }
}

/** Rounds both bounds inward, so that each stated bound is itself accepted. */
export function formatRange(range: NumberRange, quantity: Quantity, units: UnitSystem): string {
  const roundUp = createCodec(quantity, units, 'vehicle');
  const roundDown = createCodec(quantity, units, 'limit');
  // A speed always rounds down, which would state 1 km/h as 0 mph.
  const min = quantity === 'speed' ? Math.max(range.min, roundUp.parseText('1')) : range.min;
  return `${roundUp.formatInput(min)}–${roundDown.formatValue(range.max)}`;
}
