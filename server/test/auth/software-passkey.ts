import { generateKeyPairSync, hash, randomBytes, sign } from 'node:crypto';
import { routes } from '@hearthbeam/contract';
import { isoCBOR } from '@simplewebauthn/server/helpers';
import type { ApiClient } from '../../../dev/api-client';

export const PASSKEY_DOMAIN = 'api.example.com';

const FLAGS = { userPresent: 0x01, userVerified: 0x04, hasCredential: 0x40 };

/** An ES256 WebAuthn credential, with the client's and the authenticator's side of each ceremony. */
export class SoftwarePasskey {
  origin = `https://${PASSKEY_DOMAIN}`;
  isUserVerified = true;
  /** Synced passkeys always report 0. */
  signatureCount = 0;
  keys = generateKeyPairSync('ec', { namedCurve: 'P-256' });

  private readonly id = randomBytes(16);

  async enrol(user: ApiClient) {
    const challenge = await user.call(routes.createEnrolmentChallenge);
    return user.call(routes.createPasskey, { body: this.createAttestation(challenge) });
  }

  async signIn(client: ApiClient) {
    const challenge = await client.call(routes.createSignInChallenge);
    return client.call(routes.verifyPasskey, { body: this.createAssertion(challenge) });
  }

  createAttestation({ challengeId, options }) {
    const { x, y } = this.keys.publicKey.export({ format: 'jwk' });
    // COSE labels: key type EC2, algorithm ES256, curve P-256, x, y.
    const publicKey = new Map([
      [1, 2],
      [3, -7],
      [-1, 1],
      [-2, Buffer.from(x!, 'base64url')],
      [-3, Buffer.from(y!, 'base64url')],
    ]);
    const authData = Buffer.concat([
      this.createAuthenticatorData(FLAGS.hasCredential),
      Buffer.alloc(16),
      Buffer.from([0, this.id.length]),
      this.id,
      isoCBOR.encode(publicKey),
    ]);
    const attestation = new Map(Object.entries({ fmt: 'none', attStmt: new Map(), authData }));
    return this.createRequestBody(challengeId, {
      clientDataJSON: this.createClientData('webauthn.create', options.challenge),
      attestationObject: Buffer.from(isoCBOR.encode(attestation)),
    });
  }

  createAssertion({ challengeId, options }) {
    const clientDataJSON = this.createClientData('webauthn.get', options.challenge);
    const authenticatorData = this.createAuthenticatorData(0);
    const signedData = Buffer.concat([authenticatorData, hash('sha256', clientDataJSON, 'buffer')]);
    const signature = sign('sha256', signedData, this.keys.privateKey);
    return this.createRequestBody(challengeId, { clientDataJSON, authenticatorData, signature });
  }

  private createClientData(type: string, challenge: string) {
    return Buffer.from(JSON.stringify({ type, challenge, origin: this.origin }));
  }

  private createAuthenticatorData(extraFlags: number) {
    const flags = FLAGS.userPresent | (this.isUserVerified ? FLAGS.userVerified : 0) | extraFlags;
    const counter = Buffer.alloc(4);
    counter.writeUInt32BE(this.signatureCount);
    return Buffer.concat([hash('sha256', PASSKEY_DOMAIN, 'buffer'), Buffer.from([flags]), counter]);
  }

  private createRequestBody(challengeId: string, fields: Record<string, Buffer>) {
    const id = this.id.toString('base64url');
    const response = Object.fromEntries(
      Object.entries(fields).map(([name, bytes]) => [name, bytes.toString('base64url')]),
    );
    return { challengeId, credential: { id, rawId: id, type: 'public-key', response } };
  }
}
