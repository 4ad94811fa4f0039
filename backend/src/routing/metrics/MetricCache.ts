import { LRUCache } from 'lru-cache';
import type { RoadGraph } from '../../roads/index.ts';
import type { CostModel } from '../costs/CostModel.ts';
import { getProfileKey } from '../costs/drivingProfile.ts';
import { countsNetwork, IGNORE_NETWORK, PREFER_NETWORK } from '../costs/objectives.ts';
import { findChangedEdges, type EdgeRules } from './changedEdges.ts';
import {
  createCustomization,
  finishCustomization,
  NO_METRIC_HELPERS,
  type Customization,
} from './customization.ts';
import { allocateMetric, getMetricByteLength, updateMetric, type Metric } from './metric.ts';
import {
  createPatch,
  detachPatch,
  EMPTY_PATCH,
  getPatchByteLength,
  togglePatch,
  type MetricPatch,
} from './metricPatch.ts';

/** Patches also get the bytes that are too few for another metric. */
const MIN_PATCH_BYTE_SHARE = 0.05;
const MAX_PATCH_COUNT = 1000;
const MAX_METRIC_COUNT = 128;
/** Every request uses two metrics, so that many are kept however large the graph is. */
const MIN_METRIC_COUNT = 2;
/** For eviction, a metric that few requests need ages this many times as fast. */
const FALLBACK_AGE_FACTOR = 24;

/** One metric in memory. With a patch, it serves any rules that differ from its own in few edges. */
interface MetricSlot {
  metric: Metric;
  /** Set until the metric is first used. Helper threads may be writing to it. */
  customization: Customization | null;
  familyKey: string;
  /** The metric was customized for these, and each patch is relative to that state. */
  rules: EdgeRules;
  /** False for the objectives that every request searches with. */
  isFallback: boolean;
  appliedPatch: MetricPatch;
  lastUse: number;
}

interface Variant {
  slot: MetricSlot;
  patch: MetricPatch;
}

/** Metrics of one family differ only in their closed and off-network edges. */
function getFamilyKey({ objective, terms }: CostModel): string {
  const { offNetworkFactor, offNetworkCostPerM, closureCost } = objective;
  return [getProfileKey(terms.profile), offNetworkFactor, offNetworkCostPerM, closureCost].join();
}

function getVariantKey(costModel: CostModel): string {
  const { flagsKey, networkKey } = costModel.terms.rules;
  return [
    getFamilyKey(costModel),
    flagsKey,
    countsNetwork(costModel.objective) ? networkKey : '',
  ].join();
}

function getFinishedMetric(slot: MetricSlot): Metric {
  if (slot.customization) {
    slot.metric = finishCustomization(slot.customization);
    slot.customization = null;
  }
  return slot.metric;
}

/** Updates from the applied patch, which after an edit differs in only a few edges. */
function patchSlot(slot: MetricSlot, costModel: CostModel, changedEdges: number[]): void {
  const { appliedPatch } = slot;
  const metric = getFinishedMetric(slot);
  const patchedEdges = appliedPatch.indexes.filter(index => index < metric.edgeCosts.length);
  const costsByEdge = new Map(
    [...patchedEdges, ...changedEdges].map(edge => [edge, costModel.getThroughCost(edge)]),
  );
  const journal = detachPatch(metric, appliedPatch);
  updateMetric(metric, costsByEdge, journal);
  slot.appliedPatch = createPatch(metric, journal);
}

/** Keyed on content, so vehicles and permits that close the same edges share a variant. */
export class MetricCache {
  private readonly maxSlotCount: number;
  private readonly variants: LRUCache<string, Variant>;
  private slots: MetricSlot[] = [];
  private useCount = 0;

  constructor(
    graph: RoadGraph,
    maxBytes: number,
    private readonly helpers = NO_METRIC_HELPERS,
  ) {
    const metricBytes = getMetricByteLength(graph);
    const minPatchBytes = Math.ceil(MIN_PATCH_BYTE_SHARE * maxBytes);
    const slotCount = Math.floor((maxBytes - minPatchBytes) / metricBytes);
    this.maxSlotCount = Math.min(MAX_METRIC_COUNT, Math.max(MIN_METRIC_COUNT, slotCount));
    this.variants = new LRUCache({
      max: MAX_PATCH_COUNT,
      maxSize: Math.max(minPatchBytes, maxBytes - this.maxSlotCount * metricBytes),
      sizeCalculation: ({ patch }) => 1 + getPatchByteLength(patch),
    });
  }

  /** Lets the helpers build a missing metric while this thread does other work. */
  prefetchMetric(costModel: CostModel): void {
    this.getVariant(costModel);
  }

  /** The metric is valid until the next call of either method, which may change its costs. */
  getMetric(costModel: CostModel): Metric {
    const { slot, patch } = this.getVariant(costModel);
    const metric = getFinishedMetric(slot);
    if (slot.appliedPatch !== patch) {
      togglePatch(metric, slot.appliedPatch);
      togglePatch(metric, patch);
      slot.appliedPatch = patch;
    }
    return metric;
  }

  private getVariant(costModel: CostModel): Variant {
    const key = getVariantKey(costModel);
    let variant = this.variants.get(key);
    if (!variant) {
      const slot = this.patchSimilarSlot(costModel) ?? this.addSlot(costModel);
      variant = { slot, patch: slot.appliedPatch };
      this.variants.set(key, variant);
    }
    variant.slot.lastUse = ++this.useCount;
    return variant;
  }

  private patchSimilarSlot(costModel: CostModel): MetricSlot | null {
    const familyKey = getFamilyKey(costModel);
    for (const slot of this.slots.filter(other => other.familyKey === familyKey)) {
      const changedEdges = findChangedEdges(slot.rules, costModel.terms.rules);
      if (changedEdges) {
        patchSlot(slot, costModel, changedEdges);
        return slot;
      }
    }
    return null;
  }

  private addSlot(costModel: CostModel): MetricSlot {
    this.helpers.startThreads();
    const metric =
      this.slots.length < this.maxSlotCount
        ? allocateMetric(costModel.graph)
        : getFinishedMetric(this.evictSlot());
    costModel.writeThroughCosts(metric.edgeCosts);
    const customization = createCustomization(metric);
    this.helpers.postCustomization(customization);
    const { flags, offNetworkM } = costModel.terms.rules;
    const slot = {
      metric,
      customization,
      familyKey: getFamilyKey(costModel),
      rules: { flags, offNetworkM },
      isFallback: ![PREFER_NETWORK, IGNORE_NETWORK].includes(costModel.objective),
      appliedPatch: EMPTY_PATCH,
      lastUse: 0,
    };
    this.slots.push(slot);
    return slot;
  }

  private evictSlot(): MetricSlot {
    const getWeightedAge = ({ isFallback, lastUse }: MetricSlot) =>
      (1 + this.useCount - lastUse) * (isFallback ? FALLBACK_AGE_FACTOR : 1);
    const [evicted, ...kept] = this.slots.toSorted(
      (first, second) => getWeightedAge(second) - getWeightedAge(first),
    );
    this.slots = kept;
    for (const [key, { slot }] of [...this.variants.entries()]) {
      if (slot === evicted) {
        this.variants.delete(key);
      }
    }
    return evicted;
  }
}
