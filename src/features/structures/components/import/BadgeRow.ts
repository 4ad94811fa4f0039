import styled from 'styled-components/native';
import { Row } from '../../../../shared/components';
import { spacing } from '../../../../shared/constants/theme';

export const BadgeRow = styled(Row)`
  margin-top: ${spacing.xs}px;
`;
