/** Meets the network share by searching with ever dearer off-network road, and never by padding. */
import {
  FEW_OFF_NETWORK_METERS,
  FEWEST_OFF_NETWORK_METERS,
  findAlternatives,
  PREFER_NETWORK,
  STRONGLY_PREFER_NETWORK,
  type FoundRoute,
  type Objective,
  type TripSearch,
  type TripStops,
} from '../routing/index.ts';
import {
  checkPath,
  isCompliant,
  type CheckedPath,
  type PlanningContext,
} from './planningContext.ts';
import { assertSearchComplete } from './searchLimits.ts';

interface Attempt {
  search: TripSearch;
  route: FoundRoute;
  checked: CheckedPath;
}

export interface CompliantPaths {
  /** Best first. */
  paths: CheckedPath[];
  /** When there are none: the open way with the least off-network road, if there is an open way. */
  closest: CheckedPath | null;
}

function runAttempt(context: PlanningContext, search: TripSearch): Attempt | null {
  const route = search.findBestRoute();
  return route && { search, route, checked: checkPath(context, route.legs) };
}

/** Null when no way is open. Not compliant when no way meets the network share. */
function findBestAttempt(context: PlanningContext, stops: TripStops): Attempt | null {
  const createSearch = (objective: Objective) =>
    context.router.createSearch(stops, context.searchTerms, objective);
  const preferred = runAttempt(context, createSearch(PREFER_NETWORK));
  if (!preferred || isCompliant(preferred.checked)) {
    return preferred;
  }
  // A charge by the meter floods the network when a turn rule forces a route off it, as is usual
  // for a long vehicle.
  const fewest = context.searchTerms.profile.isLong
    ? null
    : runAttempt(context, createSearch(FEWEST_OFF_NETWORK_METERS).limitEffort());
  if (fewest && !isCompliant(fewest.checked) && !fewest.search.hasGivenUp) {
    return fewest;
  }
  // The least extreme objective that finds a compliant route is used.
  const strong = runAttempt(context, createSearch(STRONGLY_PREFER_NETWORK));
  if (strong && isCompliant(strong.checked)) {
    return strong;
  }
  const few = runAttempt(context, createSearch(FEW_OFF_NETWORK_METERS).limitEffort());
  if (few && isCompliant(few.checked)) {
    return few;
  }
  return runAttempt(context, createSearch(FEWEST_OFF_NETWORK_METERS));
}

function addAlternatives(context: PlanningContext, best: Attempt): CheckedPath[] {
  const accepted = [{ cost: best.route.cost, checked: best.checked }];
  findAlternatives(best.search, best.route, route => {
    const checked = checkPath(context, route.legs);
    if (isCompliant(checked)) {
      accepted.push({ cost: route.cost, checked });
    }
    return isCompliant(checked);
  });
  return accepted.sort((first, second) => first.cost - second.cost).map(({ checked }) => checked);
}

export function findCompliantPaths(
  context: PlanningContext,
  variants: readonly TripStops[],
): CompliantPaths {
  let closest: CheckedPath | null = null;
  for (const stops of variants) {
    const attempt = findBestAttempt(context, stops);
    if (attempt && isCompliant(attempt.checked)) {
      return { paths: addAlternatives(context, attempt), closest: null };
    }
    closest = attempt?.checked ?? closest;
  }
  assertSearchComplete(context.router);
  return { paths: [], closest };
}
