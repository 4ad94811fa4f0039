import { traceResponseSchema } from '@spanwise/core';
import { expect, test } from 'vitest';
import { createDrawnPlanner, listNodeNames } from '../support/drawnTrip.ts';
import { BYPASS_PATH, DIRECT_PATH, drawBypass } from './maps.ts';

const LONG_BYPASS = { ...drawBypass(), cellM: [1000, 3000] };

async function traceCorridor(pointNames, options = {}) {
  const { planner, terms, points } = await createDrawnPlanner(LONG_BYPASS, {
    segments: [],
    ...options,
  });
  const response = traceResponseSchema.parse(
    planner.traceCorridor(
      terms,
      [...pointNames].map(name => points[name]),
    ),
  );
  return {
    ...response,
    path: response.corridor && listNodeNames(points, response.corridor.polyline),
  };
}

test('ignores the network share', async () => {
  expect((await traceCorridor('12')).path).toBe(DIRECT_PATH);
});

test('passes every point in order', async () => {
  expect((await traceCorridor('1U4V2')).path).toBe(BYPASS_PATH);
});

test('lists the roads with their spans', async () => {
  const { corridor } = await traceCorridor('142');
  expect(corridor.roads.map(({ name, endM }) => [name, Math.round(endM / 1000)])).toEqual([
    ['OPQ Road', 2],
    ['PUVS Road', 27],
    ['RST Road', 29],
  ]);
});

test('goes round a closed structure', async () => {
  expect((await traceCorridor('12', { structures: [{ at: 3, restricted: true }] })).path).toBe(
    BYPASS_PATH,
  );
});

test('lists the blocking structures when every way is closed', async () => {
  const structures = [3, 4].map(at => ({ at, restricted: true }));
  expect(await traceCorridor('12', { structures })).toMatchObject({
    corridor: null,
    blockingStructures: [{ id: '3' }, { id: '4' }],
  });
});

test('names the point that is far from any road', async () => {
  const { planner, terms, points } = await createDrawnPlanner(LONG_BYPASS);
  expect(() => planner.traceCorridor(terms, [points[1], { lat: -40, lon: 172 }])).toThrow(
    expect.objectContaining({ field: 'points.1' }),
  );
});
