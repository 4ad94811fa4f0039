import type { Member } from '@spanwise/core';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../shared/components';
import { useFleetData, useServices } from '../../../store/hooks';
import { WaitingBadge } from '../../offline/components/WaitingBadge';
import { isInviteExpired } from '../utils/members';

export function MemberBadges({ member }: { member: Member }) {
  const { t } = useTranslation('users');
  const { clock } = useServices();
  const isSelf = useFleetData(state => state.member?.id === member.id);
  const isExpired = isInviteExpired(member, clock.getTimeMs());
  return (
    <>
      {isSelf && <Badge label={t('you')} tone="good" />}
      {member.status === 'invited' && (
        <Badge
          label={t(isExpired ? 'invite.expired' : 'invite.pending')}
          tone={isExpired ? 'danger' : 'accent'}
          icon="clock-outline"
        />
      )}
      <WaitingBadge recordId={member.id} />
    </>
  );
}
