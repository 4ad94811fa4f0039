import { handlingSchema } from '@spanwise/core';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Section } from '../../../shared/components';
import { FormOptionList, FormSelectField } from '../../../shared/forms';
import { listDgClassOptions } from '../utils/dangerousGoods';
import type { VehicleFormValues } from '../utils/vehicleForm';

export function HandlingSection({ control }: { control: Control<VehicleFormValues> }) {
  const { t } = useTranslation('vehicles');
  const dgClass = useWatch({ control, name: 'dgClass' });
  const handlingOptions = handlingSchema.options.map(value => ({
    value,
    title: t(`handling.${value}.title`),
    subtitle: t(`handling.${value}.subtitle`),
  }));
  return (
    <Section title={t('sections.road')}>
      <FormOptionList
        control={control}
        name="handling"
        label={t('fields.handling')}
        options={handlingOptions}
      />
      <FormSelectField
        control={control}
        name="dgClass"
        label={t('fields.dgClass')}
        hint={t('dangerousGoods.hint')}
        options={listDgClassOptions(dgClass)}
      />
    </Section>
  );
}
