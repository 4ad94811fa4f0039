import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useServices } from '../../store/hooks';
import { logError } from '../../store/logError';
import type { LocationFix, LocationPermissionStatus } from '../services/location';
import type { MapViewHandle } from '../services/map';

function useIsScreenVisible(): boolean {
  const { appVisibility } = useServices();
  const [isAppVisible, setIsAppVisible] = useState(true);
  useEffect(() => appVisibility.subscribe(setIsAppVisible), [appVisibility]);
  return useIsFocused() && isAppVisible;
}

/** Follows the device while the screen is visible. A fix moves the puck of `mapRef` without a render. */
export function useDevicePosition({ promptsOnMount = false } = {}) {
  const { location, locationPermission } = useServices();
  const isVisible = useIsScreenVisible();
  const mapRef = useRef<MapViewHandle>(null);
  const latestFixRef = useRef<LocationFix | null>(null);
  const [firstFix, setFirstFix] = useState<LocationFix | null>(null);
  const [hasFix, setHasFix] = useState(false);
  const [permission, setPermission] = useState<LocationPermissionStatus | null>(null);

  // The user can change the permission in the system settings while the screen is hidden.
  useEffect(() => {
    if (isVisible) {
      locationPermission.getStatus().then(setPermission, logError);
    }
  }, [isVisible, locationPermission]);

  useEffect(() => {
    if (!isVisible || permission !== 'granted') {
      return undefined;
    }
    const stopWatching = location.watchPosition(
      fix => {
        if (!latestFixRef.current) {
          setFirstFix(fix);
          setHasFix(true);
        }
        latestFixRef.current = fix;
        mapRef.current?.movePuck(fix);
      },
      () => setPermission('blocked'),
    );
    return () => {
      stopWatching();
      // The vehicle can move while nothing watches, so an old fix must not become a route's origin.
      latestFixRef.current = null;
      setHasFix(false);
    };
  }, [isVisible, permission, location]);

  const requestAccess = useCallback(() => {
    if (permission === 'blocked' || permission === 'approximate') {
      locationPermission.openSettings().catch(logError);
    } else {
      locationPermission.requestAccess().then(setPermission, logError);
    }
  }, [permission, locationPermission]);

  const isPromptDueRef = useRef(promptsOnMount);
  useEffect(() => {
    if (isPromptDueRef.current && permission === 'denied') {
      isPromptDueRef.current = false;
      requestAccess();
    }
  }, [permission, requestAccess]);

  const getLatestFix = useCallback(() => latestFixRef.current, []);

  return { mapRef, permission, firstFix, hasFix, getLatestFix, requestAccess };
}

export type DevicePosition = ReturnType<typeof useDevicePosition>;
