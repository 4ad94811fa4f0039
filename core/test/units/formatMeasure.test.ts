import { expect, test } from 'vitest';
import {
  formatDimension,
  formatDistance,
  formatMass,
  formatSpeed,
  toDisplaySpeed,
} from '../../src/units/index.ts';

test.each([
  [4.3, 'metric', 'limit', '4.3 m'],
  [4.3, 'metric', 'vehicle', '4.3 m'],
  [4.35, 'metric', 'limit', '4.35 m'],
  [4.115, 'metric', 'limit', '4.11 m'],
  [4.115, 'metric', 'vehicle', '4.12 m'],
  [4.3, 'imperial', 'limit', '14′1″'],
  [4.3, 'imperial', 'vehicle', '14′2″'],
  [4.115, 'imperial', 'vehicle', '13′6″'],
  [3.962, 'imperial', 'limit', '13′0″'],
])('formats %d m in %s as a %s value: %s', (lengthM, units, role, expected) => {
  expect(formatDimension(lengthM, units, role)).toBe(expected);
});

test.each([
  [44, 'metric', 'limit', '44 t'],
  [36.287, 'metric', 'limit', '36.28 t'],
  [36.287, 'metric', 'vehicle', '36.29 t'],
  [36.287, 'imperial', 'limit', '80,000 lb'],
  [36.287, 'imperial', 'vehicle', '80,000 lb'],
  [44, 'imperial', 'limit', '97,000 lb'],
  [44, 'imperial', 'vehicle', '97,010 lb'],
])('formats %d t in %s as a %s value: %s', (massT, units, role, expected) => {
  expect(formatMass(massT, units, role)).toBe(expected);
});

test.each([
  [10, 'metric', '10 km/h'],
  [30, 'imperial', '18 mph'],
  [80, 'imperial', '49 mph'],
  [80.47, 'imperial', '50 mph'],
  [88.51, 'metric', '88 km/h'],
  [89, 'imperial', '55 mph'],
])('formats a limit of %d km/h in %s: %s', (speedKmh, units, expected) => {
  expect(formatSpeed(speedKmh, units)).toBe(expected);
});

test('rounds a measured speed to the nearest integer', () => {
  expect(toDisplaySpeed(30, 'imperial', 'measured')).toEqual({ amount: 19, unit: 'mph' });
});

test.each([
  [0, 'metric', '0 m'],
  [304, 'metric', '300 m'],
  [997, 'metric', '1 km'],
  [12_440, 'metric', '12.4 km'],
  [1_234_500, 'metric', '1,235 km'],
  [50, 'imperial', '160 ft'],
  [800, 'imperial', '0.5 mi'],
])('formats a distance of %d m in %s: %s', (distanceM, units, expected) => {
  expect(formatDistance(distanceM, units)).toBe(expected);
});
