import {
  routes,
  type Passkey,
  type RouteRequest,
  type Session,
  type User,
} from '@hearthbeam/contract';
import { callApi } from '../../data/api-client';
import type { PasskeyAuthenticator } from '../../domain/device/device-services';

export type AccountChanges = RouteRequest<typeof routes.updateAccount>['body'];

export function getAccount(): Promise<User> {
  return callApi(routes.getAccount);
}

export function updateAccount(changes: AccountChanges): Promise<User> {
  return callApi(routes.updateAccount, { body: changes });
}

export async function deleteAccount(confirmation: string): Promise<void> {
  await callApi(routes.deleteAccount, { body: { confirmation } });
}

export async function listSessions(): Promise<Session[]> {
  return (await callApi(routes.listSessions)).sessions;
}

export async function deleteSession(id: string): Promise<void> {
  await callApi(routes.deleteSession, { params: { id } });
}

export async function listPasskeys(): Promise<Passkey[]> {
  return (await callApi(routes.listPasskeys)).passkeys;
}

/** Resolves to null when the user cancels the system prompt. */
export async function createPasskey(
  authenticator: PasskeyAuthenticator,
  deviceName: string,
): Promise<Passkey | null> {
  const { challengeId, options } = await callApi(routes.createEnrolmentChallenge);
  const credential = await authenticator.createCredential(options);
  if (!credential) return null;
  return callApi(routes.createPasskey, { body: { challengeId, credential, deviceName } });
}

export async function deletePasskey(id: string): Promise<void> {
  await callApi(routes.deletePasskey, { params: { id } });
}
