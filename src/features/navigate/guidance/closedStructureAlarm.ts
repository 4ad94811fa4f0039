// Raises an alarm when a vehicle that is not on its route heads toward a structure closed to it.
// The phone has no road graph, so "toward" means a closed road that lies ahead and runs the same way.
import {
  decodePolyline,
  getBearingDeg,
  getDistanceM,
  getTurnAngleDeg,
  measureLine,
  type ClosedStructure,
  type LatLon,
} from '@spanwise/core';
import type { LocationFix } from '../../../shared/services/location';
import {
  createSegmentIndex,
  findLowestCost,
  findProjectionsWithin,
  type LineProjection,
  type SegmentIndex,
} from './segmentIndex';
import { createTransition, type GuidanceState, type Transition } from './state';
import { REMINDER_DISTANCE_M, WARNING_DISTANCE_M } from './warnings';

const MAX_ROAD_ANGLE_DEG = 50;
/** The search area is a cone ahead of the vehicle, with a minimum and a maximum half-width. */
const CONE_MIN_HALF_WIDTH_M = 30;
const CONE_MAX_HALF_WIDTH_M = 150;
const CONE_SLOPE = 0.35;
/** Within this distance, position noise makes the bearing to a structure meaningless. */
const AT_STRUCTURE_DISTANCE_M = 40;
const MAX_HOLD_ANGLE_DEG = 60;

export interface ClosedRoads {
  structures: readonly ClosedStructure[];
  structureByLineIndex: readonly ClosedStructure[];
  segmentIndex: SegmentIndex;
}

export interface ClosedStructureAlarm {
  structure: ClosedStructure;
  distanceM: number;
  isReminder: boolean;
}

interface Pose extends LatLon {
  headingDeg: number;
}

export function indexClosedRoads(structures: readonly ClosedStructure[]): ClosedRoads {
  const polylines = structures.flatMap(structure => structure.polylines);
  return {
    structures,
    structureByLineIndex: structures.flatMap(structure => structure.polylines.map(() => structure)),
    segmentIndex: createSegmentIndex(
      polylines.map(polyline => measureLine(decodePolyline(polyline))),
    ),
  };
}

function getAngleToPointDeg(pose: Pose, point: LatLon): number {
  return Math.abs(getTurnAngleDeg(pose.headingDeg, getBearingDeg(pose, point)));
}

function isRoadAhead(pose: Pose, { point, distanceM, bearingDeg }: LineProjection): boolean {
  if (Math.abs(getTurnAngleDeg(pose.headingDeg, bearingDeg)) > MAX_ROAD_ANGLE_DEG) {
    return false;
  }
  const angleRad = (getAngleToPointDeg(pose, point) * Math.PI) / 180;
  const halfWidthM = CONE_MIN_HALF_WIDTH_M + distanceM * Math.cos(angleRad) * CONE_SLOPE;
  return distanceM * Math.sin(angleRad) <= Math.min(halfWidthM, CONE_MAX_HALF_WIDTH_M);
}

function isStructureAhead(pose: Pose, structure: ClosedStructure, rangeM: number): boolean {
  const distanceM = getDistanceM(pose, structure);
  if (distanceM <= AT_STRUCTURE_DISTANCE_M) {
    return true;
  }
  return distanceM <= rangeM && getAngleToPointDeg(pose, structure) <= MAX_HOLD_ANGLE_DEG;
}

function findStructureAhead({ closedRoads }: GuidanceState, pose: Pose): ClosedStructure | null {
  const getStructure = (road: LineProjection) => closedRoads.structureByLineIndex[road.lineIndex];
  const roads = findProjectionsWithin(closedRoads.segmentIndex, pose, WARNING_DISTANCE_M).filter(
    road =>
      isRoadAhead(pose, road) && isStructureAhead(pose, getStructure(road), WARNING_DISTANCE_M),
  );
  const nearestRoad = findLowestCost(roads, road => getDistanceM(pose, getStructure(road)));
  return nearestRoad && getStructure(nearestRoad);
}

/** A raised alarm is held through bends and noise, and yields only to a nearer structure. */
function selectAlarmStructure(state: GuidanceState, pose: Pose): ClosedStructure | null {
  const found = findStructureAhead(state, pose);
  const current = state.alarm?.structure;
  if (!current || !isStructureAhead(pose, current, WARNING_DISTANCE_M + AT_STRUCTURE_DISTANCE_M)) {
    return found;
  }
  return found && getDistanceM(pose, found) < getDistanceM(pose, current) ? found : current;
}

/** One unmatched fix can be noise, and routes often turn off just before a closed structure. */
function hasLeftRoute({ tracking }: GuidanceState): boolean {
  return tracking.status !== 'on_route' || (tracking.deviation?.durationMs ?? 0) > 0;
}

export function updateAlarm(state: GuidanceState, fix: LocationFix): Transition {
  const { headingDeg, alarm: previous } = state;
  const isArmed = headingDeg !== null && hasLeftRoute(state);
  const structure = isArmed ? selectAlarmStructure(state, { ...fix, headingDeg }) : null;
  if (structure === null) {
    return createTransition({ ...state, alarm: null });
  }
  const distanceM = getDistanceM(fix, structure);
  const isSameStructure = previous?.structure.id === structure.id;
  const isReminder = distanceM <= REMINDER_DISTANCE_M || (isSameStructure && previous.isReminder);
  const nextState = { ...state, alarm: { structure, distanceM, isReminder } };
  if (isSameStructure && previous.isReminder === isReminder) {
    return createTransition(nextState);
  }
  return createTransition(nextState, { type: 'closed_structure', structure, distanceM });
}
