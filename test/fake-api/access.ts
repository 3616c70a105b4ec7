import { COMMAND_ERRORS } from '@hearthbeam/contract';
import { ApiError } from '../../server/src/http/api-error';
import type { FakeState, StoredAppliance, StoredHub } from './state';

export function requireRow<Row>(rows: readonly Row[], matches: (row: Row) => boolean): Row {
  const row = rows.find(matches);
  if (!row) throw new ApiError('not_found', 'That is no longer available.');
  return row;
}

export function requireById<Row extends { id: string }>(rows: readonly Row[], id: string): Row {
  return requireRow(rows, row => row.id === id);
}

export function filterByOwner<Row extends { ownerId: string }>(
  rows: readonly Row[],
  ownerId: string,
): Row[] {
  return rows.filter(row => row.ownerId === ownerId);
}

export function requireWithinLimit(count: number, limit: number): void {
  if (count > limit) throw new ApiError('limit_reached', `You can have up to ${limit} of these.`);
}

export function requireOwnedHub(state: FakeState, userId: string, hubId: string): StoredHub {
  return requireById(filterByOwner(state.hubs, userId), hubId);
}

/** For the requests that answer only once the hub has acknowledged them. */
export function requireHubAck(hub: StoredHub): void {
  requireOnline(hub);
  if (hub.dropsAcks) throw new ApiError('hub_failed', COMMAND_ERRORS.noResponse);
}

export function requireOnline(hub: StoredHub): void {
  if (hub.status !== 'online') throw new ApiError('hub_offline', COMMAND_ERRORS.hubOffline);
}

export function listAccessibleAppliances(state: FakeState, userId: string): StoredAppliance[] {
  const sharedIds = state.shares
    .filter(share => share.memberId === userId && share.status === 'accepted')
    .flatMap(share => share.applianceIds);
  return state.appliances.filter(({ id, ownerId }) => ownerId === userId || sharedIds.includes(id));
}

export function canAccess(state: FakeState, userId: string, applianceId: string): boolean {
  return listAccessibleAppliances(state, userId).some(({ id }) => id === applianceId);
}

export function requireAccessibleAppliance(
  state: FakeState,
  userId: string,
  applianceId: string,
): StoredAppliance {
  return requireById(listAccessibleAppliances(state, userId), applianceId);
}

export function requireOwnedAppliance(
  state: FakeState,
  userId: string,
  applianceId: string,
): StoredAppliance {
  return requireOwner(requireAccessibleAppliance(state, userId, applianceId), userId);
}

export function requireOwner<Row extends { ownerId: string }>(row: Row, userId: string): Row {
  if (row.ownerId !== userId) throw new ApiError('forbidden', 'Only the owner can do that.');
  return row;
}
