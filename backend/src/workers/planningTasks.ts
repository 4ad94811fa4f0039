import {
  getAvailableNetworks,
  getCalendarDay,
  isPermitValid,
  isValidTimeZone,
  REGION_RULES,
  type Network,
  type RegionFlags,
  type RouteCheckRequest,
  type RouteCheckResponse,
  type RouteRequest,
  type RouteResponse,
  type TraceRequest,
  type TraceResponse,
} from '@spanwise/core';
import { toTimestamp } from '../clock.ts';
import { createFieldError } from '../errors.ts';
import type { TripTerms } from '../planning/index.ts';
import { assertNetworksAvailable, createReferenceError } from '../records/references.ts';
import type { CacheKeys } from './protocol.ts';
import type { TripData, TripIds, WorkerCache } from './workerCache.ts';

interface TripRequest extends TripIds {
  networks?: Network[];
  timeZone?: string | null;
}

export interface PlanningInput<Request extends TripRequest> {
  keys: CacheKeys;
  request: Request;
  regionFlags: RegionFlags;
  nowMs: number;
}

function getTripTerms(
  { fleet, vehicle, permit, regionCache }: TripData,
  { request, regionFlags, nowMs }: PlanningInput<TripRequest>,
): TripTerms {
  const timeZone = request.timeZone ?? REGION_RULES[permit.region].defaultTimeZone;
  if (!isValidTimeZone(timeZone)) {
    const message = 'That time zone is not known. Use a name such as Pacific/Auckland.';
    throw createFieldError('timeZone', 'invalid_input', message);
  }
  const requested = request.networks ?? permit.networks;
  const networks = getAvailableNetworks(permit.region, fleet.regionsEnabled, regionFlags).filter(
    network => permit.networks.includes(network) && requested.includes(network),
  );
  return { vehicle, permit, networks, nowMs, timeZone, importedAt: regionCache.version.importedAt };
}

function isValidToday({ permit, nowMs, timeZone }: TripTerms): boolean {
  return isPermitValid(permit, getCalendarDay(nowMs, timeZone));
}

/** Throws unless the fleet may plan with this vehicle and permit. Does not check the dates. */
async function loadUsableTrip(cache: WorkerCache, input: PlanningInput<TripRequest>) {
  const trip = await cache.loadTrip(input.keys, input.request);
  if ('missingRecord' in trip) {
    throw createReferenceError(`${trip.missingRecord}Id`, trip.missingRecord);
  }
  const { fleet, vehicle, permit } = trip;
  if (vehicle.archived) {
    throw createFieldError('vehicleId', 'vehicle_archived', `${vehicle.label} is archived.`);
  }
  if (permit.vehicleId !== vehicle.id) {
    const message = `Permit ${permit.reference} is for another vehicle.`;
    throw createFieldError('permitId', 'permit_for_other_vehicle', message);
  }
  // A requested network that the permit lacks does not count. Only US corridors are refused.
  const requested = input.request.networks ?? permit.networks;
  assertNetworksAvailable(fleet, input.regionFlags, { region: permit.region, networks: [] });
  if (requested.includes('US_CORRIDOR')) {
    assertNetworksAvailable(fleet, input.regionFlags, { region: 'US', networks: ['US_CORRIDOR'] });
  }
  return { planner: trip.regionCache.planner, terms: getTripTerms(trip, input) };
}

export async function calculateRoutes(
  cache: WorkerCache,
  input: PlanningInput<RouteRequest>,
): Promise<RouteResponse> {
  const { planner, terms } = await loadUsableTrip(cache, input);
  if (!isValidToday(terms)) {
    const { reference, validFrom, validTo } = terms.permit;
    const message = `Permit ${reference} is expired or has not begun. It runs from ${validFrom} to ${validTo}.`;
    throw createFieldError('permitId', 'permit_expired', message);
  }
  return planner.calculateRoutes(terms, input.request);
}

/** Ignores the permit's dates, since a manager enters a permit's route before the permit begins. */
export async function traceCorridor(
  cache: WorkerCache,
  input: PlanningInput<TraceRequest>,
): Promise<TraceResponse> {
  const { planner, terms } = await loadUsableTrip(cache, input);
  return planner.traceCorridor(terms, input.request.points);
}

/** What `calculateRoutes` refuses is a violation here, so that the driver is told the reason. */
export async function checkRoute(
  cache: WorkerCache,
  input: PlanningInput<RouteCheckRequest>,
): Promise<RouteCheckResponse> {
  const reportUnavailable = (record: 'vehicle' | 'permit'): RouteCheckResponse => ({
    violations: [{ rule: `${record}_unavailable` }],
    routeUpdate: null,
    closedStructures: [],
    checkedAt: toTimestamp(input.nowMs),
  });
  const trip = await cache.loadTrip(input.keys, input.request);
  if ('missingRecord' in trip) {
    return reportUnavailable(trip.missingRecord);
  }
  const { fleet, vehicle, permit } = trip;
  if (vehicle.archived) {
    return reportUnavailable('vehicle');
  }
  if (permit.vehicleId !== vehicle.id || !fleet.regionsEnabled.includes(permit.region)) {
    return reportUnavailable('permit');
  }
  const terms = getTripTerms(trip, input);
  const response = trip.regionCache.planner.checkRoute(terms, input.request);
  if (!isValidToday(terms)) {
    response.violations.unshift({ rule: 'permit_dates' });
  }
  return response;
}
