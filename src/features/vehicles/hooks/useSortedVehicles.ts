import type { Vehicle } from '@spanwise/core';
import { useMemo } from 'react';
import { sortByName } from '../../../shared/records';
import { useRecords } from '../../../store/hooks';

export function getVehicleLabel(vehicle: Vehicle): string {
  return vehicle.label;
}

/** Includes archived vehicles. */
export function useSortedVehicles(): readonly Vehicle[] {
  const vehicles = useRecords('vehicles');
  return useMemo(() => sortByName(vehicles, getVehicleLabel), [vehicles]);
}
