/**
 * Customizes a whole metric, with the help of other threads where there are any. Every thread claims
 * one batch of ranks after another, so a helper that starts late or fails only costs time.
 */
import { createSharedArray } from '../../sharedArray.ts';
import { getRankBatches, TOP_BATCH, type RankBatches } from './eliminationTree.ts';
import { allocateMetric, customizeRanks, type Metric } from './metric.ts';

const Counter = { ClaimedBatches: 0, FinishedBatches: 1 } as const;
/** A batch takes milliseconds, so a helper that needs this long has died or stalled. */
const BATCH_TIMEOUT_MS = 2000;

/** Can be posted to another thread, which then writes to the same memory. */
export interface Customization {
  metric: Metric;
  batches: RankBatches;
  /** By `Counter`. The top batch is not counted. */
  counters: Int32Array;
}

export interface MetricHelpers {
  /** Lets the threads load while the edge costs of a metric are computed. */
  startThreads(): void;
  /** Has each thread call `customizeBatches`, and returns without waiting. */
  postCustomization(customization: Customization): void;
}

export const NO_METRIC_HELPERS: MetricHelpers = { startThreads() {}, postCustomization() {} };

function customizeBatch({ metric, batches }: Customization, batch: number): void {
  const { ranks, firstRank } = batches;
  customizeRanks(metric, ranks.subarray(firstRank[batch], firstRank[batch + 1]));
}

/** Returns false if no batch finishes for `BATCH_TIMEOUT_MS`. */
function waitForBatches({ batches, counters }: Customization): boolean {
  let finishedCount = Atomics.load(counters, Counter.FinishedBatches);
  while (finishedCount < batches.lastBatch) {
    const outcome = Atomics.wait(
      counters,
      Counter.FinishedBatches,
      finishedCount,
      BATCH_TIMEOUT_MS,
    );
    if (outcome === 'timed-out') {
      return false;
    }
    finishedCount = Atomics.load(counters, Counter.FinishedBatches);
  }
  return true;
}

/** `metric` must have its edge costs, and nothing else may use it until `finishCustomization`. */
export function createCustomization(metric: Metric): Customization {
  const counters = createSharedArray(Int32Array, Object.keys(Counter).length);
  return { metric, batches: getRankBatches(metric.hierarchy), counters };
}

/** Returns when every batch is claimed. Other threads may still be working on theirs. */
export function customizeBatches(customization: Customization): void {
  const { batches, counters } = customization;
  const claimBatch = () => 1 + Atomics.add(counters, Counter.ClaimedBatches, 1);
  for (let batch = claimBatch(); batch <= batches.lastBatch; batch = claimBatch()) {
    customizeBatch(customization, batch);
    Atomics.add(counters, Counter.FinishedBatches, 1);
    Atomics.notify(counters, Counter.FinishedBatches);
  }
}

/** Returns the finished metric. Only the thread that created the customization calls this. */
export function finishCustomization(customization: Customization): Metric {
  const { metric } = customization;
  customizeBatches(customization);
  if (waitForBatches(customization)) {
    customizeBatch(customization, TOP_BATCH);
    return metric;
  }
  // A stalled helper may still write to `metric`, so this thread starts again alone, in new memory.
  const replacement = allocateMetric(metric);
  replacement.edgeCosts.set(metric.edgeCosts);
  return finishCustomization(createCustomization(replacement));
}
