import type { Announcement } from './announcement';
import { getCurrentInstruction } from './prompts';
import { getClosure } from './routeClosure';
import { isMatched, type GuidanceState } from './state';
import { getActiveWarnings, getWarningKey } from './warnings';

/** Updates the distance of an announcement that waited in the queue. Returns null if it is stale. */
export function refreshAnnouncement(
  state: GuidanceState,
  announcement: Announcement,
): Announcement | null {
  switch (announcement.type) {
    case 'maneuver': {
      const { index, maneuver } = announcement.instruction;
      const isCurrent = isMatched(state) && getCurrentInstruction(state)?.index === index;
      const distanceM = maneuver.distanceFromStartM - state.progressM;
      return isCurrent ? { ...announcement, distanceM } : null;
    }
    case 'continue':
      return isMatched(state) ? announcement : null;
    case 'warning': {
      const key = getWarningKey(announcement.warning);
      const isActive = getActiveWarnings(state).some(warning => getWarningKey(warning) === key);
      const distanceM = announcement.warning.distanceFromStartM - state.progressM;
      return isActive ? { ...announcement, distanceM } : null;
    }
    case 'closed_structure': {
      const { alarm } = state;
      const isActive = alarm?.structure.id === announcement.structure.id;
      return isActive ? { ...announcement, distanceM: alarm.distanceM } : null;
    }
    case 'route_closed': {
      const distanceM = announcement.violation.startM - state.progressM;
      return getClosure(state) && { ...announcement, distanceM };
    }
    default:
      return announcement;
  }
}
