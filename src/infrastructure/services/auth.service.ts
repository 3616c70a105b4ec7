import { routes, type SignInResult } from '@hearthbeam/contract';
import { callApi } from '../../data/api-client';
import type { PasskeyAuthenticator } from '../../domain/device/device-services';

export async function requestSignInCode(email: string): Promise<void> {
  await callApi(routes.requestSignInCode, { body: { email } });
}

export function verifySignInCode(
  email: string,
  code: string,
  deviceName: string,
): Promise<SignInResult> {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  return callApi(routes.verifySignInCode, { body: { email, code, timeZone, deviceName } });
}

/** Resolves to null when the user cancels the system prompt. */
export async function verifyPasskey(
  authenticator: PasskeyAuthenticator,
  deviceName: string,
): Promise<SignInResult | null> {
  const { challengeId, options } = await callApi(routes.createSignInChallenge);
  const credential = await authenticator.getCredential(options);
  if (!credential) return null;
  return callApi(routes.verifyPasskey, { body: { challengeId, credential, deviceName } });
}

export async function revokeCurrentSession(): Promise<void> {
  await callApi(routes.signOut);
}
