import styled from 'styled-components/native';
import { radii, spacing, toTint, type Tone } from '../constants/theme';
import { Icon, type IconName } from './Icon';
import { Row } from './layout';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** Put badges in a `Row`: a `Column` stretches them. */
export function Badge({ label, tone = 'accent', icon }: BadgeProps) {
  return (
    <Container $gap="xs" $tone={tone}>
      {icon && <Icon name={icon} color={tone} size={14} />}
      <Text variant="label" color={tone}>
        {label}
      </Text>
    </Container>
  );
}

const Container = styled(Row)<{ $tone: Tone }>`
  max-width: 100%;
  padding: ${spacing.xs}px ${spacing.sm}px;
  border-radius: ${radii.field}px;
  background-color: ${({ theme, $tone }) => toTint(theme.colors[$tone])};
`;
