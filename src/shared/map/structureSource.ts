import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { LatLon, Route } from '@spanwise/core';
import { glassTheme, mapColors } from '../constants/theme';
import type { MapClusterOptions, MapLayer, MapPress, MapSource } from '../services/map';
import { createFeatureCollection, createPointFeature } from './features';
import { createHeightSignLayer, isHeightSign } from './heightSignLayer';

export type StructureStatus = 'open' | 'warned' | 'closed';

export interface StructureMarker extends LatLon {
  id: string;
  name: string;
  status: StructureStatus;
  /** A clearance. The clustered source draws it as a height sign. */
  figure?: string;
}

/** Each status has a glyph as well as a color. A higher `rank` is drawn on top. */
export const MARKER_STYLES = {
  open: { color: mapColors.structure, glyph: '', glyphColor: mapColors.label, radius: 5, rank: 0 },
  warned: {
    color: mapColors.warned,
    glyph: '!',
    glyphColor: mapColors.casing,
    radius: 10,
    rank: 1,
  },
  closed: { color: mapColors.closed, glyph: '×', glyphColor: mapColors.label, radius: 11, rank: 2 },
} as const;

const { open, warned, closed } = MARKER_STYLES;
const structureRank: ExpressionSpecification = [
  'match',
  ['get', 'status'],
  'closed',
  closed.rank,
  'warned',
  warned.rank,
  open.rank,
];
/** A cluster has the highest rank among its structures. */
const featureRank: ExpressionSpecification = ['coalesce', ['get', 'maxRank'], structureRank];

const FLEET_SOURCE_ID = 'structures';
const TRIP_SOURCE_ID = 'trip-structures';
const CLUSTER_OPTIONS: MapClusterOptions = {
  radius: 40,
  maxZoom: 13,
  properties: { maxRank: [['max', ['accumulated'], ['get', 'maxRank']], structureRank] },
};
const NAME_MIN_ZOOM = 12;
const MAX_LABEL_LENGTH = 28;
/** Puts the status of a height sign or a cluster on its rim. */
const BADGE_OFFSET: [number, number] = [14, -14];
const BADGE_RADIUS = 7;

const isCluster: ExpressionSpecification = ['has', 'point_count'];
const isMarker: ExpressionSpecification = ['!', isCluster];
const needsAttention: ExpressionSpecification = ['>', featureRank, open.rank];
const hasBadge: ExpressionSpecification = ['all', ['any', isCluster, isHeightSign], needsAttention];

function selectByStatus(key: keyof typeof MARKER_STYLES.open): ExpressionSpecification {
  return ['match', featureRank, closed.rank, closed[key], warned.rank, warned[key], open[key]];
}

function createClusterLayers(source: string): MapLayer[] {
  return [
    {
      source,
      id: `${source}-cluster`,
      type: 'circle',
      filter: isCluster,
      paint: {
        'circle-radius': ['step', ['get', 'point_count'], 14, 10, 17, 100, 21],
        'circle-color': mapColors.casing,
        'circle-stroke-color': [
          'case',
          needsAttention,
          selectByStatus('color'),
          glassTheme.colors.accent,
        ],
        'circle-stroke-width': 2,
      },
    },
    {
      source,
      id: `${source}-cluster-count`,
      type: 'symbol',
      filter: isCluster,
      layout: {
        'text-field': ['get', 'point_count_abbreviated'],
        'text-size': 13,
        'text-allow-overlap': true,
      },
      paint: { 'text-color': mapColors.label },
    },
  ];
}

