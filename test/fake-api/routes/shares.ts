import { DURATIONS_MS, LIMITS, type Share, type User } from '@hearthbeam/contract';
import { nanoid } from 'nanoid';
import { ApiError } from '../../../server/src/http/api-error';
import {
  canAccess,
  filterByOwner,
  requireById,
  requireOwnedAppliance,
  requireWithinLimit,
} from '../access';
import type { Handlers } from '../handler';
import type { FakeState, StoredShare } from '../state';
import { addNotice } from './notices';

function getShareStatus(state: FakeState, { status, expiresAt }: StoredShare): Share['status'] {
  return status === 'pending' && state.hasPassed(expiresAt) ? 'expired' : status;
}

function isActive(status: Share['status']): boolean {
  return status === 'pending' || status === 'accepted';
}

function serializeShare(state: FakeState, share: StoredShare): Share {
  const owner = requireById(state.users, share.ownerId);
  const appliances = state.appliances.filter(({ id }) => share.applianceIds.includes(id));
  return {
    ...share,
    status: getShareStatus(state, share),
    applianceIds: appliances.map(({ id }) => id),
    applianceNames: appliances.map(({ name }) => name),
    ownerName: owner.displayName,
    ownerEmail: owner.email,
  };
}

/** Members, and people whose invitation is still open. */
export function listMemberEmails(state: FakeState, applianceId: string): string[] {
  const shares = state.shares.filter(
    share => share.applianceIds.includes(applianceId) && isActive(getShareStatus(state, share)),
  );
  return [...new Set(shares.map(share => share.memberEmail))].sort();
}

/** Includes expired invitations. */
function listReceivedShares(state: FakeState, user: User): StoredShare[] {
  return state.shares.filter(share => share.memberEmail === user.email && isActive(share.status));
}

export const shareHandlers = {
  listShares: ({ state, user }) => ({
    sent: filterByOwner(state.shares, user.id)
      .map(share => serializeShare(state, share))
      .reverse(),
    received: listReceivedShares(state, user)
      .map(share => serializeShare(state, share))
      .filter(share => isActive(share.status))
      .reverse(),
  }),

  createShare({ state, user, body: { applianceIds, memberEmail } }) {
    const invitee = state.users.find(({ email }) => email === memberEmail);
    if (invitee === user)
      throw new ApiError('invalid_input', "That's your own address.", 'memberEmail');
    for (const id of applianceIds) {
      requireOwnedAppliance(state, user.id, id);
      const memberEmails = new Set([...listMemberEmails(state, id), memberEmail]);
      requireWithinLimit(memberEmails.size, LIMITS.membersPerAppliance);
    }
    if (invitee && applianceIds.every(id => canAccess(state, invitee.id, id))) {
      throw new ApiError('conflict', 'This person already has access.', 'memberEmail');
    }

    const expiresAt = state.getTimestamp(DURATIONS_MS.invitationLifetime);
    const repeatedShare = state.shares.find(
      share =>
        share.memberEmail === memberEmail &&
        getShareStatus(state, share) === 'pending' &&
        share.applianceIds.toSorted().join() === applianceIds.toSorted().join(),
    );
    if (repeatedShare) return serializeShare(state, Object.assign(repeatedShare, { expiresAt }));

    const share: StoredShare = {
      id: nanoid(),
      ownerId: user.id,
      applianceIds,
      memberEmail,
      memberId: null,
      status: 'pending',
      expiresAt,
    };
    state.shares.push(share);
    if (invitee) {
      addNotice(state, {
        userId: invitee.id,
        topic: 'invitations',
        link: 'inbox',
        title: 'New invitation',
        body: `${user.displayName} (${user.email}) invited you.`,
      });
    }
    return serializeShare(state, share);
  },

  acceptShare({ state, user, params }) {
    const share = requireById(listReceivedShares(state, user), params.id);
    if (getShareStatus(state, share) === 'expired') {
      throw new ApiError('expired', 'That invitation has expired.');
    }
    share.status = 'accepted';
    share.memberId = user.id;
    return serializeShare(state, share);
  },

  declineShare({ state, user, params }) {
    requireById(listReceivedShares(state, user), params.id).status = 'declined';
    return {};
  },

  deleteShare({ state, user, params }) {
    const shares = [...filterByOwner(state.shares, user.id), ...listReceivedShares(state, user)];
    requireById(shares, params.id).status = 'revoked';
    return {};
  },
} satisfies Partial<Handlers>;
