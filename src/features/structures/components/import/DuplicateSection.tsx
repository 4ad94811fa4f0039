import type { PlannedDuplicate } from '@spanwise/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Button, ListRow, OptionRow, Section } from '../../../../shared/components';
import { SearchableRows } from '../../../../shared/search/SearchableRows';
import { useSettings } from '../../../../store/hooks';
import type { MergeSelection } from '../../hooks/useMergeSelection';
import { formatDuplicateDistance } from '../../utils/structureText';
import { StructureChanges } from '../StructureChanges';
import { BadgeRow } from './BadgeRow';

function getDuplicateText({ row, fields, before }: PlannedDuplicate): string {
  return `${row} ${fields.name} ${before.name}`;
}

function DuplicateRow({
  duplicate,
  selection,
}: {
  duplicate: PlannedDuplicate;
  selection: MergeSelection;
}) {
  const { t } = useTranslation('structureImport');
  const { row, fields, target, before, after } = duplicate;
  const title = t('rowTitle', { row, name: fields.name });
  const subtitle =
    target.stored || target.row === null
      ? t('duplicates.ofStored', { name: before.name })
      : t('duplicates.ofRow', { name: before.name, row: target.row });

  if (duplicate.changedFields.length === 0) {
    return (
      <ListRow title={title} subtitle={subtitle}>
        <BadgeRow $wrap>
          <Badge tone="secondary" icon="check" label={t('duplicates.covered')} />
        </BadgeRow>
      </ListRow>
    );
  }
  return (
    <OptionRow
      role="checkbox"
      title={title}
      subtitle={subtitle}
      isSelected={selection.selectedRows.has(row)}
      onPress={() => selection.toggleRow(row)}
    >
      <StructureChanges before={before} after={after} />
      {duplicate.isStricter && (
        <BadgeRow $wrap>
          <Badge tone="caution" icon="alert-outline" label={t('duplicates.stricter')} />
        </BadgeRow>
      )}
    </OptionRow>
  );
}

interface DuplicateSectionProps {
  duplicates: readonly PlannedDuplicate[];
  selection: MergeSelection;
}

/** Duplicates that a merge would change something for come first. */
export function DuplicateSection({ duplicates, selection }: DuplicateSectionProps) {
  const { t } = useTranslation('structureImport', { keyPrefix: 'duplicates' });
  const units = useSettings(settings => settings.units);
  const { mergeable, isAllSelected } = selection;
  const sortedDuplicates = useMemo(
    () => [...mergeable, ...duplicates.filter(duplicate => duplicate.changedFields.length === 0)],
    [mergeable, duplicates],
  );
  if (duplicates.length === 0) {
    return null;
  }
  return (
    <Section
      title={t('title')}
      description={t('description', { distance: formatDuplicateDistance(units) })}
      gap="sm"
    >
      {mergeable.length > 1 && (
        <Button
          variant="secondary"
          icon={isAllSelected ? 'checkbox-multiple-blank-outline' : 'checkbox-multiple-marked'}
          label={t(isAllSelected ? 'mergeNone' : 'mergeAll')}
          onPress={() => selection.selectAll(!isAllSelected)}
        />
      )}
      <SearchableRows
        items={sortedDuplicates}
        getText={getDuplicateText}
        searchLabel={t('search')}
        renderItem={duplicate => (
          <DuplicateRow
            key={`${duplicate.row} ${duplicate.fields.kind}`}
            duplicate={duplicate}
            selection={selection}
          />
        )}
      />
    </Section>
  );
}
