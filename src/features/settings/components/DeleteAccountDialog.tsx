import type { Member } from '@spanwise/core';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation/stack';
import { useFleetData, useSession } from '../../../store/hooks';
import { useMembers } from '../../users/hooks/useMembers';
import { isLastManager } from '../../users/utils/members';
import { SessionDialog } from './SessionDialog';

function getDeletionKind(self: Member | null, members: readonly Member[]) {
  if (!members.some(member => member.status === 'active' && member.id !== self?.id)) {
    return 'onlyMember';
  }
  return self && isLastManager(self, members) ? 'lastManager' : 'member';
}

export function DeleteAccountDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('settings', { keyPrefix: 'deleteAccount' });
  const navigation = useAppNavigation();
  const deleteAccount = useSession(session => session.deleteAccount);
  const { member, fleet, synchronizeData } = useFleetData(state => state);
  const kind = getDeletionKind(member, useMembers());
  const text = {
    title: t(`${kind}.title`),
    message: t(`${kind}.message`, { fleet: fleet?.name ?? '' }),
  };

  // Whether the fleet is deleted too depends on who is a member now.
  useEffect(() => {
    void synchronizeData();
  }, [synchronizeData]);

  function openUsers(): void {
    onClose();
    navigation.navigate('Users');
  }

  return kind === 'lastManager' ? (
    <ConfirmDialog
      isVisible
      confirmLabel={t('openUsers')}
      onConfirm={openUsers}
      onCancel={onClose}
      {...text}
    />
  ) : (
    <SessionDialog
      confirmLabel={t('confirm')}
      endSession={deleteAccount}
      onCancel={onClose}
      {...text}
    />
  );
}
