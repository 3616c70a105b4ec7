import { userSchema } from '@hearthbeam/contract';
import * as accountService from '../../infrastructure/services/account.service';
import { createResourceStore } from './create-resource-store';

export const useAccountStore = createResourceStore({
  cacheKey: 'account',
  schema: userSchema,
  load: accountService.getAccount,
  invalidatedBy: 'account',
});

export async function updateAccount(changes: accountService.AccountChanges): Promise<void> {
  const user = await accountService.updateAccount(changes);
  useAccountStore.getState().replace(user);
}

export const { deleteAccount } = accountService;
