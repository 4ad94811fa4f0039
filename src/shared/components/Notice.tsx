import type { PropsWithChildren } from 'react';
import styled from 'styled-components/native';
import { spacing, toTint, type Tone } from '../constants/theme';
import { Button, type ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './layout';
import { Text } from './Text';

export const TONE_ICONS: Record<Tone, IconName> = {
  accent: 'information-outline',
  secondary: 'information-outline',
  good: 'check-circle-outline',
  caution: 'alert-outline',
  danger: 'alert-circle-outline',
};

interface NoticeProps extends PropsWithChildren {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  action?: ButtonAction;
}

/** An inline message. Its background is translucent, so over a map put it in a panel or sheet. */
export function Notice({ tone = 'accent', icon, title, message, action, children }: NoticeProps) {
  return (
    <Container role={tone === 'danger' ? 'alert' : undefined} aria-live="polite" $tone={tone}>
      <Row $align="flex-start">
        <Icon name={icon ?? TONE_ICONS[tone]} color={tone} size={20} />
        <Column $fill $gap="xs">
          {title ? <Text variant="captionStrong">{title}</Text> : null}
          {message ? <Text variant="caption">{message}</Text> : null}
          {children}
        </Column>
      </Row>
      {action && <Button variant="secondary" {...action} />}
    </Container>
  );
}

const Container = styled(Column)<{ $tone: Tone }>`
  padding: ${spacing.sm + spacing.xs}px;
  border-radius: ${({ theme }) => theme.cardRadius}px;
  background-color: ${({ theme, $tone }) => toTint(theme.colors[$tone])};
`;
