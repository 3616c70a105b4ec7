import type { Appliance } from '@hearthbeam/contract';
import type { Database } from '../db/database';
import { ApiError } from '../http/api-error';
import { selectAppliances, toAppliance } from './queries';

/** Returns the appliance if `userId` owns it or is one of its members. */
export async function requireAccessibleAppliance(
  db: Database,
  userId: string,
  applianceId: string,
): Promise<Appliance> {
  const membership = db
    .selectFrom('applianceMembers')
    .select('userId')
    .where('applianceId', '=', applianceId)
    .where('userId', '=', userId);
  const row = await selectAppliances(db)
    .where('appliances.id', '=', applianceId)
    .where(eb => eb('ownerId', '=', userId).or(eb.exists(membership)))
    .executeTakeFirst();
  if (!row) throw new ApiError('not_found', 'That appliance is no longer available.');
  return toAppliance(row);
}

export async function requireOwnedAppliance(
  db: Database,
  userId: string,
  applianceId: string,
): Promise<Appliance> {
  const appliance = await requireAccessibleAppliance(db, userId, applianceId);
  if (appliance.ownerId !== userId) {
    throw new ApiError('forbidden', 'Only the owner of this appliance can do that.');
  }
  return appliance;
}
