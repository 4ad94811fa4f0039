import {
  findLayoutProblem,
  listColumnNames,
  type ImportColumn,
  type Region,
  type TableLayout,
} from '@spanwise/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, RowCard, Section } from '../../../../shared/components';
import { needsReview, replaceColumn } from '../../utils/importColumns';
import { ColumnRow } from './ColumnRow';
import { ColumnSheet } from './ColumnSheet';

function ColumnNotices({
  layout,
  onReview,
}: {
  layout: TableLayout;
  onReview: (index: number) => void;
}) {
  const { t } = useTranslation('structureImport', { keyPrefix: 'columns' });
  const problem = findLayoutProblem(layout);
  const reviewIndex = layout.columns.findIndex(needsReview);
  const otherLimitNames = listColumnNames(layout, 'otherLimit').map(name => `“${name}”`);
  return (
    <>
      {problem !== null && <Notice tone="danger" message={problem} />}
      {reviewIndex !== -1 && (
        <Notice
          tone="caution"
          message={t(layout.columns[reviewIndex].role === 'unclear' ? 'unclear' : 'noUnit', {
            name: layout.samples[reviewIndex].name,
          })}
          action={{ label: t('review'), onPress: () => onReview(reviewIndex) }}
        />
      )}
      {otherLimitNames.length > 0 && (
        <Notice tone="caution" message={t('otherLimit', { names: otherLimitNames.join(', ') })} />
      )}
    </>
  );
}

interface ColumnSectionProps {
  layout: TableLayout;
  region: Region;
  onChange: (layout: TableLayout) => void;
}

export function ColumnSection({ layout, region, onChange }: ColumnSectionProps) {
  const { t } = useTranslation('structureImport', { keyPrefix: 'columns' });
  const { columns, samples } = layout;
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const [showsIgnored, setShowsIgnored] = useState(findLayoutProblem(layout) !== null);
  const shownIndexes = [...columns.keys()].filter(
    index => showsIgnored || columns[index].role !== 'ignored',
  );
  const hiddenCount = columns.length - shownIndexes.length;

  function applyColumn(index: number, column: ImportColumn): void {
    setEditedIndex(null);
    onChange({ ...layout, columns: replaceColumn(columns, index, column) });
  }

  return (
    <Section title={t('title')} description={t('description')} gap="sm">
      <ColumnNotices layout={layout} onReview={setEditedIndex} />
      <RowCard>
        {shownIndexes.map(index => (
          <ColumnRow
            key={index}
            sample={samples[index]}
            column={columns[index]}
            onPress={() => setEditedIndex(index)}
          />
        ))}
        {hiddenCount > 0 && (
          <Button
            variant="plain"
            label={t('showIgnored', { count: hiddenCount })}
            onPress={() => setShowsIgnored(true)}
          />
        )}
      </RowCard>
      {editedIndex !== null && (
        <ColumnSheet
          sample={samples[editedIndex]}
          initialColumn={columns[editedIndex]}
          region={region}
          onApply={column => applyColumn(editedIndex, column)}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </Section>
  );
}
