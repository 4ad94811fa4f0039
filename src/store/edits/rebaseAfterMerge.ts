import type { Fleet } from '@spanwise/core';
import type { RecordMaps } from '../fleetData/snapshot';
import { applyEdits } from './applyEdits';
import { findChangedFieldNames, type Edit } from './edit';

export function hasSentMerge(edits: readonly Edit[]): boolean {
  return edits.some(({ status, operation }) => status === 'sent' && operation.type === 'merge');
}

/**
 * A merge raises the version of each permit that named the duplicate. A waiting edit moves to that
 * version only when the permit holds nothing but the result of this device's sent edits.
 */
export function rebaseAfterMerge(
  edits: readonly Edit[],
  fleet: Fleet,
  previous: RecordMaps,
  refreshed: RecordMaps,
): Edit[] {
  const sentEdits = edits.filter(edit => edit.status === 'sent');
  const expectedPermits = applyEdits(fleet, previous, sentEdits).recordsById.permits;
  return edits.map(edit => {
    const { status, operation } = edit;
    const expected = expectedPermits.get(operation.recordId);
    const actual = refreshed.permits.get(operation.recordId);
    if (status !== 'waiting' || operation.type === 'create' || !expected || !actual) {
      return edit;
    }
    const isOwnChange =
      operation.baseVersion === expected.version &&
      findChangedFieldNames(expected, actual).length === 0;
    return isOwnChange
      ? { ...edit, operation: { ...operation, baseVersion: actual.version } }
      : edit;
  });
}
