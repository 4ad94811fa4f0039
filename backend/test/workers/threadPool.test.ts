import { expect, it, onTestFinished } from 'vitest';
import { ThreadPool } from '../../src/workers/threadPool.ts';

function createPool(options = {}) {
  const pool = new ThreadPool({
    entryUrl: new URL('./testWorker.js', import.meta.url),
    workerData: {},
    workerCount: 1,
    queueLimit: 1,
    taskTimeoutMs: 600_000,
    ...options,
  });
  onTestFinished(() => pool.close());
  return pool;
}

/** A task that has the gate blocks its worker until the gate is opened. */
const createGate = () => new Int32Array(new SharedArrayBuffer(4));

function openGate(gate: Int32Array): void {
  Atomics.store(gate, 0, 1);
  Atomics.notify(gate, 0);
}

it('refuses a task with 503 while the queue is full, and finishes the accepted ones', async () => {
  const pool = createPool();
  const gate = createGate();
  const accepted = [pool.runTask({ gate }), pool.runTask({})];
  await expect(pool.runTask({})).rejects.toMatchObject({ status: 503, message: 'server_busy' });
  openGate(gate);
  await expect(Promise.all(accepted)).resolves.toHaveLength(2);
});

it('runs a queued task on a new worker when the running one dies', async () => {
  const pool = createPool();
  const firstThreadId = await pool.runTask({});
  const [crashed, queued] = [pool.runTask({ exitCode: 1 }), pool.runTask({})];
  await expect(crashed).rejects.toMatchObject({ status: 503, message: 'worker_lost' });
  expect(await queued).toBeGreaterThan(firstThreadId);
});

it('abandons a task that exceeds the timeout', async () => {
  const task = createPool({ taskTimeoutMs: 100 }).runTask({ gate: createGate() });
  await expect(task).rejects.toMatchObject({ status: 503, message: 'worker_lost' });
});

it('fails each task, and leaves none waiting, when no worker can start', async () => {
  const pool = createPool({ entryUrl: new URL('./missing.js', import.meta.url) });
  await expect(pool.runTask({})).rejects.toMatchObject({ status: 503 });
  await expect(pool.runTask({})).rejects.toMatchObject({ status: 503 });
});
