import type { LatLon } from '../schemas/primitives.ts';

export const METERS_PER_DEGREE = 111_195;
const RADIANS_PER_DEGREE = Math.PI / 180;

export function getMetersPerLongitudeDegree(lat: number): number {
  return METERS_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
}

/** Equirectangular approximation: within 0.1% of the great circle up to a few hundred kilometers. */
export function getCoordinateDistanceM(
  fromLat: number,
  fromLon: number,
  toLat: number,
  toLon: number,
): number {
  const eastM = (toLon - fromLon) * getMetersPerLongitudeDegree((fromLat + toLat) / 2);
  const northM = (toLat - fromLat) * METERS_PER_DEGREE;
  return Math.sqrt(eastM * eastM + northM * northM);
}

export function getDistanceM(from: LatLon, to: LatLon): number {
  return getCoordinateDistanceM(from.lat, from.lon, to.lat, to.lon);
}

/** Degrees clockwise from north, in [0, 360). */
export function getBearingDeg(from: LatLon, to: LatLon): number {
  const eastM = (to.lon - from.lon) * getMetersPerLongitudeDegree((from.lat + to.lat) / 2);
  const northM = (to.lat - from.lat) * METERS_PER_DEGREE;
  return (Math.atan2(eastM, northM) / RADIANS_PER_DEGREE + 360) % 360;
}

/** The signed change between two bearings, in [-180, 180). Positive is a turn to the right. */
export function getTurnAngleDeg(fromBearingDeg: number, toBearingDeg: number): number {
  return ((toBearingDeg - fromBearingDeg + 540) % 360) - 180;
}

export function offsetPoint(point: LatLon, eastM: number, northM: number): LatLon {
  return {
    lat: point.lat + northM / METERS_PER_DEGREE,
    lon: point.lon + eastM / getMetersPerLongitudeDegree(point.lat),
  };
}

export function interpolatePoint(from: LatLon, to: LatLon, fraction: number): LatLon {
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lon: from.lon + (to.lon - from.lon) * fraction,
  };
}

export interface SegmentProjection {
  /** Position of the nearest point: 0 at the segment's start, 1 at its end. */
  fraction: number;
  distanceM: number;
}

export function projectOntoSegment(point: LatLon, start: LatLon, end: LatLon): SegmentProjection {
  const longitudeScale = getMetersPerLongitudeDegree(point.lat);
  const startX = (start.lon - point.lon) * longitudeScale;
  const startY = (start.lat - point.lat) * METERS_PER_DEGREE;
  const deltaX = (end.lon - start.lon) * longitudeScale;
  const deltaY = (end.lat - start.lat) * METERS_PER_DEGREE;
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  const unclamped = squaredLength === 0 ? 0 : -(startX * deltaX + startY * deltaY) / squaredLength;
  const fraction = Math.min(1, Math.max(0, unclamped));
  const nearestX = startX + deltaX * fraction;
  const nearestY = startY + deltaY * fraction;
  return { fraction, distanceM: Math.sqrt(nearestX * nearestX + nearestY * nearestY) };
}
