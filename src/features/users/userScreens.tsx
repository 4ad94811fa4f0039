import { i18n } from '../../i18n';
import { Stack } from '../../shared/navigation/stack';
import { renderManagerLayout } from '../../shared/records';
import { UserDetailScreen } from './screens/UserDetailScreen';
import { UsersScreen } from './screens/UsersScreen';

const t = i18n.getFixedT(null, 'users');

export const userScreens = (
  <Stack.Group screenLayout={renderManagerLayout}>
    <Stack.Screen name="Users" component={UsersScreen} options={{ title: t('title') }} />
    <Stack.Screen
      name="UserDetail"
      component={UserDetailScreen}
      options={{ title: t('detailTitle') }}
    />
  </Stack.Group>
);
