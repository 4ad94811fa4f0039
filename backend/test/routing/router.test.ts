import { offsetPoint } from '@spanwise/core';
import { randomInt, randomLcg } from 'd3-random';
import { beforeAll, describe, expect, test } from 'vitest';
import { RuleFlag } from '../../src/restrictions/index.ts';
import {
  FEWEST_OFF_NETWORK_METERS,
  IGNORE_NETWORK,
  PREFER_NETWORK,
  Router,
  ZERO_POTENTIAL,
} from '../../src/routing/index.ts';
import { getMetricByteLength } from '../../src/routing/metrics/metric.ts';
import { importOsmData } from '../support/drawnMap.ts';

const SIDE_LENGTH = 30;
const PROFILE = { topSpeedKmh: 90, isLong: false, isWide: false, hasLowClearance: false };
const ROAD_TAGS = [
  { highway: 'primary' },
  { highway: 'tertiary' },
  { highway: 'residential' },
  { highway: 'secondary', oneway: 'yes' },
];

let graph;

beforeAll(async () => {
  const random = randomLcg(7);
  const pickIndex = randomInt.source(random)(ROAD_TAGS.length);
  const nodes = Array.from({ length: SIDE_LENGTH ** 2 }, (_, index) => ({
    id: index + 1,
    ...offsetPoint(
      { lat: -38, lon: 175 },
      400 * (index % SIDE_LENGTH) + 200 * random(),
      400 * Math.floor(index / SIDE_LENGTH) + 200 * random(),
    ),
  }));
  const ways = nodes
    .flatMap(({ id }) =>
      id % SIDE_LENGTH === 0
        ? [[id, id + SIDE_LENGTH]]
        : [
            [id, id + 1],
            [id, id + SIDE_LENGTH],
          ],
    )
    .filter(([, endId]) => endId <= nodes.length)
    .map((nodeIds, index) => ({ id: index + 1, nodeIds, tags: ROAD_TAGS[pickIndex()] }));
  ({ graph } = await importOsmData({ nodes, ways }));
});

/** Every third edge is off the network. */
function createTerms(closedEdges = []) {
  const flags = new Uint8Array(2 * graph.edgeCount);
  closedEdges.forEach(directedEdge => (flags[directedEdge] = RuleFlag.ClosedByLimit));
  const offNetworkM = graph.lengthM.map((lengthM, edge) => (edge % 3 === 0 ? lengthM : 0));
  const rules = {
    flags,
    flagsKey: closedEdges.join(),
    offNetworkM,
    networkKey: 'thirds',
    getSpanFlags: directedEdge => flags[directedEdge],
    getOffNetworkM: (directedEdge, fromM, toM) =>
      Math.min(offNetworkM[directedEdge >> 1], toM - fromM),
  };
  return { profile: PROFILE, turnBanMask: 0, rules };
}

function createStops(originEdge, destinationEdge, viaEdge = null) {
  const toPositions = edge => [{ directedEdge: 2 * edge, offsetM: 50, snapCost: 0 }];
  return {
    origin: toPositions(originEdge),
    via: viaEdge === null ? null : toPositions(viaEdge),
    destination: toPositions(destinationEdge),
    allowsViaTurnBack: false,
  };
}

test.each([
  ['ignoring the network', IGNORE_NETWORK, 1.02],
  ['preferring the network', PREFER_NETWORK, 1.02],
  ['for the fewest off-network meters', FEWEST_OFF_NETWORK_METERS, 1.0001],
])('finds routes as cheap as Dijkstra’s algorithm does, %s', (_, objective, maxRatio) => {
  const pickEdge = randomInt.source(randomLcg(11))(graph.edgeCount);
  const terms = createTerms(Array.from({ length: 150 }, () => 2 * pickEdge()));
  const routers = [new Router(graph), new Router(graph, { createPotential: () => ZERO_POTENTIAL })];
  for (let tripIndex = 0; tripIndex < 40; tripIndex++) {
    const stops = createStops(pickEdge(), pickEdge(), tripIndex % 4 === 0 ? pickEdge() : null);
    const [cost, dijkstraCost] = routers.map(
      router => router.createSearch(stops, terms, objective).findBestRoute()?.cost ?? Infinity,
    );
    expect(cost).toBeLessThanOrEqual(maxRatio * dijkstraCost);
  }
});

test('does not flood the graph when closures cut it in two', () => {
  const isSouthern = node => graph.nodeLatE5[node] < -3_795_000;
  const crossings = [...graph.headNode.keys()].filter(
    edge => isSouthern(graph.headNode[edge]) !== isSouthern(graph.headNode[edge ^ 1]),
  );
  const search = new Router(graph).createSearch(
    createStops(0, graph.edgeCount - 1),
    createTerms(crossings),
    IGNORE_NETWORK,
  );
  expect(search.findBestRoute()).toBeNull();
  expect(search.lastSearch.labels.length).toBeLessThan(10);
});

describe('the metric cache', () => {
  function getMetric(router, closedEdges, objective = PREFER_NETWORK) {
    return router.createSearch(createStops(0, 1), createTerms(closedEdges), objective).metric;
  }

  test('shares one metric between rules that close the same edges', () => {
    const router = new Router(graph);
    expect(getMetric(router, [8])).toBe(getMetric(router, [8]));
  });

  test('derives from a cached metric what a new router would build', () => {
    const router = new Router(graph);
    getMetric(router, [8]);
    expect(getMetric(router, [400, 900]).upwardCosts).toEqual(
      getMetric(new Router(graph), [400, 900]).upwardCosts,
    );
  });

  test('leaves a cached metric unchanged when it derives another', () => {
    const router = new Router(graph);
    const original = getMetric(router, []);
    getMetric(router, [8]);
    expect(original.edgeCosts[8]).toBeLessThan(Infinity);
  });

  test('reuses the memory of the least recently used metric at its byte limit', () => {
    const metricCacheBytes = 2 * getMetricByteLength(getMetric(new Router(graph), []));
    const router = new Router(graph, { metricCacheBytes });
    const [oldest, , newest] = [2, 4, 6].map(edge => getMetric(router, [edge]));
    expect(newest).toBe(oldest);
  });

  test('leaves none of an evicted metric’s costs in the memory that it reuses', () => {
    const router = new Router(graph, { metricCacheBytes: 1000 });
    [2, 4].forEach(edge => getMetric(router, [edge]));
    expect(getMetric(router, [6])).toEqual(getMetric(new Router(graph), [6]));
  });

  test('evicts a metric that it can derive again before one that it would have to build', () => {
    const metricCacheBytes = 2 * getMetricByteLength(getMetric(new Router(graph), []));
    const router = new Router(graph, { metricCacheBytes });
    const onlyOfItsObjective = getMetric(router, [], IGNORE_NETWORK);
    [2, 4, 6].forEach(edge => getMetric(router, [edge]));
    expect(getMetric(router, [], IGNORE_NETWORK)).toBe(onlyOfItsObjective);
  });

  test('keeps a metric that is larger than its byte limit', () => {
    const router = new Router(graph, { metricCacheBytes: 1000 });
    expect(getMetric(router, [8])).toBe(getMetric(router, [8]));
  });
});
