import { DAY_MS, MINUTE_MS, routes } from '@hearthbeam/contract';
import { expect, test } from 'vitest';
import { ApiClient } from '../../../dev/api-client';
import { setUpEnvironment } from '../support/test-environment';
import { waitUntil } from '../support/wait-until';

const environment = setUpEnvironment();

async function signInOnTwoDevices() {
  const phone = await environment.signIn();
  return { phone, tablet: await environment.signIn({ email: phone.user.email }) };
}

test('the device list has the current session first', async () => {
  const { phone } = await signInOnTwoDevices();
  const { sessions } = await phone.call(routes.listSessions);
  expect(sessions.map(session => session.current)).toEqual([true, false]);
});

test('signing out ends only that session', async () => {
  const { phone, tablet } = await signInOnTwoDevices();
  await phone.call(routes.signOut);
  await expect(phone.call(routes.getAccount)).rejects.toMatchObject({ status: 401 });
  expect((await tablet.call(routes.listSessions)).sessions).toHaveLength(1);
});

test('signing another device out ends its requests and live connection on another replica', async () => {
  const { apiUrl } = await environment.startReplica();
  const { phone, tablet } = await signInOnTwoDevices();
  const { socket } = await tablet.connectLive(apiUrl);
  const { sessions } = await phone.call(routes.listSessions);

  await phone.call(routes.deleteSession, { params: { id: sessions[1].id } });

  await waitUntil('the socket to close', () => socket.disconnected);
  await expect(new ApiClient(apiUrl, tablet.token).call(routes.listNotices)).rejects.toMatchObject({
    status: 401,
  });
});

test('a session that is deleted without an announcement stops working within a minute', async () => {
  const phone = await environment.signIn();
  await phone.call(routes.getAccount);
  await environment.db.deleteFrom('sessions').where('userId', '=', phone.user.id).execute();
  environment.clock.nowMs += MINUTE_MS;
  await expect(phone.call(routes.getAccount)).rejects.toMatchObject({ status: 401 });
});

test('a session expires after 90 days unused, and use extends it', async () => {
  const { phone, tablet } = await signInOnTwoDevices();
  environment.clock.nowMs += 89 * DAY_MS;
  await phone.call(routes.getAccount);
  environment.clock.nowMs += DAY_MS;
  await expect(tablet.call(routes.getAccount)).rejects.toMatchObject({ status: 401 });
  expect((await phone.call(routes.listSessions)).sessions).toHaveLength(1);
});

test('expired sessions, codes and rate limits are deleted', async () => {
  const phone = await environment.signIn();
  await phone.call(routes.requestSignInCode, { body: { email: phone.user.email } });
  await environment.advanceClock(90 * DAY_MS);
  for (const table of ['sessions', 'signInCodes', 'rateLimits'] as const)
    expect(await environment.db.selectFrom(table).selectAll().execute(), table).toEqual([]);
});
