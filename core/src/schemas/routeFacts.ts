import { z } from 'zod';
import { permitConditionSchema } from './permit.ts';
import { idSchema, latLonSchema } from './primitives.ts';
import { structureKindSchema } from './structure.ts';

/** Meters along the route's decoded polyline. */
const spanShape = { startM: z.number(), endM: z.number() };

export const limitRuleSchema = z.enum([
  'height',
  'width',
  'length',
  'mass',
  'axle_load',
  'axle_count',
  'truck_ban',
  'no_access',
  'local_access_only',
  'dangerous_goods',
  'barrier',
  'ford',
  'one_way',
  'turn_ban',
  'network_ban',
]);
export type LimitRule = z.infer<typeof limitRuleSchema>;

/** Something that the data does not establish about a structure. It warns but never blocks. */
export const structureUnknownSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('unknown_clearance') }),
  z.object({ type: z.literal('unreadable_limit'), rule: limitRuleSchema }),
  z.object({ type: z.literal('ford') }),
  /** A deck that has no mass limit and is off the counted networks. */
  z.object({ type: z.literal('unrated_bridge') }),
]);
export type StructureUnknown = z.infer<typeof structureUnknownSchema>;

/** One pass over or under a structure. The limits are those that bind the road driven. */
export const routeStructureSchema = z.object({
  id: idSchema,
  name: z.string(),
  kind: structureKindSchema,
  source: z.enum(['fleet', 'map']),
  level: z.enum(['on', 'under']),
  ...latLonSchema.shape,
  ...spanShape,
  maxHeightM: z.number().nullable(),
  maxMassT: z.number().nullable(),
  riskLevel: z.enum(['none', 'high']),
  restricted: z.boolean(),
  condition: permitConditionSchema.nullable(),
  /** Set beneath a bridge, where the permit's exclusion or condition concerns only the deck. */
  isClearanceOnly: z.boolean().optional(),
  unknowns: z.array(structureUnknownSchema).optional(),
});
export type RouteStructure = z.infer<typeof routeStructureSchema>;

/** A limit of the road data or of a network segment, on a span of the route. */
export const routeLimitSchema = z.object({
  rule: limitRuleSchema,
  /** The structure's name, else the road's. */
  name: z.string().nullable(),
  structureId: idSchema.nullable(),
  ...latLonSchema.shape,
  ...spanShape,
  /** Meters, tonnes or a count, according to `rule`. Null for a ban. */
  value: z.number().nullable(),
  /** Set when the limit does not apply to a trip that starts, ends or stops within it. */
  exemptsLocalAccess: z.boolean().optional(),
});
export type RouteLimit = z.infer<typeof routeLimitSchema>;

export const roadSpanSchema = z.object({ name: z.string().nullable(), ...spanShape });
export type RoadSpan = z.infer<typeof roadSpanSchema>;

/** The input of the compliance check, apart from the vehicle and the permit. */
export const routeFactsSchema = z.object({
  distanceM: z.int(),
  /** Offset of the via point, if there is one. */
  viaOffsetM: z.number().nullable(),
  structures: z.array(routeStructureSchema),
  limits: z.array(routeLimitSchema),
  offNetworkSpans: z.array(roadSpanSchema),
  ferrySpans: z.array(roadSpanSchema),
});
export type RouteFacts = z.infer<typeof routeFactsSchema>;
