import type { NetworkSegment } from '@spanwise/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { IconDisc } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation/stack';
import { RecordCard } from '../../../shared/records';
import { useCorridorFacts } from '../hooks/useCorridorFacts';
import { CorridorBadges } from './CorridorBadges';

export const CorridorCard = memo(({ corridor }: { corridor: NetworkSegment }) => {
  const { t } = useTranslation('corridors');
  const navigation = useAppNavigation();
  const facts = useCorridorFacts(corridor);
  return (
    <RecordCard
      title={corridor.source}
      subtitle={t('summary', facts)}
      leading={<IconDisc name="map-marker-path" />}
      onPress={() => navigation.navigate('CorridorDetail', { corridorId: corridor.id })}
    >
      <CorridorBadges corridor={corridor} />
    </RecordCard>
  );
});
