import { getDistanceM, type LatLon } from '@spanwise/core';

/** The first two points are the ends. A later one goes between the neighbors that it detours least. */
export function insertPoint(points: readonly LatLon[], point: LatLon): LatLon[] {
  if (points.length < 2) {
    return [...points, point];
  }
  const detoursM = points.slice(1).map((next, index) => {
    const previous = points[index];
    return getDistanceM(previous, point) + getDistanceM(point, next) - getDistanceM(previous, next);
  });
  const insertionIndex = detoursM.indexOf(Math.min(...detoursM)) + 1;
  return [...points.slice(0, insertionIndex), point, ...points.slice(insertionIndex)];
}
