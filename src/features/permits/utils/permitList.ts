import { getPermitValidity, isPermitValid, type Permit, type Vehicle } from '@spanwise/core';

export const PERMIT_FILTERS = ['all', 'expires_soon', 'expired'] as const;
export type PermitFilter = (typeof PERMIT_FILTERS)[number];

export interface PermitListItem {
  id: string;
  permit: Permit;
  vehicle: Vehicle;
}

function getSortRank(permit: Permit, today: string): number {
  if (isPermitValid(permit, today)) {
    return 0;
  }
  return permit.validFrom > today ? 1 : 2;
}

/** Valid permits first, then future ones, then expired ones. Within each, the last to end is first. */
export function sortPermits(permits: readonly Permit[], today: string): Permit[] {
  return [...permits].sort(
    (first, second) =>
      getSortRank(first, today) - getSortRank(second, today) ||
      Date.parse(second.validTo) - Date.parse(first.validTo),
  );
}

/** Lists the permits of each of `vehicles` together, in the order of `vehicles`. */
export function listPermitsByFilter(
  permits: readonly Permit[],
  vehicles: readonly Vehicle[],
  today: string,
): Record<PermitFilter, PermitListItem[]> {
  const permitsByVehicle = new Map(vehicles.map(vehicle => [vehicle.id, [] as Permit[]]));
  permits.forEach(permit => permitsByVehicle.get(permit.vehicleId)?.push(permit));

  const itemsByFilter: Record<PermitFilter, PermitListItem[]> = {
    all: [],
    expires_soon: [],
    expired: [],
  };
  for (const vehicle of vehicles) {
    for (const permit of sortPermits(permitsByVehicle.get(vehicle.id) ?? [], today)) {
      const item = { id: permit.id, permit, vehicle };
      const validity = getPermitValidity(permit, today);
      itemsByFilter.all.push(item);
      if (validity === 'expires_soon' || validity === 'expired') {
        itemsByFilter[validity].push(item);
      }
    }
  }
  return itemsByFilter;
}

/** The text that a search matches. */
export function getPermitItemText({ permit, vehicle }: PermitListItem): string {
  return `${permit.reference} ${vehicle.label}`;
}
