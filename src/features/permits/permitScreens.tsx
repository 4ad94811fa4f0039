import { i18n } from '../../i18n';
import { Stack, type StackParams } from '../../shared/navigation/stack';
import { renderFleetLayout, renderManagerLayout } from '../../shared/records';
import { PermitDetailScreen } from './screens/PermitDetailScreen';
import { PermitFormScreen } from './screens/PermitFormScreen';
import { PermitsScreen } from './screens/PermitsScreen';
import { StructurePickerScreen } from './screens/StructurePickerScreen';

const t = i18n.getFixedT(null, 'permits');

function getFormTitle(params: StackParams['PermitForm']): string {
  if (params?.renewalOfId) {
    return t('renew.title');
  }
  return t(params?.permitId ? 'edit' : 'add');
}

export const permitScreens = (
  <Stack.Group screenLayout={renderFleetLayout}>
    <Stack.Screen name="Permits" component={PermitsScreen} options={{ title: t('title') }} />
    <Stack.Screen
      name="PermitDetail"
      component={PermitDetailScreen}
      options={{ title: t('detailTitle') }}
    />
    <Stack.Screen
      name="PermitForm"
      component={PermitFormScreen}
      layout={renderManagerLayout}
      options={({ route }) => ({ title: getFormTitle(route.params) })}
    />
    <Stack.Screen
      name="StructurePicker"
      component={StructurePickerScreen}
      layout={renderManagerLayout}
      options={({ route }) => ({ title: t(`${route.params.listName}.title`) })}
    />
  </Stack.Group>
);
