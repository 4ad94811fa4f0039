import { z } from 'zod';

export const regionSchema = z.enum(['NZ', 'AU', 'US'], 'Choose NZ, AU or US.');
export type Region = z.infer<typeof regionSchema>;

export const networkSchema = z.enum(
  ['HEAVY_HAUL', 'HPMV', '50MAX', 'NHVR_GAZETTED', 'US_CORRIDOR'],
  'Choose HEAVY_HAUL, HPMV, 50MAX, NHVR_GAZETTED or US_CORRIDOR.',
);
export type Network = z.infer<typeof networkSchema>;

export const networkListSchema = z
  .array(networkSchema, 'Choose at least one network.')
  .min(1, 'Choose at least one network.')
  .max(networkSchema.options.length);

export const drivingSideSchema = z.enum(['left', 'right']);
export type DrivingSide = z.infer<typeof drivingSideSchema>;

export const regionFlagsSchema = z.object({ usCorridors: z.boolean() });
export type RegionFlags = z.infer<typeof regionFlagsSchema>;
