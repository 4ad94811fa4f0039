import { LRUCache } from 'lru-cache';
import { getEdge } from '../../roads/index.ts';
import type { CostModel } from '../costs/CostModel.ts';
import { getProfileKey } from '../costs/drivingProfile.ts';
import { countsNetwork } from '../costs/objectives.ts';
import type { RoadRules } from '../costs/roadRules.ts';
import {
  copyMetric,
  customizeMetric,
  getMetricByteLength,
  updateMetric,
  type Metric,
} from './metric.ts';

/** Above this share of changed edges, a full customization is the faster. */
const MAX_UPDATED_EDGE_SHARE = 0.01;
/** Keeps the metrics that edits leave behind from filling the byte limit on a small graph. */
const MAX_METRIC_COUNT = 128;
/** Every request uses two metrics, so that many are kept however large the graph is. */
const MIN_METRIC_COUNT = 2;
/** A metric is idle once the cache has served this many others since its last use. */
const MAX_IDLE_USE_COUNT = 1000;

interface CacheEntry extends Pick<RoadRules, 'flags' | 'offNetworkM'> {
  /** Metrics of one family differ only in their closed and off-network edges. */
  familyKey: string;
  metric: Metric;
  lastUse: number;
}

/** The directed edges whose rules differ, or null when there are too many for a partial update. */
function findChangedEdges(
  previous: CacheEntry,
  { flags, offNetworkM }: RoadRules,
): number[] | null {
  const changedEdges: number[] = [];
  for (let directedEdge = 0; directedEdge < flags.length; directedEdge++) {
    const edge = getEdge(directedEdge);
    if (
      previous.flags[directedEdge] !== flags[directedEdge] ||
      previous.offNetworkM[edge] !== offNetworkM[edge]
    ) {
      changedEdges.push(directedEdge);
      if (changedEdges.length > MAX_UPDATED_EDGE_SHARE * flags.length) {
        return null;
      }
    }
  }
  return changedEdges;
}

function buildMetric(costModel: CostModel): Metric {
  const edgeCosts = new Float32Array(2 * costModel.graph.edgeCount);
  for (let directedEdge = 0; directedEdge < edgeCosts.length; directedEdge++) {
    edgeCosts[directedEdge] = costModel.getThroughCost(directedEdge);
  }
  return customizeMetric(costModel.graph, edgeCosts);
}

function deriveMetric(costModel: CostModel, similar: CacheEntry): Metric {
  const changedEdges = findChangedEdges(similar, costModel.terms.rules);
  if (!changedEdges) {
    return buildMetric(costModel);
  }
  const metric = copyMetric(similar.metric);
  updateMetric(metric, new Map(changedEdges.map(edge => [edge, costModel.getThroughCost(edge)])));
  return metric;
}

/** Keyed on content, so vehicles and permits that close the same edges share a metric. */
export class MetricCache {
  private readonly entries: LRUCache<string, CacheEntry>;
  private useCount = 0;

  constructor(maxBytes: number) {
    this.entries = new LRUCache({
      max: MAX_METRIC_COUNT,
      maxSize: maxBytes,
      sizeCalculation: entry =>
        Math.min(getMetricByteLength(entry.metric), Math.floor(maxBytes / MIN_METRIC_COUNT)),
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
      const similar = this.entries.find(other => other.familyKey === familyKey);
      const metric = similar ? deriveMetric(costModel, similar) : buildMetric(costModel);
      const { flags, offNetworkM } = terms.rules;
      entry = { familyKey, metric, flags, offNetworkM, lastUse: 0 };
      this.evictDerivable(entry);
      this.entries.set(key, entry);
    }
    entry.lastUse = ++this.useCount;
    return entry.metric;
  }

  /** Makes room for `added` by evicting, if it can, a metric that is quick to derive again or idle. */
  private evictDerivable(added: CacheEntry): void {
    const { entries } = this;
    if (entries.calculatedSize + getMetricByteLength(added.metric) <= entries.maxSize) {
      return;
    }
    const familyKeys = [added, ...entries.values()].map(entry => entry.familyKey);
    const victim = [...entries.entries()].findLast(
      ([, { familyKey, lastUse }]) =>
        familyKeys.indexOf(familyKey) !== familyKeys.lastIndexOf(familyKey) ||
        this.useCount - lastUse > MAX_IDLE_USE_COUNT,
    );
    if (victim) {
      entries.delete(victim[0]);
    }
  }
}
