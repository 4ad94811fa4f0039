import { z } from 'zod';
import { latLonSchema } from './primitives.ts';
import { networkSchema } from './region.ts';

export const placeSchema = z
  .object({
    name: z.string(),
    ...latLonSchema.shape,
    kind: z.enum(['locality', 'street', 'address', 'site', 'coordinates']),
    /** The suburb or town, to tell equal names apart. */
    locality: z.string().nullable(),
  })
  .meta({ id: 'Place' });
export type Place = z.infer<typeof placeSchema>;

export const overlayKindSchema = z.enum(['network', 'network_ban', 'height', 'dangerous_goods']);
export type OverlayKind = z.infer<typeof overlayKindSchema>;

const positionSchema = z.tuple([z.number(), z.number()]);

export const overlayFeatureSchema = z.object({
  type: z.literal('Feature'),
  geometry: z.discriminatedUnion('type', [
    z.object({ type: z.literal('Point'), coordinates: positionSchema }),
    z.object({ type: z.literal('LineString'), coordinates: z.array(positionSchema) }),
  ]),
  properties: z.object({
    overlay: overlayKindSchema,
    network: networkSchema.optional(),
    maxHeightM: z.number().optional(),
  }),
});
export type OverlayFeature = z.infer<typeof overlayFeatureSchema>;

export const overlayCollectionSchema = z.object({
  type: z.literal('FeatureCollection'),
  features: z.array(overlayFeatureSchema),
  /** True when the box holds more features than one response may. */
  isTruncated: z.boolean(),
});
export type OverlayCollection = z.infer<typeof overlayCollectionSchema>;
