import { z } from 'zod';
import {
  createOptionalTextSchema,
  createRangeSchema,
  createTextSchema,
  idSchema,
  recordMetadataShape,
  versionSchema,
} from './primitives.ts';

export const VEHICLE_RANGES = {
  heightM: { min: 1, max: 6.5 },
  widthM: { min: 1.5, max: 8 },
  lengthM: { min: 3, max: 60 },
  grossMassT: { min: 1, max: 400 },
  axleCount: { min: 2, max: 30 },
  maxAxleLoadT: { min: 0.1, max: 400 },
} as const;

export const vehicleTypeSchema = z.enum(
  ['crane', 'truck', 'oversize'],
  'Choose crane, truck or oversize.',
);
export type VehicleType = z.infer<typeof vehicleTypeSchema>;

export const handlingSchema = z.enum(
  ['standard', 'low_clearance', 'long_combination'],
  'Choose a handling class.',
);
export type Handling = z.infer<typeof handlingSchema>;

export const axleGroupSchema = z.object({
  axleCount: createRangeSchema('Axles in a group', { min: 1, max: 30 }).int(
    'Enter a whole number of axles.',
  ),
  massT: createRangeSchema('Group mass', VEHICLE_RANGES.maxAxleLoadT, 't'),
});
export type AxleGroup = z.infer<typeof axleGroupSchema>;

const fields = z.object({
  label: createTextSchema('Name', 120),
  type: vehicleTypeSchema,
  heightM: createRangeSchema('Height', VEHICLE_RANGES.heightM, 'm'),
  widthM: createRangeSchema('Width', VEHICLE_RANGES.widthM, 'm'),
  lengthM: createRangeSchema('Length', VEHICLE_RANGES.lengthM, 'm'),
  grossMassT: createRangeSchema('Gross mass', VEHICLE_RANGES.grossMassT, 't'),
  axleCount: createRangeSchema('Axle count', VEHICLE_RANGES.axleCount).int(
    'Enter a whole number of axles.',
  ),
  maxAxleLoadT: createRangeSchema('Heaviest axle', VEHICLE_RANGES.maxAxleLoadT, 't'),
  dgClass: createOptionalTextSchema('Dangerous-goods class', 20),
  handling: handlingSchema,
  archived: z.boolean(),
  /** Front to rear. */
  axleGroups: z.array(axleGroupSchema).max(30),
  assignedMemberIds: z.array(idSchema).max(500),
});

export const vehicleInputSchema = fields.extend({
  id: idSchema.optional(),
  dgClass: fields.shape.dgClass.default(null),
  archived: fields.shape.archived.default(false),
  axleGroups: fields.shape.axleGroups.default([]),
  assignedMemberIds: fields.shape.assignedMemberIds.default([]),
});
export const vehiclePatchSchema = fields.extend({ version: versionSchema }).partial();
export const vehicleSchema = fields.extend(recordMetadataShape).meta({ id: 'Vehicle' });

export type VehicleFields = z.infer<typeof fields>;
export type Vehicle = z.infer<typeof vehicleSchema>;
