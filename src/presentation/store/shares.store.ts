import { routes } from '@hearthbeam/contract';
import { filterByStatus, type Invitation } from '../../domain/account/shares';
import { removeById } from '../../domain/list-updates';
import * as sharesService from '../../infrastructure/services/shares.service';
import { createResourceStore } from './create-resource-store';
import { useHomesStore } from './homes.store';

export const useSharesStore = createResourceStore({
  cacheKey: 'shares',
  schema: routes.listShares.response,
  load: sharesService.listShares,
  invalidatedBy: 'shares',
});

/** The number of invitations that the user has yet to answer. */
export function useInvitationCount(): number {
  return useSharesStore(({ data }) => filterByStatus(data?.received ?? [], 'pending').length);
}

/** Also reloads after a failure, whose usual cause is that the other person changed the share. */
async function reloadAfter(change: Promise<unknown>): Promise<void> {
  try {
    await change;
  } finally {
    await Promise.all([useSharesStore.getState().refresh(), useHomesStore.getState().refresh()]);
  }
}

export async function sendInvitation(invitation: Invitation): Promise<void> {
  const share = await sharesService.createShare(invitation);
  useSharesStore.getState().update(shares => ({
    ...shares,
    sent: [share, ...removeById(shares.sent, share.id)],
  }));
}

export function acceptInvitation(shareId: string): Promise<void> {
  return reloadAfter(sharesService.acceptShare(shareId));
}

export function declineInvitation(shareId: string): Promise<void> {
  return reloadAfter(sharesService.declineShare(shareId));
}

/** Revokes or dismisses shares as their owner, or leaves them as their member. */
export function endShares(shareIds: readonly string[]): Promise<void> {
  return reloadAfter(Promise.all(shareIds.map(sharesService.deleteShare)));
}
