import { BACKWARD, FORWARD } from '../graph/edges.ts';
import type { RoadLimit } from '../graph/limits.ts';
import { parseAccessLimits } from './access.ts';
import { createBan } from './accessValue.ts';
import { parseDangerousGoodsLimits } from './dangerousGoods.ts';
import { parseMeasureLimits } from './measureLimits.ts';
import { isTagSet, type TagContext, type Tags } from './tags.ts';

export interface DirectedLimit {
  limit: RoadLimit;
  directionMask: number;
}

const LIMIT_KEY = /^(max(?!speed)|hgv|hazmat|access|motor_vehicle|motorcar|vehicle|goods)/;

export function isFord(tags: Tags): boolean {
  return isTagSet(tags.ford) || tags.highway === 'ford';
}

function parseSurfaceLimits(tags: Tags): RoadLimit[] {
  const isImpassable = tags.impassable === 'yes' || tags.smoothness === 'impassable';
  return [
    ...(isFord(tags) ? [createBan('ford')] : []),
    ...(isImpassable ? [createBan('no_access')] : []),
  ];
}

/** True when `other` stops every vehicle that `limit` stops, or measures what it leaves unknown. */
function isSupersededBy(limit: RoadLimit, other: RoadLimit): boolean {
  if (other.rule !== limit.rule || other.reading !== 'figure' || other.conditions.length > 0) {
    return false;
  }
  if (limit.reading === 'figure') {
    return other.value < limit.value && (limit.exemptsDestination || !other.exemptsDestination);
  }
  return limit.reading === 'legal_height';
}

/** Every limit of a way or node. `defaultLimits` apply when it has no readable access tag. */
export function parseLimits(
  tags: Tags,
  context: TagContext,
  defaultLimits: RoadLimit[] = [],
): DirectedLimit[] {
  // Most roads have no such key, so their parsers can be skipped.
  const hasLimitKey = Object.keys(tags).some(key => LIMIT_KEY.test(key));
  const limitsByJson = new Map<string, DirectedLimit>();
  for (const direction of [FORWARD, BACKWARD]) {
    const taggedLimits = hasLimitKey
      ? [
          ...parseMeasureLimits(tags, direction, context),
          ...parseAccessLimits(tags, direction, context, defaultLimits),
          ...parseDangerousGoodsLimits(tags, direction, context),
        ]
      : defaultLimits;
    const limits = [...taggedLimits, ...parseSurfaceLimits(tags)];
    for (const limit of limits) {
      if (!limits.some(other => isSupersededBy(limit, other))) {
        const json = JSON.stringify(limit);
        const directionMask = (limitsByJson.get(json)?.directionMask ?? 0) | (1 << direction);
        limitsByJson.set(json, { limit, directionMask });
      }
    }
  }
  return [...limitsByJson.values()];
}
