import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldError, OptionRow, Section } from '../../../shared/components';
import { ScrollTarget } from '../../../shared/forms';
import { SearchableRows } from '../../../shared/search/SearchableRows';
import { useMembers } from '../../users/hooks/useMembers';
import { formatMemberRole, getMemberName } from '../../users/utils/members';
import type { VehicleFormValues } from '../utils/vehicleForm';

export function DriverSection({ control }: { control: Control<VehicleFormValues> }) {
  const { t } = useTranslation('vehicles');
  const members = useMembers();
  const { field, fieldState } = useController({ control, name: 'assignedMemberIds' });
  const assignedIds = field.value;

  function toggleMember(memberId: string): void {
    const isAssigned = assignedIds.includes(memberId);
    field.onChange(
      isAssigned ? assignedIds.filter(id => id !== memberId) : [...assignedIds, memberId],
    );
  }

  return (
    <ScrollTarget fieldRef={field.ref}>
      <Section title={t('sections.drivers')} description={t('sections.driversHint')}>
        {fieldState.error?.message ? <FieldError message={fieldState.error.message} /> : null}
        <SearchableRows
          items={members}
          getText={getMemberName}
          searchLabel={t('searchDrivers')}
          renderItem={member => (
            <OptionRow
              key={member.id}
              role="checkbox"
              title={member.displayName}
              subtitle={formatMemberRole(member)}
              isSelected={assignedIds.includes(member.id)}
              onPress={() => toggleMember(member.id)}
            />
          )}
        />
      </Section>
    </ScrollTarget>
  );
}
