import { Piscina } from 'piscina';
import { RequestError } from '../errors.ts';

/** Under a limit of 2 GiB or more, V8 lets a heap grow to four times its live size. */
const MAX_WORKER_HEAP_MB = 2000;

export interface ThreadPoolOptions {
  entryUrl: URL;
  workerData: object;
  workerCount: number;
  /** Tasks that may wait for a worker. */
  queueLimit: number;
  /** Includes the wait. A worker that is still running the task is terminated and replaced. */
  taskTimeoutMs: number;
}

/** A fixed number of threads. A full queue and a lost worker both become a 503. */
export class ThreadPool<Message, Outcome> {
  private readonly piscina: Piscina<Message, Outcome>;
  private readonly pendingTasks = new Set<AbortController>();

  constructor(readonly options: ThreadPoolOptions) {
    this.piscina = new Piscina({
      filename: options.entryUrl.href,
      workerData: options.workerData,
      minThreads: options.workerCount,
      maxThreads: options.workerCount,
      execArgv: [],
      resourceLimits: { maxOldGenerationSizeMb: MAX_WORKER_HEAP_MB },
      // The default blocks an idle worker's event loop, which its database connection needs.
      atomics: 'disabled',
      recordTiming: false,
    });
    // Piscina replaces a worker that dies, but not one that fails to start.
    this.piscina.on('error', (error: Error) => {
      if (this.piscina.threads.length === 0) {
        this.pendingTasks.forEach(controller => controller.abort(error));
      }
    });
  }

  async runTask(message: Message): Promise<Outcome> {
    const { workerCount, queueLimit, taskTimeoutMs } = this.options;
    if (this.pendingTasks.size >= workerCount + queueLimit) {
      const body = { code: 'server_busy', message: 'The server is busy. Try again in a moment.' };
      throw new RequestError(503, body, { retryAfterS: 1 });
    }
    const controller = new AbortController();
    const timeout = setTimeout(() => controller.abort(), taskTimeoutMs);
    this.pendingTasks.add(controller);
    try {
      return await this.piscina.run(message, { signal: controller.signal });
    } catch (cause) {
      const body = { code: 'worker_lost', message: 'The calculation was interrupted. Try again.' };
      throw new RequestError(503, body, { retryAfterS: 1, cause });
    } finally {
      this.pendingTasks.delete(controller);
      clearTimeout(timeout);
    }
  }

  close(): Promise<void> {
    return this.piscina.destroy();
  }
}
