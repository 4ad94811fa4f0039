/** Parses `value @ condition; value @ condition`, the form of every `:conditional` tag. */
import type { Region } from '@spanwise/core';
import type { MeasureRule, RoadLimit } from '../graph/limits.ts';
import type {
  ComparisonOperator,
  MeasureCondition,
  VehicleCondition,
  VehicleMeasure,
} from '../graph/vehicleConditions.ts';
import { parseMeasureValue } from './measureValue.ts';
import { OTHER_ROAD_USERS, type QualifiedTag, type TagContext } from './tags.ts';

export interface Clause {
  value: string;
  conditions: VehicleCondition[];
  isForDestination: boolean;
  /** Depends on hours, weather or anything else that a route cannot know. */
  isUncertain: boolean;
}

export const DANGEROUS_LOAD: VehicleCondition = { property: 'dgClass' };
export const DESTINATION_TERMS = ['destination', 'delivery', 'local'];

export const MEASURE_RULES: Record<VehicleMeasure, MeasureRule> = {
  heightM: 'height',
  widthM: 'width',
  lengthM: 'length',
  grossMassT: 'mass',
  maxAxleLoadT: 'axle_load',
  axleCount: 'axle_count',
};

const MEASURES = new Map<string, VehicleMeasure>([
  ['height', 'heightM'],
  ['width', 'widthM'],
  ['length', 'lengthM'],
  ['weight', 'grossMassT'],
  ['weightrating', 'grossMassT'],
  ['gcweight', 'grossMassT'],
  ['axleload', 'maxAxleLoadT'],
  ['axles', 'axleCount'],
]);

const NEGATED_OPERATORS = { '<': '>=', '<=': '>', '>=': '<', '>': '<=' } as const;

const COMPARISON = /^(?:max)?([a-z]+)\s*(<=|>=|<|>|=)\s*(.+)$/i;
const DANGEROUS_GOODS_TERM = /^(hazmat(:\w+)?|placarded)$/;
/** A semicolon begins a clause only when a value and an `@` follow it. */
const CLAUSE_SEPARATOR = /;(?=[^;()@]*@)/;
/** A semicolon before a day, month or time continues a list of hours, so it is not an "or". */
const ALTERNATIVE_SEPARATOR =
  /\sor\s|;(?!\s*(?:\d|(?:mo|tu|we|th|fr|sa|su|ph|sh|jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)\b))/i;

function parseComparison(term: string, region: Region): MeasureCondition | null {
  const [, name = '', operator, valueText] = COMPARISON.exec(term) ?? [];
  const property = MEASURES.get(name.toLowerCase());
  const value = property && parseMeasureValue(valueText, MEASURE_RULES[property], region);
  return value ? { property, operator: operator as ComparisonOperator, value } : null;
}

/** Returns null when `text` names another kind of road user. */
function parseConjunction(text: string, key: string, context: TagContext) {
  const result = {
    conditions: [] as VehicleCondition[],
    isForDestination: false,
    isUncertain: false,
  };
  for (const term of text.split(/\sand\s|&+/i).map(part => part.trim())) {
    const word = term.toLowerCase();
    const comparison = parseComparison(term, context.region);
    if (comparison) {
      result.conditions.push(comparison);
    } else if (DANGEROUS_GOODS_TERM.test(word)) {
      result.conditions.push(DANGEROUS_LOAD);
    } else if (DESTINATION_TERMS.includes(word)) {
      result.isForDestination = true;
    } else if (OTHER_ROAD_USERS.has(word)) {
      return null;
    } else {
      result.isUncertain = true;
      if (/[<>=]/.test(term)) {
        context.reportUnreadable(key);
      }
    }
  }
  return result;
}

/** A value with no `@` gives one clause that always holds. Each "or" gives a clause of its own. */
export function parseClauses(
  tag: Pick<QualifiedTag, 'key' | 'value'>,
  context: TagContext,
): Clause[] {
  return tag.value.split(CLAUSE_SEPARATOR).flatMap(clauseText => {
    const [valueText, ...conditionTexts] = clauseText.split('@');
    const value = valueText.trim();
    const alternatives = conditionTexts
      .join(' ')
      .replace(/[()]/g, ' ')
      .split(ALTERNATIVE_SEPARATOR)
      .filter(text => text.trim() !== '');
    if (alternatives.length === 0) {
      return [{ value, conditions: [], isForDestination: false, isUncertain: false }];
    }
    return alternatives.flatMap(text => {
      const conjunction = parseConjunction(text, tag.key, context);
      return conjunction ? [{ value, ...conjunction }] : [];
    });
  });
}

/**
 * Narrows `limit` so that it spares the traffic for which `clause` sets another value. An exception
 * that cannot be stated exactly, such as one for certain hours, leaves the limit as it is.
 */
export function applyException(limit: RoadLimit, clause: Clause): RoadLimit {
  const termCount = clause.conditions.length + Number(clause.isForDestination);
  if (clause.isUncertain || termCount !== 1) {
    return limit;
  }
  if (clause.isForDestination) {
    return { ...limit, exemptsDestination: true };
  }
  const [condition] = clause.conditions;
  if (condition.property === 'dgClass' || condition.operator === '=') {
    return limit;
  }
  const negation = { ...condition, operator: NEGATED_OPERATORS[condition.operator] };
  return { ...limit, conditions: [...limit.conditions, negation] };
}
