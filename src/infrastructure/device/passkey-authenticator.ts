import {
  Passkey,
  type PasskeyCreateRequest,
  type PasskeyCreateResult,
  type PasskeyError,
  type PasskeyGetRequest,
  type PasskeyGetResult,
} from 'react-native-passkey';
import type { PasskeyAuthenticator, WebAuthnJson } from '../../domain/device/device-services';

async function toCredentialJson(
  ceremony: Promise<PasskeyCreateResult | PasskeyGetResult>,
): Promise<WebAuthnJson | null> {
  try {
    const credential = await ceremony;
    // WebAuthn requires these three members, which the library's results may omit.
    return { type: 'public-key', rawId: credential.id, clientExtensionResults: {}, ...credential };
  } catch (cause) {
    // The library rejects with plain objects.
    const { error, message } = cause as PasskeyError;
    if (error === 'UserCancelled') {
      return null;
    }
    throw new Error(`Passkey request failed with ${error}: ${message}`, { cause });
  }
}

export const passkeyAuthenticator: PasskeyAuthenticator = {
  isSupported: () => Passkey.isSupported(),
  createCredential: options =>
    toCredentialJson(Passkey.create(options as unknown as PasskeyCreateRequest)),
  getCredential: options => toCredentialJson(Passkey.get(options as unknown as PasskeyGetRequest)),
};
