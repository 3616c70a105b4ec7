import { planCommand, type UserAction } from '@hearthbeam/contract';
import { nanoid } from 'nanoid';
import { getViewerIds, selectAppliances, toAppliance } from '../appliances/queries';
import { updateApplianceSettings } from '../appliances/states';
import type { ServerContext } from '../context';
import { runTransaction } from '../db/transaction';
import type { AnnounceSettled } from './announcer';
import { hasEndedMission } from './outcomes';
import { toCommand } from './rows';

/** Does nothing when the appliance has been deleted or cannot do `action`. */
export function recordHeardAction(
  context: ServerContext,
  announceSettled: AnnounceSettled,
  applianceId: string,
  action: UserAction,
): Promise<void> {
  return runTransaction(context.db, async transaction => {
    const { db } = transaction;
    const row = await selectAppliances(db)
      .where('appliances.id', '=', applianceId)
      .forNoKeyUpdate('applianceStates')
      .executeTakeFirst();
    const plan = row && planCommand(toAppliance(row), row.settings, action, 'remote');
    if (!plan) return;

    const [resultState] = await updateApplianceSettings(
      context,
      transaction,
      [applianceId],
      'user',
      () => plan.settings,
    );
    const command = await db
      .insertInto('commands')
      .values({
        id: nanoid(),
        applianceId,
        userId: row.ownerId,
        hubId: row.hubId,
        action: action.action,
        params: JSON.stringify(action.params),
        origin: 'remote',
        status: 'acked',
        resultState: JSON.stringify(resultState),
        endedMission: hasEndedMission(row.settings, plan.settings),
        createdAt: context.clock.now(),
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    const viewerIds = (await getViewerIds(db, [applianceId])).get(applianceId) ?? [];
    transaction.afterCommit(() =>
      announceSettled(toCommand(command), viewerIds, command.endedMission),
    );
  });
}
