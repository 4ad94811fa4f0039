import type { OverlayFeature, OverlayKind, UnitSystem } from '@spanwise/core';
import type { Feature } from 'geojson';
import { mapColors, signColors } from '../constants/theme';
import type { MapLayer, MapSource } from '../services/map';
import { getSignText } from '../wording';
import { matchProperty, ROUND_LINE_LAYOUT, scaleByZoom } from './expressions';
import { createFeatureCollection, createPointFeature } from './features';
import { createHeightSignLayer } from './heightSignLayer';

const source = 'overlays';
const SIGN_SOURCE_ID = 'overlay-signs';
const HEIGHT_SIGN_MIN_ZOOM = 11;

export const OVERLAY_NAMES = ['networks', 'height', 'dangerousGoods'] as const;
type OverlayName = (typeof OVERLAY_NAMES)[number];

const OVERLAY_NAME_BY_KIND: Record<OverlayKind, OverlayName> = {
  network: 'networks',
  network_ban: 'networks',
  height: 'height',
  dangerous_goods: 'dangerousGoods',
};

const ROAD_LAYERS: MapLayer[] = [
  {
    source,
    id: 'overlay-network',
    type: 'line',
    filter: matchProperty('overlay', 'network'),
    layout: ROUND_LINE_LAYOUT,
    paint: { 'line-color': mapColors.network, 'line-width': scaleByZoom(1, 1.25, 3) },
  },
  {
    source,
    id: 'overlay-network-ban',
    type: 'line',
    filter: matchProperty('overlay', 'network_ban'),
    paint: {
      'line-color': mapColors.closed,
      'line-width': scaleByZoom(2, 3, 5),
      'line-dasharray': [2, 1],
    },
  },
  {
    source,
    id: 'overlay-dangerous-goods',
    type: 'line',
    filter: matchProperty('overlay', 'dangerous_goods'),
    paint: {
      'line-color': mapColors.dangerousGoods,
      'line-width': scaleByZoom(3, 5, 8),
      'line-dasharray': [0.5, 0.5],
    },
  },
  {
    source,
    id: 'overlay-ban-point',
    type: 'circle',
    filter: ['==', ['geometry-type'], 'Point'],
    paint: {
      'circle-radius': scaleByZoom(2, 4, 6),
      'circle-color': [
        'match',
        ['get', 'overlay'],
        'dangerous_goods',
        mapColors.dangerousGoods,
        mapColors.closed,
      ],
    },
  },
];

const SIGN_LAYERS: MapLayer[] = [
  {
    source: SIGN_SOURCE_ID,
    id: 'overlay-height-dot',
    type: 'circle',
    paint: {
      'circle-radius': 3,
      'circle-color': signColors.disc,
      'circle-stroke-color': signColors.ring,
      'circle-stroke-width': 2,
    },
  },
  {
    // Of signs that would overlap, only the one with the lowest clearance is drawn.
    ...createHeightSignLayer(SIGN_SOURCE_ID, { 'symbol-sort-key': ['get', 'maxHeightM'] }),
    minzoom: HEIGHT_SIGN_MIN_ZOOM,
  },
];

/** A height limit is drawn as a sign, at the middle vertex when it covers a line. */
function toSignFeatures({ geometry, properties }: OverlayFeature, units: UnitSystem): Feature[] {
  if (properties.overlay !== 'height' || properties.maxHeightM === undefined) {
    return [];
  }
  const positions = geometry.type === 'Point' ? [geometry.coordinates] : geometry.coordinates;
  const [lon, lat] = positions[Math.floor(positions.length / 2)];
  const { figure } = getSignText('height', properties.maxHeightM, units);
  return [createPointFeature({ lat, lon }, { figure, maxHeightM: properties.maxHeightM })];
}

/** Routes are drawn between the two, so that they cover a network's lines but never a sign. */
export interface OverlaySources {
  roads: MapSource;
  signs: MapSource;
}

export function createOverlaySources(
  features: readonly OverlayFeature[],
  visibility: Record<OverlayName, boolean>,
  units: UnitSystem,
): OverlaySources {
  const visibleFeatures = features.filter(
    ({ properties }) => visibility[OVERLAY_NAME_BY_KIND[properties.overlay]],
  );
  const roadFeatures = visibleFeatures.filter(({ properties }) => properties.overlay !== 'height');
  const signFeatures = visibleFeatures.flatMap(feature => toSignFeatures(feature, units));
  return {
    roads: { id: source, data: createFeatureCollection(roadFeatures), layers: ROAD_LAYERS },
    signs: { id: SIGN_SOURCE_ID, data: createFeatureCollection(signFeatures), layers: SIGN_LAYERS },
  };
}
