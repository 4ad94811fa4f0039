import { getCalendarDay, getDistanceM, type RouteNotice } from '@spanwise/core';
import type { RoadGraph, RoadPath } from '../roads/index.ts';
import { getPointAlongEdge } from '../routing/index.ts';
import type { CheckedPath, PlanningContext } from './planningContext.ts';
import type { SnappedTrip, TripPoints } from './snapTrip.ts';

const MAX_UNANNOUNCED_SHORTFALL_M = 50;

interface PlannedTrip {
  points: TripPoints;
  trip: SnappedTrip;
  checked: CheckedPath;
  durationS: number;
}

function getEndPoint(graph: RoadGraph, path: RoadPath) {
  const { edges, endM } = path[path.length - 1];
  return getPointAlongEdge(graph, edges[edges.length - 1], endM);
}

function isAfterPermit({ permit, timeZone }: PlanningContext, timeMs: number): boolean {
  // No zone is a whole day ahead of UTC, so the slow conversion is needed only near the last day.
  return timeMs >= Date.parse(permit.validTo) && getCalendarDay(timeMs, timeZone) > permit.validTo;
}

export function listNotices(
  context: PlanningContext,
  { points, trip, checked, durationS }: PlannedTrip,
): RouteNotice[] {
  const { path, departureEdge } = checked;
  const notices: RouteNotice[] = [];
  if (trip.originTurnBacks.some(position => position.directedEdge === departureEdge)) {
    notices.push({ type: 'turn_back', at: 'origin' });
  }
  if (path.length > 1 && path[0].edges.at(-1) !== path[1].edges[0]) {
    notices.push({ type: 'turn_back', at: 'via' });
  }
  const shortfallM = getDistanceM(getEndPoint(context.graph, path), points.destination);
  if (shortfallM > MAX_UNANNOUNCED_SHORTFALL_M) {
    notices.push({ type: 'ends_short', distanceM: Math.round(shortfallM) });
  }
  if (isAfterPermit(context, context.nowMs + 1000 * durationS)) {
    notices.push({ type: 'permit_ends_before_arrival' });
  }
  return notices;
}
