import {
  isObstacle,
  type ObstacleViolation,
  type Route,
  type RouteResponse,
  type Violation,
} from '@spanwise/core';
import type { StructureMarker } from '../../../shared/map';

function getObstacleId({ structureId, lat, lon }: ObstacleViolation): string {
  return structureId ?? `${lat},${lon}`;
}

/** Equal for the same fault on two routes. */
export function getViolationKey(violation: Violation): string {
  return isObstacle(violation)
    ? `${getObstacleId(violation)} ${violation.rule} ${violation.limitValue}`
    : violation.rule;
}

export function getDistinctViolations(violations: readonly Violation[]): Violation[] {
  return [
    ...new Map(violations.map(violation => [getViolationKey(violation), violation])).values(),
  ];
}

/** Why there is no route, or else why the hidden routes are hidden. */
export function listViolations({
  routes,
  blockingStructures,
  noRoute,
  hiddenRoutes,
}: RouteResponse): Violation[] {
  if (routes.length > 0) {
    return getDistinctViolations(hiddenRoutes.flatMap(route => route.violations));
  }
  return getDistinctViolations([
    ...blockingStructures.flatMap(structure => structure.violations),
    ...(noRoute?.violations ?? []),
  ]);
}

/** One marker for each structure or road position among `violations`. */
export function getClosedMarkers(violations: readonly Violation[]): StructureMarker[] {
  const markers = new Map<string, StructureMarker>();
  for (const violation of violations.filter(isObstacle)) {
    const { name, lat, lon } = violation;
    const id = getObstacleId(violation);
    markers.set(id, { id, name: name ?? '', lat, lon, status: 'closed' });
  }
  return [...markers.values()];
}

/** A structure that the route passes twice counts once. */
export function countWarnedStructures({ warnings }: Route): number {
  return new Set(warnings.map(warning => warning.structureId)).size;
}
