import { formatDistance } from '@spanwise/core';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useAppContext, useSettings } from '../../../store/hooks';
import type { TripStoreState } from '../../../store/trip/tripState';
import type { GuidanceState } from '../guidance/state';

/** The store changes on every fix, so select rounded values. Results are compared shallowly. */
export function useTrip<T>(selector: (state: TripStoreState) => T): T {
  return useStore(useAppContext().trip, useShallow(selector));
}

/** Returns null when there is no trip. */
export function useGuidance<T>(selector: (guidance: GuidanceState) => T): T | null {
  return useTrip(({ trip }) => (trip ? selector(trip.guidance) : null));
}

/** Renders only when the rounded distance changes. */
export function useDistanceText(selectDistanceM: (guidance: GuidanceState) => number): string {
  const units = useSettings(settings => settings.units);
  return (
    useGuidance(guidance => formatDistance(Math.max(0, selectDistanceM(guidance)), units)) ?? ''
  );
}
