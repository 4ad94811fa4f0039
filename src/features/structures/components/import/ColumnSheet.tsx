import {
  columnRoleSchema,
  inferColumnUnit,
  type ColumnSample,
  type ImportColumn,
  type Region,
} from '@spanwise/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet, Button, ChipGroup, Column } from '../../../../shared/components';
import { formatSampleValues, needsReview, UNITS_BY_ROLE } from '../../utils/importColumns';

/** The roles that a doubtful column most often has come first. */
const ROLES = [
  ...new Set([
    'maxHeightM',
    'maxMassT',
    'otherLimit',
    'ignored',
    ...columnRoleSchema.options,
  ] as const),
].filter(role => role !== 'unclear');

interface ColumnSheetProps {
  sample: ColumnSample;
  initialColumn: ImportColumn;
  region: Region;
  onApply: (column: ImportColumn) => void;
  onClose: () => void;
}

export function ColumnSheet({ sample, initialColumn, region, onApply, onClose }: ColumnSheetProps) {
  const { t } = useTranslation('structureImport');
  const [column, setColumn] = useState(initialColumn);
  const units = UNITS_BY_ROLE[column.role];

  const footer = (
    <Column $gap="md">
      {units && (
        <ChipGroup
          label={t('columns.unit')}
          options={units.map(value => ({ value, label: t(`unitSymbols.${value}`) }))}
          value={column.unit}
          onChange={unit => setColumn({ ...column, unit })}
        />
      )}
      <Button
        label={t('columns.apply')}
        isDisabled={needsReview(column)}
        onPress={() => onApply(column)}
      />
    </Column>
  );
  return (
    <BottomSheet
      isVisible
      title={sample.name}
      subtitle={formatSampleValues(sample)}
      footer={footer}
      onClose={onClose}
    >
      <ChipGroup
        label={t('columns.role')}
        options={ROLES.map(value => ({ value, label: t(`roles.${value}`) }))}
        value={column.role}
        onChange={role => setColumn({ role, unit: inferColumnUnit(role, sample, region) })}
      />
    </BottomSheet>
  );
}
