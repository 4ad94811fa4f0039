import { i18n } from '../../i18n';
import { Stack } from '../../shared/navigation/stack';
import { renderFleetLayout, renderManagerLayout } from '../../shared/records';
import { VehicleDetailScreen } from './screens/VehicleDetailScreen';
import { VehicleFormScreen } from './screens/VehicleFormScreen';
import { VehiclesScreen } from './screens/VehiclesScreen';

const t = i18n.getFixedT(null, 'vehicles');

export const vehicleScreens = (
  <Stack.Group screenLayout={renderFleetLayout}>
    <Stack.Screen name="Vehicles" component={VehiclesScreen} options={{ title: t('title') }} />
    <Stack.Screen
      name="VehicleDetail"
      component={VehicleDetailScreen}
      options={{ title: t('detailTitle') }}
    />
    <Stack.Screen
      name="VehicleForm"
      component={VehicleFormScreen}
      layout={renderManagerLayout}
      options={({ route }) => ({ title: t(route.params?.vehicleId ? 'edit' : 'add') })}
    />
  </Stack.Group>
);
