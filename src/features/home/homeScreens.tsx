import { i18n } from '../../i18n';
import { Stack } from '../../shared/navigation/stack';
import { HomeScreen } from './screens/HomeScreen';

export const homeScreens = (
  <Stack.Screen
    name="Home"
    component={HomeScreen}
    options={{ title: i18n.t('home:title'), headerShown: false }}
  />
);
