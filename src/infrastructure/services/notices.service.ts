import { routes, type Notice, type PushRegistration } from '@hearthbeam/contract';
import { callApi } from '../../data/api-client';

export async function listNotices(): Promise<Notice[]> {
  return (await callApi(routes.listNotices)).notices;
}

export async function markNoticesRead(ids: string[]): Promise<void> {
  await callApi(routes.markNoticesRead, { body: { ids } });
}

export async function registerPushToken(registration: PushRegistration): Promise<void> {
  await callApi(routes.registerPushToken, { body: registration });
}
