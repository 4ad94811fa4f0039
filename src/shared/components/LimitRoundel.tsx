import styled from 'styled-components/native';
import { fonts, radii, signColors, textStyles } from '../constants/theme';

export const ROUNDEL_SIZE = 52;
const MIN_FONT_SIZE = textStyles.label.fontSize;

interface LimitRoundelProps {
  /** Such as "4.3" or "80". */
  figure: string;
  /** Shown below the figure, such as "m". */
  unit?: string;
  accessibilityLabel: string;
  size?: number;
}

/** A limit drawn as a road sign. Like a real sign, it ignores the system's text size. */
export function LimitRoundel({
  figure,
  unit,
  accessibilityLabel,
  size = ROUNDEL_SIZE,
}: LimitRoundelProps) {
  const heightBound = size * (unit ? 0.32 : 0.44);
  const widthBound = (size * 1.1) / figure.length;
  const figureSize = Math.max(MIN_FONT_SIZE, Math.min(heightBound, widthBound));
  return (
    <Disc accessible role="img" aria-label={accessibilityLabel} $size={size}>
      <SignText allowFontScaling={false} $fontSize={figureSize}>
        {figure}
      </SignText>
      {unit ? (
        <SignText allowFontScaling={false} $fontSize={Math.max(MIN_FONT_SIZE, size * 0.17)}>
          {unit}
        </SignText>
      ) : null}
    </Disc>
  );
}

const Disc = styled.View<{ $size: number }>`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  align-items: center;
  justify-content: center;
  border: ${({ $size }) => Math.round($size * 0.085)}px solid ${signColors.ring};
  border-radius: ${radii.pill}px;
  background-color: ${signColors.disc};
`;

const SignText = styled.Text<{ $fontSize: number }>`
  color: ${signColors.figure};
  font-family: ${fonts.extraBold};
  font-size: ${({ $fontSize }) => Math.round($fontSize)}px;
  line-height: ${({ $fontSize }) => Math.round($fontSize * 1.1)}px;
`;
