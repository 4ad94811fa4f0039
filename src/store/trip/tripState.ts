import type { Route } from '@spanwise/core';
import type { StoreApi } from 'zustand/vanilla';
import type { Acceptance } from '../../features/navigate/guidance/acceptances';
import type { GuidanceState } from '../../features/navigate/guidance/state';
import type { AppContext } from '../createAppContext';

/** The part of a trip that a re-route or an app restart does not change. */
export interface TripDetails {
  id: string;
  destinationName: string;
  startedAt: string;
  isMuted: boolean;
  /** The keys of the `Acceptance`s that the driver has accepted. */
  acceptedKeys: readonly string[];
}

export interface Trip {
  details: TripDetails;
  /** As the backend calculated it. The route in `guidance` also has later checks applied. */
  plannedRoute: Route;
  guidance: GuidanceState;
  /** Introduced by a re-route or a check after the trip started. */
  pendingAcceptances: readonly Acceptance[];
  hasLocationAccess: boolean;
  hasAudioFailure: boolean;
  endedAt: string | null;
}

/** A trip that was under way when the app's process ended. */
export interface InterruptedTrip {
  details: TripDetails;
  plannedRoute: Route;
  progressM: number;
  rerouteCount: number;
}

export interface TripRequest {
  route: Route;
  destinationName: string;
  acceptedKeys: readonly string[];
  /** Continues `interruptedTrip` instead of starting a new trip. */
  isResuming?: boolean;
}

export interface TripStoreState {
  /** An ended trip stays here until `dismissTrip`. */
  trip: Trip | null;
  interruptedTrip: InterruptedTrip | null;
  /** The app must be visible and have the location permission. */
  startTrip: (request: TripRequest) => void;
  pauseTrip: () => void;
  resumeTrip: () => void;
  /** Abandons the trip if it is still under way, and removes it. */
  dismissTrip: () => void;
  setMuted: (isMuted: boolean) => void;
  acceptChanges: (keys: readonly string[]) => void;
  discardInterruptedTrip: () => void;
}

export type TripStore = StoreApi<TripStoreState>;

export type TripDependencies = Omit<AppContext, 'trip'>;

/** The state of one trip. Late asynchronous results reach this, never the trip that replaced it. */
export type RunningTripStore = StoreApi<Trip>;
