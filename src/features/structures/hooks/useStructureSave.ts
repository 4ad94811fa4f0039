import { findDuplicateStructure, type Structure } from '@spanwise/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError } from '../../../shared/services/ApiError';
import type { SaveResult } from '../../../store/fleetData/fleetDataState';
import { useFleetData, useRecords, useSettings } from '../../../store/hooks';
import type { StructureFormValues } from '../utils/structureForm';
import { formatDuplicateDistance } from '../utils/structureText';

export interface PendingMerge {
  targetId: string;
  duplicate: StructureFormValues;
}

/** Saves a form's values. When they duplicate another structure, it sets `pendingMerge` instead. */
export function useStructureSave(original: Structure | undefined) {
  const { t } = useTranslation('structures');
  const units = useSettings(settings => settings.units);
  const structures = useRecords('structures');
  const createRecord = useFleetData(state => state.createRecord);
  const updateRecord = useFleetData(state => state.updateRecord);
  const synchronizeData = useFleetData(state => state.synchronizeData);
  const [pendingMerge, setPendingMerge] = useState<PendingMerge | null>(null);

  /** Applies the backend's rule on the phone, so that the prompt also appears offline. */
  function findLocalDuplicate(values: StructureFormValues): Structure | undefined {
    const isUnmoved =
      values.kind === original?.kind && values.lat === original.lat && values.lon === original.lon;
    const others = structures.filter(structure => structure.id !== original?.id);
    return isUnmoved ? undefined : findDuplicateStructure(values, others);
  }

  async function submitValues(values: StructureFormValues): Promise<SaveResult> {
    const duplicate = findLocalDuplicate(values);
    if (duplicate) {
      const distance = formatDuplicateDistance(units);
      const message = t('merge.duplicate', { name: duplicate.name, distance });
      const response = { code: 'duplicate_structure', message, duplicateOf: duplicate.id };
      return { status: 'refused', error: new ApiError('conflict', response) };
    }
    const { id, ...fields } = values;
    return original
      ? updateRecord('structures', original, fields)
      : createRecord('structures', fields, id);
  }

  async function saveValues(values: StructureFormValues): Promise<SaveResult> {
    const result = await submitValues(values);
    if (result.status === 'refused' && result.error.duplicateOf !== null) {
      setPendingMerge({ targetId: result.error.duplicateOf, duplicate: values });
      // Another device may have added the target, and the prompt opens once it has arrived.
      void synchronizeData();
    }
    return result;
  }

  return { saveValues, pendingMerge, cancelMerge: () => setPendingMerge(null) };
}
