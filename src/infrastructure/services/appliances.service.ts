import {
  routes,
  type Appliance,
  type RouteRequest,
  type RouteResponse,
} from '@hearthbeam/contract';
import { callApi } from '../../data/api-client';

export function getApplianceDependents(
  id: string,
): Promise<RouteResponse<typeof routes.getApplianceDependents>> {
  return callApi(routes.getApplianceDependents, { params: { id } });
}

export async function deleteAppliance(id: string): Promise<void> {
  await callApi(routes.deleteAppliance, { params: { id } });
}

export function createAppliance(
  body: RouteRequest<typeof routes.createAppliance>['body'],
): Promise<Appliance> {
  return callApi(routes.createAppliance, { body });
}

export function updateAppliance(
  id: string,
  body: RouteRequest<typeof routes.updateAppliance>['body'],
): Promise<Appliance> {
  return callApi(routes.updateAppliance, { params: { id }, body });
}

export function createLearnedKey(
  id: string,
  body: RouteRequest<typeof routes.createLearnedKey>['body'],
): Promise<Appliance> {
  return callApi(routes.createLearnedKey, { params: { id }, body });
}

export function updateLearnedKey(
  id: string,
  keyId: string,
  body: RouteRequest<typeof routes.updateLearnedKey>['body'],
): Promise<Appliance> {
  return callApi(routes.updateLearnedKey, { params: { id, keyId }, body });
}

export function deleteLearnedKey(id: string, keyId: string): Promise<Appliance> {
  return callApi(routes.deleteLearnedKey, { params: { id, keyId } });
}
