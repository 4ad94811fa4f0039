import type { MapStructure, PermitFields } from '@spanwise/core';
import { useCallback, useEffect, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type { PickedStructures } from '../../../shared/navigation/stack';
import { useFleetData } from '../../../store/hooks';

export type FindStructure = (id: string) => MapStructure | undefined;

/**
 * Adds each result of the structure picker to `form`. The returned lookup also finds picked map
 * structures, which become fleet records only when the permit is saved.
 */
export function usePickedStructures(
  { getValues, setValue }: UseFormReturn<PermitFields>,
  picked: PickedStructures | undefined,
): FindStructure {
  const fleetStructures = useFleetData(state => state.recordsById.structures);
  const [pickedById, setPickedById] = useState(new Map<string, MapStructure>());

  useEffect(() => {
    if (!picked) {
      return;
    }
    const { structures, terms } = picked;
    const addedById = new Map(structures.map(structure => [structure.id, structure]));
    const addedIds = [...addedById.keys()];
    setPickedById(previous => new Map([...previous, ...addedById]));
    if (terms) {
      const added = addedIds.map(structureId => ({ structureId, ...terms }));
      const others = getValues('conditions').filter(
        ({ structureId }) => !addedById.has(structureId),
      );
      setValue('conditions', [...added, ...others], { shouldDirty: true });
    } else {
      const ids = new Set([...addedIds, ...getValues('excludedStructureIds')]);
      setValue('excludedStructureIds', [...ids], { shouldDirty: true });
    }
  }, [picked, getValues, setValue]);

  return useCallback(
    id => fleetStructures.get(id) ?? pickedById.get(id),
    [fleetStructures, pickedById],
  );
}
