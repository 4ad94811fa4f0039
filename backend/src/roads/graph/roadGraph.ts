/**
 * The road graph of one region: plain data in parallel typed arrays. A graph read from its file is
 * backed by one SharedArrayBuffer, so posting it to a worker thread copies no array.
 *
 * A node is a junction or the end of a way. An edge is the part of one way between two different
 * nodes; several edges may join the same two. A directed edge is `2 * edge + direction`, where
 * direction 0 follows the order of the way's nodes. Every offset is in meters from the edge's
 * first point, whatever the direction of travel.
 */
import type { Region } from '@spanwise/core';
import type { Hierarchy } from '../hierarchy/hierarchy.ts';
import type { FeatureTable } from './features.ts';
import type { GradeSeparationTable } from './gradeSeparations.ts';
import type { LimitTable } from './limits.ts';
import type { SpatialIndex } from './spatialIndex.ts';
import type { StringTable } from './strings.ts';
import type { StructureTable } from './structures.ts';
import type { TurnTable } from './turns.ts';

/** Coordinates are stored as whole multiples of 1e-5 degrees, the precision of a route's polyline. */
export const COORDINATE_SCALE = 1e5;

/** In order of importance. */
export const RoadClass = {
  Motorway: 0,
  Trunk: 1,
  Primary: 2,
  Secondary: 3,
  Tertiary: 4,
  Unclassified: 5,
  Residential: 6,
  LivingStreet: 7,
  Service: 8,
  Track: 9,
  Ferry: 10,
} as const;

export const EdgeFlag = {
  Link: 1 << 0,
  Roundabout: 1 << 1,
  Bridge: 1 << 2,
  /** A tunnel, a passage through a building or a covered road. */
  Tunnel: 1 << 3,
  Ferry: 1 << 4,
  /** The edge is a ford or passes through one. */
  Ford: 1 << 5,
  Unsealed: 1 << 6,
  /** One lane that the two directions use in turn. */
  Alternating: 1 << 7,
  /** Closed to cars as well as trucks. */
  NoMotorVehicles: 1 << 8,
  /** A driveway, parking aisle or drive-through. */
  Driveway: 1 << 9,
} as const;

export interface RoadTopology {
  nodeCount: number;
  edgeCount: number;
  /** By node. */
  nodeLatE5: Int32Array;
  nodeLonE5: Int32Array;
  /** By node, plus one: node n has the entries of `outgoing` from [n] up to [n + 1]. */
  firstOutgoing: Int32Array;
  /** Directed edges grouped by tail node, those against a one-way included. */
  outgoing: Int32Array;
  /** By directed edge: the node at which it ends. */
  headNode: Uint32Array;
}

export interface RoadGeometry {
  /** By edge, plus one: the range of the edge's points, both ends included. */
  firstPoint: Uint32Array;
  /** By point. */
  pointLatE5: Int32Array;
  pointLonE5: Int32Array;
  pointOffsetM: Float32Array;
  /** By edge. Equals the offset of its last point, and is 0 where both nodes round to one point. */
  lengthM: Float32Array;
  /** By directed edge: its bearing as it leaves the tail node. */
  startBearingDeg: Uint16Array;
  spatialIndex: SpatialIndex;
}

export interface RoadAttributes {
  /** By edge. */
  osmWayId: Float64Array;
  roadClass: Uint8Array;
  edgeFlags: Uint16Array;
  nameStringId: Uint32Array;
  numberStringId: Uint32Array;
  /** The edge's share of the sailing time; 0 for a road. */
  ferryDurationS: Float32Array;
  /** By directed edge: 1 unless a one-way rule forbids this direction. Other bans are limits. */
  isDirectionOpen: Uint8Array;
  /** By directed edge, in units of 0.1 km/h so that limits in mph convert back. 0 is unknown. */
  speedLimitDeciKmh: Uint16Array;
  /** By edge: lanes in both directions together. 0 is unknown. */
  laneCount: Uint8Array;
  /** By directed edge: the `turn:lanes` value, on the last edge of its way only. */
  turnLanesStringId: Uint32Array;
  /** By directed edge: the signposted destination. */
  towardStringId: Uint32Array;
}

export interface RoadGraph extends RoadTopology, RoadGeometry, RoadAttributes {
  region: Region;
  /** The extract's own date as YYYY-MM-DD, or null when its header has none. */
  sourceDate: string | null;
  strings: StringTable;
  limits: LimitTable;
  features: FeatureTable;
  turns: TurnTable;
  structures: StructureTable;
  gradeSeparations: GradeSeparationTable;
  hierarchy: Hierarchy;
}
