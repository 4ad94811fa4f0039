import { isPermitValid } from '@spanwise/core';
import { useTranslation } from 'react-i18next';
import { Badge, Button, Column, FormScreen, Section } from '../../../shared/components';
import { VEHICLE_ICONS } from '../../../shared/constants/icons';
import { FieldRow } from '../../../shared/forms';
import { useToday } from '../../../shared/hooks/useToday';
import type { ScreenProps } from '../../../shared/navigation/stack';
import { MissingRecordScreen, RecordHeading } from '../../../shared/records';
import { useIsManager, useRecord, useRecords } from '../../../store/hooks';
import { PermitCard } from '../../permits/components/PermitCard';
import { sortPermits } from '../../permits/utils/permitList';
import { AssignedDrivers } from '../components/AssignedDrivers';
import { RemovalButtons, RestoreButton } from '../components/VehicleActions';
import { VehicleBadges } from '../components/VehicleBadges';
import { AxleFacts, HandlingFacts, SizeCard } from '../components/VehicleFacts';

const MAX_LISTED_PERMITS = 3;

export function VehicleDetailScreen({ navigation, route }: ScreenProps<'VehicleDetail'>) {
  const { t } = useTranslation(['vehicles', 'permits', 'forms']);
  const { vehicleId } = route.params;
  const isManager = useIsManager();
  const today = useToday();
  const vehicle = useRecord('vehicles', vehicleId);
  const permits = useRecords('permits').filter(permit => permit.vehicleId === vehicleId);

  if (!vehicle) {
    return <MissingRecordScreen />;
  }
  const mainAction = vehicle.archived ? (
    <RestoreButton vehicle={vehicle} />
  ) : (
    <Button
      icon="plus"
      variant={permits.some(permit => isPermitValid(permit, today)) ? 'secondary' : 'primary'}
      label={t('permits:add')}
      onPress={() => navigation.navigate('PermitForm', { vehicleId })}
    />
  );
  return (
    <FormScreen footer={isManager && mainAction}>
      <Column $gap="md">
        <RecordHeading title={vehicle.label}>
          <Badge label={t(`types.${vehicle.type}`)} icon={VEHICLE_ICONS[vehicle.type]} />
          <VehicleBadges vehicle={vehicle} />
        </RecordHeading>
        <SizeCard vehicle={vehicle} />
        {isManager && (
          <FieldRow>
            <Button
              variant="secondary"
              icon="pencil-outline"
              label={t('forms:edit')}
              onPress={() => navigation.navigate('VehicleForm', { vehicleId })}
            />
            <Button
              variant="secondary"
              icon="content-copy"
              label={t('duplicate')}
              onPress={() => navigation.navigate('VehicleForm', { copyOfId: vehicleId })}
            />
          </FieldRow>
        )}
      </Column>
      <Section
        title={t('sections.permits')}
        description={permits.length === 0 ? t('noPermits') : undefined}
        gap="sm"
      >
        {sortPermits(permits, today)
          .slice(0, MAX_LISTED_PERMITS)
          .map(permit => (
            <PermitCard key={permit.id} permit={permit} />
          ))}
        {permits.length > MAX_LISTED_PERMITS && (
          <Button
            variant="plain"
            label={t('allPermits', { count: permits.length })}
            onPress={() => navigation.navigate('Permits', { vehicleId })}
          />
        )}
      </Section>
      <AxleFacts vehicle={vehicle} />
      <HandlingFacts vehicle={vehicle} />
      <AssignedDrivers vehicle={vehicle} />
      {isManager && <RemovalButtons vehicle={vehicle} hasPermits={permits.length > 0} />}
    </FormScreen>
  );
}
