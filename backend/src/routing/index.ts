export { findAlternatives } from './alternatives/findAlternatives.ts';
export { visitBlockedRoutes } from './blockedRoutes.ts';
export type { SearchTerms } from './costs/CostModel.ts';
export { createDrivingProfile } from './costs/drivingProfile.ts';
export { getEdgeShapes } from './costs/edgeShapes.ts';
export { getHairpinOffsets } from './costs/hairpins.ts';
export * from './costs/objectives.ts';
export { getPathDurationS } from './costs/pathDuration.ts';
export { getUnrestrictedRules } from './costs/roadRules.ts';
export { getRoadTypes } from './costs/roadTypes.ts';
export type { Customization, MetricHelpers } from './metrics/customization.ts';
export { getRankBatches } from './metrics/eliminationTree.ts';
export { ZERO_POTENTIAL } from './metrics/HierarchyPotential.ts';
export { Router, type RouterOptions } from './Router.ts';
export type { FoundRoute } from './search/foundRoute.ts';
export {
  getPointAlongEdge,
  reversePosition,
  type StopPosition,
  type TripStops,
} from './search/stops.ts';
export { hasTightTurn } from './search/tightTurns.ts';
export type { TripSearch } from './search/TripSearch.ts';
export {
  findSnapCandidates,
  MAX_SNAP_DISTANCE_M,
  selectOriginCandidates,
  selectViaCandidates,
  type SnapCandidate,
} from './snapping/snapCandidates.ts';
export { getHeadingPositions, getStopPositions } from './snapping/stopPositions.ts';
