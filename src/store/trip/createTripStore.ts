import { createStore } from 'zustand/vanilla';
import { createGuidanceState } from '../../features/navigate/guidance/guidance';
import { createId } from '../../shared/createId';
import type { AccountScoped } from '../accountScope';
import { logError } from '../logError';
import { createRouteCheck } from './routeCheck';
import { startTripRunner, type TripRunner } from './tripRunner';
import type {
  InterruptedTrip,
  Trip,
  TripDependencies,
  TripRequest,
  TripStore,
  TripStoreState,
} from './tripState';
import { openTripStorage, type TripStorage } from './tripStorage';

function createTrip(
  dependencies: TripDependencies,
  { route, destinationName, acceptedKeys }: TripRequest,
  resumedTrip: InterruptedTrip | null,
): Trip {
  const startedAt = new Date(dependencies.services.clock.getTimeMs()).toISOString();
  const details = resumedTrip?.details ?? {
    id: createId(),
    destinationName,
    startedAt,
    isMuted: false,
  };
  return {
    details: { ...details, acceptedKeys },
    plannedRoute: route,
    guidance: createGuidanceState(createRouteCheck(dependencies, route), resumedTrip ?? undefined),
    pendingAcceptances: [],
    hasLocationAccess: true,
    hasAudioFailure: false,
    endedAt: null,
  };
}

export function createTripStore(
  dependencies: TripDependencies,
): AccountScoped & { store: TripStore } {
  let storage: TripStorage | null = null;
  let runner: TripRunner | null = null;
  let cleanups: (() => void)[] = [];

  function publishTrip(trip: Trip): void {
    store.setState({ trip });
    if (trip.endedAt === null) {
      storage?.saveTrip(trip);
    } else {
      storage?.removeTrip();
    }
  }

  function dismissTrip(): void {
    runner?.dispatchEvent({ type: 'end' });
    runner = null;
    cleanups.forEach(cleanUp => cleanUp());
    cleanups = [];
    store.setState({ trip: null });
  }

  function startTrip(request: TripRequest): void {
    const resumedTrip = request.isResuming ? store.getState().interruptedTrip : null;
    const allowSessionExpiry = dependencies.session.getState().deferExpiry();
    dismissTrip();
    runner = startTripRunner(dependencies, createTrip(dependencies, request, resumedTrip));
    cleanups = [runner.store.subscribe(publishTrip), allowSessionExpiry];
    publishTrip(runner.store.getState());
    store.setState({ interruptedTrip: null });
  }

  const store: TripStore = createStore<TripStoreState>(() => ({
    trip: null,
    interruptedTrip: null,
    startTrip,
    dismissTrip,
    pauseTrip: () => runner?.dispatchEvent({ type: 'pause' }),
    resumeTrip: () => runner?.dispatchEvent({ type: 'resume' }),
    setMuted(isMuted) {
      runner?.store.setState(({ details }) => ({ details: { ...details, isMuted } }));
    },
    acceptChanges(keys) {
      runner?.store.setState(({ details, pendingAcceptances }) => ({
        details: { ...details, acceptedKeys: [...details.acceptedKeys, ...keys] },
        pendingAcceptances: pendingAcceptances.filter(({ key }) => !keys.includes(key)),
      }));
    },
    discardInterruptedTrip() {
      storage?.removeTrip();
      store.setState({ interruptedTrip: null });
    },
  }));

  return {
    store,
    async openAccount(scope) {
      storage = openTripStorage(scope, dependencies.routing);
      try {
        store.setState({ interruptedTrip: await storage.loadTrip() });
      } catch (error) {
        // An unreadable trip must not prevent signing in.
        logError(error);
      }
    },
    closeAccount() {
      storage = null;
      dismissTrip();
      store.setState({ interruptedTrip: null });
    },
  };
}
