import { i18n } from '../../i18n';
import { Stack } from '../../shared/navigation/stack';
import { renderFleetLayout, renderManagerLayout } from '../../shared/records';
import { StructureDetailScreen } from './screens/StructureDetailScreen';
import { StructureFormScreen } from './screens/StructureFormScreen';
import { StructureImportScreen } from './screens/StructureImportScreen';
import { StructureMapScreen } from './screens/StructureMapScreen';
import { StructuresScreen } from './screens/StructuresScreen';

const t = i18n.getFixedT(null, 'structures');

export const structureScreens = (
  <Stack.Group screenLayout={renderFleetLayout}>
    <Stack.Screen name="Structures" component={StructuresScreen} options={{ title: t('title') }} />
    <Stack.Screen
      name="StructureMap"
      component={StructureMapScreen}
      options={{ title: t('mapTitle') }}
    />
    <Stack.Screen
      name="StructureDetail"
      component={StructureDetailScreen}
      options={{ title: t('detailTitle') }}
    />
    <Stack.Screen
      name="StructureForm"
      component={StructureFormScreen}
      layout={renderManagerLayout}
      options={({ route }) => ({ title: t(route.params?.structureId ? 'edit' : 'add') })}
    />
    <Stack.Screen
      name="StructureImport"
      component={StructureImportScreen}
      layout={renderManagerLayout}
      options={{ title: i18n.t('structureImport:title') }}
    />
  </Stack.Group>
);
