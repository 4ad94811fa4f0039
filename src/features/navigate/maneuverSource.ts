import {
  getBearingAtOffset,
  getPointAtOffset,
  sliceLine,
  toGeoJsonPosition,
  type Maneuver,
  type MeasuredLine,
} from '@spanwise/core';
import type { Feature } from 'geojson';
import { mapColors } from '../../shared/constants/theme';
import {
  createFeatureCollection,
  createLineFeature,
  matchProperty,
  ROUND_LINE_LAYOUT,
} from '../../shared/map';
import type { MapLayer, MapSource } from '../../shared/services/map';
import { movePoint } from './movePoint';

const SOURCE_ID = 'maneuver';
/** The arrowhead is sized in meters, and is too small to see at a lower zoom. */
const MIN_ZOOM = 16;
const APPROACH_LENGTH_M = 35;
const TURN_LENGTH_M = 30;
const ROUNDABOUT_LENGTH_M = 75;
const HEAD_LENGTH_M = 16;
const HEAD_HALF_WIDTH_M = 11;
const TYPES_WITHOUT_ARROW: Maneuver['type'][] = ['depart', 'via', 'arrive'];

const LAYER_BASE = { source: SOURCE_ID, minzoom: MIN_ZOOM };
const LAYERS: MapLayer[] = [
  {
    ...LAYER_BASE,
    id: 'maneuver-casing',
    type: 'line',
    layout: ROUND_LINE_LAYOUT,
    paint: {
      'line-color': mapColors.casing,
      'line-width': ['case', matchProperty('part', 'head'), 5, 15],
    },
  },
  {
    ...LAYER_BASE,
    id: 'maneuver-shaft',
    type: 'line',
    filter: matchProperty('part', 'shaft'),
    layout: ROUND_LINE_LAYOUT,
    paint: { 'line-color': mapColors.label, 'line-width': 10 },
  },
  {
    ...LAYER_BASE,
    id: 'maneuver-head',
    type: 'fill',
    filter: matchProperty('part', 'head'),
    paint: { 'fill-color': mapColors.label },
  },
];

function createHeadFeature(line: MeasuredLine, offsetM: number): Feature {
  const base = getPointAtOffset(line, offsetM);
  const bearingDeg = getBearingAtOffset(line, offsetM);
  const tip = movePoint(base, bearingDeg, HEAD_LENGTH_M);
  const left = movePoint(base, bearingDeg - 90, HEAD_HALF_WIDTH_M);
  const right = movePoint(base, bearingDeg + 90, HEAD_HALF_WIDTH_M);
  const coordinates = [[tip, left, right, tip].map(toGeoJsonPosition)];
  return {
    type: 'Feature',
    geometry: { type: 'Polygon', coordinates },
    properties: { part: 'head' },
  };
}

function createArrowFeatures(
  line: MeasuredLine,
  { type, distanceFromStartM }: Maneuver,
): Feature[] {
  const endM = distanceFromStartM + (type === 'roundabout' ? ROUNDABOUT_LENGTH_M : TURN_LENGTH_M);
  const shaft = sliceLine(line, distanceFromStartM - APPROACH_LENGTH_M, endM);
  return [createLineFeature(shaft, { part: 'shaft' }), createHeadFeature(line, endM)];
}

/** Draws an arrow along the route through the junction of `maneuver`. */
export function createManeuverSource(
  line: MeasuredLine | null,
  maneuver: Maneuver | null,
): MapSource {
  const hasArrow = line && maneuver && !TYPES_WITHOUT_ARROW.includes(maneuver.type);
  const features = hasArrow ? createArrowFeatures(line, maneuver) : [];
  return { id: SOURCE_ID, data: createFeatureCollection(features), layers: LAYERS };
}
