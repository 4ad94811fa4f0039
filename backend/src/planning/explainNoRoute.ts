import {
  deduplicateViolations,
  formatViolationMessage,
  isObstacle,
  type NoRoute,
  type RouteResponse,
  type Violation,
} from '@spanwise/core';
import { toBlockingStructures } from '../restrictions/index.ts';
import {
  FEWEST_CLOSURES,
  FEWEST_CLOSURES_ON_NETWORK,
  getUnrestrictedRules,
  IGNORE_NETWORK,
  visitBlockedRoutes,
  type TripStops,
} from '../routing/index.ts';
import { checkPath, type CheckedPath, type PlanningContext } from './planningContext.ts';
import { EXPLANATION_LABEL_BUDGET } from './searchLimits.ts';

export type NoRouteExplanation = Pick<RouteResponse, 'blockingStructures' | 'noRoute'>;

const MAX_MESSAGE_OBSTACLES = 5;

const CAUSE_MESSAGES: Record<NoRoute['cause'], string> = {
  blocked: 'Every permitted way is closed to this vehicle.',
  network_share: 'No way keeps to the permit’s networks.',
  no_network_data:
    'No approved roads are loaded for the networks that are on the permit and enabled.',
  tight_turn:
    'Every way has a hairpin or a turn across a median that is too tight for this vehicle.',
  disconnected: 'No public road joins these points in the direction of travel.',
};

function isShareViolation(violation: Violation): boolean {
  return violation.rule === 'network_share';
}

/** When an off-network way is open, only a way that would meet the network share counts as blocked. */
function findBlockedPaths(
  context: PlanningContext,
  stops: TripStops,
  mustMeetShare: boolean,
): CheckedPath[] {
  const objective = mustMeetShare ? FEWEST_CLOSURES_ON_NETWORK : FEWEST_CLOSURES;
  const blockedPaths: CheckedPath[] = [];
  visitBlockedRoutes(context.router.createSearch(stops, context.searchTerms, objective), route => {
    const checked = checkPath(context, route.legs);
    if (mustMeetShare && checked.violations.some(isShareViolation)) {
      return null;
    }
    blockedPaths.push(checked);
    return checked.violations
      .filter(isObstacle)
      .flatMap(({ structureId }) =>
        structureId === null ? [] : context.rules.getStructureEdges(structureId),
      );
  });
  return blockedPaths;
}

function findPathsThroughTurnBans(context: PlanningContext, stops: TripStops): CheckedPath[] {
  const { graph, router, searchTerms } = context;
  const terms = {
    profile: searchTerms.profile,
    turnBanMask: 0,
    rules: getUnrestrictedRules(graph),
  };
  const route = router.createSearch(stops, terms, IGNORE_NETWORK).findBestRoute();
  return route ? [checkPath(context, route.legs)] : [];
}

/** The paths whose violations explain the missing route. Each fallback relaxes more rules. */
function findExplainingPaths(
  context: PlanningContext,
  stops: TripStops,
  closest: CheckedPath | null,
  unrestrictedPaths: readonly CheckedPath[],
): readonly CheckedPath[] {
  if (closest) {
    const blockedPaths = context.rules.hasNetworkData ? findBlockedPaths(context, stops, true) : [];
    const meetingShare = unrestrictedPaths.filter(path => !path.violations.some(isShareViolation));
    return [...(blockedPaths.length > 0 ? blockedPaths : meetingShare), closest];
  }
  const blockedPaths = findBlockedPaths(context, stops, false);
  if (blockedPaths.length > 0) {
    return blockedPaths;
  }
  return unrestrictedPaths.length > 0
    ? unrestrictedPaths
    : findPathsThroughTurnBans(context, stops);
}

function isCutOffByTightTurns(
  { graph, router, searchTerms }: PlanningContext,
  stops: TripStops,
): boolean {
  const { profile, turnBanMask } = searchTerms;
  const shortVehicleTerms = {
    profile: { ...profile, isLong: false },
    turnBanMask,
    rules: getUnrestrictedRules(graph),
  };
  return (
    profile.isLong &&
    router.createSearch(stops, shortVehicleTerms, IGNORE_NETWORK).findBestRoute() !== null
  );
}

function findCause(
  context: PlanningContext,
  stops: TripStops,
  violations: Violation[],
): NoRoute['cause'] {
  if (violations.some(isObstacle)) {
    return 'blocked';
  }
  if (violations.some(isShareViolation)) {
    return context.rules.hasNetworkData ? 'network_share' : 'no_network_data';
  }
  return isCutOffByTightTurns(context, stops) ? 'tight_turn' : 'disconnected';
}

function formatMessage(
  { rules }: PlanningContext,
  cause: NoRoute['cause'],
  violations: Violation[],
): string {
  const shareViolations = violations.filter(isShareViolation);
  const listed = [
    ...violations.filter(isObstacle).slice(0, MAX_MESSAGE_OBSTACLES),
    ...shareViolations,
  ];
  const sentences = [CAUSE_MESSAGES[cause], ...listed.map(formatViolationMessage)];
  if (shareViolations.length > 0 && rules.networksNeedingSource.length > 0) {
    sentences.push(
      `${rules.networksNeedingSource.join(', ')} has several sources: name those that apply on the permit.`,
    );
  }
  return sentences.join(' ');
}

/**
 * `closest` is the best open way, if there is one. `unrestrictedPaths` explain a trip that only
 * roads closed to through traffic would allow.
 */
export function explainNoRoute(
  context: PlanningContext,
  stops: TripStops,
  closest: CheckedPath | null,
  unrestrictedPaths: readonly CheckedPath[],
): NoRouteExplanation {
  context.router.setLabelBudget(EXPLANATION_LABEL_BUDGET);
  const paths = findExplainingPaths(context, stops, closest, unrestrictedPaths);
  const violations = [
    ...deduplicateViolations(paths.flatMap(path => path.violations.filter(isObstacle))),
    ...(closest?.violations.filter(isShareViolation) ?? []),
  ];
  const cause = findCause(context, stops, violations);
  return {
    blockingStructures: toBlockingStructures(
      paths.flatMap(path => path.facts.structures),
      violations,
    ),
    noRoute: { cause, violations, message: formatMessage(context, cause, violations) },
  };
}
