import type { LatLon } from '@spanwise/core';
import { glassTheme, mapColors } from '../../../shared/constants/theme';
import { createFeatureCollection, createPointFeature } from '../../../shared/map';
import type { MapLayer, MapSource } from '../../../shared/services/map';

const source = 'structure-pin';
const color = glassTheme.colors.accent;

const LAYERS: MapLayer[] = [
  {
    source,
    id: `${source}-halo`,
    type: 'circle',
    paint: { 'circle-radius': 20, 'circle-color': color, 'circle-opacity': 0.25 },
  },
  {
    source,
    id: `${source}-dot`,
    type: 'circle',
    paint: {
      'circle-radius': 7,
      'circle-color': color,
      'circle-stroke-color': mapColors.label,
      'circle-stroke-width': 3,
    },
  },
];

/** Marks the structure that is selected or being placed. */
export function createPinSource(point: LatLon | null | undefined): MapSource {
  const features = point ? [createPointFeature(point)] : [];
  return { id: source, data: createFeatureCollection(features), layers: LAYERS };
}
