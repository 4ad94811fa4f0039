import { offsetPoint } from '@spanwise/core';
import { beforeAll, expect, test } from 'vitest';
import { SearchLimitError } from '../../src/planning/index.ts';
import { assertSearchComplete } from '../../src/planning/searchLimits.ts';
import { findEdgesNear } from '../../src/roads/index.ts';
import {
  getUnrestrictedRules,
  IGNORE_NETWORK,
  Router,
  ZERO_POTENTIAL,
} from '../../src/routing/index.ts';
import { importOsmData } from '../support/drawnMap.ts';

/** Large enough that a search of the whole grid needs a restart. */
const SIDE_LENGTH = 95;
const PROFILE = { topSpeedKmh: 90, isLong: false, isWide: false, hasLowClearance: false };

let graph;
let stops;

beforeAll(async () => {
  const nodes = Array.from({ length: SIDE_LENGTH ** 2 }, (_, index) => ({
    id: index + 1,
    ...offsetPoint(
      { lat: -38, lon: 175 },
      100 * (index % SIDE_LENGTH),
      100 * Math.floor(index / SIDE_LENGTH),
    ),
  }));
  const indexes = [...Array(SIDE_LENGTH).keys()];
  const ways = indexes
    .flatMap(line => [
      indexes.map(step => line * SIDE_LENGTH + step + 1),
      indexes.map(step => step * SIDE_LENGTH + line + 1),
    ])
    .map((nodeIds, index) => ({ id: index + 1, nodeIds, tags: { highway: 'tertiary' } }));
  ({ graph } = await importOsmData({ nodes, ways }));
  const [origin, destination] = [nodes[0], nodes.at(-1)].map(corner => [
    { directedEdge: 2 * findEdgesNear(graph, corner, 10)[0].edge, offsetM: 50, snapCost: 0 },
  ]);
  stops = { origin, via: null, destination, allowsViaTurnBack: false };
});

/** Without a potential, the search floods the grid. */
function searchWithBudget(labelCount, via = null) {
  const router = new Router(graph, { createPotential: () => ZERO_POTENTIAL });
  const terms = { profile: PROFILE, turnBanMask: 0, rules: getUnrestrictedRules(graph) };
  router.setLabelBudget(labelCount);
  return {
    router,
    route: router.createSearch({ ...stops, via }, terms, IGNORE_NETWORK).findBestRoute(),
  };
}

test('restarts a large search, and finds its route within the budget', () => {
  expect(searchWithBudget(1_000_000).route).not.toBeNull();
});

test('restarts a large search through a via point, and finds both legs', () => {
  const via = [{ ...stops.destination[0], offsetM: 10 }];
  expect(searchWithBudget(1_000_000, via).route.legs).toHaveLength(2);
});

test('gives up when the budget is spent', () => {
  expect(searchWithBudget(1000).route).toBeNull();
});

test('reports a search that gave up as an error, and not as a missing route', () => {
  expect(() => assertSearchComplete(searchWithBudget(1000).router)).toThrow(SearchLimitError);
});
