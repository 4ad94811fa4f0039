import type { Collection, Fleet } from '@spanwise/core';
import { createId } from '../../shared/createId';
import { ApiError } from '../../shared/services/ApiError';
import {
  findRecord,
  type EditActions,
  type FleetView,
  type SaveResult,
} from '../fleetData/fleetDataState';
import {
  createMergeOperation,
  findChangedFieldNames,
  getRecordName,
  pickFields,
  type EditOperation,
  type FieldValues,
  type FleetRecord,
} from './edit';

function createNotFoundResult(): Promise<SaveResult> {
  return Promise.resolve({ status: 'refused', error: new ApiError('not_found') });
}

export function createEditActions(
  getView: () => FleetView,
  submitOperation: (operation: EditOperation) => Promise<SaveResult>,
): EditActions {
  /** An earlier edit that is sent while a form is open changes the version but not the fields. */
  function getBaseVersion(collection: Collection | 'fleet', original: FleetRecord | Fleet) {
    const current = findRecord(getView(), collection, original.id);
    const isUnchanged = current && findChangedFieldNames(original, current).length === 0;
    return isUnchanged ? current.version : original.version;
  }

  function submitUpdate(
    collection: Collection | 'fleet',
    original: FleetRecord | Fleet,
    fields: FieldValues,
  ): Promise<SaveResult> {
    const changedNames = findChangedFieldNames(original, fields);
    if (changedNames.length === 0) {
      return Promise.resolve({ status: 'saved', recordId: original.id });
    }
    return submitOperation({
      type: 'update',
      collection,
      recordId: original.id,
      recordName: getRecordName(collection, original),
      baseVersion: getBaseVersion(collection, original),
      fields: pickFields(fields, changedNames),
      baseFields: pickFields(original, changedNames),
    });
  }

  return {
    createRecord(collection, fields, recordId = createId()) {
      const recordName = getRecordName(collection, fields);
      return submitOperation({ type: 'create', collection, recordId, recordName, fields });
    },
    updateRecord: submitUpdate,
    deleteRecord: (collection, original) =>
      submitOperation({
        type: 'delete',
        collection,
        recordId: original.id,
        recordName: getRecordName(collection, original),
        baseVersion: getBaseVersion(collection, original),
        baseFields: original,
      }),
    mergeStructure(targetId, merge) {
      const target = getView().recordsById.structures.get(targetId);
      return target ? submitOperation(createMergeOperation(target, merge)) : createNotFoundResult();
    },
    updateFleet(fields) {
      const { fleet } = getView();
      return fleet ? submitUpdate('fleet', fleet, fields) : createNotFoundResult();
    },
  };
}
