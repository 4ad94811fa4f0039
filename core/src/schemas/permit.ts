import { z } from 'zod';
import { roundSpeedLimitKmh } from '../units/speedLimit.ts';
import {
  calendarDateSchema,
  createOptionalTextSchema,
  createRangeSchema,
  createTextSchema,
  idSchema,
  recordMetadataShape,
  versionSchema,
} from './primitives.ts';
import { networkListSchema, regionSchema } from './region.ts';

export const MAX_PERMIT_STRUCTURES = 20_000;
export const SPEED_LIMIT_RANGE_KMH = { min: 1, max: 130 } as const;

const speedLimitSchema = createRangeSchema('Speed', SPEED_LIMIT_RANGE_KMH, 'km/h')
  .refine(speedKmh => speedKmh === roundSpeedLimitKmh(speedKmh), 'Enter a whole number.')
  .describe('Whole km/h, or whole mph converted to km/h with two decimals.');

export const laneRuleSchema = z.enum(['any', 'centre', 'single_vehicle'], 'Choose a lane rule.');
export type LaneRule = z.infer<typeof laneRuleSchema>;

export const permitConditionSchema = z.object({
  structureId: idSchema,
  speedLimitKmh: speedLimitSchema.nullable().default(null),
  laneRule: laneRuleSchema,
  pilotRequired: z.boolean(),
  note: createOptionalTextSchema('Note', 500).default(null),
});
export type PermitCondition = z.infer<typeof permitConditionSchema>;

const fields = z.object({
  vehicleId: idSchema,
  reference: createTextSchema('Reference', 120),
  region: regionSchema,
  networks: networkListSchema,
  /** Names of the operator sources that count, where a network has several. */
  networkSources: z.array(createTextSchema('Source', 200)).max(200),
  validFrom: calendarDateSchema,
  validTo: calendarDateSchema,
  /** Applies to the whole trip. */
  speedLimitKmh: speedLimitSchema.nullable(),
  excludedStructureIds: z.array(idSchema).max(MAX_PERMIT_STRUCTURES),
  conditions: z.array(permitConditionSchema).max(MAX_PERMIT_STRUCTURES),
});

export const permitInputSchema = fields
  .extend({
    id: idSchema.optional(),
    networkSources: fields.shape.networkSources.default([]),
    speedLimitKmh: fields.shape.speedLimitKmh.default(null),
  })
  .refine(permit => permit.validFrom <= permit.validTo, {
    path: ['validTo'],
    error: 'The last day cannot be before the first day.',
  })
  .refine(
    permit =>
      new Set(permit.conditions.map(condition => condition.structureId)).size ===
      permit.conditions.length,
    { path: ['conditions'], error: 'A structure can have only one condition.' },
  );
export const permitPatchSchema = fields.extend({ version: versionSchema }).partial();
export const permitSchema = fields.extend(recordMetadataShape).meta({ id: 'Permit' });

export type PermitFields = z.infer<typeof fields>;
export type Permit = z.infer<typeof permitSchema>;
