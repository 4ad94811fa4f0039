import { decodePolyline, measureLine, sliceLine, type RoadSpan } from '@spanwise/core';
import type { Feature } from 'geojson';
import { mapColors } from '../constants/theme';
import type { MapLayer, MapPress, MapSource } from '../services/map';
import { matchProperty, ROUND_LINE_LAYOUT, scaleByZoom } from './expressions';
import { createFeatureCollection, createLineFeature } from './features';

const source = 'routes';

const isAlternative = matchProperty('part', 'alternative');
const isSelected = matchProperty('part', 'selected');
const isOffNetwork = matchProperty('part', 'off_network');
const coreWidth = scaleByZoom(4, 6, 11);
const roundLine = { source, type: 'line', layout: ROUND_LINE_LAYOUT } as const;

const LAYERS: MapLayer[] = [
  {
    ...roundLine,
    id: 'route-alternative-casing',
    filter: isAlternative,
    paint: {
      'line-color': mapColors.casing,
      'line-width': scaleByZoom(5, 7, 11),
      'line-opacity': 0.7,
    },
  },
  {
    ...roundLine,
    id: 'route-alternative',
    filter: isAlternative,
    paint: { 'line-color': ['get', 'color'], 'line-width': scaleByZoom(3, 4, 7) },
  },
  {
    ...roundLine,
    id: 'route-glow',
    filter: isSelected,
    paint: {
      'line-color': mapColors.routes[0],
      'line-width': scaleByZoom(13, 20, 32),
      'line-blur': 10,
      'line-opacity': 0.35,
    },
  },
  {
    ...roundLine,
    id: 'route-casing',
    filter: isSelected,
    paint: { 'line-color': mapColors.casing, 'line-width': scaleByZoom(7, 10, 17) },
  },
  {
    ...roundLine,
    id: 'route-core',
    filter: isSelected,
    paint: { 'line-color': mapColors.routes[0], 'line-width': coreWidth },
  },
  {
    source,
    id: 'route-off-network-base',
    type: 'line',
    filter: isOffNetwork,
    paint: { 'line-color': mapColors.casing, 'line-width': scaleByZoom(5, 7, 12) },
  },
  {
    source,
    id: 'route-off-network',
    type: 'line',
    filter: isOffNetwork,
    paint: {
      'line-color': mapColors.offNetwork,
      'line-width': coreWidth,
      'line-dasharray': [1.2, 0.6],
    },
  },
  {
    source,
    id: 'route-arrows',
    type: 'symbol',
    minzoom: 13,
    filter: isSelected,
    layout: {
      'symbol-placement': 'line',
      'symbol-spacing': 110,
      'icon-image': 'route-arrow',
      'icon-allow-overlap': true,
      'icon-ignore-placement': true,
    },
  },
];

interface DrawnRoute {
  polyline: string;
  offNetworkSpans?: readonly RoadSpan[];
}

/** The selected route exchanges colors with the first, so the third keeps its own. */
export function getRouteColor(routeIndex: number, selectedIndex: number): string {
  if (routeIndex === selectedIndex) {
    return mapColors.routes[0];
  }
  return mapColors.routes[routeIndex === 0 ? selectedIndex : routeIndex];
}

function createSelectedFeatures({ polyline, offNetworkSpans = [] }: DrawnRoute): Feature[] {
  const line = measureLine(decodePolyline(polyline));
  const offNetworkFeatures = offNetworkSpans.map(({ startM, endM }) =>
    createLineFeature(sliceLine(line, startM, endM), { part: 'off_network' }),
  );
  return [createLineFeature(line.points, { part: 'selected' }), ...offNetworkFeatures];
}

/** Draws the selected route, with its off-network spans dashed, above its alternatives. */
export function createRouteSource(routes: readonly DrawnRoute[], selectedIndex = 0): MapSource {
  const features = routes.flatMap((route, routeIndex) => {
    if (routeIndex === selectedIndex) {
      return createSelectedFeatures(route);
    }
    const color = getRouteColor(routeIndex, selectedIndex);
    return createLineFeature(decodePolyline(route.polyline), {
      part: 'alternative',
      routeIndex,
      color,
    });
  });
  return {
    id: source,
    data: createFeatureCollection(features),
    layers: LAYERS,
    isPressable: routes.length > 1,
  };
}

/** Null unless an alternative route was pressed. */
export function getPressedRouteIndex({ feature }: MapPress): number | null {
  const routeIndex: unknown = feature?.properties?.routeIndex;
  return typeof routeIndex === 'number' ? routeIndex : null;
}
