import { vehicleInputSchema, vehiclePatchSchema, vehicleSchema } from '@spanwise/core';
import { eq } from 'drizzle-orm';
import { deleteRecord, selectRecords } from '../db/recordStore.ts';
import { permits } from '../db/schema/fleets.ts';
import { RequestError } from '../errors.ts';
import type { CollectionRules } from './collection.ts';
import { assertRecordsExist, formatPermitList } from './references.ts';

export const vehicleRules: CollectionRules<'vehicles'> = {
  collection: 'vehicles',
  recordName: 'vehicle',
  inputSchema: vehicleInputSchema,
  patchSchema: vehiclePatchSchema,
  recordSchema: vehicleSchema,

  async prepareValues(write, fields) {
    await assertRecordsExist(write, 'members', fields.assignedMemberIds, {
      field: 'assignedMemberIds',
      recordName: 'driver',
    });
    return fields;
  },

  async removeRecord(write, vehicle) {
    const hasVehicle = eq(permits.vehicleId, vehicle.id);
    const dependents = await selectRecords(
      write.transaction,
      'permits',
      write.fleet.id,
      hasVehicle,
    );
    if (dependents.length > 0) {
      throw new RequestError(409, {
        code: 'vehicle_in_use',
        message: `This vehicle is on ${formatPermitList(dependents)}. Archive it, or delete its permits first.`,
      });
    }
    await deleteRecord(write, 'vehicles', vehicle.id);
    return vehicle;
  },
};
