import type { PermitFields } from '@spanwise/core';
import { useMemo } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { VEHICLE_ICONS } from '../../../shared/constants/icons';
import { FormSelectField } from '../../../shared/forms';
import { useSortedVehicles } from '../../vehicles/hooks/useSortedVehicles';

interface VehicleFieldProps {
  control: Control<PermitFields>;
  /** Stays selectable even when it is archived. */
  initialVehicleId: string | undefined;
}

export function VehicleField({ control, initialVehicleId }: VehicleFieldProps) {
  const { t } = useTranslation('permits');
  const vehicles = useSortedVehicles();
  const options = useMemo(
    () =>
      vehicles
        .filter(vehicle => !vehicle.archived || vehicle.id === initialVehicleId)
        .map(({ id, label, type }) => ({ value: id, title: label, icon: VEHICLE_ICONS[type] })),
    [vehicles, initialVehicleId],
  );
  return (
    <FormSelectField
      control={control}
      name="vehicleId"
      label={t('fields.vehicleId')}
      placeholder={t('fields.vehiclePlaceholder')}
      options={options}
    />
  );
}
