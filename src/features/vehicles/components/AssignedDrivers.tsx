import type { Vehicle } from '@spanwise/core';
import { useTranslation } from 'react-i18next';
import { ListRow, Section } from '../../../shared/components';
import { SearchableRows } from '../../../shared/search/SearchableRows';
import { isAssignedTo } from '../../plan/utils/selection';
import { MemberAvatar } from '../../users/components/MemberAvatar';
import { useMembers } from '../../users/hooks/useMembers';
import { formatMemberRole, getMemberName } from '../../users/utils/members';

export function AssignedDrivers({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useTranslation('vehicles');
  const drivers = useMembers().filter(member => isAssignedTo(vehicle, member.id));
  return (
    <Section
      title={t('sections.drivers')}
      description={drivers.length === 0 ? t('noDrivers') : undefined}
    >
      <SearchableRows
        items={drivers}
        getText={getMemberName}
        searchLabel={t('searchDrivers')}
        renderItem={member => (
          <ListRow
            key={member.id}
            leading={<MemberAvatar member={member} />}
            title={member.displayName}
            subtitle={formatMemberRole(member)}
          />
        )}
      />
    </Section>
  );
}
