import type { PropsWithChildren } from 'react';
import { css } from 'styled-components/native';
import { radii, sizes, spacing, themeColor, type ColorRole } from '../constants/theme';
import { keepUnitsTogether } from '../wording';
import { Icon } from './Icon';
import { Column, Row } from './layout';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** Replaced by `error` while there is one. */
  hint?: string;
  error?: string;
}

/** A label above any control, and its hint or error below. */
export function Field({ label, hint, error, children }: PropsWithChildren<FieldProps>) {
  return (
    <Column $gap="xs">
      <Text variant="captionStrong" color="secondary">
        {label}
      </Text>
      {children}
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <Text variant="caption" color="secondary">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

export function FieldError({ message }: { message: string }) {
  return (
    <Row $gap="xs" $align="flex-start">
      <Icon name="alert-circle-outline" color="danger" size={18} />
      <Text role="alert" aria-live="polite" variant="caption" color="danger">
        {keepUnitsTogether(message)}
      </Text>
    </Row>
  );
}

export const fieldBoxCss = css<{ $borderColor: ColorRole }>`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.sm}px;
  min-height: ${sizes.touchTarget}px;
  padding: 0px ${spacing.sm + spacing.xs}px;
  border: 1px solid ${({ theme, $borderColor }) => theme.colors[$borderColor]};
  border-radius: ${radii.field}px;
  background-color: ${themeColor('surface')};
`;
