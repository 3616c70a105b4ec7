import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { TokenStore } from '../../domain/device/device-services';

const SESSION_SERVICE = 'app.hearthbeam.session';
const REVOCATIONS_SERVICE = 'app.hearthbeam.revocations';
/** Cannot occur in a bearer token. */
const TOKEN_SEPARATOR = ' ';

async function readSecret(service: string): Promise<string | null> {
  try {
    const credentials = await getGenericPassword({ service });
    return credentials ? credentials.password : null;
  } catch (error) {
    // The entry is kept, because the keystore failure may be transient.
    console.error(`Reading ${service} from the keychain failed`, error);
    return null;
  }
}

/** An empty `secret` only removes the entry. */
async function writeSecret(service: string, secret: string): Promise<void> {
  // Also deletes the Android Keystore key, which cannot encrypt once it has been invalidated.
  await resetGenericPassword({ service });
  if (secret === '') return;
  await setGenericPassword('session', secret, {
    service,
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
}

export const keychainTokenStore: TokenStore = {
  readToken: () => readSecret(SESSION_SERVICE),
  writeToken: token => writeSecret(SESSION_SERVICE, token),
  clearToken: () => writeSecret(SESSION_SERVICE, ''),
  readPendingRevocations: async () =>
    (await readSecret(REVOCATIONS_SERVICE))?.split(TOKEN_SEPARATOR) ?? [],
  writePendingRevocations: tokens => writeSecret(REVOCATIONS_SERVICE, tokens.join(TOKEN_SEPARATOR)),
};
