import { formatCalendarDay, getCalendarDay, type Member } from '@spanwise/core';
import { useTranslation } from 'react-i18next';
import { Button, Card, Column, Notice, Text, useToast } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation/stack';
import { useRecordEdit } from '../../../shared/records';
import { useAppContext, useFleetData, useServices } from '../../../store/hooks';
import { isInviteExpired } from '../utils/members';
import { renewInvite } from '../utils/renewInvite';

function ExpiredInviteCard({ member }: { member: Member }) {
  const { t } = useTranslation('users', { keyPrefix: 'invite' });
  const navigation = useAppNavigation();
  const { fleetData } = useAppContext();
  const { runEdit, isPending, errorMessage } = useRecordEdit();

  function createCode(): void {
    runEdit({
      saveEdit: () => renewInvite(fleetData, member),
      savedMessage: t('created'),
      onSaved: memberId => navigation.navigate('UserDetail', { memberId }),
    });
  }

  return (
    <Card>
      <Text color="secondary">{t('expiredMessage')}</Text>
      {errorMessage !== null && <Notice tone="danger" message={errorMessage} />}
      <Button icon="refresh" label={t('renew')} isLoading={isPending} onPress={createCode} />
    </Card>
  );
}

export function InviteCard({ member }: { member: Member }) {
  const { t } = useTranslation('users', { keyPrefix: 'invite' });
  const { clock, shareSheet } = useServices();
  const showToast = useToast();
  const fleetName = useFleetData(state => state.fleet?.name ?? '');
  const { inviteCode, inviteExpiresAt } = member;

  if (inviteCode === null || inviteExpiresAt === null) {
    return <Notice tone="caution" icon="cloud-upload-outline" message={t('waiting')} />;
  }
  if (isInviteExpired(member, clock.getTimeMs())) {
    return <ExpiredInviteCard member={member} />;
  }
  const date = formatCalendarDay(getCalendarDay(Date.parse(inviteExpiresAt), clock.getTimeZone()));
  const shareText = t('shareText', { fleet: fleetName, code: inviteCode, date });

  function shareCode(): void {
    shareSheet.shareText(shareText).catch(() => showToast(t('shareFailed'), 'danger'));
  }

  return (
    <Card>
      <Column $gap="md">
        <Column $gap="xs" $align="center">
          <Text variant="captionStrong" color="secondary">
            {t('code')}
          </Text>
          <Text variant="display" selectable numberOfLines={1} adjustsFontSizeToFit>
            {inviteCode}
          </Text>
          <Text variant="caption" color="secondary" align="center">
            {t('validity', { date })}
          </Text>
        </Column>
        <Button icon="share-variant-outline" label={t('share')} onPress={shareCode} />
      </Column>
    </Card>
  );
}
