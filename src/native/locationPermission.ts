import type Permissions from 'react-native-permissions';
import type { PermissionStatus } from 'react-native-permissions';
import type { LocationPermission, LocationPermissionStatus } from '../shared/services/location';

const ANDROID_FINE = 'android.permission.ACCESS_FINE_LOCATION';
const ANDROID_COARSE = 'android.permission.ACCESS_COARSE_LOCATION';
const IOS_WHEN_IN_USE = 'ios.permission.LOCATION_WHEN_IN_USE';
/** A key of NSLocationTemporaryUsageDescriptionDictionary in Info.plist. */
const ACCURACY_PURPOSE_KEY = 'Navigation';

function toStatus(status: PermissionStatus): LocationPermissionStatus {
  return status === 'granted' || status === 'denied' ? status : 'blocked';
}

function toAndroidStatus(
  statuses: Record<typeof ANDROID_FINE | typeof ANDROID_COARSE, PermissionStatus>,
): LocationPermissionStatus {
  const isCoarseOnly =
    statuses[ANDROID_FINE] !== 'granted' && statuses[ANDROID_COARSE] === 'granted';
  return isCoarseOnly ? 'approximate' : toStatus(statuses[ANDROID_FINE]);
}

export function createAndroidLocationPermission(
  permissions: typeof Permissions,
): LocationPermission {
  return {
    getStatus: async () =>
      toAndroidStatus(await permissions.checkMultiple([ANDROID_FINE, ANDROID_COARSE])),
    requestAccess: async () =>
      toAndroidStatus(await permissions.requestMultiple([ANDROID_FINE, ANDROID_COARSE])),
    openSettings: () => permissions.openSettings(),
  };
}

export function createIosLocationPermission(permissions: typeof Permissions): LocationPermission {
  async function getStatus(): Promise<LocationPermissionStatus> {
    const status = await permissions.check(IOS_WHEN_IN_USE);
    const isReduced =
      status === 'granted' && (await permissions.checkLocationAccuracy()) !== 'full';
    return isReduced ? 'approximate' : toStatus(status);
  }

  return {
    getStatus,
    async requestAccess() {
      await permissions.request(IOS_WHEN_IN_USE);
      if ((await getStatus()) === 'approximate') {
        await permissions.requestLocationAccuracy({ purposeKey: ACCURACY_PURPOSE_KEY });
      }
      return getStatus();
    },
    openSettings: () => permissions.openSettings(),
  };
}
