import { describe, expect, it } from 'vitest';
import { createCondition, createRestrictedMap, DECK } from '../../support/restrictedMap.ts';
import { drawFlyover, drawRoad } from '../maps.ts';

const LOW = { maxHeightM: 3.9 };
const WEAK = { maxMassT: 15 };
const EXCLUDED = { excludedStructureIds: ['1'] };

async function findClosedLevels(fields, permit) {
  const map = await createRestrictedMap(drawFlyover(), {
    structures: [{ at: 1, ...fields }],
    permit,
  });
  return [!map.isOpen('NOPQ') && 'deck', !map.isOpen('WE') && 'beneath'].filter(Boolean);
}

describe('a structure where one road passes over another', () => {
  it.each([
    [{ kind: 'bridge', maxHeightM: 4.3, maxMassT: 32 }, []],
    [{ kind: 'bridge', ...WEAK }, ['deck']],
    [{ kind: 'bridge', ...LOW }, ['deck', 'beneath']],
    [{ kind: 'bridge', restricted: true }, ['deck']],
    [{ kind: 'bridge', restricted: true, maxHeightM: 5 }, ['deck']],
    [{ kind: 'overpass', maxHeightM: 4.3, maxMassT: 32 }, []],
    [{ kind: 'overpass', ...LOW }, ['beneath']],
    [{ kind: 'overpass', ...WEAK }, ['deck']],
    [{ kind: 'overpass', restricted: true }, ['deck', 'beneath']],
    [{ kind: 'bridge', ...LOW, appliesTo: 'under' }, ['beneath']],
    [{ kind: 'bridge', ...LOW, appliesTo: 'on' }, ['deck']],
    [{ kind: 'bridge', restricted: true, appliesTo: 'both' }, ['deck', 'beneath']],
    [{ kind: 'overpass', restricted: true, appliesTo: 'under' }, ['beneath']],
    [{ kind: 'overpass', restricted: true, appliesTo: 'on' }, ['deck']],
    [{ kind: 'overpass', ...LOW, appliesTo: 'both' }, ['deck', 'beneath']],
    [{ at: 3, kind: 'bridge', ...WEAK }, ['deck']],
    [{ at: 2, kind: 'overpass', ...LOW }, ['beneath']],
    [{ kind: 'bridge', ...WEAK, name: 'Bridge over WE Road' }, ['deck']],
    [{ kind: 'overpass', ...LOW, name: 'OP Road overpass' }, ['beneath']],
  ])('%j closes %j', async (fields, expected) => {
    expect(await findClosedLevels(fields)).toEqual(expected);
  });

  it.each([
    [{ kind: 'bridge' }, ['deck']],
    [{ kind: 'bridge', maxHeightM: 5 }, ['deck']],
    [{ kind: 'overpass' }, ['deck', 'beneath']],
    [{ kind: 'overpass', appliesTo: 'under' }, ['beneath']],
  ])('%j, when excluded, closes %j', async (fields, expected) => {
    expect(await findClosedLevels(fields, EXCLUDED)).toEqual(expected);
  });

  it('does not give the road beneath the condition of the deck', async () => {
    const map = await createRestrictedMap(drawFlyover(), {
      structures: [{ at: 1, maxHeightM: 5.5 }],
      permit: { conditions: [createCondition('1')] },
    });
    expect(map.drivePath('NOPQ').warnings).toHaveLength(1);
    expect(map.drivePath('WE').warnings).toEqual([]);
  });

  it('does not warn the road beneath of a high-risk deck', async () => {
    const map = await createRestrictedMap(drawFlyover(), {
      structures: [{ at: 1, riskLevel: 'high' }],
    });
    expect(map.drivePath('NOPQ').warnings).toHaveLength(1);
    expect(map.drivePath('WE').warnings).toEqual([]);
  });

  it('does not list a low overpass on a route over its deck', async () => {
    const structures = [{ at: 1, kind: 'overpass', ...LOW }];
    const map = await createRestrictedMap(drawFlyover(), { structures });
    expect(map.drivePath('NOPQ').structures).toMatchObject([{ source: 'map', kind: 'bridge' }]);
  });
});

