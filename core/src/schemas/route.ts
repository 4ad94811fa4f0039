import { z } from 'zod';
import { maneuverSchema } from './maneuver.ts';
import { idSchema, latLonSchema, polylineSchema, timestampSchema } from './primitives.ts';
import { networkSchema, regionSchema } from './region.ts';
import { routeFactsSchema } from './routeFacts.ts';
import { warningSchema } from './warning.ts';

/** Something that the driver must know before Start and that is not a structure warning. */
export const routeNoticeSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('turn_back'), at: z.enum(['origin', 'via']) }),
  z.object({ type: z.literal('ends_short'), distanceM: z.int() }),
  z.object({ type: z.literal('permit_ends_before_arrival') }),
]);
export type RouteNotice = z.infer<typeof routeNoticeSchema>;

export const routeSchema = routeFactsSchema
  .extend({
    id: idSchema,
    vehicleId: idSchema,
    permitId: idSchema,
    region: regionSchema,
    origin: latLonSchema,
    destination: latLonSchema,
    via: latLonSchema.nullable(),
    /** The networks that counted: on the permit and enabled in the request. */
    networks: z.array(networkSchema),
    networksUsed: z.array(networkSchema),
    polyline: polylineSchema,
    durationS: z.int(),
    structureIds: z.array(idSchema),
    warnings: z.array(warningSchema),
    maneuvers: z.array(maneuverSchema),
    /** Road limits in route order. Each holds until the next; null is unknown. */
    speedLimits: z.array(z.object({ startM: z.number(), limitKmh: z.number().nullable() })),
    permitSpeedLimitKmh: z.number().nullable(),
    notices: z.array(routeNoticeSchema),
    compliance: z.enum(['compliant', 'failed']),
    failReasons: z.array(z.string()),
    offline: z.boolean(),
    /** The extract's own date (null when it has none), and when it was imported. */
    roadData: z.object({ sourceDate: z.iso.date().nullable(), importedAt: timestampSchema }),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Route' });
export type Route = z.infer<typeof routeSchema>;
