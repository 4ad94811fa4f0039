import { once } from 'node:events';
import { beforeAll, expect, test, vi } from 'vitest';
import { buildBundles, THREAD_ENTRY_NAMES } from '../../build.js';
import {
  createCustomization,
  finishCustomization,
} from '../../src/routing/metrics/customization.ts';
import { allocateMetric, customizeRanks } from '../../src/routing/metrics/metric.ts';
import { MetricHelperThreads } from '../../src/workers/metricHelperThreads.ts';
import { createRandomGraph } from '../support/randomGraph.ts';

const THREAD_START_TIMEOUT_MS = 20_000;
const { graph, random } = createRandomGraph(1, 40);
const edgeCosts = Float32Array.from(graph.headNode, () => 100 * random());

function createMetric() {
  const metric = allocateMetric(graph);
  metric.edgeCosts.set(edgeCosts);
  return metric;
}

/** Against one pass over all the ranks in order. */
function countWrongCosts({ allCosts }) {
  const expected = createMetric();
  customizeRanks(expected, graph.hierarchy.nodeRank.toSorted());
  return allCosts.filter((cost, index) => cost !== expected.allCosts[index]).length;
}

function startCustomization() {
  const helpers = new MetricHelperThreads(2);
  const customization = createCustomization(createMetric());
  helpers.startThreads();
  helpers.postCustomization(customization);
  return { helpers, customization };
}

beforeAll(() => buildBundles(THREAD_ENTRY_NAMES));

test('helpers build every batch of a metric that its owner has left waiting', async () => {
  const { customization } = startCustomization();
  const { counters, batches, metric } = customization;
  await vi.waitUntil(
    () => counters.every(count => count >= batches.lastBatch),
    THREAD_START_TIMEOUT_MS,
  );
  finishCustomization(customization);
  expect(countWrongCosts(metric)).toBe(0);
});

test('the owner of a metric shares its batches with helpers that are at work', () => {
  const { customization } = startCustomization();
  expect(Atomics.wait(customization.counters, 1, 0, THREAD_START_TIMEOUT_MS)).not.toBe('timed-out');
  finishCustomization(customization);
  expect(countWrongCosts(customization.metric)).toBe(0);
});

test('helpers that start late exit without touching a finished metric', async () => {
  const { helpers, customization } = startCustomization();
  finishCustomization(customization);
  customization.metric.allCosts.fill(-1);
  await Promise.all(helpers.threads.map(thread => once(thread, 'exit')));
  expect(new Set(customization.metric.allCosts)).toEqual(new Set([-1]));
});