function createStatusLayers(
  source: string,
  name: 'marker' | 'badge',
  filter: ExpressionSpecification,
): MapLayer[] {
  const isBadge = name === 'badge';
  const offset: [number, number] = isBadge ? BADGE_OFFSET : [0, 0];
  return [
    {
      source,
      filter,
      id: `${source}-${name}`,
      type: 'circle',
      layout: { 'circle-sort-key': featureRank },
      paint: {
        'circle-radius': isBadge ? BADGE_RADIUS : selectByStatus('radius'),
        'circle-color': selectByStatus('color'),
        'circle-stroke-color': mapColors.label,
        'circle-stroke-width': 2,
        'circle-translate': offset,
        'circle-translate-anchor': 'viewport',
      },
    },
    {
      source,
      filter,
      id: `${source}-${name}-glyph`,
      type: 'symbol',
      layout: {
        'text-field': selectByStatus('glyph'),
        'text-size': isBadge ? 12 : 15,
        'text-padding': 0,
        'text-allow-overlap': true,
      },
      paint: {
        'text-color': selectByStatus('glyphColor'),
        'text-translate': offset,
        'text-translate-anchor': 'viewport',
      },
    },
  ];
}

function createNameLayer(
  source: string,
  filter: ExpressionSpecification,
  minzoom: number,
): MapLayer {
  return {
    source,
    filter,
    minzoom,
    id: `${source}-name`,
    type: 'symbol',
    layout: {
      'text-field': ['get', 'name'],
      'text-size': 12,
      'text-variable-anchor': ['left', 'top', 'bottom', 'right'],
      'text-radial-offset': ['case', isHeightSign, 1.9, 1.4],
      'text-justify': 'auto',
      'text-max-width': 9,
    },
    paint: {
      'text-color': mapColors.label,
      'text-halo-color': mapColors.casing,
      'text-halo-width': 1.8,
    },
  };
}

const CLUSTERED_SOURCE = {
  id: FLEET_SOURCE_ID,
  cluster: CLUSTER_OPTIONS,
  layers: [
    createNameLayer(FLEET_SOURCE_ID, isMarker, NAME_MIN_ZOOM),
    createHeightSignLayer(FLEET_SOURCE_ID, {
      'icon-allow-overlap': true,
      'text-allow-overlap': true,
    }),
    ...createStatusLayers(FLEET_SOURCE_ID, 'marker', ['all', isMarker, ['!', isHeightSign]]),
    ...createClusterLayers(FLEET_SOURCE_ID),
    ...createStatusLayers(FLEET_SOURCE_ID, 'badge', hasBadge),
  ],
};

const TRIP_SOURCE = {
  id: TRIP_SOURCE_ID,
  layers: [
    createNameLayer(TRIP_SOURCE_ID, needsAttention, 0),
    ...createStatusLayers(TRIP_SOURCE_ID, 'marker', isMarker),
  ],
};

/** A long label would cover the route beside it. */
function truncateLabel(name: string): string {
  return name.length > MAX_LABEL_LENGTH
    ? `${name.slice(0, MAX_LABEL_LENGTH - 1).trimEnd()}…`
    : name;
}

function createMarkerData(markers: readonly StructureMarker[]) {
  return createFeatureCollection(
    markers.map(marker =>
      createPointFeature(marker, {
        structureId: marker.id,
        name: truncateLabel(marker.name),
        status: marker.status,
        ...(marker.figure && { figure: marker.figure }),
      }),
    ),
  );
}

/** For all the structures of a fleet. The map clusters them off the JavaScript thread. */
export function createClusteredStructureSource(markers: readonly StructureMarker[]): MapSource {
  return { ...CLUSTERED_SOURCE, data: createMarkerData(markers), isPressable: true };
}

/** For the structures that concern one trip. None is ever hidden in a cluster. */
export function createTripStructureSource(markers: readonly StructureMarker[]): MapSource {
  return { ...TRIP_SOURCE, data: createMarkerData(markers), isPressable: true };
}

export function getWarnedMarkers(route: Pick<Route, 'structures' | 'warnings'>): StructureMarker[] {
  const warnedIds = new Set(route.warnings.map(warning => warning.structureId));
  return route.structures
    .filter(structure => warnedIds.has(structure.id))
    .map(({ id, name, lat, lon }) => ({ id, name, lat, lon, status: 'warned' }));
}

export function getPressedStructureId({ feature }: MapPress): string | null {
  const structureId: unknown = feature?.properties?.structureId;
  return typeof structureId === 'string' ? structureId : null;
}
