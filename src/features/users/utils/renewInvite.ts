import type { Member } from '@spanwise/core';
import type { FleetDataStore, SaveResult } from '../../../store/fleetData/fleetDataState';

/** A code is issued only with a new member record, so vehicle assignments move to that record. */
export async function renewInvite(fleetData: FleetDataStore, expired: Member): Promise<SaveResult> {
  const { createRecord, updateRecord, deleteRecord } = fleetData.getState();
  const { role, displayName } = expired;
  const result = await createRecord('members', { role, displayName });
  if (result.status === 'refused') {
    return result;
  }
  for (const vehicle of fleetData.getState().records.vehicles) {
    if (vehicle.assignedMemberIds.includes(expired.id)) {
      const assignedMemberIds = vehicle.assignedMemberIds.map(id =>
        id === expired.id ? result.recordId : id,
      );
      await updateRecord('vehicles', vehicle, { assignedMemberIds });
    }
  }
  await deleteRecord('members', expired);
  return result;
}
