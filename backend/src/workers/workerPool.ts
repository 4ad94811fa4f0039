import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { RegionVersion } from '../db/regionVersions.ts';
import { RequestError } from '../errors.ts';
import type { GraphStore } from '../graphStore.ts';
import type { Settings } from '../settings.ts';
import { getGraphTables } from './graphTables.ts';
import type {
  GraphAttachment,
  TaskInput,
  TaskMessage,
  TaskName,
  TaskOutcome,
  WorkerSettings,
} from './protocol.ts';
import { ThreadPool } from './threadPool.ts';

/** Built from worker.ts by backend/build.js. */
const WORKER_BUNDLE_URL = new URL('../../dist/workers/worker.js', import.meta.url);
const TASK_TIMEOUT_MS = 120_000;

/** Runs the CPU-bound tasks of `tasks.ts` off the HTTP thread. */
export class WorkerPool {
  private readonly threads: ThreadPool<TaskMessage, TaskOutcome>;

  constructor(
    settings: Settings,
    private readonly graphs: GraphStore,
  ) {
    const workerData: WorkerSettings = {
      databaseUrl: settings.databaseUrl,
      metricCacheBytes: Math.floor(settings.metricCacheBytes / settings.workerCount),
    };
    this.threads = new ThreadPool({
      entryUrl: WORKER_BUNDLE_URL,
      workerData,
      workerCount: settings.workerCount,
      queueLimit: settings.workerQueueLimit,
      taskTimeoutMs: TASK_TIMEOUT_MS,
    });
  }

  /** Returns the task's result as JSON. */
  runTask<Name extends TaskName>(name: Name, input: TaskInput<Name>): Promise<string> {
    return this.sendMessage({ name, input });
  }

  /** Blocks this thread while the workers load, so call it only before the server listens. */
  async preloadRegion(attachment: GraphAttachment): Promise<void> {
    const { version, graph } = attachment;
    const [, tables] = await Promise.all([
      this.broadcastMessage({ name: 'preloadRegion', input: version.region, attachment }),
      // Yields first, so that the tasks are posted before this thread blocks.
      yieldToEventLoop().then(() => getGraphTables(graph)),
    ]);
    await this.broadcastMessage({ name: 'storeGraphTables', input: { version, tables } });
  }

  /** A failure is harmless: a worker that misses this frees the graph when it gets the new one. */
  async releaseReplacedGraph(version: RegionVersion): Promise<void> {
    await this.broadcastMessage({ name: 'releaseReplacedGraph', input: version }).catch(() => {});
  }

  close(): Promise<void> {
    return this.threads.close();
  }

  /** Sends one task for each worker. While all are idle, each of them receives one. */
  private async broadcastMessage(message: TaskMessage): Promise<void> {
    const { workerCount } = this.threads.options;
    await Promise.all(Array.from({ length: workerCount }, () => this.sendMessage(message)));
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
