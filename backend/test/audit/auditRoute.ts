import { decodePolyline, getDistanceM, interpolatePoint } from '@spanwise/core';
import { findPathViolations, isOnNetwork, measureNetworkShare } from './pathRules.ts';
import { isDirectionAllowed, isLocalAccess } from './tagRules.ts';

/** A shorter step cannot be told from rounding, so neither its road nor its direction is known. */
const MIN_STEP_M = 1.6;
const MAX_SNAP_DISTANCE_M = 32;
const LINE_MATCH_DISTANCE_M = 25;
/** A line that ends at a junction may be matched a few meters beyond it. */
const SHARE_TOLERANCE_M = 20;

/** Where several moves fit, the route may be on any of them. */
function selectMove(trip, candidates) {
  const isOpen = move => findPathViolations(trip, [move]).length === 0;
  const open = candidates.length > 1 ? candidates.filter(isOpen) : [];
  return open.find(move => !isLocalAccess(move.segment.way.tags)) ?? open[0] ?? candidates[0];
}

/** A step of the polyline that is on no road gives `undefined`. */
export function traceRoute(trip, route) {
  const points = decodePolyline(route.polyline);
  const allowsTurnBack = route.notices.some(({ at }) => at === 'via');
  const moves = [];
  let offsetM = 0;
  let viaMove;
  for (const [index, to] of points.slice(1).entries()) {
    const stepM = getDistanceM(points[index], to);
    if (stepM >= MIN_STEP_M) {
      moves.push(selectMove(trip, trip.map.findMoves(points[index], to)));
      viaMove = offsetM + stepM / 2 < route.viaOffsetM ? moves.at(-1) : viaMove;
    }
    offsetM += stepM;
  }
  return moves.map(move =>
    move && move === viaMove ? { ...move, endsAtVia: true, allowsTurnBack } : move,
  );
}

/** One line stands for both carriageways of a divided road. */
function isApproved(trip, segment) {
  if (isOnNetwork(trip, segment)) {
    return true;
  }
  const midpoint = interpolatePoint(...segment.nodes, 0.5);
  return (
    !isDirectionAllowed(segment.way.tags, false) &&
    trip.map
      .findSegmentsNear(midpoint, LINE_MATCH_DISTANCE_M)
      .some(other => isOnNetwork(trip, other))
  );
}

function findMissedStops({ origin, via, destination }, route) {
  const points = decodePolyline(route.polyline);
  const stops = [
    ['origin', origin, points.slice(0, 1)],
    ['via point', via, points],
    ['destination', destination, points.slice(-1)],
  ];
  return stops
    .filter(
      ([, stop, candidates]) =>
        stop && candidates.every(point => getDistanceM(point, stop) > MAX_SNAP_DISTANCE_M),
    )
    .map(([name]) => `missed ${name}`);
}

/** Returns a description of each rule that `route` breaks. */
export function auditRoute(trip, route) {
  const moves = traceRoute(trip, route);
  if (moves.includes(undefined)) {
    return ['a step of the polyline is on no road'];
  }
  const violations = [...findMissedStops(trip, route), ...findPathViolations(trip, moves)];
  const { countedM, offNetworkM } = measureNetworkShare(moves, segment =>
    isApproved(trip, segment),
  );
  if (offNetworkM > 0.05 * countedM + SHARE_TOLERANCE_M) {
    violations.push(`network share: ${Math.round(offNetworkM)} of ${Math.round(countedM)} m off`);
  }
  return violations;
}
