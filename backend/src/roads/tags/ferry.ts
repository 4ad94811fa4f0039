import { parseAccessLevel } from './accessValue.ts';
import type { TagContext, Tags } from './tags.ts';

const VEHICLE_KEYS = ['hgv', 'motorcar', 'motor_vehicle', 'vehicle'];
const OTHER_USER_KEYS = ['access', 'foot', 'bicycle'];
const PATH_CLASS = /^(footway|cycleway|path|pedestrian)$/;
const ROAD_CLASS = /^(motorway|trunk|primary|secondary|tertiary|unclassified)$/;
const CLOCK_DURATION = /^(\d{1,3}):(\d\d)(?::(\d\d))?$/;
const ISO_DURATION = /^PT(?:(\d{1,3})H)?(?:(\d{1,4})M)?(?:(\d{1,5})S)?$/;

export function isVehicleFerry(tags: Tags): boolean {
  const admitsVehicles = VEHICLE_KEYS.some(key => {
    const level = parseAccessLevel(tags[key] ?? '');
    return level === 'open' || level === 'local';
  });
  return admitsVehicles || ROAD_CLASS.test(tags.ferry ?? tags.highway ?? '');
}

/** Whether the tags say nothing about who the ferry carries. */
export function isUnspecifiedFerry(tags: Tags): boolean {
  return (
    !isVehicleFerry(tags) &&
    !PATH_CLASS.test(tags.ferry ?? tags.highway ?? '') &&
    [...VEHICLE_KEYS, ...OTHER_USER_KEYS].every(key => tags[key] === undefined)
  );
}

/** Reads minutes, `HH:MM`, `HH:MM:SS` or an ISO 8601 duration. Null is unknown. */
export function parseFerryDurationS(tags: Tags, context: TagContext): number | null {
  const text = tags.duration?.trim().replace(/^(\d+)$/, 'PT$1M');
  if (text === undefined) {
    return null;
  }
  const match = CLOCK_DURATION.exec(text) ?? ISO_DURATION.exec(text) ?? [];
  const [, hours = 0, minutes = 0, seconds = 0] = match;
  const durationS = Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds);
  if (durationS === 0) {
    context.reportUnreadable('duration');
    return null;
  }
  return durationS;
}
