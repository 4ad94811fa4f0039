import type { RoadLimit } from '../graph/limits.ts';
import type { VehicleCondition } from '../graph/vehicleConditions.ts';
import { createBan, createUnreadableBan, parseAccessLevel } from './accessValue.ts';
import { applyException, MEASURE_RULES, parseClauses } from './conditionalValue.ts';
import { getDirectionName, type TagContext, type Tags } from './tags.ts';

/** Most specific first. */
const MODES = ['hgv', 'access:hgv', 'motor_vehicle', 'vehicle', 'access'];
/** A ban on these is taken to cover trucks unless `hgv` is tagged. A permission is not. */
const LIGHTER_MODES = ['goods', 'motorcar'];
const TRUCK_KEY = /hgv|goods/;

function parseAccessValue(
  key: string,
  value: string,
  conditions: VehicleCondition[],
  context: TagContext,
): RoadLimit[] {
  const level = parseAccessLevel(value);
  const closedRule = TRUCK_KEY.test(key) ? 'truck_ban' : 'no_access';
  if (level === 'open') {
    return [];
  }
  if (level === null) {
    context.reportUnreadable(key);
    return [createUnreadableBan(closedRule, conditions)];
  }
  const exemptsDestination = level === 'local';
  const [condition] = conditions;
  if (conditions.some(({ property }) => property === 'dgClass')) {
    return [{ ...createBan('dangerous_goods', conditions), exemptsDestination }];
  }
  // `no @ (weight>7.5)` is a mass limit, and is explained to the driver as one.
  if (conditions.length === 1 && condition.property !== 'dgClass' && condition.operator === '>') {
    const rule = MEASURE_RULES[condition.property];
    return [
      { reading: 'figure', rule, value: condition.value, conditions: [], exemptsDestination },
    ];
  }
  return [createBan(exemptsDestination ? 'local_access_only' : closedRule, conditions)];
}

/** The keys that give access in `direction`, most specific first. */
function getAccessKeys(direction: number): string[] {
  return MODES.flatMap(mode => [`${mode}:${getDirectionName(direction)}`, mode]);
}

/** Keys that can close a road to trucks but cannot open it. */
function getSupplementaryKeys(direction: number, decidingKey: string | undefined): string[] {
  const laneKeys = MODES.flatMap(mode => [
    `${mode}:lanes`,
    `${mode}:lanes:${getDirectionName(direction)}`,
  ]);
  const keys = ['hgv_articulated', ...laneKeys, ...LIGHTER_MODES];
  return decidingKey?.includes('hgv') ? keys.filter(key => key.includes('hgv')) : keys;
}

/** `defaultLimits` apply when no access key has a readable value. */
export function parseAccessLimits(
  tags: Tags,
  direction: number,
  context: TagContext,
  defaultLimits: RoadLimit[],
): RoadLimit[] {
  const parseKey = (key: string) => {
    const value = tags[key];
    return value === undefined ? [] : parseAccessValue(key, value, [], context);
  };
  const keys = getAccessKeys(direction);
  const decidingKey = keys.find(key => parseAccessLevel(tags[key] ?? '') !== null);
  const consultedKeys = decidingKey ? keys.slice(0, keys.indexOf(decidingKey) + 1) : keys;
  let baseLimits = [...consultedKeys.flatMap(parseKey), ...(decidingKey ? [] : defaultLimits)];

  const conditionalLimits: RoadLimit[] = [];
  const isOpenedToTrucks = decidingKey?.includes('hgv') && tags[decidingKey] === 'yes';
  for (const baseKey of keys) {
    const key = `${baseKey}:conditional`;
    const value = tags[key];
    const isConsulted = consultedKeys.includes(baseKey);
    for (const clause of value === undefined ? [] : parseClauses({ key, value }, context)) {
      if (isConsulted && parseAccessLevel(clause.value) !== null) {
        baseLimits = baseLimits.map(limit => applyException(limit, clause));
      }
      if (isConsulted || !isOpenedToTrucks || clause.conditions.length > 0) {
        conditionalLimits.push(...parseAccessValue(key, clause.value, clause.conditions, context));
      }
    }
  }
  const supplementaryLimits = getSupplementaryKeys(direction, decidingKey).flatMap(parseKey);
  return [...baseLimits, ...conditionalLimits, ...supplementaryLimits];
}

export function isClosedToMotorVehicles(tags: Tags): boolean {
  const generalAccess = tags.motor_vehicle ?? tags.vehicle ?? tags.access;
  return [tags.hgv ?? generalAccess, tags.motorcar ?? generalAccess].every(
    value => value !== undefined && parseAccessLevel(value) === 'closed',
  );
}
