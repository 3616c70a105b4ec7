import { sessionSchema } from '@hearthbeam/contract';
import { z } from 'zod';
import { removeById } from '../../domain/list-updates';
import { deleteSession, listSessions } from '../../infrastructure/services/account.service';
import { createResourceStore } from './create-resource-store';

export const useSignedInDevicesStore = createResourceStore({
  cacheKey: 'sessions',
  schema: z.array(sessionSchema),
  load: listSessions,
  invalidatedBy: 'account',
});

export async function signOutDevice(sessionId: string): Promise<void> {
  await deleteSession(sessionId);
  useSignedInDevicesStore.getState().update(sessions => removeById(sessions, sessionId));
}
