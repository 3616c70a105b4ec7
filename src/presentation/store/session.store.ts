import { create } from 'zustand';
import * as authService from '../../infrastructure/services/auth.service';
import { offlineCache } from '../../infrastructure/services/cache.service';
import { setAccessToken } from '../../infrastructure/services/connection.service';
import { useAccountStore } from './account.store';
import { signOutEvents } from './app-events';
import { getDeviceServices } from './device-services';
import { queueRevocation } from './session-revocation';
import { startSync } from './start-sync';

interface SessionState {
  /** `expired` is signed out because the server refused the token. */
  status: 'restoring' | 'signedIn' | 'signedOut' | 'expired';
}

export const useSessionStore = create<SessionState>(() => ({ status: 'restoring' }));

let currentSession: { token: string; stopSync(): void } | undefined;

/** Needs no network, so that starting offline keeps the user signed in. */
export function openSession(token: string): void {
  currentSession?.stopSync();
  // Work that settled after the previous sign-out may have written to a store.
  signOutEvents.emit();
  setAccessToken(token);
  currentSession = { token, stopSync: startSync(getDeviceServices().apiUrl, token) };
  void useAccountStore.getState().refresh();
  useSessionStore.setState({ status: 'signedIn' });
}

/** Stops all network activity and resets the stores. The stored token and cache remain. */
export function closeSession(status: Exclude<SessionState['status'], 'signedIn'>): void {
  currentSession?.stopSync();
  currentSession = undefined;
  setAccessToken(null);
  useSessionStore.setState({ status });
  signOutEvents.emit();
}

/** Removes the session and all of the user's data from this phone, without calling the server. */
export async function clearSession(status: 'signedOut' | 'expired' = 'signedOut'): Promise<void> {
  closeSession(status);
  const { tokenStore, push } = getDeviceServices();
  await Promise.all([offlineCache.clear(), tokenStore.clearToken(), push.clearNotifications()]);
}

/** Signs out on this phone at once, and on the server as soon as it can be reached. */
export async function signOut(): Promise<void> {
  if (!currentSession) return;
  await Promise.all([queueRevocation(currentSession.token), clearSession()]);
}

async function completeSignIn(token: string): Promise<void> {
  // A cache can outlive its token, for example when the keychain entry becomes unreadable.
  await offlineCache.clear();
  await getDeviceServices().tokenStore.writeToken(token);
  openSession(token);
}

export const { requestSignInCode } = authService;

export async function signInWithCode(email: string, code: string): Promise<void> {
  const { token } = await authService.verifySignInCode(email, code, getDeviceServices().deviceName);
  await completeSignIn(token);
}

export async function signInWithPasskey(): Promise<void> {
  const { passkeys, deviceName } = getDeviceServices();
  const result = await authService.verifyPasskey(passkeys, deviceName);
  if (result) await completeSignIn(result.token);
}
