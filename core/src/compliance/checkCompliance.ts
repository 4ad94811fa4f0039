import type { PermitFields } from '../schemas/permit.ts';
import type { RouteFacts, RouteLimit, RouteStructure } from '../schemas/routeFacts.ts';
import type { ObstacleViolation, Violation } from '../schemas/violation.ts';
import { getVehicleValue, isLimitViolated, type CheckedVehicle } from './limits.ts';
import { findThroughTrafficLimits } from './localAccess.ts';
import { getNetworkShare, MIN_NETWORK_SHARE } from './networkShare.ts';

export type CheckedPermit = Pick<PermitFields, 'excludedStructureIds' | 'conditions'>;

/** What a permit says about one structure. */
export interface StructureTerms {
  isExcluded: boolean;
  hasCondition: boolean;
}

type StructureRule = 'excluded' | 'restricted' | 'height' | 'mass';

const LIMIT_FIELDS = { height: 'maxHeightM', mass: 'maxMassT' } as const;

export function getStructureViolationRules(
  structure: Pick<RouteStructure, 'maxHeightM' | 'maxMassT' | 'restricted' | 'isClearanceOnly'>,
  vehicle: CheckedVehicle,
  terms: StructureTerms,
): StructureRule[] {
  const rules: StructureRule[] = [];
  if (terms.isExcluded && !structure.isClearanceOnly) {
    rules.push('excluded');
  }
  if (structure.restricted && !terms.hasCondition) {
    rules.push('restricted');
  }
  if (structure.maxHeightM !== null && isLimitViolated('height', structure.maxHeightM, vehicle)) {
    rules.push('height');
  }
  if (structure.maxMassT !== null && isLimitViolated('mass', structure.maxMassT, vehicle)) {
    rules.push('mass');
  }
  return rules;
}

function toStructureViolation(
  structure: RouteStructure,
  rule: StructureRule,
  vehicle: CheckedVehicle,
): ObstacleViolation {
  const { id: structureId, name, lat, lon, startM } = structure;
  const isMeasure = rule === 'height' || rule === 'mass';
  const limitValue = isMeasure ? structure[LIMIT_FIELDS[rule]] : null;
  const vehicleValue = isMeasure ? getVehicleValue(rule, vehicle) : null;
  return { rule, name, structureId, lat, lon, startM, limitValue, vehicleValue };
}

/** A permit can list far more structures than a route passes. Then only the latter are indexed. */
function indexPermitIds(ids: string[], structures: readonly RouteStructure[]): Set<string> {
  if (ids.length <= structures.length) {
    return new Set(ids);
  }
  const passedIds = new Set(structures.map(structure => structure.id));
  return new Set(ids.filter(id => passedIds.has(id)));
}

function checkStructures(
  structures: readonly RouteStructure[],
  vehicle: CheckedVehicle,
  permit: CheckedPermit,
): ObstacleViolation[] {
  const excludedIds = indexPermitIds(permit.excludedStructureIds, structures);
  const conditionIds = indexPermitIds(
    permit.conditions.map(condition => condition.structureId),
    structures,
  );
  const violations: ObstacleViolation[] = [];
  for (const structure of structures) {
    const terms = {
      isExcluded: excludedIds.has(structure.id),
      hasCondition: conditionIds.has(structure.id),
    };
    for (const rule of getStructureViolationRules(structure, vehicle, terms)) {
      violations.push(toStructureViolation(structure, rule, vehicle));
    }
  }
  return violations;
}

function toLimitViolation(limit: RouteLimit, vehicle: CheckedVehicle): ObstacleViolation {
  const { rule, name, structureId, lat, lon, startM, value: limitValue } = limit;
  const vehicleValue = getVehicleValue(rule, vehicle);
  return { rule, name, structureId, lat, lon, startM, limitValue, vehicleValue };
}

export function allowsLocalAccess(limit: Pick<RouteLimit, 'rule' | 'exemptsLocalAccess'>): boolean {
  return limit.rule === 'local_access_only' || limit.exemptsLocalAccess === true;
}

function checkLimits(facts: RouteFacts, vehicle: CheckedVehicle): ObstacleViolation[] {
  const violated = facts.limits.filter(limit => isLimitViolated(limit.rule, limit.value, vehicle));
  return [
    ...violated.filter(limit => !allowsLocalAccess(limit)),
    ...findThroughTrafficLimits(violated.filter(allowsLocalAccess), facts),
  ].map(limit => toLimitViolation(limit, vehicle));
}

export function isObstacle(violation: Violation): violation is ObstacleViolation {
  return 'startM' in violation;
}

/** Keeps the first of the violations that state the same limit of one structure or road. */
export function deduplicateViolations(violations: ObstacleViolation[]): ObstacleViolation[] {
  const violationsByKey = new Map<string, ObstacleViolation>();
  for (const violation of violations) {
    const { structureId, name, startM, rule, limitValue } = violation;
    const key = `${structureId ?? name ?? startM}|${rule}|${limitValue}`;
    if (!violationsByKey.has(key)) {
      violationsByKey.set(key, violation);
    }
  }
  return [...violationsByKey.values()];
}

/** Returns the obstacles in route order, once for each time that the route passes them. */
export function findObstacles(
  facts: RouteFacts,
  vehicle: CheckedVehicle,
  permit: CheckedPermit,
): ObstacleViolation[] {
  return [
    ...checkStructures(facts.structures, vehicle, permit),
    ...checkLimits(facts, vehicle),
  ].sort((first, second) => first.startM - second.startM);
}

/** Returns every violation in route order, the network share last. Empty means compliant. */
export function checkCompliance(
  facts: RouteFacts,
  vehicle: CheckedVehicle,
  permit: CheckedPermit,
): Violation[] {
  const violations: Violation[] = deduplicateViolations(findObstacles(facts, vehicle, permit));
  const { share, gaps } = getNetworkShare(facts);
  if (share < MIN_NETWORK_SHARE) {
    violations.push({ rule: 'network_share', share, gaps });
  }
  return violations;
}
