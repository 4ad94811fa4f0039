export type { TripTerms } from './planningContext.ts';
export { RoutePlanner } from './RoutePlanner.ts';
export { NoRoadNearbyError } from './snapTrip.ts';
