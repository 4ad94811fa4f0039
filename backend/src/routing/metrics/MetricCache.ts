import { LRUCache } from 'lru-cache';
import type { CostModel } from '../costs/CostModel.ts';
import { getProfileKey } from '../costs/drivingProfile.ts';
import { countsNetwork } from '../costs/objectives.ts';
import {
  copyMetric,
  customizeMetric,
  getMetricByteLength,
  updateMetric,
  type Metric,
} from './metric.ts';

/** Above this share of changed edges, a full customization is the faster. */
const MAX_UPDATED_EDGE_SHARE = 0.01;

interface CacheEntry {
  /** Metrics of one family differ only in their closed and off-network edges. */
  familyKey: string;
  metric: Metric;
}

/** Returns null when more than `maxCount` costs differ. */
function findChangedCosts(
  previous: Float32Array,
  next: Float32Array,
  maxCount: number,
): Map<number, number> | null {
  const costsByEdge = new Map<number, number>();
  for (let directedEdge = 0; directedEdge < next.length; directedEdge++) {
    if (previous[directedEdge] !== next[directedEdge]) {
      costsByEdge.set(directedEdge, next[directedEdge]);
      if (costsByEdge.size > maxCount) {
        return null;
      }
    }
  }
  return costsByEdge;
}

/** Keyed on content, so vehicles and permits that close the same edges share a metric. */
export class MetricCache {
  private readonly entries: LRUCache<string, CacheEntry>;

  constructor(maxBytes: number) {
    this.entries = new LRUCache({
      maxSize: maxBytes,
      sizeCalculation: entry => getMetricByteLength(entry.metric),
    });
  }

  getMetric(costModel: CostModel): Metric {
    const { objective, terms } = costModel;
    const { offNetworkFactor, offNetworkCostPerM, closureCost } = objective;
    const familyKey = [
      getProfileKey(terms.profile),
      offNetworkFactor,
      offNetworkCostPerM,
      closureCost,
    ].join();
    const networkKey = countsNetwork(objective) ? terms.rules.networkKey : '';
    const key = [familyKey, terms.rules.flagsKey, networkKey].join();
    let entry = this.entries.get(key);
    if (!entry) {
      entry = { familyKey, metric: this.buildMetric(costModel, familyKey) };
      this.entries.set(key, entry);
    }
    return entry.metric;
  }

  private buildMetric(costModel: CostModel, familyKey: string): Metric {
    const edgeCosts = costModel.computeThroughCosts();
    const similar = this.entries.find(entry => entry.familyKey === familyKey)?.metric;
    const changes =
      similar &&
      findChangedCosts(similar.edgeCosts, edgeCosts, MAX_UPDATED_EDGE_SHARE * edgeCosts.length);
    if (!similar || !changes) {
      return customizeMetric(costModel.graph, edgeCosts);
    }
    const metric = copyMetric(similar);
    updateMetric(metric, changes);
    return metric;
  }
}
