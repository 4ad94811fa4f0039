import {
  CLEARANCE_MARGIN_M,
  formatDistance,
  getLimitExcess,
  MIN_NETWORK_SHARE,
  type NetworkShareViolation,
  type ObstacleViolation,
  type RoadSpan,
  type UnitSystem,
  type Violation,
} from '@spanwise/core';
import { i18n } from '../../i18n';
import {
  formatRuleValue,
  getLimitSign,
  isMeasuredRule,
  type LimitSign,
  type MeasuredRule,
} from './limits';

const MAX_LISTED_GAP_ROADS = 4;

const t = i18n.getFixedT(null, 'wording');

interface ViolationDescription {
  /** The structure, road or record at fault. */
  subject: string;
  /** The limit and the vehicle's figure, or the ban. */
  reason: string;
  /** What would have to change, such as "6 t over". */
  remedies: string[];
  sign?: LimitSign;
}

type Explanation = Omit<ViolationDescription, 'subject'>;

/** Omits zero feet from a difference: 2″, not 0′2″. */
function formatDifference(rule: MeasuredRule, difference: number, units: UnitSystem): string {
  return formatRuleValue(rule, difference, units, 'vehicle').replace(/^0′/, '');
}

function explainLimit(
  rule: MeasuredRule,
  { limitValue, vehicleValue }: ObstacleViolation,
  units: UnitSystem,
): Explanation {
  const limitName = t(`limits.${rule}`);
  if (limitValue === null || vehicleValue === null) {
    return { reason: t('violations.unstatedLimit', { limitName }), remedies: [] };
  }
  const figures = {
    limitName,
    limit: formatRuleValue(rule, limitValue, units, 'limit'),
    vehicle: formatRuleValue(rule, vehicleValue, units, 'vehicle'),
  };
  const margin = formatDifference('height', CLEARANCE_MARGIN_M, units);
  const excess = formatDifference(rule, getLimitExcess(rule, limitValue, vehicleValue), units);
  return {
    reason:
      rule === 'height'
        ? t('violations.overHeight', { ...figures, margin })
        : t('violations.overLimit', figures),
    remedies: [t(`remedies.${rule}`, { excess })],
    sign: getLimitSign(rule, limitValue, units),
  };
}

function explainObstacle(violation: ObstacleViolation, units: UnitSystem): Explanation {
  const { rule } = violation;
  if (isMeasuredRule(rule)) {
    return explainLimit(rule, violation, units);
  }
  const hasRemedy = rule === 'excluded' || rule === 'restricted' || rule === 'network_ban';
  return { reason: t(`bans.${rule}`), remedies: hasRemedy ? [t(`remedies.${rule}`)] : [] };
}

/** One line for each road, longest first. */
function formatGaps(gaps: readonly RoadSpan[], units: UnitSystem): string[] {
  const lengthsByRoad = new Map<string | null, number>();
  for (const { name, startM, endM } of gaps) {
    lengthsByRoad.set(name, (lengthsByRoad.get(name) ?? 0) + endM - startM);
  }
  const lines = [...lengthsByRoad]
    .sort(([, firstM], [, secondM]) => secondM - firstM)
    .slice(0, MAX_LISTED_GAP_ROADS)
    .map(([road, lengthM]) => {
      const length = formatDistance(lengthM, units);
      return road ? t('violations.gap', { length, road }) : t('violations.unnamedGap', { length });
    });
  const count = lengthsByRoad.size - lines.length;
  return count > 0 ? [...lines, t('violations.moreGaps', { count })] : lines;
}

function explainNetworkShare(
  { share, gaps }: NetworkShareViolation,
  units: UnitSystem,
): Explanation {
  // Rounded down, so that a failing share never reads as the required one.
  const percent = Math.floor(share * 100);
  return {
    reason: t('violations.networkShare', { percent, requiredPercent: MIN_NETWORK_SHARE * 100 }),
    remedies: formatGaps(gaps, units),
  };
}

export function describeViolation(violation: Violation, units: UnitSystem): ViolationDescription {
  switch (violation.rule) {
    case 'network_share':
      return { subject: t('violations.networkTitle'), ...explainNetworkShare(violation, units) };
    case 'permit_dates':
    case 'permit_unavailable':
    case 'vehicle_unavailable':
    case 'roads_changed':
    case 'tight_turn':
      return {
        subject: t(`staleRoute.${violation.rule}.subject`),
        reason: t(`staleRoute.${violation.rule}.reason`),
        remedies: [],
      };
    default:
      return { subject: violation.name ?? t('unnamedRoad'), ...explainObstacle(violation, units) };
  }
}
