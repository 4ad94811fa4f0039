import { randomInt, randomLcg } from 'd3-random';
import { beforeAll, expect, test } from 'vitest';
import {
  IGNORE_NETWORK,
  PREFER_NETWORK,
  Router,
  STRONGLY_PREFER_NETWORK,
} from '../../src/routing/index.ts';
import { customizeBatches } from '../../src/routing/metrics/customization.ts';
import { getMetricByteLength } from '../../src/routing/metrics/metric.ts';
import { createStops, createTerms, importGridGraph } from './gridGraph.ts';

let graph;

beforeAll(async () => {
  graph = await importGridGraph();
});

function getMetric(router, closedEdges, objective = PREFER_NETWORK) {
  return router.createSearch(createStops(0, 1), createTerms(graph, closedEdges), objective).metric;
}

/** Too many closures for a patch of another metric. */
function listManyEdges(firstEdge) {
  return Array.from({ length: 100 }, (_, index) => firstEdge + index);
}

function createRouterWithCapacity(metricCount) {
  return new Router(graph, { metricCacheBytes: (metricCount + 0.5) * getMetricByteLength(graph) });
}

test('shares one metric between rules that differ in a few edges', () => {
  const router = new Router(graph);
  expect(getMetric(router, [8])).toBe(getMetric(router, [400, 900]));
});

test('builds another metric for rules that differ in many edges', () => {
  const router = new Router(graph);
  expect(getMetric(router, [8])).not.toBe(getMetric(router, listManyEdges(0)));
});

test.each([
  ['with room for every metric', 10_000_000],
  ['with room for two metrics and a few patches', 400_000],
  ['with no room for a patch', 100],
])('gives any sequence of rules the costs that a new router builds, %s', (_, metricCacheBytes) => {
  const pickIndex = randomInt.source(randomLcg(3));
  const closures = [
    [],
    [8],
    [8, 400],
    [400, 900, 901],
    [1700],
    listManyEdges(0),
    listManyEdges(1),
    listManyEdges(500),
  ];
  const expectedCosts = closures.map(edges => getMetric(new Router(graph), edges).allCosts);
  const router = new Router(graph, { metricCacheBytes });
  const sequence = Array.from({ length: 100 }, pickIndex(closures.length));
  const hasWrongCosts = index =>
    getMetric(router, closures[index]).allCosts.some(
      (cost, entry) => cost !== expectedCosts[index][entry],
    );
  expect(sequence.filter(hasWrongCosts)).toEqual([]);
});

test('updates a metric for a road that joins the network', () => {
  const terms = createTerms(graph);
  terms.rules.offNetworkM[3] = 0;
  terms.rules.networkKey = 'with edge 3';
  const getCosts = router =>
    router.createSearch(createStops(0, 1), terms, PREFER_NETWORK).metric.allCosts;
  const usedRouter = new Router(graph);
  getMetric(usedRouter, []);
  expect(getCosts(usedRouter)).toEqual(getCosts(new Router(graph)));
});

test('reuses the memory of the least recently used metric at its byte limit', () => {
  const router = createRouterWithCapacity(2);
  const [oldest, , newest] = [0, 200, 400].map(edge => getMetric(router, listManyEdges(edge)));
  expect(newest).toBe(oldest);
});

test('evicts a metric that few requests need before an older one that all need', () => {
  const router = createRouterWithCapacity(2);
  getMetric(router, [], IGNORE_NETWORK);
  const fallback = getMetric(router, [], STRONGLY_PREFER_NETWORK);
  expect(getMetric(router, [], PREFER_NETWORK)).toBe(fallback);
});

test('keeps a metric that is larger than its byte limit', () => {
  const router = new Router(graph, { metricCacheBytes: 1000 });
  expect(getMetric(router, [8])).toBe(getMetric(router, [8]));
});

test.each([
  ['used', [8], 10],
  ['patched', [8, 400], 10],
  ['evicted', listManyEdges(500), 2],
])('gives the right costs when a prefetched metric is %s', (_, closedEdges, capacity) => {
  const router = createRouterWithCapacity(capacity);
  router.prefetchMetric(createTerms(graph, [8]), PREFER_NETWORK);
  router.prefetchMetric(createTerms(graph), IGNORE_NETWORK);
  expect(getMetric(router, closedEdges).allCosts).toEqual(
    getMetric(new Router(graph), closedEdges).allCosts,
  );
});

test('leaves a late helper no batch of a prefetched metric whose memory is reused', () => {
  const customizations = [];
  const postCustomization = customization => customizations.push(customization);
  const metricHelpers = { startThreads() {}, postCustomization };
  const router = new Router(graph, { metricCacheBytes: 1000, metricHelpers });
  router.prefetchMetric(createTerms(graph, [8]), PREFER_NETWORK);
  router.prefetchMetric(createTerms(graph), IGNORE_NETWORK);
  const { allCosts } = getMetric(router, listManyEdges(500));
  allCosts.fill(-1);
  customizeBatches(customizations[0]);
  expect(new Set(allCosts)).toEqual(new Set([-1]));
});
