import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, ListRow, RowCard, Section } from '../../../shared/components';
import { formatRegion } from '../../../shared/wording';
import { useFleetData, useIsManager } from '../../../store/hooks';
import { FleetSheet } from './FleetSheet';

export function FleetSection() {
  const { t } = useTranslation('settings', { keyPrefix: 'fleet' });
  const isManager = useIsManager();
  const fleet = useFleetData(state => state.fleet);
  const [isEditing, setIsEditing] = useState(false);

  if (!fleet) {
    return null;
  }
  return (
    <Section title={t('title')}>
      <RowCard>
        <ListRow
          icon="earth"
          title={fleet.name}
          subtitle={t('regionList', { regions: fleet.regionsEnabled.map(formatRegion).join(', ') })}
          trailing={
            isManager && (
              <IconButton
                icon="pencil-outline"
                color="accent"
                accessibilityLabel={t('edit')}
                onPress={() => setIsEditing(true)}
              />
            )
          }
        />
        {isEditing && <FleetSheet fleet={fleet} onClose={() => setIsEditing(false)} />}
      </RowCard>
    </Section>
  );
}
