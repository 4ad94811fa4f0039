import type { RegionVersion } from '../db/regionVersions.ts';
import { RequestError } from '../errors.ts';
import type { GraphStore } from '../graphStore.ts';
import type { Settings } from '../settings.ts';
import type { TaskInput, TaskMessage, TaskName, TaskOutcome, WorkerSettings } from './protocol.ts';
import { ThreadPool } from './threadPool.ts';

/** Built from worker.ts by backend/build.js. */
const WORKER_BUNDLE_URL = new URL('../../dist/workers/worker.js', import.meta.url);
const TASK_TIMEOUT_MS = 120_000;

export type WorkerThreads = ThreadPool<TaskMessage, TaskOutcome>;

export function startWorkerThreads(settings: Settings): WorkerThreads {
  const workerData: WorkerSettings = {
    databaseUrl: settings.databaseUrl,
    metricCacheBytes: Math.floor(settings.metricCacheBytes / settings.workerCount),
  };
  return new ThreadPool({
    entryUrl: WORKER_BUNDLE_URL,
    workerData,
    workerCount: settings.workerCount,
    queueLimit: settings.workerQueueLimit,
    taskTimeoutMs: TASK_TIMEOUT_MS,
  });
}

/** Runs the CPU-bound tasks of `tasks.ts` off the HTTP thread. */
export class WorkerPool {
  constructor(
    private readonly threads: WorkerThreads,
    private readonly graphs: GraphStore,
  ) {}

  /** Returns the task's result as JSON. */
  runTask<Name extends TaskName>(name: Name, input: TaskInput<Name>): Promise<string> {
    return this.sendMessage({ name, input });
  }

  /** Each step sends one task for each worker. While all are idle, each of them receives one. */
  async preloadRegion(version: RegionVersion): Promise<void> {
    const attachment = { version, graph: await this.graphs.getGraph(version) };
    const { region } = version;
    const count = this.threads.options.workerCount;
    const partitionsJson = await Promise.all(
      Array.from({ length: count }, (_, index) => {
        const input = { region, partition: { index, count } };
        return this.sendMessage({ name: 'matchNetworkPartition', input, attachment });
      }),
    );
    await Promise.all(
      partitionsJson.map(() => this.runTask('addNetworkPartitions', { region, partitionsJson })),
    );
  }

  private async sendMessage(message: TaskMessage): Promise<string> {
    const outcome = await this.threads.runTask(message);
    switch (outcome.type) {
      case 'completed':
        return outcome.json;
      case 'needs_graph': {
        const graph = await this.graphs.getGraph(outcome.version);
        return this.sendMessage({ ...message, attachment: { version: outcome.version, graph } });
      }
      case 'refused':
        throw new RequestError(outcome.status, outcome.body, { retryAfterS: outcome.retryAfterS });
      case 'failed':
        throw new Error(`Task ${message.name} failed`, { cause: outcome.error });
    }
  }
}
