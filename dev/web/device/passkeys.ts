import type {
  PasskeyAuthenticator,
  WebAuthnJson,
} from '../../../src/domain/device/device-services';

async function serializeCredential(
  request: Promise<Credential | null>,
): Promise<WebAuthnJson | null> {
  try {
    const credential = (await request) as PublicKeyCredential | null;
    return credential && (credential.toJSON() as WebAuthnJson);
  } catch (error) {
    // WebAuthn reports a cancelled prompt under this name.
    if (error instanceof DOMException && error.name === 'NotAllowedError') return null;
    throw error;
  }
}

export const browserPasskeys: PasskeyAuthenticator = {
  // The server's relying party is `localhost`; WebAuthn does not accept an IP address.
  isSupported: () => location.hostname === 'localhost',
  createCredential(options) {
    const publicKey = PublicKeyCredential.parseCreationOptionsFromJSON(
      options as unknown as PublicKeyCredentialCreationOptionsJSON,
    );
    return serializeCredential(navigator.credentials.create({ publicKey }));
  },
  getCredential(options) {
    const publicKey = PublicKeyCredential.parseRequestOptionsFromJSON(
      options as unknown as PublicKeyCredentialRequestOptionsJSON,
    );
    return serializeCredential(navigator.credentials.get({ publicKey }));
  },
};
