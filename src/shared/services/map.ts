import type {
  CircleLayerSpecification,
  ExpressionSpecification,
  LineLayerSpecification,
  SymbolLayerSpecification,
  FillLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { BoundingBox, LatLon } from '@spanwise/core';
import type { FeatureCollection, GeoJsonProperties } from 'geojson';
import type { Ref } from 'react';

/**
 * A style-spec layer. Use only properties that Mapbox and MapLibre share. The map view sets
 * `text-font`, and `icon-image` takes a `MapIconName`.
 */
export type MapLayer =
  | LineLayerSpecification
  | CircleLayerSpecification
  | SymbolLayerSpecification
  | FillLayerSpecification;

/** `route-arrow` points east, along a line. `puck` points north. `destination` is anchored at its bottom. */
export type MapIconName = 'puck' | 'route-arrow' | 'destination' | 'height-sign';

export interface MapClusterOptions {
  radius: number;
  maxZoom: number;
  /** Each property of a cluster has a reduce expression, then its value for one point. */
  properties: Record<string, [ExpressionSpecification, ExpressionSpecification]>;
}

/** Memoize a source: the map view uploads `data` again whenever its identity changes. */
export interface MapSource {
  id: string;
  data: FeatureCollection;
  /** Clusters points. A tap on a cluster zooms in and is not reported. */
  cluster?: MapClusterOptions;
  /** Bottom to top. Each layer's `source` is this source's id. */
  layers: MapLayer[];
  /** Whether a tap on one of its features is reported with that feature. */
  isPressable?: boolean;
}

export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** Applied whenever its identity changes. `follow` tracks the puck course-up. */
export type MapCamera =
  | { mode: 'free' }
  | { mode: 'fit'; box: BoundingBox; padding: MapPadding }
  | { mode: 'center'; center: LatLon; zoom: number; padding?: MapPadding }
  | { mode: 'follow'; zoom: number; pitchDeg: number; padding: MapPadding };

export interface PuckPosition extends LatLon {
  /** Null draws a dot instead of an arrow. */
  headingDeg: number | null;
}

export interface MapViewHandle {
  /** Moves the puck, and a following camera, without rendering the screen. */
  movePuck(position: PuckPosition): void;
}

export interface MapPress {
  point: LatLon;
  feature: { sourceId: string; properties: GeoJsonProperties } | null;
}

export interface MapViewport {
  box: BoundingBox;
  center: LatLon;
  zoom: number;
}

/** The map view fills its parent. */
export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  accessibilityLabel: string;
  appearance: 'day' | 'night';
  /** Bottom to top. The puck is drawn above them. */
  sources: readonly MapSource[];
  camera: MapCamera;
  /** Raises the attribution above a bottom sheet. */
  attributionBottomInset?: number;
  onPress?: (press: MapPress) => void;
  /** The user moved the map. */
  onPan?: () => void;
  onIdle?: (viewport: MapViewport) => void;
}

export interface TilePackProgress {
  /** From 0 to 1. */
  fraction: number;
  sizeBytes: number;
}

export type TilePackFailure =
  'unavailable' | 'pack_limit' | 'disk_full' | 'stalled' | 'canceled' | 'failed';

export class TilePackError extends Error {
  readonly reason: TilePackFailure;

  constructor(reason: TilePackFailure, message: string) {
    super(message);
    this.name = 'TilePackError';
    this.reason = reason;
  }
}

export interface TilePackRequest {
  name: string;
  box: BoundingBox;
  signal: AbortSignal;
  onProgress: (progress: TilePackProgress) => void;
}

export interface TilePacks {
  /**
   * Downloads the day and night styles for `box`, and resolves to the size in bytes. An unfinished
   * pack of the same name is resumed. Rejects with a `TilePackError`; `unavailable` means that the
   * build has no base map.
   */
  downloadPack(request: TilePackRequest): Promise<number>;
  deletePacks(namePrefix: string): Promise<void>;
  /** A rough size of the packs along a route of `distanceM`. Zero when the build has no base map. */
  estimateSizeBytes(distanceM: number): number;
}
