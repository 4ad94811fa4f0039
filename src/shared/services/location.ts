import type { LatLon } from '@spanwise/core';
import type { Unsubscribe } from './system';

export interface LocationFix extends LatLon {
  /** Milliseconds since the epoch. */
  timestampMs: number;
  accuracyM: number;
  /** Null when unknown, which includes a vehicle that is almost stationary. */
  headingDeg: number | null;
  speedMps: number | null;
}

/** After `denied` the system can prompt again. `blocked` and `approximate` need the system settings. */
export type LocationPermissionStatus = 'granted' | 'denied' | 'blocked' | 'approximate';

export interface LocationPermission {
  getStatus(): Promise<LocationPermissionStatus>;
  requestAccess(): Promise<LocationPermissionStatus>;
  openSettings(): Promise<void>;
}

export interface LocationService {
  /** Delivers about one fix a second. All listeners share one watch. Needs a granted permission. */
  watchPosition(onFix: (fix: LocationFix) => void, onPermissionLost?: () => void): Unsubscribe;
  /** Keeps fixes arriving while the app is not visible. Enable it only during a trip. */
  setBackgroundEnabled(isEnabled: boolean): void;
}

export interface TripNotification {
  /** Names the notification channel in Android's settings. */
  channelName: string;
  title: string;
  body: string;
}

/** Keeps the process running during a trip on Android. Does nothing on iOS. */
export interface ForegroundService {
  /** The app must be visible and have the location permission. */
  startService(notification: TripNotification): Promise<void>;
  /** Ignored after `stopService`. */
  updateNotification(notification: TripNotification): Promise<void>;
  stopService(): Promise<void>;
}
