import {
  getAvailableNetworks,
  REGION_RULES,
  type Collection,
  type Fleet,
  type Network,
  type Permit,
  type Region,
  type RegionFlags,
} from '@spanwise/core';
import { findMissingIds, type FleetWrite } from '../db/recordStore.ts';
import { createFieldError, RequestError } from '../errors.ts';

const MAX_LISTED_PERMITS = 5;

/** An id of another fleet's record is indistinguishable from an id that does not exist. */
export function createReferenceError(field: string, recordName: string): RequestError {
  const message = `That ${recordName} is not in your fleet. It may have been deleted.`;
  return new RequestError(404, {
    code: 'unknown_reference',
    message,
    fieldErrors: { [field]: [message] },
  });
}

export async function assertRecordsExist(
  write: FleetWrite,
  collection: Collection,
  ids: readonly string[],
  { field, recordName }: { field: string; recordName: string },
): Promise<void> {
  if ((await findMissingIds(write, collection, ids)).length > 0) {
    throw createReferenceError(field, recordName);
  }
}

export function assertNetworksAvailable(
  fleet: Fleet,
  flags: RegionFlags,
  { region, networks }: { region: Region; networks: readonly Network[] },
  field = 'networks',
): void {
  if (!fleet.regionsEnabled.includes(region)) {
    const message = `Your fleet has not enabled ${region}. A manager can enable it in Settings.`;
    throw createFieldError('region', 'region_not_enabled', message);
  }
  const available = getAvailableNetworks(region, fleet.regionsEnabled, flags);
  const unavailable = networks.find(network => !available.includes(network));
  if (unavailable) {
    const message = REGION_RULES[region].networks.includes(unavailable)
      ? 'US corridors are not enabled on this server.'
      : `${unavailable} is not a network in ${region}.`;
    throw createFieldError(field, 'network_unavailable', message);
  }
}

/** For example "permit P-1" or "permits P-1, P-2, P-3, P-4, P-5 and 3 more". */
export function formatPermitList(permits: readonly Permit[]): string {
  const items = permits.slice(0, MAX_LISTED_PERMITS).map(permit => permit.reference);
  if (permits.length > items.length) {
    items.push(`${permits.length - items.length} more`);
  }
  const noun = permits.length === 1 ? 'permit' : 'permits';
  return `${noun} ${new Intl.ListFormat('en-NZ').format(items)}`;
}
