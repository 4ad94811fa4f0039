import { z } from 'zod';
import { isInRegion } from '../regions.ts';
import {
  createOptionalTextSchema,
  createRangeSchema,
  createTextSchema,
  idSchema,
  latLonSchema,
  polylineSchema,
  recordMetadataShape,
  versionSchema,
} from './primitives.ts';
import { regionSchema } from './region.ts';

export const STRUCTURE_RANGES = {
  maxHeightM: { min: 0.1, max: 100 },
  maxMassT: { min: 0.1, max: 1000 },
} as const;

export const structureKindSchema = z.enum(
  ['bridge', 'overpass', 'tunnel', 'culvert', 'crossing'],
  'Choose bridge, overpass, tunnel, culvert or crossing.',
);
export type StructureKind = z.infer<typeof structureKindSchema>;

export const appliesToSchema = z.enum(['on', 'under', 'both']);
export type AppliesTo = z.infer<typeof appliesToSchema>;

const fields = z.object({
  region: regionSchema,
  name: createTextSchema('Name', 200),
  kind: structureKindSchema,
  ...latLonSchema.shape,
  maxHeightM: createRangeSchema('Clearance', STRUCTURE_RANGES.maxHeightM, 'm').nullable(),
  maxMassT: createRangeSchema('Mass limit', STRUCTURE_RANGES.maxMassT, 't').nullable(),
  riskLevel: z.enum(['none', 'high']),
  restricted: z.boolean(),
  /** The road agency's identifier. */
  externalId: createOptionalTextSchema('Agency ID', 100),
  appliesTo: appliesToSchema.nullable(),
});

export const structureInputSchema = fields
  .extend({
    id: idSchema.optional(),
    maxHeightM: fields.shape.maxHeightM.default(null),
    maxMassT: fields.shape.maxMassT.default(null),
    externalId: fields.shape.externalId.default(null),
    appliesTo: fields.shape.appliesTo.default(null),
  })
  .refine(structure => isInRegion(structure.region, structure), {
    path: ['lat'],
    error: 'This point is outside the region. Check the latitude and longitude.',
  });
export const structurePatchSchema = fields.extend({ version: versionSchema }).partial();
export const structureSchema = fields
  .extend({
    ...recordMetadataShape,
    /** Set by the server when the structure binds to no road within 50 m. */
    unbound: z.boolean(),
  })
  .meta({ id: 'Structure' });

export type StructureFields = z.infer<typeof fields>;
export type Structure = z.infer<typeof structureSchema>;

/** Prefix of the id of a structure derived from the road data. Adoption keeps the id. */
export const MAP_STRUCTURE_ID_PREFIX = 'map-';

export const mapStructureSchema = fields.extend({ id: idSchema }).meta({ id: 'MapStructure' });
export type MapStructure = z.infer<typeof mapStructureSchema>;

/** The duplicate is either a stored structure, which is then deleted, or one not yet saved. */
export const structureMergeSchema = z.union([
  z.object({ duplicateId: idSchema }),
  z.object({ duplicate: structureInputSchema }),
]);
export type StructureMerge = z.infer<typeof structureMergeSchema>;

export const bindingPreviewSchema = z.object({
  unbound: z.boolean(),
  /** Roads at the structure, bound or not, so that a manager can select another one. */
  roads: z.array(
    z.object({
      name: z.string().nullable(),
      level: z.enum(['on', 'under']),
      isBound: z.boolean(),
      polyline: polylineSchema,
      /** The point of this road that is nearest to the structure. */
      point: latLonSchema,
    }),
  ),
});
export type BindingPreview = z.infer<typeof bindingPreviewSchema>;
