import { TilePackError, type TilePacks } from '../../../src/shared/services/map';
import type { Connectivity } from '../../../src/shared/services/system';
import { AIRPLANE_MODE_COOKIE } from '../../previewInfo';
import type { PreviewDevice } from './previewDevice';

const PACK_SIZE_BYTES = 4_000_000;
const PACK_LENGTH_M = 20_000;
const PACK_STEP_COUNT = 10;
const PACK_STEP_MS = 150;

export function createConnectivityStandIn(device: PreviewDevice): Connectivity {
  const listeners = new Set<(isOnline: boolean) => void>();
  const isOnline = () => navigator.onLine && !device.getState().isAirplaneMode;

  function publishState() {
    document.cookie = `${AIRPLANE_MODE_COOKIE}=${device.getState().isAirplaneMode}`;
    listeners.forEach(listener => listener(isOnline()));
  }

  publishState();
  window.addEventListener('online', publishState);
  window.addEventListener('offline', publishState);
  device.subscribe((state, previous) => {
    if (state.isAirplaneMode !== previous.isAirplaneMode) {
      publishState();
    }
  });

  return {
    isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** The preview's base map is always available, so this only reproduces progress and failures. */
export function createTilePacksStandIn(device: PreviewDevice): TilePacks {
  return {
    async downloadPack({ name, signal, onProgress }) {
      for (let step = 1; step <= PACK_STEP_COUNT; step++) {
        await new Promise(resolve => setTimeout(resolve, PACK_STEP_MS));
        if (signal.aborted) {
          throw new TilePackError('canceled', `Tile pack ${name} was canceled.`);
        }
        if (device.getState().isDiskFull) {
          throw new TilePackError('disk_full', `No space is left for tile pack ${name}.`);
        }
        if (device.getState().isAirplaneMode) {
          throw new TilePackError('stalled', `Tile pack ${name} lost its connection.`);
        }
        const fraction = step / PACK_STEP_COUNT;
        onProgress({ fraction, sizeBytes: PACK_SIZE_BYTES * fraction });
      }
      return PACK_SIZE_BYTES;
    },
    deletePacks: () => Promise.resolve(),
    estimateSizeBytes: distanceM => Math.ceil(distanceM / PACK_LENGTH_M) * PACK_SIZE_BYTES,
  };
}
