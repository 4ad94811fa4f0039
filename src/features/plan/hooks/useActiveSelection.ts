import { isPermitValid } from '@spanwise/core';
import { useMemo } from 'react';
import { useFleetData, useRecords, useSettings } from '../../../store/hooks';
import { useToday } from '../../../shared/hooks/useToday';
import {
  findActivePermit,
  findActiveVehicle,
  listSelectableVehicles,
  listVehiclePermits,
} from '../utils/selection';

/** The vehicle and permit that Home shows and Plan uses, and the choices for each. */
export function useActiveSelection() {
  const allVehicles = useRecords('vehicles');
  const allPermits = useRecords('permits');
  const memberId = useFleetData(fleetData => fleetData.member?.id);
  const region = useSettings(settings => settings.region);
  const activeVehicleId = useSettings(settings => settings.activeVehicleId);
  const activePermitId = useSettings(settings => settings.activePermitId);
  const today = useToday();

  return useMemo(() => {
    const vehicles = listSelectableVehicles(allVehicles, memberId);
    const vehicle = findActiveVehicle(vehicles, activeVehicleId, memberId);
    const permits = listVehiclePermits(allPermits, vehicle?.id, region, today);
    const permit = findActivePermit(permits, activePermitId, today);
    const hasValidPermit = permits.some(candidate => isPermitValid(candidate, today));
    return { vehicles, vehicle, permits, permit, hasValidPermit };
  }, [allVehicles, allPermits, memberId, region, activeVehicleId, activePermitId, today]);
}
