import { getOutgoingEdges, reverseDirectedEdge } from '../../roads/index.ts';
import type { Waypoint } from '../search/goal.ts';
import type { TripSearch } from '../search/TripSearch.ts';
import { measureAnchors, type Anchor } from './anchors.ts';
import { ANY_EDGE, DetourFinder, type Detour } from './DetourFinder.ts';
import type { KnownRoutes } from './KnownRoutes.ts';

export const MAX_OVERLAP = 0.75;
/** In ranking, sharing the whole of a known route weighs as much as this share of its cost. */
const OVERLAP_WEIGHT = 0.2;
const MAX_COMBINED_DETOURS = 3;

/** A route made of detours in driving order, with estimated totals. */
interface Candidate {
  detours: Detour[];
  cost: number;
  sharedM: number[];
}

function getOverlap({ sharedM }: Pick<Candidate, 'sharedM'>, known: KnownRoutes): number {
  return known.routes.reduce(
    (largest, route, index) => Math.max(largest, sharedM[index] / route.distanceM),
    0,
  );
}

function areDisjoint(first: Detour, second: Detour): boolean {
  return (
    first.rejoin.distanceM <= second.fork.distanceM ||
    second.rejoin.distanceM <= first.fork.distanceM
  );
}

/** Joins detours from the best route that are each too short to make a different route. */
function combineDetours(detours: Detour[], bestEnd: Anchor, known: KnownRoutes): Candidate {
  const getStretch = ({ cost, fork, rejoin }: Detour) =>
    (cost - bestEnd.cost) / (rejoin.cost - fork.cost);
  const usable = detours
    .filter(detour => detour.fork.routeIndex === 0 && detour.rejoin.routeIndex === 0)
    .sort((first, second) => getStretch(first) - getStretch(second));
  const combined: Candidate = { detours: [], cost: bestEnd.cost, sharedM: bestEnd.sharedM };
  for (const detour of usable) {
    if (
      combined.detours.length === MAX_COMBINED_DETOURS ||
      getOverlap(combined, known) <= MAX_OVERLAP
    ) {
      break;
    }
    if (combined.detours.every(other => areDisjoint(detour, other))) {
      combined.detours.push(detour);
      combined.cost += detour.cost - bestEnd.cost;
      combined.sharedM = combined.sharedM.map(
        (sharedM, index) => sharedM + detour.sharedM[index] - bestEnd.sharedM[index],
      );
    }
  }
  combined.detours.sort((first, second) => first.fork.distanceM - second.fork.distanceM);
  return combined;
}

export function toWaypoint(
  { costModel, stopGoals }: TripSearch,
  { legIndex, node, directedEdge }: Detour,
): Waypoint {
  if (directedEdge !== ANY_EDGE) {
    return { legIndex, node, directedEdges: [directedEdge] };
  }
  // A route on the stop's own edge would end before it reaches the node.
  const directedEdges = Array.from(
    getOutgoingEdges(costModel.graph, node),
    reverseDirectedEdge,
  ).filter(edge => !stopGoals[legIndex].positions.some(position => position.directedEdge === edge));
  return { legIndex, node, directedEdges };
}

/** The detours of routes that promise to differ enough from the known ones, best first. */
export function findCandidates(
  search: TripSearch,
  known: KnownRoutes,
  maxCost: number,
): Detour[][] {
  const [best] = known.routes;
  const anchors = known.routes.map((_, routeIndex) => measureAnchors(search, known, routeIndex));
  const detours = best.legs.flatMap((_, legIndex) =>
    new DetourFinder({ search, known, anchors, legIndex }, maxCost).findDetours(),
  );
  const shortDetours = detours.filter(detour => getOverlap(detour, known) > MAX_OVERLAP);
  const candidates = detours
    .map((detour): Candidate => ({ detours: [detour], cost: detour.cost, sharedM: detour.sharedM }))
    .concat(combineDetours(shortDetours, anchors[0].end, known))
    .filter(candidate => candidate.cost <= maxCost && getOverlap(candidate, known) <= MAX_OVERLAP);
  const getScore = (candidate: Candidate) =>
    candidate.cost / best.cost + OVERLAP_WEIGHT * getOverlap(candidate, known);
  return candidates
    .sort((first, second) => getScore(first) - getScore(second))
    .map(candidate => candidate.detours);
}
