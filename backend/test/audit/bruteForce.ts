import { findPathViolations, isOnNetwork, measureNetworkShare } from './pathRules.ts';
import { createMove } from './RawMap.ts';

const MAX_MOVE_COUNT = 9;
/** Paths whose off-network lengths differ by less than this are tied. */
const TIE_TOLERANCE_M = 25;

/** Yields every open path from `fraction` of `segment`, toward the end `endFraction`, through `stops`. */
function* extendPath(trip, moves, { segment, fraction }, endFraction, stops) {
  const [stop, ...laterStops] = stops;
  if (stop.segment === segment && (stop.fraction - fraction) * (endFraction - fraction) > 0) {
    const endsAtVia = laterStops.length > 0;
    const path = [
      ...moves,
      { ...createMove(segment, fraction, stop.fraction), endsAtVia, allowsTurnBack: endsAtVia },
    ];
    if (findPathViolations(trip, path).length === 0) {
      yield* endsAtVia ? leaveStop(trip, path, stop, laterStops) : [path];
    }
  }
  const move = createMove(segment, fraction, endFraction);
  const path = [...moves, move];
  // The last moves are enough for pruning, since a path is checked whole at each stop.
  if (path.length < MAX_MOVE_COUNT && findPathViolations(trip, path.slice(-2)).length === 0) {
    for (const next of move.endNode.segments.filter(other => other !== segment)) {
      const start = { segment: next, fraction: next.nodes.indexOf(move.endNode) };
      yield* extendPath(trip, path, start, 1 - start.fraction, stops);
    }
  }
}

function* leaveStop(trip, moves, stop, laterStops) {
  yield* extendPath(trip, moves, stop, 0, laterStops);
  yield* extendPath(trip, moves, stop, 1, laterStops);
}

/** Every path of a few moves that obeys all rules except the network share. */
export function findOpenPaths(trip) {
  return leaveStop(
    trip,
    [],
    trip.origin,
    trip.via ? [trip.via, trip.destination] : [trip.destination],
  );
}

/**
 * Whether the planner must find a route: every open path with the fewest off-network meters meets
 * the share. A path that meets it only by being longer is padded, and need not be found.
 */
export function isRouteRequired(trip) {
  const shares = [];
  for (const moves of findOpenPaths(trip)) {
    const share = measureNetworkShare(moves, segment => isOnNetwork(trip, segment));
    if (share.offNetworkM === 0) {
      return true;
    }
    shares.push(share);
  }
  shares.sort((first, second) => first.offNetworkM - second.offNetworkM);
  const tied = shares.filter(
    ({ offNetworkM }) => offNetworkM <= shares[0].offNetworkM + TIE_TOLERANCE_M,
  );
  return (
    tied.length > 0 &&
    tied.every(share => share.offNetworkM + TIE_TOLERANCE_M <= 0.05 * share.countedM)
  );
}
