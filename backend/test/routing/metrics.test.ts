import { describe, expect, test } from 'vitest';
import {
  createCustomization,
  finishCustomization,
} from '../../src/routing/metrics/customization.ts';
import { HierarchyPotential } from '../../src/routing/metrics/HierarchyPotential.ts';
import { allocateMetric, revertMetric, updateMetric } from '../../src/routing/metrics/metric.ts';
import { createRandomGraph } from '../support/randomGraph.ts';

function pickCost(random) {
  return random() < 0.1 ? Infinity : Math.floor(100 * random());
}

function createMetric(graph, edgeCosts) {
  const metric = allocateMetric(graph);
  metric.edgeCosts.set(edgeCosts);
  finishCustomization(createCustomization(metric));
  return metric;
}

/** Dijkstra's algorithm on the plain edge list. */
function computeReferenceCosts({ nodeCount, headNode }, edgeCosts, seeds, direction) {
  const costs = Array(nodeCount).fill(Infinity);
  seeds.nodes.forEach((node, index) => (costs[node] = Math.min(costs[node], seeds.costs[index])));
  const unsettled = new Set(costs.keys());
  while (unsettled.size > 0) {
    const nearest = [...unsettled].reduce((best, node) =>
      costs[node] < costs[best] ? node : best,
    );
    unsettled.delete(nearest);
    headNode.forEach((head, edge) => {
      if (headNode[edge ^ 1] === nearest) {
        const edgeCost = edgeCosts[direction === 'from_seeds' ? edge : edge ^ 1];
        costs[head] = Math.min(costs[head], costs[nearest] + edgeCost);
      }
    });
  }
  return costs;
}

describe.each([1, 2, 3, 4, 5, 6, 7, 8])('a random graph with seed %i', seed => {
  test('has potentials that equal the costs of Dijkstra’s algorithm', () => {
    const { graph, random, pickNode } = createRandomGraph(seed);
    const metric = createMetric(
      graph,
      Float32Array.from(graph.headNode, () => pickCost(random)),
    );
    const potential = new HierarchyPotential(graph.hierarchy);
    for (const direction of ['to_seeds', 'from_seeds', 'to_seeds']) {
      const seeds = { nodes: [pickNode(), pickNode(), pickNode()], costs: [0, 40, 300] };
      potential.setSeeds(metric, seeds, direction);
      const expectedCosts = computeReferenceCosts(graph, metric.edgeCosts, seeds, direction);
      expect(expectedCosts.map((_, node) => potential.getCost(node))).toEqual(expectedCosts);
    }
  });

  test('has exact potentials up to their cost limit, and none too low beyond it', () => {
    const { graph, random, pickNode } = createRandomGraph(seed);
    const metric = createMetric(
      graph,
      Float32Array.from(graph.headNode, () => pickCost(random)),
    );
    const seeds = { nodes: [pickNode(), pickNode()], costs: [0, 40] };
    const maxCost = 120;
    const potential = new HierarchyPotential(graph.hierarchy);
    potential.setSeeds(metric, seeds, 'to_seeds', maxCost);
    const expectedCosts = computeReferenceCosts(graph, metric.edgeCosts, seeds, 'to_seeds');
    const limitCost = cost => Math.min(cost, maxCost + 1);
    expect(expectedCosts.map((_, node) => limitCost(potential.getCost(node)))).toEqual(
      expectedCosts.map(limitCost),
    );
  });

  test('has the same metric after partial updates as after a full customization', () => {
    const { graph, random } = createRandomGraph(seed);
    const metric = createMetric(
      graph,
      Float32Array.from(graph.headNode, () => pickCost(random)),
    );
    for (let changeCount = 1; changeCount <= 20; changeCount++) {
      const changes = Array.from({ length: changeCount }, () => [
        Math.floor(random() * graph.headNode.length),
        pickCost(random),
      ]);
      updateMetric(metric, new Map(changes), { indexes: [], previousCosts: [] });
      const expected = createMetric(graph, metric.edgeCosts.slice());
      expect([metric.upwardCosts, metric.downwardCosts]).toEqual([
        expected.upwardCosts,
        expected.downwardCosts,
      ]);
    }
  });

  test('has its original costs after its updates are reverted', () => {
    const { graph, random } = createRandomGraph(seed);
    const metric = createMetric(
      graph,
      Float32Array.from(graph.headNode, () => pickCost(random)),
    );
    const originalCosts = metric.allCosts.slice();
    const journal = { indexes: [], previousCosts: [] };
    for (let updateIndex = 0; updateIndex < 20; updateIndex++) {
      const edge = Math.floor(random() * graph.headNode.length);
      updateMetric(metric, new Map([[edge, pickCost(random)]]), journal);
    }
    revertMetric(metric, journal);
    expect(metric.allCosts).toEqual(originalCosts);
  });
});
