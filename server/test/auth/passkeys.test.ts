import { MINUTE_MS, routes } from '@hearthbeam/contract';
import { beforeEach, expect, test } from 'vitest';
import { ApiClient } from '../../../dev/api-client';
import { setUpEnvironment } from '../support/test-environment';
import type { TestUser } from '../support/test-user';
import { PASSKEY_DOMAIN, SoftwarePasskey } from './software-passkey';

const environment = setUpEnvironment({
  settings: {
    PASSKEY_DOMAIN,
    PASSKEY_EXTRA_ORIGINS: 'http://localhost:5173/',
    ANDROID_CERT_FINGERPRINTS: Array(32).fill('ff').join(':'),
  },
});
const REFUSED = { status: 400, code: 'invalid_passkey' };
let owner: TestUser;
let signedOutClient: ApiClient;
let passkey: SoftwarePasskey;
let passkeyId: string;

beforeEach(async () => {
  owner = await environment.signIn();
  signedOutClient = new ApiClient(environment.apiUrl);
  passkey = new SoftwarePasskey();
  passkeyId = (await passkey.enrol(owner)).id;
});

test.each([
  `https://${PASSKEY_DOMAIN}`,
  `android:apk-key-hash:${'_'.repeat(42)}8`,
  'http://localhost:5173',
])('an enrolled passkey signs in from the origin %s', async origin => {
  passkey.origin = origin;
  const { token } = await passkey.signIn(signedOutClient);
  expect(await new ApiClient(environment.apiUrl, token).call(routes.getAccount)).toEqual(
    owner.user,
  );
});

test('the list shows when a passkey was last used', async () => {
  await passkey.signIn(signedOutClient);
  expect(await owner.call(routes.listPasskeys)).toMatchObject({
    passkeys: [{ id: passkeyId, name: 'Phone', lastUsedAt: environment.clock.now().toISOString() }],
  });
});

test('a removed passkey no longer signs in', async () => {
  await owner.call(routes.deletePasskey, { params: { id: passkeyId } });
  await expect(passkey.signIn(signedOutClient)).rejects.toMatchObject(REFUSED);
});

test.each([
  ['from another origin', { origin: 'https://example.net' }],
  ['without user verification', { isUserVerified: false }],
  ['signed by another key', { keys: new SoftwarePasskey().keys }],
])('an assertion %s is refused', async (_description, changes) => {
  await expect(Object.assign(passkey, changes).signIn(signedOutClient)).rejects.toMatchObject(
    REFUSED,
  );
});

test('a signature count that does not increase is refused', async () => {
  passkey.signatureCount = 0xffffffff;
  await passkey.signIn(signedOutClient);
  await expect(passkey.signIn(signedOutClient)).rejects.toMatchObject(REFUSED);
});

test('a challenge is answered once, even concurrently', async () => {
  const body = passkey.createAssertion(await signedOutClient.call(routes.createSignInChallenge));
  const results = await Promise.allSettled(
    [1, 2].map(() => signedOutClient.call(routes.verifyPasskey, { body })),
  );
  expect(results.map(result => result.status).sort()).toEqual(['fulfilled', 'rejected']);
});

test('a challenge expires after five minutes', async () => {
  const body = passkey.createAssertion(await signedOutClient.call(routes.createSignInChallenge));
  environment.clock.nowMs += 5 * MINUTE_MS;
  await expect(signedOutClient.call(routes.verifyPasskey, { body })).rejects.toMatchObject(REFUSED);
});

test("another user's enrolment challenge is refused", async () => {
  const body = new SoftwarePasskey().createAttestation(
    await owner.call(routes.createEnrolmentChallenge),
  );
  const stranger = await environment.signIn();
  await expect(stranger.call(routes.createPasskey, { body })).rejects.toMatchObject(REFUSED);
});

test('an enrolled credential cannot be moved to another account', async () => {
  await expect(passkey.enrol(await environment.signIn())).rejects.toMatchObject({ status: 409 });
  expect((await passkey.signIn(signedOutClient)).user).toEqual(owner.user);
});

test.each([
  { id: '\u0000' },
  { id: 7 },
  { response: null },
  {
    response: {
      clientDataJSON: '!',
      attestationObject: '!',
      authenticatorData: '!',
      signature: '!',
    },
  },
])('a credential with the malformed part %j is refused', async malformedPart => {
  const assertion = passkey.createAssertion(await owner.call(routes.createSignInChallenge));
  const attestation = new SoftwarePasskey().createAttestation(
    await owner.call(routes.createEnrolmentChallenge),
  );
  for (const { credential } of [assertion, attestation]) Object.assign(credential, malformedPart);
  await expect(owner.call(routes.verifyPasskey, { body: assertion })).rejects.toMatchObject(
    REFUSED,
  );
  await expect(owner.call(routes.createPasskey, { body: attestation })).rejects.toMatchObject(
    REFUSED,
  );
});

test('a user has at most 20 passkeys', async () => {
  await Promise.allSettled(Array.from({ length: 22 }, () => new SoftwarePasskey().enrol(owner)));
  expect((await owner.call(routes.listPasskeys)).passkeys).toHaveLength(20);
});

test('a server without a passkey domain suggests a code instead', async () => {
  const { apiUrl } = await environment.startReplica({
    PASSKEY_DOMAIN: '',
    PASSKEY_EXTRA_ORIGINS: '',
  });
  await expect(passkey.signIn(new ApiClient(apiUrl))).rejects.toThrow('Use an e-mailed code');
});
