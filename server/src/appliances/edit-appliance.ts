import type { Appliance } from '@hearthbeam/contract';
import type { Updateable } from 'kysely';
import type { ServerContext } from '../context';
import type { Tables } from '../db/tables';
import type { Transaction } from '../db/transaction';
import { changeHome, listMemberIds } from '../homes/change-home';
import { requireOwnedAppliance } from './access';

type ApplianceChanges = Updateable<Tables['appliances']>;

/** Stores the result of `getChanges` on an appliance of `userId`, and returns the appliance. */
export function editAppliance(
  context: ServerContext,
  userId: string,
  applianceId: string,
  getChanges: (
    appliance: Appliance,
    transaction: Transaction,
  ) => ApplianceChanges | Promise<ApplianceChanges>,
): Promise<Appliance> {
  return changeHome(context, userId, async transaction => {
    const { db } = transaction;
    const appliance = await requireOwnedAppliance(db, userId, applianceId);
    const changes = await getChanges(appliance, transaction);
    await db.updateTable('appliances').set(changes).where('id', '=', applianceId).execute();
    const memberIds = await listMemberIds(transaction, userId, [applianceId]);
    transaction.afterCommit(() => context.live.invalidate(memberIds, 'homes'));
    return requireOwnedAppliance(db, userId, applianceId);
  });
}
