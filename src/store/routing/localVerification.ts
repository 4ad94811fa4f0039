import {
  checkCompliance,
  findObstacles,
  getWarnings,
  isObstacle,
  isPermitValid,
  type Permit,
  type Route,
  type RouteCheckResponse,
  type Violation,
} from '@spanwise/core';
import type { EditedRecords } from '../fleetData/fleetDataState';
import { findCorridorLimits, findWithdrawnSpans } from './corridorChanges';
import { createRouteSearch } from './routeProximity';
import { applyStructureChanges } from './structureChanges';

export interface RouteVerification {
  /** With current structures, conditions and warnings. */
  route: Route;
  /** Empty when the route is compliant. An obstacle is listed once for each pass. */
  violations: Violation[];
  /** When the backend last calculated or checked the route. */
  checkedAt: string;
  /** Whether the backend responded to this verification. */
  isConfirmed: boolean;
}

function applyUncheckedChanges(route: Route, checkedAt: string, view: EditedRecords): Route {
  const findNearRoute = createRouteSearch(route);
  const structures = applyStructureChanges(route, checkedAt, view, findNearRoute);
  return {
    ...route,
    structures,
    structureIds: [...new Set(structures.map(structure => structure.id))],
    limits: [...route.limits, ...findCorridorLimits(route, checkedAt, view, findNearRoute)],
    offNetworkSpans: [...route.offNetworkSpans, ...findWithdrawnSpans(route, view, findNearRoute)],
  };
}

function applyPermitTerms(route: Route, permit: Permit): Route {
  const conditions = new Map(permit.conditions.map(entry => [entry.structureId, entry]));
  const structures = route.structures.map(structure =>
    structure.isClearanceOnly && !structure.condition
      ? structure
      : { ...structure, condition: conditions.get(structure.id) ?? null },
  );
  return { ...route, structures, permitSpeedLimitKmh: permit.speedLimitKmh };
}

/** A route does not record which operator sources it uses, so any change may remove one. */
function hasEditedNetworkSources(permit: Permit, { edits }: EditedRecords): boolean {
  return edits.some(
    ({ operation }) =>
      operation.type === 'update' &&
      operation.recordId === permit.id &&
      'networkSources' in operation.fields,
  );
}

function checkPermit(
  route: Route,
  permit: Permit,
  view: EditedRecords,
  today: string,
): Violation[] {
  const coversRoute =
    !hasEditedNetworkSources(permit, view) &&
    permit.vehicleId === route.vehicleId &&
    permit.region === route.region &&
    route.networksUsed.every(network => permit.networks.includes(network));
  if (!coversRoute) {
    return [{ rule: 'permit_unavailable' }];
  }
  return isPermitValid(permit, today) ? [] : [{ rule: 'permit_dates' }];
}

function checkAgainstFleetData(
  route: Route,
  checkedAt: string,
  view: EditedRecords,
  today: string,
) {
  const vehicle = view.recordsById.vehicles.get(route.vehicleId);
  const permit = view.recordsById.permits.get(route.permitId);
  if (!vehicle || vehicle.archived) {
    return { route, violations: [{ rule: 'vehicle_unavailable' } as const] };
  }
  if (!permit) {
    return { route, violations: [{ rule: 'permit_unavailable' } as const] };
  }
  const facts = applyPermitTerms(applyUncheckedChanges(route, checkedAt, view), permit);
  return {
    route: { ...facts, warnings: getWarnings(facts, vehicle, route.region) },
    violations: [
      ...checkPermit(route, permit, view, today),
      ...checkCompliance(facts, vehicle, permit),
      // `checkCompliance` has only the first pass of an obstacle, which can be behind the vehicle.
      ...findObstacles(facts, vehicle, permit),
    ],
  };
}

function getPassKey(violation: Violation): string {
  return isObstacle(violation)
    ? [violation.rule, violation.structureId, violation.startM, violation.limitValue].join('|')
    : violation.rule;
}

function mergeViolations(violations: Violation[]): Violation[] {
  const distinct = [...new Map(violations.map(entry => [getPassKey(entry), entry])).values()];
  return [
    ...distinct.filter(violation => !isObstacle(violation)),
    ...distinct.filter(isObstacle).sort((first, second) => first.startM - second.startM),
  ];
}

/** Adds what this device knows to the backend's last check. It never clears a backend violation. */
export function verifyLocally(
  plannedRoute: Route,
  lastCheck: RouteCheckResponse | undefined,
  view: EditedRecords,
  today: string,
): RouteVerification {
  const checkedAt = lastCheck?.checkedAt ?? plannedRoute.createdAt;
  const checkedRoute = { ...plannedRoute, ...lastCheck?.routeUpdate };
  const { route, violations } = checkAgainstFleetData(checkedRoute, checkedAt, view, today);
  return {
    route,
    violations: mergeViolations([...(lastCheck?.violations ?? []), ...violations]),
    checkedAt,
    isConfirmed: false,
  };
}
