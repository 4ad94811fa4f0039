import { parseLength, parseMass, toKilograms, toMillimeters, type Region } from '@spanwise/core';
import type { MeasureRule } from '../graph/limits.ts';

/** A unitless height from here up is probably feet or a speed. */
const IMPLAUSIBLE_BARE_HEIGHT = 7;
/** A unitless mass from here up is probably kilograms or pounds. */
const IMPLAUSIBLE_BARE_MASS = 1000;
/** In the US, a unitless figure from here up is plausible in feet, which is the lower reading. */
const MIN_BARE_FEET = { width: 6, length: 20 };
const ESTIMATE_PREFIX = /^(~|ca\.?|approx\.?)\s*/i;

function parseDimension(text: string, rule: 'height' | 'width' | 'length', region: Region) {
  const length = parseLength(text, 'm');
  if (!length || length.hasUnit) {
    return length?.value;
  }
  if (rule === 'height') {
    return length.value < IMPLAUSIBLE_BARE_HEIGHT ? length.value : undefined;
  }
  const isFeet = region === 'US' && length.value >= MIN_BARE_FEET[rule];
  return isFeet ? parseLength(text, 'ft')?.value : length.value;
}

function parseWeight(text: string, region: Region) {
  // On a US sign, a capital T is the short ton.
  const mass = parseMass(region === 'US' ? text.replace(/(\d ?)T$/, '$1st') : text, 't');
  if (!mass || mass.hasUnit) {
    return mass?.value;
  }
  if (mass.value >= IMPLAUSIBLE_BARE_MASS) {
    return undefined;
  }
  return region === 'US' ? parseMass(text, mass.isAmbiguous ? 'lb' : 'st')?.value : mass.value;
}

function parseRoundedValue(text: string, rule: MeasureRule, region: Region): number {
  switch (rule) {
    case 'height':
    case 'width':
    case 'length':
      return toMillimeters(parseDimension(text, rule, region) ?? 0) / 1000;
    case 'axle_count':
      return /^\d{1,3}$/.test(text) ? Number(text) : 0;
    default:
      return toKilograms(parseWeight(text, region) ?? 0) / 1000;
  }
}

/** Parses one figure to meters, tonnes or axles. Returns null unless it is positive and plausible. */
export function parseMeasureValue(text: string, rule: MeasureRule, region: Region): number | null {
  const value = parseRoundedValue(text.trim().replace(ESTIMATE_PREFIX, ''), rule, region);
  return value > 0 ? value : null;
}
