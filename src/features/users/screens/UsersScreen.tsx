import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../shared/components';
import type { ScreenProps } from '../../../shared/navigation/stack';
import { RecordCard, RecordListScreen } from '../../../shared/records';
import { useSearch } from '../../../shared/search/useSearch';
import { InviteSheet } from '../components/InviteSheet';
import { MemberAvatar } from '../components/MemberAvatar';
import { MemberBadges } from '../components/MemberBadges';
import { useMembers } from '../hooks/useMembers';
import { formatMemberRole, getMemberName } from '../utils/members';

export function UsersScreen({ navigation }: ScreenProps<'Users'>) {
  const { t } = useTranslation('users');
  const members = useMembers();
  const [query, setQuery] = useState('');
  const [isInviting, setIsInviting] = useState(false);
  const matches = useSearch(members, getMemberName, query);

  return (
    <>
      <RecordListScreen
        items={matches}
        totalCount={members.length}
        renderItem={({ item: member }) => (
          <RecordCard
            title={member.displayName}
            subtitle={formatMemberRole(member)}
            leading={<MemberAvatar member={member} />}
            onPress={() => navigation.navigate('UserDetail', { memberId: member.id })}
          >
            <MemberBadges member={member} />
          </RecordCard>
        )}
        search={{ label: t('search'), query, onChange: setQuery }}
        listHeader={members.length === 1 && <Notice message={t('alone')} />}
        addAction={{
          label: t('invite.open'),
          icon: 'account-plus-outline',
          onPress: () => setIsInviting(true),
        }}
      />
      {isInviting && <InviteSheet onClose={() => setIsInviting(false)} />}
    </>
  );
}
