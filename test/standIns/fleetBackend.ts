// One fleet's records, with the backend's rules on versions, references and duplicates.
import {
  findDuplicateStructure,
  mergePermitStructures,
  mergeStructures,
  memberInputSchema,
  networkSegmentInputSchema,
  permitInputSchema,
  resolveImport,
  structureInputSchema,
  vehicleInputSchema,
  MAP_STRUCTURE_ID_PREFIX,
} from '@spanwise/core';
import { createId } from '../../src/shared/createId';
import { ApiError } from '../../src/shared/services/ApiError';
import { INVITE_CODE, invitedDriver, networkSources } from './fleetFixtures';

const INPUT_SCHEMAS = {
  vehicles: vehicleInputSchema,
  permits: permitInputSchema,
  structures: structureInputSchema,
  networkSegments: networkSegmentInputSchema,
  members: memberInputSchema,
};
const COLLECTIONS = Object.keys(INPUT_SCHEMAS);
const SERVER_FIELDS = {
  structures: { unbound: false },
  networkSegments: { unmatched: false },
  members: {
    userId: null,
    status: 'invited',
    inviteCode: INVITE_CODE,
    inviteExpiresAt: invitedDriver.inviteExpiresAt,
  },
};

export function createFieldError(path, message) {
  return new ApiError('invalid', { code: 'invalid', message, fieldErrors: { [path]: [message] } });
}

function createReferenceError(path, message) {
  const fieldErrors = { [path]: [message] };
  return new ApiError('not_found', { code: 'unknown_reference', message, fieldErrors });
}

function createConflict(code, details = {}) {
  return new ApiError('conflict', { code, message: `Conflict: ${code}`, ...details });
}

function getStructureIds(permit) {
  return [...permit.excludedStructureIds, ...permit.conditions.map(entry => entry.structureId)];
}

export class FleetBackend {
  networkSources = networkSources;
  /** One entry for each write. The revision is 1 more than their count. */
  writes = [];

  constructor(clock, fleet, records) {
    this.clock = clock;
    this.fleet = fleet;
    this.records = Object.fromEntries(
      COLLECTIONS.map(name => [name, new Map(records[name]?.map(record => [record.id, record]))]),
    );
  }

  listRecords(collection) {
    return [...this.records[collection].values()];
  }

  getRecord(collection, id, expectedVersion?) {
    const record = this.records[collection].get(id);
    if (!record) {
      throw new ApiError('not_found', { code: 'not_found', message: 'Not found.' });
    }
    if (expectedVersion !== undefined && record.version !== expectedVersion) {
      throw createConflict('stale_version');
    }
    return record;
  }

  /** Creates or updates without validation. A test calls it to act as another device. */
  putRecord(collection, fields) {
    const previous = this.records[collection].get(fields.id);
    const updatedAt = new Date(this.clock.getTimeMs()).toISOString();
    const record = {
      ...(previous ?? { ...SERVER_FIELDS[collection], createdAt: updatedAt }),
      ...fields,
      fleetId: this.fleet.id,
      version: (previous?.version ?? 0) + 1,
      updatedAt,
    };
    this.records[collection].set(record.id, record);
    this.writes.push({ collection, id: record.id, fields });
    return record;
  }

  createRecord(collection, fields) {
    if (this.records[collection].has(fields.id)) {
      throw createConflict('duplicate_id', { duplicateOf: fields.id });
    }
    this.validateRecord(collection, fields);
    return this.putRecord(collection, fields);
  }

  updateRecord(collection, id, { version, ...fields }) {
    this.validateRecord(collection, { ...this.getRecord(collection, id, version), ...fields });
    if (fields.role === 'driver') {
      this.requireOtherManager(id);
    }
    return this.putRecord(collection, { id, ...fields });
  }

  deleteRecord(collection, id, version?) {
    this.getRecord(collection, id, version);
    const permits = this.listRecords('permits');
    if (permits.some(permit => permit.vehicleId === id)) {
      throw createConflict('vehicle_in_use');
    }
    if (permits.some(permit => getStructureIds(permit).includes(id))) {
      throw createConflict('structure_in_use');
    }
    if (collection === 'members') {
      this.requireOtherManager(id);
      this.putRecord(collection, { id, status: 'removed', inviteCode: null });
      return;
    }
    this.records[collection].delete(id);
    this.writes.push({ collection, id, fields: null });
  }

  updateFleet({ version, ...fields }) {
    if (version !== undefined && version !== this.fleet.version) {
      throw createConflict('stale_version');
    }
    this.fleet = { ...this.fleet, ...fields, version: this.fleet.version + 1 };
    this.writes.push({ collection: 'fleet', id: this.fleet.id, fields });
    return this.fleet;
  }

  mergeStructure(id, { duplicateId, duplicate = this.getRecord('structures', duplicateId) }) {
    const target = this.getRecord('structures', id);
    if (this.records.structures.has(duplicate.id)) {
      this.listRecords('permits')
        .filter(permit => getStructureIds(permit).includes(duplicate.id))
        .forEach(permit =>
          this.putRecord('permits', mergePermitStructures(permit, id, duplicate.id)),
        );
      this.deleteRecord('structures', duplicate.id);
    }
    return this.putRecord('structures', mergeStructures(target, duplicate));
  }

  importStructures(request) {
    const { records, result } = resolveImport(request, this.listRecords('structures'), createId);
    records.forEach(({ id, fields }) => this.putRecord('structures', { ...fields, id }));
    return { ...result, unbound: 0 };
  }

  getChanges(sinceRevision) {
    const isFullSnapshot = sinceRevision === 0;
    const writes = isFullSnapshot ? [] : this.writes.slice(sinceRevision - 1);
    const writtenIds = new Set(writes.map(write => write.id));
    const lists = COLLECTIONS.map(name => [
      name,
      this.listRecords(name).filter(record => isFullSnapshot || writtenIds.has(record.id)),
    ]);
    return {
      revision: this.writes.length + 1,
      isFullSnapshot,
      fleet: this.fleet,
      networkSources: this.networkSources,
      ...Object.fromEntries(lists),
      deleted: writes
        .filter(write => write.fields === null)
        .map(({ collection, id }) => ({ collection, id })),
    };
  }

  private requireOtherManager(memberId) {
    const hasOtherManager = this.listRecords('members').some(
      ({ id, role, status }) => id !== memberId && role === 'manager' && status === 'active',
    );
    if (!hasOtherManager) {
      throw createConflict('last_manager');
    }
  }

  private validateRecord(collection, record) {
    const issue = INPUT_SCHEMAS[collection].safeParse(record).error?.issues[0];
    if (issue) {
      throw createFieldError(issue.path.join('.'), issue.message);
    }
    if (collection === 'permits') {
      this.validatePermitReferences(record);
    }
    if (collection === 'structures') {
      this.rejectDuplicateStructure(record);
    }
  }

  private validatePermitReferences(permit) {
    if (!this.records.vehicles.has(permit.vehicleId)) {
      throw createReferenceError('vehicleId', 'This vehicle is not in the fleet.');
    }
    const isKnown = id => id.startsWith(MAP_STRUCTURE_ID_PREFIX) || this.records.structures.has(id);
    if (!getStructureIds(permit).every(isKnown)) {
      throw createReferenceError('excludedStructureIds', 'A structure is not in the fleet.');
    }
  }

  private rejectDuplicateStructure(structure) {
    const others = this.listRecords('structures').filter(other => other.id !== structure.id);
    const duplicate = findDuplicateStructure(structure, others);
    if (duplicate) {
      throw createConflict('duplicate_structure', { duplicateOf: duplicate.id });
    }
  }
}
