import { getOutgoingEdges, reverseDirectedEdge } from '../../roads/index.ts';
import type { Waypoint } from '../search/goal.ts';
import type { TripSearch } from '../search/TripSearch.ts';
import type { Anchor, RouteAnchors } from './anchors.ts';
import { ANY_EDGE, type Detour } from './DetourFinder.ts';
import type { KnownRoutes } from './KnownRoutes.ts';

export const MAX_OVERLAP = 0.75;
/** In ranking, sharing the whole of a known route weighs as much as this share of its cost. */
const OVERLAP_WEIGHT = 0.2;
const MAX_COMBINED_DETOURS = 3;

export interface DetourList {
  detours: Detour[];
  /** How many routes were known when the detours were found. */
  seededRouteCount: number;
}

/** A route made of detours in driving order, with estimated totals. */
interface Candidate {
  detours: Detour[];
  cost: number;
  sharedM: number[];
}

/**
 * The potentials kept a detour off the first `seededRouteCount` routes. It is assumed to share a
 * later route wherever both bypass the best one.
 */
function createCandidate(
  detour: Detour,
  anchors: readonly RouteAnchors[],
  seededRouteCount: number,
): Candidate {
  const { legIndex, fork, rejoin, cost } = detour;
  const { spacingM } = anchors[0].legs[legIndex];
  const sharedM = anchors[rejoin.routeIndex].end.sharedM.map((totalM, routeIndex) => {
    const bypassedM = rejoin.sharedM[routeIndex] - fork.sharedM[routeIndex];
    const assumedM =
      routeIndex < seededRouteCount ? 0 : rejoin.distanceM - fork.distanceM - bypassedM;
    return totalM - bypassedM + assumedM + spacingM;
  });
  return { detours: [detour], cost, sharedM };
}

function getOverlap({ sharedM }: Candidate, known: KnownRoutes): number {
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
function combineCandidates(
  candidates: Candidate[],
  bestEnd: Anchor,
  known: KnownRoutes,
): Candidate {
  const getStretch = ({ cost, detours: [{ fork, rejoin }] }: Candidate) =>
    (cost - bestEnd.cost) / (rejoin.cost - fork.cost);
  const usable = candidates
    .filter(({ detours: [{ fork, rejoin }] }) => fork.routeIndex === 0 && rejoin.routeIndex === 0)
    .sort((first, second) => getStretch(first) - getStretch(second));
  const combined: Candidate = { detours: [], cost: bestEnd.cost, sharedM: bestEnd.sharedM };
  for (const candidate of usable) {
    const [detour] = candidate.detours;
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
        (sharedM, index) => sharedM + candidate.sharedM[index] - bestEnd.sharedM[index],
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
export function rankCandidates(
  { detours, seededRouteCount }: DetourList,
  known: KnownRoutes,
  anchors: readonly RouteAnchors[],
  maxCost: number,
): Detour[][] {
  const [best] = known.routes;
  const singles = detours.map(detour => createCandidate(detour, anchors, seededRouteCount));
  const tooShort = singles.filter(candidate => getOverlap(candidate, known) > MAX_OVERLAP);
  const candidates = singles
    .concat(combineCandidates(tooShort, anchors[0].end, known))
    .filter(candidate => candidate.cost <= maxCost && getOverlap(candidate, known) <= MAX_OVERLAP);
  const getScore = (candidate: Candidate) =>
    candidate.cost / best.cost + OVERLAP_WEIGHT * getOverlap(candidate, known);
  return candidates
    .sort((first, second) => getScore(first) - getScore(second))
    .map(candidate => candidate.detours);
}
