import styled from 'styled-components/native';
import { spacing, type ColorRole } from '../constants/theme';
import { Field, fieldBoxCss, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { Column } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SelectFieldProps extends FieldProps {
  /** Null shows `placeholder`. */
  value: string | null;
  placeholder?: string;
  icon?: IconName;
  onPress: () => void;
}

/** Looks like a text field and opens a picker. Its accessible name is "label: value". */
export function SelectField({
  value,
  placeholder = '',
  icon = 'chevron-down',
  onPress,
  ...field
}: SelectFieldProps) {
  const text = value ?? placeholder;
  return (
    <Field {...field}>
      <Box
        accessibilityLabel={`${field.label}: ${text}`}
        onPress={() => onPress()}
        $borderColor={field.error ? 'danger' : 'controlBorder'}
      >
        <Column $fill>
          <Text color={value === null ? 'placeholder' : 'text'} numberOfLines={2}>
            {text}
          </Text>
        </Column>
        <Icon name={icon} color="secondary" size={20} />
      </Box>
    </Field>
  );
}

const Box = styled(Touchable)<{ $borderColor: ColorRole }>`
  ${fieldBoxCss}
  padding-top: ${spacing.xs}px;
  padding-bottom: ${spacing.xs}px;
`;
