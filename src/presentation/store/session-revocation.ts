import { SECOND_MS } from '@hearthbeam/contract';
import { revokeSession } from '../../infrastructure/services/auth.service';
import { useConnectionStore } from './connection.store';
import { getDeviceServices } from './device-services';

const RETRY_INTERVAL_MS = 30 * SECOND_MS;

/** Until its token is revoked, a session stays valid and its pushes keep arriving on this phone. */
const pendingTokens = new Set<string>();

/** After a storage failure, the tokens are still revoked for as long as the app runs. */
async function storePendingTokens(): Promise<void> {
  try {
    await getDeviceServices().tokenStore.writePendingRevocations([...pendingTokens]);
  } catch (error) {
    console.warn('Storing the pending revocations failed', error);
  }
}

async function revokePendingToken(token: string): Promise<void> {
  await revokeSession(token);
  pendingTokens.delete(token);
  await storePendingTokens();
}

function sendRevocations(): void {
  if (!useConnectionStore.getState().isDeviceOnline) return;
  // A token whose revocation fails stays pending.
  pendingTokens.forEach(token => void revokePendingToken(token).catch(() => undefined));
}

/** Resolves once `token` is stored for revocation, without waiting for the server. */
export async function queueRevocation(token: string): Promise<void> {
  pendingTokens.add(token);
  await storePendingTokens();
  sendRevocations();
}

/** Retries the pending revocations, those of earlier launches too. Returns the stop function. */
export function startRevocationRetries(storedTokens: readonly string[]): () => void {
  storedTokens.forEach(token => pendingTokens.add(token));
  sendRevocations();
  const timer = setInterval(sendRevocations, RETRY_INTERVAL_MS);
  const unsubscribe = useConnectionStore.subscribe((state, previous) => {
    if (state.isDeviceOnline && !previous.isDeviceOnline) sendRevocations();
  });
  return () => {
    clearInterval(timer);
    unsubscribe();
    pendingTokens.clear();
  };
}
