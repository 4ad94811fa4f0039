import { formatMass } from '@spanwise/core';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, Notice, Section } from '../../../shared/components';
import { FieldRow } from '../../../shared/forms';
import { useSettings } from '../../../store/hooks';
import { exceedsAxleLoad, type VehicleFormValues } from '../utils/vehicleForm';
import { AxleGroupFields } from './AxleGroupFields';
import { RigDrawing } from './RigDrawing';
import { VehicleMeasureField } from './VehicleMeasureField';

interface ControlProps {
  control: Control<VehicleFormValues>;
}

function RigPreview({ control }: ControlProps) {
  const [type, handling, axleCount, axleGroups] = useWatch({
    control,
    name: ['type', 'handling', 'axleCount', 'axleGroups'],
  });
  return (
    <Card>
      <RigDrawing rig={{ type, handling, axleCount, axleGroups }} />
    </Card>
  );
}

function AxleLoadNotice({ control }: ControlProps) {
  const { t } = useTranslation('vehicles');
  const units = useSettings(settings => settings.units);
  const values = useWatch({ control, name: ['grossMassT', 'axleCount', 'maxAxleLoadT'] });
  const [grossMassT, axleCount, maxAxleLoadT] = values;
  if (!values.every(value => value > 0) || !exceedsAxleLoad(grossMassT, axleCount, maxAxleLoadT)) {
    return null;
  }
  const mass = formatMass(grossMassT / axleCount, units, 'vehicle');
  return <Notice tone="caution" message={t('axleGroups.overloaded', { mass })} />;
}

export function AxleSection({ control }: ControlProps) {
  const { t } = useTranslation('vehicles');
  return (
    <Section title={t('sections.axles')}>
      <FieldRow>
        <VehicleMeasureField control={control} name="axleCount" />
        <VehicleMeasureField control={control} name="maxAxleLoadT" />
      </FieldRow>
      <AxleLoadNotice control={control} />
      <RigPreview control={control} />
      <AxleGroupFields control={control} />
    </Section>
  );
}
