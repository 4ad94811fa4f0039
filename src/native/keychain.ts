import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import type * as KeychainLibrary from 'react-native-keychain';
import type { Keychain } from '../shared/services/storage';

const SERVICE = 'com.spanwise.app.session';
const INSTALL_MARKER_KEY = 'keychain:written';

export function createKeychain(
  keychain: typeof KeychainLibrary,
  asyncStorage: AsyncStorageStatic,
): Keychain {
  async function clearToken() {
    await keychain.resetGenericPassword({ service: SERVICE });
  }

  return {
    async readToken() {
      // iOS keeps keychain items after an uninstall, which removes the marker.
      if ((await asyncStorage.getItem(INSTALL_MARKER_KEY)) === null) {
        await clearToken();
        return null;
      }
      const credentials = await keychain.getGenericPassword({ service: SERVICE });
      return credentials ? credentials.password : null;
    },
    async writeToken(accessToken) {
      await keychain.setGenericPassword('accessToken', accessToken, {
        service: SERVICE,
        // A re-route needs the token while the phone is locked.
        accessible: keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      await asyncStorage.setItem(INSTALL_MARKER_KEY, 'true');
    },
    clearToken,
  };
}
