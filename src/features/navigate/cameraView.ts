import { getCurrentInstruction } from './guidance/prompts';
import { getSpeedAdvice } from './guidance/speedAdvice';
import { isOnRoute, type GuidanceState } from './guidance/state';

const JUNCTION_DISTANCE_M = 200;
const OPEN_ROAD_SPEED_KMH = 70;
const FAR_FROM_ROUTE_M = 500;

const VIEWS = {
  junction: { zoom: 16.8, pitchDeg: 55 },
  town: { zoom: 15.8, pitchDeg: 55 },
  openRoad: { zoom: 15, pitchDeg: 50 },
  nearRoute: { zoom: 14.8, pitchDeg: 25 },
  farFromRoute: { zoom: 13, pitchDeg: 0 },
} as const;

/** Uses the advised speed, because the measured one would zoom in and out with the traffic. */
export function getCameraView(guidance: GuidanceState): { zoom: number; pitchDeg: number } {
  if (guidance.tripState === 'finished') {
    return VIEWS.junction;
  }
  if (!isOnRoute(guidance)) {
    const distanceM = (guidance.alarm ?? guidance.returnTarget)?.distanceM ?? 0;
    return distanceM > FAR_FROM_ROUTE_M ? VIEWS.farFromRoute : VIEWS.nearRoute;
  }
  const maneuverOffsetM = getCurrentInstruction(guidance)?.maneuver.distanceFromStartM ?? Infinity;
  if (maneuverOffsetM - guidance.progressM <= JUNCTION_DISTANCE_M) {
    return VIEWS.junction;
  }
  const speedKmh = getSpeedAdvice(guidance)?.limitKmh ?? 0;
  return speedKmh >= OPEN_ROAD_SPEED_KMH ? VIEWS.openRoad : VIEWS.town;
}
