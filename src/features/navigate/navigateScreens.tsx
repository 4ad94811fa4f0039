import { i18n } from '../../i18n';
import { Stack } from '../../shared/navigation/stack';
import { NavigateScreen } from './screens/NavigateScreen';
import { RouteStructureScreen } from './screens/RouteStructureScreen';
import { StartTripScreen } from './screens/StartTripScreen';
import { WarningsScreen } from './screens/WarningsScreen';

export const navigateScreens = (
  <Stack.Group>
    <Stack.Screen
      name="StartTrip"
      component={StartTripScreen}
      options={{ title: i18n.t('navigate:start.title') }}
    />
    <Stack.Screen
      name="Navigate"
      component={NavigateScreen}
      options={{ title: i18n.t('navigate:title'), headerShown: false, gestureEnabled: false }}
    />
    <Stack.Screen
      name="Warnings"
      component={WarningsScreen}
      options={{ title: i18n.t('navigate:warnings.title') }}
    />
    <Stack.Screen
      name="RouteStructure"
      component={RouteStructureScreen}
      options={{ title: i18n.t('navigate:structure.title') }}
    />
  </Stack.Group>
);
