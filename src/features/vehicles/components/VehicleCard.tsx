import type { Vehicle } from '@spanwise/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation/stack';
import { RecordCard } from '../../../shared/records';
import { useSettings } from '../../../store/hooks';
import { formatVehicleSummary } from '../utils/formatVehicleSummary';
import { RigThumbnail } from './RigDrawing';
import { VehicleBadges } from './VehicleBadges';

interface VehicleCardProps {
  vehicle: Vehicle;
  hasValidPermit: boolean;
}

export const VehicleCard = memo(({ vehicle, hasValidPermit }: VehicleCardProps) => {
  const { t } = useTranslation('vehicles');
  const navigation = useAppNavigation();
  const units = useSettings(settings => settings.units);
  return (
    <RecordCard
      title={vehicle.label}
      subtitle={formatVehicleSummary(vehicle, units)}
      leading={<RigThumbnail rig={vehicle} />}
      onPress={() => navigation.navigate('VehicleDetail', { vehicleId: vehicle.id })}
    >
      <VehicleBadges vehicle={vehicle} />
      {!hasValidPermit && !vehicle.archived && (
        <Badge label={t('badges.noPermit')} tone="danger" icon="file-alert-outline" />
      )}
    </RecordCard>
  );
});
