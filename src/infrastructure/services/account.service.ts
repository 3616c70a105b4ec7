import { routes, type User } from '@hearthbeam/contract';
import { callApi } from '../../data/api-client';

export function getAccount(): Promise<User> {
  return callApi(routes.getAccount);
}
