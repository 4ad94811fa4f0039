import type {
  ForegroundService,
  LocationPermission,
  LocationService,
} from '../../../src/shared/services/location';
import type { PreviewDevice } from './previewDevice';

export function createLocationStandIn(device: PreviewDevice): LocationService {
  return {
    watchPosition(onFix, onPermissionLost) {
      const firstFixTimer = setTimeout(() => {
        const { fix } = device.getState();
        // An accelerated simulation leaves its last timestamp in the future.
        onFix({ ...fix, timestampMs: Math.max(fix.timestampMs, Date.now()) });
      });
      const unsubscribe = device.subscribe((state, previous) => {
        if (state.locationPermission === 'granted' && state.fix !== previous.fix) {
          onFix(state.fix);
        }
        if (state.locationPermission !== 'granted' && previous.locationPermission === 'granted') {
          onPermissionLost?.();
        }
      });
      return () => {
        clearTimeout(firstFixTimer);
        unsubscribe();
      };
    },
    setBackgroundEnabled: isEnabled => device.setState({ isBackgroundLocationEnabled: isEnabled }),
  };
}

export function createLocationPermissionStandIn(device: PreviewDevice): LocationPermission {
  const getStatus = () => Promise.resolve(device.getState().locationPermission);
  return {
    getStatus,
    requestAccess: getStatus,
    openSettings() {
      device.setState({ locationPermission: 'granted' });
      // Returning from the system settings makes the app visible again.
      document.dispatchEvent(new Event('visibilitychange'));
      return Promise.resolve();
    },
  };
}

export function createForegroundServiceStandIn(device: PreviewDevice): ForegroundService {
  function setRunning(isRunning: boolean) {
    device.setState({ isForegroundServiceRunning: isRunning });
    return Promise.resolve();
  }
  return {
    startService: () => setRunning(true),
    updateNotification: () => Promise.resolve(),
    stopService: () => setRunning(false),
  };
}
