export type { TripTerms } from './planningContext.ts';
export { RoutePlanner } from './RoutePlanner.ts';
export { SearchLimitError } from './searchLimits.ts';
export { NoRoadNearbyError } from './snapTrip.ts';
