import type { Notice } from '@hearthbeam/contract';
import { nanoid } from 'nanoid';
import type { Handlers } from '../handler';
import type { FakeState } from '../state';

export function addNotice(
  state: FakeState,
  content: Pick<Notice, 'topic' | 'title' | 'body' | 'link'> & { userId: string },
): void {
  state.notices.push({ ...content, id: nanoid(), read: false, createdAt: state.getTimestamp() });
}

export const noticeHandlers = {
  registerPushToken: () => ({}),

  listNotices: ({ state, user }) => ({
    notices: state.notices.filter(notice => notice.userId === user.id).reverse(),
  }),

  markNoticesRead({ state, user, body }) {
    for (const notice of state.notices) {
      if (notice.userId === user.id && body.ids.includes(notice.id)) notice.read = true;
    }
    return {};
  },
} satisfies Partial<Handlers>;
