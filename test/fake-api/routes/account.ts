import { findTimeZone } from '@hearthbeam/contract/next-run';
import { ApiError } from '../../../server/src/http/api-error';
import { filterByOwner } from '../access';
import type { Handlers } from '../handler';
import { deleteAppliance } from './appliances';

export const accountHandlers = {
  getAccount: ({ user }) => user,

  updateAccount({ user, body }) {
    const timeZone = findTimeZone(body.timeZone ?? user.timeZone);
    if (!timeZone) throw new ApiError('invalid_input', 'Choose a time zone.', 'timeZone');
    const noticeSettings = { ...user.noticeSettings, ...body.noticeSettings };
    return Object.assign(user, body, { timeZone, noticeSettings });
  },

  // Rows that only this user could read stay in memory, unreachable.
  deleteAccount({ state, user }) {
    for (const { id } of filterByOwner(state.appliances, user.id)) deleteAppliance(state, id);
    state.shares = state.shares.filter(share => share.memberEmail !== user.email);
    state.sessions = state.sessions.filter(session => session.user !== user);
    state.passkeys = state.passkeys.filter(passkey => passkey.user !== user);
    state.users = state.users.filter(other => other !== user);
    return {};
  },
} satisfies Partial<Handlers>;
