import { randomInt, randomLcg } from 'd3-random';
import { beforeAll, expect, test, vi } from 'vitest';
import { IGNORE_NETWORK, PREFER_NETWORK, Router } from '../../src/routing/index.ts';
import { HierarchyPotential } from '../../src/routing/metrics/HierarchyPotential.ts';
import { StraightRunFinder } from '../../src/routing/search/StraightRunFinder.ts';
import { createStops, createTerms, importGridGraph } from './gridGraph.ts';

/** Slow enough for a trip across the grid to count as far from its goal. */
const TOP_SPEED_KMH = 2;
/** Boarding is a straight move that has a turn cost. */
const FERRY_TAGS = { route: 'ferry', hgv: 'yes' };

let graph;

beforeAll(async () => {
  graph = await importGridGraph({ turnBanShare: 0.1, extraWayTags: [FERRY_TAGS] });
});

test('finds only runs that a cheapest way to the goal follows', () => {
  const { metric } = new Router(graph).createSearch(
    createStops(0, 1),
    createTerms(graph),
    IGNORE_NETWORK,
  );
  const potential = new HierarchyPotential(graph.hierarchy);
  const finder = new StraightRunFinder(graph);
  const getRemainingCost = edge => potential.getCost(graph.headNode[edge]);
  const excessCosts = [];
  for (const from of graph.headNode.keys()) {
    potential.setSeeds(metric, { nodes: [from % graph.nodeCount], costs: [0] }, 'to_seeds');
    const run = finder.edges.subarray(0, finder.findRun(from, metric.edgeCosts, potential));
    if (run.length > 0 && getRemainingCost(from) < Infinity) {
      const runCost = run.reduce((total, edge) => total + metric.edgeCosts[edge], 0);
      excessCosts.push(runCost + getRemainingCost(run.at(-1)) - getRemainingCost(from));
    }
  }
  expect(excessCosts.length).toBeGreaterThan(100);
  expect(Math.max(...excessCosts)).toBeLessThanOrEqual(0.1);
});

test.each([
  ['a truck', { objective: IGNORE_NETWORK }],
  ['a long vehicle', { objective: IGNORE_NETWORK, isLong: true }],
  ['a trip with allowances', { objective: PREFER_NETWORK }],
  ['a trip with a via point', { objective: PREFER_NETWORK, hasVia: true }],
])('runs do not change the cost for %s', (_, { objective, isLong = false, hasVia = false }) => {
  const terms = createTerms(graph);
  terms.profile = { ...terms.profile, topSpeedKmh: TOP_SPEED_KMH, isLong };
  const routerWithRuns = new Router(graph);
  const routerWithoutRuns = new Router(graph);
  const findRun = vi.spyOn(routerWithRuns.buffers.runFinder, 'findRun');
  routerWithoutRuns.buffers.runFinder.findRun = () => 0;
  const pickEdge = randomInt.source(randomLcg(5))(graph.edgeCount);
  const trips = Array.from({ length: 100 }, () =>
    createStops(pickEdge(), pickEdge(), hasVia ? pickEdge() : null),
  );
  const getCosts = router =>
    trips.map(stops => router.createSearch(stops, terms, objective).findBestRoute()?.cost);
  expect(getCosts(routerWithRuns)).toEqual(getCosts(routerWithoutRuns));
  expect(findRun.mock.results.some(({ value: edgeCount }) => edgeCount > 0)).toBe(true);
});
