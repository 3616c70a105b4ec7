import type { ServerContext } from '../context';
import type { Transaction } from '../db/transaction';
import { getViewerIds } from './queries';

/** Lets other features update what refers to the appliances, while they still exist. */
export type OnAppliancesDeleting = (
  transaction: Transaction,
  applianceIds: string[],
) => Promise<void>;

export async function deleteAppliances(
  { live }: ServerContext,
  transaction: Transaction,
  applianceIds: string[],
  onAppliancesDeleting: OnAppliancesDeleting,
): Promise<void> {
  if (applianceIds.length === 0) return;
  const viewerIds = await getViewerIds(transaction.db, applianceIds);
  await onAppliancesDeleting(transaction, applianceIds);
  await transaction.db.deleteFrom('appliances').where('id', 'in', applianceIds).execute();
  transaction.afterCommit(() => live.invalidate([...viewerIds.values()].flat(), 'homes', 'shares'));
}
