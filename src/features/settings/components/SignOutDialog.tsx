import { useTranslation } from 'react-i18next';
import { Notice } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation/stack';
import { useFleetData, useSession } from '../../../store/hooks';
import { SessionDialog } from './SessionDialog';

export function SignOutDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('settings', { keyPrefix: 'signOut' });
  const navigation = useAppNavigation();
  const signOut = useSession(session => session.signOut);
  const editCount = useFleetData(state => state.edits.length);

  function reviewEdits(): void {
    onClose();
    navigation.navigate('WaitingEdits');
  }

  return (
    <SessionDialog
      title={t('title')}
      message={t('message')}
      confirmLabel={t('label')}
      endSession={signOut}
      onCancel={onClose}
    >
      {editCount > 0 && (
        <Notice
          tone="danger"
          title={t('waitingEdits', { count: editCount })}
          action={{ label: t('reviewEdits'), onPress: reviewEdits }}
        />
      )}
    </SessionDialog>
  );
}
