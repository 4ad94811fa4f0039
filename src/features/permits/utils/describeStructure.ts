import type { MapStructure, UnitSystem } from '@spanwise/core';
import { formatStructureKind, getStructureSigns, keepUnitsTogether } from '../../../shared/wording';

/** Returns text such as "Bridge · BSN 2511 · Mass limit 44 t". */
export function describeStructure(structure: MapStructure, units: UnitSystem): string {
  const limits = getStructureSigns(structure, units).map(sign =>
    keepUnitsTogether(sign.accessibilityLabel),
  );
  return [formatStructureKind(structure.kind), structure.externalId, ...limits]
    .filter(Boolean)
    .join(' · ');
}

/** The text that a search matches. */
export function getStructureText(structure: MapStructure | undefined): string {
  return structure ? `${structure.name} ${structure.externalId ?? ''}` : '';
}
