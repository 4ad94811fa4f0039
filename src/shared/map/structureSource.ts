import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { LatLon, Route } from '@spanwise/core';
import { glassTheme, mapColors } from '../constants/theme';
import type { MapLayer, MapPress, MapSource } from '../services/map';
import { createFeatureCollection, createPointFeature } from './features';

export type StructureStatus = 'open' | 'warned' | 'closed';

export interface StructureMarker extends LatLon {
  id: string;
  name: string;
  status: StructureStatus;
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

const CLUSTER_OPTIONS = { radius: 40, maxZoom: 13 };

const isCluster: ExpressionSpecification = ['has', 'point_count'];
const isMarker: ExpressionSpecification = ['!', isCluster];

function selectByStatus(key: keyof typeof MARKER_STYLES.open): ExpressionSpecification {
  const { open, warned, closed } = MARKER_STYLES;
  return ['match', ['get', 'status'], 'closed', closed[key], 'warned', warned[key], open[key]];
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
        'circle-stroke-color': glassTheme.colors.accent,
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

function createMarkerLayers(
  source: string,
  nameFilter: ExpressionSpecification,
  nameMinZoom: number,
): MapLayer[] {
  return [
    {
      source,
      id: `${source}-marker`,
      type: 'circle',
      filter: isMarker,
      layout: { 'circle-sort-key': selectByStatus('rank') },
      paint: {
        'circle-radius': selectByStatus('radius'),
        'circle-color': selectByStatus('color'),
        'circle-stroke-color': mapColors.label,
        'circle-stroke-width': 2,
      },
    },
    {
      source,
      id: `${source}-name`,
      type: 'symbol',
      minzoom: nameMinZoom,
      filter: nameFilter,
      layout: {
        'text-field': ['get', 'name'],
        'text-size': 12,
        'text-variable-anchor': ['top', 'bottom', 'left', 'right'],
        'text-radial-offset': 1.4,
        'text-max-width': 9,
      },
      paint: {
        'text-color': mapColors.label,
        'text-halo-color': mapColors.casing,
        'text-halo-width': 1.8,
      },
    },
    {
      source,
      id: `${source}-glyph`,
      type: 'symbol',
      filter: isMarker,
      layout: {
        'text-field': selectByStatus('glyph'),
        'text-size': 15,
        'text-allow-overlap': true,
      },
      paint: { 'text-color': selectByStatus('glyphColor') },
    },
  ];
}

const CLUSTERED_SOURCE = {
  id: 'structures',
  cluster: CLUSTER_OPTIONS,
  layers: [...createMarkerLayers('structures', isMarker, 12), ...createClusterLayers('structures')],
};

const TRIP_SOURCE = {
  id: 'trip-structures',
  layers: createMarkerLayers('trip-structures', ['!=', ['get', 'status'], 'open'], 0),
};

function createMarkerData(markers: readonly StructureMarker[]) {
  return createFeatureCollection(
    markers.map(marker =>
      createPointFeature(marker, {
        structureId: marker.id,
        name: marker.name,
        status: marker.status,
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
