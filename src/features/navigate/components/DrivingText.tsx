import type { ComponentProps } from 'react';
import styled from 'styled-components/native';
import { Text } from '../../../shared/components';
import { fonts, MAX_OVERLAY_FONT_SCALE, type ColorRole } from '../../../shared/constants/theme';
import type { GuidanceState } from '../guidance/state';
import { useDistanceText } from '../hooks/useTrip';

const UNIT_SIZE_RATIO = 0.6;

export function DrivingText(props: ComponentProps<typeof Text>) {
  return <Text maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE} {...props} />;
}

/** A number that is read at a glance. Its digits have equal widths, so that it does not jitter. */
export const Figure = styled.Text.attrs({ allowFontScaling: false })<{
  $size: number;
  $color?: ColorRole;
}>`
  flex-shrink: 0;
  color: ${({ theme, $color = 'text' }) => theme.colors[$color]};
  font-family: ${fonts.extraBold};
  font-size: ${({ $size }) => $size}px;
  line-height: ${({ $size }) => Math.round($size * 1.15)}px;
  font-variant: tabular-nums;
`;

const Unit = styled.Text<{ $size: number }>`
  font-size: ${({ $size }) => Math.round($size * UNIT_SIZE_RATIO)}px;
`;

interface DistanceFigureProps {
  selectDistanceM: (guidance: GuidanceState) => number;
  size: number;
  color?: ColorRole;
  /** Shown instead of a distance that rounds to zero. */
  zeroLabel?: string;
}

/** Subscribes to the distance itself, so that a fix does not render the card around it. */
export function DistanceFigure({ selectDistanceM, size, color, zeroLabel }: DistanceFigureProps) {
  const [amount, unit] = useDistanceText(selectDistanceM).split(' ');
  if (zeroLabel && amount === '0') {
    return (
      <Figure $size={size} $color={color}>
        {zeroLabel}
      </Figure>
    );
  }
  return (
    <Figure $size={size} $color={color}>
      {amount}
      <Unit $size={size}> {unit}</Unit>
    </Figure>
  );
}
