import { routes, timeZoneSchema, type SignInResult } from '@hearthbeam/contract';
import { callApi, sendRequest } from '../../data/api-client';
import { hasErrorCode } from '../../domain/api-error';
import type { PasskeyAuthenticator } from '../../domain/device/device-services';

export async function requestSignInCode(email: string): Promise<void> {
  await callApi(routes.requestSignInCode, { body: { email } });
}

export function verifySignInCode(
  email: string,
  code: string,
  deviceName: string,
): Promise<SignInResult> {
  // Android can report a bare offset such as GMT+05:30, which the server would refuse.
  const timeZone = timeZoneSchema.safeParse(Intl.DateTimeFormat().resolvedOptions().timeZone).data;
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

/** Also resolves if the session of `token` has already ended. */
export async function revokeSession(token: string): Promise<void> {
  try {
    await sendRequest(routes.signOut, { token });
  } catch (error) {
    if (!hasErrorCode(error, 'unauthorized')) throw error;
  }
}
