import type { ClosedStructure, ObstacleViolation, Violation, Warning } from '@spanwise/core';
import type { Acceptance } from './acceptances';
import type { Instruction } from './prompts';
import type { RelativeDirection } from './returnToRoute';

export type TripStatus =
  'rerouting' | 'rejoined' | 'resumed' | 'signal_lost' | 'route_invalid' | 'no_detour' | 'arrived';

/** Something to tell the driver, independent of language and units. */
export type Announcement =
  | { type: 'maneuver'; instruction: Instruction; distanceM: number }
  | { type: 'continue'; distanceM: number }
  | { type: 'warning'; warning: Warning; distanceM: number }
  | { type: 'closed_structure'; structure: ClosedStructure; distanceM: number }
  | { type: 'route_closed'; violation: ObstacleViolation; distanceM: number }
  | {
      type: 'return_to_route' | 'go_to_route';
      direction: RelativeDirection | null;
      distanceM: number;
    }
  | {
      type: 'rerouted';
      /** Why the previous route was no longer compliant. */ closure: Violation | null;
    }
  | { type: 'acceptances'; acceptances: readonly Acceptance[] }
  | { type: 'status'; status: TripStatus };
