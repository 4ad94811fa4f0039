import { getEdge } from '../../roads/index.ts';
import type { CostModel } from '../costs/CostModel.ts';
import type { Metric } from '../metrics/metric.ts';
import { ArrivalZone } from './ArrivalZone.ts';
import { readFoundRoute, type FoundRoute } from './foundRoute.ts';
import { estimateRemainingCost, type Goal } from './goal.ts';
import { NO_POSITION } from './LabelStore.ts';
import { PathSearch } from './PathSearch.ts';
import type { SearchBuffers } from './SearchBuffers.ts';
import {
  reversePosition,
  toGoalPosition,
  type GoalPosition,
  type StopPosition,
  type TripStops,
} from './stops.ts';

/**
 * A search that turn rules keep from its goal would flood the graph. It is restarted with a larger
 * arrival zone, which knows those rules, each time that it reaches the label limit.
 */
const SEARCH_ATTEMPTS = [
  { zoneEdgeCount: 48, maxLabelCount: 30_000 },
  { zoneEdgeCount: 10_000, maxLabelCount: 200_000 },
  { zoneEdgeCount: 100_000, maxLabelCount: Infinity },
];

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
  private readonly stops: TripStops;

  constructor(stops: TripStops, costModel: CostModel, metric: Metric, buffers: SearchBuffers) {
    this.stops = stops;
    this.costModel = costModel;
    this.metric = metric;
    this.buffers = buffers;
  }

  findBestRoute(): FoundRoute | null {
    const { origin, via } = this.stops;
    return this.findRoute(origin, via && via.flatMap(position => this.measureOnwardLeg(position)));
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
      this.stops.origin.forEach((position, index) => search.addOrigin(position, index));
    }
    const outcome = search.run(maxCost, maxLabelCount);
    return typeof outcome === 'string'
      ? null
      : readFoundRoute(this.costModel.graph, labels, outcome.label, this.stops.origin, goals);
  }

  private findRoute(origin: StopPosition[], via: GoalPosition[] | null): FoundRoute | null {
    const { labels } = this.buffers;
    const destination = this.stops.destination.map(position => toGoalPosition(position, 0, 0));
    for (const { zoneEdgeCount, maxLabelCount } of SEARCH_ATTEMPTS) {
      this.stopGoals = (via ? [via, destination] : [destination]).map((positions, legIndex) =>
        this.createStopGoal(positions, legIndex, zoneEdgeCount),
      );
      labels.clear();
      const search = new PathSearch(this.costModel, this.stopGoals, this.buffers);
      origin.forEach((position, index) => search.addOrigin(position, index));
      const outcome = search.run(Infinity, maxLabelCount);
      if (outcome === 'no_route') {
        break;
      }
      if (outcome !== 'label_limit') {
        this.departureLabels = this.findDepartureLabels();
        return readFoundRoute(this.costModel.graph, labels, outcome.label, origin, this.stopGoals);
      }
    }
    return null;
  }

  /** Measures the trip from a via position. Empty when the destination is out of its reach. */
  private measureOnwardLeg(position: StopPosition): GoalPosition[] {
    const departures = this.stops.allowsViaTurnBack
      ? [position, reversePosition(this.costModel.graph, position)]
      : [position];
    const route = this.findRoute(departures, null);
    return route ? [toGoalPosition(position, route.cost - position.snapCost, route.distanceM)] : [];
  }

  private createStopGoal(positions: GoalPosition[], legIndex: number, zoneEdgeCount: number): Goal {
    const zone = new ArrivalZone(
      this.costModel,
      this.buffers.getZoneBuffer(legIndex),
      this.buffers.queue,
    );
    zone.build(positions, zoneEdgeCount);
    const potential = this.buffers.getGoalPotential(legIndex);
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
    const positions = directedEdges.map(directedEdge => {
      const offsetM = this.costModel.graph.lengthM[getEdge(directedEdge)];
      const onwardCost = estimateRemainingCost(next, directedEdge, node);
      return toGoalPosition(
        { directedEdge, offsetM, snapCost: 0 },
        onwardCost,
        next.zone.getRemainingM(directedEdge),
      );
    });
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
    const { distanceM, isReplaced, directedEdge, cost } = this.buffers.labels;
    const node = this.metric.headNode[directedEdge[label]];
    return (
      distanceM[label] >= this.costModel.allowanceM &&
      !isReplaced[label] &&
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
