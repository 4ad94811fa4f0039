import type { MapStructure, Region } from '@spanwise/core';
import { useState } from 'react';
import { useServices } from '../../../store/hooks';
import { resolveList, type ResolvedList } from '../utils/resolveList';
import type { StructureSelection } from './useStructureSelection';

/** Resolves a pasted list, and selects each structure that a line identifies with certainty. */
export function usePastedList(
  region: Region,
  fleetStructures: readonly MapStructure[],
  selection: StructureSelection,
) {
  const { api } = useServices();
  const [text, setText] = useState('');
  const [isResolving, setIsResolving] = useState(false);
  const [result, setResult] = useState<ResolvedList | null>(null);

  async function resolveText(): Promise<void> {
    setIsResolving(true);
    const searchMap = (query: string) => api.findMapStructures(region, { query });
    const { entries, isComplete } = await resolveList(text, fleetStructures, searchMap);
    const certainEntries = entries.filter(entry => entry.isCertain);
    const uncertainEntries = entries.filter(entry => !entry.isCertain);
    selection.addStructures(certainEntries.flatMap(entry => entry.candidates));
    setResult({ entries: [...uncertainEntries, ...certainEntries], isComplete });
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
