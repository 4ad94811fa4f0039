import { offsetPoint } from '@spanwise/core';
import { expect, test } from 'vitest';
import { createFleetSubstitution } from '../../../src/features/permits/utils/fleetSubstitution';

const fleetBridge = { id: 'bridge', name: 'Mill Bridge', kind: 'bridge', lat: -38, lon: 175 };
const substituteFleetRecords = createFleetSubstitution([fleetBridge]);

function createMapStructure(kind, northM, name = 'Mill Road bridge') {
  return { id: `map-${northM}`, name, kind, ...offsetPoint(fleetBridge, 0, northM) };
}

test.each([-10, 10])('a map bridge %d m north of a fleet bridge is replaced by it', northM => {
  expect(substituteFleetRecords([createMapStructure('bridge', northM)])).toEqual([fleetBridge]);
});

test.each([
  ['bridge', 20],
  ['overpass', 0],
])('a map %s %d m from a fleet bridge is kept', (kind, northM) => {
  const mapStructures = [createMapStructure(kind, northM)];

  expect(substituteFleetRecords(mapStructures)).toEqual(mapStructures);
});

test('a map bridge 80 m from a fleet bridge with the same name is replaced by it', () => {
  const mapBridge = createMapStructure('bridge', 80, 'MILL BRIDGE');

  expect(substituteFleetRecords([mapBridge])).toEqual([fleetBridge]);
});

test('the farther of two map bridges with the name of a fleet bridge is kept', () => {
  const [near, far] = [30, 80].map(northM => createMapStructure('bridge', northM, 'Mill Bridge'));

  expect(substituteFleetRecords([near, far])).toEqual([fleetBridge, far]);
});
