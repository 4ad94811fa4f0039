import * as fileSystem from '@dr.pogodin/react-native-fs';
import * as notifee from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import Geolocation from '@react-native-community/geolocation';
import NetInfo from '@react-native-community/netinfo';
import * as documentPicker from '@react-native-documents/picker';
import * as keepAwake from '@sayem314/react-native-keep-awake';
import { Platform } from 'react-native';
import Config from 'react-native-config';
import * as keychain from 'react-native-keychain';
import Permissions from 'react-native-permissions';
import Sound from 'react-native-sound';
import Tts from 'react-native-tts';
import { version } from '../../package.json';
import { createHttpApi } from '../shared/services/createHttpApi';
import type { Services } from '../shared/services/Services';
import { systemClock as clock } from '../shared/services/systemClock';
import { readAppConfig } from './appConfig';
import { appVisibility } from './appVisibility';
import { createConnectivity } from './connectivity';
import { createFilePicker } from './filePicker';
import { createFileStore } from './fileStore';
import { createAndroidForegroundService, iosForegroundService } from './foregroundService';
import { haptics } from './haptics';
import { createKeychain } from './keychain';
import { createLocationService } from './location';
import { createAndroidLocationPermission, createIosLocationPermission } from './locationPermission';
import { createMapServices } from './map/createMapServices';
import { NativeDatePicker } from './NativeDatePicker';
import { createScreenLock } from './screenLock';
import { shareSheet } from './shareSheet';
import { createSpeech } from './speech';
import { createStorage } from './storage';
import { createTonePlayer } from './tonePlayer';

export async function createNativeServices(): Promise<Services> {
  const platform = Platform.OS;
  const isAndroid = platform === 'android';
  // Registers with Android before the first await, while the bundle is still loading.
  const foregroundService = isAndroid
    ? createAndroidForegroundService(notifee)
    : iosForegroundService;
  const { apiUrl, mapboxAccessToken } = readAppConfig(Config, { isReleaseBuild: !__DEV__ });

  return {
    ...(await createMapServices(mapboxAccessToken, clock)),
    api: createHttpApi(apiUrl),
    DatePicker: NativeDatePicker,
    location: createLocationService(Geolocation, appVisibility, clock),
    locationPermission: isAndroid
      ? createAndroidLocationPermission(Permissions)
      : createIosLocationPermission(Permissions),
    foregroundService,
    speech: createSpeech(Tts, platform, clock),
    tonePlayer: createTonePlayer(Sound, {
      platform,
      filesDirectory: fileSystem.DocumentDirectoryPath,
      clock,
    }),
    haptics,
    screenLock: createScreenLock(keepAwake, appVisibility),
    keychain: createKeychain(keychain, AsyncStorage),
    storage: createStorage(AsyncStorage),
    files: createFileStore(fileSystem),
    filePicker: createFilePicker(documentPicker, fileSystem, platform),
    shareSheet,
    connectivity: createConnectivity(NetInfo, apiUrl),
    appVisibility,
    clock,
    appInfo: { version, platform },
  };
}
