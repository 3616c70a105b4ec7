import { SECOND_MS } from '@hearthbeam/contract';
import apn from '@parse/node-apn';
import type { PushSender } from './types';

const INVALID_TOKEN_REASONS = ['BadDeviceToken', 'ExpiredToken', 'Unregistered'];

export function createApnsSender(bundleId: string, options: apn.ProviderOptions): PushSender {
  // The library retries without a pause, so retries are left to the job queue.
  const provider = new apn.Provider({ ...options, connectionRetryLimit: 0 });

  return {
    async sendPush({ token }, notice, staleAt) {
      const notification = new apn.Notification({
        topic: bundleId,
        pushType: 'alert',
        expiry: Math.floor(staleAt.getTime() / SECOND_MS),
        collapseId: notice.id,
        threadId: notice.topic,
        alert: { title: notice.title, body: notice.body },
        sound: 'default',
        payload: { link: notice.link, noticeId: notice.id },
      });
      const [failure] = (await provider.send(notification, token)).failed;
      if (!failure) return 'sent';
      const reason = failure.response?.reason ?? String(failure.error);
      if (INVALID_TOKEN_REASONS.includes(reason)) return 'token_invalid';
      throw new Error(`APNs request failed with status ${failure.status ?? 'none'}: ${reason}`);
    },
  };
}
