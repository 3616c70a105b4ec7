import { MINUTE_MS, routes, SECOND_MS } from '@hearthbeam/contract';
import { act, screen } from '@testing-library/react-native';
import { updateAccount, useAccountStore } from '../../../src/presentation/store/account.store';
import { useHomesStore } from '../../../src/presentation/store/homes.store';
import {
  requestSignInCode,
  signInWithCode,
  signOut,
} from '../../../src/presentation/store/session.store';
import { useSignedInDevicesStore } from '../../../src/presentation/store/signed-in-devices.store';
import { setUpApp } from './support/app-harness';
import {
  advanceTime,
  expectNoText,
  expectText,
  finishTransitions,
  getButton,
  pressButton,
} from './support/interactions';

const app = setUpApp();

async function expectSessionRevoked() {
  await expect(app.account.call(routes.getAccount)).rejects.toMatchObject({ code: 'unauthorized' });
  expect(app.device.pendingRevocations).toEqual([]);
}

async function runAction(action: () => unknown) {
  await act(async () => void action());
  await finishTransitions();
}

function signIn(email: string) {
  return runAction(async () => {
    await requestSignInCode(email);
    await signInWithCode(email, app.api.getSignInCode(email));
  });
}

/** Passes each response of the fake API through `transformResponse`. */
function interceptResponses(transformResponse: (response: Response, request: Request) => unknown) {
  jest.mocked(fetch).mockImplementation(async (input, init) => {
    const request = new Request(input, init);
    return transformResponse(await app.api.fetch(request), request);
  });
}

describe('signing out', () => {
  beforeEach(() => app.launch());

  async function signOutOffline() {
    await runAction(() => app.device.setOnline(false));
    await runAction(signOut);
  }

  test('the session is revoked on the server', async () => {
    await runAction(signOut);

    await expectSessionRevoked();
  });

  test('offline, the session is revoked when the connection returns', async () => {
    await signOutOffline();
    expect(app.device.pendingRevocations).toEqual([app.account.token]);

    await runAction(() => app.device.setOnline(true));

    await expectSessionRevoked();
  });

  test('a pending revocation survives a restart and leaves the next user signed in', async () => {
    await signOutOffline();
    screen.unmount();
    app.device.setOnline(true);
    app.device.storedToken = app.createAccount('next@example.com').token;

    await app.launch();

    await expectSessionRevoked();
    expectText('No devices yet');
  });

  test('an unresponsive server delays the revocation but not the sign-out', async () => {
    app.api.isUnresponsive = true;
    await runAction(signOut);
    expect(getButton('Send code')).toBeOnTheScreen();

    app.api.isUnresponsive = false;
    await advanceTime(MINUTE_MS);

    await expectSessionRevoked();
  });

  test("the user's notifications are removed from the system's list", async () => {
    await runAction(signOut);

    expect(app.device.services.push.clearNotifications).toHaveBeenCalled();
  });

  test('a save that was still queued is not sent, nor reported as an expired session', async () => {
    await runAction(signOut);

    await expect(updateAccount({ displayName: 'Late' })).rejects.toMatchObject({
      code: 'cancelled',
    });
    expectNoText(/You've been signed out/);
  });

  test('data stored after sign-out does not reach the next user', async () => {
    await runAction(signOut);
    useSignedInDevicesStore.setState({ data: [{ deviceName: 'Tablet' }] });

    await signIn('next@example.com');

    expect(useSignedInDevicesStore.getState().data).toBeNull();
  });
});

test('a phone whose time zone is a bare offset can sign in', async () => {
  app.device.storedToken = null;
  await app.launch();
  jest
    .spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions')
    .mockReturnValueOnce({ timeZone: 'GMT+05:30' });

  await signIn('next@example.com');

  expectText('No devices yet');
});

test('one failing route is retried at intervals, not in a loop', async () => {
  await app.launch();
  let failureCount = 0;
  interceptResponses(async (response, { url }) => {
    if (url.endsWith('/homes')) {
      failureCount += 1;
      return new Response('Bad Gateway', { status: 502 });
    }
    await new Promise(resolve => setTimeout(resolve, 50));
    return response;
  });

  await runAction(useHomesStore.getState().refresh);
  await advanceTime(10 * SECOND_MS);

  expect(failureCount).toBe(6);
});

test('responses to two saves that arrive out of order leave both changes shown', async () => {
  await app.launch();
  const delaysMs = [200, 0];
  interceptResponses(async (response, { method }) => {
    if (method === 'PATCH') await new Promise(resolve => setTimeout(resolve, delaysMs.shift()));
    return response;
  });

  await runAction(() =>
    ['missions', 'schedules'].map(topic => updateAccount({ noticeSettings: { [topic]: false } })),
  );

  expect(useAccountStore.getState().data.noticeSettings).toMatchObject({
    missions: false,
    schedules: false,
  });
});

test('a state change of an appliance that is not listed yet reloads Home', async () => {
  await app.launch();
  const { state } = await app.account.addAppliance('tv', { power: true });

  await app.emitLiveEvent({ type: 'state', state });
  await finishTransitions();

  expect(getButton('Turn off TV')).toBeOnTheScreen();
});

test("an off timer counts down on the server's clock", async () => {
  app.serverClockOffsetMs = 10 * MINUTE_MS;
  interceptResponses(response => {
    response.headers.set('Date', new Date(Date.now() + app.serverClockOffsetMs).toUTCString());
    return response;
  });
  await app.account.addAppliance('fan', { power: true });
  await app.launch();
  await pressButton('Fan');

  await pressButton('Turn off in…');
  await pressButton('30 min');

  expectText(/^In 30\smin,/);
});

test('a tapped notification marks its own notice as read, and no other', async () => {
  await app.account.addAppliance('ac', { power: true });
  await app.account.call(routes.setMissionOptIn, { body: { missionOptIn: true } });
  for (const minutes of [20, 40]) {
    const startAt = new Date(Date.now() + minutes * MINUTE_MS);
    app.api.announceMission({
      startAt,
      endAt: new Date(startAt.getTime() + MINUTE_MS),
      offsetC: 2,
    });
  }
  const { notices } = await app.account.call(routes.listNotices);
  await app.launch();

  await runAction(() => app.device.tapNotification('missions', notices[1].id));

  expect(await app.account.call(routes.listNotices)).toMatchObject({
    notices: [{ read: false }, { read: true }],
  });
});
