import { describe, expect, test } from 'vitest';
import { planTrip } from '../support/drawnTrip.ts';
import { DECK } from '../support/restrictedMap.ts';
import { BYPASS_PATH, DIRECT_PATH, drawBypass } from './maps.ts';
import { LONG_COMBINATION } from './maps.ts';

function approveRoads(...lines) {
  return lines.map(along => ({ along }));
}

test('takes the direct way off the network when the whole trip is local access', async () => {
  const { paths } = await planTrip(drawBypass(), { segments: approveRoads('OPUVST') });
  expect(paths[0]).toBe(DIRECT_PATH);
});

test('prefers an approved road that is nearly as good, even as local access', async () => {
  const map = { ...drawBypass(), cellM: [200, 60] };
  expect((await planTrip(map, { segments: approveRoads('OPUVST') })).paths).toEqual([
    BYPASS_PATH,
    DIRECT_PATH,
  ]);
});

test.each([
  [{ from: 1, to: 2 }, 'PS'],
  [{ from: 2, to: 1 }, 'SP'],
])('takes an off-network short cut within 2 km of an end for %o', async (stops, expectedPath) => {
  const map = {
    drawing: `
      O1P---S----------------------------2T
        U---V`,
    cellM: [300, 600],
    ways: { OP: {}, PS: {}, ST: {}, PUVS: {} },
  };
  expect((await planTrip(map, { ...stops, segments: approveRoads('OPUVST') })).paths[0]).toBe(
    expectedPath,
  );
});

describe('a 14 km trip with a gap in the middle', () => {
  /** The gap QR is `gapM` long, and the way round it is `2 * depthM` longer. */
  function drawGap(gapM, depthM, roundTags = {}) {
    const gap = '-'.repeat(gapM / 200 - 1);
    const approach = '-'.repeat((14_000 - gapM) / 400 - 1);
    return {
      drawing: `
        P1${approach}Q${gap}R${approach}2S
          ${approach}U${gap}V`,
      cellM: [200, depthM],
      ways: { PQ: {}, QR: {}, RS: {}, QU: {}, UV: roundTags, VR: {} },
    };
  }
  const segments = approveRoads('PQUVRS');

  test('drives a gap of 4% rather than far round it', async () => {
    const { paths, routes } = await planTrip(drawGap(400, 5000), { segments });
    expect(paths).toEqual(['QR']);
    expect(routes[0].offNetworkSpans).toMatchObject([{ name: 'QR Road' }]);
  });

  test('keeps to the network when the way round a permitted gap is short', async () => {
    expect((await planTrip(drawGap(400, 150), { segments })).paths[0]).toBe('QUVR');
  });

  test.each([5000, 60_000])('goes round a gap of 8%% by a loop %i m deep', async depthM => {
    const { paths, hiddenRoutes } = await planTrip(drawGap(800, depthM), { segments });
    expect(paths).toEqual(['QUVR']);
    expect(hiddenRoutes).toMatchObject([{ violations: [{ rule: 'network_share' }] }]);
  });

  test('takes a long vehicle round a gap of 8% by a loop 60 km deep', async () => {
    const trip = { segments, vehicle: LONG_COMBINATION };
    expect((await planTrip(drawGap(800, 60_000), trip)).paths).toEqual(['QUVR']);
  });

  test('gives the best share and its gaps when no way meets the share', async () => {
    const { noRoute } = await planTrip(drawGap(800, 5000), { segments: approveRoads('PQ', 'RS') });
    expect(noRoute).toMatchObject({
      cause: 'network_share',
      violations: [{ share: expect.closeTo(0.92, 2), gaps: [{ name: 'QR Road' }] }],
    });
  });

  test('lists the structure that blocks the way on the network', async () => {
    const map = drawGap(800, 5000, { ...DECK, 'bridge:name': 'Weak Bridge', maxweight: '10' });
    const { noRoute, blockingStructures } = await planTrip(map, { segments });
    expect(blockingStructures).toMatchObject([{ name: 'Weak Bridge' }]);
    expect(noRoute.violations.map(({ rule }) => rule)).toEqual(['mass', 'network_share']);
  });

  test('says when no network is loaded', async () => {
    expect((await planTrip(drawGap(800, 5000), { segments: [] })).noRoute.cause).toBe(
      'no_network_data',
    );
  });

  test('gives a via point no allowance', async () => {
    const { routes } = await planTrip(drawGap(800, 5000), {
      via: 'Q',
      segments: approveRoads('PQ', 'RS'),
    });
    expect(routes).toEqual([]);
  });
});

test.each([{}, LONG_COMBINATION])(
  'never pads a route to dilute a gap that every way has, for %j',
  async vehicle => {
    const map = {
      drawing: `
      P1------Q-R---S---T------2W
                    U---V`,
      cellM: [400, 10_000],
      ways: { PQ: {}, QR: {}, RSTW: {}, SUVT: {} },
    };
    expect(
      (await planTrip(map, { vehicle, segments: approveRoads('PQ', 'RSTW', 'SUVT') })).routes,
    ).toEqual([]);
  },
);

test.each([
  [{ from: 1, to: 2 }, 'QR'],
  [{ from: 2, to: 1 }, 'RQ'],
])(
  'takes the slow short access road when the quick one is over 2 km, for %o',
  async (stops, expectedPath) => {
    const map = {
      drawing: `
      P1Q-------R--------------2S
        U-------V`,
      cellM: [200, 300],
      ways: { PQ: {}, QR: { highway: 'living_street' }, RS: {}, QUVR: {} },
    };
    expect((await planTrip(map, { ...stops, segments: approveRoads('RS') })).paths).toEqual([
      expectedPath,
    ]);
  },
);

test('counts the last 2 km back from the destination through a via point', async () => {
  const map = {
    drawing: `
      P1-------------------Q--R3-2S
                           U--V`,
    cellM: [300, 600],
    ways: { PQ: {}, QR: {}, RS: {}, QUVR: {} },
  };
  expect((await planTrip(map, { via: 3, segments: approveRoads('PQUVRS') })).paths[0]).toBe('QR');
});
