import { getViewerIds } from '../appliances/queries';
import type { ServerContext } from '../context';
import { runTransaction, type Transaction } from '../db/transaction';
import { lockHome } from './lock-home';

/** Runs `work` under the home's lock, then tells the owner's phones to fetch the home again. */
export function changeHome<Result>(
  { db, live }: ServerContext,
  ownerId: string,
  work: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return runTransaction(db, async transaction => {
    await lockHome(transaction, ownerId);
    transaction.afterCommit(() => live.invalidate([ownerId], 'homes'));
    return work(transaction);
  });
}

export async function listMemberIds(
  transaction: Transaction,
  ownerId: string,
  applianceIds: readonly string[],
): Promise<string[]> {
  const viewerIds = await getViewerIds(transaction.db, applianceIds);
  return [...viewerIds.values()].flat().filter(viewerId => viewerId !== ownerId);
}
