import { useState, type Ref } from 'react';
import type { TextInput, TextInputProps } from 'react-native';
import styled from 'styled-components/native';
import { sizes, spacing, textStyles, themeColor, type ColorRole } from '../constants/theme';
import { Field, fieldBoxCss, type FieldProps } from './Field';
import { Text } from './Text';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  /** A unit shown after the text, such as "m". */
  suffix?: string;
}

export function TextField({
  label,
  hint,
  error,
  suffix,
  onFocus,
  onBlur,
  ...rest
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? 'accent' : 'controlBorder';
  return (
    <Field label={label} hint={hint} error={error}>
      <Box $borderColor={error ? 'danger' : validBorderColor}>
        <BareTextInput
          aria-label={label}
          textAlignVertical={rest.multiline ? 'top' : 'center'}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...rest}
        />
        {suffix ? <Text color="secondary">{suffix}</Text> : null}
      </Box>
    </Field>
  );
}

const Box = styled.View<{ $borderColor: ColorRole }>`
  ${fieldBoxCss}
`;

/** Has no outline of its own: the box around it shows the focus. */
export const BareTextInput = styled.TextInput.attrs(({ theme }) => ({
  placeholderTextColor: theme.colors.placeholder,
  selectionColor: theme.colors.accent,
  keyboardAppearance: 'dark' as const,
  maxFontSizeMultiplier: 2,
}))`
  flex: 1;
  min-width: 0px;
  min-height: ${({ multiline }) => (multiline ? 2 : 1) * sizes.touchTarget}px;
  padding: ${spacing.sm}px 0px;
  outline-width: 0px;
  outline-style: solid;
  color: ${themeColor('text')};
  font-family: ${textStyles.body.fontFamily};
  font-size: ${textStyles.body.fontSize}px;
`;
