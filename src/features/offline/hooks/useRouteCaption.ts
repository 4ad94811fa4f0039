import { formatDistance, type Route } from '@spanwise/core';
import { formatDuration, keepUnitsTogether } from '../../../shared/wording';
import { useRecord, useSettings } from '../../../store/hooks';

export function useRouteCaption({ vehicleId, distanceM, durationS }: Route): string {
  const units = useSettings(settings => settings.units);
  const vehicle = useRecord('vehicles', vehicleId);
  const parts = [vehicle?.label, formatDistance(distanceM, units), formatDuration(durationS)];
  return keepUnitsTogether(parts.filter(Boolean).join(' · '));
}
