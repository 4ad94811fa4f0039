import type { Permit } from '@spanwise/core';
import { useTranslation } from 'react-i18next';
import { Button, Section } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation/stack';
import { useRecords } from '../../../store/hooks';
import { CorridorCard } from '../../corridors/components/CorridorCard';

export function PermitCorridors({ permit, canAdd }: { permit: Permit; canAdd: boolean }) {
  const { t } = useTranslation('permits');
  const navigation = useAppNavigation();
  const corridors = useRecords('networkSegments').filter(({ permitId }) => permitId === permit.id);
  if (corridors.length === 0 && !canAdd) {
    return null;
  }
  return (
    <Section
      title={t('sections.corridors')}
      description={corridors.length === 0 ? t('corridorHint') : undefined}
      gap="sm"
    >
      {corridors.map(corridor => (
        <CorridorCard key={corridor.id} corridor={corridor} />
      ))}
      {canAdd && (
        <Button
          variant="secondary"
          icon="map-marker-path"
          label={t('addCorridor')}
          onPress={() => navigation.navigate('CorridorEditor', { permitId: permit.id })}
        />
      )}
    </Section>
  );
}
