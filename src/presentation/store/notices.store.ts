import { noticeSchema, type Notice } from '@hearthbeam/contract';
import { z } from 'zod';
import * as noticesService from '../../infrastructure/services/notices.service';
import { liveEvents } from './app-events';
import { selectIsOffline, useConnectionStore } from './connection.store';
import { createResourceStore } from './create-resource-store';
import { showError } from './feedback.store';

/** Leaves out the notices of invitations, because the inbox shows the invitations themselves. */
async function listInboxNotices(): Promise<Notice[]> {
  return (await noticesService.listNotices()).filter(notice => notice.topic !== 'invitations');
}

export const useNoticesStore = createResourceStore({
  cacheKey: 'notices',
  schema: z.array(noticeSchema),
  load: listInboxNotices,
  invalidatedBy: 'notices',
});

export function useUnreadNoticeCount(): number {
  return useNoticesStore(({ data }) => data?.filter(notice => !notice.read).length ?? 0);
}

/** Shows the change at once, and reloads afterwards, which reverts it if the request failed. */
export function markNoticesRead(noticeIds: string[]): void {
  if (selectIsOffline(useConnectionStore.getState())) return;
  const { update, refresh } = useNoticesStore.getState();
  update(notices =>
    notices.map(notice => (noticeIds.includes(notice.id) ? { ...notice, read: true } : notice)),
  );
  void noticesService.markNoticesRead(noticeIds).catch(showError).then(refresh);
}

liveEvents.subscribe(events => {
  if (events.some(event => event.type === 'notice')) void useNoticesStore.getState().refresh();
});
