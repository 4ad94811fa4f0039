import { describe, expect, it } from 'vitest';
import { createCondition, DECK } from '../support/restrictedMap.ts';
import { planPaths, planTrip } from '../support/scenario.ts';
import {
  BYPASS_PATH,
  drawOnlyRoad,
  drawShortBypass,
  drawUnderpass,
  MAIN_PATH,
  REVERSED,
} from './maps.ts';

const OVER_HEIGHT = { heightM: 4.31 };
const CONDITION = { conditions: [createCondition('5')] };

async function planSeverities(scenario) {
  return (await planTrip(scenario)).severities;
}

function removeBypass(map) {
  const { BJKE, ...ways } = map.ways;
  return { ...map, ways };
}

describe('the severity of a warning', () => {
  it.each([
    [{ maxHeightM: 4.4, riskLevel: 'high' }, CONDITION, ['restricted_conditional']],
    [{ maxHeightM: 4.4, riskLevel: 'high' }, {}, ['height']],
    [{ maxHeightM: 4.499 }, {}, ['height']],
    [{ maxHeightM: 4.5, riskLevel: 'high' }, {}, ['high_risk']],
    [{ maxHeightM: 4.5 }, {}, []],
  ])('for %j with the permit %j is %j', async (fields, permit, severities) => {
    const scenario = { ...drawOnlyRoad(DECK), structures: [{ at: 5, ...fields }], permit };
    expect(await planSeverities(scenario)).toEqual(severities);
  });

  it.each([
    [{ maxheight: '4.4' }, ['height']],
    [{ maxheight: '4.5' }, []],
    [{ maxheight: 'ask at gate' }, ['height']],
    [{ maxweight: 'light vehicles' }, ['high_risk']],
    [{ maxwidth: 'narrow' }, ['high_risk']],
    [{ tunnel: 'yes', maxheight: '4.4', maxwidth: 'narrow' }, ['height']],
  ])('for a road tagged %j is %j', async (tags, severities) => {
    expect(await planSeverities(drawOnlyRoad(tags))).toEqual(severities);
  });

  it('is height for a tight fit under a node between two ways', async () => {
    const scenario = { ...drawOnlyRoad(), nodes: { C: { maxheight: '4.4' } } };
    expect(await planSeverities(scenario)).toEqual(['height']);
  });

  it('is height for a tight fit on a network segment', async () => {
    const scenario = { ...drawOnlyRoad(), segments: [{ along: 'BE', maxHeightM: 4.4 }] };
    expect(await planSeverities(scenario)).toEqual(['height']);
  });
});

describe('a structure with several hazards', () => {
  it('states them all in one message', async () => {
    const structures = [{ at: 5, maxHeightM: 4.4, riskLevel: 'high' }];
    const { route } = await planTrip({ ...drawOnlyRoad(DECK), structures, permit: CONDITION });
    expect(route.warnings).toMatchObject([
      { message: expect.stringMatching(/20 km\/h.*4\.4.*risk/i) },
    ]);
  });

  it('warns once when both the map and a record describe it', async () => {
    const map = drawOnlyRoad({ tunnel: 'yes', maxheight: '4.4' });
    const structures = [{ at: 5, kind: 'tunnel', riskLevel: 'high' }];
    expect(await planSeverities({ ...map, structures })).toEqual(['height']);
  });
});

describe('warnings along a route', () => {
  const scenario = {
    drawing: 'A-1---7---C-5-D---6---2-B',
    cellM: [100, 100],
    ways: { AC: {}, CD: DECK, BD: {} },
    structures: [5, 6, 7].map(at => ({ at, riskLevel: 'high' })),
  };

  it.each([
    [{}, ['7', '5', '6']],
    [REVERSED, ['6', '5', '7']],
  ])('of the trip %j come in the order %j', async (trip, structureIds) => {
    const { route } = await planTrip({ ...scenario, ...trip });
    expect(route.warnings.map(warning => warning.structureId)).toEqual(structureIds);
  });

  it('span from where the route enters a deck to where it leaves', async () => {
    expect((await planTrip(scenario)).route.warnings[1]).toMatchObject({
      distanceFromStartM: expect.closeTo(800, -1),
      endM: expect.closeTo(1200, -1),
    });
  });
});

