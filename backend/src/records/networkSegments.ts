import {
  networkSegmentInputSchema,
  networkSegmentPatchSchema,
  networkSegmentSchema,
} from '@spanwise/core';
import { deleteRecord } from '../db/recordStore.ts';
import type { CollectionRules } from './collection.ts';
import { assertNetworksAvailable, assertRecordsExist } from './references.ts';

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
    return { ...fields, unmatched: stored?.unmatched ?? false };
  },

  async removeRecord(write, segment) {
    await deleteRecord(write, 'networkSegments', segment.id);
    return segment;
  },
};
