import { formatNumber } from '@spanwise/core';
import { useTranslation } from 'react-i18next';
import { Card, Column, Row, Text } from '../../../../shared/components';

const TOTALS = [
  { name: 'added', color: 'good' },
  { name: 'updated', color: 'accent' },
  { name: 'duplicates', color: 'caution' },
  { name: 'rejected', color: 'danger' },
] as const;

type ImportTotalsProps = Record<(typeof TOTALS)[number]['name'] | 'unchanged', number>;

export function ImportTotals(counts: ImportTotalsProps) {
  const { t } = useTranslation('structureImport');
  return (
    <Card>
      <Row $wrap $justify="space-between">
        {TOTALS.map(({ name, color }) => (
          <Column
            key={name}
            $gap="none"
            $align="center"
            accessible
            aria-label={`${t(`totals.${name}`)}: ${counts[name]}`}
          >
            <Text variant="title" color={counts[name] > 0 ? color : 'secondary'}>
              {formatNumber(counts[name])}
            </Text>
            <Text variant="label" color="secondary">
              {t(`totals.${name}`)}
            </Text>
          </Column>
        ))}
      </Row>
      {counts.unchanged > 0 && (
        <Text variant="caption" color="secondary">
          {t('unchanged', { count: counts.unchanged })}
        </Text>
      )}
    </Card>
  );
}
