import { readFileSync } from 'node:fs';
import { JWT } from 'google-auth-library';
import { z } from 'zod';
import type { Clock } from '../runtime/clock';
import type { Settings } from '../settings';
import { createApnsSender } from './apns-sender';
import { createFcmSender } from './fcm-sender';
import type { PushSender } from './types';

const HTTPS_PORT = 443;
const FCM_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';

const serviceAccountSchema = z.object({
  project_id: z.string(),
  client_email: z.string(),
  private_key: z.string(),
});

function readServiceAccount(path: string): z.infer<typeof serviceAccountSchema> {
  try {
    return serviceAccountSchema.parse(JSON.parse(readFileSync(path, 'utf8')));
  } catch {
    // The cause is dropped because a JSON syntax error quotes the file, which holds a private key.
    throw new Error(
      'FCM_SERVICE_ACCOUNT_FILE is not JSON with project_id, client_email and private_key',
    );
  }
}

function createIosSender(settings: Settings): PushSender | null {
  const { APNS_KEY_FILE: key, APNS_KEY_ID: keyId, APPLE_TEAM_ID: teamId } = settings;
  if (!key || !keyId || !teamId) return null;
  const { hostname, port } = new URL(settings.APNS_URL);
  return createApnsSender(settings.APP_ID, {
    token: { key, keyId, teamId },
    address: hostname,
    port: Number(port) || HTTPS_PORT,
  });
}

function createAndroidSender(settings: Settings, clock: Clock): PushSender | null {
  if (!settings.FCM_SERVICE_ACCOUNT_FILE) return null;
  const account = readServiceAccount(settings.FCM_SERVICE_ACCOUNT_FILE);
  return createFcmSender({
    baseUrl: settings.FCM_URL,
    projectId: account.project_id,
    authClient: new JWT({
      email: account.client_email,
      key: account.private_key,
      scopes: FCM_SCOPE,
    }),
    clock,
  });
}

/** Sends through APNs and FCM, and skips a platform that `settings` has no credentials for. */
export function createPushSender(settings: Settings, clock: Clock): PushSender {
  const sendersByPlatform = {
    ios: createIosSender(settings),
    android: createAndroidSender(settings, clock),
  };
  return {
    async sendPush(registration, notice, staleAt) {
      const sender = sendersByPlatform[registration.platform];
      return sender ? await sender.sendPush(registration, notice, staleAt) : 'skipped';
    },
  };
}
