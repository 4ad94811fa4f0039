import { useController, type FieldValues } from 'react-hook-form';
import {
  ChipGroup,
  Field,
  MultiChipGroup,
  OptionRow,
  RowCard,
  SwitchRow,
  type ChipOption,
  type IconName,
} from '../components';
import type { ControlProps } from './fieldProps';
import { ScrollTarget } from './ScrollTarget';

interface ChoiceProps<Option> {
  label: string;
  hint?: string;
  options: readonly Option[];
}

export function FormChipGroup<Values extends FieldValues>({
  control,
  name,
  ...group
}: ControlProps<Values, string | null> & ChoiceProps<ChipOption<string | null>>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <ScrollTarget fieldRef={field.ref}>
      <ChipGroup
        value={field.value}
        error={fieldState.error?.message}
        onChange={field.onChange}
        {...group}
      />
    </ScrollTarget>
  );
}

export function FormMultiChipGroup<Values extends FieldValues>({
  control,
  name,
  ...group
}: ControlProps<Values, string[]> & ChoiceProps<ChipOption<string>>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <ScrollTarget fieldRef={field.ref}>
      <MultiChipGroup
        values={field.value}
        error={fieldState.error?.message}
        onChange={field.onChange}
        {...group}
      />
    </ScrollTarget>
  );
}

export interface DescribedOption {
  value: string | null;
  title: string;
  subtitle?: string;
  icon?: IconName;
}

/** For a few options that each need an explanation. */
export function FormOptionList<Values extends FieldValues>({
  control,
  name,
  options,
  ...fieldText
}: ControlProps<Values, string | null> & ChoiceProps<DescribedOption>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <ScrollTarget fieldRef={field.ref}>
      <Field error={fieldState.error?.message} {...fieldText}>
        <RowCard role="radiogroup" aria-label={fieldText.label}>
          {options.map(({ value, ...row }) => (
            <OptionRow
              key={value}
              isSelected={value === field.value}
              onPress={() => field.onChange(value)}
              {...row}
            />
          ))}
        </RowCard>
      </Field>
    </ScrollTarget>
  );
}

export function FormSwitchRow<Values extends FieldValues>({
  control,
  name,
  ...row
}: ControlProps<Values, boolean> & Omit<DescribedOption, 'value'>) {
  const { field } = useController({ control, name });
  return <SwitchRow value={field.value} onChange={field.onChange} {...row} />;
}
