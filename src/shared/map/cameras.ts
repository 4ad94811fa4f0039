import {
  expandBoundingBox,
  getBoundingBox,
  type BoundingBox,
  type LatLon,
  type Region,
} from '@spanwise/core';
import { spacing } from '../constants/theme';
import type { MapCamera, MapPadding } from '../services/map';

/** Keeps a single point, or several close ones, from filling the screen with one junction. */
const FIT_MARGIN_M = 200;

export const DEFAULT_MAP_PADDING: MapPadding = {
  top: spacing.xxl,
  right: spacing.xl,
  bottom: spacing.xl,
  left: spacing.xl,
};

const MAINLAND_BOXES: Record<Region, BoundingBox> = {
  NZ: { west: 166.4, south: -47.3, east: 178.6, north: -34.4 },
  AU: { west: 113, south: -43.7, east: 153.7, north: -10.6 },
  US: { west: -124.8, south: 24.5, east: -66.9, north: 49.4 },
};

/** `points` must not be empty. */
export function createFitCamera(
  points: readonly LatLon[],
  padding = DEFAULT_MAP_PADDING,
): MapCamera {
  return { mode: 'fit', box: expandBoundingBox(getBoundingBox(points), FIT_MARGIN_M), padding };
}

export function createRegionCamera(region: Region, padding = DEFAULT_MAP_PADDING): MapCamera {
  return { mode: 'fit', box: MAINLAND_BOXES[region], padding };
}
