import { i18n } from '../../i18n';
import { Stack } from '../../shared/navigation/stack';
import { CreateFleetScreen } from './screens/CreateFleetScreen';
import { FleetChoiceScreen } from './screens/FleetChoiceScreen';
import { JoinFleetScreen } from './screens/JoinFleetScreen';
import { SignInCodeScreen } from './screens/SignInCodeScreen';
import { SignInScreen } from './screens/SignInScreen';

const rootOptions = { title: i18n.t('appName'), headerShown: false };

export const signInScreens = (
  <Stack.Group>
    <Stack.Screen name="SignIn" component={SignInScreen} options={rootOptions} />
    <Stack.Screen
      name="SignInCode"
      component={SignInCodeScreen}
      options={{ title: i18n.t('signIn:code.title') }}
    />
  </Stack.Group>
);

export const fleetSetupScreens = (
  <Stack.Group>
    <Stack.Screen name="FleetChoice" component={FleetChoiceScreen} options={rootOptions} />
    <Stack.Screen
      name="CreateFleet"
      component={CreateFleetScreen}
      options={{ title: i18n.t('signIn:create.title') }}
    />
    <Stack.Screen
      name="JoinFleet"
      component={JoinFleetScreen}
      options={{ title: i18n.t('signIn:join.title') }}
    />
  </Stack.Group>
);
