import { offsetPoint, type LatLon } from '@spanwise/core';

export function movePoint(point: LatLon, bearingDeg: number, distanceM: number): LatLon {
  const bearingRad = (bearingDeg * Math.PI) / 180;
  return offsetPoint(point, distanceM * Math.sin(bearingRad), distanceM * Math.cos(bearingRad));
}
