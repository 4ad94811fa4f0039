import { LRUCache } from 'lru-cache';
import { getEdge, type RoadGraph } from '../../roads/index.ts';
import type { CostModel } from '../costs/CostModel.ts';
import { getProfileKey } from '../costs/drivingProfile.ts';
import { countsNetwork, IGNORE_NETWORK, PREFER_NETWORK } from '../costs/objectives.ts';
import type { RoadRules } from '../costs/roadRules.ts';
import {
  allocateMetric,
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
  /** False for the objectives that every request searches with. */
  isFallback: boolean;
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

function setCosts(metric: Metric, costModel: CostModel, similar?: CacheEntry): void {
  const changedEdges = similar && findChangedEdges(similar, costModel.terms.rules);
  if (changedEdges) {
    copyMetric(similar.metric, metric);
    updateMetric(metric, new Map(changedEdges.map(edge => [edge, costModel.getThroughCost(edge)])));
  } else {
    customizeMetric(metric, edge => costModel.getThroughCost(edge));
  }
}

/** Keyed on content, so vehicles and permits that close the same edges share a metric. */
export class MetricCache {
  private readonly entries: LRUCache<string, CacheEntry>;
  private useCount = 0;

  constructor(graph: RoadGraph, maxBytes: number) {
    const count = Math.floor(maxBytes / getMetricByteLength(graph));
    this.entries = new LRUCache({
      max: Math.min(MAX_METRIC_COUNT, Math.max(MIN_METRIC_COUNT, count)),
    });
  }

  /** The metric is valid until the next call, which may evict it and reuse its memory. */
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
      entry = this.createEntry(costModel, familyKey);
      this.entries.set(key, entry);
    }
    entry.lastUse = ++this.useCount;
    return entry.metric;
  }

  private createEntry(costModel: CostModel, familyKey: string): CacheEntry {
    const { entries } = this;
    const similar = entries.find(other => other.familyKey === familyKey);
    const metric =
      entries.size < entries.max ? allocateMetric(costModel.graph) : this.evictMetric(familyKey);
    setCosts(metric, costModel, similar);
    const { flags, offNetworkM } = costModel.terms.rules;
    const isFallback = ![PREFER_NETWORK, IGNORE_NETWORK].includes(costModel.objective);
    return { familyKey, metric, flags, offNetworkM, isFallback, lastUse: 0 };
  }

  /** The least recently used of the fallback, derivable and idle metrics, or else of all. */
  private evictMetric(addedFamilyKey: string): Metric {
    const oldestFirst = [...this.entries.entries()].reverse();
    const familyKeys = [addedFamilyKey, ...oldestFirst.map(([, entry]) => entry.familyKey)];
    const expendable = oldestFirst.find(
      ([, { familyKey, isFallback, lastUse }]) =>
        isFallback ||
        familyKeys.indexOf(familyKey) !== familyKeys.lastIndexOf(familyKey) ||
        this.useCount - lastUse > MAX_IDLE_USE_COUNT,
    );
    const [key, { metric }] = expendable ?? oldestFirst[0];
    this.entries.delete(key);
    return metric;
  }
}
