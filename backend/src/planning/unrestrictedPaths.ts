import type { RoadPath } from '../roads/index.ts';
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
 * What a search that ignores structures, limits and networks would offer, best first. `checkedPaths`
 * spares a second check of the same path.
 */
export function findUnrestrictedPaths(
  context: PlanningContext,
  variants: readonly TripStops[],
  checkedPaths: readonly CheckedPath[],
): CheckedPath[] {
  const { profile, turnBanMask } = context.searchTerms;
  const searchTerms = { profile, turnBanMask, rules: getUnrestrictedRules(context.graph) };
  context.router.setLabelBudget(EXPLANATION_LABEL_BUDGET);
  for (const stops of variants) {
    const search = context.router.createSearch(stops, searchTerms, IGNORE_NETWORK);
    const best = search.findBestRoute();
    if (best) {
      return [best, ...findAlternatives(search, best)].map(
        ({ legs }) =>
          checkedPaths.find(({ path }) => hasSameEdges(path, legs)) ?? checkPath(context, legs),
      );
    }
  }
  return [];
}
