import type { LatLon } from '@spanwise/core';
import { mapColors } from '../../../shared/constants/theme';
import { createFeatureCollection, createPointFeature } from '../../../shared/map';
import type { MapLayer, MapPress, MapSource } from '../../../shared/services/map';

const source = 'corridor-points';

const LAYERS: MapLayer[] = [
  {
    source,
    id: 'corridor-point',
    type: 'circle',
    paint: {
      'circle-radius': ['case', ['get', 'isSelected'], 17, 12],
      'circle-color': ['case', ['get', 'isEnd'], mapColors.origin, mapColors.via],
      'circle-stroke-color': mapColors.label,
      'circle-stroke-width': ['case', ['get', 'isSelected'], 4, 2],
    },
  },
  {
    source,
    id: 'corridor-point-number',
    type: 'symbol',
    layout: { 'text-field': ['get', 'label'], 'text-size': 14, 'text-allow-overlap': true },
    paint: { 'text-color': mapColors.casing },
  },
];

export function createPointSource(
  points: readonly LatLon[],
  selectedIndex: number | null,
): MapSource {
  const features = points.map((point, pointIndex) =>
    createPointFeature(point, {
      pointIndex,
      label: String(pointIndex + 1),
      isEnd: pointIndex === 0 || pointIndex === points.length - 1,
      isSelected: pointIndex === selectedIndex,
    }),
  );
  return { id: source, data: createFeatureCollection(features), layers: LAYERS, isPressable: true };
}

export function getPressedPointIndex({ feature }: MapPress): number | null {
  const pointIndex: unknown = feature?.properties?.pointIndex;
  return typeof pointIndex === 'number' ? pointIndex : null;
}
