import { z } from 'zod';
import { permitConditionSchema } from './permit.ts';
import { idSchema } from './primitives.ts';
import { structureUnknownSchema } from './routeFacts.ts';

/** The parts of a warning, which the app words in the driver's units and language. */
export const hazardSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('condition'), condition: permitConditionSchema }),
  z.object({ type: z.literal('low_clearance'), clearanceM: z.number() }),
  z.object({ type: z.literal('high_risk') }),
  ...structureUnknownSchema.options,
]);
export type Hazard = z.infer<typeof hazardSchema>;

export const warningSchema = z.object({
  /** Always the id of an entry in the route's `structures`. */
  structureId: idSchema,
  name: z.string(),
  /** Where the route enters the structure. */
  distanceFromStartM: z.int(),
  /** Where the route leaves the structure. */
  endM: z.number(),
  severity: z.enum(['restricted_conditional', 'high_risk', 'height']),
  /** Every hazard, in English and metric units. */
  message: z.string(),
  hazards: z.array(hazardSchema),
});
export type Warning = z.infer<typeof warningSchema>;
