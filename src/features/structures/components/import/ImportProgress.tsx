import { Column, ProgressBar, Row, Text } from '../../../../shared/components';

export function ImportProgress({ label, fraction }: { label: string; fraction: number }) {
  return (
    <Column>
      <Row $justify="space-between">
        <Text variant="captionStrong" aria-live="polite">
          {label}
        </Text>
        <Text variant="caption" color="secondary" aria-hidden>
          {Math.round(fraction * 100)}%
        </Text>
      </Row>
      <ProgressBar accessibilityLabel={label} fraction={fraction} />
    </Column>
  );
}
