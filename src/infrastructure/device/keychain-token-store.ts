import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { TokenStore } from '../../domain/device/device-services';

const KEYCHAIN_SERVICE = 'app.hearthbeam.session';

export const keychainTokenStore: TokenStore = {
  async readToken() {
    try {
      const credentials = await getGenericPassword({ service: KEYCHAIN_SERVICE });
      return credentials ? credentials.password : null;
    } catch (error) {
      // The entry is kept, because the keystore failure may be transient.
      console.error('Reading the session token from the keychain failed', error);
      return null;
    }
  },

  async writeToken(token) {
    // Also deletes the Android Keystore key, which cannot encrypt once it has been invalidated.
    await resetGenericPassword({ service: KEYCHAIN_SERVICE });
    await setGenericPassword('session', token, {
      service: KEYCHAIN_SERVICE,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },

  async clearToken() {
    await resetGenericPassword({ service: KEYCHAIN_SERVICE });
  },
};
