/** A patch holds the few costs in which one variant of a metric differs from its first state. */
import { revertMetric, type CostJournal, type Metric } from './metric.ts';

export interface MetricPatch {
  /** Into `Metric.allCosts`, without repeats. */
  indexes: Int32Array;
  /** The costs that the metric does not have: those of its first state while the patch is applied. */
  otherCosts: Float32Array;
}

export const EMPTY_PATCH: MetricPatch = {
  indexes: new Int32Array(),
  otherCosts: new Float32Array(),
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
  return { indexes: new Int32Array(indexes), otherCosts: new Float32Array(originalCosts) };
}

/** Leaves the costs of an applied patch in the metric, as the first changes of a new journal. */
export function detachPatch(
  { allCosts }: Metric,
  { indexes, otherCosts }: MetricPatch,
): CostJournal {
  const journal: CostJournal = { indexes: [], previousCosts: [] };
  for (let entry = 0; entry < indexes.length; entry++) {
    journal.indexes.push(indexes[entry]);
    journal.previousCosts.push(otherCosts[entry]);
    otherCosts[entry] = allCosts[indexes[entry]];
  }
  return journal;
}

/** Applies the patch to a metric in its first state, or takes it off again. */
export function togglePatch({ allCosts }: Metric, { indexes, otherCosts }: MetricPatch): void {
  for (let entry = 0; entry < indexes.length; entry++) {
    const cost = allCosts[indexes[entry]];
    allCosts[indexes[entry]] = otherCosts[entry];
    otherCosts[entry] = cost;
  }
}

export function getPatchByteLength({ indexes, otherCosts }: MetricPatch): number {
  return indexes.byteLength + otherCosts.byteLength;
}
