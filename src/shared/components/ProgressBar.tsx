import styled from 'styled-components/native';
import { radii, themeColor, type Tone } from '../constants/theme';

interface ProgressBarProps {
  accessibilityLabel: string;
  /** From 0 to 1. */
  fraction: number;
  tone?: Tone;
}

export function ProgressBar({ accessibilityLabel, fraction, tone = 'accent' }: ProgressBarProps) {
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <Track
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <Bar $tone={tone} style={{ width: `${percent}%` }} />
    </Track>
  );
}

const Track = styled.View`
  height: 6px;
  overflow: hidden;
  border-radius: ${radii.pill}px;
  background-color: ${themeColor('border')};
`;

const Bar = styled.View<{ $tone: Tone }>`
  height: 100%;
  border-radius: ${radii.pill}px;
  background-color: ${({ theme, $tone }) => theme.colors[$tone]};
`;
