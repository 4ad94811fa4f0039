import { i18n } from '../../i18n';
import { Stack } from '../../shared/navigation/stack';
import { AboutScreen } from './screens/AboutScreen';
import { SettingsScreen } from './screens/SettingsScreen';

const t = i18n.getFixedT(null, 'settings');

export const settingsScreens = (
  <Stack.Group>
    <Stack.Screen name="Settings" component={SettingsScreen} options={{ title: t('title') }} />
    <Stack.Screen name="About" component={AboutScreen} options={{ title: t('about.title') }} />
  </Stack.Group>
);
