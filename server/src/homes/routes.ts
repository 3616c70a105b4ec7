import { routes, type Home } from '@hearthbeam/contract';
import { selectAppliances, toAppliance } from '../appliances/queries';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { ApiError } from '../http/api-error';
import { selectOwnedHubs, toHub } from '../hubs/access';
import { listRooms } from './rooms';

async function listHomes(db: Database, userId: string): Promise<Home[]> {
  const accessibleIds = db
    .selectFrom('appliances')
    .select('id')
    .where('ownerId', '=', userId)
    .unionAll(
      db.selectFrom('applianceMembers').select('applianceId as id').where('userId', '=', userId),
    );
  const [applianceRows, hubRows] = await Promise.all([
    selectAppliances(db).where('appliances.id', 'in', accessibleIds).execute(),
    selectOwnedHubs(db, userId).execute(),
  ]);
  const homeRows = await db
    .selectFrom('homes')
    .innerJoin('users', 'users.id', 'homes.ownerId')
    .select(['homes.id', 'ownerId', 'displayName as ownerName', 'name', 'timeZone'])
    .where('ownerId', 'in', [...new Set([userId, ...applianceRows.map(row => row.ownerId)])])
    .orderBy(eb => eb('ownerId', '=', userId), 'desc')
    .orderBy('displayName')
    .orderBy('homes.id')
    .execute();

  return homeRows.map(home => {
    const appliances = applianceRows.filter(row => row.ownerId === home.ownerId).map(toAppliance);
    const hubs = home.ownerId === userId ? hubRows.map(toHub) : [];
    return { ...home, rooms: listRooms([...appliances, ...hubs]), hubs, appliances };
  });
}

export function registerHomeRoutes({ api, db, live }: ServerContext): void {
  api.handle(routes.listHomes, async ({ userId }) => ({ homes: await listHomes(db, userId) }));

  api.handle(routes.updateHome, async ({ userId, params, body }) => {
    const members = await db
      .selectFrom('homes')
      .innerJoin('appliances', 'appliances.ownerId', 'homes.ownerId')
      .innerJoin('applianceMembers', 'applianceMembers.applianceId', 'appliances.id')
      .select('userId')
      .distinct()
      .where('homes.id', '=', params.id)
      .execute();
    const memberIds = members.map(member => member.userId);
    if (memberIds.includes(userId)) {
      throw new ApiError('forbidden', 'Only the owner can rename this home.');
    }
    const { numUpdatedRows } = await db
      .updateTable('homes')
      .set(body)
      .where('id', '=', params.id)
      .where('ownerId', '=', userId)
      .executeTakeFirst();
    if (numUpdatedRows === 0n) throw new ApiError('not_found', 'That home is no longer available.');
    live.invalidate([userId, ...memberIds], 'homes');
    return {};
  });
}
