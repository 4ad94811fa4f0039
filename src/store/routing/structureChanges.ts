import type { Route, RouteStructure, Structure } from '@spanwise/core';
import type { EditedRecords } from '../fleetData/fleetDataState';

function getLowerLimit(first: number | null, second: number | null): number | null {
  return first === null || second === null ? (first ?? second) : Math.min(first, second);
}

function tightenLimits(pass: RouteStructure, structure: Structure): RouteStructure {
  return {
    ...pass,
    name: structure.name,
    maxHeightM: getLowerLimit(pass.maxHeightM, structure.maxHeightM),
    maxMassT: getLowerLimit(pass.maxMassT, structure.maxMassT),
    restricted: pass.restricted || structure.restricted,
    riskLevel: pass.riskLevel === 'high' ? 'high' : structure.riskLevel,
  };
}

/** Applies the structure changes that the backend's check at `checkedAt` did not include. */
export function applyStructureChanges(route: Route, checkedAt: string, view: EditedRecords): Route {
  const editedIds = new Set(view.edits.map(edit => edit.operation.recordId));
  const structures = route.structures.map(pass => {
    const structure = view.recordsById.structures.get(pass.id);
    const isChanged = structure && (editedIds.has(pass.id) || structure.updatedAt > checkedAt);
    return isChanged ? tightenLimits(pass, structure) : pass;
  });
  return { ...route, structures };
}