describe.each([
  ['railway', { railway: 'rail' }],
  ['footbridge', { highway: 'footway' }],
])('a structure where a %s passes over a road', (_, upperTags) => {
  it.each([
    [{ kind: 'bridge', ...LOW }, false],
    [{ kind: 'overpass', ...LOW }, false],
    [{ kind: 'bridge', restricted: true }, false],
    [{ kind: 'culvert', ...WEAK }, false],
    [{ kind: 'bridge', ...WEAK, appliesTo: 'on' }, false],
    [{ kind: 'bridge', ...WEAK }, true],
    [{ kind: 'overpass', ...WEAK }, true],
  ])('%j leaves the road open: %s', async (fields, expected) => {
    const structures = [{ at: 1, ...fields }];
    const map = await createRestrictedMap(drawFlyover(upperTags), { structures });
    expect(map.isOpen('WE')).toBe(expected);
  });
});

describe('a river bridge whose clearance is beneath it', () => {
  it('stays open to a vehicle that is taller than the clearance', async () => {
    const structures = [{ at: 1, ...LOW, appliesTo: 'under' }];
    const map = await createRestrictedMap(drawRoad(DECK), { structures });
    expect(map.isOpen('ABCD')).toBe(true);
  });

  it('keeps its mass limit', async () => {
    const structures = [{ at: 1, ...LOW, ...WEAK, appliesTo: 'under' }];
    const map = await createRestrictedMap(drawRoad(DECK), { structures });
    expect(map.drivePath('ABCD').brokenRules).toEqual(['mass']);
  });
});

it('binds the height of a long bridge to a road beneath its far end', async () => {
  const viaduct = {
    drawing: `
                 N
      A--B1--------C--D
                 S`,
    cellM: [15, 60],
    ways: { AB: {}, BC: DECK, CD: {}, NS: {} },
  };
  const map = await createRestrictedMap(viaduct, { structures: [{ at: 1, ...LOW }] });
  expect(map.isOpen('NS')).toBe(false);
});

it('binds both roads where the map does not say which is on top', async () => {
  const unlayered = { ...drawFlyover(), ways: { WE: {}, NQ: {} } };
  const structures = [{ at: 1, kind: 'overpass', ...LOW }];
  const map = await createRestrictedMap(unlayered, { structures });
  expect([map.isOpen('WE'), map.isOpen('NQ')]).toEqual([false, false]);
});

it.each(['tunnel', 'overpass'])('binds a low %s to the bore, not the road above', async kind => {
  const ways = { WE: {}, NO: {}, OP: { tunnel: 'yes', layer: '-1' }, PQ: {} };
  const structures = [{ at: 3, kind, ...LOW }];
  const map = await createRestrictedMap({ ...drawFlyover(), ways }, { structures });
  expect([map.isOpen('NOPQ'), map.isOpen('WE')]).toEqual([false, true]);
});

it.each([
  ['primary_link', false],
  ['residential', true],
])(
  'leaves a %s 30 m along a low overpass that names another road open: %s',
  async (highway, expected) => {
    const drawing = `
        N
    A---1---B
    C-------D
        S`;
    const drawnMap = { drawing, cellM: [50, 30], ways: { AB: {}, CD: { highway }, NS: DECK } };
    const map = await createRestrictedMap(drawnMap, {
      structures: [{ at: 1, kind: 'overpass', name: 'AB Road underpass', ...LOW }],
    });
    expect([map.isOpen('AB'), map.isOpen('CD')]).toEqual([false, expected]);
  },
);

it('binds the mass of an overpass to its deck when a footbridge crosses a nearby road', async () => {
  const drawing = `
    A--B1C--D
        N
    E-------F
        S`;
  const ways = { AB: {}, BC: DECK, CD: {}, EF: {}, NS: { ...DECK, highway: 'footway' } };
  const structures = [{ at: 1, kind: 'overpass', ...WEAK }];
  const map = await createRestrictedMap({ drawing, cellM: [30, 20], ways }, { structures });
  expect([map.isOpen('ABCD'), map.isOpen('EF')]).toEqual([false, true]);
});
