import { registerPushToken } from '../../src/infrastructure/services/notices.service';
import { liveEvents, resyncEvents } from '../../src/presentation/store/app-events';
import { setDeviceServices } from '../../src/presentation/store/device-services';
import { startPushSync, usePushStore } from '../../src/presentation/store/push.store';
import { closeSession, useSessionStore } from '../../src/presentation/store/session.store';

jest.mock('../../src/infrastructure/services/notices.service');

const REGISTRATION = { platform: 'ios', token: 'token' };
const NOTICE = { id: 'notice', topic: 'missions', title: 'Energy mission started' };

let push;
let stopPushSync;

function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}

function emitNotice() {
  liveEvents.emit([{ type: 'notice', notice: NOTICE }]);
  return flushPromises();
}

function emitResync() {
  resyncEvents.emit();
  return flushPromises();
}

beforeEach(() => {
  push = {
    hasPermission: jest.fn().mockResolvedValue(true),
    displayNotice: jest.fn().mockResolvedValue(undefined),
    subscribeToToken: jest.fn(() => jest.fn()),
  };
  jest.mocked(registerPushToken).mockReset().mockResolvedValue();
  setDeviceServices({ push });
  useSessionStore.setState({ status: 'signedIn' });
  stopPushSync = startPushSync();
});

afterEach(() => {
  stopPushSync();
  closeSession('signedOut');
});

test('with permission, only the system displays a notice', async () => {
  await emitNotice();

  expect(push.displayNotice.mock.calls).toEqual([[NOTICE]]);
  expect(usePushStore.getState().bannerNotice).toBeNull();
});

test('without permission, only the banner displays a notice', async () => {
  push.hasPermission.mockResolvedValue(false);
  await emitNotice();

  expect(push.displayNotice).not.toHaveBeenCalled();
  expect(usePushStore.getState().bannerNotice).toBe(NOTICE);
});

test('the banner displays a notice that the system failed to display', async () => {
  push.displayNotice.mockRejectedValue(new Error('No channel'));
  await emitNotice();

  expect(usePushStore.getState().bannerNotice).toBe(NOTICE);
});

test('a notice that arrives just before sign-out is not kept for the next user', async () => {
  push.hasPermission.mockResolvedValue(false);
  const delivery = emitNotice();
  closeSession('signedOut');
  await delivery;

  expect(usePushStore.getState().bannerNotice).toBeNull();
});

test('a failed token registration is repeated on resync until it succeeds', async () => {
  jest.mocked(registerPushToken).mockRejectedValueOnce(new Error('Offline'));
  const [emitToken] = push.subscribeToToken.mock.lastCall;
  emitToken(REGISTRATION);
  await emitResync();
  await emitResync();

  expect(jest.mocked(registerPushToken).mock.calls).toEqual([[REGISTRATION], [REGISTRATION]]);
});

test('the permission is checked again on return to the foreground', async () => {
  push.hasPermission.mockResolvedValue(false);
  await emitResync();

  expect(usePushStore.getState().hasPermission).toBe(false);
});
