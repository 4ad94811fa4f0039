import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { BottomSheet, OptionRow, SelectField } from '../components';
import { SearchableRows } from '../search/SearchableRows';
import type { DescribedOption } from './choiceFields';
import type { ControlProps } from './fieldProps';
import { ScrollTarget } from './ScrollTarget';

interface FormSelectFieldProps<Values extends FieldValues> extends ControlProps<
  Values,
  string | null
> {
  label: string;
  placeholder?: string;
  hint?: string;
  options: readonly DescribedOption[];
}

function getOptionText(option: DescribedOption): string {
  return option.title;
}

/** Selects one of many options in a searchable sheet. */
export function FormSelectField<Values extends FieldValues>({
  control,
  name,
  options,
  ...fieldText
}: FormSelectFieldProps<Values>) {
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function selectValue(value: string | null): void {
    setIsOpen(false);
    field.onChange(value);
  }

  return (
    <ScrollTarget fieldRef={field.ref}>
      <SelectField
        value={options.find(option => option.value === field.value)?.title ?? null}
        error={fieldState.error?.message}
        onPress={openSheet}
        {...fieldText}
      />
      <BottomSheet isVisible={isOpen} title={fieldText.label} onClose={() => setIsOpen(false)}>
        <SearchableRows
          items={options}
          getText={getOptionText}
          renderItem={({ value, ...row }) => (
            <OptionRow
              key={value}
              isSelected={value === field.value}
              onPress={() => selectValue(value)}
              {...row}
            />
          )}
        />
      </BottomSheet>
    </ScrollTarget>
  );
}
