import { MIN_NETWORK_SHARE, LOCAL_ACCESS_ALLOWANCE_M } from '@spanwise/core';
import { CLOSED_FLAGS, RuleFlag } from '../restrictions/index.ts';
import { getEdge, isFerry, type RoadPath } from '../roads/index.ts';
import {
  findAlternatives,
  getUnrestrictedRules,
  IGNORE_NETWORK,
  type TripStops,
} from '../routing/index.ts';
import { checkPath, type CheckedPath, type PlanningContext } from './planningContext.ts';
import { EXPLANATION_LABEL_BUDGET } from './searchLimits.ts';

function hasSameEdges(first: RoadPath, second: RoadPath): boolean {
  return first.every(({ edges }, legIndex) => {
    const otherEdges = second[legIndex].edges;
    return (
      edges.length === otherEdges.length && edges.every((edge, index) => edge === otherEdges[index])
    );
  });
}

/**
 * False only if `checkPath` would find no violation. For the network share, `countedM` is a lower
 * bound and `offNetworkM` an upper bound.
 */
function mayHaveViolation({ graph, rules }: PlanningContext, path: RoadPath): boolean {
  let countedM = -2 * LOCAL_ACCESS_ALLOWANCE_M;
  let offNetworkM = 0;
  for (const { edges } of path) {
    for (let index = 0; index < edges.length; index++) {
      const directedEdge = edges[index];
      if (rules.flags[directedEdge] & (CLOSED_FLAGS | RuleFlag.LocalAccess)) {
        return true;
      }
      const isWholeRoad = index > 0 && index < edges.length - 1 && !isFerry(graph, directedEdge);
      countedM += isWholeRoad ? graph.lengthM[getEdge(directedEdge)] : 0;
      offNetworkM += rules.offNetworkM[getEdge(directedEdge)];
    }
  }
  return Math.ceil(offNetworkM) >= Math.floor((1 - MIN_NETWORK_SHARE) * countedM);
}

/** What a search that ignores structures, limits and networks would offer, best first. */
function searchUnrestricted(context: PlanningContext, variants: readonly TripStops[]): RoadPath[] {
  const { profile, turnBanMask } = context.searchTerms;
  const searchTerms = { profile, turnBanMask, rules: getUnrestrictedRules(context.graph) };
  context.router.setLabelBudget(EXPLANATION_LABEL_BUDGET);
  for (const stops of variants) {
    const search = context.router.createSearch(stops, searchTerms, IGNORE_NETWORK);
    const best = search.findBestRoute();
    if (best) {
      return [best, ...findAlternatives(search, best)].map(route => route.legs);
    }
  }
  return [];
}

/**
 * The unrestricted paths, checked. Unless `compliantPaths` is empty, it omits those that cannot have
 * a violation.
 */
export function findUnrestrictedPaths(
  context: PlanningContext,
  variants: readonly TripStops[],
  compliantPaths: readonly CheckedPath[],
): CheckedPath[] {
  const mayBeHidden = (path: RoadPath) =>
    !compliantPaths.some(compliant => hasSameEdges(compliant.path, path)) &&
    mayHaveViolation(context, path);
  return searchUnrestricted(context, variants)
    .filter(path => compliantPaths.length === 0 || mayBeHidden(path))
    .map(path => checkPath(context, path));
}
