import { useEffect, useState } from 'react';
import type { LocationPermissionStatus } from '../../../shared/services/location';
import { useServices } from '../../../store/hooks';
import { logError } from '../../../store/logError';

/** `refusal` is set after a request is refused, until the user grants access in the system settings. */
export function useLocationAccess() {
  const { locationPermission, appVisibility } = useServices();
  const [status, setStatus] = useState<LocationPermissionStatus | null>(null);
  const refusal = status === 'granted' ? null : status;

  useEffect(() => {
    return appVisibility.subscribe(isVisible => {
      if (isVisible && refusal !== null) {
        locationPermission.getStatus().then(setStatus, logError);
      }
    });
  }, [appVisibility, locationPermission, refusal]);

  async function requestAccess(): Promise<boolean> {
    const newStatus = await locationPermission.requestAccess();
    setStatus(newStatus);
    return newStatus === 'granted';
  }

  return {
    refusal,
    requestAccess,
    openSettings: () => void locationPermission.openSettings().catch(logError),
  };
}
