import type {
  LimitRule,
  Network,
  RoadSpan,
  RouteFacts,
  RouteLimit,
  RouteStructure,
  StructureUnknown,
} from '@spanwise/core';
import {
  getPointOnEdge,
  type RoadGraph,
  type RoadPath,
  type RoadStructureType,
} from '../../roads/index.ts';
import { getNetworksInMask } from '../networks/coverage.ts';
import { getCachedRoadLabel } from '../roadNames.ts';
import {
  createMapFacts,
  getPhysicalType,
  type StructureInterval,
} from '../rules/edgeStructures.ts';
import type { TripContext } from '../rules/tripContext.ts';
import { findStructureUnknown, isLimitAtStructure } from '../rules/unknowns.ts';
import { walkPath, type PathLimit, type PathRecords } from './walkPath.ts';

export interface PathFacts extends RouteFacts {
  networksUsed: Network[];
}

/** The kinds of structure that explain a limit on the road through them. */
const TYPES_BY_RULE: Partial<Record<LimitRule, RoadStructureType[]>> = {
  height: ['underpass', 'tunnel'],
  width: ['bridge', 'underpass', 'tunnel'],
  mass: ['bridge'],
  axle_load: ['bridge'],
  dangerous_goods: ['tunnel'],
  ford: ['ford'],
};

const TRAFFIC_RULES: LimitRule[] = ['one_way', 'turn_ban'];
const COVER_TOLERANCE_M = 5;

function roundOffset(offsetM: number): number {
  return Math.round(offsetM * 10) / 10;
}

function roundSpan({ name, startM, endM }: RoadSpan): RoadSpan {
  return { name, startM: roundOffset(startM), endM: roundOffset(endM) };
}

function findLimitOwners(graph: RoadGraph, limit: PathLimit, passes: StructureInterval[]) {
  if (TRAFFIC_RULES.includes(limit.terms.rule)) {
    return [];
  }
  const overlapping = passes.filter(pass => isLimitAtStructure(limit, pass));
  const explaining = overlapping.filter(pass =>
    TYPES_BY_RULE[limit.terms.rule]?.includes(getPhysicalType(graph, pass)),
  );
  return explaining.length > 0
    ? explaining
    : overlapping.filter(
        ({ startM, endM }) =>
          startM <= limit.startM + COVER_TOLERANCE_M && endM >= limit.endM - COVER_TOLERANCE_M,
      );
}

/** Every warning belongs to a structure, so a limit that can warn is given one if it has none. */
function createLimitStructure(graph: RoadGraph, limit: PathLimit): StructureInterval {
  const { edge, offsetM } = limit.position;
  const isHeight = limit.terms.rule === 'height';
  const roadLabel = getCachedRoadLabel(graph, edge) ?? 'unnamed road';
  const facts = createMapFacts({
    id: `limit-${graph.osmWayId[edge]}-${Math.round(offsetM)}`,
    name: `${isHeight ? 'Height' : 'Posted'} limit on ${roadLabel}`,
    kind: isHeight ? 'overpass' : 'crossing',
    level: isHeight ? 'under' : 'on',
    ...getPointOnEdge(graph, edge, offsetM),
  });
  return { startM: limit.startM, endM: limit.endM, facts, mapStructureIndex: null };
}

function toRouteLimit(graph: RoadGraph, limit: PathLimit, owner?: StructureInterval): RouteLimit {
  const { position, terms } = limit;
  const { lat, lon } = getPointOnEdge(graph, position.edge, position.offsetM);
  return {
    rule: terms.rule,
    name: owner?.facts.name ?? getCachedRoadLabel(graph, position.edge),
    structureId: owner?.facts.id ?? null,
    lat,
    lon,
    startM: roundOffset(limit.startM),
    endM: roundOffset(limit.endM),
    value: terms.value,
    exemptsLocalAccess: terms.exemptsLocalAccess,
  };
}

/** Attributes each limit to its structures, adding to `records.structures` where one is needed. */
function attributeLimits(graph: RoadGraph, records: PathRecords) {
  const limitsByPass = new Map<StructureInterval, PathLimit[]>();
  const routeLimits: RouteLimit[] = [];
  for (const limit of records.limits) {
    const owners = findLimitOwners(graph, limit, records.structures);
    if (owners.length === 0 && (limit.terms.rule === 'height' || limit.terms.unknown)) {
      owners.push(createLimitStructure(graph, limit));
      records.structures.push(owners[0]);
    }
    for (const owner of owners) {
      limitsByPass.set(owner, [...(limitsByPass.get(owner) ?? []), limit]);
    }
    if (!limit.terms.unknown) {
      routeLimits.push(toRouteLimit(graph, limit, owners.at(0)));
    }
  }
  return { limitsByPass, routeLimits };
}

function getLowestValue(ownValue: number | null, rule: LimitRule, limits: PathLimit[]) {
  let lowest = ownValue;
  for (const { terms } of limits) {
    if (terms.rule === rule && terms.value !== null && !terms.exemptsLocalAccess) {
      lowest = Math.min(lowest ?? Infinity, terms.value);
    }
  }
  return lowest;
}

function listUnknowns(
  ownUnknown: StructureUnknown | null,
  limits: PathLimit[],
  hasHeight: boolean,
) {
  if (limits.length === 0) {
    return ownUnknown ? [ownUnknown] : undefined;
  }
  const unknownsByKey = new Map<string, StructureUnknown>();
  for (const unknown of [ownUnknown, ...limits.map(limit => limit.terms.unknown)]) {
    if (unknown && !(hasHeight && unknown.type === 'unknown_clearance')) {
      unknownsByKey.set(unknown.type === 'unreadable_limit' ? unknown.rule : unknown.type, unknown);
    }
  }
  return [...unknownsByKey.values()];
}

function toRouteStructure(
  context: TripContext,
  pass: StructureInterval,
  limits: PathLimit[],
  records: PathRecords,
): RouteStructure {
  const { facts } = pass;
  const maxHeightM = getLowestValue(facts.maxHeightM, 'height', limits);
  const ownUnknown = findStructureUnknown(context.graph, pass, records);
  return {
    id: facts.id,
    name: facts.name,
    kind: facts.kind,
    source: facts.source,
    level: facts.level,
    lat: facts.lat,
    lon: facts.lon,
    startM: roundOffset(pass.startM),
    endM: roundOffset(pass.endM),
    maxHeightM,
    maxMassT: getLowestValue(facts.maxMassT, 'mass', limits),
    riskLevel: facts.riskLevel,
    restricted: facts.restricted,
    condition: facts.isClearanceOnly ? null : (context.conditionsById.get(facts.id) ?? null),
    isClearanceOnly: facts.isClearanceOnly,
    unknowns: listUnknowns(ownUnknown, limits, maxHeightM !== null),
  };
}

export function collectFacts(context: TripContext, path: RoadPath): PathFacts {
  const records = walkPath(context, path);
  const { limitsByPass, routeLimits } = attributeLimits(context.graph, records);
  return {
    distanceM: Math.round(records.distanceM),
    viaOffsetM: records.viaOffsetM === null ? null : roundOffset(records.viaOffsetM),
    structures: records.structures
      .map(pass => toRouteStructure(context, pass, limitsByPass.get(pass) ?? [], records))
      .sort((first, second) => first.startM - second.startM),
    limits: routeLimits.sort((first, second) => first.startM - second.startM),
    offNetworkSpans: records.networkGaps.map(roundSpan),
    ferrySpans: records.ferrySpans.map(roundSpan),
    networksUsed: getNetworksInMask(records.networkMask),
  };
}
