// Off a route it is unknown whether the vehicle would pass on or under a structure, so all of its
// limits count.
import {
  checkCompliance,
  getStructureViolationRules,
  getWarnings,
  type CheckedPermit,
  type CheckedVehicle,
  type Hazard,
  type RouteStructure,
  type Structure,
  type Violation,
} from '@spanwise/core';
import type { StructureStatus } from './structureSource';

const NO_PERMIT: CheckedPermit = { excludedStructureIds: [], conditions: [] };
const EMPTY_FACTS = {
  distanceM: 0,
  viaOffsetM: null,
  limits: [],
  offNetworkSpans: [],
  ferrySpans: [],
};

export interface StructureAssessor {
  getStatus(structure: Structure): StructureStatus;
  getViolations(structure: Structure): Violation[];
  getHazards(structure: Structure): Hazard[];
}

const ASSESSOR_WITHOUT_VEHICLE: StructureAssessor = {
  getStatus: ({ restricted, riskLevel }) =>
    restricted || riskLevel === 'high' ? 'warned' : 'open',
  getViolations: () => [],
  getHazards: () => [],
};

/** Applies the compliance rules to single structures. */
export function createStructureAssessor(
  vehicle: CheckedVehicle | null,
  activePermit: CheckedPermit | null,
): StructureAssessor {
  if (!vehicle) {
    return ASSESSOR_WITHOUT_VEHICLE;
  }
  const permit = activePermit ?? NO_PERMIT;
  const excludedIds = new Set(permit.excludedStructureIds);
  const conditionsById = new Map(
    permit.conditions.map(condition => [condition.structureId, condition]),
  );

  // Runs for every structure of the fleet, where a spread of the record is several times slower.
  function createPass(structure: Structure): RouteStructure {
    const { id, name, kind, lat, lon, maxHeightM, maxMassT, riskLevel, restricted } = structure;
    return {
      id,
      name,
      kind,
      lat,
      lon,
      maxHeightM,
      maxMassT,
      riskLevel,
      restricted,
      source: 'fleet',
      level: 'on',
      startM: 0,
      endM: 0,
      condition: conditionsById.get(id) ?? null,
    };
  }

  const getHazards = (structure: Structure) =>
    getWarnings({ structures: [createPass(structure)] }, vehicle, structure.region).flatMap(
      warning => warning.hazards,
    );

  return {
    getHazards,
    getViolations: structure =>
      checkCompliance({ ...EMPTY_FACTS, structures: [createPass(structure)] }, vehicle, permit),
    getStatus(structure) {
      const terms = {
        isExcluded: excludedIds.has(structure.id),
        hasCondition: conditionsById.has(structure.id),
      };
      if (getStructureViolationRules(structure, vehicle, terms).length > 0) {
        return 'closed';
      }
      return getHazards(structure).length > 0 ? 'warned' : 'open';
    },
  };
}
