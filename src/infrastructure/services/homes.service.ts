import { routes, type Home } from '@hearthbeam/contract';
import { callApi } from '../../data/api-client';

export async function listHomes(): Promise<Home[]> {
  return (await callApi(routes.listHomes)).homes;
}

export async function renameHome(id: string, name: string): Promise<void> {
  await callApi(routes.updateHome, { params: { id }, body: { name } });
}
