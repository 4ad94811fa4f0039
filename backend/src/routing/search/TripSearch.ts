import { LOCAL_ACCESS_ALLOWANCE_M } from '@spanwise/core';
import type { CostModel } from '../costs/CostModel.ts';
import type { Metric } from '../metrics/metric.ts';
import { ArrivalZone } from './ArrivalZone.ts';
import { readFoundRoute, type FoundRoute } from './foundRoute.ts';
import { estimateRemainingCost, type Goal } from './goal.ts';
import type { Label } from './label.ts';
import { PathSearch, type SearchOutcome } from './PathSearch.ts';
import type { SearchBuffers } from './SearchBuffers.ts';
import {
  getLeastDistanceM,
  toGoalPosition,
  type GoalPosition,
  type StopPosition,
  type TripStops,
} from './stops.ts';

const FIRST_ATTEMPT = { zoneEdgeCount: 32, maxLabelCount: 30_000 };
/**
 * The potential does not know turn rules, so they can make a search flood the graph. Each time that
 * it reaches the label limit, it is restarted with a heavier potential or a larger arrival zone.
 */
const RESTARTS = [
  { zoneEdgeCount: 10_000, maxLabelCount: 30_000, minPotentialWeight: 1.1 },
  { zoneEdgeCount: 10_000, maxLabelCount: 200_000, minPotentialWeight: 1.25 },
  { zoneEdgeCount: 100_000, maxLabelCount: Infinity, minPotentialWeight: 1.25 },
];
/** Reaching a via point from its far side can take a long loop, which the potential leaves out. */
const MIN_VIA_ZONE_EDGE_COUNT = 300;

const DESTINATION_BUFFER_INDEX = 0;
const VIA_BUFFER_INDEX = 1;

/** The searches of one trip under one cost model. Starting another trip search invalidates it. */
export class TripSearch {
  readonly stops: TripStops;
  readonly costModel: CostModel;
  readonly metric: Metric;
  readonly buffers: SearchBuffers;
  /** One for each leg, as of the last `findBestRoute`. */
  stopGoals: Goal[] = [];
  /** The last search of `findBestRoute`. */
  lastSearch: PathSearch | null = null;
  /** Whether a search has stopped at a label limit, so that its result proves nothing. */
  hasGivenUp = false;
  private restarts = RESTARTS;
  private destination: { goal: Goal; zoneEdgeCount: number } | null = null;

  constructor(stops: TripStops, costModel: CostModel, metric: Metric, buffers: SearchBuffers) {
    this.stops = stops;
    this.costModel = costModel;
    this.metric = metric;
    this.buffers = buffers;
  }

  /** From now on, a search that reaches the first label limit gives up instead of restarting. */
  limitEffort(): this {
    this.restarts = [];
    return this;
  }

  findBestRoute(): FoundRoute | null {
    const { origin, via } = this.stops;
    this.destination = null;
    if (origin.length === 0) {
      return null;
    }
    const end = via ? this.findEndLabelVia(via) : this.findEndLabel(origin, 0, null);
    return end && readFoundRoute(this.costModel.graph, end);
  }

  /** If the estimates of the second leg are so low that the first leg floods, it is measured. */
  private findEndLabelVia(via: readonly StopPosition[]): Label | null {
    const { origin } = this.stops;
    const estimated = via.flatMap(position => this.estimateOnwardLeg(position));
    const search = this.startSearch(origin, 0, estimated, FIRST_ATTEMPT.zoneEdgeCount);
    const outcome = search.run({ maxLabelCount: FIRST_ATTEMPT.maxLabelCount });
    if (outcome !== 'label_limit') {
      return this.toEndLabel(outcome);
    }
    const measured = via.flatMap(position => this.measureOnwardLeg(position));
    return this.findEndLabel(origin, 0, measured);
  }

  /** `drivenM` is the length of the trip before `origin`. */
  private findEndLabel(
    origin: StopPosition[],
    drivenM: number,
    via: GoalPosition[] | null,
  ): Label | null {
    const { buffers } = this;
    const firstSearch = this.startSearch(origin, drivenM, via, FIRST_ATTEMPT.zoneEdgeCount);
    let outcome = firstSearch.run({ maxLabelCount: FIRST_ATTEMPT.maxLabelCount });
    for (const { zoneEdgeCount, maxLabelCount, minPotentialWeight } of this.restarts) {
      if (outcome !== 'label_limit' || buffers.labelBudget <= 0) {
        break;
      }
      this.costModel.raisePotentialWeight(minPotentialWeight);
      const search = this.startSearch(origin, drivenM, via, zoneEdgeCount);
      search.reopensLabels = false;
      outcome = search.run({ maxLabelCount: Math.min(maxLabelCount, buffers.labelBudget) });
      buffers.labelBudget -= search.labels.length;
    }
    return this.toEndLabel(outcome);
  }

