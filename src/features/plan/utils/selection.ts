import { isPermitValid, type Permit, type Region, type Vehicle } from '@spanwise/core';
import { sortByName } from '../../../shared/records';

function getSoleItem<Item>(items: readonly Item[]): Item | null {
  return items.length === 1 ? items[0] : null;
}

export function isAssignedTo(vehicle: Vehicle, memberId: string | undefined): boolean {
  return memberId !== undefined && vehicle.assignedMemberIds.includes(memberId);
}

/** Omits archived vehicles, and puts those assigned to `memberId` first. */
export function listSelectableVehicles(
  vehicles: readonly Vehicle[],
  memberId: string | undefined,
): Vehicle[] {
  const inService = sortByName(
    vehicles.filter(vehicle => !vehicle.archived),
    vehicle => vehicle.label,
  );
  return [
    ...inService.filter(vehicle => isAssignedTo(vehicle, memberId)),
    ...inService.filter(vehicle => !isAssignedTo(vehicle, memberId)),
  ];
}

/**
 * A route for the wrong vehicle is unsafe. So there is a default only when the choice is
 * unambiguous, and a chosen vehicle that is gone is never replaced by another.
 */
export function findActiveVehicle(
  vehicles: readonly Vehicle[],
  activeVehicleId: string | null,
  memberId: string | undefined,
): Vehicle | null {
  if (activeVehicleId !== null) {
    return vehicles.find(vehicle => vehicle.id === activeVehicleId) ?? null;
  }
  return (
    getSoleItem(vehicles) ??
    getSoleItem(vehicles.filter(vehicle => isAssignedTo(vehicle, memberId)))
  );
}

/** The vehicle's permits for `region`: valid ones first, then the most recently ended. */
export function listVehiclePermits(
  permits: readonly Permit[],
  vehicleId: string | undefined,
  region: Region,
  today: string,
): Permit[] {
  const matching = permits.filter(
    permit => permit.vehicleId === vehicleId && permit.region === region,
  );
  const invalid = matching
    .filter(permit => !isPermitValid(permit, today))
    .sort((first, second) => second.validTo.localeCompare(first.validTo));
  return [...matching.filter(permit => isPermitValid(permit, today)), ...invalid];
}

/** The chosen permit while it is valid, else the only valid one. */
export function findActivePermit(
  permits: readonly Permit[],
  activePermitId: string | null,
  today: string,
): Permit | null {
  const valid = permits.filter(permit => isPermitValid(permit, today));
  return valid.find(permit => permit.id === activePermitId) ?? getSoleItem(valid);
}
