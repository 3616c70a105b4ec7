import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import PushNotificationIOS from '@react-native-community/push-notification-ios';
import { AppState, Platform } from 'react-native';
import PushMessagingAndroid from '../../../src/infrastructure/device/push/NativePushMessagingAndroid';
import { createPushNotifications } from '../../../src/infrastructure/device/push/push-notifications';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('@react-native-community/push-notification-ios', () => ({
  addEventListener: jest.fn(),
  requestPermissions: jest.fn(),
}));
jest.mock('../../../src/infrastructure/device/push/NativePushMessagingAndroid', () => ({
  getToken: jest.fn(async () => null),
  consumeTappedPush: jest.fn(async () => null),
}));

const NOTICE = {
  id: 'notice-1',
  topic: 'schedules',
  title: 'A schedule failed',
  body: '<b>Bed</b> & bath',
  link: 'schedules',
};
const TAPPED_NOTIFICATION = { id: 'notice-1', data: { link: 'missions', noticeId: 'notice-1' } };
const listener = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
});

function createPush(platform: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', platform);
  return createPushNotifications();
}

function flushPromises() {
  return new Promise(resolve => setTimeout(resolve));
}

async function enterForeground() {
  jest.mocked(AppState.addEventListener).mock.calls.forEach(([, handler]) => handler('active'));
  await flushPromises();
}

function emitPress(register, notification = TAPPED_NOTIFICATION) {
  const [handler] = register.mock.lastCall;
  handler({ type: EventType.PRESS, detail: { notification } });
}

describe('push token', () => {
  test('an Android build without push credentials emits none', async () => {
    createPush('android').subscribeToToken(listener);
    await enterForeground();

    expect(listener).not.toHaveBeenCalled();
  });

  test('Android emits the token and its replacement once each', async () => {
    jest
      .mocked(PushMessagingAndroid.getToken)
      .mockResolvedValueOnce('first')
      .mockResolvedValueOnce('first')
      .mockResolvedValueOnce('second');
    createPush('android').subscribeToToken(listener);
    await enterForeground();
    await enterForeground();

    expect(listener.mock.calls).toEqual([
      [{ platform: 'android', token: 'first' }],
      [{ platform: 'android', token: 'second' }],
    ]);
  });

  test('iOS emits the token of its APNs registration', async () => {
    const push = createPush('ios');
    const [, onRegister] = jest.mocked(PushNotificationIOS.addEventListener).mock.lastCall;
    jest
      .mocked(PushNotificationIOS.requestPermissions)
      .mockImplementationOnce(() => onRegister('0a1b'));
    push.subscribeToToken(listener);
    await flushPromises();

    expect(listener.mock.calls).toEqual([[{ platform: 'ios', token: '0a1b' }]]);
  });

  test('subscribing does not show the iOS permission prompt', async () => {
    jest
      .mocked(notifee.getNotificationSettings)
      .mockResolvedValueOnce({ authorizationStatus: AuthorizationStatus.NOT_DETERMINED });
    createPush('ios').subscribeToToken(listener);
    await flushPromises();

    expect(PushNotificationIOS.requestPermissions).not.toHaveBeenCalled();
  });
});

describe('notification taps', () => {
  test('a tap before the first subscription is delivered once', () => {
    const push = createPush('ios');
    emitPress(notifee.onForegroundEvent);
    const unsubscribe = push.subscribeToTaps(listener);
    unsubscribe();
    push.subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([['missions', 'notice-1']]);
  });

  test('a launching tap that Android reports twice is delivered once', async () => {
    jest
      .mocked(notifee.getInitialNotification)
      .mockResolvedValueOnce({ notification: TAPPED_NOTIFICATION });
    createPush('android').subscribeToTaps(listener);
    emitPress(notifee.onBackgroundEvent);
    await flushPromises();

    expect(listener.mock.calls).toEqual([['missions', 'notice-1']]);
  });

  test('a tapped Android push is delivered on return to the foreground', async () => {
    createPush('android').subscribeToTaps(listener);
    jest
      .mocked(PushMessagingAndroid.consumeTappedPush)
      .mockResolvedValueOnce(TAPPED_NOTIFICATION.data);
    await enterForeground();

    expect(listener.mock.calls).toEqual([['missions', 'notice-1']]);
  });

  test('a tap on a displayed notice carries its id', async () => {
    const push = createPush('ios');
    push.subscribeToTaps(listener);
    await push.displayNotice(NOTICE);
    emitPress(notifee.onForegroundEvent, jest.mocked(notifee.displayNotification).mock.lastCall[0]);

    expect(listener.mock.calls).toEqual([['schedules', 'notice-1']]);
  });

  test('an unknown link opens the inbox', () => {
    createPush('ios').subscribeToTaps(listener);
    emitPress(notifee.onForegroundEvent, {
      id: 'notice-2',
      data: { link: 'settings', noticeId: 'notice-2' },
    });

    expect(listener.mock.calls).toEqual([['inbox', 'notice-2']]);
  });
});

describe('displaying a notice', () => {
  test('each topic has an Android channel with its id', () => {
    createPush('android');

    const [channels] = jest.mocked(notifee.createChannels).mock.lastCall;
    expect(channels.map(channel => channel.id)).toEqual(['missions', 'schedules', 'invitations']);
  });

  test.each([
    ['android', '&lt;b>Bed&lt;/b> &amp; bath'],
    ['ios', '<b>Bed</b> & bath'],
  ])('markup in the body stays text on %s', async (platform, body) => {
    await createPush(platform).displayNotice(NOTICE);

    expect(notifee.displayNotification).toHaveBeenCalledWith(expect.objectContaining({ body }));
  });

  test('nothing is displayed in the background, where the system shows the push', async () => {
    AppState.currentState = 'background';
    await createPush('android').displayNotice(NOTICE);

    expect(notifee.displayNotification).not.toHaveBeenCalled();
  });
});
