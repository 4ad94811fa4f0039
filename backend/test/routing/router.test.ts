import { randomInt, randomLcg } from 'd3-random';
import { beforeAll, expect, test } from 'vitest';
import {
  FEWEST_OFF_NETWORK_METERS,
  IGNORE_NETWORK,
  PREFER_NETWORK,
  Router,
  ZERO_POTENTIAL,
} from '../../src/routing/index.ts';
import { createStops, createTerms, importGridGraph } from './gridGraph.ts';

let graph;

beforeAll(async () => {
  graph = await importGridGraph();
});

test.each([
  ['ignoring the network', IGNORE_NETWORK, 90, 1.02],
  ['preferring the network', PREFER_NETWORK, 90, 1.02],
  ['on trips of hours, where it defers turns', PREFER_NETWORK, 5, 1.02],
  ['for the fewest off-network meters', FEWEST_OFF_NETWORK_METERS, 90, 1.0001],
])(
  'finds routes as cheap as Dijkstra’s algorithm does, %s',
  (_, objective, topSpeedKmh, maxRatio) => {
    const pickEdge = randomInt.source(randomLcg(11))(graph.edgeCount);
    const terms = createTerms(
      graph,
      Array.from({ length: 150 }, () => 2 * pickEdge()),
    );
    terms.profile = { ...terms.profile, topSpeedKmh };
    const routers = [
      new Router(graph),
      new Router(graph, { createPotential: () => ZERO_POTENTIAL }),
    ];
    for (let tripIndex = 0; tripIndex < 40; tripIndex++) {
      const stops = createStops(pickEdge(), pickEdge(), tripIndex % 4 === 0 ? pickEdge() : null);
      const [cost, dijkstraCost] = routers.map(
        router => router.createSearch(stops, terms, objective).findBestRoute()?.cost ?? Infinity,
      );
      expect(cost).toBeLessThanOrEqual(maxRatio * dijkstraCost);
    }
  },
);

test('does not flood the graph when closures cut it in two', () => {
  const isSouthern = node => graph.nodeLatE5[node] < -3_795_000;
  const crossings = [...graph.headNode.keys()].filter(
    edge => isSouthern(graph.headNode[edge]) !== isSouthern(graph.headNode[edge ^ 1]),
  );
  const search = new Router(graph).createSearch(
    createStops(0, graph.edgeCount - 1),
    createTerms(graph, crossings),
    IGNORE_NETWORK,
  );
  expect(search.findBestRoute()).toBeNull();
  expect(search.lastSearch.labels.length).toBeLessThan(10);
});
