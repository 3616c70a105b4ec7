import { DURATIONS_MS, routes } from '@hearthbeam/contract';
import { expect, test } from 'vitest';
import { ApiClient } from '../../../dev/api-client';
import { SoftwarePasskey } from '../../../server/test/auth/software-passkey';
import type { Backend } from '../support/backend';
import { createHome } from '../support/fixtures';

const UNAUTHORIZED = { status: 401, code: 'unauthorized' };
const INVALID_CODE = { status: 400, code: 'invalid_code', field: 'code' };

export function defineAccountTests(backend: Backend) {
  /** Requests a code for `email`, and returns the function that submits it. */
  async function requestCode(email: string) {
    const client = new ApiClient(backend.apiUrl);
    await client.call(routes.requestSignInCode, { body: { email: ` ${email.toUpperCase()} ` } });
    const body = { email, code: await backend.readSignInCode(email), timeZone: 'Asia/Tokyo' };
    return () => client.call(routes.verifySignInCode, { body });
  }

  test("the first sign-in creates an empty home in the phone's time zone", async () => {
    const submitCode = await requestCode('first@example.com');
    const { token, user } = await submitCode();

    expect(user).toMatchObject({
      email: 'first@example.com',
      displayName: 'First',
      missionOptIn: false,
    });
    expect(await new ApiClient(backend.apiUrl, token).call(routes.listHomes)).toMatchObject({
      homes: [{ name: 'My home', timeZone: 'Asia/Tokyo', rooms: [], hubs: [], appliances: [] }],
    });
  });

  test('a sign-in code works once', async () => {
    const submitCode = await requestCode('reuse@example.com');
    await submitCode();

    await expect(submitCode()).rejects.toMatchObject(INVALID_CODE);
  });

  test('a sign-in code expires', async () => {
    const submitCode = await requestCode('expiry@example.com');
    await backend.advanceClock(DURATIONS_MS.signInCodeLifetime);

    await expect(submitCode()).rejects.toMatchObject(INVALID_CODE);
  });

  test('a passkey signs in until it is deleted', async () => {
    const owner = await backend.signIn();
    const client = new ApiClient(backend.apiUrl);
    const passkey = new SoftwarePasskey();
    const { id } = await passkey.enrol(owner);
    expect((await passkey.signIn(client)).user).toEqual(owner.user);
    expect(await owner.call(routes.listPasskeys)).toMatchObject({
      passkeys: [{ id, name: 'Phone', lastUsedAt: backend.clock.now().toISOString() }],
    });

    await owner.call(routes.deletePasskey, { params: { id } });

    await expect(passkey.signIn(client)).rejects.toMatchObject({ code: 'invalid_passkey' });
  });

  test('signing out invalidates the token', async () => {
    const owner = await backend.signIn();
    await owner.call(routes.signOut);

    await expect(owner.call(routes.getAccount)).rejects.toMatchObject(UNAUTHORIZED);
  });

  test('deleting a session signs out only that device', async () => {
    const phone = await backend.signIn();
    const tablet = await backend.signIn({ email: phone.user.email });
    const { sessions } = await phone.call(routes.listSessions);

    await phone.call(routes.deleteSession, { params: sessions.find(({ current }) => !current)! });

    await expect(tablet.call(routes.getAccount)).rejects.toMatchObject(UNAUTHORIZED);
    expect(await phone.call(routes.listSessions)).toMatchObject({ sessions: [{ current: true }] });
  });

  test('an update normalizes its fields and keeps the others', async () => {
    const owner = await backend.signIn();
    await owner.call(routes.updateAccount, {
      body: {
        displayName: ' New  name ',
        timeZone: 'europe/berlin',
        noticeSettings: { missions: false },
      },
    });

    expect(await owner.call(routes.getAccount)).toEqual({
      ...owner.user,
      displayName: 'New name',
      timeZone: 'Europe/Berlin',
      noticeSettings: { missions: false, schedules: true, invitations: true },
    });
  });

  test.each([
    ['displayName', 'x'.repeat(41)],
    ['timeZone', 'Europe/Nowhere'],
  ])('an invalid %s is refused with its field', async (field, value) => {
    const owner = await backend.signIn();

    await expect(
      owner.call(routes.updateAccount, { body: { [field]: value } }),
    ).rejects.toMatchObject({ status: 400, code: 'invalid_input', field });
  });

  test('a push token is accepted', async () => {
    const owner = await backend.signIn();
    const body = { platform: 'ios', token: 'push-token' } as const;

    expect(await owner.call(routes.registerPushToken, { body })).toEqual({});
  });

  test('deleting an account ends its sessions and its shares', async () => {
    const { owner, fan } = await createHome(backend);
    const member = await backend.signIn();
    await owner.shareWith(member, [fan]);

    await owner.call(routes.deleteAccount, { body: { confirmation: 'DELETE' } });

    await expect(owner.call(routes.getAccount)).rejects.toMatchObject(UNAUTHORIZED);
    expect(await member.getAppliance(fan)).toBeUndefined();
    expect(await member.call(routes.listShares)).toEqual({ sent: [], received: [] });
  });
}
