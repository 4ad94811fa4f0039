import { z } from 'zod';
import { drivingSideSchema } from './region.ts';

export const turnDirectionSchema = z.enum([
  'straight',
  'slight_left',
  'left',
  'sharp_left',
  'slight_right',
  'right',
  'sharp_right',
  'u_turn',
]);
export type TurnDirection = z.infer<typeof turnDirectionSchema>;

export const laneSchema = z.object({
  directions: z.array(turnDirectionSchema),
  /** Whether this lane leads onto the route. */
  isActive: z.boolean(),
});
export type Lane = z.infer<typeof laneSchema>;

export const maneuverSchema = z.object({
  type: z.enum([
    'depart',
    'turn',
    'fork',
    'on_ramp',
    'off_ramp',
    'merge',
    'roundabout',
    'ferry',
    'via',
    'arrive',
  ]),
  direction: turnDirectionSchema,
  distanceFromStartM: z.int(),
  drivingSide: drivingSideSchema,
  /** The road after the maneuver. */
  roadName: z.string().nullable(),
  roadNumber: z.string().nullable(),
  /** Which exit of a roundabout to take, from 1. */
  exitNumber: z.int().optional(),
  /** The signposted destination of a ramp or fork. */
  toward: z.string().optional(),
  /** Left to right, where the road data has them. */
  lanes: z.array(laneSchema).optional(),
});
export type Maneuver = z.infer<typeof maneuverSchema>;
