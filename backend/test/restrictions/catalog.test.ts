import { describe, expect, it } from 'vitest';
import {
  createRestrictedMap,
  createSource,
  createUpdate,
  DECK,
  FLEET_ID,
  HPMV_PERMIT,
  RIGID_TRUCK,
} from '../support/restrictedMap.ts';
import { drawRoad } from './maps.ts';

const TERMS = { fleetId: FLEET_ID, vehicle: RIGID_TRUCK, permit: HPMV_PERMIT, networks: ['HPMV'] };

/** Rules are requested first, so that a stale cache entry would show. */
async function applyEdit(records, update) {
  const map = await createRestrictedMap(drawRoad(DECK), records);
  const rulesBefore = map.getRules();
  map.catalog.updateFleet(FLEET_ID, createUpdate(map, { revision: 2, ...update }));
  return { ...map, rulesBefore };
}

describe('an edit holds from the next calculation', () => {
  const weakBridge = { at: 1, maxMassT: 10 };
  const ban = { along: 'BC', prohibited: true };

  it.each([
    ['a new structure', {}, { structures: [weakBridge] }, false],
    [
      'a raised limit',
      { structures: [weakBridge] },
      { structures: [{ at: 1, maxMassT: 40 }] },
      true,
    ],
    [
      'a deleted structure',
      { structures: [weakBridge] },
      { deleted: [{ collection: 'structures', id: '1' }] },
      true,
    ],
    [
      'a structure moved to another region',
      { structures: [weakBridge] },
      { structures: [{ ...weakBridge, region: 'AU' }] },
      true,
    ],
    ['a new ban', { segments: [{ along: 'AD' }] }, { segments: [ban] }, false],
    [
      'a new height',
      { segments: [{ along: 'AD' }] },
      { segments: [{ along: 'AD', maxHeightM: 3 }] },
      false,
    ],
    [
      'a ban moved to another network',
      { segments: [ban] },
      { segments: [{ ...ban, network: '50MAX' }] },
      true,
    ],
    [
      'a deleted ban',
      { segments: [ban] },
      { deleted: [{ collection: 'networkSegments', id: 'BC' }] },
      true,
    ],
    ['a full snapshot', { structures: [weakBridge] }, { isFullSnapshot: true }, true],
  ])('%s', async (_, records, update, expectedOpen) => {
    expect((await applyEdit(records, update)).isOpen('ABCD')).toBe(expectedOpen);
  });

  it('a moved structure frees its old road', async () => {
    const map = await applyEdit(
      { structures: [weakBridge] },
      { structures: [{ ...weakBridge, id: '1', at: 3 }] },
    );
    expect([map.isOpen('ABC'), map.isOpen('CD')]).toEqual([true, false]);
  });

  it.each([
    ['vehicle', { vehicle: { ...RIGID_TRUCK, grossMassT: 41 } }],
    ['permit', { permit: { ...HPMV_PERMIT, version: 2, excludedStructureIds: ['1'] } }],
  ])('a changed %s', async (_, changes) => {
    const map = await createRestrictedMap(drawRoad(DECK), {
      structures: [{ at: 1, maxMassT: 40 }],
    });
    const deck = map.getDirectedEdge('BC');
    expect(map.catalog.getTripRules(TERMS).flags[deck]).toBe(0);
    expect(map.catalog.getTripRules({ ...TERMS, ...changes }).flags[deck]).not.toBe(0);
  });

  it('a permit created again with the same id and version', async () => {
    const map = await applyEdit({ structures: [{ at: 1 }] }, {});
    const permit = { ...HPMV_PERMIT, excludedStructureIds: ['1'] };
    const { flags } = map.catalog.getTripRules({ ...TERMS, permit });
    expect(flags[map.getDirectedEdge('BC')]).not.toBe(0);
  });

  it('a source imported again', async () => {
    const source = { name: 'national', features: [{ along: 'AD' }] };
    const map = await createRestrictedMap(drawRoad(), { sources: [source] });
    expect(map.measureOffNetworkM('ABCD')).toBe(0);

    const shorter = createSource(map, { ...source, features: [{ along: 'AB' }] });
    map.catalog.setNetworkSources([{ ...shorter, key: 'second-import' }]);
    expect(map.measureOffNetworkM('ABCD')).toBe(500);
  });
});

it('returns the cached rules while nothing changes', async () => {
  const map = await createRestrictedMap(drawRoad());
  expect(map.getRules().context).toBe(map.getRules().context);
});

it('keeps the same arrays after an edit that closes nothing', async () => {
  const map = await applyEdit({}, { structures: [{ at: 1, maxMassT: 90 }] });
  expect(map.getRules().flags).toBe(map.rulesBefore.flags);
  expect(map.getRules().offNetworkM).toBe(map.rulesBefore.offNetworkM);
});

it('does not apply the records of one fleet to another', async () => {
  const records = { structures: [{ at: 1, restricted: true }], segments: [{ along: 'AD' }] };
  const map = await createRestrictedMap(drawRoad(DECK), records);
  map.getRules();
  map.catalog.updateFleet('other', createUpdate(map, { isFullSnapshot: true }));

  const rules = map.catalog.getTripRules({ ...TERMS, fleetId: 'other' });
  expect(rules.flags[map.getDirectedEdge('BC')]).toBe(0);
  expect(rules.hasNetworkData).toBe(false);
});

it('refuses a partial update of a fleet that it does not hold', async () => {
  const map = await createRestrictedMap(drawRoad());
  expect(() => map.catalog.updateFleet('other', createUpdate(map, {}))).toThrow('full snapshot');
});
