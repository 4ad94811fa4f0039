import { i18n } from '../../i18n';
import { Stack } from '../../shared/navigation/stack';
import { DownloadsScreen } from './screens/DownloadsScreen';
import { WaitingEditsScreen } from './screens/WaitingEditsScreen';

export const offlineScreens = (
  <Stack.Group>
    <Stack.Screen
      name="Downloads"
      component={DownloadsScreen}
      options={{ title: i18n.t('offline:downloads.title') }}
    />
    <Stack.Screen
      name="WaitingEdits"
      component={WaitingEditsScreen}
      options={{ title: i18n.t('offline:edits.title') }}
    />
  </Stack.Group>
);
