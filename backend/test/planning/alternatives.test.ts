import { describe, expect, test } from 'vitest';
import { planTrip } from '../support/drawnTrip.ts';
import { banTurn, LONG_COMBINATION } from './maps.ts';

const FOUR_ROADS = {
  drawing: `
                     W

                 4   U
    P1Q-----3-----------------------R2S

                     V

                     X`,
  cellM: [300, 300],
  ways: { PQ: {}, QR: {}, RS: {}, QUR: {}, QVR: {}, QWR: {}, QXR: {} },
};

test('offers the three cheapest of the roads between two junctions, best first', async () => {
  expect((await planTrip(FOUR_ROADS)).paths).toEqual(['QR', 'QUR', 'QVR']);
});

test.each([{}, { oneway: 'yes' }])(
  'offers each road with %o when the trip starts and ends on their junctions',
  async tags => {
    const map = { ...FOUR_ROADS, ways: { QR: tags, QUR: tags, QVR: tags } };
    expect((await planTrip(map, { from: 'Q', to: 'R' })).paths).toEqual(['QR', 'QUR', 'QVR']);
  },
);

test('offers alternatives on a short trip that is wholly off the network', async () => {
  const { paths } = await planTrip({ ...FOUR_ROADS, cellM: [100, 100] }, { segments: [] });
  expect(paths).toEqual(['QR', 'QUR', 'QVR']);
});

test.each([
  [2900, ['QR', 'QUR']],
  [3500, ['QR']],
])('with a second road %i m to the side, offers %j', async (depthM, expectedPaths) => {
  const map = {
    drawing: `
      P1Q-------------------R2S
                  U`,
    cellM: [400, depthM],
    ways: { PQRS: {}, QUR: {} },
  };
  expect((await planTrip(map)).paths).toEqual(expectedPaths);
});

describe('short detours', () => {
  const MAP = {
    drawing: `
      P1-Q-----R---3--------S-----T--2W
            U                  V`,
    cellM: [400, 200],
    ways: { PQRSTW: {}, QUR: {}, SVT: {} },
  };

  test('do not make a route when it would share over 75%', async () => {
    const { SVT, ...ways } = MAP.ways;
    expect((await planTrip({ ...MAP, ways })).paths).toEqual(['QRST']);
  });

  test.each([null, 3])('make one route together, with the via point %s', async via => {
    expect((await planTrip(MAP, { via })).paths).toEqual(['QRST', 'QURSVT']);
  });
});

test('offers both ways round a block when the best ends with a turn', async () => {
  const map = {
    drawing: `
      P1Q---------R
        U-------S-2-T`,
    ways: { PQ: {}, QR: {}, RS: {}, QU: {}, US: { maxspeed: '45' }, ST: {} },
    cellM: [50, 300],
  };
  expect((await planTrip(map)).paths.toSorted()).toEqual(['QRS', 'QUS']);
});

test('offers a route that crosses from one earlier route to another', async () => {
  const map = {
    drawing: `
      P1Q---------U---------R2S
                  V`,
    cellM: [500, 400],
    ways: { PQURS: {}, QVR: {}, UV: { oneway: 'yes' } },
  };
  expect((await planTrip(map)).paths).toEqual(['QUR', 'QVR', 'QUVR']);
});

test('does not offer a near copy of the second route', async () => {
  const map = {
    drawing: `
      P1Q-----------------------------R2S
                     U-----V
                        W`,
    cellM: [300, 300],
    ways: { PQRS: {}, QUVR: {}, UWV: {} },
  };
  expect((await planTrip(map)).paths).toEqual(['QR', 'QUVR']);
});

test.each([
  [{ from: 1, to: 2 }, ['QR', 'QUR']],
  [{ from: 2, to: 1 }, ['RQ', 'RUQ']],
])('offers an alternative on either side of the via point for %o', async (stops, expectedPaths) => {
  const map = {
    drawing: `
      P1--3-Q-----------------R2S
                     U`,
    cellM: [400, 400],
    ways: { PQRS: {}, QUR: {} },
  };
  expect((await planTrip(map, { ...stops, via: 3 })).paths).toEqual(expectedPaths);
});

describe('where an alternative rejoins the best route', () => {
  test.each([
    [[], ['QRST', 'QURST']],
    [[banTurn('QUR', ['RS', 'ST'], 'TV')], ['QRST', 'QURSTWV']],
  ])('it obeys a ban that begins on the detour: %j', async (turnRestrictions, expectedPaths) => {
    const map = {
      drawing: `
        P1Q-----------------------------RST2V
                        U                  W`,
      cellM: [500, 300],
      ways: { PQ: {}, QR: {}, QUR: {}, RS: {}, ST: {}, TV: {}, TWV: {} },
      turnRestrictions,
    };
    expect((await planTrip(map)).paths).toEqual(expectedPaths);
  });

  test.each([
    [{}, ['QNRS', 'QURS']],
    [LONG_COMBINATION, ['QNRS']],
  ])('its last turn and the next count as one hairpin for %j', async (vehicle, expectedPaths) => {
    const map = {
      drawing: `
                                                            N


        P1Q
                                U                           R
                                                         T2-S`,
      cellM: [1000, 30],
      ways: { PQ: {}, QNR: {}, QUR: {}, RS: {}, ST: {} },
    };
    expect((await planTrip(map, { vehicle })).paths).toEqual(expectedPaths);
  });
});

describe('hidden routes', () => {
  const structures = [{ at: 3, name: 'Rail Bridge', kind: 'overpass', maxHeightM: 4.25 }];

  test('name the structure, its limit and the vehicle’s figure', async () => {
    const { hiddenCount, hiddenReasons } = await planTrip(FOUR_ROADS, { structures });
    expect(hiddenCount).toBe(1);
    expect(hiddenReasons).toEqual([expect.stringMatching(/Rail Bridge.*4\.25 m.*4\.2 m/)]);
  });

  test('are replaced by the next compliant roads', async () => {
    expect((await planTrip(FOUR_ROADS, { structures })).paths).toEqual(['QUR', 'QVR', 'QWR']);
  });

  test('include a closed alternative', async () => {
    const ways = { ...FOUR_ROADS.ways, QVR: { hgv: 'no' } };
    const { hiddenRoutes } = await planTrip({ ...FOUR_ROADS, ways });
    expect(hiddenRoutes).toMatchObject([{ violations: [{ rule: 'truck_ban' }] }]);
  });

  test('leave out a closed road that would not have been offered', async () => {
    const ways = { ...FOUR_ROADS.ways, QXR: { hgv: 'no' } };
    expect((await planTrip({ ...FOUR_ROADS, ways })).hiddenCount).toBe(0);
  });
});
