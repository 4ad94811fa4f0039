import { ActivityIndicator } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { sizes, spacing, toTint, type ColorRole, type Theme } from '../constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'plain';

const CONTENT_COLORS: Record<ButtonVariant, ColorRole> = {
  primary: 'onAccentFill',
  secondary: 'accent',
  danger: 'danger',
  plain: 'accent',
};

/** Beyond this scale, the label of a half-width button breaks inside a word. */
const MAX_FONT_SCALE = 1.5;

export interface ButtonAction {
  label: string;
  onPress: () => void;
  icon?: IconName;
}

interface ButtonProps extends ButtonAction {
  /** Use one `primary` a screen, `danger` to destroy something and `plain` for a minor action. */
  variant?: ButtonVariant;
  /** Needed only when `label` is ambiguous without its surroundings. */
  accessibilityLabel?: string;
  /** A smaller second line, such as a download's size. */
  detail?: string;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** For a map screen's main action, and for use while driving. */
  isLarge?: boolean;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  accessibilityLabel = label,
  detail,
  isLoading = false,
  isDisabled = false,
  isLarge = false,
}: ButtonProps) {
  const { colors } = useTheme();
  const color = CONTENT_COLORS[variant];
  return (
    <Container
      accessibilityLabel={accessibilityLabel}
      accessibilityHint={detail}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      $variant={variant}
      $isLarge={isLarge}
      $isDimmed={isDisabled}
    >
      {isLoading && <ActivityIndicator color={colors[color]} />}
      {!isLoading && icon && <Icon name={icon} color={color} size={isLarge ? 24 : 20} />}
      <Labels>
        <Text
          variant={isLarge ? 'heading' : 'bodyStrong'}
          color={color}
          align="center"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {label}
        </Text>
        {detail ? (
          <Text variant="label" color={color} align="center" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {detail}
          </Text>
        ) : null}
      </Labels>
    </Container>
  );
}

function getBackgroundColor({ colors }: Theme, variant: ButtonVariant): string {
  if (variant === 'primary') {
    return colors.accentFill;
  }
  return variant === 'plain' ? 'transparent' : toTint(colors[CONTENT_COLORS[variant]]);
}

const Labels = styled.View`
  flex-shrink: 1;
`;

const Container = styled(Touchable)<{
  $variant: ButtonVariant;
  $isLarge: boolean;
  $isDimmed: boolean;
}>`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: ${spacing.sm}px;
  ${({ $isLarge }) => ($isLarge ? `min-height: ${sizes.drivingTouchTarget}px;` : '')}
  padding: ${spacing.xs}px ${spacing.md}px;
  border-radius: ${({ theme }) => theme.buttonRadius}px;
  background-color: ${({ theme, $variant }) => getBackgroundColor(theme, $variant)};
  opacity: ${({ $isDimmed }) => ($isDimmed ? 0.45 : 1)};
`;
