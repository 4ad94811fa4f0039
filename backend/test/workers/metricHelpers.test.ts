import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { beforeAll, expect, test, vi } from 'vitest';
import { buildBundles, THREAD_ENTRY_NAMES } from '../../build.js';
import {
  createCustomization,
  customizeBatches,
  finishCustomization,
} from '../../src/routing/metrics/customization.ts';
import { allocateMetric, customizeRanks } from '../../src/routing/metrics/metric.ts';
import { MetricHelperThreads } from '../../src/workers/metricHelperThreads.ts';
import { createRandomGraph } from '../support/randomGraph.ts';

const THREAD_START_TIMEOUT_MS = 20_000;
const CLAIMED_COUNTER = 0;
const FINISHED_COUNTER = 1;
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

test('the owner of a metric shares its batches with running helpers', () => {
  const { customization } = startCustomization();
  expect(
    Atomics.wait(customization.counters, FINISHED_COUNTER, 0, THREAD_START_TIMEOUT_MS),
  ).not.toBe('timed-out');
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

test('the owner waits for a batch that another thread has not finished', () => {
  const customization = createCustomization(createMetric());
  const { counters, batches } = customization;
  customizeBatches(customization);
  counters[FINISHED_COUNTER]--;
  const finishBatch = `const { workerData } = require('node:worker_threads');
    setTimeout(() => {
      Atomics.add(workerData, ${FINISHED_COUNTER}, 1);
      Atomics.notify(workerData, ${FINISHED_COUNTER});
    }, 200);`;
  new Worker(finishBatch, { eval: true, execArgv: [], workerData: counters });
  finishCustomization(customization);
  expect(counters[FINISHED_COUNTER]).toBe(batches.lastBatch);
});

test('the owner builds the metric in new memory when a helper never finishes its batch', () => {
  const customization = createCustomization(createMetric());
  customization.counters[CLAIMED_COUNTER]++;
  const metric = finishCustomization(customization);
  expect(metric.allCosts.buffer).not.toBe(customization.metric.allCosts.buffer);
  expect(countWrongCosts(metric)).toBe(0);
});
