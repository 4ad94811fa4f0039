import {
  HEIGHT_COLUMN_UNITS,
  MASS_COLUMN_UNITS,
  REPEATABLE_ROLES,
  type ColumnRole,
  type ColumnSample,
  type ColumnUnit,
  type ImportColumn,
} from '@spanwise/core';
import { i18n } from '../../../i18n';

const SAMPLE_VALUE_COUNT = 3;

export const UNITS_BY_ROLE: Partial<Record<ColumnRole, readonly ColumnUnit[]>> = {
  maxHeightM: HEIGHT_COLUMN_UNITS,
  maxMassT: MASS_COLUMN_UNITS,
};

const t = i18n.getFixedT(null, 'structureImport');

export function needsReview({ role, unit }: ImportColumn): boolean {
  return role === 'unclear' || (role in UNITS_BY_ROLE && unit === null);
}

/** Returns text such as "Clearance in metres". */
export function describeColumn({ role, unit }: ImportColumn): string {
  const roleName = t(`roles.${role}`);
  if (unit !== null) {
    return t('columns.withUnit', { role: roleName, unit: t(`units.${unit}`) });
  }
  return role in UNITS_BY_ROLE ? t('columns.withoutUnit', { role: roleName }) : roleName;
}

export function formatSampleValues({ values }: ColumnSample): string {
  return [...new Set(values)].slice(0, SAMPLE_VALUE_COUNT).join(' · ') || t('columns.empty');
}

/** A role that only one column can have is taken from the column that had it. */
export function replaceColumn(
  columns: readonly ImportColumn[],
  replacedIndex: number,
  replacement: ImportColumn,
): ImportColumn[] {
  return columns.map((column, index) => {
    if (index === replacedIndex) {
      return replacement;
    }
    const losesRole = column.role === replacement.role && !REPEATABLE_ROLES.includes(column.role);
    return losesRole ? { role: 'ignored', unit: null } : column;
  });
}
