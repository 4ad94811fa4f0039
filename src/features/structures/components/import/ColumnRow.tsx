import type { ColumnSample, ImportColumn } from '@spanwise/core';
import styled from 'styled-components/native';
import { Column, Icon, Text, Touchable } from '../../../../shared/components';
import { spacing, type Tone } from '../../../../shared/constants/theme';
import { describeColumn, formatSampleValues, needsReview } from '../../utils/importColumns';

interface ColumnRowProps {
  sample: ColumnSample;
  column: ImportColumn;
  onPress: () => void;
}

function getTone(column: ImportColumn): Tone {
  if (needsReview(column)) {
    return 'caution';
  }
  return column.role === 'ignored' ? 'secondary' : 'accent';
}

/** The file's header and first values on the left, and how they are read on the right. */
export function ColumnRow({ sample, column, onPress }: ColumnRowProps) {
  const description = describeColumn(column);
  return (
    <Container accessibilityLabel={`${sample.name}: ${description}`} onPress={onPress}>
      <Column $fill $gap="none">
        <Text variant="bodyStrong" numberOfLines={2}>
          {sample.name}
        </Text>
        <Text variant="caption" color="secondary" numberOfLines={1}>
          {formatSampleValues(sample)}
        </Text>
      </Column>
      <Description variant="captionStrong" color={getTone(column)} align="right">
        {description}
      </Description>
      <Icon name="chevron-down" color="secondary" size={20} />
    </Container>
  );
}

const Container = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.sm}px;
  padding: ${spacing.sm}px 0px;
`;

const Description = styled(Text)`
  max-width: 40%;
`;
