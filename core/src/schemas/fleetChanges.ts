import { z } from 'zod';
import { fleetSchema, memberSchema, type Member, type MemberFields } from './account.ts';
import {
  networkSegmentSchema,
  networkSourceSchema,
  type NetworkSegment,
  type NetworkSegmentFields,
} from './networkSegment.ts';
import { permitSchema, type Permit, type PermitFields } from './permit.ts';
import { idSchema } from './primitives.ts';
import { structureSchema, type Structure, type StructureFields } from './structure.ts';
import { vehicleSchema, type Vehicle, type VehicleFields } from './vehicle.ts';

export const collectionSchema = z.enum([
  'vehicles',
  'permits',
  'structures',
  'networkSegments',
  'members',
]);
export type Collection = z.infer<typeof collectionSchema>;

export interface RecordByCollection {
  vehicles: Vehicle;
  permits: Permit;
  structures: Structure;
  networkSegments: NetworkSegment;
  members: Member;
}

export interface FieldsByCollection {
  vehicles: VehicleFields;
  permits: PermitFields;
  structures: StructureFields;
  networkSegments: NetworkSegmentFields;
  members: MemberFields;
}

/** Records written after the requested revision. `fleet` and `networkSources` are always complete. */
export const fleetChangesSchema = z.object({
  revision: z.int(),
  /** True when the lists hold every record, so the client replaces its copy. */
  isFullSnapshot: z.boolean(),
  fleet: fleetSchema,
  networkSources: z.array(networkSourceSchema),
  vehicles: z.array(vehicleSchema),
  permits: z.array(permitSchema),
  structures: z.array(structureSchema),
  networkSegments: z.array(networkSegmentSchema),
  members: z.array(memberSchema),
  deleted: z.array(z.object({ collection: collectionSchema, id: idSchema })),
});
export type FleetChanges = z.infer<typeof fleetChangesSchema>;
