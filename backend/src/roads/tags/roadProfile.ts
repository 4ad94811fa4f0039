import { BACKWARD, DirectionMask, FORWARD } from '../graph/edges.ts';
import type { RoadLimit } from '../graph/limits.ts';
import { EdgeFlag, RoadClass } from '../graph/roadGraph.ts';
import { isClosedToMotorVehicles } from './access.ts';
import { createBan, createUnreadableBan, parseAccessLevel } from './accessValue.ts';
import { isUnspecifiedFerry, isVehicleFerry, parseFerryDurationS } from './ferry.ts';
import { parseLevel } from './level.ts';
import { isFord, parseLimits, type DirectedLimit } from './limits.ts';
import { isRoundabout, parseOpenDirections } from './oneWay.ts';
import { parseSpeedLimitKmh } from './speedLimit.ts';
import {
  getDirectionName,
  getText,
  isTagSet,
  splitValues,
  type TagContext,
  type Tags,
} from './tags.ts';

export interface DirectionProfile {
  speedLimitKmh: number | null;
  turnLanes: string | null;
  toward: string | null;
}

/** All that the import reads from a road's tags, apart from its name. Many ways share one. */
export interface RoadProfile {
  roadClass: number;
  flags: number;
  level: number;
  roadNumber: string | null;
  /** The name of the bridge or tunnel, as opposed to that of the road on it. */
  structureName: string | null;
  laneCount: number;
  ferryDurationS: number | null;
  isPrivate: boolean;
  openDirectionMask: number;
  /** By direction. */
  directions: DirectionProfile[];
  limits: DirectedLimit[];
}

const ROAD_CLASSES = new Map<string, number>([
  ['motorway', RoadClass.Motorway],
  ['trunk', RoadClass.Trunk],
  ['primary', RoadClass.Primary],
  ['secondary', RoadClass.Secondary],
  ['tertiary', RoadClass.Tertiary],
  ['unclassified', RoadClass.Unclassified],
  ['road', RoadClass.Unclassified],
  ['ford', RoadClass.Unclassified],
  ['residential', RoadClass.Residential],
  ['living_street', RoadClass.LivingStreet],
  ['service', RoadClass.Service],
  ['track', RoadClass.Track],
]);

/** These are roads only where a tag lets motor vehicles in. */
const RESERVED_HIGHWAYS = ['pedestrian', 'busway'];
const DRIVEWAY_SERVICES = ['driveway', 'parking_aisle', 'drive-through'];
const UNSEALED_SURFACE =
  /unpaved|unsealed|gravel|compacted|dirt|earth|ground|grass|mud|sand|clay|pebble|rock/;
const MAX_SIGNED_DESTINATIONS = 2;
const SIGN_KEY = /^(maxspeed|destination|turn:lanes)/;
const UNSIGNED_DIRECTION: DirectionProfile = { speedLimitKmh: null, turnLanes: null, toward: null };

function parseRoadClass(tags: Tags): number | undefined {
  if (tags.route === 'ferry') {
    return isVehicleFerry(tags) || isUnspecifiedFerry(tags) ? RoadClass.Ferry : undefined;
  }
  if (tags.highway === undefined || tags.area === 'yes') {
    return undefined;
  }
  if (RESERVED_HIGHWAYS.includes(tags.highway)) {
    const level = parseAccessLevel(tags.hgv ?? tags.motor_vehicle ?? tags.vehicle ?? 'no');
    return level === 'open' || level === 'local' ? RoadClass.LivingStreet : undefined;
  }
  return ROAD_CLASSES.get(tags.highway.replace(/_link$/, ''));
}

function isUnsealed(tags: Tags): boolean {
  if (tags.surface !== undefined) {
    return UNSEALED_SURFACE.test(tags.surface);
  }
  return tags.highway === 'track' && tags.tracktype !== 'grade1';
}

