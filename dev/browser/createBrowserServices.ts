import { version } from '../../package.json';
import { createHttpApi } from '../../src/shared/services/createHttpApi';
import type { Services } from '../../src/shared/services/Services';
import type { AppVisibility } from '../../src/shared/services/system';
import { systemClock } from '../../src/shared/services/systemClock';
import type { PreviewInfo } from '../previewInfo';
import { createSpeechStandIn, createTonePlayerStandIn } from './standIns/audio';
import { BrowserDatePicker } from './standIns/BrowserDatePicker';
import { createBrowserMapView } from './standIns/createBrowserMapView';
import {
  createForegroundServiceStandIn,
  createLocationPermissionStandIn,
  createLocationStandIn,
} from './standIns/location';
import { createConnectivityStandIn, createTilePacksStandIn } from './standIns/network';
import { recordDeviceEvent, type PreviewDevice } from './standIns/previewDevice';
import {
  createFileStoreStandIn,
  createIndexedDbStorage,
  createKeychainStandIn,
  filePickerStandIn,
} from './standIns/storage';

const pageVisibility: AppVisibility = {
  subscribe(listener) {
    const handleChange = () => listener(!document.hidden);
    document.addEventListener('visibilitychange', handleChange);
    return () => document.removeEventListener('visibilitychange', handleChange);
  },
};

export function createBrowserServices(
  { storageName, mapAttribution }: PreviewInfo,
  device: PreviewDevice,
): Services {
  return {
    api: createHttpApi('/api'),
    MapView: createBrowserMapView(mapAttribution),
    DatePicker: BrowserDatePicker,
    tilePacks: createTilePacksStandIn(device),
    location: createLocationStandIn(device),
    locationPermission: createLocationPermissionStandIn(device),
    foregroundService: createForegroundServiceStandIn(device),
    speech: createSpeechStandIn(device),
    tonePlayer: createTonePlayerStandIn(device),
    haptics: { triggerPulse: () => recordDeviceEvent(device, 'pulse') },
    screenLock: { setKeepAwake: isEnabled => device.setState({ isKeepAwakeEnabled: isEnabled }) },
    keychain: createKeychainStandIn(createIndexedDbStorage(`${storageName}_keychain`)),
    storage: createIndexedDbStorage(`${storageName}_storage`),
    files: createFileStoreStandIn(createIndexedDbStorage(`${storageName}_files`), device),
    filePicker: filePickerStandIn,
    shareSheet: { shareText: text => Promise.resolve(recordDeviceEvent(device, 'share', text)) },
    connectivity: createConnectivityStandIn(device),
    appVisibility: pageVisibility,
    clock: systemClock,
    appInfo: { version, platform: 'preview' },
  };
}
