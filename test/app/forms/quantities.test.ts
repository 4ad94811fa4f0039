import {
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

test('every whole mph survives storage as whole km/h', () => {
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
