// Raises and clears each structure warning separately, by distance along the route.
import type { Route, Warning } from '@spanwise/core';
import type { Announcement } from './announcement';
import { createSpanLookup, getValueAtOffset, type SpanLookup } from './spanLookup';
import { createTransition, isOnRoute, type GuidanceState, type Transition } from './state';

export const WARNING_DISTANCE_M = 800;
export const REMINDER_DISTANCE_M = 200;
/** Keeps a warning up until the rear of the vehicle has also left the structure. */
const EXIT_MARGIN_M = 25;

const NO_WARNINGS: readonly Warning[] = [];

export interface AnnouncedWarning {
  key: string;
  endM: number;
  isReminder: boolean;
}

/** Includes the message, so that a warning whose hazards change is announced again. */
export function getWarningKey({ structureId, distanceFromStartM, message }: Warning): string {
  return `${structureId}:${distanceFromStartM}:${message}`;
}

export function hasCondition(warning: Warning): boolean {
  return warning.severity === 'restricted_conditional';
}

export function isWarningPassed({ endM }: Pick<Warning, 'endM'>, progressM: number): boolean {
  return progressM >= endM + EXIT_MARGIN_M;
}

export function createWarningLookup(route: Route): SpanLookup<readonly Warning[]> {
  const spans = route.warnings.map(warning => ({
    startM: warning.distanceFromStartM - WARNING_DISTANCE_M,
    endM: warning.endM + EXIT_MARGIN_M,
    value: warning,
  }));
  return createSpanLookup(spans, warnings => (warnings.length > 0 ? warnings : NO_WARNINGS));
}

/** Returns the warnings that are within range and not yet passed, nearest first. */
export function getActiveWarnings(state: GuidanceState): readonly Warning[] {
  return isOnRoute(state)
    ? getValueAtOffset(state.prepared.warnings, state.progressM)
    : NO_WARNINGS;
}

export function announceWarnings(state: GuidanceState): Transition {
  // An estimate can overshoot, so only a matched fix expires the record of an announcement.
  const announcedWarnings = state.announcedWarnings.filter(
    announced => !isWarningPassed(announced, state.tracking.match.furthestM),
  );
  const announcements: Announcement[] = [];
  for (const warning of getActiveWarnings(state)) {
    const key = getWarningKey(warning);
    const distanceM = warning.distanceFromStartM - state.progressM;
    const isReminder = hasCondition(warning) && distanceM <= REMINDER_DISTANCE_M;
    const isAnnounced = announcedWarnings.some(
      announced => announced.key === key && (announced.isReminder || !isReminder),
    );
    if (!isAnnounced && state.progressM <= warning.endM) {
      announcedWarnings.push({ key, endM: warning.endM, isReminder });
      announcements.push({ type: 'warning', warning, distanceM });
    }
  }
  return createTransition({ ...state, announcedWarnings }, ...announcements);
}
