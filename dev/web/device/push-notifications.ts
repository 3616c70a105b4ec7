import { idSchema, noticeLinkSchema } from '@hearthbeam/contract';
import { z } from 'zod';
import type { PushNotifications } from '../../../src/domain/device/push-notifications';
import type { BenchClient } from '../bench-client';

const PUSH_TOKEN_STORAGE_KEY = 'dev.pushToken';

/** What the bench posts to the app's frame when a push is clicked. */
const tapMessageSchema = z.object({
  tappedLink: noticeLinkSchema,
  noticeId: idSchema.default('unknown'),
});
export type TapMessage = z.infer<typeof tapMessageSchema>;

function getPushToken(): string {
  const token = localStorage.getItem(PUSH_TOKEN_STORAGE_KEY) ?? crypto.randomUUID();
  localStorage.setItem(PUSH_TOKEN_STORAGE_KEY, token);
  return token;
}

export function createPushNotifications({ store }: BenchClient): PushNotifications {
  const hasPermission = (): Promise<boolean> =>
    Promise.resolve(!store.getState().phone.areNotificationsRefused);
  // `?tappedLink=inbox` stands for a tap on a notification that launched the app.
  let launchTap = tapMessageSchema.safeParse(
    Object.fromEntries(new URLSearchParams(location.search)),
  ).data;

  return {
    requestPermission: hasPermission,
    hasPermission,
    subscribeToToken(listener) {
      listener({ platform: 'android', token: getPushToken() });
      return () => undefined;
    },
    subscribeToTaps(listener) {
      function handleMessage({ origin, data }: MessageEvent): void {
        const message = tapMessageSchema.safeParse(data);
        if (origin === location.origin && message.success)
          listener(message.data.tappedLink, message.data.noticeId);
      }
      addEventListener('message', handleMessage);
      if (launchTap) listener(launchTap.tappedLink, launchTap.noticeId);
      launchTap = undefined;
      return () => removeEventListener('message', handleMessage);
    },
    // The bench already shows the push that the server sent for this notice.
    displayNotice: () => Promise.resolve(),
    clearNotifications: () => Promise.resolve(),
  };
}
