/** Height, width, length, mass and axle limits, which share one key syntax. */
import type { LimitReading, MeasureRule, RoadLimit } from '../graph/limits.ts';
import {
  applyException,
  DANGEROUS_LOAD,
  DESTINATION_TERMS,
  parseClauses,
  type Clause,
} from './conditionalValue.ts';
import { parseMeasureValue } from './measureValue.ts';
import {
  findQualifiedTags,
  isTagSet,
  splitValues,
  type QualifiedTag,
  type TagContext,
  type Tags,
} from './tags.ts';

// Plain `width` and `height` describe the road or structure itself, not the traffic.
const RULES_BY_KEY: [string, MeasureRule][] = [
  ['maxheight', 'height'],
  ['maxwidth', 'width'],
  ['maxlength', 'length'],
  ['maxweight', 'mass'],
  ['maxweightrating', 'mass'],
  ['maxgcweight', 'mass'],
  ['maxgcweightrating', 'mass'],
  ['maxaxleload', 'axle_load'],
  ['maxbogieweight', 'axle_group_load'],
  ['maxaxles', 'axle_count'],
];

const NO_LIMIT_WORDS = ['', 'none', 'no', 'unlimited'];
const UNSIGNED_WORDS = ['default', 'unsigned', 'no_sign', 'no_indications'];

function parseReading(
  text: string,
  tag: QualifiedTag,
  rule: MeasureRule,
  context: TagContext,
): LimitReading | null {
  const word = text.toLowerCase();
  const isSignedKey = tag.qualifiers.includes('signed');
  if (UNSIGNED_WORDS.includes(word) || (isSignedKey && word === 'no')) {
    return rule === 'height' ? { reading: 'legal_height', rule, value: null } : null;
  }
  if (NO_LIMIT_WORDS.includes(word) || (isSignedKey && word === 'yes')) {
    return null;
  }
  if (rule === 'height' && word === 'below_default') {
    return { reading: 'below_legal_height', rule, value: null };
  }
  // Signs for articulated vehicles often measure from the kingpin, which is not overall length.
  const isKingpinLength = rule === 'length' && tag.qualifiers.includes('hgv_articulated');
  const value = isKingpinLength ? null : parseMeasureValue(text, rule, context.region);
  if (value === null) {
    context.reportUnreadable(tag.key);
    return { reading: 'unreadable', rule, value: null };
  }
  return { reading: 'figure', rule, value };
}

/** `maxweight:destination` and `maxweight:hazmat` state a condition in the key. */
function parseQualifiedClauses(tag: QualifiedTag, context: TagContext): Clause[] {
  const isForDestination = tag.qualifiers.some(qualifier => DESTINATION_TERMS.includes(qualifier));
  const loadConditions = tag.qualifiers.includes('hazmat') ? [DANGEROUS_LOAD] : [];
  return parseClauses(tag, context).map(clause => ({
    ...clause,
    conditions: [...loadConditions, ...clause.conditions],
    isForDestination: clause.isForDestination || isForDestination,
  }));
}

function parseClauseLimits(
  clause: Clause,
  tag: QualifiedTag,
  rule: MeasureRule,
  context: TagContext,
): RoadLimit[] {
  return splitValues(clause.value).flatMap(text => {
    const reading = parseReading(text, tag, rule, context);
    return reading
      ? [{ ...reading, conditions: clause.conditions, exemptsDestination: false }]
      : [];
  });
}

/** No sign can lift a clearance or a bridge's rating, and the map does not say which mass is one. */
function isPhysicalLimit(tags: Tags, tag: QualifiedTag, rule: MeasureRule): boolean {
  return rule === 'height' || tag.qualifiers.includes('physical') || isTagSet(tags.bridge);
}

function parseKeyLimits(
  tags: Tags,
  keyTags: QualifiedTag[],
  rule: MeasureRule,
  context: TagContext,
): RoadLimit[] {
  const entries = keyTags.flatMap(tag =>
    parseQualifiedClauses(tag, context).map(clause => ({
      tag,
      clause,
      limits: parseClauseLimits(clause, tag, rule, context),
    })),
  );
  const exceptions = entries
    .filter(({ limits }) => limits.every(limit => limit.reading === 'figure'))
    .map(({ clause }) => clause);
  return entries.flatMap(({ tag, limits }) => {
    if (tag.value.includes('@') || isPhysicalLimit(tags, tag, rule)) {
      return limits;
    }
    return limits.map(limit => exceptions.reduce(applyException, limit));
  });
}

export function parseMeasureLimits(
  tags: Tags,
  direction: number,
  context: TagContext,
): RoadLimit[] {
  return RULES_BY_KEY.flatMap(([baseKey, rule]) =>
    parseKeyLimits(tags, findQualifiedTags(tags, baseKey, direction), rule, context),
  );
}
