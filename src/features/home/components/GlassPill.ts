import styled, { css } from 'styled-components/native';
import { Touchable } from '../../../shared/components';
import { radii, sizes, spacing, themeColor } from '../../../shared/constants/theme';

const pillCss = css`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.sm}px;
  min-height: ${sizes.drivingTouchTarget}px;
  padding: ${spacing.xs}px ${spacing.sm}px;
  border: 1.5px solid ${themeColor('accent')};
  border-radius: ${radii.pill}px;
  background-color: ${themeColor('page')};
`;

export const GlassPill = styled(Touchable)`
  ${pillCss}
`;

export const StaticGlassPill = styled.View`
  ${pillCss}
`;
