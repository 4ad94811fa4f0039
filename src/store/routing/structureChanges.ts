// The phone has no road graph, so it cannot bind a structure to a road. Until the backend has
// checked a change, the structure counts as on the route wherever the route passes near it.
import {
  getLowerLimit,
  type PermitFields,
  type Route,
  type RouteStructure,
  type Structure,
} from '@spanwise/core';
import type { EditedRecords } from '../fleetData/fleetDataState';
import { groupByOffset, type FindNearRoute } from './routeProximity';

/** The distances within which the backend binds a structure to a road. */
const BINDING_RADIUS_M = 50;
const UNBOUND_RADIUS_M = 150;

const BINDING_FIELDS = ['lat', 'lon', 'kind', 'appliesTo', 'region'];
const NO_LIMITS = {
  maxHeightM: null,
  maxMassT: null,
  riskLevel: 'none',
  restricted: false,
} as const;

type Limits = Partial<Pick<Structure, keyof typeof NO_LIMITS>>;

/** An excluded overpass also closes its deck, which a route's facts do not list before that. */
function findNewlyExcludedOverpasses(route: Route, { edits, recordsById }: EditedRecords) {
  return edits.flatMap(({ operation }) => {
    if (operation.type !== 'update' || operation.recordId !== route.permitId) {
      return [];
    }
    const [before, after]: Partial<PermitFields>[] = [operation.baseFields, operation.fields];
    const previousIds = new Set(before.excludedStructureIds);
    return (after.excludedStructureIds ?? []).filter(id => {
      const structure = recordsById.structures.get(id);
      return !previousIds.has(id) && structure?.kind === 'overpass' && structure.appliesTo === null;
    });
  });
}

/** The limits that the backend's check did not include, by structure id. */
export function findUncheckedLimits(route: Route, checkedAt: string, view: EditedRecords) {
  const { structures } = view.recordsById;
  const limitsById = new Map<string, Limits>();
  findNewlyExcludedOverpasses(route, view).forEach(id => limitsById.set(id, {}));

  for (const { operation } of view.edits) {
    const structure = structures.get(operation.recordId);
    if (!structure || operation.type === 'delete') {
      continue;
    }
    const keepsBinding =
      operation.type === 'update' && !BINDING_FIELDS.some(name => name in operation.fields);
    const limits: Limits = keepsBinding ? operation.fields : structure;
    if (Object.keys(NO_LIMITS).some(name => name in limits)) {
      limitsById.set(structure.id, { ...limitsById.get(structure.id), ...limits });
    }
  }

  for (const structure of structures.values()) {
    if (structure.updatedAt > checkedAt) {
      limitsById.set(structure.id, structure);
    }
  }
  return limitsById;
}

export function tightenLimits<T extends Required<Limits>>(structure: T, limits: Limits = {}): T {
  return {
    ...structure,
    maxHeightM: getLowerLimit(structure.maxHeightM, limits.maxHeightM ?? null),
    maxMassT: getLowerLimit(structure.maxMassT, limits.maxMassT ?? null),
    restricted: structure.restricted || limits.restricted === true,
    riskLevel: limits.riskLevel === 'high' ? 'high' : structure.riskLevel,
  };
}

function findPasses(structure: Structure, findNearRoute: FindNearRoute): RouteStructure[] {
  const { id, name, kind, lat, lon, appliesTo, unbound } = structure;
  const radiusM = unbound ? UNBOUND_RADIUS_M : BINDING_RADIUS_M;
  const level = kind === 'overpass' || appliesTo === 'under' ? 'under' : 'on';
  return groupByOffset(findNearRoute(structure, radiusM), 2 * radiusM).map(group => {
    const span = { startM: group[0].offsetM, endM: group[group.length - 1].offsetM };
    return {
      id,
      name,
      kind,
      source: 'fleet',
      level,
      lat,
      lon,
      ...span,
      ...NO_LIMITS,
      condition: null,
    };
  });
}

function getPositionKey({ id, lat, lon }: Structure | RouteStructure): string {
  return `${id}|${lat}|${lon}`;
}

/** Returns the route's structures with every change made after `checkedAt` that adds a limit. */
export function applyStructureChanges(
  route: Route,
  checkedAt: string,
  view: EditedRecords,
  findNearRoute: FindNearRoute,
): RouteStructure[] {
  const limitsById = findUncheckedLimits(route, checkedAt, view);
  const knownPassKeys = new Set(route.structures.map(getPositionKey));
  const passes = [...route.structures];
  for (const id of limitsById.keys()) {
    const structure = view.recordsById.structures.get(id);
    if (structure && !knownPassKeys.has(getPositionKey(structure))) {
      passes.push(...findPasses(structure, findNearRoute));
    }
  }
  return passes
    .map(pass => tightenLimits(pass, limitsById.get(pass.id)))
    .sort((first, second) => first.startM - second.startM);
}
