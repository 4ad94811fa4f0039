import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { GraphStore } from '../../src/graphStore.ts';
import { WorkerCache } from '../../src/workers/workerCache.ts';
import { importGridGraph } from '../routing/gridGraph.ts';

test('a worker frees the caches of a replaced graph before it uses the new one', async () => {
  const graph = await importGridGraph();
  const cache = new WorkerCache({ metricCacheBytes: 1000 });
  const oldVersion = { region: 'NZ', graphFileName: 'old' };
  await cache.addGraph({ graph, version: oldVersion });
  const oldRegionCache = new WeakRef(cache.getRegionCache(oldVersion));
  // A WeakRef keeps its target alive until the current job ends.
  await yieldToEventLoop();
  await cache.addGraph({ graph, version: { region: 'NZ', graphFileName: 'new' } });
  expect(oldRegionCache.deref()).toBeUndefined();
});

test('a worker keeps the caches of the graph that is current', async () => {
  const cache = new WorkerCache({ metricCacheBytes: 1000 });
  const version = { region: 'NZ', graphFileName: 'new' };
  await cache.addGraph({ graph: await importGridGraph(), version });
  const regionCache = cache.getRegionCache(version);
  await cache.releaseReplacedGraph(version);
  expect(cache.getRegionCache(version)).toBe(regionCache);
});

test('the store reads a new graph only after the workers have released the old one', async () => {
  const events = [];
  const store = new GraphStore('', null, async () => {
    await yieldToEventLoop();
    events.push('release');
  });
  store.readGraph = async (_, fileName) => events.push(`read ${fileName}`);
  await store.getGraph({ region: 'NZ', graphFileName: 'old' });
  await store.getGraph({ region: 'NZ', graphFileName: 'new' });
  expect(events).toEqual(['read old', 'release', 'read new']);
});
