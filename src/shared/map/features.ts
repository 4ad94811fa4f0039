import { toGeoJsonPosition, type LatLon } from '@spanwise/core';
import type { Feature, FeatureCollection, GeoJsonProperties } from 'geojson';

export function createPointFeature(point: LatLon, properties: GeoJsonProperties = {}): Feature {
  return {
    type: 'Feature',
    geometry: { type: 'Point', coordinates: toGeoJsonPosition(point) },
    properties,
  };
}

export function createLineFeature(
  points: readonly LatLon[],
  properties: GeoJsonProperties = {},
): Feature {
  return {
    type: 'Feature',
    geometry: { type: 'LineString', coordinates: points.map(toGeoJsonPosition) },
    properties,
  };
}

export function createFeatureCollection(features: Feature[]): FeatureCollection {
  return { type: 'FeatureCollection', features };
}
