import type { PropsWithChildren } from 'react';
import styled from 'styled-components/native';
import type { SpacingName } from '../constants/theme';
import { Column } from './layout';
import { Text } from './Text';

interface SectionProps extends PropsWithChildren {
  title: string;
  description?: string;
  /** Between the children. Defaults to `md`. */
  gap?: SpacingName;
}

export function Section({ title, description, gap = 'md', children }: SectionProps) {
  return (
    <Column>
      <SectionTitle role="heading" variant="label" color="accent">
        {title}
      </SectionTitle>
      {description ? (
        <Text variant="caption" color="secondary">
          {description}
        </Text>
      ) : null}
      <Column $gap={gap}>{children}</Column>
    </Column>
  );
}

const SectionTitle = styled(Text)`
  letter-spacing: 1px;
  text-transform: uppercase;
`;
