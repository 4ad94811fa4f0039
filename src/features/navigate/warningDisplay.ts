import type { Route, RouteStructure, UnitSystem, Warning } from '@spanwise/core';
import type { IconName } from '../../shared/components';
import { STRUCTURE_ICONS } from '../../shared/constants/icons';
import { formatHazard } from '../../shared/wording';

function findStructureKind(route: Route, warning: Warning): RouteStructure['kind'] {
  return route.structures.find(structure => structure.id === warning.structureId)?.kind ?? 'bridge';
}

export function getWarningIcon(route: Route, warning: Warning): IconName {
  return STRUCTURE_ICONS[findStructureKind(route, warning)];
}

export function formatWarningHazards(route: Route, warning: Warning, units: UnitSystem): string {
  const kind = findStructureKind(route, warning);
  return warning.hazards.map(hazard => formatHazard(hazard, units, kind)).join(' · ');
}
