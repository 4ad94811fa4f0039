import { DirectionMask } from '../graph/edges.ts';
import { parseClauses } from './conditionalValue.ts';
import type { TagContext, Tags } from './tags.ts';

/** Most specific first. */
const ONE_WAY_KEYS = ['oneway:hgv', 'oneway:motor_vehicle', 'oneway:vehicle', 'oneway'];

const MASKS_BY_VALUE = new Map<string, number>([
  ['yes', DirectionMask.Forward],
  ['true', DirectionMask.Forward],
  ['1', DirectionMask.Forward],
  ['-1', DirectionMask.Backward],
  ['reverse', DirectionMask.Backward],
  ['no', DirectionMask.Both],
  ['false', DirectionMask.Both],
  ['0', DirectionMask.Both],
  ['alternating', DirectionMask.Both],
  // A tidal road changes direction by the hour, and a route cannot know the hour.
  ['reversible', 0],
]);

export function isRoundabout(tags: Tags): boolean {
  return tags.junction === 'roundabout' || tags.junction === 'circular';
}

function parseDirectionMask(key: string, value: string, context: TagContext): number {
  const mask = MASKS_BY_VALUE.get(value.trim().toLowerCase());
  if (mask === undefined) {
    context.reportUnreadable(key);
  }
  return mask ?? DirectionMask.Forward;
}

/** The `DirectionMask` of the directions that are open at all hours. */
export function parseOpenDirections(tags: Tags, context: TagContext): number {
  const decidingKey = ONE_WAY_KEYS.find(key => tags[key] !== undefined) ?? 'oneway';
  const isImplied = isRoundabout(tags) || tags.highway?.startsWith('motorway');
  let mask = parseDirectionMask(
    decidingKey,
    tags[decidingKey] ?? (isImplied ? 'yes' : 'no'),
    context,
  );
  for (const key of ['oneway:conditional', 'oneway:hgv:conditional']) {
    const value = tags[key];
    for (const clause of value === undefined ? [] : parseClauses({ key, value }, context)) {
      mask &= parseDirectionMask(key, clause.value, context);
    }
  }
  return mask;
}
