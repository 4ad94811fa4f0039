import type { MeasureRole, NumberRange } from '@spanwise/core';
import { useRef } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, type KeyboardTypeOptions, type TextInput } from 'react-native';
import { useSettings } from '../../store/hooks';
import { TextField } from '../components';
import type { ControlProps } from './fieldProps';
import { createCodec, formatRange, type Quantity } from './quantities';
import { ScrollTarget } from './ScrollTarget';
import { useMeasureText } from './useMeasureText';

const KEYBOARD_TYPES: Record<Quantity, KeyboardTypeOptions> = {
  // Feet and inches need ' and ", which no numeric keypad has.
  dimension: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'visible-password',
  mass: 'decimal-pad',
  speed: 'number-pad',
  count: 'number-pad',
};

/** The schema states these in metric units, so the field words them again. */
const RANGE_ISSUE_CODES = ['invalid_type', 'too_small', 'too_big'];
const BARE_NUMBER = /^[\d\s.,]*$/;

interface FormMeasureFieldProps<Values extends FieldValues> extends ControlProps<
  Values,
  number | null
> {
  label: string;
  quantity: Quantity;
  /** The rounding direction of a stored value. */
  measureRole: MeasureRole;
  /** The range of the field's schema, in metric units. */
  range: NumberRange;
  hint?: string;
  placeholder?: string;
}

/** The form value is in meters, tonnes or km/h. It is null when blank and NaN when unreadable. */
export function FormMeasureField<Values extends FieldValues>({
  control,
  name,
  label,
  quantity,
  measureRole,
  range,
  hint,
  placeholder,
}: FormMeasureFieldProps<Values>) {
  const { t } = useTranslation('forms');
  const units = useSettings(settings => settings.units);
  const { field, fieldState } = useController({ control, name });
  const inputRef = useRef<TextInput>(null);
  const value: number | null = field.value ?? null;
  const codec = createCodec(quantity, units, measureRole);
  const { text, isEdited, changeText } = useMeasureText(value, codec, field.onChange);
  const isBareNumber = BARE_NUMBER.test(text);

  function getErrorMessage(): string | undefined {
    const { error } = fieldState;
    if (!error || !RANGE_ISSUE_CODES.includes(error.type)) {
      return error?.message;
    }
    if (value === null) {
      return t('required', { label });
    }
    return Number.isNaN(value)
      ? t(`unreadable.${quantity}`)
      : t('outOfRange', { label, range: formatRange(range, quantity, units) });
  }

  /** Shows how text was converted. In feet, "13.6" is 13′8″ and may be a typo for 13′6″. */
  function getHint(): string | undefined {
    const isConverted = !isBareNumber || codec.unit === 'ft' || text.includes(',');
    const hasValue = value !== null && !Number.isNaN(value);
    return isEdited && isConverted && hasValue
      ? t('readAs', { value: codec.formatValue(value) })
      : hint;
  }

  return (
    <ScrollTarget fieldRef={field.ref} inputRef={inputRef}>
      <TextField
        ref={inputRef}
        label={label}
        value={text}
        placeholder={placeholder}
        suffix={isBareNumber ? codec.unit : undefined}
        hint={getHint()}
        error={getErrorMessage()}
        keyboardType={KEYBOARD_TYPES[quantity]}
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={changeText}
        onBlur={field.onBlur}
      />
    </ScrollTarget>
  );
}
