import { NOTICE_TOPICS, type Notice, type NoticeTopic } from '@hearthbeam/contract';
import notifee, {
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  type NotificationSettings,
} from '@notifee/react-native';
import { AppState, Platform } from 'react-native';
import type { PushNotifications } from '../../../domain/device/push-notifications';
import { createNotificationTapSource } from './notification-tap-source';
import { createPushTokenSource } from './push-token-source';

const CHANNEL_NAMES: Record<NoticeTopic, string> = {
  missions: 'Energy missions',
  schedules: 'Schedules',
  invitations: 'Invitations',
};

/** The server sends a notice's topic as the Android channel id. */
function createChannels(): Promise<void> {
  return notifee.createChannels(
    NOTICE_TOPICS.map(topic => ({
      id: topic,
      name: CHANNEL_NAMES[topic],
      importance: AndroidImportance.HIGH,
      sound: 'default',
    })),
  );
}

function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

/** On Android notifee parses titles and bodies as HTML, and notices contain names typed by users. */
function escapeForPlatform(text: string): string {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

async function displayNotice(notice: Notice): Promise<void> {
  // The socket can outlive the foreground, and in the background the system shows the push itself.
  if (AppState.currentState === 'background') {
    return;
  }
  await notifee.displayNotification({
    id: notice.id,
    title: escapeForPlatform(notice.title),
    body: escapeForPlatform(notice.body),
    data: { link: notice.link, noticeId: notice.id },
    android: {
      channelId: notice.topic,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
      style: { type: AndroidStyle.BIGTEXT, text: escapeForPlatform(notice.body) },
    },
    ios: { sound: 'default' },
  });
}

/** Call once from the entry point: notifee needs its background handler before any component. */
export function createPushNotifications(): PushNotifications {
  const tokenSource = createPushTokenSource();
  const tapSource = createNotificationTapSource();
  createChannels().catch(console.error);

  return {
    async requestPermission() {
      const settings = await notifee.requestPermission();
      tokenSource.refreshToken();
      return isAuthorized(settings);
    },
    hasPermission: async () => isAuthorized(await notifee.getNotificationSettings()),
    subscribeToToken: tokenSource.subscribe,
    subscribeToTaps: tapSource.subscribe,
    displayNotice,
    clearNotifications: () => notifee.cancelDisplayedNotifications().catch(console.error),
  };
}
