import type { PlannedAddition, PlannedUpdate, RejectedRow } from '@spanwise/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, ListRow, Section } from '../../../../shared/components';
import { SearchableRows } from '../../../../shared/search/SearchableRows';
import { formatStructureKind } from '../../../../shared/wording';
import { LimitSigns } from '../LimitSigns';
import { StructureBadges } from '../StructureBadges';
import { StructureChanges } from '../StructureChanges';
import { BadgeRow } from './BadgeRow';

function getRejectedText({ row, message }: RejectedRow): string {
  return `${row} ${message}`;
}

function getUpdateText({ row, before, after }: PlannedUpdate): string {
  return `${row} ${before.name} ${after.name} ${after.externalId}`;
}

function getAdditionText({ row, fields }: PlannedAddition): string {
  return `${row} ${fields.name} ${fields.externalId ?? ''}`;
}

export function RejectedSection({ rejected }: { rejected: readonly RejectedRow[] }) {
  const { t } = useTranslation('structureImport');
  if (rejected.length === 0) {
    return null;
  }
  return (
    <Section title={t('rejected.title')} description={t('rejected.description')}>
      <SearchableRows
        items={rejected}
        getText={getRejectedText}
        searchLabel={t('rejected.search')}
        renderItem={({ row, message }) => (
          <ListRow key={row} title={t('row', { row })} subtitle={message} />
        )}
      />
    </Section>
  );
}

/** Changes that may open a road come first. */
export function UpdateSection({ updates }: { updates: readonly PlannedUpdate[] }) {
  const { t } = useTranslation('structureImport');
  const sortedUpdates = useMemo(
    () => [
      ...updates.filter(update => update.isRelaxation),
      ...updates.filter(update => !update.isRelaxation),
    ],
    [updates],
  );
  if (updates.length === 0) {
    return null;
  }
  return (
    <Section title={t('updates.title')} description={t('updates.description')}>
      <SearchableRows
        items={sortedUpdates}
        getText={getUpdateText}
        searchLabel={t('updates.search')}
        renderItem={({ row, before, after, isRelaxation }) => (
          <ListRow key={`${row} ${after.kind}`} title={t('rowTitle', { row, name: before.name })}>
            <StructureChanges before={before} after={after} />
            {isRelaxation && (
              <BadgeRow $wrap>
                <Badge
                  tone="caution"
                  icon="lock-open-variant-outline"
                  label={t('updates.relaxation')}
                />
              </BadgeRow>
            )}
          </ListRow>
        )}
      />
    </Section>
  );
}

export function AdditionSection({ additions }: { additions: readonly PlannedAddition[] }) {
  const { t } = useTranslation('structureImport');
  if (additions.length === 0) {
    return null;
  }
  return (
    <Section title={t('additions.title')}>
      <SearchableRows
        items={additions}
        getText={getAdditionText}
        searchLabel={t('additions.search')}
        renderItem={({ row, fields }) => (
          <ListRow
            key={`${row} ${fields.kind}`}
            title={fields.name}
            subtitle={t('rowTitle', { row, name: formatStructureKind(fields.kind) })}
            trailing={<LimitSigns structure={fields} />}
          >
            <BadgeRow $wrap $gap="xs">
              <StructureBadges structure={fields} />
            </BadgeRow>
          </ListRow>
        )}
      />
    </Section>
  );
}
