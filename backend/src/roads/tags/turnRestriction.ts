import type { VehicleCondition } from '../graph/vehicleConditions.ts';
import { DANGEROUS_LOAD, parseClauses } from './conditionalValue.ts';
import { splitValues, type TagContext, type Tags } from './tags.ts';

export interface TurnRule {
  /** True for `only_*`, which bans every other way on. */
  isMandatory: boolean;
  /** For example `left_turn`. */
  turn: string;
  conditions: VehicleCondition[];
}

const TRUCK_MODES = ['hgv', 'motor_vehicle', 'vehicle'];
const APPLICABLE_QUALIFIERS = [...TRUCK_MODES, 'hgv_articulated', 'goods', 'hazmat', 'conditional'];
const RESTRICTION_VALUE = /^(no|only)_(left_turn|right_turn|straight_on|u_turn|entry|exit)$/;
/** Values that do not forbid a turn. */
const NO_BAN_VALUE = /^(none|give_way|stop|no_\w+_on_red)$/;

/** The qualifiers of `restriction:hgv`, or null for another key or another class of vehicle. */
function parseQualifiers(key: string): string[] | null {
  const [firstPart, ...qualifiers] = key.split(':');
  const isApplicable = qualifiers.every(qualifier => APPLICABLE_QUALIFIERS.includes(qualifier));
  return firstPart === 'restriction' && isApplicable ? qualifiers : null;
}

/** The rules of a relation that can bind a truck. A timed rule is always on. */
export function parseTurnRules(tags: Tags, context: TagContext): TurnRule[] {
  const typeQualifiers = parseQualifiers(tags.type ?? '');
  if (!typeQualifiers) {
    return [];
  }
  const exceptsTrucks = splitValues(tags.except ?? '').some(mode => TRUCK_MODES.includes(mode));
  const rules: TurnRule[] = [];
  for (const [key, value = ''] of Object.entries(tags)) {
    const keyQualifiers = parseQualifiers(key);
    const qualifiers = [...typeQualifiers, ...(keyQualifiers ?? [])];
    const isForDangerousGoods = qualifiers.includes('hazmat');
    if (!keyQualifiers || (exceptsTrucks && !isForDangerousGoods && !qualifiers.includes('hgv'))) {
      continue;
    }
    const loadConditions = isForDangerousGoods ? [DANGEROUS_LOAD] : [];
    for (const clause of parseClauses({ key, value }, context)) {
      const match = RESTRICTION_VALUE.exec(clause.value);
      if (match) {
        const conditions = [...loadConditions, ...clause.conditions];
        rules.push({ isMandatory: match[1] === 'only', turn: match[2], conditions });
      } else if (!NO_BAN_VALUE.test(clause.value)) {
        context.reportUnreadable(key);
      }
    }
  }
  return rules;
}