function parseFlags(tags: Tags): number {
  const flagStates: [number, boolean | undefined][] = [
    [EdgeFlag.Link, tags.highway?.endsWith('_link')],
    [EdgeFlag.Roundabout, isRoundabout(tags)],
    [EdgeFlag.Bridge, isTagSet(tags.bridge)],
    [EdgeFlag.Tunnel, isTagSet(tags.tunnel) || isTagSet(tags.covered) || tags.bridge === 'covered'],
    [EdgeFlag.Ferry, tags.route === 'ferry'],
    [EdgeFlag.Ford, isFord(tags)],
    [EdgeFlag.Unsealed, isUnsealed(tags)],
    [EdgeFlag.Alternating, tags.oneway === 'alternating'],
    [EdgeFlag.NoMotorVehicles, isClosedToMotorVehicles(tags)],
    [EdgeFlag.Driveway, DRIVEWAY_SERVICES.includes(tags.service ?? '')],
  ];
  return flagStates.reduce((flags, [flag, isSet]) => (isSet ? flags | flag : flags), 0);
}

function getDefaultLimits(tags: Tags): RoadLimit[] {
  if (tags.route === 'ferry' && isUnspecifiedFerry(tags)) {
    return [createUnreadableBan('truck_ban', [])];
  }
  if (tags.service === 'emergency_access') {
    return [createBan('no_access')];
  }
  const isLocal = tags.highway === 'track' || DRIVEWAY_SERVICES.includes(tags.service ?? '');
  return isLocal ? [createBan('local_access_only')] : [];
}

/** The first of a road's numbers, with a space after its prefix: "SH1;SH3" gives "SH 1". */
function parseRoadNumber(value: string | undefined): string | null {
  return getText(value?.split(';')[0].replace(/^SH(?=\d)/, 'SH '));
}

export function parseStructureName(tags: Tags): string | null {
  return getText(tags['bridge:name'] ?? tags.bridge_name ?? tags['tunnel:name']);
}

function parseDirection(
  tags: Tags,
  direction: number,
  openDirectionMask: number,
  context: TagContext,
): DirectionProfile {
  // On a two-way road, a sign with no direction suffix cannot be given to either direction.
  const getValue = (key: string) =>
    tags[`${key}:${getDirectionName(direction)}`] ??
    (openDirectionMask === DirectionMask.Both ? undefined : tags[key]);
  const destinations = getValue('destination') ?? getValue('destination:street');
  const names = [...new Set(splitValues(destinations ?? ''))].filter(name => name !== '');
  return {
    speedLimitKmh: parseSpeedLimitKmh(tags, direction, context),
    turnLanes: getText(getValue('turn:lanes')),
    toward:
      getText(names.slice(0, MAX_SIGNED_DESTINATIONS).join(', ')) ??
      parseRoadNumber(getValue('destination:ref')),
  };
}

/** Returns null for a way that is neither a road nor a vehicle ferry. */
export function parseRoadProfile(tags: Tags, context: TagContext): RoadProfile | null {
  const roadClass = parseRoadClass(tags);
  if (roadClass === undefined) {
    return null;
  }
  const openDirectionMask = parseOpenDirections(tags, context);
  const hasSigns = Object.keys(tags).some(key => SIGN_KEY.test(key));
  return {
    roadClass,
    flags: parseFlags(tags),
    level: parseLevel(tags),
    roadNumber: parseRoadNumber(tags.ref),
    structureName: parseStructureName(tags),
    laneCount: /^\d\d?$/.test(tags.lanes ?? '') ? Number(tags.lanes) : 0,
    ferryDurationS: roadClass === RoadClass.Ferry ? parseFerryDurationS(tags, context) : null,
    isPrivate: (tags.hgv ?? tags.motor_vehicle ?? tags.access) === 'private',
    openDirectionMask,
    directions: [FORWARD, BACKWARD].map(direction =>
      hasSigns ? parseDirection(tags, direction, openDirectionMask, context) : UNSIGNED_DIRECTION,
    ),
    limits: parseLimits(tags, context, getDefaultLimits(tags)),
  };
}
