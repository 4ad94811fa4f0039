import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { expect, test } from 'vitest';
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
