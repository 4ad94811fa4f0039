import type { ColorRole } from '../constants/theme';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { Column, Row } from './layout';
import { Text } from './Text';

interface FigureRowProps {
  figures: readonly { label: string; value: string; color?: ColorRole }[];
  variant?: 'title' | 'heading';
}

const halfWidthStyle = { minWidth: '48%' } as const;

/** Key figures under their labels: in one row, or in two columns when the text is large. */
export function FigureRow({ figures, variant = 'title' }: FigureRowProps) {
  const hasLargeText = useHasLargeText();
  return (
    <Row $wrap $justify="space-between" $align="flex-start">
      {figures.map(({ label, value, color }) => (
        <Column
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          $gap="none"
          style={hasLargeText && halfWidthStyle}
        >
          <Text variant="label" color="secondary">
            {label}
          </Text>
          <Text variant={variant} color={color}>
            {value}
          </Text>
        </Column>
      ))}
    </Row>
  );
}
