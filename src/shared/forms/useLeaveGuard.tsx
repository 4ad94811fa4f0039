import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../components';
import { useAppNavigation } from '../navigation/stack';

/**
 * Asks before the screen is removed while `hasChanges`. Render `leaveDialog` in the screen, and call
 * `allowLeaving` before navigating away after a save.
 */
export function useLeaveGuard(hasChanges: boolean) {
  const { t } = useTranslation('forms');
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isLeavingAllowedRef = useRef(false);

  // React Navigation does not prevent an action that is dispatched a second time.
  usePreventRemove(hasChanges, ({ data }) => {
    if (isLeavingAllowedRef.current) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  function allowLeaving(): void {
    isLeavingAllowedRef.current = true;
  }

  function discardChanges(action: NavigationAction): void {
    setBlockedAction(null);
    navigation.dispatch(action);
  }

  const leaveDialog = blockedAction && (
    <ConfirmDialog
      isVisible
      isDestructive
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      onConfirm={() => discardChanges(blockedAction)}
      onCancel={() => setBlockedAction(null)}
    />
  );
  return { leaveDialog, allowLeaving };
}