describe.each([
  ['a tunnel', drawOnlyRoad({ tunnel: 'yes' })],
  ['a covered road', drawOnlyRoad({ covered: 'yes' })],
  ['a building passage', drawOnlyRoad({ tunnel: 'building_passage' })],
  ['maxheight=default', drawOnlyRoad({ maxheight: 'default' })],
  ['a road overhead', removeBypass(drawUnderpass())],
  ['a railway overhead', removeBypass(drawUnderpass({ railway: 'rail' }))],
  ['a path overhead', removeBypass(drawUnderpass({ highway: 'cycleway' }))],
])('the unknown clearance of %s', (_, map) => {
  it('warns a vehicle above the legal height', async () => {
    expect(await planSeverities({ ...map, vehicle: OVER_HEIGHT })).toEqual(['height']);
  });

  it('does not warn a vehicle of legal height', async () => {
    expect(await planSeverities({ ...map, vehicle: { heightM: 4.3 } })).toEqual([]);
  });

  it('warns at the lower legal height of the US', async () => {
    expect(await planSeverities({ ...map, region: 'US', segments: [] })).toEqual(['height']);
  });
});

describe('an unknown clearance', () => {
  it('is resolved by a record of the overpass', async () => {
    const structures = [{ at: 5, kind: 'overpass', maxHeightM: 5.5 }];
    const scenario = { ...removeBypass(drawUnderpass()), structures, vehicle: OVER_HEIGHT };
    expect(await planSeverities(scenario)).toEqual([]);
  });

  it('remains when the record of an overpass has no height', async () => {
    const scenario = {
      ...drawOnlyRoad(),
      structures: [{ at: 5, kind: 'overpass' }],
      vehicle: OVER_HEIGHT,
    };
    expect(await planSeverities(scenario)).toEqual(['height']);
  });

  it.each([
    [OVER_HEIGHT, BYPASS_PATH],
    [{}, MAIN_PATH],
  ])('with a fair way round leads %j along %s', async (vehicle, path) => {
    const [bestPath] = await planPaths({ ...drawShortBypass({ tunnel: 'yes' }), vehicle });
    expect(bestPath).toBe(path);
  });
});

describe('a bridge with no rating', () => {
  it.each([
    [44.1, [], ['high_risk']],
    [44, [], []],
    [44.1, [{ along: 'AF' }], []],
  ])('under %d t with the segments %j gives %j', async (grossMassT, segments, severities) => {
    const scenario = { ...drawOnlyRoad(DECK), segments, vehicle: { grossMassT } };
    expect(await planSeverities(scenario)).toEqual(severities);
  });
});

describe('the speeds of a route', () => {
  const motorway = {
    drawing: 'A1---------2B',
    cellM: [9000, 100],
    ways: { AB: { highway: 'motorway', maxspeed: '110' } },
  };

  it('follow the truck limit of the road in the direction driven', async () => {
    const map = drawOnlyRoad({ maxspeed: '80', 'maxspeed:hgv:backward': '40' });
    const { route } = await planTrip({ ...map, ...REVERSED });
    expect(route.speedLimits.map(({ limitKmh }) => limitKmh)).toEqual([null, 40, null]);
  });

  it('never exceed the heavy-vehicle cap of the region', async () => {
    expect((await planTrip(motorway)).route.durationS).toBeGreaterThanOrEqual(3595);
  });

  it('never exceed the speed on the permit', async () => {
    const { route } = await planTrip({ ...motorway, permit: { speedLimitKmh: 45 } });
    expect(route.durationS).toBeGreaterThanOrEqual(7190);
  });

  it.each([
    ['Pacific/Auckland', [{ type: 'permit_ends_before_arrival' }]],
    ['Australia/Perth', []],
  ])('decide whether the permit ends before arrival in %s', async (timeZone, notices) => {
    const nowMs = Date.parse('2030-03-31T23:30:00+13:00');
    expect((await planTrip({ ...motorway, nowMs, timeZone })).route.notices).toEqual(notices);
  });
});
