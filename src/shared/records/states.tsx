import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFleetData, useIsManager } from '../../store/hooks';
import { EmptyState, ErrorState, LoadingState, Screen } from '../components';
import { useAppNavigation } from '../navigation/stack';
import { formatError } from '../wording';

function useBackAction() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return { label: t('back'), onPress: () => navigation.goBack() };
}

function RequireFleetData({ children }: PropsWithChildren) {
  const { t } = useTranslation('forms');
  const isLoaded = useFleetData(state => state.isLoaded);
  const loadError = useFleetData(state => (state.isSyncing ? null : state.syncError));
  const synchronizeData = useFleetData(state => state.synchronizeData);
  if (isLoaded) {
    return children;
  }
  return (
    <Screen>
      {loadError ? (
        <ErrorState
          title={t('list.loadFailed')}
          message={formatError(loadError)}
          onRetry={() => void synchronizeData()}
        />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}

function RequireManager({ children }: PropsWithChildren) {
  const { t } = useTranslation(['forms', 'wording']);
  const backAction = useBackAction();
  const isManager = useIsManager();
  if (isManager) {
    return children;
  }
  return (
    <Screen>
      <EmptyState
        icon="lock-outline"
        title={t('managersOnly')}
        message={t('wording:errors.forbidden')}
        action={backAction}
      />
    </Screen>
  );
}

/** A screen `layout` that shows the loading or error state until the fleet's data has loaded. */
export function renderFleetLayout({ children }: { children: ReactElement }) {
  return <RequireFleetData>{children}</RequireFleetData>;
}

/** Also refuses a driver, including a manager who is demoted while the screen is open. */
export function renderManagerLayout({ children }: { children: ReactElement }) {
  return (
    <RequireFleetData>
      <RequireManager>{children}</RequireManager>
    </RequireFleetData>
  );
}

export function MissingRecordScreen() {
  const { t } = useTranslation('forms');
  const backAction = useBackAction();
  return (
    <Screen>
      <EmptyState
        icon="file-question-outline"
        title={t('missing.title')}
        message={t('missing.message')}
        action={backAction}
      />
    </Screen>
  );
}
