import { formatNumber } from '@spanwise/core';
import { useTranslation } from 'react-i18next';
import { Card, FigureRow, Text } from '../../../../shared/components';

const TOTALS = [
  { name: 'added', color: 'good' },
  { name: 'updated', color: 'accent' },
  { name: 'duplicates', color: 'caution' },
  { name: 'rejected', color: 'danger' },
] as const;

type ImportTotalsProps = Record<(typeof TOTALS)[number]['name'] | 'unchanged', number>;

export function ImportTotals(counts: ImportTotalsProps) {
  const { t } = useTranslation('structureImport');
  const figures = TOTALS.map(({ name, color }) => ({
    label: t(`totals.${name}`),
    value: formatNumber(counts[name]),
    color: counts[name] > 0 ? color : ('secondary' as const),
  }));
  return (
    <Card>
      <FigureRow figures={figures} />
      {counts.unchanged > 0 && (
        <Text variant="caption" color="secondary">
          {t('unchanged', { count: counts.unchanged })}
        </Text>
      )}
    </Card>
  );
}
