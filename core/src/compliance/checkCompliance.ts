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

export function checkStructure(
  structure: RouteStructure,
  vehicle: CheckedVehicle,
  terms: StructureTerms,
): ObstacleViolation[] {
  const { id: structureId, name, lat, lon, startM, maxHeightM, maxMassT } = structure;
  const violations: ObstacleViolation[] = [];
  function addViolation(
    rule: ObstacleViolation['rule'],
    limitValue: number | null = null,
    vehicleValue: number | null = null,
  ) {
    violations.push({ rule, name, structureId, lat, lon, startM, limitValue, vehicleValue });
  }

  if (terms.isExcluded && !structure.isClearanceOnly) {
    addViolation('excluded');
  }
  if (structure.restricted && !terms.hasCondition) {
    addViolation('restricted');
  }
  if (maxHeightM !== null && isLimitViolated('height', maxHeightM, vehicle)) {
    addViolation('height', maxHeightM, vehicle.heightM);
  }
  if (maxMassT !== null && isLimitViolated('mass', maxMassT, vehicle)) {
    addViolation('mass', maxMassT, vehicle.grossMassT);
  }
  return violations;
}

function checkStructures(
  structures: readonly RouteStructure[],
  vehicle: CheckedVehicle,
  permit: CheckedPermit,
): ObstacleViolation[] {
  // A permit can list far more structures than a route passes, so only the latter are indexed.
  const passedIds = new Set(structures.map(structure => structure.id));
  const excludedIds = permit.excludedStructureIds.filter(id => passedIds.has(id));
  const conditions = permit.conditions.filter(({ structureId }) => passedIds.has(structureId));
  return structures.flatMap(structure =>
    checkStructure(structure, vehicle, {
      isExcluded: excludedIds.includes(structure.id),
      hasCondition: conditions.some(({ structureId }) => structureId === structure.id),
    }),
  );
}

export function toLimitViolation(limit: RouteLimit, vehicle: CheckedVehicle): ObstacleViolation {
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

/** Returns every violation in route order, the network share last. Empty means compliant. */
export function checkCompliance(
  facts: RouteFacts,
  vehicle: CheckedVehicle,
  permit: CheckedPermit,
): Violation[] {
  const obstacles = [
    ...checkStructures(facts.structures, vehicle, permit),
    ...checkLimits(facts, vehicle),
  ].sort((first, second) => first.startM - second.startM);
  const violations: Violation[] = deduplicateViolations(obstacles);
  const { share, gaps } = getNetworkShare(facts);
  if (share < MIN_NETWORK_SHARE) {
    violations.push({ rule: 'network_share', share, gaps });
  }
  return violations;
}
