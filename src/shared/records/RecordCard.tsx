import type { PropsWithChildren, ReactNode } from 'react';
import styled from 'styled-components/native';
import { Column, Icon, PressableCard, Row, Text } from '../components';
import { spacing } from '../constants/theme';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { keepUnitsTogether } from '../wording';

interface RecordCardProps extends PropsWithChildren {
  title: string;
  subtitle: string;
  /** Decorative, so it gives its width to large text. */
  leading: ReactNode;
  onPress: () => void;
}

/** A record in a list. `children` are its badges. */
export function RecordCard({ title, subtitle, leading, onPress, children }: RecordCardProps) {
  const hasLargeText = useHasLargeText();
  return (
    <PressableCard accessibilityLabel={title} accessibilityHint={subtitle} onPress={onPress}>
      <Content>
        {!hasLargeText && leading}
        <Column $fill $gap="xs">
          <Column $gap="none">
            <Text variant="bodyStrong" numberOfLines={2}>
              {title}
            </Text>
            <Text variant="caption" color="secondary" numberOfLines={3}>
              {keepUnitsTogether(subtitle)}
            </Text>
          </Column>
          <Row $wrap $gap="xs" $align="flex-start">
            {children}
          </Row>
        </Column>
        <Icon name="chevron-right" color="secondary" />
      </Content>
    </PressableCard>
  );
}

const Content = styled(Row)`
  gap: ${spacing.sm + spacing.xs}px;
  margin-right: -${spacing.sm}px;
`;
