import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';

/** Binds a field component to a form path that holds a `Value`. */
export interface ControlProps<Values extends FieldValues, Value> {
  control: Control<Values>;
  name: FieldPathByValue<Values, Value>;
}
