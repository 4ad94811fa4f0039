import { formatDimension, type NetworkSegment } from '@spanwise/core';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../shared/components';
import { useSettings } from '../../../store/hooks';
import { WaitingBadge } from '../../offline/components/WaitingBadge';

export function CorridorBadges({ corridor }: { corridor: NetworkSegment }) {
  const { t } = useTranslation('corridors', { keyPrefix: 'badges' });
  const units = useSettings(settings => settings.units);
  return (
    <>
      {corridor.unmatched && (
        <Badge label={t('unmatched')} tone="danger" icon="map-marker-question-outline" />
      )}
      {corridor.prohibited && <Badge label={t('prohibited')} tone="danger" icon="cancel" />}
      {corridor.maxHeightM !== null && (
        <Badge
          label={t('height', { height: formatDimension(corridor.maxHeightM, units, 'limit') })}
          tone="caution"
          icon="arrow-collapse-vertical"
        />
      )}
      {corridor.dgProhibited && (
        <Badge label={t('dangerousGoods')} tone="caution" icon="fire-off" />
      )}
      <WaitingBadge recordId={corridor.id} />
    </>
  );
}
