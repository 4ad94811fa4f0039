import { getWholeTurnAngleDeg } from '../../roads/index.ts';
import type { DrivingProfile } from './drivingProfile.ts';
import { getShapeTurnDeg, ShapeFlag } from './edgeShapes.ts';
import { HAIRPIN_ANGLE_DEG } from './hairpins.ts';

export const TURN_ANGLE_DEG = 45;
const SHARP_TURN_ANGLE_DEG = 112;
const REVERSAL_ANGLE_DEG = 180;
const TURN_TIME_S = 10;
const SHARP_TURN_TIME_S = 20;
const LONG_VEHICLE_TURN_TIME_FACTOR = 1.5;
const LONG_VEHICLE_SHARP_TURN_PENALTY = 150;
const HAIRPIN_PENALTY = 180;
const FERRY_BOARDING_TIME_S = 900;

function getSteeringTimeS(profile: DrivingProfile, angleDeg: number): number {
  if (angleDeg < TURN_ANGLE_DEG) {
    return 0;
  }
  const timeS = angleDeg < SHARP_TURN_ANGLE_DEG ? TURN_TIME_S : SHARP_TURN_TIME_S;
  return profile.isLong ? LONG_VEHICLE_TURN_TIME_FACTOR * timeS : timeS;
}

/** The time lost between two consecutive directed edges. */
export function getTurnTimeS(profile: DrivingProfile, fromShape: number, toShape: number): number {
  if (fromShape & ShapeFlag.Ferry) {
    return 0;
  }
  return toShape & ShapeFlag.Ferry
    ? FERRY_BOARDING_TIME_S
    : getSteeringTimeS(profile, Math.abs(getShapeTurnDeg(fromShape, toShape)));
}

/** On a roundabout, only the angle between the entry and the exit counts. */
function getManeuverAngleDeg(fromShape: number, toShape: number, totalDeg: number): number {
  if (!(fromShape & ShapeFlag.Roundabout)) {
    return Math.abs(totalDeg);
  }
  return toShape & ShapeFlag.Roundabout ? 0 : Math.abs(getWholeTurnAngleDeg(0, totalDeg));
}

/**
 * Infinity for a turn that the vehicle cannot make. `recentTurnDeg` is the signed change of heading
 * just before this turn, so that two quick turns across a median count as one hairpin.
 */
export function getTurnCost(
  profile: DrivingProfile,
  fromShape: number,
  toShape: number,
  recentTurnDeg: number,
): number {
  if ((fromShape | toShape) & ShapeFlag.Ferry) {
    return getTurnTimeS(profile, fromShape, toShape);
  }
  if ((fromShape | toShape) & ShapeFlag.ZeroLength) {
    return 0;
  }
  const signedAngleDeg = getShapeTurnDeg(fromShape, toShape);
  const angleDeg = Math.abs(signedAngleDeg);
  // Where the map draws one road twice, this would be turning back in the road.
  if (angleDeg === REVERSAL_ANGLE_DEG) {
    return Infinity;
  }
  const timeS = getSteeringTimeS(profile, angleDeg);
  const maneuverDeg = getManeuverAngleDeg(fromShape, toShape, signedAngleDeg + recentTurnDeg);
  const isHairpin = Math.max(angleDeg, maneuverDeg) >= HAIRPIN_ANGLE_DEG;
  if (!profile.isLong) {
    return isHairpin && fromShape & ShapeFlag.EndsAtJunction ? timeS + HAIRPIN_PENALTY : timeS;
  }
  if (isHairpin) {
    return Infinity;
  }
  return angleDeg < SHARP_TURN_ANGLE_DEG ? timeS : timeS + LONG_VEHICLE_SHARP_TURN_PENALTY;
}
