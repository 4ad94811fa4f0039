import { i18n } from '../../i18n';
import { Stack } from '../../shared/navigation/stack';
import { renderFleetLayout, renderManagerLayout } from '../../shared/records';
import { CorridorDetailScreen } from './screens/CorridorDetailScreen';
import { CorridorEditorScreen } from './screens/CorridorEditorScreen';
import { CorridorsScreen } from './screens/CorridorsScreen';

const t = i18n.getFixedT(null, 'corridors');

export const corridorScreens = (
  <Stack.Group screenLayout={renderFleetLayout}>
    <Stack.Screen name="Corridors" component={CorridorsScreen} options={{ title: t('title') }} />
    <Stack.Screen
      name="CorridorDetail"
      component={CorridorDetailScreen}
      options={{ title: t('detailTitle') }}
    />
    <Stack.Screen
      name="CorridorEditor"
      component={CorridorEditorScreen}
      layout={renderManagerLayout}
      options={{ title: t('editor.title'), headerShown: false }}
    />
  </Stack.Group>
);
