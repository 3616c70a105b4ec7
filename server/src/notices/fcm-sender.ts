import { DAY_MS, SECOND_MS } from '@hearthbeam/contract';
import { gaxios, type AuthClient } from 'google-auth-library';
import { z } from 'zod';
import type { Clock } from '../runtime/clock';
import type { PushSender } from './types';

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;
const MAX_TIME_TO_LIVE_MS = 28 * DAY_MS;

const errorBodySchema = z.object({
  error: z.object({
    message: z.string(),
    details: z.array(
      z.object({
        errorCode: z.string().optional(),
        fieldViolations: z.array(z.object({ field: z.string() })).default([]),
      }),
    ),
  }),
});

/** INVALID_ARGUMENT also reports a bad payload, so it counts only when it names the token. */
function isInvalidTokenError(error: unknown): boolean {
  if (!(error instanceof gaxios.GaxiosError)) return false;
  const body = errorBodySchema.safeParse(error.response?.data).data;
  if (!body) return false;
  return body.error.details.some(
    ({ errorCode, fieldViolations }) =>
      errorCode === 'UNREGISTERED' ||
      (errorCode === 'INVALID_ARGUMENT' && body.error.message.includes('registration token')) ||
      fieldViolations.some(({ field }) => field === 'message.token'),
  );
}

interface FcmOptions {
  baseUrl: string;
  projectId: string;
  authClient: AuthClient;
  clock: Clock;
}

export function createFcmSender({ baseUrl, projectId, authClient, clock }: FcmOptions): PushSender {
  const url = new URL(`/v1/projects/${projectId}/messages:send`, baseUrl).href;

  return {
    async sendPush({ token }, notice, staleAt) {
      const timeToLiveMs = Math.min(staleAt.getTime() - clock.now().getTime(), MAX_TIME_TO_LIVE_MS);
      const message = {
        token,
        notification: { title: notice.title, body: notice.body },
        data: { link: notice.link, noticeId: notice.id },
        android: {
          priority: 'HIGH',
          ttl: `${Math.max(0, Math.floor(timeToLiveMs / SECOND_MS))}s`,
          notification: { channel_id: notice.topic, tag: notice.id },
        },
      };
      try {
        await authClient.request({
          url,
          method: 'POST',
          data: { message },
          timeout: REQUEST_TIMEOUT_MS,
        });
        return 'sent';
      } catch (error) {
        if (isInvalidTokenError(error)) return 'token_invalid';
        throw error;
      }
    },
  };
}
