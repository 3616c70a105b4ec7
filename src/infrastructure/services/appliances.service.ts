import { routes, type RouteResponse } from '@hearthbeam/contract';
import { callApi } from '../../data/api-client';

export function getApplianceDependents(
  id: string,
): Promise<RouteResponse<typeof routes.getApplianceDependents>> {
  return callApi(routes.getApplianceDependents, { params: { id } });
}

export async function deleteAppliance(id: string): Promise<void> {
  await callApi(routes.deleteAppliance, { params: { id } });
}
