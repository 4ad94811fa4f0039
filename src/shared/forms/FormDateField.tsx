import { formatCalendarDay } from '@spanwise/core';
import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useServices } from '../../store/hooks';
import { SelectField } from '../components';
import { useToday } from '../hooks/useToday';
import type { ControlProps } from './fieldProps';
import { ScrollTarget } from './ScrollTarget';

interface FormDateFieldProps<Values extends FieldValues> extends ControlProps<Values, string> {
  label: string;
}

/** The form value is YYYY-MM-DD. */
export function FormDateField<Values extends FieldValues>({
  control,
  name,
  label,
}: FormDateFieldProps<Values>) {
  const { t } = useTranslation('forms');
  const { DatePicker } = useServices();
  const today = useToday();
  const { field, fieldState } = useController({ control, name });
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const day: string | undefined = field.value;

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerVisible(true);
  }

  function confirmDay(pickedDay: string): void {
    setIsPickerVisible(false);
    field.onChange(pickedDay);
    field.onBlur();
  }

  return (
    <ScrollTarget fieldRef={field.ref}>
      <SelectField
        label={label}
        icon="calendar-outline"
        value={day ? formatCalendarDay(day) : null}
        placeholder={t('chooseDate')}
        error={fieldState.error && (day ? fieldState.error.message : t('dateRequired'))}
        onPress={openPicker}
      />
      <DatePicker
        isVisible={isPickerVisible}
        title={label}
        date={day ?? today}
        onConfirm={confirmDay}
        onCancel={() => setIsPickerVisible(false)}
      />
    </ScrollTarget>
  );
}
