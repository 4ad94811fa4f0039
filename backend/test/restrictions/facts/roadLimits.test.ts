import { checkCompliance } from '@spanwise/core';
import { describe, expect, it } from 'vitest';
import { RuleFlag } from '../../../src/restrictions/index.ts';
import {
  createLeg,
  createRestrictedMap,
  DECK,
  HPMV_PERMIT,
  ONE_WAY,
  RIGID_TRUCK,
} from '../../support/restrictedMap.ts';
import { drawRoad } from '../maps.ts';

describe('a limit of the road data', () => {
  it.each([
    ['height', { maxheight: '4.3' }, { heightM: 4.201 }],
    ['width', { maxwidth: '2.5' }, { widthM: 2.501 }],
    ['length', { maxlength: '12' }, { lengthM: 12.001 }],
    ['mass', { maxweight: '32' }, { grossMassT: 32.001 }],
    ['axle_load', { maxaxleload: '9' }, { maxAxleLoadT: 9.001 }],
    ['axle_load', { maxbogieweight: '18' }, { axleGroups: [{ axleCount: 3, massT: 19 }] }],
    ['mass', { 'hgv:conditional': 'no @ (weight>32)' }, { grossMassT: 33 }],
    ['dangerous_goods', { hazmat: 'no' }, { dgClass: '3' }],
    ['ford', { ford: 'yes' }, { handling: 'low_clearance' }],
  ])('on %s, %j, closes the road only to vehicle %j', async (rule, tags, vehicle) => {
    const control = await createRestrictedMap(drawRoad(tags));
    const map = await createRestrictedMap(drawRoad(tags), { vehicle });
    expect([control.isOpen('ABCD'), map.isOpen('ABCD')]).toEqual([true, false]);
    expect(map.drivePath('ABCD').brokenRules).toEqual([rule]);
  });

  it('binds only the direction that it is posted for', async () => {
    const map = await createRestrictedMap(drawRoad({ ...DECK, 'maxweight:backward': '10' }), {
      structures: [{ at: 1 }],
    });
    expect([map.isOpen('ABCD'), map.isOpen('DCBA')]).toEqual([true, false]);
  });

  it('on a node binds only a trip that reaches the node', async () => {
    const drawnMap = { ...drawRoad(), ways: { ABD: {} }, nodes: { B: { maxheight: '3' } } };
    const map = await createRestrictedMap(drawnMap);
    expect([map.isOpen('DA', { to: 1 }), map.isOpen('DA', { to: 2 })]).toEqual([true, false]);
  });

  it('is reported once for consecutive ways', async () => {
    const tags = { maxlength: '9' };
    const map = await createRestrictedMap({ ...drawRoad(), ways: { AB: tags, BC: tags, CD: {} } });
    expect(map.drivePath('ABCD').limits).toMatchObject([
      { startM: 0, endM: expect.closeTo(500, -1) },
    ]);
  });

  it('still binds a bridge that the fleet rates higher, under the fleet’s name', async () => {
    const map = await createRestrictedMap(drawRoad({ ...DECK, maxweight: '20' }), {
      structures: [{ at: 1, name: 'Kiln Bridge', maxMassT: 60 }],
    });
    expect(map.drivePath('ABCD').violations).toMatchObject([
      { rule: 'mass', name: 'Kiln Bridge', structureId: '1', limitValue: 20, vehicleValue: 32 },
    ]);
  });
});

describe('traffic rules', () => {
  const bannedTurn = {
    drawing: `
      A--1--B
            C`,
    ways: { AB: {}, BC: {} },
    turnRestrictions: [{ from: 'AB', via: 'B', to: 'BC', tags: { restriction: 'no_right_turn' } }],
  };

  it('reports driving against a one-way', async () => {
    const map = await createRestrictedMap(drawRoad(ONE_WAY));
    expect(map.drivePath('ABCD').brokenRules).toEqual([]);
    expect(map.drivePath('DCBA').brokenRules).toEqual(['one_way']);
  });

  it('reports a banned turn', async () => {
    const map = await createRestrictedMap(bannedTurn);
    expect(map.drivePath('CBA').brokenRules).toEqual([]);
    expect(map.drivePath('ABC').brokenRules).toEqual(['turn_ban']);
  });
});

describe.each([
  ['local_access_only', { hgv: 'delivery' }],
  ['mass', { maxweight: '10', 'maxweight:conditional': 'none @ destination' }],
])('a road open only for local access, by %s', (rule, tags) => {
  it('may not be driven through', async () => {
    const map = await createRestrictedMap(drawRoad(tags));
    expect(map.drivePath('ABCD')).toMatchObject({
      brokenRules: [rule],
      flags: RuleFlag.LocalAccess,
    });
  });

  it('may begin or end a trip', async () => {
    const map = await createRestrictedMap(drawRoad(tags));
    expect([map.isOpen('ABC', { to: 1 }), map.isOpen('BCD', { from: 1 })]).toEqual([true, true]);
  });

  it('may serve a via point', async () => {
    const map = await createRestrictedMap(drawRoad(tags));
    const path = [createLeg(map, 'ABC', { to: 1 }), createLeg(map, 'BCD', { from: 1 })];
    expect(checkCompliance(map.getRules().collectFacts(path), RIGID_TRUCK, HPMV_PERMIT)).toEqual(
      [],
    );
  });
});

describe('a yard whose own roads are not marked private', () => {
  const service = { highway: 'service' };
  const drawing = 'A---B---C---D---E';

  it('is reached through its private entrance road', async () => {
    const ways = { AB: {}, BC: { ...service, access: 'private' }, CD: service, DE: service };
    const map = await createRestrictedMap({ drawing, ways });
    expect([map.isOpen('ABCDE'), map.isOpen('EDCBA')]).toEqual([true, true]);
  });

  it('is reached through its private gate', async () => {
    const ways = { AB: {}, BCD: service, DE: service };
    const nodes = { C: { barrier: 'gate', access: 'private' } };
    const map = await createRestrictedMap({ drawing, ways, nodes });
    expect([map.isOpen('ABCDE'), map.isOpen('EDCBA')]).toEqual([true, true]);
  });

  it('is reached through a private gate at which two ways meet', async () => {
    const ways = { AB: {}, BC: service, CD: service, DE: service };
    const nodes = { C: { barrier: 'gate', access: 'private' } };
    const map = await createRestrictedMap({ drawing, ways, nodes });
    expect([map.isOpen('ABCDE'), map.isOpen('EDCBA')]).toEqual([true, true]);
  });
});

it('reports a ferry apart from the off-network roads', async () => {
  const map = await createRestrictedMap(drawRoad({ route: 'ferry', hgv: 'yes', name: 'Strait' }));
  expect(map.drivePath('ABCD').ferrySpans).toMatchObject([{ name: 'Strait' }]);
  expect(map.measureOffNetworkM('ABCD')).toBe(800);
});
