import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { OverlayFeature, OverlayKind, UnitSystem } from '@spanwise/core';
import type { Feature } from 'geojson';
import { mapColors, signColors } from '../constants/theme';
import type { MapLayer, MapSource } from '../services/map';
import { getLimitSign } from '../wording';
import { matchProperty, ROUND_LINE_LAYOUT, scaleByZoom } from './expressions';
import { createFeatureCollection, createPointFeature } from './features';

const source = 'overlays';
const HEIGHT_SIGN_MIN_ZOOM = 11;

export const OVERLAY_NAMES = ['networks', 'height', 'dangerousGoods'] as const;
type OverlayName = (typeof OVERLAY_NAMES)[number];

const OVERLAY_NAME_BY_KIND: Record<OverlayKind, OverlayName> = {
  network: 'networks',
  network_ban: 'networks',
  height: 'height',
  dangerous_goods: 'dangerousGoods',
};

const isSign: ExpressionSpecification = ['has', 'figure'];
const isBanPoint: ExpressionSpecification = [
  'all',
  ['==', ['geometry-type'], 'Point'],
  ['!', isSign],
];
/** Moves a sign off the structure marker that usually shares its point. */
const SIGN_OFFSET: [number, number] = [22, -22];

const LAYERS: MapLayer[] = [
  {
    source,
    id: 'overlay-network',
    type: 'line',
    filter: matchProperty('overlay', 'network'),
    layout: ROUND_LINE_LAYOUT,
    paint: { 'line-color': mapColors.network, 'line-width': scaleByZoom(1, 2, 4) },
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
    filter: isBanPoint,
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
  {
    source,
    id: 'overlay-height-dot',
    type: 'circle',
    maxzoom: HEIGHT_SIGN_MIN_ZOOM,
    filter: isSign,
    paint: {
      'circle-radius': 3,
      'circle-color': signColors.disc,
      'circle-stroke-color': signColors.ring,
      'circle-stroke-width': 2,
    },
  },
  {
    source,
    id: 'overlay-height-sign',
    type: 'circle',
    minzoom: HEIGHT_SIGN_MIN_ZOOM,
    filter: isSign,
    paint: {
      'circle-radius': ['step', ['length', ['get', 'figure']], 13, 4, 16, 5, 19],
      'circle-color': signColors.disc,
      'circle-stroke-color': signColors.ring,
      'circle-stroke-width': 3,
      'circle-translate': SIGN_OFFSET,
      'circle-translate-anchor': 'viewport',
    },
  },
  {
    source,
    id: 'overlay-height-figure',
    type: 'symbol',
    minzoom: HEIGHT_SIGN_MIN_ZOOM,
    filter: isSign,
    layout: { 'text-field': ['get', 'figure'], 'text-size': 12, 'text-allow-overlap': true },
    paint: {
      'text-color': signColors.figure,
      'text-translate': SIGN_OFFSET,
      'text-translate-anchor': 'viewport',
    },
  },
];

/** A height limit is drawn as a sign, at the middle vertex when it covers a line. */
function toDrawnFeature(feature: OverlayFeature, units: UnitSystem): Feature {
  const { geometry, properties } = feature;
  if (properties.overlay !== 'height' || properties.maxHeightM === undefined) {
    return feature;
  }
  const positions = geometry.type === 'Point' ? [geometry.coordinates] : geometry.coordinates;
  const [lon, lat] = positions[Math.floor(positions.length / 2)];
  const { figure } = getLimitSign('height', properties.maxHeightM, units);
  return createPointFeature({ lat, lon }, { figure });
}

export function createOverlaySource(
  features: readonly OverlayFeature[],
  visibility: Record<OverlayName, boolean>,
  units: UnitSystem,
): MapSource {
  const drawnFeatures = features
    .filter(({ properties }) => visibility[OVERLAY_NAME_BY_KIND[properties.overlay]])
    .map(feature => toDrawnFeature(feature, units));
  return { id: source, data: createFeatureCollection(drawnFeatures), layers: LAYERS };
}
