import { i18n } from '../../i18n';
import { Stack } from '../../shared/navigation/stack';
import { PlanScreen } from './screens/PlanScreen';
import { RouteDetailScreen } from './screens/RouteDetailScreen';

export const planScreens = (
  <Stack.Group>
    <Stack.Screen
      name="Plan"
      component={PlanScreen}
      options={{ title: i18n.t('plan:title'), headerShown: false }}
    />
    <Stack.Screen
      name="RouteDetail"
      component={RouteDetailScreen}
      options={{ title: i18n.t('routeDetail:title') }}
    />
  </Stack.Group>
);
