import {
  decodePolyline,
  getBearingAtOffset,
  getPointAtOffset,
  getTurnAngleDeg,
  measureLine,
  type NetworkSegmentFields,
  type RoadSpan,
  type Route,
  type RouteLimit,
} from '@spanwise/core';
import type { LineProjection } from '../../features/navigate/guidance/segmentIndex';
import type { EditOperation } from '../edits/edit';
import type { EditedRecords } from '../fleetData/fleetDataState';
import { groupByOffset, type FindNearRoute } from './routeProximity';

const MATCH_RADIUS_M = 25;
const SAMPLE_INTERVAL_M = 25;
const MAX_ANGLE_DEG = 30;

function isParallel(firstBearingDeg: number, secondBearingDeg: number): boolean {
  const angleDeg = Math.abs(getTurnAngleDeg(firstBearingDeg, secondBearingDeg));
  return angleDeg <= MAX_ANGLE_DEG || angleDeg >= 180 - MAX_ANGLE_DEG;
}

/** The spans of the route that run along `corridor`, in either direction. */
function findSharedSpans(corridor: NetworkSegmentFields, findNearRoute: FindNearRoute) {
  const line = measureLine(decodePolyline(corridor.polyline));
  const projections: LineProjection[] = [];
  for (let offsetM = 0; offsetM < line.lengthM + SAMPLE_INTERVAL_M; offsetM += SAMPLE_INTERVAL_M) {
    const bearingDeg = getBearingAtOffset(line, offsetM);
    const nearby = findNearRoute(getPointAtOffset(line, offsetM), MATCH_RADIUS_M);
    projections.push(...nearby.filter(projection => isParallel(projection.bearingDeg, bearingDeg)));
  }
  return groupByOffset(projections, 2 * SAMPLE_INTERVAL_M).map(group => ({
    ...group[0].point,
    name: corridor.source,
    startM: group[0].offsetM,
    endM: group[group.length - 1].offsetM,
  }));
}

function countsForRoute({ network, permitId }: NetworkSegmentFields, route: Route): boolean {
  return route.networks.includes(network) && (permitId === null || permitId === route.permitId);
}

function listRules(corridor: NetworkSegmentFields, route: Route) {
  const rules: Pick<RouteLimit, 'rule' | 'value'>[] = [];
  if (corridor.maxHeightM !== null) {
    rules.push({ rule: 'height', value: corridor.maxHeightM });
  }
  if (corridor.dgProhibited) {
    rules.push({ rule: 'dangerous_goods', value: null });
  }
  if (corridor.prohibited && countsForRoute(corridor, route)) {
    rules.push({ rule: 'network_ban', value: null });
  }
  return rules;
}

/** The limits on the route from corridors that have an unsent edit or changed after `checkedAt`. */
export function findCorridorLimits(
  route: Route,
  checkedAt: string,
  { edits, recordsById }: EditedRecords,
  findNearRoute: FindNearRoute,
): RouteLimit[] {
  const editedIds = new Set(edits.map(edit => edit.operation.recordId));
  const limits: RouteLimit[] = [];
  for (const corridor of recordsById.networkSegments.values()) {
    const isUnchecked = editedIds.has(corridor.id) || corridor.updatedAt > checkedAt;
    for (const rule of isUnchecked ? listRules(corridor, route) : []) {
      const spans = findSharedSpans(corridor, findNearRoute);
      limits.push(...spans.map(span => ({ ...rule, ...span, structureId: null })));
    }
  }
  return limits;
}

function approvesRoute(corridor: NetworkSegmentFields, route: Route): boolean {
  return countsForRoute(corridor, route) && !corridor.prohibited;
}

/** Returns the corridor as it was, when `operation` deletes it, moves it or ends its approval. */
function findWithdrawnCorridor(operation: EditOperation, route: Route, view: EditedRecords) {
  if (operation.collection !== 'networkSegments' || !('baseFields' in operation)) {
    return null;
  }
  const current = view.recordsById.networkSegments.get(operation.recordId);
  const previous = { ...current, ...operation.baseFields } as NetworkSegmentFields;
  const isStillApproved = current?.polyline === previous.polyline && approvesRoute(current, route);
  return approvesRoute(previous, route) && !isStillApproved ? previous : null;
}

/** The spans that an unsent edit of their corridor takes off the network. */
export function findWithdrawnSpans(
  route: Route,
  view: EditedRecords,
  findNearRoute: FindNearRoute,
): RoadSpan[] {
  return view.edits.flatMap(({ operation }) => {
    const corridor = findWithdrawnCorridor(operation, route, view);
    return corridor ? findSharedSpans(corridor, findNearRoute) : [];
  });
}
