import styled from 'styled-components/native';
import { spacing } from '../constants/theme';
import { Field, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { Row } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  role?: 'button' | 'radio' | 'checkbox';
  icon?: IconName;
  isSelected?: boolean;
  isDisabled?: boolean;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  icon,
  isSelected = false,
  isDisabled = false,
}: ChipProps) {
  const shownIcon = isSelected ? 'check' : icon;
  return (
    <Container
      role={role}
      accessibilityLabel={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      $isSelected={isSelected}
    >
      {shownIcon && <Icon name={shownIcon} color={isSelected ? 'text' : 'secondary'} size={18} />}
      <Text variant="captionStrong" color={isSelected ? 'text' : 'secondary'}>
        {label}
      </Text>
    </Container>
  );
}

export interface ChipOption<Value> extends Pick<ChipProps, 'label' | 'icon' | 'isDisabled'> {
  value: Value;
}

interface ChipGroupProps<Value> extends FieldProps {
  options: readonly ChipOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** Selects one option. */
export function ChipGroup<Value>({ options, value, onChange, ...field }: ChipGroupProps<Value>) {
  return (
    <Field {...field}>
      <Row $wrap role="radiogroup" aria-label={field.label}>
        {options.map(({ value: optionValue, ...chip }) => (
          <Chip
            key={String(optionValue)}
            role="radio"
            isSelected={optionValue === value}
            onPress={() => onChange(optionValue)}
            {...chip}
          />
        ))}
      </Row>
    </Field>
  );
}

interface MultiChipGroupProps<Value> extends FieldProps {
  options: readonly ChipOption<Value>[];
  values: readonly Value[];
  onChange: (values: Value[]) => void;
}

/** Selects any number of options. */
export function MultiChipGroup<Value>({
  options,
  values,
  onChange,
  ...field
}: MultiChipGroupProps<Value>) {
  function toggleValue(toggled: Value) {
    onChange(
      values.includes(toggled) ? values.filter(value => value !== toggled) : [...values, toggled],
    );
  }
  return (
    <Field {...field}>
      <Row $wrap role="group" aria-label={field.label}>
        {options.map(({ value, ...chip }) => (
          <Chip
            key={String(value)}
            role="checkbox"
            isSelected={values.includes(value)}
            onPress={() => toggleValue(value)}
            {...chip}
          />
        ))}
      </Row>
    </Field>
  );
}

const Container = styled(Touchable)<{ $isSelected: boolean }>`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: ${spacing.xs}px;
  max-width: 100%;
  padding: ${spacing.xs}px ${spacing.sm + spacing.xs}px;
  border: 1px solid
    ${({ theme, $isSelected }) => theme.colors[$isSelected ? 'accentFill' : 'controlBorder']};
  border-radius: ${({ theme }) => theme.buttonRadius}px;
  background-color: ${({ theme, $isSelected }) => theme.colors[$isSelected ? 'selected' : 'surface']};
  opacity: ${({ disabled }) => (disabled ? 0.45 : 1)};
`;
