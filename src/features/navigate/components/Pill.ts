import styled from 'styled-components/native';
import { Row } from '../../../shared/components';
import { radii, spacing, type Tone } from '../../../shared/constants/theme';

export const PILL_HEIGHT = 40;

export const Pill = styled(Row)<{ $tone: Tone; $isFilled?: boolean; $canShrink?: boolean }>`
  flex-shrink: ${({ $canShrink }) => ($canShrink ? 1 : 0)};
  max-width: 100%;
  min-height: ${PILL_HEIGHT}px;
  padding: 0px ${spacing.sm + spacing.xs}px;
  border: 1.5px solid
    ${({ theme, $tone, $isFilled }) => theme.colors[$isFilled ? 'onBright' : $tone]};
  border-radius: ${radii.pill}px;
  background-color: ${({ theme, $tone, $isFilled }) => theme.colors[$isFilled ? $tone : 'page']};
`;
