import {
  checkStructure,
  getWarnings,
  type CheckedPermit,
  type CheckedVehicle,
  type Hazard,
  type RouteStructure,
  type Structure,
  type Violation,
} from '@spanwise/core';
import type { StructureStatus } from '../../../shared/map';

export interface StructureAssessment {
  status: StructureStatus;
  violations: Violation[];
  hazards: Hazard[];
}

function assessWithoutVehicle({ restricted, riskLevel }: Structure): StructureAssessment {
  const status = restricted || riskLevel === 'high' ? 'warned' : 'open';
  return { status, violations: [], hazards: [] };
}

/**
 * Returns a function that applies the compliance rules to one structure. Off a route it is unknown
 * whether the vehicle would pass on or under it, so all of its limits count.
 */
export function createStructureAssessor(
  vehicle: CheckedVehicle | null,
  permit: CheckedPermit | null,
): (structure: Structure) => StructureAssessment {
  if (!vehicle) {
    return assessWithoutVehicle;
  }
  const excludedIds = new Set(permit?.excludedStructureIds);
  const conditionsById = new Map(
    permit?.conditions.map(condition => [condition.structureId, condition]),
  );

  return structure => {
    const condition = conditionsById.get(structure.id) ?? null;
    const pass: RouteStructure = {
      ...structure,
      source: 'fleet',
      level: 'on',
      startM: 0,
      endM: 0,
      condition,
    };
    const violations = checkStructure(pass, vehicle, {
      isExcluded: excludedIds.has(structure.id),
      hasCondition: condition !== null,
    });
    if (violations.length > 0) {
      return { status: 'closed', violations, hazards: [] };
    }
    const hazards = getWarnings({ structures: [pass] }, vehicle, structure.region).flatMap(
      warning => warning.hazards,
    );
    return { status: hazards.length > 0 ? 'warned' : 'open', violations, hazards };
  };
}
