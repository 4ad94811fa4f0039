import type { CostModel } from '../costs/CostModel.ts';
import type { Metric } from '../metrics/metric.ts';
import { ArrivalZone } from './ArrivalZone.ts';
import { readFoundRoute, type FoundRoute } from './foundRoute.ts';
import { createWaypointPosition, estimateRemainingCost, type Goal } from './goal.ts';
import { LabelStatus, NO_POSITION } from './LabelStore.ts';
import { PathSearch } from './PathSearch.ts';
import type { SearchBuffers } from './SearchBuffers.ts';
import {
  getLeastDistanceM,
  reversePosition,
  toGoalPosition,
  type GoalPosition,
  type StopPosition,
  type TripStops,
} from './stops.ts';

const FIRST_ATTEMPT = { zoneEdgeCount: 32, maxLabelCount: 30_000 };
/**
 * A search that turn rules keep from its goal would flood the graph. It is restarted with a larger
 * arrival zone, which knows those rules, each time that it reaches the label limit.
 */
const RESTARTS = [
  { zoneEdgeCount: 10_000, maxLabelCount: 200_000, minPotentialWeight: 1 },
  { zoneEdgeCount: 100_000, maxLabelCount: Infinity, minPotentialWeight: 1.25 },
];

const DESTINATION_BUFFER_INDEX = 0;
const VIA_BUFFER_INDEX = 1;

/** A route passes a waypoint by reaching `node` on any of `directedEdges`. */
export interface Waypoint {
  legIndex: number;
  node: number;
  directedEdges: number[];
}

