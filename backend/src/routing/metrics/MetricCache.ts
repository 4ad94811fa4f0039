import { isDeepStrictEqual } from 'node:util';
import { LRUCache } from 'lru-cache';
import { BACKWARD, FORWARD, toDirectedEdge, type RoadGraph } from '../../roads/index.ts';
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
/** For eviction, a metric ages faster if it can be derived again, or if few requests need it. */
const DERIVABLE_AGE_FACTOR = 16;
const FALLBACK_AGE_FACTOR = 4;
/** Arrays are compared in blocks of this many values, nearly all of which are equal. */
const BLOCK_LENGTH = 4096;

interface CacheEntry extends Pick<RoadRules, 'flags' | 'offNetworkM'> {
  /** Metrics of one family differ only in their closed and off-network edges. */
  familyKey: string;
  metric: Metric;
  /** False for the objectives that every request searches with. */
  isFallback: boolean;
  lastUse: number;
}

/** Stops once it has more than `maxCount`. */
function findChangedIndexes(
  first: Uint8Array | Float32Array,
  second: Uint8Array | Float32Array,
  maxCount: number,
): number[] {
  const indexes: number[] = [];
  for (let start = 0; start < first.length && indexes.length <= maxCount; start += BLOCK_LENGTH) {
    const end = Math.min(first.length, start + BLOCK_LENGTH);
    if (isDeepStrictEqual(first.subarray(start, end), second.subarray(start, end))) {
      continue;
    }
    for (let index = start; index < end; index++) {
      if (first[index] !== second[index]) {
        indexes.push(index);
      }
    }
  }
  return indexes;
}

/** The directed edges whose rules differ, or null when there are too many for a partial update. */
function findChangedEdges(
  previous: CacheEntry,
  { flags, offNetworkM }: RoadRules,
): number[] | null {
  const maxCount = MAX_UPDATED_EDGE_SHARE * flags.length;
  const changedEdges = findChangedIndexes(previous.flags, flags, maxCount);
  for (const edge of findChangedIndexes(previous.offNetworkM, offNetworkM, maxCount)) {
    changedEdges.push(toDirectedEdge(edge, FORWARD), toDirectedEdge(edge, BACKWARD));
  }
  return changedEdges.length > maxCount ? null : changedEdges;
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

  private evictMetric(addedFamilyKey: string): Metric {
    const entries = [...this.entries.entries()];
    const familyKeys = [addedFamilyKey, ...entries.map(([, entry]) => entry.familyKey)];
    const getWeightedAge = ({ familyKey, isFallback, lastUse }: CacheEntry) => {
      const isDerivable = familyKeys.indexOf(familyKey) !== familyKeys.lastIndexOf(familyKey);
      return (
        (1 + this.useCount - lastUse) *
        (isDerivable ? DERIVABLE_AGE_FACTOR : 1) *
        (isFallback ? FALLBACK_AGE_FACTOR : 1)
      );
    };
    const [[key, { metric }]] = entries.sort(
      ([, first], [, second]) => getWeightedAge(second) - getWeightedAge(first),
    );
    this.entries.delete(key);
    return metric;
  }
}
