import {
  fleetPatchSchema,
  memberPatchSchema,
  networkSegmentPatchSchema,
  permitPatchSchema,
  structurePatchSchema,
  vehiclePatchSchema,
} from '@spanwise/core';
import { expect, test } from 'vitest';
import { compareFields } from '../../../src/features/offline/fieldComparison';
import { offline } from '../../../src/i18n/en';

test('every editable field has a label, so that no change is left out of a conflict', () => {
  const names = [
    fleetPatchSchema,
    memberPatchSchema,
    networkSegmentPatchSchema,
    permitPatchSchema,
    structurePatchSchema,
    vehiclePatchSchema,
  ].flatMap(schema => Object.keys(schema.shape));
  expect(names.filter(name => name !== 'version' && !(name in offline.fields))).toEqual([]);
});

test('a shortened list starts with the items that differ', () => {
  const ids = ['A', 'B', 'C', 'D', 'E', 'F', 'G'];
  const structures = new Map(ids.map(id => [id, { name: id }]));
  const [{ texts }] = compareFields(
    { excludedStructureIds: ids },
    { excludedStructureIds: ids.slice(0, -1) },
    'metric',
    { structures },
  );
  expect(texts).toEqual(['G;\nA;\nB;\nC;\nD;\nand 2 more', 'A;\nB;\nC;\nD;\nE;\nand 1 more']);
});

test('a removed limit reads as None', () => {
  const [{ texts }] = compareFields({ maxMassT: 30 }, { maxMassT: null }, 'metric', {});
  expect(texts).toEqual([expect.stringMatching(/^30\st$/), 'None']);
});
