import { availableParallelism } from 'node:os';
import { Worker } from 'node:worker_threads';
import type { RoadGraph } from '../roads/index.ts';
import type { Customization, MetricHelpers } from '../routing/index.ts';
import type { HelperMessage } from './metricHelper.ts';

/** Built from metricHelper.ts by backend/build.js. */
const HELPER_BUNDLE_URL = new URL('../../dist/workers/metricHelper.js', import.meta.url);
const MAX_HELPER_COUNT = 3;
/** About 50 ms of work, which is what a thread takes to start and to optimize its code. */
const MIN_ARCS_PER_HELPER = 600_000;

export function getMetricHelperCount({ hierarchy }: RoadGraph): number {
  const usefulCount = Math.floor(hierarchy.arcHead.length / MIN_ARCS_PER_HELPER);
  return Math.min(MAX_HELPER_COUNT, availableParallelism() - 1, usefulCount);
}

/** A thread that fails to load claims no batch, so the calculation goes on without it. */
function startThread(): Worker {
  return new Worker(HELPER_BUNDLE_URL, { execArgv: [] }).on('error', error =>
    process.emitWarning(error),
  );
}

/**
 * The threads end with the calculation that started them. An idle one would never collect its
 * garbage, and so would keep a replaced graph in memory.
 */
export class MetricHelperThreads implements MetricHelpers {
  private threads: Worker[] | null = null;

  constructor(private readonly threadCount: number) {}

  startThreads(): void {
    if (!this.threads) {
      this.threads = Array.from({ length: this.threadCount }, startThread);
      setImmediate(() => this.stopThreads());
    }
  }

  postCustomization(customization: Customization): void {
    this.postMessage(customization);
  }

  /** Not by `terminate`, because a thread must finish each batch that it has claimed. */
  private stopThreads(): void {
    this.postMessage('exit');
    this.threads = null;
  }

  private postMessage(message: HelperMessage): void {
    this.threads?.forEach(thread => thread.postMessage(message));
  }
}
