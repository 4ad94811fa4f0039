import type { RoadLimit } from '../graph/limits.ts';
import {
  createBan,
  createUnreadableBan,
  parseAccessLevel,
  type AccessLevel,
} from './accessValue.ts';
import { DANGEROUS_LOAD, parseClauses } from './conditionalValue.ts';
import { findQualifiedTags, type TagContext, type Tags } from './tags.ts';

/** A single letter is a tunnel category, of which only A admits every load. */
function parseHazmatLevel(value: string): AccessLevel | null {
  if (/^[A-E]$/i.test(value)) {
    return value.toUpperCase() === 'A' ? 'open' : 'closed';
  }
  return parseAccessLevel(value);
}

/** A ban on any class, such as `hazmat:explosive` or `hazmat:water`, covers every dangerous load. */
export function parseDangerousGoodsLimits(
  tags: Tags,
  direction: number,
  context: TagContext,
): RoadLimit[] {
  const limits: RoadLimit[] = [];
  for (const tag of findQualifiedTags(tags, 'hazmat', direction)) {
    for (const clause of tag.qualifiers.includes('signed') ? [] : parseClauses(tag, context)) {
      const level = parseHazmatLevel(clause.value);
      const conditions = [DANGEROUS_LOAD, ...clause.conditions];
      if (level === null) {
        context.reportUnreadable(tag.key);
        limits.push(createUnreadableBan('dangerous_goods', conditions));
      } else if (level !== 'open') {
        const exemptsDestination = level === 'local';
        limits.push({ ...createBan('dangerous_goods', conditions), exemptsDestination });
      }
    }
  }
  return limits;
}
