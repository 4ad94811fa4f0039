import { LRUCache } from 'lru-cache';
import type { RoadGraph } from '../roads/index.ts';
import { CostModel, type SearchTerms } from './costs/CostModel.ts';
import { getProfileKey, type DrivingProfile } from './costs/drivingProfile.ts';
import { computeBaseCosts } from './costs/edgeCosts.ts';
import type { Objective } from './costs/objectives.ts';
import type { MetricHelpers } from './metrics/customization.ts';
import { HierarchyPotential, type Potential } from './metrics/HierarchyPotential.ts';
import { MetricCache } from './metrics/MetricCache.ts';
import { SearchBuffers } from './search/SearchBuffers.ts';
import type { TripStops } from './search/stops.ts';
import { TripSearch } from './search/TripSearch.ts';

const DEFAULT_METRIC_CACHE_BYTES = 256 * 2 ** 20;
const MAX_CACHED_PROFILE_COUNT = 6;

export interface RouterOptions {
  metricCacheBytes?: number;
  metricHelpers?: MetricHelpers;
  /** `() => ZERO_POTENTIAL` makes the search Dijkstra's algorithm. */
  createPotential?: () => Potential;
}

/** Holds the caches and buffers of one graph, and runs one trip search at a time. */
export class Router {
  private readonly graph: RoadGraph;
  private readonly metrics: MetricCache;
  private readonly buffers: SearchBuffers;
  private readonly baseCosts: LRUCache<string, Float32Array, DrivingProfile>;

  constructor(graph: RoadGraph, options: RouterOptions = {}) {
    const {
      metricCacheBytes = DEFAULT_METRIC_CACHE_BYTES,
      createPotential = () => new HierarchyPotential(graph.hierarchy),
    } = options;
    this.graph = graph;
    this.metrics = new MetricCache(graph, metricCacheBytes, options.metricHelpers);
    this.buffers = new SearchBuffers(graph, createPotential);
    this.baseCosts = new LRUCache({
      max: MAX_CACHED_PROFILE_COUNT,
      memoMethod: (_key, _staleValue, { context: profile }) => computeBaseCosts(graph, profile),
    });
  }

  /** Bounds the work of the searches that follow. Past it, one that needs a restart finds no route. */
  setLabelBudget(labelCount: number): void {
    this.buffers.labelBudget = labelCount;
  }

  get isBudgetExhausted(): boolean {
    return this.buffers.labelBudget <= 0;
  }

  /** Starts on the metric of a search that is to come. It invalidates the current trip search. */
  prefetchMetric(terms: SearchTerms, objective: Objective): void {
    this.metrics.prefetchMetric(this.createCostModel(terms, objective));
  }

  createSearch(stops: TripStops, terms: SearchTerms, objective: Objective): TripSearch {
    const costModel = this.createCostModel(terms, objective);
    return new TripSearch(stops, costModel, this.metrics.getMetric(costModel), this.buffers);
  }

  private createCostModel(terms: SearchTerms, objective: Objective): CostModel {
    const baseCosts = this.baseCosts.memo(getProfileKey(terms.profile), { context: terms.profile });
    return new CostModel(this.graph, terms, objective, baseCosts);
  }
}
