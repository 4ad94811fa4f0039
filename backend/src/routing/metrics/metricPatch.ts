/** A patch holds the few costs in which one variant of a metric differs from its first state. */
import { revertMetric, type CostJournal, type Metric } from './metric.ts';

export interface MetricPatch {
  /** Into `Metric.allCosts`. */
  indexes: Int32Array;
  originalCosts: Float32Array;
  costs: Float32Array;
}

export const EMPTY_PATCH: MetricPatch = {
  indexes: new Int32Array(),
  originalCosts: new Float32Array(),
  costs: new Float32Array(),
};

/** `journal` must hold every change that `metric` has had since its first state. */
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
  return {
    indexes: new Int32Array(indexes),
    originalCosts: new Float32Array(originalCosts),
    costs: new Float32Array(indexes.map(index => allCosts[index])),
  };
}

export function toJournal({ indexes, originalCosts }: MetricPatch): CostJournal {
  return { indexes: Array.from(indexes), previousCosts: Array.from(originalCosts) };
}

function writeCosts({ allCosts }: Metric, indexes: Int32Array, costs: Float32Array): void {
  for (let entry = 0; entry < indexes.length; entry++) {
    allCosts[indexes[entry]] = costs[entry];
  }
}

export function replacePatch(metric: Metric, applied: MetricPatch, next: MetricPatch): void {
  writeCosts(metric, applied.indexes, applied.originalCosts);
  writeCosts(metric, next.indexes, next.costs);
}

export function getPatchByteLength({ indexes, originalCosts, costs }: MetricPatch): number {
  return indexes.byteLength + originalCosts.byteLength + costs.byteLength;
}
