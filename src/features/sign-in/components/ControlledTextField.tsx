import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { TextField, type TextFieldProps } from '../../../shared/components';

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  ...rest
}: TextFieldProps & { control: Control<Values>; name: FieldPathByValue<Values, string> }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...rest}
    />
  );
}
