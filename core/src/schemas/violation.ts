import { z } from 'zod';
import { idSchema, latLonSchema } from './primitives.ts';
import { limitRuleSchema, roadSpanSchema } from './routeFacts.ts';

const obstacleViolationSchema = z.object({
  rule: z.enum([...limitRuleSchema.options, 'excluded', 'restricted']),
  /** The structure's name, else the road's. */
  name: z.string().nullable(),
  structureId: idSchema.nullable(),
  ...latLonSchema.shape,
  /** Offset along the route that was checked. */
  startM: z.number(),
  /** Meters, tonnes or a count, according to `rule`. A height excludes the clearance margin. */
  limitValue: z.number().nullable(),
  vehicleValue: z.number().nullable(),
});
export type ObstacleViolation = z.infer<typeof obstacleViolationSchema>;

const networkShareViolationSchema = z.object({
  rule: z.literal('network_share'),
  /** From 0 to 1. */
  share: z.number(),
  gaps: z.array(roadSpanSchema),
});
export type NetworkShareViolation = z.infer<typeof networkShareViolationSchema>;

/** Only a route that is checked again can fail in these ways. */
const staleRouteViolationSchema = z.object({
  rule: z.enum([
    'permit_dates',
    'permit_unavailable',
    'vehicle_unavailable',
    'roads_changed',
    'tight_turn',
  ]),
});

export const violationSchema = z
  .discriminatedUnion('rule', [
    obstacleViolationSchema,
    networkShareViolationSchema,
    staleRouteViolationSchema,
  ])
  .meta({ id: 'Violation' });
export type Violation = z.infer<typeof violationSchema>;
