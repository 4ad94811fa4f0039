import type { LatLon } from '@spanwise/core';
import { mapColors } from '../constants/theme';
import type { MapLayer, MapSource } from '../services/map';
import { createFeatureCollection, createPointFeature } from './features';

const source = 'endpoints';

const LAYERS: MapLayer[] = [
  {
    source,
    id: 'endpoint-dot',
    type: 'circle',
    filter: ['has', 'color'],
    paint: {
      'circle-radius': 7,
      'circle-color': ['get', 'color'],
      'circle-stroke-color': mapColors.label,
      'circle-stroke-width': 3,
    },
  },
  {
    source,
    id: 'endpoint-destination',
    type: 'symbol',
    filter: ['!', ['has', 'color']],
    layout: { 'icon-image': 'destination', 'icon-anchor': 'bottom', 'icon-allow-overlap': true },
  },
];

interface Endpoints {
  origin?: LatLon | null;
  via?: LatLon | readonly LatLon[] | null;
  destination?: LatLon | null;
}

/** A `Route` can be passed as is. */
export function createEndpointSource({ origin, via, destination }: Endpoints): MapSource {
  const features = [via ?? []]
    .flat()
    .map(point => createPointFeature(point, { color: mapColors.via }));
  if (origin) {
    features.push(createPointFeature(origin, { color: mapColors.origin }));
  }
  if (destination) {
    features.push(createPointFeature(destination));
  }
  return { id: source, data: createFeatureCollection(features), layers: LAYERS };
}
