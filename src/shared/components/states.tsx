import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { spacing, type Tone } from '../constants/theme';
import { Button, type ButtonAction } from './Button';
import { IconDisc, type IconName } from './Icon';
import { Column } from './layout';
import { Text } from './Text';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  tone?: Tone;
  title: string;
  /** Says what to do next. */
  message?: string;
  action?: ButtonAction;
}

export function EmptyState({ icon, tone, title, message, action, children }: EmptyStateProps) {
  return (
    <Centered>
      <IconDisc name={icon} tone={tone} size={72} />
      <Column>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="secondary" align="center">
            {message}
          </Text>
        ) : null}
      </Column>
      {action && <Button {...action} />}
      {children}
    </Centered>
  );
}

export function LoadingState({ message }: { message?: string }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Centered aria-live="polite">
      <ActivityIndicator size="large" color={colors.accent} />
      <Text color="secondary" align="center">
        {message ?? t('loading')}
      </Text>
    </Centered>
  );
}

interface ErrorStateProps {
  title?: string;
  message: string;
  onRetry?: () => void;
}

export function ErrorState({ title, message, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={title ?? t('errorTitle')}
      message={message}
      action={onRetry && { label: t('retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}

const Centered = styled.View`
  flex-grow: 1;
  align-items: center;
  justify-content: center;
  gap: ${spacing.md}px;
  padding: ${spacing.lg}px;
`;
