import { userSchema } from '@hearthbeam/contract';
import { getAccount } from '../../infrastructure/services/account.service';
import { createResourceStore } from './create-resource-store';

export const useAccountStore = createResourceStore({
  cacheKey: 'account',
  schema: userSchema,
  load: getAccount,
  invalidatedBy: 'account',
});
