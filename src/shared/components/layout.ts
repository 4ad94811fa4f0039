import styled from 'styled-components/native';
import { sizes, spacing, themeColor, type SpacingName } from '../constants/theme';

interface FlexProps {
  /** Defaults to `sm`. */
  $gap?: SpacingName;
  $align?: 'flex-start' | 'center' | 'flex-end' | 'stretch' | 'baseline';
  $justify?: 'flex-start' | 'center' | 'flex-end' | 'space-between';
  /** Takes the parent's remaining space. */
  $fill?: boolean;
}

export const Column = styled.View<FlexProps>`
  gap: ${({ $gap = 'sm' }) => spacing[$gap]}px;
  align-items: ${({ $align = 'stretch' }) => $align};
  justify-content: ${({ $justify = 'flex-start' }) => $justify};
  ${({ $fill }) => ($fill ? 'flex: 1;' : '')}
`;

export const Row = styled(Column)<{ $wrap?: boolean }>`
  flex-direction: row;
  flex-wrap: ${({ $wrap }) => ($wrap ? 'wrap' : 'nowrap')};
  align-items: ${({ $align = 'center' }) => $align};
`;

/** Full width on a phone, and one centered column on a tablet. */
export const ContentColumn = styled(Column)`
  width: 100%;
  max-width: ${sizes.maxContentWidth}px;
  align-self: center;
`;

export const Divider = styled.View`
  height: 1px;
  background-color: ${themeColor('border')};
`;
