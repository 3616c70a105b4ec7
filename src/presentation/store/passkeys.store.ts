import { passkeySchema } from '@hearthbeam/contract';
import { z } from 'zod';
import { removeById } from '../../domain/list-updates';
import * as accountService from '../../infrastructure/services/account.service';
import { createResourceStore } from './create-resource-store';
import { getDeviceServices } from './device-services';

export const usePasskeysStore = createResourceStore({
  cacheKey: 'passkeys',
  schema: z.array(passkeySchema),
  load: accountService.listPasskeys,
  invalidatedBy: 'account',
});

/** Resolves to false when the user cancels the system prompt. */
export async function addPasskey(): Promise<boolean> {
  const { passkeys, deviceName } = getDeviceServices();
  if (!(await accountService.createPasskey(passkeys, deviceName))) return false;
  await usePasskeysStore.getState().refresh();
  return true;
}

export async function removePasskey(passkeyId: string): Promise<void> {
  await accountService.deletePasskey(passkeyId);
  usePasskeysStore.getState().update(passkeys => removeById(passkeys, passkeyId));
}
