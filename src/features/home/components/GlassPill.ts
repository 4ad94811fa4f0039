import styled from 'styled-components/native';
import { Touchable } from '../../../shared/components';
import { radii, sizes, spacing, themeColor } from '../../../shared/constants/theme';

export const GlassPill = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.sm}px;
  min-height: ${sizes.drivingTouchTarget}px;
  padding: ${spacing.xs}px ${spacing.sm}px;
  border: 1.5px solid ${themeColor('accent')};
  border-radius: ${radii.pill}px;
  background-color: ${themeColor('page')};
`;
