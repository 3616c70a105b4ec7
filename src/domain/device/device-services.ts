import type { HubProvisioner } from './hub-provisioner';
import type { PushNotifications } from './push-notifications';

export interface TokenStore {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
  /** The tokens of sessions that were signed out on this phone but not yet on the server. */
  readPendingRevocations(): Promise<string[]>;
  writePendingRevocations(tokens: string[]): Promise<void>;
}

export interface Connectivity {
  /** Calls `listener` with the current value and on each change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface SystemPermissions {
  /** Requests what a Bluetooth scan needs on this OS version. Resolves to whether all was granted. */
  requestPairingPermissions(): Promise<boolean>;
  openAppSettings(): Promise<void>;
}

/** WebAuthn options or credential in the standard's JSON serialization. */
export type WebAuthnJson = Record<string, unknown>;

/** `createCredential` and `getCredential` resolve to null when the user cancels the system prompt. */
export interface PasskeyAuthenticator {
  isSupported(): boolean;
  createCredential(options: WebAuthnJson): Promise<WebAuthnJson | null>;
  getCredential(options: WebAuthnJson): Promise<WebAuthnJson | null>;
}

/** Everything platform-specific. The entry point builds it and passes it to `App`. */
export interface DeviceServices {
  apiUrl: string;
  /** Shown in the list of signed-in devices, for example "iPhone". */
  deviceName: string;
  tokenStore: TokenStore;
  connectivity: Connectivity;
  permissions: SystemPermissions;
  hubProvisioner: HubProvisioner;
  passkeys: PasskeyAuthenticator;
  push: PushNotifications;
}
