import {
  METERS_PER_UNIT,
  toDisplayDimension,
  toDisplaySpeed,
  type DisplayMeasure,
  type UnitSystem,
} from '@spanwise/core';
import type { TFunction } from 'i18next';

const INCHES_PER_FOOT = 12;

export interface SpeechLocale {
  t: TFunction<'speech'>;
  units: UnitSystem;
}

function roundShortAmount(amount: number): number {
  if (amount < 175) {
    return Math.max(10, Math.round(amount / 10) * 10);
  }
  const step = amount < 500 ? 50 : 100;
  return Math.round(amount / step) * step;
}

/** Rounds more coarsely than the screen does, because the vehicle moves while the text is spoken. */
export function toSpokenDistance(
  distanceM: number,
  units: UnitSystem,
): DisplayMeasure<'m' | 'km' | 'ft' | 'mi'> {
  const shortUnit = units === 'metric' ? 'm' : 'ft';
  const maxShortAmount = units === 'metric' ? 900 : 1500;
  const shortAmount = roundShortAmount(distanceM / METERS_PER_UNIT[shortUnit]);
  if (shortAmount <= maxShortAmount) {
    return { amount: shortAmount, unit: shortUnit };
  }
  const longUnit = units === 'metric' ? 'km' : 'mi';
  const longAmount = distanceM / METERS_PER_UNIT[longUnit];
  return { amount: Number(longAmount.toFixed(longAmount < 10 ? 1 : 0)), unit: longUnit };
}

export function formatSpokenDistance({ t, units }: SpeechLocale, distanceM: number): string {
  const { amount, unit } = toSpokenDistance(distanceM, units);
  return unit === 'mi' && amount === 0.5
    ? t('unit.halfMile')
    : t(`unit.${unit}`, { count: amount });
}

export function formatSpokenSpeed({ t, units }: SpeechLocale, limitKmh: number): string {
  const { amount, unit } = toDisplaySpeed(limitKmh, units);
  return t(unit === 'mph' ? 'unit.mph' : 'unit.kmh', { count: amount });
}

export function formatSpokenClearance({ t, units }: SpeechLocale, clearanceM: number): string {
  const { amount, unit } = toDisplayDimension(clearanceM, units, 'limit');
  if (unit === 'm') {
    return t('unit.m', { count: amount });
  }
  const feet = t('unit.ft', { count: Math.floor(amount / INCHES_PER_FOOT) });
  const inchCount = amount % INCHES_PER_FOOT;
  return inchCount === 0
    ? feet
    : t('unit.feetAndInches', { feet, inches: t('unit.in', { count: inchCount }) });
}
