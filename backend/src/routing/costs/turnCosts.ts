import { getTurnAngleDeg } from '@spanwise/core';
import {
  getEdge,
  getJunctionAngleDeg,
  getNodeDegree,
  isFerry,
  isRoundabout,
  type RoadGraph,
} from '../../roads/index.ts';
import type { DrivingProfile } from './drivingProfile.ts';
import { HAIRPIN_ANGLE_DEG } from './hairpins.ts';

const TURN_ANGLE_DEG = 45;
const SHARP_TURN_ANGLE_DEG = 112;
const REVERSAL_ANGLE_DEG = 180;
const TURN_TIME_S = 10;
const SHARP_TURN_TIME_S = 20;
const LONG_VEHICLE_TURN_TIME_FACTOR = 1.5;
const LONG_VEHICLE_SHARP_TURN_PENALTY = 150;
const HAIRPIN_PENALTY = 180;
const FERRY_BOARDING_TIME_S = 900;

/** False where one road merely continues as another, with no choice of direction. */
function endsAtJunction(graph: RoadGraph, directedEdge: number): boolean {
  return getNodeDegree(graph, graph.headNode[directedEdge]) > 2;
}

function getSteeringTimeS(profile: DrivingProfile, angleDeg: number): number {
  if (angleDeg < TURN_ANGLE_DEG) {
    return 0;
  }
  const timeS = angleDeg < SHARP_TURN_ANGLE_DEG ? TURN_TIME_S : SHARP_TURN_TIME_S;
  return profile.isLong ? LONG_VEHICLE_TURN_TIME_FACTOR * timeS : timeS;
}

/** The time lost between two consecutive directed edges. */
export function getTurnTimeS(
  graph: RoadGraph,
  profile: DrivingProfile,
  from: number,
  to: number,
): number {
  if (isFerry(graph, from)) {
    return 0;
  }
  return isFerry(graph, to)
    ? FERRY_BOARDING_TIME_S
    : getSteeringTimeS(profile, Math.abs(getJunctionAngleDeg(graph, from, to)));
}

/** On a roundabout, only the angle between the entry and the exit counts. */
function getManeuverAngleDeg(graph: RoadGraph, from: number, to: number, totalDeg: number): number {
  if (!isRoundabout(graph, from)) {
    return Math.abs(totalDeg);
  }
  const isExit = !isRoundabout(graph, to);
  return isExit ? Math.abs(getTurnAngleDeg(0, totalDeg)) : 0;
}

/**
 * Infinity for a turn that the vehicle cannot make. `recentTurnDeg` is the signed change of heading
 * just before this turn, so that two quick turns across a median count as one hairpin.
 */
export function getTurnCost(
  graph: RoadGraph,
  profile: DrivingProfile,
  from: number,
  to: number,
  recentTurnDeg: number,
): number {
  if (isFerry(graph, from) || isFerry(graph, to)) {
    return getTurnTimeS(graph, profile, from, to);
  }
  // An edge whose nodes round to the same point has no direction.
  if (graph.lengthM[getEdge(from)] === 0 || graph.lengthM[getEdge(to)] === 0) {
    return 0;
  }
  const signedAngleDeg = getJunctionAngleDeg(graph, from, to);
  const angleDeg = Math.abs(signedAngleDeg);
  // Where the map draws one road twice, this would be turning back in the road.
  if (angleDeg === REVERSAL_ANGLE_DEG) {
    return Infinity;
  }
  const timeS = getSteeringTimeS(profile, angleDeg);
  const maneuverDeg = getManeuverAngleDeg(graph, from, to, signedAngleDeg + recentTurnDeg);
  const isHairpin = Math.max(angleDeg, maneuverDeg) >= HAIRPIN_ANGLE_DEG;
  if (!profile.isLong) {
    return isHairpin && endsAtJunction(graph, from) ? timeS + HAIRPIN_PENALTY : timeS;
  }
  if (isHairpin) {
    return Infinity;
  }
  return angleDeg < SHARP_TURN_ANGLE_DEG ? timeS : timeS + LONG_VEHICLE_SHARP_TURN_PENALTY;
}
