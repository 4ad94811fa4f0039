import { formatNumber } from '@spanwise/core';
import { useTranslation } from 'react-i18next';
import { Card, Column, Row, Text } from '../../../../shared/components';

const TOTALS = [
  { name: 'added', color: 'good' },
  { name: 'updated', color: 'accent' },
  { name: 'duplicates', color: 'caution' },
  { name: 'rejected', color: 'danger' },
] as const;

export function ImportTotals(counts: Record<(typeof TOTALS)[number]['name'], number>) {
  const { t } = useTranslation('structureImport', { keyPrefix: 'totals' });
  return (
    <Card>
      <Row $wrap $justify="space-between">
        {TOTALS.map(({ name, color }) => (
          <Column
            key={name}
            $gap="none"
            $align="center"
            accessible
            aria-label={`${t(name)}: ${counts[name]}`}
          >
            <Text variant="title" color={counts[name] > 0 ? color : 'secondary'}>
              {formatNumber(counts[name])}
            </Text>
            <Text variant="label" color="secondary">
              {t(name)}
            </Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}
