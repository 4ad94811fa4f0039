import type { Region } from '@spanwise/core';
import { useEffect } from 'react';
import { useFleetData, useSettings } from '../../../store/hooks';

/** Selects a permit's `region`, because the map's camera, overlays and search follow that setting. */
export function useActivateRegion(region: Region): void {
  const updateSettings = useSettings(settings => settings.updateSettings);
  const isEnabled = useFleetData(state => state.fleet?.regionsEnabled.includes(region));
  useEffect(() => {
    if (isEnabled) {
      updateSettings({ region });
    }
  }, [isEnabled, region, updateSettings]);
}
