import { useState } from 'react';
import { resolveList, type ResolvedList } from '../utils/resolveList';
import type { ListEntry } from '../utils/structureList';
import type { RegionStructures } from './useRegionStructures';
import type { StructureSelection } from './useStructureSelection';

/** Unmatched lines come first, then ambiguous ones. */
function getSortRank({ candidates, isCertain }: ListEntry): number {
  if (candidates.length === 0) {
    return 0;
  }
  return isCertain ? 2 : 1;
}

/** Resolves a pasted list, and selects each structure that a line identifies with certainty. */
export function usePastedList(
  { fleetStructures, searchMap }: RegionStructures,
  selection: StructureSelection,
) {
  const [text, setText] = useState('');
  const [isResolving, setIsResolving] = useState(false);
  const [result, setResult] = useState<ResolvedList | null>(null);

  async function resolveText(): Promise<void> {
    setIsResolving(true);
    const { entries, isComplete } = await resolveList(text, fleetStructures, query =>
      searchMap({ query }),
    );
    const certainEntries = entries.filter(entry => entry.isCertain);
    selection.addStructures(certainEntries.flatMap(entry => entry.candidates));
    entries.sort((first, second) => getSortRank(first) - getSortRank(second));
    setResult({ entries, isComplete });
    setIsResolving(false);
  }

  return {
    text,
    setText,
    isResolving,
    result,
    /** True while there is text that has not been matched. */
    isPending: result === null && text.trim() !== '',
    unresolvedEntries: result?.entries.filter(entry => !selection.isResolved(entry)) ?? [],
    resolveText: () => void resolveText(),
    clearResult: () => setResult(null),
  };
}

export type PastedList = ReturnType<typeof usePastedList>;
