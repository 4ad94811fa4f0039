import { NavigationContainer } from '@react-navigation/native';
import { corridorScreens } from './features/corridors/corridorScreens';
import { homeScreens } from './features/home/homeScreens';
import { navigateScreens } from './features/navigate/navigateScreens';
import { offlineScreens } from './features/offline/offlineScreens';
import { permitScreens } from './features/permits/permitScreens';
import { planScreens } from './features/plan/planScreens';
import { settingsScreens } from './features/settings/settingsScreens';
import { fleetSetupScreens, signInScreens } from './features/sign-in/signInScreens';
import { structureScreens } from './features/structures/structureScreens';
import { userScreens } from './features/users/userScreens';
import { vehicleScreens } from './features/vehicles/vehicleScreens';
import { LoadingState, Screen } from './shared/components';
import { defaultScreenOptions, navigationTheme } from './shared/navigation/options';
import { Stack } from './shared/navigation/stack';
import { useSession } from './store/hooks';

const memberScreens = (
  <>
    {homeScreens}
    {planScreens}
    {vehicleScreens}
    {permitScreens}
    {structureScreens}
    {corridorScreens}
    {userScreens}
    {settingsScreens}
    {navigateScreens}
    {offlineScreens}
  </>
);

const SCREENS_BY_STATUS = {
  signed_out: signInScreens,
  no_fleet: fleetSetupScreens,
  ready: memberScreens,
};

export function AppNavigator() {
  const status = useSession(session => session.status);
  if (status === 'restoring') {
    return (
      <Screen>
        <LoadingState />
      </Screen>
    );
  }
  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator screenOptions={defaultScreenOptions}>
        {SCREENS_BY_STATUS[status]}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
