import pLimit from 'p-limit';
import { shallow } from 'zustand/vanilla/shallow';
import { ApiError, isApiError } from '../../shared/services/ApiError';
import type { Services } from '../../shared/services/Services';
import type { AccountScope } from '../accountScope';
import { applyEdits } from '../edits/applyEdits';
import { findNextEdit } from '../edits/dependencies';
import type { Edit } from '../edits/edit';
import { openEditQueue, type EditQueue } from '../edits/editQueue';
import { hasSentMerge, rebaseAfterMerge } from '../edits/rebaseAfterMerge';
import { logError } from '../logError';
import type { FleetDataStore, SyncStatus } from './fleetDataState';
import { applyChanges, createRecordLists, reuseIfEqual, type Snapshot } from './snapshot';
import { openSnapshotStorage } from './snapshotStorage';

const RETRY_DELAY_MS = 30_000;

/** One account's copy of the fleet data. It publishes to the store while its scope is open. */
export interface FleetReplica extends Omit<EditQueue, 'sendNextEdit'> {
  /** Sends unblocked edits in order. Rejects at a temporary failure. */
  sendEdits(): Promise<void>;
  synchronizeData(): Promise<void>;
  /** Leaves an edit out of the published view until the returned function is called. */
  hideEdit(editId: string): () => void;
}

function publishView(
  store: FleetDataStore,
  scope: AccountScope,
  snapshot: Snapshot,
  edits: Edit[],
) {
  const { header } = snapshot;
  const previous = store.getState();
  const { fleet, recordsById } = applyEdits(
    header?.fleet ?? scope.fleet,
    snapshot.recordsById,
    edits,
  );
  const records = createRecordLists(collection =>
    recordsById[collection] === previous.recordsById[collection]
      ? previous.records[collection]
      : [...recordsById[collection].values()],
  );
  store.setState({
    isLoaded: header !== null,
    fleet: reuseIfEqual(previous.fleet, fleet),
    member: recordsById.members.get(scope.member.id) ?? scope.member,
    regionFlags: header?.regionFlags ?? previous.regionFlags,
    networkSources: header?.networkSources ?? previous.networkSources,
    records,
    recordsById,
    edits: edits.filter(edit => edit.status !== 'sent'),
  });
}

export async function openFleetReplica(
  { api, connectivity, clock }: Services,
  scope: AccountScope,
  store: FleetDataStore,
): Promise<FleetReplica> {
  const snapshotStorage = openSnapshotStorage(scope);
  let snapshot = await snapshotStorage.readSnapshot();
  const queue = await openEditQueue(api, scope, publishChanges);
  const hiddenEditIds = new Set<string>();
  // A refresh never overlaps a write, so its response includes every edit that is marked as sent.
  const runExclusively = pLimit(1);
  let publishedInputs: unknown[] = [];
  let pendingSync: Promise<void> | null = null;
  let cancelRetry = () => {};

  function publishChanges(): void {
    const edits = queue.getEdits().filter(edit => !hiddenEditIds.has(edit.id));
    const inputs = [snapshot.header, ...Object.values(snapshot.recordsById), ...edits];
    if (scope.isOpen() && !shallow(inputs, publishedInputs)) {
      publishedInputs = inputs;
      publishView(store, scope, snapshot, edits);
    }
  }

  async function sendQueuedEdits(): Promise<void> {
    if (!connectivity.isOnline()) {
      throw new ApiError('unreachable');
    }
    do {
      // A merge also changes permits, whose new versions the later edits need.
      if (hasSentMerge(queue.getEdits())) {
        await refreshSnapshot();
      }
    } while (await queue.sendNextEdit());
  }

  async function refreshSnapshot(): Promise<void> {
    const [changes, regionFlags] = await Promise.all([
      api.getFleetChanges(snapshot.header?.revision ?? 0),
      api.getRegionFlags(),
    ]);
    const refreshed = applyChanges(snapshot, changes, regionFlags);
    if (hasSentMerge(queue.getEdits())) {
      await queue.updateEdits(edits =>
        rebaseAfterMerge(edits, changes.fleet, snapshot.recordsById, refreshed.recordsById),
      );
    }
    snapshot = refreshed;
    publishChanges();
    await snapshotStorage.writeSnapshot(snapshot);
    if (queue.getEdits().some(edit => edit.status === 'sent')) {
      await queue.updateEdits(edits => edits.filter(edit => edit.status !== 'sent'));
    }
  }

  function publishStatus(status: Partial<SyncStatus>): void {
    if (scope.isOpen()) {
      store.setState(status);
    }
  }

  function handleFailure(error: unknown): void {
    logError(error);
    publishStatus({ isSyncing: false, syncError: isApiError(error) ? error : null });
    cancelRetry();
    if (connectivity.isOnline()) {
      cancelRetry = clock.startTimer(() => void synchronizeData(), RETRY_DELAY_MS);
    }
  }

  async function runSync(): Promise<void> {
    pendingSync = null;
    cancelRetry();
    if (scope.isOpen()) {
      publishStatus({ isSyncing: true });
      await sendQueuedEdits();
      await refreshSnapshot();
      publishStatus({ isSyncing: false, syncError: null });
    }
  }

  /** Callers share a synchronization that has not started yet. */
  function synchronizeData(): Promise<void> {
    pendingSync ??= runExclusively(runSync).catch(handleFailure);
    return pendingSync;
  }

  publishChanges();
  return {
    ...queue,
    synchronizeData,
    async sendEdits() {
      if (!findNextEdit(queue.getEdits())) {
        return;
      }
      try {
        await runExclusively(sendQueuedEdits);
      } catch (error) {
        handleFailure(error);
        throw error;
      }
      void synchronizeData();
    },
    hideEdit(editId) {
      hiddenEditIds.add(editId);
      return () => {
        hiddenEditIds.delete(editId);
        publishChanges();
      };
    },
  };
}
