/** A patch holds the few costs in which one variant of a metric differs from its first state. */
import { revertMetric, type CostJournal, type Metric } from './metric.ts';

export interface MetricPatch {
  /** Into `Metric.allCosts`, without repeats. */
  indexes: Int32Array;
  /** The costs of the first state while the patch is applied, and the patched costs while it is not. */
  inactiveCosts: Float32Array;
}

export const EMPTY_PATCH: MetricPatch = {
  indexes: new Int32Array(),
  inactiveCosts: new Float32Array(),
};

/** `journal` must hold every change since the first state of `metric`. The patch is left applied. */
export function createPatch(metric: Metric, journal: CostJournal): MetricPatch {
  const { allCosts } = metric;
  const currentCosts = journal.indexes.map(index => allCosts[index]);
  revertMetric(metric, journal);
  const indexes: number[] = [];
  const originalCosts: number[] = [];
  // Restoring each cost makes a repeated index compare equal, so the patch lists it once.
  journal.indexes.forEach((index, entry) => {
    if (allCosts[index] !== currentCosts[entry]) {
      indexes.push(index);
      originalCosts.push(allCosts[index]);
      allCosts[index] = currentCosts[entry];
    }
  });
  return { indexes: new Int32Array(indexes), inactiveCosts: new Float32Array(originalCosts) };
}

/**
 * Sets an applied patch to its unapplied state, but leaves its costs in the metric. Returns a journal
 * that has them as its first changes.
 */
export function detachPatch(
  { allCosts }: Metric,
  { indexes, inactiveCosts }: MetricPatch,
): CostJournal {
  const journal: CostJournal = { indexes: [], previousCosts: [] };
  for (let entry = 0; entry < indexes.length; entry++) {
    journal.indexes.push(indexes[entry]);
    journal.previousCosts.push(inactiveCosts[entry]);
    inactiveCosts[entry] = allCosts[indexes[entry]];
  }
  return journal;
}

/** Applies the patch to a metric in its first state, or reverts it if it is applied. */
export function togglePatch({ allCosts }: Metric, { indexes, inactiveCosts }: MetricPatch): void {
  for (let entry = 0; entry < indexes.length; entry++) {
    const cost = allCosts[indexes[entry]];
    allCosts[indexes[entry]] = inactiveCosts[entry];
    inactiveCosts[entry] = cost;
  }
}

export function getPatchByteLength({ indexes, inactiveCosts }: MetricPatch): number {
  return indexes.byteLength + inactiveCosts.byteLength;
}
