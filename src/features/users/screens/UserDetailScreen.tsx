import { useTranslation } from 'react-i18next';
import { FormScreen, MenuRow, Section } from '../../../shared/components';
import { VEHICLE_ICONS } from '../../../shared/constants/icons';
import type { ScreenProps } from '../../../shared/navigation/stack';
import { MissingRecordScreen, RecordHeading } from '../../../shared/records';
import { SearchableRows } from '../../../shared/search/SearchableRows';
import { useFleetData } from '../../../store/hooks';
import { isAssignedTo } from '../../plan/utils/selection';
import { getVehicleLabel, useSortedVehicles } from '../../vehicles/hooks/useSortedVehicles';
import { InviteCard } from '../components/InviteCard';
import { MemberBadges } from '../components/MemberBadges';
import { RemoveMemberButton } from '../components/RemoveMemberButton';
import { RoleSection } from '../components/RoleSection';
import { useMembers } from '../hooks/useMembers';
import { isLastManager } from '../utils/members';

export function UserDetailScreen({ navigation, route }: ScreenProps<'UserDetail'>) {
  const { t } = useTranslation('users');
  const { memberId } = route.params;
  const members = useMembers();
  const isSelf = useFleetData(state => state.member?.id === memberId);
  const vehicles = useSortedVehicles().filter(
    vehicle => !vehicle.archived && isAssignedTo(vehicle, memberId),
  );
  const member = members.find(({ id }) => id === memberId);

  if (!member) {
    return <MissingRecordScreen />;
  }
  const isOnlyManager = isLastManager(member, members);
  return (
    <FormScreen>
      <RecordHeading title={member.displayName}>
        <MemberBadges member={member} />
      </RecordHeading>
      {member.status === 'invited' && <InviteCard member={member} />}
      <RoleSection member={member} isSelf={isSelf} isLastManager={isOnlyManager} />
      <Section
        title={t('vehicles')}
        description={vehicles.length === 0 ? t('noVehicles') : undefined}
      >
        <SearchableRows
          items={vehicles}
          getText={getVehicleLabel}
          renderItem={({ id, type, label }) => (
            <MenuRow
              key={id}
              icon={VEHICLE_ICONS[type]}
              title={label}
              onPress={() => navigation.navigate('VehicleDetail', { vehicleId: id })}
            />
          )}
        />
      </Section>
      {!isOnlyManager && <RemoveMemberButton member={member} isSelf={isSelf} />}
    </FormScreen>
  );
}
