import type { Fleet, FleetPatch } from '@spanwise/core';
import { eq } from 'drizzle-orm';
import type { FleetWrite } from '../db/recordStore.ts';
import { fleets } from '../db/schema/fleets.ts';
import { assertCurrentVersion } from './collection.ts';

export async function patchFleet(
  { transaction, fleet }: FleetWrite,
  patch: FleetPatch,
): Promise<Fleet> {
  assertCurrentVersion('fleet', fleet, patch.version);
  const values = { ...patch, version: fleet.version + 1 };
  await transaction.update(fleets).set(values).where(eq(fleets.id, fleet.id));
  return { ...fleet, ...values };
}
