import type Geolocation from '@react-native-community/geolocation';
import type { GeolocationError, GeolocationResponse } from '@react-native-community/geolocation';
import type { LocationFix, LocationService } from '../shared/services/location';
import type { AppVisibility, Clock } from '../shared/services/system';

const WATCH_OPTIONS = {
  enableHighAccuracy: true,
  distanceFilter: 0,
  interval: 1000,
  fastestInterval: 500,
  maximumAge: 0,
};
const PERMISSION_DENIED_CODE = 1;
/** Android sends this when location is switched off, and then never starts the watch. */
const LOCATION_OFF_MESSAGE = 'Location not available (FusedLocationProvider/settings).';
const RETRY_DELAY_MS = 3000;
const MIN_HEADING_SPEED_MPS = 1.5;
const MAX_FIX_AGE_MS = 15_000;

interface Listener {
  onFix: (fix: LocationFix) => void;
  onPermissionLost?: () => void;
}

/** iOS reports an unknown heading or speed as negative, and Android as 0. */
function toLocationFix({ coords, timestamp }: GeolocationResponse): LocationFix {
  const speedMps = coords.speed !== null && coords.speed >= 0 ? coords.speed : null;
  const hasHeading =
    coords.heading !== null && coords.heading >= 0 && (speedMps ?? 0) >= MIN_HEADING_SPEED_MPS;
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    timestampMs: timestamp,
    accuracyM: coords.accuracy,
    headingDeg: hasHeading ? coords.heading : null,
    speedMps,
  };
}

/**
 * Keeps one watch for the whole app, because the library applies only the first watcher's options.
 * It never calls `getCurrentPosition`, which ends a running watch on iOS.
 */
export function createLocationService(
  geolocation: typeof Geolocation,
  appVisibility: AppVisibility,
  clock: Clock,
): LocationService {
  const listeners = new Set<Listener>();
  let watchId: number | null = null;
  let isBackgroundEnabled = false;
  let isFirstPosition = true;
  let lastPositionTimeMs = 0;
  let cancelRetry = () => {};

  function handlePosition(position: GeolocationResponse) {
    lastPositionTimeMs = clock.getTimeMs();
    // Only a watch's first position can be a cached one. Later ones are not compared with the
    // clock, because satellite time can differ from a phone's clock by minutes.
    const isCached = isFirstPosition && lastPositionTimeMs - position.timestamp > MAX_FIX_AGE_MS;
    isFirstPosition = false;
    // iOS marks invalid coordinates with a negative accuracy.
    if (!isCached && position.coords.accuracy >= 0) {
      const fix = toLocationFix(position);
      listeners.forEach(listener => listener.onFix(fix));
    }
  }

  function handleError(error: GeolocationError) {
    if (error.code === PERMISSION_DENIED_CODE) {
      listeners.forEach(listener => listener.onPermissionLost?.());
    } else if (error.message === LOCATION_OFF_MESSAGE) {
      cancelRetry = clock.startTimer(restartWatch, RETRY_DELAY_MS);
    }
  }

  function restartWatch() {
    cancelRetry();
    if (watchId !== null) {
      geolocation.clearWatch(watchId);
      watchId = null;
    }
    if (listeners.size === 0) {
      return;
    }
    geolocation.setRNConfiguration({
      skipPermissionRequests: true,
      authorizationLevel: 'whenInUse',
      locationProvider: 'playServices',
      enableBackgroundLocationUpdates: isBackgroundEnabled,
    });
    isFirstPosition = true;
    watchId = geolocation.watchPosition(handlePosition, handleError, WATCH_OPTIONS);
  }

  appVisibility.subscribe(isVisible => {
    if (isVisible && clock.getTimeMs() - lastPositionTimeMs > MAX_FIX_AGE_MS) {
      restartWatch();
    }
  });

  return {
    watchPosition(onFix, onPermissionLost) {
      const listener = { onFix, onPermissionLost };
      listeners.add(listener);
      if (watchId === null) {
        restartWatch();
      }
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) {
          restartWatch();
        }
      };
    },
    setBackgroundEnabled(isEnabled) {
      // iOS does not let a watch start in the background, so an unchanged one must keep running.
      if (isEnabled !== isBackgroundEnabled) {
        isBackgroundEnabled = isEnabled;
        restartWatch();
      }
    },
  };
}
