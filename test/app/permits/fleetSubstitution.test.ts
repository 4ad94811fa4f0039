import { offsetPoint } from '@spanwise/core';
import { expect, test } from 'vitest';
import { createFleetSubstitution } from '../../../src/features/permits/utils/fleetSubstitution';

const fleetBridge = { id: 'bridge', kind: 'bridge', lat: -38, lon: 175 };
const substituteFleetRecords = createFleetSubstitution([fleetBridge]);

function createMapStructure(kind, northM) {
  return { id: 'map-1', kind, ...offsetPoint(fleetBridge, 0, northM) };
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
