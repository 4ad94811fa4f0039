import { z } from 'zod';
import { idSchema, latLonSchema, polylineSchema, timestampSchema } from './primitives.ts';
import { networkListSchema } from './region.ts';
import { routeSchema } from './route.ts';
import { roadSpanSchema, routeFactsSchema } from './routeFacts.ts';
import { structureKindSchema } from './structure.ts';
import { violationSchema } from './violation.ts';

const tripTermsShape = {
  vehicleId: idSchema,
  permitId: idSchema,
  networks: networkListSchema,
  /** An IANA name. */
  timeZone: z.string().max(64).nullish(),
};

export const routeRequestSchema = z.object({
  ...tripTermsShape,
  origin: latLonSchema.extend({ headingDeg: z.number().min(0).max(360).nullish() }),
  destination: latLonSchema,
  via: latLonSchema.nullish(),
});
export type RouteRequest = z.infer<typeof routeRequestSchema>;

export const blockingStructureSchema = z.object({
  id: idSchema,
  name: z.string(),
  kind: structureKindSchema,
  ...latLonSchema.shape,
  violations: z.array(violationSchema),
});
export type BlockingStructure = z.infer<typeof blockingStructureSchema>;

export const noRouteSchema = z.object({
  cause: z.enum(['blocked', 'network_share', 'no_network_data', 'tight_turn', 'disconnected']),
  /** Every cause found, those of the blocking structures included. */
  violations: z.array(violationSchema),
  /** In English and metric units. */
  message: z.string(),
});
export type NoRoute = z.infer<typeof noRouteSchema>;

/** Has no geometry, so that a non-compliant line can never be drawn as a route. */
export const hiddenRouteSchema = z.object({
  distanceM: z.int(),
  durationS: z.int(),
  violations: z.array(violationSchema),
});
export type HiddenRoute = z.infer<typeof hiddenRouteSchema>;

export const routeResponseSchema = z.object({
  routes: z.array(routeSchema),
  hiddenCount: z.int(),
  /** The violations of `hiddenRoutes`, in English and metric units. */
  hiddenReasons: z.array(z.string()),
  hiddenRoutes: z.array(hiddenRouteSchema),
  blockingStructures: z.array(blockingStructureSchema),
  /** Set when `routes` is empty. */
  noRoute: noRouteSchema.nullable(),
});
export type RouteResponse = z.infer<typeof routeResponseSchema>;

export const routeCheckRequestSchema = z.object({
  ...tripTermsShape,
  polyline: polylineSchema,
  viaOffsetM: z.number().nonnegative().nullish(),
});
export type RouteCheckRequest = z.infer<typeof routeCheckRequestSchema>;

/** A structure closed to the vehicle. Each polyline is a closed road, drawn in a closed direction. */
export const closedStructureSchema = blockingStructureSchema.extend({
  polylines: z.array(polylineSchema),
});
export type ClosedStructure = z.infer<typeof closedStructureSchema>;

export const routeCheckResponseSchema = z.object({
  /** Empty when the route is still compliant. */
  violations: z.array(violationSchema),
  /** The route's fields as they are now. Null when its roads, vehicle or permit no longer exist. */
  routeUpdate: routeFactsSchema
    .extend(
      routeSchema.pick({ structureIds: true, warnings: true, permitSpeedLimitKmh: true }).shape,
    )
    .nullable(),
  /** Within 5 km of the route, for the off-route alarm. */
  closedStructures: z.array(closedStructureSchema),
  checkedAt: timestampSchema,
});
export type RouteCheckResponse = z.infer<typeof routeCheckResponseSchema>;

export const MAX_TRACE_POINTS = 50;

export const traceRequestSchema = z.object({
  vehicleId: idSchema,
  permitId: idSchema,
  points: z.array(latLonSchema).min(2).max(MAX_TRACE_POINTS),
});
export type TraceRequest = z.infer<typeof traceRequestSchema>;

/** A proposed corridor obeys every rule except the network share, and is never drivable. */
export const traceResponseSchema = z.object({
  corridor: z
    .object({ polyline: polylineSchema, distanceM: z.int(), roads: z.array(roadSpanSchema) })
    .nullable(),
  blockingStructures: z.array(blockingStructureSchema),
  noRoute: noRouteSchema.nullable(),
});
export type TraceResponse = z.infer<typeof traceResponseSchema>;
