import type { offlineManager } from '@rnmapbox/maps';
import {
  TilePackError,
  type TilePackFailure,
  type TilePackRequest,
  type TilePacks,
} from '../../shared/services/map';
import type { Clock } from '../../shared/services/system';
import { STYLE_URLS } from './mapboxStyles';

/** Higher zoom levels are drawn from these tiles. */
const MAX_ZOOM = 14;
const STALL_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 5000;
// The library does not expose the SDK's estimate, so these two are assumptions.
const STYLE_AND_OVERVIEW_BYTES = 50_000_000;
const BYTES_PER_ROUTE_METER = 500;

interface PackStatus {
  /** A string on both platforms, although the library's type says number. */
  state: number | string;
  completedResourceCount: number;
  completedResourceSize: number;
  requiredResourceCount: number;
}

/** The library passes on only the SDK's message, not its error type. */
function classifyFailure(message: string): TilePackFailure {
  if (/disk|space|quota/i.test(message)) {
    return 'disk_full';
  }
  return /maximum allowed|tile count|\b750\b/i.test(message) ? 'pack_limit' : 'failed';
}

/**
 * The library sends no event for a pack whose tiles are already stored, and drops its listeners
 * after an event of 0 of 0 resources. Returns a function that stops polling.
 */
function pollPackStatus(
  manager: typeof offlineManager,
  clock: Clock,
  name: string,
  onStatus: (status: PackStatus) => void,
): () => void {
  let cancelTimer = clock.startTimer(requestStatus, POLL_INTERVAL_MS);

  function requestStatus() {
    cancelTimer = clock.startTimer(requestStatus, POLL_INTERVAL_MS);
    manager
      .getPack(name)
      .then(async pack => pack && onStatus(await pack.status()))
      // If this keeps failing, the stall timeout ends the download.
      .catch(() => undefined);
  }

  return () => cancelTimer();
}

export function createTilePacks(manager: typeof offlineManager, clock: Clock): TilePacks {
  /** Resolves when the SDK reports the pack complete. */
  function loadPack(
    { name, box, signal, onProgress }: TilePackRequest,
    styleURL: string,
  ): Promise<PackStatus> {
    let cancelStallTimeout = () => {};
    let stopPolling = () => {};
    let handleAbort = () => {};

    const completion = new Promise<PackStatus>((resolve, reject) => {
      let completedCount = 0;
      const rejectWith = (reason: TilePackFailure, detail: string) =>
        reject(new TilePackError(reason, `Tile pack ${name}: ${detail}`));

      function restartStallTimeout() {
        cancelStallTimeout();
        cancelStallTimeout = clock.startTimer(
          () => rejectWith('stalled', `no progress for ${STALL_TIMEOUT_MS} ms`),
          STALL_TIMEOUT_MS,
        );
      }

      function handleStatus(status: PackStatus) {
        if (status.completedResourceCount > completedCount) {
          completedCount = status.completedResourceCount;
          restartStallTimeout();
          onProgress({
            fraction: completedCount / status.requiredResourceCount,
            sizeBytes: status.completedResourceSize,
          });
        }
        if (status.state === 'complete' && status.requiredResourceCount > 0) {
          resolve(status);
        }
      }

      // Polling ends once events arrive, because a polled pack can no longer be paused.
      function handleProgress(_pack: unknown, status: PackStatus) {
        if (status.requiredResourceCount > 0) {
          stopPolling();
        }
        handleStatus(status);
      }

      function handleError(_pack: unknown, { message }: { message: string }) {
        rejectWith(classifyFailure(message), message);
      }

      async function startLoading() {
        const existingPack = await manager.getPack(name);
        if (signal.aborted) {
          handleAbort();
        } else if (existingPack) {
          await manager.subscribe(name, handleProgress, handleError);
          await existingPack.resume();
        } else {
          const bounds: [number[], number[]] = [
            [box.east, box.north],
            [box.west, box.south],
          ];
          await manager.createPack(
            { name, styleURL, bounds, minZoom: 0, maxZoom: MAX_ZOOM },
            handleProgress,
            handleError,
          );
        }
      }

      handleAbort = () => rejectWith('canceled', 'canceled');
      signal.addEventListener('abort', handleAbort);
      restartStallTimeout();
      stopPolling = pollPackStatus(manager, clock, name, handleStatus);
      startLoading().catch((error: Error) => handleError(null, error));
    });

    return completion.finally(() => {
      cancelStallTimeout();
      signal.removeEventListener('abort', handleAbort);
      manager.unsubscribe(name);
    });
  }

  async function pausePack(name: string) {
    const pack = await manager.getPack(name);
    // `pause` rejects for a pack that has already stopped.
    await pack?.pause().catch(() => undefined);
  }

  return {
    async downloadPack(request) {
      const styles = Object.entries(STYLE_URLS);
      let sizeBytes = 0;
      for (const [index, [appearance, styleUrl]] of styles.entries()) {
        const name = `${request.name}-${appearance}`;
        const onProgress: TilePackRequest['onProgress'] = progress => {
          // The styles share their tiles, which are stored once.
          sizeBytes = Math.max(sizeBytes, progress.sizeBytes);
          request.onProgress({ fraction: (index + progress.fraction) / styles.length, sizeBytes });
        };
        try {
          await loadPack({ ...request, name, onProgress }, styleUrl);
        } catch (error) {
          await pausePack(name);
          throw error;
        }
      }
      return sizeBytes;
    },
    estimateSizeBytes: distanceM => STYLE_AND_OVERVIEW_BYTES + distanceM * BYTES_PER_ROUTE_METER,
    async deletePacks(namePrefix) {
      const names = (await manager.getPacks()).map(pack => String(pack.name));
      for (const name of names.filter(candidate => candidate.startsWith(namePrefix))) {
        await manager.deletePack(name);
      }
    },
  };
}

export const unavailableTilePacks: TilePacks = {
  downloadPack: () =>
    Promise.reject(new TilePackError('unavailable', 'MAPBOX_ACCESS_TOKEN is not set.')),
  deletePacks: () => Promise.resolve(),
  estimateSizeBytes: () => 0,
};
