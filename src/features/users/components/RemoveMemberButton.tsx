import type { Member } from '@spanwise/core';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../shared/navigation/stack';
import { ConfirmEditButton } from '../../../shared/records';
import { useFleetData, useIsOnline } from '../../../store/hooks';

function getRemovalKind(member: Member, isSelf: boolean) {
  if (isSelf) {
    return 'self';
  }
  return member.status === 'invited' ? 'invite' : 'member';
}

export function RemoveMemberButton({ member, isSelf }: { member: Member; isSelf: boolean }) {
  const { t } = useTranslation('users', { keyPrefix: 'remove' });
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const deleteRecord = useFleetData(state => state.deleteRecord);
  const kind = getRemovalKind(member, isSelf);
  return (
    <ConfirmEditButton
      icon="account-remove-outline"
      label={t(`${kind}.label`)}
      title={t(`${kind}.title`, { name: member.displayName })}
      message={isOnline ? t(`${kind}.message`) : t('offline')}
      confirmLabel={t(`${kind}.confirm`)}
      savedMessage={t(`${kind}.done`)}
      saveEdit={() => deleteRecord('members', member)}
      onSaved={() => navigation.goBack()}
    />
  );
}
