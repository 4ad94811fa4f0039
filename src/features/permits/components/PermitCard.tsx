import { formatCalendarDay, type Permit } from '@spanwise/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, IconDisc } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation/stack';
import { RecordCard } from '../../../shared/records';
import { formatNetwork } from '../../../shared/wording';
import { WaitingBadge } from '../../offline/components/WaitingBadge';
import { ValidityBadge } from './ValidityBadge';

export const PermitCard = memo(({ permit }: { permit: Permit }) => {
  const { t } = useTranslation('permits');
  const navigation = useAppNavigation();
  return (
    <RecordCard
      title={permit.reference}
      subtitle={t('validity.period', {
        from: formatCalendarDay(permit.validFrom),
        to: formatCalendarDay(permit.validTo),
      })}
      leading={<IconDisc name="file-document-outline" />}
      onPress={() => navigation.navigate('PermitDetail', { permitId: permit.id })}
    >
      <ValidityBadge permit={permit} />
      {permit.networks.map(network => (
        <Badge key={network} label={formatNetwork(network)} tone="secondary" />
      ))}
      <WaitingBadge recordId={permit.id} />
    </RecordCard>
  );
});
