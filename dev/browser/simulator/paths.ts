import { measureLine, sliceLine, type LatLon, type MeasuredLine } from '@spanwise/core';
import type { PreparedRoute } from '../../../src/features/navigate/guidance/preparedRoute';
import {
  findLowestCost,
  findNearestProjection,
  findProjectionsWithin,
} from '../../../src/features/navigate/guidance/segmentIndex';
import { movePoint } from '../../../src/features/navigate/movePoint';

const WRONG_TURN_LENGTH_M = 800;
const SAME_ROAD_TOLERANCE_M = 5;

/** Leads straight to the nearest part of the route, then along it. Of several passes it takes the first. */
export function createRoutePath(
  { line, segmentIndex }: PreparedRoute,
  position: LatLon,
): MeasuredLine {
  const distanceM = findNearestProjection(segmentIndex, position)?.distanceM ?? 0;
  const passes = findProjectionsWithin(segmentIndex, position, distanceM + SAME_ROAD_TOLERANCE_M);
  const offsetM = findLowestCost(passes, pass => pass.offsetM)?.offsetM ?? 0;
  return measureLine([position, ...sliceLine(line, offsetM, line.lengthM)]);
}

/** Leaves at a right angle to the left. The simulator has no road graph, so the path is straight. */
export function createWrongTurnPath(position: LatLon, headingDeg: number): MeasuredLine {
  return measureLine([position, movePoint(position, headingDeg - 90, WRONG_TURN_LENGTH_M)]);
}
