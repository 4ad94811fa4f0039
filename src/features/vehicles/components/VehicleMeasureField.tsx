import { VEHICLE_RANGES } from '@spanwise/core';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormMeasureField } from '../../../shared/forms';
import type { VehicleFormValues } from '../utils/vehicleForm';

const QUANTITIES = {
  heightM: 'dimension',
  widthM: 'dimension',
  lengthM: 'dimension',
  grossMassT: 'mass',
  axleCount: 'count',
  maxAxleLoadT: 'mass',
} as const;

interface VehicleMeasureFieldProps {
  control: Control<VehicleFormValues>;
  name: keyof typeof VEHICLE_RANGES;
}

export function VehicleMeasureField({ control, name }: VehicleMeasureFieldProps) {
  const { t } = useTranslation('vehicles');
  return (
    <FormMeasureField
      control={control}
      name={name}
      label={t(`fields.${name}`)}
      quantity={QUANTITIES[name]}
      measureRole="vehicle"
      range={VEHICLE_RANGES[name]}
    />
  );
}
