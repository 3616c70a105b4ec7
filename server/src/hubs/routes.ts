import { routes } from '@hearthbeam/contract';
import { deleteAppliances, type OnAppliancesDeleting } from '../appliances/deletion';
import type { ServerContext } from '../context';
import type { Transaction } from '../db/transaction';
import type { HubGateway } from '../gateway/gateway';
import { changeHome, listMemberIds } from '../homes/change-home';
import { resolveRoomName } from '../homes/rooms';
import { ApiError } from '../http/api-error';
import { listApplianceIds, requireHubCapacity, requireOwnedHub } from './access';
import { deleteExpiredPairings, startPairing } from './pairing';

interface HubDependencies {
  gateway: HubGateway;
  onAppliancesDeleting: OnAppliancesDeleting;
}

export function registerHubRoutes(
  context: ServerContext,
  { gateway, onAppliancesDeleting }: HubDependencies,
): void {
  const { api, clock, live, tasks } = context;

  async function moveAppliances(
    transaction: Transaction,
    ownerId: string,
    applianceIds: string[],
    hubId: string,
  ): Promise<void> {
    const { db } = transaction;
    await requireHubCapacity(db, ownerId, hubId, applianceIds.length);
    if (applianceIds.length === 0) return;
    await db.updateTable('appliances').set({ hubId }).where('id', 'in', applianceIds).execute();
    const memberIds = await listMemberIds(transaction, ownerId, applianceIds);
    transaction.afterCommit(() => live.invalidate(memberIds, 'homes'));
  }

  tasks.add('delete-expired-pairings', () => deleteExpiredPairings(context));

  api.handle(routes.createHub, ({ userId, body }) =>
    changeHome(context, userId, async ({ db }) =>
      requireOwnedHub(db, userId, await startPairing(db, userId, body, clock.now())),
    ),
  );

  api.handle(routes.getHub, ({ userId, params }) => requireOwnedHub(context.db, userId, params.id));

  api.handle(routes.updateHub, ({ userId, params, body }) =>
    changeHome(context, userId, async ({ db }) => {
      const hub = await requireOwnedHub(db, userId, params.id);
      const changes = {
        name: body.name ?? hub.name,
        room: await resolveRoomName(db, userId, hub.id, body.room ?? hub.room),
      };
      await db.updateTable('hubs').set(changes).where('id', '=', hub.id).execute();
      return { ...hub, ...changes };
    }),
  );

  api.handle(routes.restartHub, async ({ userId, params }) => {
    const hub = await requireOwnedHub(context.db, userId, params.id);
    await gateway.sendRequest(hub.id, { op: 'restart' });
    return {};
  });

  api.handle(routes.deleteHub, ({ userId, params, query: { moveToHubId } }) =>
    changeHome(context, userId, async transaction => {
      const { db } = transaction;
      const hub = await requireOwnedHub(db, userId, params.id);
      if (moveToHubId === hub.id) {
        throw new ApiError('invalid_input', 'Choose a different hub.', 'moveToHubId');
      }
      const applianceIds = await listApplianceIds(db, hub.id);
      if (moveToHubId) await moveAppliances(transaction, userId, applianceIds, moveToHubId);
      else await deleteAppliances(context, transaction, applianceIds, onAppliancesDeleting);
      await db.deleteFrom('hubs').where('id', '=', hub.id).execute();
      transaction.afterCommit(() => gateway.revokeHubs([hub.id]));
      return {};
    }),
  );
}
