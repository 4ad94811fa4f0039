import type { LatLon, RouteCheckResponse, RouteResponse, TraceResponse } from '@spanwise/core';
import type { RestrictionCatalog } from '../restrictions/index.ts';
import { getTurnBanMask, type RoadGraph } from '../roads/index.ts';
import {
  createDrivingProfile,
  getUnrestrictedRules,
  IGNORE_NETWORK,
  Router,
  type RouterOptions,
  type SearchTerms,
} from '../routing/index.ts';
import { calculateRoutes } from './calculateRoutes.ts';
import { checkRoute, type EarlierRoute } from './checkRoute.ts';
import type { PlanningContext, TripTerms } from './planningContext.ts';
import { ROUTE_LABEL_BUDGET } from './searchLimits.ts';
import type { TripPoints } from './snapTrip.ts';
import { traceCorridor } from './traceCorridor.ts';

/**
 * Answers the routing requests for one graph. The caller keeps `catalog` current and has already
 * checked the permit's dates. `calculateRoutes` and `traceCorridor` throw NoRoadNearbyError and
 * SearchLimitError.
 */
export class RoutePlanner {
  private readonly graph: RoadGraph;
  private readonly catalog: RestrictionCatalog;
  private readonly router: Router;

  constructor(graph: RoadGraph, catalog: RestrictionCatalog, options: RouterOptions = {}) {
    this.graph = graph;
    this.catalog = catalog;
    this.router = new Router(graph, options);
  }

  calculateRoutes(terms: TripTerms, points: TripPoints): RouteResponse {
    // The hidden routes' metric needs no trip rules, so helpers build it during `createContext`.
    const unrestrictedTerms = this.createSearchTerms(terms, getUnrestrictedRules(this.graph));
    this.router.prefetchMetric(unrestrictedTerms, IGNORE_NETWORK);
    return calculateRoutes(this.createContext(terms), points);
  }

  checkRoute(terms: TripTerms, route: EarlierRoute): RouteCheckResponse {
    return checkRoute(this.createContext(terms), route);
  }

  traceCorridor(terms: TripTerms, points: readonly LatLon[]): TraceResponse {
    return traceCorridor(this.createContext(terms), points);
  }

  private createSearchTerms(
    { vehicle, permit }: TripTerms,
    rules: SearchTerms['rules'],
  ): SearchTerms {
    return {
      profile: createDrivingProfile(vehicle, permit),
      turnBanMask: getTurnBanMask(this.graph, vehicle),
      rules,
    };
  }

  private createContext(terms: TripTerms): PlanningContext {
    const { graph, router } = this;
    const { vehicle, permit, networks } = terms;
    router.setLabelBudget(ROUTE_LABEL_BUDGET);
    const rules = this.catalog.getTripRules({ fleetId: permit.fleetId, vehicle, permit, networks });
    const searchTerms = this.createSearchTerms(terms, rules);
    return { graph, router, rules, searchTerms, ...terms };
  }
}
