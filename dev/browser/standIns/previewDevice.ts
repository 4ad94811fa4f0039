import type { LatLon } from '@spanwise/core';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import type { LocationFix, LocationPermissionStatus } from '../../../src/shared/services/location';

export interface DeviceEvent {
  type: 'speech' | 'tone' | 'pulse' | 'share';
  text: string;
}

export interface PreviewDeviceState {
  isAirplaneMode: boolean;
  isDiskFull: boolean;
  locationPermission: LocationPermissionStatus;
  /** Setting a new fix delivers it to the app. */
  fix: LocationFix;
  isBackgroundLocationEnabled: boolean;
  isForegroundServiceRunning: boolean;
  isKeepAwakeEnabled: boolean;
  /** Output that a phone would make, oldest first. */
  events: DeviceEvent[];
}

/** The simulated phone, shared by the stand-ins, the preview panel and the journeys. */
export function createPreviewDevice(startPosition: LatLon, storageName: string) {
  const initialState: PreviewDeviceState = {
    isAirplaneMode: false,
    isDiskFull: false,
    locationPermission: 'granted',
    fix: { ...startPosition, timestampMs: Date.now(), accuracyM: 5, headingDeg: null, speedMps: 0 },
    isBackgroundLocationEnabled: false,
    isForegroundServiceRunning: false,
    isKeepAwakeEnabled: false,
    events: [],
  };
  return createStore<PreviewDeviceState>()(
    persist(() => initialState, {
      name: storageName,
      storage: createJSONStorage(() => sessionStorage),
      // A page reload stands for an app restart, which changes none of these.
      partialize: ({ isAirplaneMode, locationPermission, fix }) => ({
        isAirplaneMode,
        locationPermission,
        fix,
      }),
    }),
  );
}

export type PreviewDevice = ReturnType<typeof createPreviewDevice>;

export function recordDeviceEvent(device: PreviewDevice, type: DeviceEvent['type'], text = '') {
  device.setState(({ events }) => ({ events: [...events, { type, text }] }));
}
