/** Translates the limits of the road data and the networks to those of the compliance check. */
import {
  getVehicleValue,
  type CheckedVehicle,
  type LimitRule,
  type StructureUnknown,
} from '@spanwise/core';
import {
  getDirection,
  getEdge,
  getEdgeLimits,
  includesDirection,
  meetsConditions,
  type RoadLimit,
  type VehicleMeasure,
} from '../../roads/index.ts';
import type { Interval } from '../spans.ts';
import type { TripContext } from './tripContext.ts';

export interface LimitTerms {
  rule: LimitRule;
  value: number | null;
  exemptsLocalAccess: boolean;
  /** Set for a limit with no usable value, which warns and never blocks. */
  unknown: StructureUnknown | null;
}

export interface LimitInterval extends Interval {
  terms: LimitTerms;
}

const RULE_BY_MEASURE: Partial<Record<VehicleMeasure, LimitRule>> = {
  widthM: 'width',
  lengthM: 'length',
  grossMassT: 'mass',
  maxAxleLoadT: 'axle_load',
  axleCount: 'axle_count',
};

/** Assumed for a vehicle whose axle groups are not recorded. */
const DEFAULT_GROUP_AXLE_COUNT = 2;
/** One millimeter or one kilogram. */
const MEASURE_RESOLUTION = 0.001;

export function createLimitTerms(
  rule: LimitRule,
  value: number | null = null,
  exemptsLocalAccess = false,
): LimitTerms {
  return { rule, value, exemptsLocalAccess, unknown: null };
}

/** The load on the heaviest axle at which the vehicle's heaviest group reaches `groupLimitT`. */
function toAxleLimitT(groupLimitT: number, vehicle: CheckedVehicle): number {
  const axleLoadT = getVehicleValue('axle_load', vehicle) ?? vehicle.maxAxleLoadT;
  const groupLoadT =
    vehicle.axleGroups.length > 0
      ? Math.max(...vehicle.axleGroups.map(group => group.massT))
      : DEFAULT_GROUP_AXLE_COUNT * axleLoadT;
  return (groupLimitT * axleLoadT) / groupLoadT;
}

/** States a ban on vehicles above one figure as that limit, so that its reason has the figures. */
function toThresholdTerms(limit: RoadLimit): LimitTerms | null {
  const [condition] = limit.conditions;
  const isVehicleBan = limit.rule === 'truck_ban' || limit.rule === 'no_access';
  if (!isVehicleBan || limit.conditions.length !== 1 || condition.property === 'dgClass') {
    return null;
  }
  const rule = RULE_BY_MEASURE[condition.property];
  if (!rule || !condition.operator.startsWith('>')) {
    return null;
  }
  const resolution = rule === 'axle_count' ? 1 : MEASURE_RESOLUTION;
  const maxValue = condition.operator === '>=' ? condition.value - resolution : condition.value;
  return createLimitTerms(rule, maxValue, limit.exemptsDestination);
}

/** Returns null when the limit is aimed at other vehicles. */
export function toLimitTerms(limit: RoadLimit, vehicle: CheckedVehicle): LimitTerms | null {
  if (!meetsConditions(vehicle, limit.conditions)) {
    return null;
  }
  const rule = limit.rule === 'axle_group_load' ? 'axle_load' : limit.rule;
  const terms = createLimitTerms(rule, limit.value, limit.exemptsDestination);
  switch (limit.reading) {
    case 'unreadable':
      return rule === 'dangerous_goods' && vehicle.dgClass === null
        ? null
        : { ...terms, unknown: { type: 'unreadable_limit', rule } };
    case 'legal_height':
      return { ...terms, unknown: { type: 'unknown_clearance' } };
    case 'figure':
      return limit.rule === 'axle_group_load'
        ? { ...terms, value: toAxleLimitT(limit.value, vehicle) }
        : terms;
    case 'ban':
      return toThresholdTerms(limit) ?? terms;
    case 'below_legal_height':
      return terms;
  }
}

/**
 * The limits met on a directed edge. Offsets are from the first point of its edge. `walkPath` calls
 * this only where `getMapRecordIndex` or a span index has an entry, so a new source needs one too.
 */
export function getLimitIntervals(context: TripContext, directedEdge: number): LimitInterval[] {
  const { graph, vehicle } = context;
  const edge = getEdge(directedEdge);
  const intervals: LimitInterval[] = [];
  for (const { limit, startM, endM, directionMask } of getEdgeLimits(graph, edge)) {
    const terms = toLimitTerms(limit, vehicle);
    if (terms && includesDirection(directionMask, getDirection(directedEdge))) {
      intervals.push({ startM, endM, terms });
    }
  }
  if (context.isEnclosed[edge]) {
    const terms = createLimitTerms('local_access_only');
    intervals.push({ startM: 0, endM: graph.lengthM[edge], terms });
  }
  for (const index of context.limitIndexes) {
    for (const { startM, endM, rule, value } of index.getSpans(edge)) {
      intervals.push({ startM, endM, terms: createLimitTerms(rule, value) });
    }
  }
  return intervals;
}
