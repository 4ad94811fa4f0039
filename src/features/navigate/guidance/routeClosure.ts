// Announces a change of the fleet data that makes the rest of the route non-compliant.
import { deduplicateViolations, isObstacle, type Violation } from '@spanwise/core';
import type { Announcement } from './announcement';
import { createTransition, type GuidanceState, type Transition } from './state';
import { REMINDER_DISTANCE_M, WARNING_DISTANCE_M } from './warnings';

export interface AnnouncedClosure {
  key: string;
  /** How many of the warning and reminder distances had been reached. */
  stage: number;
}

function isViolationAhead(violation: Violation, progressM: number): boolean {
  if (violation.rule === 'network_share') {
    return violation.gaps.some(gap => gap.endM >= progressM);
  }
  return !isObstacle(violation) || violation.startM >= progressM;
}

/** Returns the next pass of each obstacle, in route order, then the violations of the whole route. */
export function listViolationsAhead(
  violations: readonly Violation[],
  progressM: number,
): Violation[] {
  const violationsAhead = violations.filter(violation => isViolationAhead(violation, progressM));
  const obstacles = violationsAhead
    .filter(isObstacle)
    .sort((first, second) => first.startM - second.startM);
  return [
    ...deduplicateViolations(obstacles),
    ...violationsAhead.filter(violation => !isObstacle(violation)),
  ];
}

export function getClosure({ violations, tracking }: GuidanceState): Violation | null {
  return listViolationsAhead(violations, tracking.match.furthestM).at(0) ?? null;
}

function describeClosure(
  violation: Violation,
  progressM: number,
): AnnouncedClosure & { announcement: Announcement } {
  if (!isObstacle(violation)) {
    return {
      key: violation.rule,
      stage: 0,
      announcement: { type: 'status', status: 'route_invalid' },
    };
  }
  const distanceM = violation.startM - progressM;
  return {
    key: violation.structureId ?? `${violation.rule}:${violation.name}`,
    stage: [WARNING_DISTANCE_M, REMINDER_DISTANCE_M].filter(rangeM => distanceM <= rangeM).length,
    announcement: { type: 'route_closed', violation, distanceM },
  };
}

export function announceClosure(state: GuidanceState): Transition {
  const violation = getClosure(state);
  if (violation === null) {
    return createTransition({ ...state, announcedClosure: null });
  }
  const { key, stage, announcement } = describeClosure(violation, state.progressM);
  if (state.announcedClosure?.key === key && state.announcedClosure.stage >= stage) {
    return createTransition(state);
  }
  return createTransition({ ...state, announcedClosure: { key, stage } }, announcement);
}
