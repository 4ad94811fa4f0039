import type { MapStructure, PermitCondition } from '@spanwise/core';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { i18n } from '../../../i18n';
import { IconButton, ListRow, Row, Text } from '../../../shared/components';
import { STRUCTURE_ICONS } from '../../../shared/constants/icons';
import { SearchableRows } from '../../../shared/search/SearchableRows';
import { formatCondition } from '../../../shared/wording';
import { useSettings } from '../../../store/hooks';
import type { FindStructure } from '../hooks/usePickedStructures';
import { describeStructure, getStructureText } from '../utils/describeStructure';

/** A map structure has no record until the permit that names it reaches the backend. */
export function getStructureName(structure: MapStructure | undefined): string {
  return structure?.name ?? i18n.t('permits:unknownStructure');
}

interface ExclusionRowsProps {
  structureIds: readonly string[];
  findStructure: FindStructure;
  /** Omit for a read-only list. */
  onRemove?: (structureId: string) => void;
}

export function ExclusionRows({ structureIds, findStructure, onRemove }: ExclusionRowsProps) {
  const { t } = useTranslation('permits');
  const units = useSettings(settings => settings.units);
  const getText = useCallback((id: string) => getStructureText(findStructure(id)), [findStructure]);

  function renderRow(id: string) {
    const structure = findStructure(id);
    const name = getStructureName(structure);
    return (
      <ListRow
        key={id}
        icon="cancel"
        tone="danger"
        title={name}
        subtitle={structure && describeStructure(structure, units)}
        trailing={
          onRemove && (
            <IconButton
              icon="close"
              accessibilityLabel={t('removeStructure', { name })}
              onPress={() => onRemove(id)}
            />
          )
        }
      />
    );
  }

  return (
    <SearchableRows
      items={structureIds}
      getText={getText}
      searchLabel={t('exclusions.search')}
      renderItem={renderRow}
    />
  );
}

interface ConditionRowsProps {
  conditions: readonly PermitCondition[];
  excludedIds: readonly string[];
  findStructure: FindStructure;
  /** Omit for a read-only list. */
  actions?: Record<'onEdit' | 'onRemove', (condition: PermitCondition) => void>;
}

export function ConditionRows({
  conditions,
  excludedIds,
  findStructure,
  actions,
}: ConditionRowsProps) {
  const { t } = useTranslation('permits');
  const units = useSettings(settings => settings.units);
  const excludedIdSet = useMemo(() => new Set(excludedIds), [excludedIds]);
  const getText = useCallback(
    ({ structureId }: PermitCondition) => getStructureText(findStructure(structureId)),
    [findStructure],
  );

  function renderRow(condition: PermitCondition) {
    const structure = findStructure(condition.structureId);
    const name = getStructureName(structure);
    const buttons = actions && (
      <Row $gap="none">
        <IconButton
          icon="pencil-outline"
          accessibilityLabel={t('conditions.edit', { name })}
          onPress={() => actions.onEdit(condition)}
        />
        <IconButton
          icon="close"
          accessibilityLabel={t('removeStructure', { name })}
          onPress={() => actions.onRemove(condition)}
        />
      </Row>
    );
    return (
      <ListRow
        key={condition.structureId}
        icon={actions ? undefined : STRUCTURE_ICONS[structure?.kind ?? 'bridge']}
        tone="caution"
        title={name}
        subtitle={formatCondition(condition, units, structure?.kind)}
        trailing={buttons}
      >
        {excludedIdSet.has(condition.structureId) && (
          <Text variant="captionStrong" color="danger">
            {t('conditions.alsoExcluded')}
          </Text>
        )}
      </ListRow>
    );
  }

  return (
    <SearchableRows
      items={conditions}
      getText={getText}
      searchLabel={t('conditions.search')}
      renderItem={renderRow}
    />
  );
}
