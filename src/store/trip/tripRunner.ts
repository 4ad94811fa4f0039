// Runs one trip outside React: feeds events to the guidance reducer and performs its effects.
import { createStore } from 'zustand/vanilla';
import { listAcceptances } from '../../features/navigate/guidance/acceptances';
import { reduceGuidance } from '../../features/navigate/guidance/guidance';
import type { RerouteFailure } from '../../features/navigate/guidance/reroutePolicy';
import {
  hasEnded,
  type GuidanceEffect,
  type GuidanceEvent,
  type GuidanceState,
} from '../../features/navigate/guidance/state';
import { isApiError } from '../../shared/services/ApiError';
import { logError } from '../logError';
import type { Routing } from '../routing/createRouting';
import { runForegroundService } from './foregroundNotification';
import { watchFixTimeout, watchLocation } from './locationWatch';
import { monitorRoute } from './routeMonitor';
import { createTripAudio } from './tripAudio';
import type { RunningTripStore, Trip, TripDependencies } from './tripState';

export interface TripRunner {
  store: RunningTripStore;
  dispatchEvent(event: GuidanceEvent): void;
}

function getRerouteFailure(error: unknown): RerouteFailure {
  if (isApiError(error, 'unauthorized', 'forbidden')) {
    return 'no_access';
  }
  return isApiError(error, 'invalid', 'not_found') ? 'no_route' : 'no_answer';
}

async function requestRoute(
  routing: Routing,
  { requestId, request }: Extract<GuidanceEffect, { type: 'request_route' }>,
): Promise<GuidanceEvent> {
  try {
    const { routes } = await routing.calculateRoutes(request);
    return routes.length > 0
      ? { type: 'reroute_succeeded', requestId, route: routes[0] }
      : { type: 'reroute_failed', requestId, failure: 'no_route' };
  } catch (error) {
    if (!isApiError(error)) {
      logError(error);
    }
    return { type: 'reroute_failed', requestId, failure: getRerouteFailure(error) };
  }
}

function applyGuidance(trip: Trip, guidance: GuidanceState): Trip {
  const { route } = guidance.prepared;
  if (route === trip.guidance.prepared.route) {
    return { ...trip, guidance };
  }
  const pendingAcceptances = listAcceptances(route, guidance.progressM).filter(
    ({ key }) => !trip.details.acceptedKeys.includes(key),
  );
  const plannedRoute = route.id === trip.plannedRoute.id ? trip.plannedRoute : route;
  return { ...trip, guidance, plannedRoute, pendingAcceptances };
}

function hasNewAcceptance({ pendingAcceptances }: Trip, previous: Trip): boolean {
  const previousKeys = previous.pendingAcceptances.map(({ key }) => key);
  return pendingAcceptances.some(({ key }) => !previousKeys.includes(key));
}

export function startTripRunner(dependencies: TripDependencies, initialTrip: Trip): TripRunner {
  const { services, routing } = dependencies;
  const store = createStore(() => initialTrip);
  const audio = createTripAudio(dependencies, store);

  function performEffect(effect: GuidanceEffect): void {
    if (effect.type === 'announce') {
      audio.addAnnouncement(effect.announcement);
    } else if (effect.type === 'clear_announcements') {
      audio.clearAnnouncements();
    } else {
      requestRoute(routing, effect).then(dispatchEvent).catch(logError);
    }
  }

  function releaseResources(): void {
    subscriptions.forEach(unsubscribe => unsubscribe());
    services.screenLock.setKeepAwake(false);
    store.setState({ endedAt: new Date(services.clock.getTimeMs()).toISOString() });
  }

  function dispatchEvent(event: GuidanceEvent): void {
    const previous = store.getState();
    if (hasEnded(previous.guidance)) {
      return;
    }
    const { state, effects } = reduceGuidance(previous.guidance, event);
    const trip = applyGuidance(previous, state);
    store.setState(trip);
    effects.forEach(performEffect);
    if (hasNewAcceptance(trip, previous)) {
      audio.addAnnouncement({ type: 'acceptances', acceptances: trip.pendingAcceptances });
    }
    if (hasEnded(state)) {
      releaseResources();
    }
  }

  dispatchEvent({ type: 'start' });
  services.screenLock.setKeepAwake(true);
  const subscriptions = [
    runForegroundService(services.foregroundService, store),
    watchFixTimeout(services.clock, store, dispatchEvent),
    monitorRoute(dependencies, store, dispatchEvent),
    watchLocation(services, store, dispatchEvent),
  ];

  return { store, dispatchEvent };
}
