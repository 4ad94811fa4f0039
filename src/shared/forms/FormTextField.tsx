import { useRef } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { TextInput } from 'react-native';
import { TextField, type TextFieldProps } from '../components';
import type { ControlProps } from './fieldProps';
import { ScrollTarget } from './ScrollTarget';

interface FormTextFieldProps<Values extends FieldValues>
  extends ControlProps<Values, string | null>, TextFieldProps {
  /** Stores blank text as null. */
  isOptional?: boolean;
}

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  isOptional = false,
  ...rest
}: FormTextFieldProps<Values>) {
  const { field, fieldState } = useController({ control, name });
  const inputRef = useRef<TextInput>(null);
  return (
    <ScrollTarget fieldRef={field.ref} inputRef={inputRef}>
      <TextField
        ref={inputRef}
        value={field.value ?? ''}
        onChangeText={text => field.onChange(isOptional && text.trim() === '' ? null : text)}
        onBlur={field.onBlur}
        error={fieldState.error?.message}
        {...rest}
      />
    </ScrollTarget>
  );
}
