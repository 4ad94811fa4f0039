import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Column, FieldError, OptionRow, RowCard } from '../../../shared/components';
import { ScrollTarget } from '../../../shared/forms';
import type { VehicleFormValues } from '../utils/vehicleForm';

export function PresetConfirmation({ control }: { control: Control<VehicleFormValues> }) {
  const { t } = useTranslation('vehicles');
  const { field, fieldState } = useController({ control, name: 'isConfirmed' });
  return (
    <ScrollTarget fieldRef={field.ref}>
      <Column $gap="xs">
        <RowCard>
          <OptionRow
            role="checkbox"
            icon="tape-measure"
            tone={field.value ? 'good' : 'caution'}
            title={t('presets.confirm')}
            subtitle={t('presets.confirmHint')}
            isSelected={field.value}
            onPress={() => field.onChange(!field.value)}
          />
        </RowCard>
        {fieldState.error?.message ? <FieldError message={fieldState.error.message} /> : null}
      </Column>
    </ScrollTarget>
  );
}
