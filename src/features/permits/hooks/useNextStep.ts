import { isPermitValid, type Permit } from '@spanwise/core';
import { useTranslation } from 'react-i18next';
import type { ButtonAction } from '../../../shared/components';
import { useToday } from '../../../shared/hooks/useToday';
import { useAppNavigation } from '../../../shared/navigation/stack';
import { useFleetData, useIsManager, useRecord, useSettings } from '../../../store/hooks';

/** The action that leads from `permit` to a route, or null when the permit cannot be used. */
export function useNextStep(permit: Permit, needsCorridor: boolean): ButtonAction | null {
  const { t } = useTranslation('permits');
  const navigation = useAppNavigation();
  const isManager = useIsManager();
  const today = useToday();
  const updateSettings = useSettings(settings => settings.updateSettings);
  const vehicle = useRecord('vehicles', permit.vehicleId);
  const isRegionEnabled = useFleetData(state =>
    state.fleet?.regionsEnabled.includes(permit.region),
  );

  function planRoute(): void {
    const { id, vehicleId, region } = permit;
    updateSettings({ region, activeVehicleId: vehicleId, activePermitId: id });
    navigation.navigate('Plan', undefined, { pop: true, merge: true });
  }

  if (!isRegionEnabled || vehicle?.archived) {
    return null;
  }
  if (needsCorridor && isManager) {
    const onPress = () => navigation.navigate('CorridorEditor', { permitId: permit.id });
    return { label: t('addCorridor'), icon: 'map-marker-path', onPress };
  }
  return isPermitValid(permit, today)
    ? { label: t('planRoute'), icon: 'directions', onPress: planRoute }
    : null;
}
