import type { LatLon } from '../schemas/primitives.ts';
import { getBearingDeg, getDistanceM, interpolatePoint } from './distance.ts';

/** A line of two or more points, with the distance from its start to each of them. */
export interface MeasuredLine {
  points: readonly LatLon[];
  offsetsM: readonly number[];
  lengthM: number;
}

export function measureLine(points: readonly LatLon[]): MeasuredLine {
  const offsetsM = [0];
  for (let index = 1; index < points.length; index++) {
    offsetsM.push(offsetsM[index - 1] + getDistanceM(points[index - 1], points[index]));
  }
  return { points, offsetsM, lengthM: offsetsM[offsetsM.length - 1] };
}

/** The index of the segment that holds `offsetM`, clamped to the first and last segment. */
export function findSegmentIndex(line: MeasuredLine, offsetM: number): number {
  let low = 0;
  let high = line.points.length - 2;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (line.offsetsM[middle] <= offsetM) {
      low = middle;
    } else {
      high = middle - 1;
    }
  }
  return low;
}

export function getPointAtOffset(line: MeasuredLine, offsetM: number): LatLon {
  const index = findSegmentIndex(line, offsetM);
  const segmentLengthM = line.offsetsM[index + 1] - line.offsetsM[index];
  const fraction = segmentLengthM === 0 ? 0 : (offsetM - line.offsetsM[index]) / segmentLengthM;
  return interpolatePoint(
    line.points[index],
    line.points[index + 1],
    Math.min(1, Math.max(0, fraction)),
  );
}

export function getBearingAtOffset(line: MeasuredLine, offsetM: number): number {
  const index = findSegmentIndex(line, offsetM);
  return getBearingDeg(line.points[index], line.points[index + 1]);
}

export function sliceLine(line: MeasuredLine, startM: number, endM: number): LatLon[] {
  const innerPoints = line.points.slice(
    findSegmentIndex(line, startM) + 1,
    findSegmentIndex(line, endM) + 1,
  );
  return [getPointAtOffset(line, startM), ...innerPoints, getPointAtOffset(line, endM)];
}
