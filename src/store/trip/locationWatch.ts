import { FIX_TIMEOUT_MS } from '../../features/navigate/guidance/deadReckoning';
import type { GuidanceEvent } from '../../features/navigate/guidance/state';
import type { LocationFix } from '../../shared/services/location';
import type { Services } from '../../shared/services/Services';
import type { Clock, Unsubscribe } from '../../shared/services/system';
import { logError } from '../logError';
import type { RunningTripStore } from './tripState';

const ESTIMATE_INTERVAL_MS = 1000;

type DispatchEvent = (event: GuidanceEvent) => void;

/** Dispatches each fix, also in the background, and recovers when a lost permission is restored. */
export function watchLocation(
  { location, locationPermission, appVisibility }: Services,
  store: RunningTripStore,
  dispatchEvent: DispatchEvent,
): Unsubscribe {
  function handleFix(fix: LocationFix): void {
    if (!store.getState().hasLocationAccess) {
      store.setState({ hasLocationAccess: true });
    }
    dispatchEvent({ type: 'fix', fix });
  }

  function startWatch(): Unsubscribe {
    return location.watchPosition(handleFix, () => store.setState({ hasLocationAccess: false }));
  }

  async function restoreAccess(): Promise<void> {
    const status = await locationPermission.getStatus();
    const { hasLocationAccess, endedAt } = store.getState();
    if (status === 'granted' && !hasLocationAccess && endedAt === null) {
      stopWatch();
      stopWatch = startWatch();
      store.setState({ hasLocationAccess: true });
    }
  }

  location.setBackgroundEnabled(true);
  let stopWatch = startWatch();
  const unsubscribeVisibility = appVisibility.subscribe(isVisible => {
    if (isVisible) {
      restoreAccess().catch(logError);
    }
  });

  return () => {
    unsubscribeVisibility();
    stopWatch();
    location.setBackgroundEnabled(false);
  };
}

/** Dispatches `fix_timeout` once a second while no fix is accepted, until the signal counts as lost. */
export function watchFixTimeout(
  clock: Clock,
  store: RunningTripStore,
  dispatchEvent: DispatchEvent,
): Unsubscribe {
  let cancelTimer: (() => void) | undefined;

  function scheduleTimeout(acceptedAtMs: number, delayMs: number): void {
    cancelTimer?.();
    cancelTimer = clock.startTimer(() => {
      dispatchEvent({ type: 'fix_timeout', elapsedMs: clock.getTimeMs() - acceptedAtMs });
      if (store.getState().guidance.signal !== 'lost') {
        scheduleTimeout(acceptedAtMs, ESTIMATE_INTERVAL_MS);
      }
    }, delayMs);
  }

  const unsubscribe = store.subscribe(({ guidance }, previous) => {
    if (guidance.fixFilter.lastFix !== previous.guidance.fixFilter.lastFix) {
      scheduleTimeout(clock.getTimeMs(), FIX_TIMEOUT_MS);
    }
  });

  return () => {
    unsubscribe();
    cancelTimer?.();
  };
}
