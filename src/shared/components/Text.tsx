import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTheme } from 'styled-components/native';
import { textStyles, type ColorRole, type TextVariant } from '../constants/theme';

/** The system's text size setting enlarges text up to twice, and never beyond this size. */
const MAX_SCALED_FONT_SIZE = 40;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorRole;
  align?: 'left' | 'center' | 'right';
}

export function Text({ variant = 'body', color = 'text', align, style, ...rest }: TextProps) {
  const { colors } = useTheme();
  const textStyle = textStyles[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(2, MAX_SCALED_FONT_SIZE / textStyle.fontSize)}
      style={[textStyle, shrinkStyle, { color: colors[color], textAlign: align }, style]}
      {...rest}
    />
  );
}

/** Makes text in a row wrap instead of overflowing. */
const shrinkStyle = { flexShrink: 1 };
