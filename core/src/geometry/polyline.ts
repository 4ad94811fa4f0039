import polyline from '@mapbox/polyline';
import type { LatLon } from '../schemas/primitives.ts';

export function encodePolyline(points: readonly LatLon[]): string {
  return polyline.encode(points.map(({ lat, lon }) => [lat, lon]));
}

export function decodePolyline(encoded: string): LatLon[] {
  return polyline.decode(encoded).map(([lat, lon]) => ({ lat, lon }));
}

/** GeoJSON puts longitude first. */
export function toGeoJsonPosition({ lat, lon }: LatLon): [number, number] {
  return [lon, lat];
}
