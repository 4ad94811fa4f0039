import type { MapStructure } from '@spanwise/core';
import { useMemo, useState } from 'react';
import type { ListEntry } from '../utils/structureList';

/** The structures chosen in the picker. `listedIds` are already on the permit and cannot be chosen. */
export function useStructureSelection(listedIds: readonly string[]) {
  const [selectedById, setSelectedById] = useState(new Map<string, MapStructure>());

  const isListed = useMemo(() => {
    const listedIdSet = new Set(listedIds);
    return (id: string) => listedIdSet.has(id);
  }, [listedIds]);

  return useMemo(() => {
    const isChosen = (id: string) => isListed(id) || selectedById.has(id);
    const isResolved = (entry: ListEntry) => entry.candidates.some(({ id }) => isChosen(id));

    function addStructures(structures: readonly MapStructure[]): void {
      const entries = structures
        .filter(({ id }) => !isListed(id))
        .map(structure => [structure.id, structure] as const);
      setSelectedById(previous => new Map([...previous, ...entries]));
    }

    function toggleStructure(structure: MapStructure): void {
      if (selectedById.has(structure.id)) {
        setSelectedById(previous => new Map([...previous].filter(([id]) => id !== structure.id)));
      } else {
        addStructures([structure]);
      }
    }

    const structures = [...selectedById.values()];
    return { structures, isListed, isChosen, isResolved, addStructures, toggleStructure };
  }, [isListed, selectedById]);
}

export type StructureSelection = ReturnType<typeof useStructureSelection>;
