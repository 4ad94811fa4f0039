import type { ComponentType } from 'react';
import type { Api } from './Api';
import type { Haptics, Speech, TonePlayer } from './feedback';
import type { ForegroundService, LocationPermission, LocationService } from './location';
import type { MapViewProps, TilePacks } from './map';
import type { FilePicker, FileStore, Keychain, KeyValueStorage } from './storage';
import type {
  AppInfo,
  AppVisibility,
  Clock,
  Connectivity,
  DatePickerProps,
  ScreenLock,
  ShareSheet,
} from './system';

/** Everything that the app needs from the device and the network. An entry point provides it. */
export interface Services {
  api: Api;
  MapView: ComponentType<MapViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
  tilePacks: TilePacks;
  location: LocationService;
  locationPermission: LocationPermission;
  foregroundService: ForegroundService;
  speech: Speech;
  tonePlayer: TonePlayer;
  haptics: Haptics;
  screenLock: ScreenLock;
  keychain: Keychain;
  storage: KeyValueStorage;
  files: FileStore;
  filePicker: FilePicker;
  shareSheet: ShareSheet;
  connectivity: Connectivity;
  appVisibility: AppVisibility;
  clock: Clock;
  appInfo: AppInfo;
}
