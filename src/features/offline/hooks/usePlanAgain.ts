import type { Route } from '@spanwise/core';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../shared/navigation/stack';
import { useSettings } from '../../../store/hooks';

/** Returns a function that opens Plan with the vehicle, permit and stops of `route`. */
export function usePlanAgain(route: Route, destinationName: string): () => void {
  const { t } = useTranslation('plan');
  const navigation = useAppNavigation();
  const updateSettings = useSettings(settings => settings.updateSettings);
  return () => {
    const destination = { ...route.destination, name: destinationName };
    const via = route.via ? { ...route.via, name: t('stops.via.label') } : undefined;
    updateSettings({
      region: route.region,
      activeVehicleId: route.vehicleId,
      activePermitId: route.permitId,
    });
    navigation.reset({
      index: 1,
      routes: [{ name: 'Home' }, { name: 'Plan', params: { destination, via } }],
    });
  };
}
