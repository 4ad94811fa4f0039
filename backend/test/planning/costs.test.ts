import { describe, expect, test } from 'vitest';
import { createDrawnPlanner, planTrip } from '../support/drawnTrip.ts';
import { ONE_WAY } from '../support/restrictedMap.ts';
import { BYPASS_PATH, DIRECT_PATH, drawBypass, drawOnlyRoad, LONG_COMBINATION } from './maps.ts';

const LOW_LOADER = { handling: 'low_clearance' };

describe.each([
  ['a hump', LOW_LOADER, drawBypass({}, { m: { traffic_calming: 'hump' } })],
  ['a level crossing', LOW_LOADER, drawBypass({}, { m: { railway: 'level_crossing' } })],
  ['unsealed road', LOW_LOADER, drawBypass({ surface: 'gravel' })],
  ['a mini-roundabout', LONG_COMBINATION, drawBypass({}, { m: { highway: 'mini_roundabout' } })],
  ['a one-lane road', { widthM: 3.2 }, drawBypass({ lanes: '1' })],
  ['a tunnel of unknown height', { heightM: 4.8 }, drawBypass({ tunnel: 'yes' })],
])('%s', (_, vehicle, map) => {
  test('is avoided by the vehicle that it troubles', async () => {
    expect((await planTrip(map, { vehicle })).paths[0]).toBe(BYPASS_PATH);
  });

  test('is taken by a rigid truck', async () => {
    expect((await planTrip(map)).paths[0]).toBe(DIRECT_PATH);
  });
});

test.each([
  [{}, 'QT'],
  [LONG_COMBINATION, 'QRST'],
])('at a sharp turn, routes %o by %s', async (vehicle, expectedPath) => {
  const map = {
    drawing: `
      P-1-----Q--R
             /   |
            T----S
            2
            U`,
    cellM: [100, 150],
    ways: { PQRST: {}, QT: {}, TU: {} },
  };
  expect((await planTrip(map, { vehicle })).paths[0]).toBe(expectedPath);
});

test.each([
  ['a housing street', { highway: 'residential' }],
  ['a ford', { ford: 'yes' }],
  ['a limit that cannot be read', { maxweight: 'see sign' }],
  ['a tidal lane', { oneway: 'reversible' }],
])('takes a fair way round %s', async (_, tags) => {
  expect((await planTrip(drawBypass(tags))).paths[0]).toBe(BYPASS_PATH);
});

test('warns of an unknown rather than drive an hour round it', async () => {
  const { paths, routes } = await planTrip({
    ...drawBypass({ maxweight: 'see sign' }),
    cellM: [100, 30_000],
  });
  expect(paths).toEqual([DIRECT_PATH]);
  expect(routes[0].warnings).toHaveLength(1);
});

describe('a motorway with ramps that leave and rejoin it', () => {
  function drawInterchange(mainLineTags) {
    const motorway = { highway: 'motorway', ...ONE_WAY };
    return {
      drawing: `
                 R---S
        P-1---Q---m-----T---2-U`,
      cellM: [100, 150],
      ways: {
        PQ: motorway,
        QRST: { ...motorway, ...mainLineTags },
        TU: motorway,
        QmT: { highway: 'motorway_link', ...ONE_WAY },
      },
    };
  }

  test('stays on the main line', async () => {
    expect((await planTrip(drawInterchange({}))).paths).toEqual(['QRST']);
  });

  test('names the limit that forces the ramps', async () => {
    const { paths, hiddenRoutes } = await planTrip(drawInterchange({ maxheight: '4' }));
    expect(paths).toEqual(['QmT']);
    expect(hiddenRoutes[0].violations).toMatchObject([
      { rule: 'height', limitValue: 4, vehicleValue: 4.2 },
    ]);
  });
});

describe('duration', () => {
  const TEN_KM_MOTORWAY = {
    drawing: 'P1---------2Q',
    cellM: [1000, 100],
    ways: { PQ: { highway: 'motorway', maxspeed: '110' } },
  };

  test.each([
    ['the region’s cap', {}, 400],
    ['a crane’s top speed', { vehicle: { type: 'crane' } }, 450],
    ['a heavy haul’s top speed', { vehicle: { type: 'oversize', grossMassT: 140 } }, 600],
    ['the permit’s speed limit', { permit: { speedLimitKmh: 40 } }, 900],
  ])('follows %s', async (_, options, expectedS) => {
    expect((await planTrip(TEN_KM_MOTORWAY, options)).routes[0].durationS).toBe(expectedS);
  });

  test('includes the wait at a one-lane bridge', async () => {
    const twoLanes = await planTrip(drawOnlyRoad());
    const oneLane = await planTrip(drawOnlyRoad({ oneway: 'alternating' }));
    expect(oneLane.routes[0].durationS - twoLanes.routes[0].durationS).toBe(30);
  });

  test.each([
    ['2030-06-01T23:50:00+12:00', []],
    ['2030-06-01T23:55:00+12:00', [{ type: 'permit_ends_before_arrival' }]],
  ])(
    'on the permit’s last day, a start at %s has the notices %j',
    async (startTime, expectedNotices) => {
      const { planner, terms, points } = await createDrawnPlanner(TEN_KM_MOTORWAY, {
        permit: { validTo: '2030-06-01' },
      });
      const { routes } = planner.calculateRoutes(
        { ...terms, nowMs: Date.parse(startTime) },
        { origin: points[1], destination: points[2] },
      );
      expect(routes[0].notices).toEqual(expectedNotices);
    },
  );
});

describe('ferries', () => {
  function drawCrossing(ferryTags = {}) {
    const terminal = { highway: 'service', access: 'customers' };
    return {
      drawing: 'P1--QR------------3-----------ST--2U',
      cellM: [200, 100],
      ways: {
        PQ: {},
        QR: terminal,
        RS: { route: 'ferry', hgv: 'yes', duration: '02:00', ...ferryTags },
        ST: terminal,
        TU: {},
      },
    };
  }

  test('are reached through their terminals', async () => {
    expect((await planTrip(drawCrossing())).paths).toEqual(['QRST']);
  });

  test('add their sailing and boarding time', async () => {
    expect((await planTrip(drawCrossing())).routes[0].durationS / 3600).toBeCloseTo(2.3, 1);
  });

  test('keep their limits', async () => {
    const { noRoute } = await planTrip(drawCrossing({ maxweight: '20' }));
    expect(noRoute.violations).toMatchObject([{ rule: 'mass', limitValue: 20 }]);
  });

  test('are no place to stop', async () => {
    await expect(planTrip(drawCrossing(), { to: 3 })).rejects.toMatchObject({
      field: 'destination',
    });
  });
});
