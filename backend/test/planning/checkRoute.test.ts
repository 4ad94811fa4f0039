import { routeCheckResponseSchema } from '@spanwise/core';
import { expect, test } from 'vitest';
import { createDrawnPlanner, planTrip } from '../support/drawnTrip.ts';
import { drawBypass } from './maps.ts';

async function checkRoute({ polyline, viaOffsetM }, drawnMap, options = {}) {
  const { planner, terms } = await createDrawnPlanner(drawnMap, options);
  return routeCheckResponseSchema.parse(planner.checkRoute(terms, { polyline, viaOffsetM }));
}

async function planRoute(drawnMap = drawBypass(), options = {}) {
  return (await planTrip(drawnMap, options)).routes[0];
}

test('passes a route when nothing has changed', async () => {
  const route = await planRoute();
  expect(await checkRoute(route, drawBypass())).toMatchObject({
    violations: [],
    routeUpdate: { distanceM: route.distanceM },
  });
});

test('reports a structure that has since been restricted', async () => {
  const { violations } = await checkRoute(await planRoute(), drawBypass(), {
    structures: [{ at: 3, restricted: true }],
  });
  expect(violations).toMatchObject([{ rule: 'restricted', structureId: '3' }]);
});

test('adds the warning of a structure that has since been marked high risk', async () => {
  const { routeUpdate } = await checkRoute(await planRoute(), drawBypass(), {
    structures: [{ at: 3, riskLevel: 'high' }],
  });
  expect(routeUpdate.warnings).toMatchObject([{ structureId: '3', severity: 'high_risk' }]);
});

test('lists a closed structure near the route', async () => {
  const response = await checkRoute(await planRoute(), drawBypass(), {
    structures: [{ at: 4, restricted: true }],
  });
  expect(response).toMatchObject({ violations: [], closedStructures: [{ id: '4' }] });
});

test('reports a road that has become one-way against the route', async () => {
  const { violations } = await checkRoute(await planRoute(), drawBypass({ oneway: '-1' }));
  expect(violations).toMatchObject([{ rule: 'one_way' }]);
});

test('follows roads that have been redrawn by a few meters', async () => {
  const { violations } = await checkRoute(await planRoute(), {
    ...drawBypass(),
    cellM: [100.2, 204],
  });
  expect(violations).toEqual([]);
});

test('reports a road that no longer exists', async () => {
  const { QmR, ...ways } = drawBypass().ways;
  expect(await checkRoute(await planRoute(), { ...drawBypass(), ways })).toMatchObject({
    violations: [{ rule: 'roads_changed' }],
    routeUpdate: null,
  });
});

test('follows a route that turns back at a via point on a private road', async () => {
  const map = {
    drawing: `
      P-1--Q--2-R
           3
           S`,
    ways: { PQR: {}, QS: { access: 'private' } },
  };
  const route = await planRoute(map, { via: 3 });
  expect(await checkRoute(route, map)).toMatchObject({
    violations: [],
    routeUpdate: { viaOffsetM: expect.closeTo(250, -1) },
  });
});

test.each(['_ibE_ibE', '????', '~~~~~~~~~?~~~~~~~~~???'])(
  'reports the line %s as off the roads',
  async polyline => {
    expect((await checkRoute({ polyline, viaOffsetM: 50 }, drawBypass())).violations).toEqual([
      { rule: 'roads_changed' },
    ]);
  },
);
