import { MINUTE_MS, type User } from '@hearthbeam/contract';
import {
  generateAuthenticationOptions,
  generateRegistrationOptions,
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
  type PublicKeyCredentialCreationOptionsJSON,
  type PublicKeyCredentialRequestOptionsJSON,
  type WebAuthnCredential,
} from '@simplewebauthn/server';
import { decodeAttestationObject, isoBase64URL } from '@simplewebauthn/server/helpers';
import { z } from 'zod';
import { ApiError } from '../http/api-error';
import type { Settings } from '../settings';

export const CHALLENGE_LIFETIME_MS = 5 * MINUTE_MS;

/** WebAuthn allows a credential id of 1,023 bytes, which is 1,364 characters. */
export const credentialIdSchema = z.string().regex(/^[\w-]{1,1364}$/);

const credentialSchema = z.object({
  id: credentialIdSchema,
  rawId: z.string(),
  type: z.literal('public-key'),
  clientExtensionResults: z.object({}).default({}),
});
const attestationSchema = credentialSchema.extend({
  response: z.object({ clientDataJSON: z.string(), attestationObject: z.string() }),
});
const assertionSchema = credentialSchema.extend({
  response: z.object({
    clientDataJSON: z.string(),
    authenticatorData: z.string(),
    signature: z.string(),
  }),
});

/** The WebAuthn ceremonies. Both verify methods reject with the reason for a refusal. */
interface RelyingParty {
  createEnrolmentOptions(
    user: User,
    enrolledCredentialIds: string[],
  ): Promise<PublicKeyCredentialCreationOptionsJSON>;
  verifyEnrolment(response: unknown, expectedChallenge: string): Promise<WebAuthnCredential>;
  createSignInOptions(): Promise<PublicKeyCredentialRequestOptionsJSON>;
  /** Resolves to the credential's new signature count. */
  verifySignIn(
    response: unknown,
    expectedChallenge: string,
    credential: WebAuthnCredential,
  ): Promise<number>;
}

/**
 * The options ask for no attestation, which clients answer with none or with self-attestation.
 * Verifying a certificate chain instead would fetch revocation lists from URLs that the client chose.
 */
function assertNoCertificateChain(attestationObject: string): void {
  const attestation = decodeAttestationObject(isoBase64URL.toBuffer(attestationObject));
  const format = attestation.get('fmt');
  if (!['none', 'packed'].includes(format) || attestation.get('attStmt').get('x5c'))
    throw new Error('attestationObject is neither "none" nor a self-attestation');
}

/** Refuses the request if `settings` has no PASSKEY_DOMAIN. */
export function requireRelyingParty(settings: Settings): RelyingParty {
  const rpID = settings.PASSKEY_DOMAIN;
  if (!rpID)
    throw new ApiError('conflict', "Passkeys aren't available yet. Use an e-mailed code instead.");
  const expectations = {
    expectedRPID: rpID,
    // iOS reports the associated domain, and Android the hash of the app's signing certificate.
    expectedOrigin: [
      `https://${rpID}`,
      ...settings.ANDROID_CERT_FINGERPRINTS.map(
        fingerprint =>
          `android:apk-key-hash:${Buffer.from(fingerprint.replaceAll(':', ''), 'hex').toString('base64url')}`,
      ),
      ...settings.PASSKEY_EXTRA_ORIGINS,
    ],
  };

  return {
    createEnrolmentOptions: (user, enrolledCredentialIds) =>
      generateRegistrationOptions({
        rpID,
        rpName: 'Hearthbeam',
        userID: new TextEncoder().encode(user.id),
        userName: user.email,
        userDisplayName: user.displayName,
        timeout: CHALLENGE_LIFETIME_MS,
        excludeCredentials: enrolledCredentialIds.map(id => ({ id })),
        authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
      }),

    async verifyEnrolment(response, expectedChallenge) {
      const attestation = attestationSchema.parse(response);
      assertNoCertificateChain(attestation.response.attestationObject);
      const { registrationInfo } = await verifyRegistrationResponse({
        ...expectations,
        expectedChallenge,
        response: attestation,
      });
      if (registrationInfo?.credential.id !== attestation.id)
        throw new Error('Attestation is invalid or names another credential id');
      return registrationInfo.credential;
    },

    createSignInOptions: () =>
      generateAuthenticationOptions({
        rpID,
        timeout: CHALLENGE_LIFETIME_MS,
        userVerification: 'required',
      }),

    async verifySignIn(response, expectedChallenge, credential) {
      const { verified, authenticationInfo } = await verifyAuthenticationResponse({
        ...expectations,
        expectedChallenge,
        credential,
        response: assertionSchema.parse(response),
      });
      if (!verified) throw new Error('Assertion signature is invalid');
      return authenticationInfo.newCounter;
    },
  };
}
