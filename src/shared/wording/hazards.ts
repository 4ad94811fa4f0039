import {
  formatDimension,
  formatDistance,
  formatSpeed,
  type Hazard,
  type PermitCondition,
  type RouteNotice,
  type StructureKind,
  type UnitSystem,
} from '@spanwise/core';
import { i18n } from '../../i18n';
import { formatStructureKind } from './labels';

const t = i18n.getFixedT(null, 'wording');

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Returns text such as "10 km/h, centre of bridge, pilot required", followed by the note. */
export function formatCondition(
  { laneRule, speedLimitKmh, pilotRequired, note }: Omit<PermitCondition, 'structureId'>,
  units: UnitSystem,
  kind: StructureKind = 'bridge',
): string {
  const terms = [
    laneRule === 'single_vehicle' && t('conditions.singleLane'),
    speedLimitKmh !== null && formatSpeed(speedLimitKmh, units),
    laneRule === 'single_vehicle' && t('conditions.single_vehicle'),
    laneRule === 'centre' &&
      t('conditions.centre', { kind: formatStructureKind(kind).toLowerCase() }),
    pilotRequired && t('conditions.pilot'),
  ].filter(Boolean);
  const summary = terms.length > 0 ? capitalizeText(terms.join(', ')) : t('conditions.none');
  return note ? `${summary}. ${note}` : summary;
}

export function formatHazard(hazard: Hazard, units: UnitSystem, kind?: StructureKind): string {
  switch (hazard.type) {
    case 'condition':
      return formatCondition(hazard.condition, units, kind);
    case 'low_clearance':
      return t('hazards.low_clearance', {
        clearance: formatDimension(hazard.clearanceM, units, 'limit'),
      });
    case 'unreadable_limit':
      return t('hazards.unreadable_limit', { limitName: t(`limits.${hazard.rule}`) });
    default:
      return t(`hazards.${hazard.type}`);
  }
}

export function formatRouteNotice(notice: RouteNotice, units: UnitSystem): string {
  switch (notice.type) {
    case 'turn_back':
      return t(`notices.turn_back.${notice.at}`);
    case 'ends_short':
      return t('notices.ends_short', { distance: formatDistance(notice.distanceM, units) });
    case 'permit_ends_before_arrival':
      return t('notices.permit_ends_before_arrival');
  }
}
