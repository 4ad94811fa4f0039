import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListRow, RowCard, Section } from '../../../shared/components';
import { useFleetData, useSession } from '../../../store/hooks';
import { MemberAvatar } from '../../users/components/MemberAvatar';
import { formatMemberRole } from '../../users/utils/members';
import { DeleteAccountDialog } from './DeleteAccountDialog';
import { SignOutDialog } from './SignOutDialog';

export function AccountSection() {
  const { t } = useTranslation('settings');
  const member = useFleetData(state => state.member);
  const email = useSession(session => session.account?.email ?? '');
  const [dialog, setDialog] = useState<'signOut' | 'deleteAccount' | null>(null);
  const closeDialog = () => setDialog(null);

  return (
    <Section title={t('account.title')} gap="sm">
      {member && (
        <RowCard>
          <ListRow
            leading={<MemberAvatar member={member} />}
            title={member.displayName}
            subtitle={t('account.role', { role: formatMemberRole(member), email })}
          />
        </RowCard>
      )}
      <Button
        variant="secondary"
        icon="logout"
        label={t('signOut.label')}
        onPress={() => setDialog('signOut')}
      />
      <Button
        variant="danger"
        icon="account-remove-outline"
        label={t('deleteAccount.label')}
        onPress={() => setDialog('deleteAccount')}
      />
      {dialog === 'signOut' && <SignOutDialog onClose={closeDialog} />}
      {dialog === 'deleteAccount' && <DeleteAccountDialog onClose={closeDialog} />}
    </Section>
  );
}
