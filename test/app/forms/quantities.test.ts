import {
  permitConditionSchema,
  SPEED_LIMIT_RANGE_KMH,
  STRUCTURE_RANGES,
  UNIT_SYSTEMS,
  VEHICLE_RANGES,
} from '@spanwise/core';
import { describe, expect, test } from 'vitest';
import { createCodec, formatRange } from '../../../src/shared/forms/quantities';

const RANGES = [
  ['dimension', VEHICLE_RANGES.heightM],
  ['dimension', VEHICLE_RANGES.widthM],
  ['dimension', VEHICLE_RANGES.lengthM],
  ['dimension', STRUCTURE_RANGES.maxHeightM],
  ['mass', VEHICLE_RANGES.grossMassT],
  ['mass', STRUCTURE_RANGES.maxMassT],
  ['speed', SPEED_LIMIT_RANGE_KMH],
];

describe.each(UNIT_SYSTEMS)('%s', units => {
  test.each(RANGES)('the stated bounds of %s range %j are inside it', (quantity, range) => {
    const { parseText } = createCodec(quantity, units, 'vehicle');
    const [min, max] = formatRange(range, quantity, units).split('–').map(parseText);

    expect(min).toBeGreaterThanOrEqual(range.min);
    expect(max).toBeLessThanOrEqual(range.max);
  });
});

test('a typed speed limit is rounded down', () => {
  expect(createCodec('speed', 'metric', 'limit').parseText('10.6')).toBe(10);
});

test('a permit accepts every whole mph', () => {
  const { parseText } = createCodec('speed', 'imperial', 'limit');
  const speedsKmh = Array.from({ length: 80 }, (_, index) => parseText(String(index + 1)));
  const schema = permitConditionSchema.shape.speedLimitKmh;

  expect(speedsKmh.filter(speedKmh => !schema.safeParse(speedKmh).success)).toEqual([]);
});

test('every whole mph shows as it was entered', () => {
  const { parseText, formatInput } = createCodec('speed', 'imperial', 'limit');
  const texts = Array.from({ length: 80 }, (_, index) => String(index + 1));

  expect(texts.map(text => formatInput(parseText(text)))).toEqual(texts);
});

test.each([
  ['metric', 50],
  ['imperial', 45.359],
])('"50 tons" in %s is %d t', (units, expected) => {
  expect(createCodec('mass', units, 'vehicle').parseText('50 tons')).toBe(expected);
});
