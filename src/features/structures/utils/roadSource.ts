import { decodePolyline, type BindingPreview } from '@spanwise/core';
import { mapColors } from '../../../shared/constants/theme';
import { createFeatureCollection, createLineFeature, matchProperty } from '../../../shared/map';
import type { MapLayer, MapPress, MapSource } from '../../../shared/services/map';

export type PreviewRoad = BindingPreview['roads'][number];

/** Shows the 80 m of each road that a binding preview has, and their surroundings. */
export const STRUCTURE_ZOOM = 16.3;

const source = 'structure-roads';

function createLevelLayers(level: PreviewRoad['level']): MapLayer[] {
  const line = {
    source,
    type: 'line',
    filter: matchProperty('level', level),
    layout: { 'line-cap': 'round', 'line-join': 'round', 'line-sort-key': ['get', 'rank'] },
  } satisfies Partial<MapLayer>;
  return [
    {
      ...line,
      id: `${source}-${level}-casing`,
      paint: { 'line-color': mapColors.casing, 'line-width': 14 },
    },
    {
      ...line,
      id: `${source}-${level}`,
      paint: { 'line-color': ['get', 'color'], 'line-width': 8 },
    },
  ];
}

/** The road on the structure is drawn over the road beneath it. */
const LAYERS = [...createLevelLayers('under'), ...createLevelLayers('on')];

export function createRoadSource(roads: readonly PreviewRoad[] = []): MapSource {
  const features = roads.map(({ polyline, level, isBound }, roadIndex) =>
    createLineFeature(decodePolyline(polyline), {
      roadIndex,
      level,
      rank: isBound ? 1 : 0,
      color: isBound ? mapColors.warned : mapColors.structure,
    }),
  );
  return { id: source, data: createFeatureCollection(features), layers: LAYERS, isPressable: true };
}

export function findPressedRoad({ feature }: MapPress, roads: readonly PreviewRoad[] = []) {
  return roads.find((_, index) => index === feature?.properties?.roadIndex);
}
