import type { NetworkSegment } from '@spanwise/core';
import { useTranslation } from 'react-i18next';
import { Column, DetailRow, FormScreen, Notice, RowCard } from '../../../shared/components';
import type { ScreenProps } from '../../../shared/navigation/stack';
import { MissingRecordScreen, RecordHeading } from '../../../shared/records';
import { useIsManager, useRecord } from '../../../store/hooks';
import { CorridorActions } from '../components/CorridorActions';
import { CorridorBadges } from '../components/CorridorBadges';
import { CorridorMap } from '../components/CorridorMap';
import { useCorridorFacts } from '../hooks/useCorridorFacts';

function CorridorDetail({ corridor }: { corridor: NetworkSegment }) {
  const { t } = useTranslation('corridors');
  const isManager = useIsManager();
  const permit = useRecord('permits', corridor.permitId);
  const { length, network, scope } = useCorridorFacts(corridor);
  // The map stays outside the scroll view, which would take its pan gestures.
  return (
    <FormScreen header={<CorridorMap polyline={corridor.polyline} />}>
      <Column $gap="md">
        <RecordHeading title={corridor.source}>
          <CorridorBadges corridor={corridor} />
        </RecordHeading>
        {corridor.unmatched && <Notice tone="danger" message={t('unmatched')} />}
        {permit && !permit.networks.includes(corridor.network) && (
          <Notice tone="caution" message={t('notCounted', { network })} />
        )}
        <RowCard>
          <DetailRow label={t('length')} value={length} />
          <DetailRow label={t('fields.network')} value={network} />
          <DetailRow label={t('fields.scope')} value={scope} />
        </RowCard>
        {isManager && <CorridorActions corridor={corridor} />}
      </Column>
    </FormScreen>
  );
}

export function CorridorDetailScreen({ route }: ScreenProps<'CorridorDetail'>) {
  const corridor = useRecord('networkSegments', route.params.corridorId);
  return corridor ? <CorridorDetail corridor={corridor} /> : <MissingRecordScreen />;
}
