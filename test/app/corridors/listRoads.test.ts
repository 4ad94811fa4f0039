import { expect, test } from 'vitest';
import { listRoads } from '../../../src/features/corridors/utils/listRoads';

function createSpans(middleName, middleLengthM) {
  return [
    { name: 'Port Road', startM: 0, endM: 500 },
    { name: middleName, startM: 500, endM: 500 + middleLengthM },
    { name: 'Port Road', startM: 500 + middleLengthM, endM: 2000 },
  ];
}

test('a road that continues through an unnamed roundabout is listed once', () => {
  expect(listRoads(createSpans(null, 40))).toEqual([{ name: 'Port Road', startM: 0, endM: 2000 }]);
});

test.each([
  [null, 400],
  ['Short Street', 40],
])('a span named %s of %d m is listed', (name, lengthM) => {
  expect(listRoads(createSpans(name, lengthM))).toEqual(createSpans(name, lengthM));
});
