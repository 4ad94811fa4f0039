import { CodeField, Cursor, useClearByFocusCell } from 'react-native-confirmation-code-field';
import styled from 'styled-components/native';
import { Field, Text, type FieldProps } from '../../../shared/components';
import { radii, spacing, themeColor, type ColorRole } from '../../../shared/constants/theme';

export const CODE_LENGTH = 6;

const rootStyle = { gap: spacing.sm };

interface CodeInputProps extends FieldProps {
  value: string;
  onChange: (code: string) => void;
}

export function CodeInput({ value, onChange, ...field }: CodeInputProps) {
  const [pressProps, getCellOnLayoutHandler] = useClearByFocusCell({ value, setValue: onChange });
  const restingBorderColor = field.error ? 'danger' : 'controlBorder';

  /** Digits that are entered after a complete code start a new one. */
  function changeText(text: string) {
    const digits = text.replace(/\D/g, '');
    const startIndex =
      value.length === CODE_LENGTH && digits.length > CODE_LENGTH ? CODE_LENGTH : 0;
    onChange(digits.slice(startIndex, startIndex + CODE_LENGTH));
  }

  return (
    <Field {...field}>
      <CodeField
        {...pressProps}
        aria-label={field.label}
        value={value}
        // A pasted code can contain spaces, so the length is limited after they are removed.
        maxLength={undefined}
        onChangeText={changeText}
        cellCount={CODE_LENGTH}
        rootStyle={rootStyle}
        autoFocus
        keyboardType="number-pad"
        keyboardAppearance="dark"
        autoComplete="one-time-code"
        renderCell={({ index, symbol, isFocused }) => (
          <Cell
            key={index}
            aria-hidden
            onLayout={getCellOnLayoutHandler(index)}
            $borderColor={isFocused ? 'accent' : restingBorderColor}
          >
            <Text variant="title">{symbol || (isFocused && <Cursor />)}</Text>
          </Cell>
        )}
      />
    </Field>
  );
}

const Cell = styled.View<{ $borderColor: ColorRole }>`
  flex: 1;
  min-height: 60px;
  align-items: center;
  justify-content: center;
  border: 1.5px solid ${({ theme, $borderColor }) => theme.colors[$borderColor]};
  border-radius: ${radii.card}px;
  background-color: ${themeColor('surface')};
`;
