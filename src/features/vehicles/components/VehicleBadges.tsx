import type { Vehicle } from '@spanwise/core';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../shared/components';
import { useFleetData } from '../../../store/hooks';
import { WaitingBadge } from '../../offline/components/WaitingBadge';
import { isAssignedTo } from '../../plan/utils/selection';

export function VehicleBadges({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useTranslation('vehicles');
  const isAssigned = useFleetData(state => isAssignedTo(vehicle, state.member?.id));
  return (
    <>
      {vehicle.archived && (
        <Badge label={t('badges.archived')} tone="secondary" icon="archive-outline" />
      )}
      {isAssigned && (
        <Badge label={t('badges.assigned')} tone="good" icon="account-check-outline" />
      )}
      {vehicle.dgClass !== null && (
        <Badge label={t('badges.dangerousGoods')} tone="caution" icon="fire" />
      )}
      <WaitingBadge recordId={vehicle.id} />
    </>
  );
}