/** The searches of one trip under one cost model. Starting another trip search invalidates it. */
export class TripSearch {
  readonly costModel: CostModel;
  readonly metric: Metric;
  readonly buffers: SearchBuffers;
  /** One for each leg, as of the last `findBestRoute`. */
  stopGoals: Goal[] = [];
  /** The best search's labels whose edge begins inside the first allowance, parents first. */
  departureLabels: number[] = [];
  /** Whether a search has stopped at a label limit, so that its result proves nothing. */
  hasGivenUp = false;
  private readonly stops: TripStops;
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
    return this.findRoute(
      origin,
      0,
      via && via.flatMap(position => this.measureOnwardLeg(position)),
    );
  }

  /** The cheapest route through `waypoints`, which are in driving order. Follows `findBestRoute`. */
  findRouteThrough(
    waypoints: readonly Waypoint[],
    maxCost: number,
    maxLabelCount: number,
  ): FoundRoute | null {
    const { labels } = this.buffers;
    const goals = [...this.stopGoals];
    waypoints.toReversed().forEach((waypoint, index) => {
      const goal = this.createWaypointGoal(
        waypoint,
        goals[waypoint.legIndex],
        this.stopGoals.length + index,
      );
      goals.splice(waypoint.legIndex, 0, goal);
    });
    const search = new PathSearch(this.costModel, goals, this.buffers);
    if (this.canReuseDeparture(waypoints[0])) {
      this.departureLabels
        .filter(label => this.isAffordableExit(label, maxCost))
        .forEach(label => search.addEarlierLabel(label));
    } else {
      search.addOrigins(this.stops.origin, 0);
    }
    const outcome = search.run(maxCost, maxLabelCount);
    return typeof outcome === 'string'
      ? null
      : readFoundRoute(this.costModel.graph, labels, outcome.label, this.stops.origin, goals);
  }

  /** `drivenM` is the length of the trip before `origin`. */
  private findRoute(
    origin: StopPosition[],
    drivenM: number,
    via: GoalPosition[] | null,
  ): FoundRoute | null {
    const { buffers } = this;
    const { labels } = buffers;
    let outcome = this.startSearch(origin, drivenM, via, FIRST_ATTEMPT.zoneEdgeCount).run(
      Infinity,
      FIRST_ATTEMPT.maxLabelCount,
    );
    for (const { zoneEdgeCount, maxLabelCount, minPotentialWeight } of this.restarts) {
      if (outcome !== 'label_limit' || buffers.labelBudget <= 0) {
        break;
      }
      this.costModel.raisePotentialWeight(minPotentialWeight);
      const search = this.startSearch(origin, drivenM, via, zoneEdgeCount);
      search.reopensLabels = false;
      outcome = search.run(Infinity, Math.min(maxLabelCount, buffers.labelBudget));
      buffers.labelBudget -= labels.count;
    }
    if (typeof outcome === 'string') {
      this.hasGivenUp ||= outcome === 'label_limit';
      return null;
    }
    this.departureLabels = this.findDepartureLabels();
    return readFoundRoute(this.costModel.graph, labels, outcome.label, origin, this.stopGoals);
  }

  private startSearch(
    origin: StopPosition[],
    drivenM: number,
    via: GoalPosition[] | null,
    zoneEdgeCount: number,
  ): PathSearch {
    const destinationGoal = this.getDestinationGoal(zoneEdgeCount);
    this.stopGoals = via
      ? [this.createStopGoal(via, VIA_BUFFER_INDEX, zoneEdgeCount), destinationGoal]
      : [destinationGoal];
    this.buffers.labels.clear();
    const search = new PathSearch(this.costModel, this.stopGoals, this.buffers);
    search.addOrigins(origin, drivenM);
    return search;
  }

  /** Measures the trip from a via position. Empty when the destination is out of its reach. */
  private measureOnwardLeg(position: StopPosition): GoalPosition[] {
    const departures = this.stops.allowsViaTurnBack
      ? [position, reversePosition(this.costModel.graph, position)]
      : [position];
    const route = this.findRoute(
      departures,
      getLeastDistanceM(this.costModel.graph, this.stops.origin, position),
      null,
    );
    return route ? [toGoalPosition(position, route.cost - position.snapCost, route.distanceM)] : [];
  }

  private getDestinationGoal(zoneEdgeCount: number): Goal {
    if (!this.destination || this.destination.zoneEdgeCount < zoneEdgeCount) {
      const positions = this.stops.destination.map(position => toGoalPosition(position, 0, 0));
      this.destination = {
        goal: this.createStopGoal(positions, DESTINATION_BUFFER_INDEX, zoneEdgeCount),
        zoneEdgeCount,
      };
    }
    return this.destination.goal;
  }

  private createStopGoal(
    positions: GoalPosition[],
    bufferIndex: number,
    zoneEdgeCount: number,
  ): Goal {
    const zone = new ArrivalZone(
      this.costModel,
      this.buffers.getZoneBuffer(bufferIndex),
      this.buffers.queue,
    );
    zone.build(positions, zoneEdgeCount);
    const potential = this.buffers.getGoalPotential(bufferIndex);
    potential.setSeeds(this.metric, zone.frontier, 'to_seeds');
    return {
      isStop: true,
      allowsTurnBack: this.stops.allowsViaTurnBack,
      positions,
      zone,
      potential,
    };
  }

  private createWaypointGoal(
    { node, directedEdges }: Waypoint,
    next: Goal,
    potentialIndex: number,
  ): Goal {
    const positions = directedEdges.map(directedEdge =>
      createWaypointPosition(this.costModel.graph, directedEdge, next),
    );
    const potential = this.buffers.getGoalPotential(potentialIndex);
    const cost = Math.min(...positions.map(position => position.onwardCost));
    potential.setSeeds(this.metric, { nodes: [node], costs: [cost] }, 'to_seeds');
    return { isStop: false, allowsTurnBack: false, positions, zone: next.zone, potential };
  }

  private findDepartureLabels(): number[] {
    const { count, parent, positionIndex, distanceM } = this.buffers.labels;
    const departureLabels: number[] = [];
    for (let label = 0; label < count; label++) {
      if (
        positionIndex[label] === NO_POSITION &&
        distanceM[parent[label]] <= this.costModel.allowanceM
      ) {
        departureLabels.push(label);
      }
    }
    return departureLabels;
  }

  private isAffordableExit(label: number, maxCost: number): boolean {
    const { distanceM, status, directedEdge, cost } = this.buffers.labels;
    const node = this.metric.headNode[directedEdge[label]];
    return (
      distanceM[label] >= this.costModel.allowanceM &&
      status[label] !== LabelStatus.Replaced &&
      cost[label] + estimateRemainingCost(this.stopGoals[0], directedEdge[label], node) <= maxCost
    );
  }

  /** The first allowance is searched in full, so its result holds for any goal beyond it. */
  private canReuseDeparture({ node }: Waypoint): boolean {
    const { graph, allowanceM } = this.costModel;
    const { directedEdge } = this.buffers.labels;
    const [{ zone }] = this.stopGoals;
    const isNearGoal = (label: number) =>
      graph.headNode[directedEdge[label]] === node ||
      zone.getRemainingM(directedEdge[label]) < Infinity;
    return allowanceM > 0 && !this.stops.via && !this.departureLabels.some(isNearGoal);
  }
}
