import type { PropsWithChildren, ReactNode } from 'react';
import { Switch } from 'react-native';
import styled, { css, useTheme } from 'styled-components/native';
import { sizes, spacing, type Tone } from '../constants/theme';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { Icon, IconDisc, type IconName } from './Icon';
import { Column, Row } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** `children` are shown below `subtitle`. */
interface RowContentProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** Decorative, so it gives its width to large text. */
  icon?: IconName;
  /** Colors `icon`. */
  tone?: Tone;
  /** Shown instead of `icon`. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** For a pressable row whose `children` carry meaning. Defaults to `subtitle`. */
  accessibilityHint?: string;
}

function RowContent({ title, subtitle, icon, tone, leading, trailing, children }: RowContentProps) {
  const hasLargeText = useHasLargeText();
  return (
    <>
      {leading ?? (icon && !hasLargeText && <IconDisc name={icon} tone={tone} />)}
      <Column $fill $gap="none">
        <Text variant="bodyStrong">{title}</Text>
        {subtitle ? (
          <Text variant="caption" color="secondary">
            {subtitle}
          </Text>
        ) : null}
        {children}
      </Column>
      {trailing}
    </>
  );
}

/** A row that is not itself pressable. `trailing` may hold a control. */
export function ListRow(props: RowContentProps) {
  return (
    <StaticRow>
      <RowContent {...props} />
    </StaticRow>
  );
}

/** A row that opens something. Its accessible name is `title`. */
export function MenuRow({ onPress, ...content }: RowContentProps & { onPress: () => void }) {
  return (
    <PressableRow
      accessibilityLabel={content.title}
      accessibilityHint={content.accessibilityHint ?? content.subtitle}
      onPress={() => onPress()}
    >
      <RowContent {...content} />
      <Icon name="chevron-right" color="secondary" />
    </PressableRow>
  );
}

const OPTION_ICONS = {
  radio: { selected: 'radiobox-marked', unselected: 'radiobox-blank' },
  checkbox: { selected: 'checkbox-marked', unselected: 'checkbox-blank-outline' },
} as const;

interface OptionRowProps extends RowContentProps {
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

/** One choice in a list. */
export function OptionRow({
  role = 'radio',
  isSelected,
  isDisabled = false,
  onPress,
  ...content
}: OptionRowProps) {
  return (
    <PressableRow
      role={role}
      accessibilityLabel={content.title}
      accessibilityHint={content.accessibilityHint ?? content.subtitle}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
    >
      <RowContent {...content} />
      {!isDisabled && (
        <Icon
          name={OPTION_ICONS[role][isSelected ? 'selected' : 'unselected']}
          color={isSelected ? 'accent' : 'secondary'}
        />
      )}
    </PressableRow>
  );
}

interface SwitchRowProps extends Omit<RowContentProps, 'trailing'> {
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the control, so the switch inside it is hidden from touches and screen readers. */
export function SwitchRow({ value, onChange, isDisabled = false, ...content }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <PressableRow
      role="switch"
      accessibilityLabel={content.title}
      accessibilityHint={content.accessibilityHint ?? content.subtitle}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
    >
      <RowContent {...content} />
      <Inert aria-hidden>
        <Switch
          value={value}
          disabled={isDisabled}
          thumbColor={colors.text}
          trackColor={{ false: colors.controlBorder, true: colors.accentFill }}
          ios_backgroundColor={colors.controlBorder}
        />
      </Inert>
    </PressableRow>
  );
}

/** A read-only label and value. */
export function DetailRow({ label, value }: { label: string; value: string }) {
  return (
    <DetailContainer $gap="md" $justify="space-between" $align="flex-start">
      <Text color="secondary">{label}</Text>
      <Text variant="bodyStrong" align="right">
        {value}
      </Text>
    </DetailContainer>
  );
}

const rowCss = css`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.sm + spacing.xs}px;
  min-height: ${sizes.drivingTouchTarget}px;
  padding: ${spacing.sm}px 0px;
`;

const StaticRow = styled.View`
  ${rowCss}
`;

const PressableRow = styled(Touchable)`
  ${rowCss}
`;

const Inert = styled.View`
  pointer-events: none;
`;

const DetailContainer = styled(Row)`
  padding: ${spacing.sm}px 0px;
`;
