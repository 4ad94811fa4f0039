import type { LatLon, RouteRequest } from '@spanwise/core';
import type { RoadGraph } from '../roads/index.ts';
import {
  findSnapCandidates,
  getHeadingPositions,
  getStopPositions,
  MAX_SNAP_DISTANCE_M,
  reversePosition,
  selectOriginCandidates,
  selectViaCandidates,
  type SnapCandidate,
  type StopPosition,
  type TripStops,
} from '../routing/index.ts';
import type { PlanningContext } from './planningContext.ts';

export type TripPoints = Pick<RouteRequest, 'origin' | 'via' | 'destination'>;

/** `field` is the point's dotted path in the request. The message is for the user. */
export class NoRoadNearbyError extends Error {
  readonly field: string;

  constructor(field: string, pointName: string) {
    super(`There is no road within ${MAX_SNAP_DISTANCE_M / 1000} km of ${pointName}.`);
    this.name = 'NoRoadNearbyError';
    this.field = field;
  }
}

export interface SnappedTrip {
  origin: StopPosition[];
  /** The origin positions that a vehicle with a known direction must turn round to take. */
  originTurnBacks: StopPosition[];
  via: StopPosition[] | null;
  destination: StopPosition[];
}

export function requireSnapCandidates(
  { graph, rules }: PlanningContext,
  point: LatLon,
  field: string,
  pointName: string,
) {
  const candidates = findSnapCandidates(graph, rules, point);
  if (candidates.length === 0) {
    throw new NoRoadNearbyError(field, pointName);
  }
  return candidates;
}

export function getTurnBacks(graph: RoadGraph, positions: readonly StopPosition[]): StopPosition[] {
  return positions
    .map(position => reversePosition(graph, position))
    .filter(position => graph.isDirectionOpen[position.directedEdge]);
}

function getOriginPositions(
  graph: RoadGraph,
  allCandidates: SnapCandidate[],
  headingDeg: number | null,
): Pick<SnappedTrip, 'origin' | 'originTurnBacks'> {
  const candidates = selectOriginCandidates(graph, allCandidates);
  const allPositions = getStopPositions(graph, candidates, 'end');
  if (headingDeg === null) {
    return { origin: allPositions, originTurnBacks: [] };
  }
  const origin = getHeadingPositions(graph, candidates, headingDeg);
  return {
    origin,
    originTurnBacks: origin.length > 0 ? getTurnBacks(graph, origin) : allPositions,
  };
}

export function snapTrip(
  context: PlanningContext,
  { origin, via, destination }: TripPoints,
): SnappedTrip {
  const { graph } = context;
  const originCandidates = requireSnapCandidates(context, origin, 'origin', 'the start');
  const viaCandidates = via && requireSnapCandidates(context, via, 'via', 'the via point');
  const destinationCandidates = requireSnapCandidates(
    context,
    destination,
    'destination',
    'the destination',
  );
  const departure = getOriginPositions(graph, originCandidates, origin.headingDeg ?? null);
  return {
    origin: departure.origin,
    originTurnBacks: departure.originTurnBacks,
    via: viaCandidates ? getStopPositions(graph, selectViaCandidates(viaCandidates), 'via') : null,
    destination: getStopPositions(graph, destinationCandidates, 'end'),
  };
}

/** The trip with no turning back, then with each permitted turn back. Use the first that has a route. */
export function listTripVariants({
  origin,
  originTurnBacks,
  via,
  destination,
}: SnappedTrip): TripStops[] {
  const originChoices =
    originTurnBacks.length > 0 ? [origin, [...origin, ...originTurnBacks]] : [origin];
  const viaChoices = via ? [false, true] : [false];
  return originChoices.flatMap(originPositions =>
    viaChoices.map(allowsViaTurnBack => ({
      origin: originPositions,
      via,
      destination,
      allowsViaTurnBack,
    })),
  );
}
