import { isPermitValid, type Permit } from '@spanwise/core';
import { Column, OptionRow } from '../../../shared/components';
import { formatNetworks } from '../../../shared/wording';
import { useToday } from '../../../shared/hooks/useToday';
import { ValidityBadge } from '../../permits/components/ValidityBadge';
import { useActiveSelection } from '../hooks/useActiveSelection';

export function PermitOptions({ onSelect }: { onSelect: (permit: Permit) => void }) {
  const { permits, permit: activePermit } = useActiveSelection();
  const today = useToday();
  return (
    <Column $gap="xs">
      {permits.map(permit => (
        <OptionRow
          key={permit.id}
          icon="file-document-outline"
          tone={isPermitValid(permit, today) ? 'accent' : 'secondary'}
          title={permit.reference}
          subtitle={formatNetworks(permit.networks)}
          isSelected={permit.id === activePermit?.id}
          isDisabled={!isPermitValid(permit, today)}
          onPress={() => onSelect(permit)}
          trailing={<ValidityBadge permit={permit} />}
        />
      ))}
    </Column>
  );
}
