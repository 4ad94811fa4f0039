import type { LatLon } from '@spanwise/core';
import type { NamedPoint } from '../../../shared/navigation/stack';

export type StopRole = 'origin' | 'via' | 'destination';

/** A null `origin` means the device's position. */
export type Stops = Record<StopRole, NamedPoint | null>;

/** Keeps a place's name, and a fix's speed and time, out of the request. */
export function toLatLon({ lat, lon }: LatLon): LatLon {
  return { lat, lon };
}
