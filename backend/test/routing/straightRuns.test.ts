import { randomInt, randomLcg } from 'd3-random';
import { beforeAll, expect, test } from 'vitest';
import { IGNORE_NETWORK, Router } from '../../src/routing/index.ts';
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

test.each([false, true])('runs leave the cost of a route as it is, with isLong %s', isLong => {
  const terms = createTerms(graph);
  terms.profile = { ...terms.profile, topSpeedKmh: TOP_SPEED_KMH, isLong };
  const routerWithRuns = new Router(graph);
  const routerWithoutRuns = new Router(graph);
  routerWithoutRuns.buffers.runFinder.findRun = () => 0;
  const pickEdge = randomInt.source(randomLcg(5))(graph.edgeCount);
  const trips = Array.from({ length: 100 }, () => createStops(pickEdge(), pickEdge()));
  const getCosts = router =>
    trips.map(stops => router.createSearch(stops, terms, IGNORE_NETWORK).findBestRoute()?.cost);
  expect(getCosts(routerWithRuns)).toEqual(getCosts(routerWithoutRuns));
});
