export { AppMap } from './AppMap';
export { createFitCamera, createRegionCamera } from './cameras';
export { createEndpointSource } from './endpointSource';
export { matchProperty, ROUND_LINE_LAYOUT, scaleByZoom } from './expressions';
export { createFeatureCollection, createLineFeature, createPointFeature } from './features';
export type { OverlaySources } from './overlaySource';
export { createRouteSource, getPressedRouteIndex, getRouteColor } from './routeSource';
export {
  createClusteredStructureSource,
  createTripStructureSource,
  getPressedStructureId,
  getWarnedMarkers,
  type StructureMarker,
  type StructureStatus,
} from './structureSource';
export { useMapPadding } from './useMapPadding';
export { OverlayControls } from './OverlayControls';
export { useDownloadedOverlays } from './useDownloadedOverlays';
export { useOverlays } from './useOverlays';
export { useIdleCamera } from './useIdleCamera';
export type { StructureAssessor } from './structureAssessor';
export { useStructureMarkers } from './useStructureMarkers';
