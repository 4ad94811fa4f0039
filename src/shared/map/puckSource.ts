import { toGeoJsonPosition } from '@spanwise/core';
import type { MapLayer, MapSource, PuckPosition } from '../services/map';

export const PUCK_SOURCE_ID = 'puck';
export const PUCK_BOTTOM_LAYER_ID = 'puck-halo';

/** A following camera and the puck take one fix interval to reach each new position. */
export const PUCK_ANIMATION_MS = 1000;
export const CAMERA_ANIMATION_MS = 600;

const PUCK_LAYERS: MapLayer[] = [
  {
    id: PUCK_BOTTOM_LAYER_ID,
    type: 'circle',
    source: PUCK_SOURCE_ID,
    paint: {
      'circle-radius': 26,
      'circle-color': '#6D3DFF',
      'circle-opacity': 0.28,
      'circle-pitch-alignment': 'map',
    },
  },
  {
    id: 'puck-dot',
    type: 'circle',
    source: PUCK_SOURCE_ID,
    filter: ['!', ['has', 'headingDeg']],
    paint: {
      'circle-radius': 8,
      'circle-color': '#6D3DFF',
      'circle-stroke-color': '#FFFFFF',
      'circle-stroke-width': 3,
    },
  },
  {
    id: 'puck-arrow',
    type: 'symbol',
    source: PUCK_SOURCE_ID,
    filter: ['has', 'headingDeg'],
    layout: {
      'icon-image': 'puck',
      'icon-rotate': ['get', 'headingDeg'],
      'icon-rotation-alignment': 'map',
      'icon-allow-overlap': true,
      'icon-ignore-placement': true,
    },
  },
];

export function createPuckSource(position: PuckPosition | null): MapSource {
  const positions = position ? [position] : [];
  return {
    id: PUCK_SOURCE_ID,
    layers: PUCK_LAYERS,
    data: {
      type: 'FeatureCollection',
      features: positions.map(({ headingDeg, ...point }) => ({
        type: 'Feature',
        geometry: { type: 'Point', coordinates: toGeoJsonPosition(point) },
        properties: headingDeg === null ? {} : { headingDeg },
      })),
    },
  };
}
