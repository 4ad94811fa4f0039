import { REGION_RULES } from '../regions.ts';
import type { Region } from '../schemas/region.ts';
import type { RouteFacts, RouteStructure, StructureUnknown } from '../schemas/routeFacts.ts';
import type { Hazard, Warning } from '../schemas/warning.ts';
import { ceilThousandths, floorThousandths, type CheckedVehicle } from './limits.ts';
import { formatHazardMessage } from './messages.ts';

const LOW_CLEARANCE_THRESHOLD_MM = 300;

type WarnedVehicle = Pick<CheckedVehicle, 'heightM' | 'grossMassT'>;

/** Public roads are built for vehicles within the region's general-access height and mass. */
export function isUnknownRelevant(
  unknown: StructureUnknown,
  vehicle: WarnedVehicle,
  region: Region,
): boolean {
  const { legalHeightM, generalAccessMassT } = REGION_RULES[region];
  switch (unknown.type) {
    case 'unknown_clearance':
      return ceilThousandths(vehicle.heightM) > floorThousandths(legalHeightM);
    case 'unrated_bridge':
      return ceilThousandths(vehicle.grossMassT) > floorThousandths(generalAccessMassT);
    default:
      return true;
  }
}

/** Whether the driver must accept the hazard before starting the trip. */
export function isUnknownHazard({ type }: Hazard): boolean {
  return type === 'unknown_clearance' || type === 'unreadable_limit' || type === 'unrated_bridge';
}

function isLowClearance(clearanceM: number, vehicle: WarnedVehicle): boolean {
  const spareMm = floorThousandths(clearanceM) - ceilThousandths(vehicle.heightM);
  return spareMm < LOW_CLEARANCE_THRESHOLD_MM;
}

function getHazards(structure: RouteStructure, vehicle: WarnedVehicle, region: Region): Hazard[] {
  const hazards: Hazard[] = [];
  if (structure.condition) {
    hazards.push({ type: 'condition', condition: structure.condition });
  }
  if (structure.maxHeightM !== null && isLowClearance(structure.maxHeightM, vehicle)) {
    hazards.push({ type: 'low_clearance', clearanceM: structure.maxHeightM });
  }
  if (structure.riskLevel === 'high') {
    hazards.push({ type: 'high_risk' });
  }
  for (const unknown of structure.unknowns ?? []) {
    if (isUnknownRelevant(unknown, vehicle, region)) {
      hazards.push(unknown);
    }
  }
  return hazards;
}

function isHeightHazard(hazard: Hazard): boolean {
  return (
    hazard.type === 'low_clearance' ||
    hazard.type === 'unknown_clearance' ||
    (hazard.type === 'unreadable_limit' && hazard.rule === 'height')
  );
}

function getSeverity(hazards: readonly Hazard[]): Warning['severity'] {
  if (hazards.some(hazard => hazard.type === 'condition')) {
    return 'restricted_conditional';
  }
  return hazards.some(isHeightHazard) ? 'height' : 'high_risk';
}

/** Returns one warning for each pass of a structure that has a hazard, in route order. */
export function getWarnings(
  facts: Pick<RouteFacts, 'structures'>,
  vehicle: WarnedVehicle,
  region: Region,
): Warning[] {
  const warnings: Warning[] = [];
  for (const structure of facts.structures) {
    const hazards = getHazards(structure, vehicle, region);
    if (hazards.length > 0) {
      warnings.push({
        structureId: structure.id,
        name: structure.name,
        distanceFromStartM: Math.round(structure.startM),
        endM: structure.endM,
        severity: getSeverity(hazards),
        message: hazards.map(hazard => formatHazardMessage(hazard, vehicle.heightM)).join(' '),
        hazards,
      });
    }
  }
  return warnings.sort((first, second) => first.distanceFromStartM - second.distanceFromStartM);
}
