import { createStore } from 'zustand/vanilla';
import { createId } from '../../shared/createId';
import type { Services } from '../../shared/services/Services';
import type { AccountScoped } from '../accountScope';
import { removeEdit, requeueEdit } from '../edits/decisions';
import type { EditOperation } from '../edits/edit';
import { createEditActions } from '../edits/editActions';
import { submitEdit } from '../edits/submitEdit';
import type { FleetDataState, FleetDataStore, FleetView, SyncStatus } from './fleetDataState';
import { openFleetReplica, type FleetReplica } from './fleetReplica';
import { createRecordLists, createRecordMaps } from './snapshot';

const SIGNED_OUT_STATE: FleetView & SyncStatus = {
  isLoaded: false,
  isSyncing: false,
  syncError: null,
  fleet: null,
  member: null,
  regionFlags: { usCorridors: false },
  networkSources: [],
  records: createRecordLists(() => []),
  recordsById: createRecordMaps(() => new Map()),
  edits: [],
};

export function createFleetData(services: Services): AccountScoped & { store: FleetDataStore } {
  let replica: FleetReplica | null = null;

  async function submitOperation(operation: EditOperation) {
    if (!replica) {
      throw new Error(`Cannot ${operation.type} record ${operation.recordId}: no account is open`);
    }
    const createdAt = new Date(services.clock.getTimeMs()).toISOString();
    // After a timeout, a form closes at once instead of waiting for another one.
    const awaitsResponse =
      services.connectivity.isOnline() && store.getState().syncError?.kind !== 'timeout';
    const edit = { id: createId(), status: 'waiting', createdAt, operation } as const;
    return submitEdit(replica, edit, awaitsResponse);
  }

  const store: FleetDataStore = createStore<FleetDataState>((_, getState) => ({
    ...SIGNED_OUT_STATE,
    ...createEditActions(getState, submitOperation),
    synchronizeData: async () => replica?.synchronizeData(),
    sendEdits: async () => replica?.sendEdits(),
    async retryEdit(editId) {
      await replica?.updateEdits(edits => requeueEdit(edits, editId, getState()));
      await replica?.synchronizeData();
    },
    async discardEdit(editId) {
      await replica?.updateEdits(edits => removeEdit(edits, editId));
      void replica?.synchronizeData();
    },
  }));

  return {
    store,
    async openAccount(scope) {
      replica = await openFleetReplica(services, scope, store);
    },
    closeAccount() {
      replica = null;
      store.setState(SIGNED_OUT_STATE);
    },
  };
}
