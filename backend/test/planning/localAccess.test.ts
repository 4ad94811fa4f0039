import { expect, test } from 'vitest';
import { planTrip } from '../support/drawnTrip.ts';
import { BYPASS_PATH, DIRECT_PATH, drawBypass, drawOnlyRoad } from './maps.ts';

const NO_THROUGH_TRUCKS = { hgv: 'destination' };

test.each([{ hgv: 'destination' }, { hgv: 'delivery' }, { hgv: 'local' }, { access: 'private' }])(
  'never drives through a road with %o',
  async tags => {
    expect((await planTrip(drawBypass(tags))).paths).toEqual([BYPASS_PATH]);
  },
);

test.each([
  [{ from: 3 }, 'mRS'],
  [{ to: 3 }, 'PQ'],
  [{ via: 3 }, DIRECT_PATH],
])('uses a local-access road to serve %o', async (stops, expectedPath) => {
  expect((await planTrip(drawBypass(NO_THROUGH_TRUCKS), stops)).paths[0]).toBe(expectedPath);
});

test.each([
  [{ from: 1, to: 2 }, 'QRS'],
  [{ from: 2, to: 1 }, 'SRQ'],
  [{ from: 1, via: 'R', to: 3 }, 'QRST'],
])('follows many kilometers of private road for %o', async (stops, expectedPath) => {
  const forestRoad = { highway: 'unclassified', access: 'private' };
  const map = {
    drawing: 'P1-Q---R---S-2-T-3U',
    cellM: [1000, 100],
    ways: { PQ: {}, QR: forestRoad, RS: forestRoad, ST: forestRoad, TU: {} },
  };
  expect((await planTrip(map, stops)).paths).toEqual([expectedPath]);
});

test('does not return to local-access roads after leaving them', async () => {
  const map = drawBypass(NO_THROUGH_TRUCKS);
  const { OPQ, ...ways } = map.ways;
  const { paths } = await planTrip({ ...map, ways: { ...ways, OP: NO_THROUGH_TRUCKS, PQ: {} } });
  expect(paths).toEqual([BYPASS_PATH]);
});

test('names the local-access road when it is the only way through', async () => {
  const { noRoute } = await planTrip(drawOnlyRoad(NO_THROUGH_TRUCKS));
  expect(noRoute).toMatchObject({
    cause: 'blocked',
    violations: [{ rule: 'local_access_only', name: 'QR Road' }],
  });
});
