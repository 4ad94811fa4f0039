import type { RoadGraph } from '../roads/index.ts';
import { CostModel, type SearchTerms } from './costs/CostModel.ts';
import type { Objective } from './costs/objectives.ts';
import type { MetricHelpers } from './metrics/customization.ts';
import { HierarchyPotential, type Potential } from './metrics/HierarchyPotential.ts';
import { MetricCache } from './metrics/MetricCache.ts';
import { SearchBuffers } from './search/SearchBuffers.ts';
import type { TripStops } from './search/stops.ts';
import { TripSearch } from './search/TripSearch.ts';

const DEFAULT_METRIC_CACHE_BYTES = 256 * 2 ** 20;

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

  constructor(graph: RoadGraph, options: RouterOptions = {}) {
    const {
      metricCacheBytes = DEFAULT_METRIC_CACHE_BYTES,
      createPotential = () => new HierarchyPotential(graph.hierarchy),
    } = options;
    this.graph = graph;
    this.metrics = new MetricCache(graph, metricCacheBytes, options.metricHelpers);
    this.buffers = new SearchBuffers(graph, createPotential);
  }

  /** Bounds the work of the searches that follow. Past it, one that needs a restart finds no route. */
  setLabelBudget(labelCount: number): void {
    this.buffers.labelBudget = labelCount;
  }

  get isBudgetExhausted(): boolean {
    return this.buffers.labelBudget <= 0;
  }

  /** Starts building the metric for a later `createSearch`. It invalidates the current trip search. */
  prefetchMetric(terms: SearchTerms, objective: Objective): void {
    this.metrics.prefetchMetric(new CostModel(this.graph, terms, objective));
  }

  createSearch(stops: TripStops, terms: SearchTerms, objective: Objective): TripSearch {
    const costModel = new CostModel(this.graph, terms, objective);
    return new TripSearch(stops, costModel, this.metrics.getMetric(costModel), this.buffers);
  }
}
