import { expect, test } from 'vitest';
import { createDrawnPlanner, planTrip } from '../support/drawnTrip.ts';

const CROSSINGS = {
  drawing: `
    P-1-Q--3-m-4--R-2-S
        U----5----V
        W----6----X
        Y----7--Z`,
  cellM: [100, 300],
  ways: { PQm: {}, mRS: {}, QUWYZ: {}, UV: {}, WX: {}, RVX: {} },
};

function restrictStructures(...points) {
  return points.map(at => ({ at, restricted: true }));
}

function listIds({ blockingStructures }) {
  return blockingStructures.map(({ id }) => id).sort();
}

test('lists every structure on each way round, but none on a dead end', async () => {
  const response = await planTrip(CROSSINGS, { structures: restrictStructures(3, 4, 5, 6, 7) });
  expect(listIds(response)).toEqual(['3', '4', '5', '6']);
});

test('lists the least-blocked way first', async () => {
  const { blockingStructures } = await planTrip(CROSSINGS, {
    structures: restrictStructures(3, 4, 5, 6),
  });
  expect(blockingStructures[0].id).toBe('5');
});

test('lists nothing while one way is open', async () => {
  const response = await planTrip(CROSSINGS, { structures: restrictStructures(3, 4, 5) });
  expect(response).toMatchObject({ paths: ['QUWXVR'], blockingStructures: [], noRoute: null });
});

test('gives every violation of a blocking structure', async () => {
  const structures = [{ at: 7, maxMassT: 20, restricted: true }];
  const { blockingStructures } = await planTrip(CROSSINGS, { to: 'Z', structures });
  expect(blockingStructures[0].violations).toMatchObject([
    { rule: 'restricted' },
    { rule: 'mass', limitValue: 20, vehicleValue: 32 },
  ]);
});

test('lists the structure that cuts off the via point', async () => {
  expect(
    listIds(await planTrip(CROSSINGS, { via: 'Z', structures: restrictStructures(7) })),
  ).toEqual(['7']);
});

test('gives the same answer when asked again', async () => {
  const { planner, terms, points } = await createDrawnPlanner(CROSSINGS, {
    structures: restrictStructures(3, 5, 6),
  });
  const trip = { origin: points[1], destination: points[2] };
  const firstResponse = planner.calculateRoutes(terms, trip);
  expect(planner.calculateRoutes(terms, trip)).toEqual(firstResponse);
});

test('says when no road joins the points', async () => {
  const response = await planTrip({ drawing: 'P-1-Q    R-2-S', ways: { PQ: {}, RS: {} } });
  expect(response).toMatchObject({
    hiddenCount: 0,
    blockingStructures: [],
    noRoute: { cause: 'disconnected' },
  });
});
