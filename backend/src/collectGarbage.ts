import { Session } from 'node:inspector/promises';

/**
 * Runs a full garbage collection in this thread. Call it after dropping a graph: V8 does not count
 * shared memory toward its next collection, so it would keep the graph and its metrics indefinitely.
 */
export async function collectGarbage(): Promise<void> {
  const session = new Session();
  session.connect();
  await session.post('HeapProfiler.collectGarbage');
  session.disconnect();
}
