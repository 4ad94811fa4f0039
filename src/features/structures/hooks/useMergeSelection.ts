import type { PlannedDuplicate } from '@spanwise/core';
import { useMemo, useState } from 'react';

/** Which duplicate rows to merge. A stricter one is selected until the manager deselects it. */
export function useMergeSelection(duplicates: readonly PlannedDuplicate[] | undefined) {
  const [choiceByRow, setChoiceByRow] = useState<ReadonlyMap<number, boolean>>(new Map());

  return useMemo(() => {
    const mergeable = duplicates?.filter(duplicate => duplicate.changedFields.length > 0) ?? [];
    const selected = mergeable.filter(({ row, isStricter }) => choiceByRow.get(row) ?? isStricter);
    const selectedRows = new Set(selected.map(duplicate => duplicate.row));
    const unselected = mergeable.filter(duplicate => !selectedRows.has(duplicate.row));
    return {
      mergeable,
      selectedRows,
      isAllSelected: unselected.length === 0,
      skippedStricterCount: unselected.filter(duplicate => duplicate.isStricter).length,
      toggleRow: (row: number) =>
        setChoiceByRow(new Map(choiceByRow).set(row, !selectedRows.has(row))),
      selectAll: (isSelected: boolean) =>
        setChoiceByRow(new Map(mergeable.map(({ row }) => [row, isSelected]))),
    };
  }, [duplicates, choiceByRow]);
}

export type MergeSelection = ReturnType<typeof useMergeSelection>;
