import type { Region } from '@spanwise/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../../shared/components';
import type { DevicePosition } from '../../../shared/hooks/useDevicePosition';
import { useIdleCamera } from '../../../shared/map';
import type { MapCamera, MapPadding } from '../../../shared/services/map';
import { useSettings } from '../../../store/hooks';

const POSITION_ZOOM = 14;
const FREE_CAMERA: MapCamera = { mode: 'free' };

/** The automatic camera applies until the user moves the map, and again in another region. */
export function useHomeCamera(position: DevicePosition, padding: MapPadding) {
  const { t } = useTranslation('home');
  const showToast = useToast();
  const region = useSettings(settings => settings.region);
  const idleCamera = useIdleCamera(position.firstFix, padding);
  const [override, setOverride] = useState<{ region: Region; camera: MapCamera } | null>(null);
  if (override && override.region !== region) {
    setOverride(null);
  }

  function showPosition() {
    const center = position.getLatestFix();
    if (center) {
      setOverride({ region, camera: { mode: 'center', center, zoom: POSITION_ZOOM, padding } });
      return;
    }
    setOverride(null);
    if (position.permission === 'granted') {
      showToast(t('waitingForPosition'), 'accent');
    } else {
      position.requestAccess();
    }
  }

  return {
    camera: override?.camera ?? idleCamera,
    showPosition,
    releaseCamera: () => setOverride({ region, camera: FREE_CAMERA }),
  };
}
