import { vehicleTypeSchema } from '@spanwise/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Section } from '../../../shared/components';
import { VEHICLE_ICONS } from '../../../shared/constants/icons';
import {
  FieldRow,
  FormChipGroup,
  FormPage,
  FormTextField,
  useFormSubmit,
  useLeaveGuard,
  useSchemaForm,
} from '../../../shared/forms';
import type { ScreenProps } from '../../../shared/navigation/stack';
import { MissingRecordScreen, useInitialRecord } from '../../../shared/records';
import { useFleetData } from '../../../store/hooks';
import { AxleSection } from '../components/AxleSection';
import { DriverSection } from '../components/DriverSection';
import { HandlingSection } from '../components/HandlingSection';
import { PresetConfirmation } from '../components/PresetConfirmation';
import { PresetPicker } from '../components/PresetPicker';
import { VehicleMeasureField } from '../components/VehicleMeasureField';
import { VEHICLE_PRESETS, type PresetId } from '../utils/presets';
import {
  getVehicleDefaults,
  vehicleFormSchema,
  type VehicleFormValues,
} from '../utils/vehicleForm';

export function VehicleFormScreen({ navigation, route: { params } }: ScreenProps<'VehicleForm'>) {
  const { t } = useTranslation('vehicles');
  const createRecord = useFleetData(state => state.createRecord);
  const updateRecord = useFleetData(state => state.updateRecord);
  const original = useInitialRecord('vehicles', params?.vehicleId);
  const copySource = useInitialRecord('vehicles', params?.copyOfId);
  const form = useSchemaForm<VehicleFormValues>(
    vehicleFormSchema,
    getVehicleDefaults(original, copySource),
  );
  const { control } = form;
  const submitForm = useFormSubmit(form);
  const { leaveDialog, allowLeaving } = useLeaveGuard(form.formState.isDirty);
  const [presetId, setPresetId] = useState<PresetId | null>(null);

  function applyPreset(id: PresetId): void {
    setPresetId(id);
    const values = { ...form.getValues(), ...VEHICLE_PRESETS[id], isConfirmed: false };
    form.reset(values, { keepDefaultValues: true });
  }

  function saveValues({ isConfirmed, ...fields }: VehicleFormValues) {
    return original ? updateRecord('vehicles', original, fields) : createRecord('vehicles', fields);
  }

  function closeForm(vehicleId: string): void {
    allowLeaving();
    if (original) {
      navigation.goBack();
    } else {
      navigation.replace('VehicleDetail', { vehicleId });
    }
  }

  if (params?.vehicleId && !original) {
    return <MissingRecordScreen />;
  }
  const typeOptions = vehicleTypeSchema.options.map(value => ({
    value,
    label: t(`types.${value}`),
    icon: VEHICLE_ICONS[value],
  }));
  return (
    <>
      <FormPage
        control={control}
        onSubmit={() => submitForm({ saveValues, savedMessage: t('saved'), onSaved: closeForm })}
      >
        <Column $gap="md">
          {!original && !copySource && <PresetPicker presetId={presetId} onSelect={applyPreset} />}
          <FormTextField
            control={control}
            name="label"
            label={t('fields.label')}
            placeholder={t('fields.labelPlaceholder')}
            autoCorrect={false}
          />
          <FormChipGroup
            control={control}
            name="type"
            label={t('fields.type')}
            options={typeOptions}
          />
        </Column>
        <Section title={t('sections.size')} description={t('sections.sizeHint')}>
          <FieldRow>
            <VehicleMeasureField control={control} name="heightM" />
            <VehicleMeasureField control={control} name="widthM" />
          </FieldRow>
          <FieldRow>
            <VehicleMeasureField control={control} name="lengthM" />
            <VehicleMeasureField control={control} name="grossMassT" />
          </FieldRow>
        </Section>
        <AxleSection control={control} />
        {presetId !== null && <PresetConfirmation control={control} />}
        <HandlingSection control={control} />
        <DriverSection control={control} />
      </FormPage>
      {leaveDialog}
    </>
  );
}
