import { describe, expect, it } from 'vitest';
import { createCondition, DECK } from '../support/restrictedMap.ts';
import { planPaths, planTrip } from '../support/scenario.ts';
import { BYPASS_PATH, drawBypass, drawFlyover, drawUnderpass, MAIN_PATH } from './maps.ts';

const EXCLUSION = { excludedStructureIds: ['5'] };
const CONDITION = { conditions: [createCondition('5')] };

function planWith(map, { isExcluded, ...fields }) {
  return planPaths({ ...map, structures: [{ at: 5, ...fields }], permit: isExcluded && EXCLUSION });
}

describe('a bridge on the main road', () => {
  const planBridge = (fields, permit) =>
    planTrip({ ...drawBypass(DECK), structures: [{ at: 5, ...fields }], permit });

  it.each([
    [{}, EXCLUSION, 'excluded'],
    [{ restricted: true }, {}, 'restricted'],
    [{ restricted: true }, { conditions: [createCondition('another')] }, 'restricted'],
    [{}, { ...EXCLUSION, ...CONDITION }, 'excluded'],
    [{ restricted: true, maxHeightM: 4.299 }, CONDITION, 'height'],
    [{ restricted: true, maxMassT: 31.999 }, CONDITION, 'mass'],
  ])('with %j and the permit %j is closed as %s', async (fields, permit, rule) => {
    expect(await planBridge(fields, permit)).toMatchObject({
      paths: [BYPASS_PATH],
      violations: [{ rule, structureId: '5', name: 'Structure 5' }],
    });
  });

  it.each([
    [{ maxHeightM: 4.3, maxMassT: 32 }, {}],
    [{ restricted: true }, CONDITION],
    [{}, { excludedStructureIds: ['another'] }],
  ])('with %j and the permit %j is open', async (fields, permit) => {
    expect(await planBridge(fields, permit)).toMatchObject({
      paths: [MAIN_PATH],
      route: { structureIds: ['5'] },
    });
  });

  it('keeps the limit of the map when its record has a higher one and a condition', async () => {
    const map = drawBypass({ ...DECK, maxweight: '20' });
    const scenario = { ...map, structures: [{ at: 5, maxMassT: 90 }], permit: CONDITION };
    expect(await planPaths(scenario)).toEqual([BYPASS_PATH]);
  });
});

describe.each([
  [{ kind: 'bridge', maxMassT: 10 }, BYPASS_PATH, MAIN_PATH],
  [{ kind: 'bridge', isExcluded: true }, BYPASS_PATH, MAIN_PATH],
  [{ kind: 'bridge', restricted: true }, BYPASS_PATH, MAIN_PATH],
  [{ kind: 'bridge', maxHeightM: 4 }, BYPASS_PATH, BYPASS_PATH],
  [{ kind: 'bridge', maxHeightM: 5, maxMassT: 10 }, BYPASS_PATH, MAIN_PATH],
  [{ kind: 'bridge', maxHeightM: 5, isExcluded: true }, BYPASS_PATH, MAIN_PATH],
  [{ kind: 'bridge', maxHeightM: 4, appliesTo: 'under' }, MAIN_PATH, BYPASS_PATH],
  [{ kind: 'bridge', maxHeightM: 4, appliesTo: 'on' }, BYPASS_PATH, MAIN_PATH],
  [{ kind: 'bridge', isExcluded: true, appliesTo: 'both' }, BYPASS_PATH, BYPASS_PATH],
  [{ kind: 'bridge', isExcluded: true, appliesTo: 'under' }, MAIN_PATH, BYPASS_PATH],
  [{ kind: 'culvert', maxMassT: 10 }, BYPASS_PATH, MAIN_PATH],
  [{ kind: 'overpass', maxHeightM: 4 }, MAIN_PATH, BYPASS_PATH],
  [{ kind: 'overpass', maxMassT: 10 }, BYPASS_PATH, MAIN_PATH],
  [{ kind: 'overpass', maxHeightM: 4, maxMassT: 90 }, MAIN_PATH, BYPASS_PATH],
  [{ kind: 'overpass', maxHeightM: 5, maxMassT: 90 }, MAIN_PATH, MAIN_PATH],
  [{ kind: 'overpass', isExcluded: true }, BYPASS_PATH, BYPASS_PATH],
  [{ kind: 'overpass', restricted: true }, BYPASS_PATH, BYPASS_PATH],
  [{ kind: 'overpass', restricted: true, appliesTo: 'under' }, MAIN_PATH, BYPASS_PATH],
  [{ kind: 'overpass', isExcluded: true, appliesTo: 'on' }, BYPASS_PATH, MAIN_PATH],
])('the structure %j where two roads cross', (fields, deckPath, underpassPath) => {
  it(`leads the upper road's traffic along ${deckPath}`, async () => {
    expect(await planWith(drawFlyover(), fields)).toEqual([deckPath]);
  });

  it(`leads the lower road's traffic along ${underpassPath}`, async () => {
    expect(await planWith(drawUnderpass(), fields)).toEqual([underpassPath]);
  });
});

describe.each([{ railway: 'rail' }, { highway: 'footway' }])('a road beneath %j', tags => {
  it.each([
    [{ kind: 'overpass', maxHeightM: 4 }, BYPASS_PATH],
    [{ kind: 'bridge', maxHeightM: 4 }, BYPASS_PATH],
    [{ kind: 'overpass', isExcluded: true }, BYPASS_PATH],
    [{ kind: 'overpass', maxHeightM: 5 }, MAIN_PATH],
    [{ kind: 'bridge', maxMassT: 10 }, MAIN_PATH],
  ])('with the structure %j leads along %s', async (fields, path) => {
    expect(await planWith(drawUnderpass(tags), fields)).toEqual([path]);
  });
});

describe('a low tunnel beneath a street', () => {
  const bore = { tunnel: 'yes', layer: '-1' };
  const map = drawFlyover();
  const tunnel = { kind: 'tunnel', maxHeightM: 3.5 };

  it('closes the bore', async () => {
    expect(await planWith({ ...map, ways: { ...map.ways, CD: bore } }, tunnel)).toEqual([
      BYPASS_PATH,
    ]);
  });

  it('leaves the street open', async () => {
    const ways = { ...map.ways, CD: {}, TUVW: bore };
    expect(await planWith({ ...map, ways }, tunnel)).toEqual([MAIN_PATH]);
  });
});

describe('a bridge whose lower road the map draws as a tunnel', () => {
  const map = drawFlyover();
  const drawing = map.drawing.replace('C-5-D', 'C---D').replace('     U     ', '     5     ');
  const ways = { ABC: {}, CD: { tunnel: 'yes', layer: '-1' }, DEF: {}, TW: {} };

  it.each([
    [{ maxHeightM: 4 }, []],
    [{ maxMassT: 10 }, [MAIN_PATH]],
  ])('with %j leaves the lower road the paths %j', async (fields, paths) => {
    expect(await planWith({ drawing, cellM: [30, 15], ways }, fields)).toEqual(paths);
  });
});

describe.each(['bridge', 'overpass', 'tunnel', 'culvert', 'crossing'])(
  'a %s that the map does not show',
  kind => {
    it.each([
      { maxHeightM: 4 },
      { maxMassT: 10 },
      { isExcluded: true },
      { maxHeightM: 4, appliesTo: 'under' },
      { maxMassT: 10, appliesTo: 'on' },
    ])('binds %j to the nearest road', async fields => {
      expect(await planWith(drawBypass(), { kind, ...fields })).toEqual([BYPASS_PATH]);
    });
  },
);
