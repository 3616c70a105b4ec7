import { noticeLinkSchema, type NoticeLink } from '@hearthbeam/contract';
import notifee, { EventType, type Event, type Notification } from '@notifee/react-native';
import { Platform } from 'react-native';
import { addForegroundListener } from './app-foreground';
import PushMessagingAndroid from './NativePushMessagingAndroid';

type TapListener = (link: NoticeLink) => void;

interface NotificationTapSource {
  subscribe(listener: TapListener): () => void;
}

/**
 * notifee reports taps on its own notifications and on iOS pushes. A tap on an Android push arrives
 * in the activity's intent. The last tap without a listener is kept for the next subscriber.
 */
export function createNotificationTapSource(): NotificationTapSource {
  const listeners = new Set<TapListener>();
  let pendingLink: NoticeLink | null = null;
  let lastNotificationId: string | undefined;

  function emitLink(value: unknown): void {
    const { data: link } = noticeLinkSchema.safeParse(value);
    if (link) {
      pendingLink = listeners.size === 0 ? link : null;
      listeners.forEach(listener => listener(link));
    }
  }

  function handleTap(notification: Notification | undefined): void {
    // Android can report the launching tap both as an event and as the initial notification.
    if (notification && notification.id !== lastNotificationId) {
      lastNotificationId = notification.id;
      emitLink(notification.data?.link);
    }
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) {
      handleTap(detail.notification);
    }
  }

  function consumeIntentLink(): void {
    PushMessagingAndroid?.consumeTappedLink().then(emitLink, console.error);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(event => Promise.resolve(handleEvent(event)));
  if (Platform.OS === 'android') {
    notifee
      .getInitialNotification()
      .then(initial => handleTap(initial?.notification), console.error);
    addForegroundListener(consumeIntentLink);
  }

  return {
    subscribe(listener) {
      listeners.add(listener);
      emitLink(pendingLink);
      consumeIntentLink();
      return () => listeners.delete(listener);
    },
  };
}
