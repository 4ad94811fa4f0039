// The API's wording, in English and metric units. The app words the same data itself.
import type { LaneRule, PermitCondition } from '../schemas/permit.ts';
import type { LimitRule, RoadSpan } from '../schemas/routeFacts.ts';
import type { NetworkShareViolation, ObstacleViolation, Violation } from '../schemas/violation.ts';
import type { Hazard } from '../schemas/warning.ts';
import { ceilThousandths, CLEARANCE_MARGIN_M, floorThousandths, getLimitExcess } from './limits.ts';
import { MIN_NETWORK_SHARE } from './networkShare.ts';

const MAX_LISTED_GAP_ROADS = 3;

const RULE_LABELS: Record<LimitRule, string> = {
  height: 'clearance',
  width: 'width limit',
  length: 'length limit',
  mass: 'mass limit',
  axle_load: 'axle load limit',
  axle_count: 'axle limit',
  truck_ban: 'truck ban',
  no_access: 'access ban',
  local_access_only: 'local-access rule',
  dangerous_goods: 'dangerous-goods ban',
  barrier: 'barrier',
  ford: 'ford',
  one_way: 'one-way rule',
  turn_ban: 'turn ban',
  network_ban: 'network ban',
};

const BAN_MESSAGES: Partial<Record<LimitRule, string>> = {
  truck_ban: 'trucks are banned',
  no_access: 'closed to motor vehicles',
  local_access_only: 'local access only, with no driving through',
  dangerous_goods: 'dangerous goods are banned',
  barrier: 'a barrier closes the road',
  ford: 'a low-clearance vehicle cannot cross the ford',
  one_way: 'one way in the other direction',
  turn_ban: 'the turn is banned',
  network_ban: 'banned on the permit’s network',
};

const MEASURES: Partial<Record<LimitRule, { unit: string; excess: string }>> = {
  height: { unit: 'm', excess: `too tall with the ${CLEARANCE_MARGIN_M.toFixed(2)} m margin` },
  width: { unit: 'm', excess: 'too wide' },
  length: { unit: 'm', excess: 'too long' },
  mass: { unit: 't', excess: 'over' },
  axle_load: { unit: 't', excess: 'over' },
  axle_count: { unit: '', excess: 'too many' },
};

const LANE_RULE_MESSAGES: Record<LaneRule, string | null> = {
  any: null,
  centre: 'keep to the centre',
  single_vehicle: 'one vehicle at a time',
};

function formatLimit(rule: LimitRule, { limitValue, vehicleValue }: ObstacleViolation): string {
  const measure = MEASURES[rule];
  if (!measure || limitValue === null || vehicleValue === null) {
    return BAN_MESSAGES[rule] ?? `the ${RULE_LABELS[rule]} is too low for a heavy vehicle`;
  }
  const formatValue = (value: number) => `${value} ${measure.unit}`.trim();
  const limit = formatValue(floorThousandths(limitValue) / 1000);
  const vehicle = formatValue(ceilThousandths(vehicleValue) / 1000);
  const excess = formatValue(getLimitExcess(rule, limitValue, vehicleValue));
  return `${RULE_LABELS[rule]} ${limit}, vehicle ${vehicle} (${excess} ${measure.excess})`;
}

function formatObstacle(violation: ObstacleViolation): string {
  switch (violation.rule) {
    case 'excluded':
      return 'excluded by the permit';
    case 'restricted':
      return 'restricted, and needs a condition on the permit';
    default:
      return formatLimit(violation.rule, violation);
  }
}

function formatGapLength(lengthM: number): string {
  return lengthM < 1000 ? `${Math.ceil(lengthM)} m` : `${(lengthM / 1000).toFixed(1)} km`;
}

function formatGaps(gaps: readonly RoadSpan[]): string {
  const lengthsByRoad = new Map<string, number>();
  for (const { name, startM, endM } of gaps) {
    const road = name ?? 'unnamed road';
    lengthsByRoad.set(road, (lengthsByRoad.get(road) ?? 0) + endM - startM);
  }
  const listed = [...lengthsByRoad]
    .sort(([, firstM], [, secondM]) => secondM - firstM)
    .slice(0, MAX_LISTED_GAP_ROADS)
    .map(([road, lengthM]) => `${formatGapLength(lengthM)} of ${road}`)
    .join(', ');
  const unlistedCount = lengthsByRoad.size - MAX_LISTED_GAP_ROADS;
  return unlistedCount > 0 ? `${listed} and ${unlistedCount} more` : listed;
}

function formatNetworkShare({ share, gaps }: NetworkShareViolation): string {
  // Rounded down, so that a failing share never reads as the required one.
  const percent = floorThousandths(share) / 10;
  return (
    `Only ${percent}% of the route is on the permit’s networks, and ` +
    `${MIN_NETWORK_SHARE * 100}% is required. Off the network: ${formatGaps(gaps)}.`
  );
}

export function formatViolationMessage(violation: Violation): string {
  switch (violation.rule) {
    case 'network_share':
      return formatNetworkShare(violation);
    case 'permit_dates':
      return 'The permit is not valid today.';
    case 'permit_unavailable':
      return 'The permit is no longer available for this vehicle.';
    case 'vehicle_unavailable':
      return 'The vehicle is no longer available.';
    case 'tight_turn':
      return 'The route has a turn that is too tight for this vehicle.';
    case 'roads_changed':
      return 'The roads have changed since this route was planned.';
    default:
      return `${violation.name ?? 'Unnamed road'}: ${formatObstacle(violation)}.`;
  }
}

function formatCondition(condition: PermitCondition): string {
  const terms = [
    condition.speedLimitKmh !== null && `${Math.floor(condition.speedLimitKmh)} km/h`,
    LANE_RULE_MESSAGES[condition.laneRule],
    condition.pilotRequired && 'pilot required',
    condition.note?.replace(/\.$/, ''),
  ].filter(Boolean);
  return terms.length > 0 ? `Permit condition: ${terms.join(', ')}.` : 'Conditional crossing.';
}

export function formatHazardMessage(hazard: Hazard, vehicleHeightM: number): string {
  switch (hazard.type) {
    case 'condition':
      return formatCondition(hazard.condition);
    case 'low_clearance': {
      const clearanceMm = floorThousandths(hazard.clearanceM);
      const spareMm = clearanceMm - ceilThousandths(vehicleHeightM);
      return `Low clearance: ${clearanceMm / 1000} m, with ${spareMm / 1000} m to spare.`;
    }
    case 'unknown_clearance':
      return 'The clearance is unknown, and the vehicle is above legal height.';
    case 'unreadable_limit':
      return `The map’s ${RULE_LABELS[hazard.rule]} here cannot be read. Check the signs.`;
    case 'high_risk':
      return 'High-risk structure.';
    case 'ford':
      return 'Ford: check the depth before crossing.';
    case 'unrated_bridge':
      return 'This bridge is off the network and has no known mass rating.';
  }
}
