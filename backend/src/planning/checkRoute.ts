import {
  decodePolyline,
  getWarnings,
  measureLine,
  sliceLine,
  type LatLon,
  type MeasuredLine,
  type RouteCheckRequest,
  type RouteCheckResponse,
} from '@spanwise/core';
import { hasTightTurn } from '../routing/index.ts';
import { getStructureIds } from './buildRoute.ts';
import { matchPolyline } from './matchPolyline.ts';
import { checkPath, type PlanningContext } from './planningContext.ts';

export type EarlierRoute = Pick<RouteCheckRequest, 'polyline' | 'viaOffsetM'>;

function splitIntoLegs(points: LatLon[], viaOffsetM: number | null): MeasuredLine[] {
  const line = measureLine(points);
  if (viaOffsetM === null) {
    return [line];
  }
  return [sliceLine(line, 0, viaOffsetM), sliceLine(line, viaOffsetM, line.lengthM)].map(
    measureLine,
  );
}

export function checkRoute(
  context: PlanningContext,
  { polyline, viaOffsetM = null }: EarlierRoute,
): RouteCheckResponse {
  const { graph, rules, vehicle, permit } = context;
  const checkedAt = new Date(context.nowMs).toISOString();
  const points = decodePolyline(polyline);
  const path = points.length < 2 ? null : matchPolyline(graph, splitIntoLegs(points, viaOffsetM));
  if (!path) {
    return {
      violations: [{ rule: 'roads_changed' }],
      routeUpdate: null,
      closedStructures: [],
      checkedAt,
    };
  }
  const checked = checkPath(context, path);
  const isTooTight = hasTightTurn(graph, context.searchTerms.profile, checked.path);
  const { networksUsed, ...facts } = checked.facts;
  return {
    violations: isTooTight ? [...checked.violations, { rule: 'tight_turn' }] : checked.violations,
    routeUpdate: {
      ...facts,
      structureIds: getStructureIds(checked),
      warnings: getWarnings(facts, vehicle, graph.region),
      permitSpeedLimitKmh: permit.speedLimitKmh,
    },
    closedStructures: rules.findClosedStructures(points),
    checkedAt,
  };
}
