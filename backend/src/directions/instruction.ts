import type { Maneuver } from '@spanwise/core';

/** A maneuver before its names and lanes are added. */
export interface Instruction extends Pick<Maneuver, 'type' | 'direction' | 'exitNumber'> {
  /** The junctions of the leg at which it begins and ends. */
  firstJunction: number;
  lastJunction: number;
}
