// Values that the screen derives from the guidance state.
import { getBearingDeg, getPointAtOffset, type Warning } from '@spanwise/core';
import type { PuckPosition } from '../../../shared/services/map';
import { getClosure } from './routeClosure';
import { isMatched, isOnRoute, type GuidanceState } from './state';
import { getActiveWarnings, isWarningPassed } from './warnings';

/** The puck's heading is the bearing across this distance on each side, which smooths corners. */
const HEADING_RADIUS_M = 12;

export type GuidanceMode =
  'locating' | 'approaching' | 'following' | 'rerouting' | 'returning' | 'paused';

export function getGuidanceMode({
  tripState,
  signal,
  tracking,
  reroute,
}: GuidanceState): GuidanceMode {
  if (tripState === 'paused') {
    return 'paused';
  }
  if (signal === 'waiting') {
    return 'locating';
  }
  if (tracking.status === 'off_route') {
    return reroute.failure === null ? 'rerouting' : 'returning';
  }
  return tracking.status === 'on_route' ? 'following' : 'approaching';
}

/** On the route the puck is snapped to the line. Anywhere else it shows the real position. */
export function getPuckPosition(state: GuidanceState): PuckPosition | null {
  const { lastFix } = state.fixFilter;
  if (!isMatched(state)) {
    return lastFix && { lat: lastFix.lat, lon: lastFix.lon, headingDeg: state.headingDeg };
  }
  const { line } = state.prepared;
  const headingDeg = getBearingDeg(
    getPointAtOffset(line, state.progressM - HEADING_RADIUS_M),
    getPointAtOffset(line, state.progressM + HEADING_RADIUS_M),
  );
  return { ...getPointAtOffset(line, state.progressM), headingDeg };
}

/** The nearest active warning, unless the banner is needed for a closed structure or road. */
export function getBannerWarning(state: GuidanceState): Warning | null {
  return state.alarm || getClosure(state) ? null : (getActiveWarnings(state).at(0) ?? null);
}

export function listUpcomingWarnings(state: GuidanceState): Warning[] {
  if (!isOnRoute(state)) {
    return [];
  }
  return state.prepared.route.warnings.filter(
    warning => !isWarningPassed(warning, state.progressM),
  );
}