  private toEndLabel(outcome: SearchOutcome): Label | null {
    this.hasGivenUp ||= outcome === 'label_limit';
    return typeof outcome === 'string' ? null : outcome;
  }

  private startSearch(
    origin: StopPosition[],
    drivenM: number,
    via: GoalPosition[] | null,
    zoneEdgeCount: number,
  ): PathSearch {
    const destinationGoal = this.getDestinationGoal(zoneEdgeCount);
    const viaZoneEdgeCount = Math.max(MIN_VIA_ZONE_EDGE_COUNT, zoneEdgeCount);
    this.stopGoals = via
      ? [this.createStopGoal(via, destinationGoal, viaZoneEdgeCount), destinationGoal]
      : [destinationGoal];
    const search = new PathSearch(this.costModel, this.metric, this.buffers);
    search.addOrigins(origin, drivenM, this.stopGoals[0]);
    this.lastSearch = search;
    return search;
  }

  /**
   * Searches from a via position only until the route has turned toward the destination, and takes
   * the potential from there. Empty when the destination is out of its reach.
   */
  private estimateOnwardLeg(position: StopPosition): GoalPosition[] {
    const { graph } = this.costModel;
    const drivenM = getLeastDistanceM(graph, this.stops.origin, position);
    const search = this.startSearch([position], drivenM, null, FIRST_ATTEMPT.zoneEdgeCount);
    const [goal] = this.stopGoals;
    const estimateCostFrom = ({ directedEdge }: { directedEdge: number }) =>
      estimateRemainingCost(goal, directedEdge, graph.headNode[directedEdge]);
    const outcome = search.run({
      maxLabelCount: FIRST_ATTEMPT.maxLabelCount,
      isEndLabel: label =>
        label.distanceM - drivenM >= LOCAL_ACCESS_ALLOWANCE_M &&
        estimateCostFrom(label) < estimateCostFrom(position),
    });
    if (typeof outcome === 'string') {
      return outcome === 'no_route' ? [] : this.measureOnwardLeg(position);
    }
    const cost = outcome.cost + (outcome.goal ? estimateCostFrom(outcome) : 0);
    return [toGoalPosition(position, cost - position.snapCost, outcome.distanceM - drivenM)];
  }

  /** Searches from a via position to the destination. Empty when that is out of its reach. */
  private measureOnwardLeg(position: StopPosition): GoalPosition[] {
    const drivenM = getLeastDistanceM(this.costModel.graph, this.stops.origin, position);
    const end = this.findEndLabel([position], drivenM, null);
    return end
      ? [toGoalPosition(position, end.cost - position.snapCost, end.distanceM - drivenM)]
      : [];
  }

  private getDestinationGoal(zoneEdgeCount: number): Goal {
    if (!this.destination || this.destination.zoneEdgeCount < zoneEdgeCount) {
      const positions = this.stops.destination.map(position => toGoalPosition(position, 0, 0));
      this.destination = {
        goal: this.createStopGoal(positions, null, zoneEdgeCount),
        zoneEdgeCount,
      };
    }
    return this.destination.goal;
  }

  /** `next` is the destination's goal for the via point, and null for the destination. */
  private createStopGoal(
    positions: GoalPosition[],
    next: Goal | null,
    zoneEdgeCount: number,
  ): Goal {
    const { buffers } = this;
    const bufferIndex = next ? VIA_BUFFER_INDEX : DESTINATION_BUFFER_INDEX;
    const zone = new ArrivalZone(this.costModel, buffers.getZoneBuffer(bufferIndex), buffers.queue);
    zone.build(positions, zoneEdgeCount);
    const potential = buffers.getGoalPotential(bufferIndex);
    potential.setSeeds(this.metric, zone.frontier, 'to_seeds');
    const allowsTurnBack = next === null && this.stops.via !== null && this.stops.allowsViaTurnBack;
    return { positions, waypoint: null, zone, potential, allowsTurnBack, next };
  }
}
