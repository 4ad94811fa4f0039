import type { Member, Role } from '@spanwise/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, OptionRow, RowCard, Section } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation/stack';
import { ConfirmEditDialog } from '../../../shared/records';
import { useFleetData } from '../../../store/hooks';
import { ROLE_OPTIONS } from '../utils/roleOptions';

interface RoleSectionProps {
  member: Member;
  isSelf: boolean;
  isLastManager: boolean;
}

export function RoleSection({ member, isSelf, isLastManager }: RoleSectionProps) {
  const { t } = useTranslation('users');
  const navigation = useAppNavigation();
  const updateRecord = useFleetData(state => state.updateRecord);
  const [pendingRole, setPendingRole] = useState<Role | null>(null);
  const options = ROLE_OPTIONS.filter(({ value }) => !isLastManager || value === member.role);

  return (
    <Section title={t('role')} gap="sm">
      <RowCard role="radiogroup" aria-label={t('role')}>
        {options.map(({ value, ...row }) => (
          <OptionRow
            key={value}
            isSelected={value === member.role}
            onPress={() => setPendingRole(value === member.role ? null : value)}
            {...row}
          />
        ))}
      </RowCard>
      {isLastManager && <Notice message={t('lastManager')} />}
      {pendingRole !== null && (
        <ConfirmEditDialog
          isDestructive={pendingRole === 'driver'}
          title={t(`changeRole.${isSelf ? 'self' : pendingRole}.title`, {
            name: member.displayName,
          })}
          message={t(`changeRole.${isSelf ? 'self' : pendingRole}.message`)}
          confirmLabel={t('changeRole.confirm')}
          savedMessage={t('changeRole.done')}
          saveEdit={() => updateRecord('members', member, { role: pendingRole })}
          onSaved={isSelf ? () => navigation.popToTop() : undefined}
          onClose={() => setPendingRole(null)}
        />
      )}
    </Section>
  );
}
