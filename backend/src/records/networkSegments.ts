import {
  networkSegmentInputSchema,
  networkSegmentPatchSchema,
  networkSegmentSchema,
  type NetworkSegmentFields,
} from '@spanwise/core';
import { deleteRecord } from '../db/recordStore.ts';
import { findRegionVersion, selectRegionVersions } from '../db/regionVersions.ts';
import type { CollectionRules, RecordWrite } from './collection.ts';
import { assertNetworksAvailable, assertRecordsExist } from './references.ts';

/** Matching a long line would block the HTTP thread, so a worker does it. */
async function isUnmatched(
  { transaction, services }: RecordWrite,
  { region, polyline }: NetworkSegmentFields,
): Promise<boolean> {
  const version = findRegionVersion(await selectRegionVersions(transaction), region);
  if (!version) {
    return true;
  }
  const json = await services.workers.runTask('isSegmentUnmatched', { version, polyline });
  return JSON.parse(json) as boolean;
}

export const networkSegmentRules: CollectionRules<'networkSegments'> = {
  collection: 'networkSegments',
  recordName: 'corridor',
  inputSchema: networkSegmentInputSchema,
  patchSchema: networkSegmentPatchSchema,
  recordSchema: networkSegmentSchema,

  async prepareValues(write, fields, stored) {
    const { region, network, permitId } = fields;
    if (permitId !== null) {
      await assertRecordsExist(write, 'permits', [permitId], {
        field: 'permitId',
        recordName: 'permit',
      });
    }
    if (region !== stored?.region || network !== stored.network) {
      const { regionFlags } = write.services.settings;
      assertNetworksAvailable(write.fleet, regionFlags, { region, networks: [network] }, 'network');
    }
    const isSameLine = region === stored?.region && fields.polyline === stored.polyline;
    return {
      ...fields,
      unmatched: isSameLine ? stored.unmatched : await isUnmatched(write, fields),
    };
  },

  async removeRecord(write, segment) {
    await deleteRecord(write, 'networkSegments', segment.id);
    return segment;
  },
};
