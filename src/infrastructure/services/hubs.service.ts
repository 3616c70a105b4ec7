import { routes, type Hub, type RouteRequest } from '@hearthbeam/contract';
import { callApi } from '../../data/api-client';
import type { HubIdentity } from '../../domain/device/hub-provisioner';

export function createHub(identity: HubIdentity): Promise<Hub> {
  return callApi(routes.createHub, { body: identity });
}

export function getHub(id: string): Promise<Hub> {
  return callApi(routes.getHub, { params: { id } });
}

export function updateHub(
  id: string,
  body: RouteRequest<typeof routes.updateHub>['body'],
): Promise<Hub> {
  return callApi(routes.updateHub, { params: { id }, body });
}

export async function restartHub(id: string): Promise<void> {
  await callApi(routes.restartHub, { params: { id } });
}

/** Without `moveToHubId`, the hub's appliances are deleted with it. */
export async function deleteHub(id: string, moveToHubId?: string): Promise<void> {
  await callApi(routes.deleteHub, { params: { id }, query: { moveToHubId } });
}
