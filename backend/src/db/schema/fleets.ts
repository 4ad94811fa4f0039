import type {
  AppliesTo,
  AxleGroup,
  Collection,
  Handling,
  Member,
  Network,
  PermitCondition,
  Region,
  Role,
  Structure,
  StructureKind,
  VehicleType,
} from '@spanwise/core';
import {
  boolean,
  date,
  doublePrecision,
  foreignKey,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  type ExtraConfigColumn,
} from 'drizzle-orm/pg-core';
import { users } from './accounts.ts';
import { createRevisionColumn, isoTimestamp } from './columns.ts';

export const fleets = pgTable('fleets', {
  id: text().primaryKey(),
  name: text().notNull(),
  regionsEnabled: text().array().$type<Region[]>().notNull(),
  version: integer().notNull(),
  /** Incremented by every write to the fleet or its records. */
  revision: createRevisionColumn(),
  createdAt: isoTimestamp().notNull(),
});

function createFleetIdColumn() {
  return text()
    .notNull()
    .references(() => fleets.id, { onDelete: 'cascade' });
}

function createRecordColumns() {
  return {
    id: text().notNull(),
    fleetId: createFleetIdColumn(),
    version: integer().notNull(),
    /** The fleet revision that last wrote the row. */
    revision: createRevisionColumn(),
    createdAt: isoTimestamp().notNull(),
    updatedAt: isoTimestamp().notNull(),
  };
}

/** Devices generate ids, so an id is unique only within its fleet. */
function createRecordIndexes(
  tableName: string,
  table: Record<'fleetId' | 'id' | 'revision', ExtraConfigColumn>,
) {
  return [
    primaryKey({ columns: [table.fleetId, table.id] }),
    index(`${tableName}_revision`).on(table.fleetId, table.revision),
  ];
}

export const members = pgTable(
  'members',
  {
    ...createRecordColumns(),
    /** Set only while the member is active, so a user belongs to at most one fleet. */
    userId: text()
      .unique('members_user')
      .references(() => users.id),
    role: text().$type<Role>().notNull(),
    displayName: text().notNull(),
    status: text().$type<Member['status']>().notNull(),
    inviteCode: text().unique('members_invite_code'),
    inviteExpiresAt: isoTimestamp(),
  },
  table => createRecordIndexes('members', table),
);

export const vehicles = pgTable(
  'vehicles',
  {
    ...createRecordColumns(),
    label: text().notNull(),
    type: text().$type<VehicleType>().notNull(),
    heightM: doublePrecision().notNull(),
    widthM: doublePrecision().notNull(),
    lengthM: doublePrecision().notNull(),
    grossMassT: doublePrecision().notNull(),
    axleCount: integer().notNull(),
    maxAxleLoadT: doublePrecision().notNull(),
    dgClass: text(),
    handling: text().$type<Handling>().notNull(),
    archived: boolean().notNull(),
    axleGroups: jsonb().$type<AxleGroup[]>().notNull(),
    assignedMemberIds: jsonb().$type<string[]>().notNull(),
  },
  table => createRecordIndexes('vehicles', table),
);

export const permits = pgTable(
  'permits',
  {
    ...createRecordColumns(),
    vehicleId: text().notNull(),
    reference: text().notNull(),
    region: text().$type<Region>().notNull(),
    networks: jsonb().$type<Network[]>().notNull(),
    networkSources: jsonb().$type<string[]>().notNull(),
    validFrom: date().notNull(),
    validTo: date().notNull(),
    speedLimitKmh: doublePrecision(),
    excludedStructureIds: jsonb().$type<string[]>().notNull(),
    conditions: jsonb().$type<PermitCondition[]>().notNull(),
  },
  table => [
    ...createRecordIndexes('permits', table),
    foreignKey({
      name: 'permits_vehicle',
      columns: [table.fleetId, table.vehicleId],
      foreignColumns: [vehicles.fleetId, vehicles.id],
    }),
  ],
);

export const structures = pgTable(
  'structures',
  {
    ...createRecordColumns(),
    region: text().$type<Region>().notNull(),
    name: text().notNull(),
    kind: text().$type<StructureKind>().notNull(),
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
    maxHeightM: doublePrecision(),
    maxMassT: doublePrecision(),
    riskLevel: text().$type<Structure['riskLevel']>().notNull(),
    restricted: boolean().notNull(),
    externalId: text(),
    appliesTo: text().$type<AppliesTo>(),
    unbound: boolean().notNull(),
  },
  table => [
    ...createRecordIndexes('structures', table),
    index('structures_position').on(table.fleetId, table.lat, table.lon),
  ],
);

export const networkSegments = pgTable(
  'network_segments',
  {
    ...createRecordColumns(),
    region: text().$type<Region>().notNull(),
    network: text().$type<Network>().notNull(),
    polyline: text().notNull(),
    source: text().notNull(),
    maxHeightM: doublePrecision(),
    dgProhibited: boolean().notNull(),
    prohibited: boolean().notNull(),
    permitId: text(),
    unmatched: boolean().notNull(),
  },
  table => [
    ...createRecordIndexes('network_segments', table),
    index('network_segments_permit_id').on(table.fleetId, table.permitId),
    foreignKey({
      name: 'network_segments_permit',
      columns: [table.fleetId, table.permitId],
      foreignColumns: [permits.fleetId, permits.id],
    }),
  ],
);

/** Deleted records, so that a reader at an older revision learns of the deletion. */
export const tombstones = pgTable(
  'tombstones',
  {
    fleetId: createFleetIdColumn(),
    collection: text().$type<Collection>().notNull(),
    id: text().notNull(),
    revision: createRevisionColumn(),
  },
  table => [
    primaryKey({ columns: [table.fleetId, table.collection, table.id] }),
    index('tombstones_revision').on(table.fleetId, table.revision),
  ],
);
