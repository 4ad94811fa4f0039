import { z } from 'zod';
import { decodePolyline } from '../geometry/polyline.ts';
import { isInRegion } from '../regions.ts';
import {
  createRangeSchema,
  createTextSchema,
  idSchema,
  polylineSchema,
  recordMetadataShape,
  timestampSchema,
  versionSchema,
} from './primitives.ts';
import { networkSchema, regionSchema, type Region } from './region.ts';
import { STRUCTURE_RANGES } from './structure.ts';

const fields = z.object({
  region: regionSchema,
  network: networkSchema,
  polyline: polylineSchema,
  /** Where the line comes from. The app shows it as the corridor's name. */
  source: createTextSchema('Name', 200),
  maxHeightM: createRangeSchema('Clearance', STRUCTURE_RANGES.maxHeightM, 'm').nullable(),
  dgProhibited: z.boolean(),
  prohibited: z.boolean(),
  /** When set, the segment counts as network for this permit only. */
  permitId: idSchema.nullable(),
});

function isLineInRegion(segment: { region: Region; polyline: string }): boolean {
  const points = decodePolyline(segment.polyline);
  return points.length >= 2 && points.every(point => isInRegion(segment.region, point));
}

export const networkSegmentInputSchema = fields
  .extend({
    id: idSchema.optional(),
    maxHeightM: fields.shape.maxHeightM.default(null),
    dgProhibited: fields.shape.dgProhibited.default(false),
    prohibited: fields.shape.prohibited.default(false),
    permitId: fields.shape.permitId.default(null),
  })
  .refine(isLineInRegion, {
    path: ['polyline'],
    error: 'The line needs two or more points, all inside the region, encoded with precision 5.',
  });
export const networkSegmentPatchSchema = fields.extend({ version: versionSchema }).partial();
export const networkSegmentSchema = fields
  .extend({
    ...recordMetadataShape,
    /** Set by the server when the line matches no road. */
    unmatched: z.boolean(),
  })
  .meta({ id: 'NetworkSegment' });

export type NetworkSegmentFields = z.infer<typeof fields>;
export type NetworkSegment = z.infer<typeof networkSegmentSchema>;

/** One operator import of a network. */
export const networkSourceSchema = z.object({
  region: regionSchema,
  network: networkSchema,
  name: z.string(),
  importedAt: timestampSchema,
});
export type NetworkSource = z.infer<typeof networkSourceSchema>;
