// Adds to the off-route alarm the fleet's structures that a change after the backend's last check
// closes. The phone has no road graph, so they count as closed from every direction.
import {
  containsPoint,
  encodePolyline,
  offsetPoint,
  type ClosedStructure,
  type LatLon,
  type Route,
  type Structure,
} from '@spanwise/core';
import { createStructureAssessor } from '../../shared/map/structureAssessor';
import { getSectionBox, splitIntoSections } from '../downloads/routeSections';
import type { FleetRecord } from '../edits/edit';
import type { EditedRecords } from '../fleetData/fleetDataState';
import { findUncheckedLimits, tightenLimits } from './structureChanges';

const ALARM_RADIUS_M = 5000;
const APPROACH_LENGTH_M = 20;

/** Every heading is within 45 degrees of one of these, which the alarm accepts. */
function createApproachPolylines(point: LatLon): string[] {
  const starts = [
    offsetPoint(point, APPROACH_LENGTH_M, 0),
    offsetPoint(point, -APPROACH_LENGTH_M, 0),
    offsetPoint(point, 0, APPROACH_LENGTH_M),
    offsetPoint(point, 0, -APPROACH_LENGTH_M),
  ];
  return starts.map(start => encodePolyline([start, point]));
}

function hasChangedSince(
  record: FleetRecord,
  checkedAt: string,
  { edits }: EditedRecords,
): boolean {
  return record.updatedAt > checkedAt || edits.some(edit => edit.operation.recordId === record.id);
}

/** A change of one of `tripRecords`, the vehicle and the permit, can close any structure. */
function listUncheckedStructures(
  route: Route,
  checkedAt: string | null,
  view: EditedRecords,
  tripRecords: FleetRecord[],
): Structure[] {
  const limitsById = findUncheckedLimits(route, checkedAt ?? route.createdAt, view);
  const affectsAll =
    checkedAt === null || tripRecords.some(record => hasChangedSince(record, checkedAt, view));
  return [...view.recordsById.structures.values()]
    .filter(({ id }) => affectsAll || limitsById.has(id))
    .map(structure =>
      limitsById.has(structure.id)
        ? tightenLimits(structure, limitsById.get(structure.id))
        : structure,
    );
}

function filterNearRoute(structures: Structure[], route: Route): Structure[] {
  const boxes = splitIntoSections(route).map(section => getSectionBox(section, ALARM_RADIUS_M));
  return structures.filter(structure => boxes.some(box => containsPoint(box, structure)));
}

/** `checkedAt` is null when the backend has not checked `route`. */
export function addUncheckedClosures(
  checkedClosures: readonly ClosedStructure[],
  route: Route,
  checkedAt: string | null,
  view: EditedRecords,
): readonly ClosedStructure[] {
  const vehicle = view.recordsById.vehicles.get(route.vehicleId);
  const permit = view.recordsById.permits.get(route.permitId);
  if (!vehicle || !permit) {
    return checkedClosures;
  }
  const assessor = createStructureAssessor(vehicle, permit);
  const closedStructures = listUncheckedStructures(route, checkedAt, view, [
    vehicle,
    permit,
  ]).filter(structure => assessor.getStatus(structure) === 'closed');
  if (closedStructures.length === 0) {
    return checkedClosures;
  }

  const closuresById = new Map(checkedClosures.map(closure => [closure.id, closure]));
  for (const structure of filterNearRoute(closedStructures, route)) {
    const { id, name, kind, lat, lon } = structure;
    const violations = assessor.getViolations(structure);
    const checkedPolylines = closuresById.get(id)?.polylines ?? [];
    const polylines = [...checkedPolylines, ...createApproachPolylines(structure)];
    closuresById.set(id, { id, name, kind, lat, lon, violations, polylines });
  }
  return [...closuresById.values()];
}
