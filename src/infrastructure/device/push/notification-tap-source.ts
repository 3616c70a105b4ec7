import { idSchema, noticeLinkSchema, type NoticeLink } from '@hearthbeam/contract';
import notifee, { EventType, type Event, type Notification } from '@notifee/react-native';
import { Platform } from 'react-native';
import { z } from 'zod';
import { addForegroundListener } from './app-foreground';
import PushMessagingAndroid from './NativePushMessagingAndroid';

const tapDataSchema = z.object({
  // The inbox lists every notice, so it stands in for a screen that only a newer app has.
  link: noticeLinkSchema.catch('inbox'),
  noticeId: idSchema,
});

type TapListener = (link: NoticeLink, noticeId: string) => void;

interface NotificationTapSource {
  subscribe(listener: TapListener): () => void;
}

/**
 * notifee reports taps on its own notifications and on iOS pushes. A tap on an Android push arrives
 * in the activity's intent. The last tap without a listener is kept for the next subscriber.
 */
export function createNotificationTapSource(): NotificationTapSource {
  const listeners = new Set<TapListener>();
  let pendingTap: z.infer<typeof tapDataSchema> | null = null;
  let lastNotificationId: string | undefined;

  function emitTap(notificationData: unknown): void {
    const { data: tap } = tapDataSchema.safeParse(notificationData);
    if (tap) {
      pendingTap = listeners.size === 0 ? tap : null;
      listeners.forEach(listener => listener(tap.link, tap.noticeId));
    }
  }

  function handleTap(notification: Notification | undefined): void {
    // Android can report the launching tap both as an event and as the initial notification.
    if (notification && notification.id !== lastNotificationId) {
      lastNotificationId = notification.id;
      emitTap(notification.data);
    }
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) {
      handleTap(detail.notification);
    }
  }

  function consumeIntentTap(): void {
    PushMessagingAndroid?.consumeTappedPush().then(emitTap, console.error);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(event => Promise.resolve(handleEvent(event)));
  if (Platform.OS === 'android') {
    notifee
      .getInitialNotification()
      .then(initial => handleTap(initial?.notification), console.error);
    addForegroundListener(consumeIntentTap);
  }

  return {
    subscribe(listener) {
      listeners.add(listener);
      emitTap(pendingTap);
      consumeIntentTap();
      return () => listeners.delete(listener);
    },
  };
}
