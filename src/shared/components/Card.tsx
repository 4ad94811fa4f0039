import styled, { css } from 'styled-components/native';
import { spacing, themeColor } from '../constants/theme';
import { Touchable } from './Touchable';

const cardCss = css`
  gap: ${spacing.sm}px;
  padding: ${spacing.md}px;
  border: 1px solid ${themeColor('border')};
  border-radius: ${({ theme }) => theme.cardRadius}px;
  background-color: ${themeColor('surface')};
`;

export const Card = styled.View`
  ${cardCss}
`;

export const PressableCard = styled(Touchable)`
  ${cardCss}
`;

/** Holds rows that bring their own vertical padding, such as `ListRow`, with `Divider`s between. */
export const RowCard = styled(Card)`
  gap: 0px;
  padding: ${spacing.xs}px ${spacing.md}px;
`;
