import { SECOND_MS } from '@hearthbeam/contract';
import { AppState } from 'react-native';
import { openLiveConnection } from '../../infrastructure/services/connection.service';
import { useAccountStore } from './account.store';
import { backgroundEvents, liveEvents, resyncEvents } from './app-events';
import { selectIsOffline, useConnectionStore } from './connection.store';

const PROBE_INTERVAL_MS = 2 * SECOND_MS;
/** How often resources reload while the live connection is down. */
const RESYNC_INTERVAL_MS = 15 * SECOND_MS;

/** The API client learns from any request whether the server is reachable and the session valid. */
function probeServer(): void {
  if (AppState.currentState !== 'background') void useAccountStore.getState().refresh();
}

/** Keeps the stores current for one session. Returns the function that stops it. */
export function startSync(baseUrl: string, token: string): () => void {
  const connection = openLiveConnection({
    baseUrl,
    token,
    onEvents: liveEvents.emit,
    onConnect: resyncEvents.emit,
    onDisconnect: probeServer,
  });
  const unsubscribeFromConnection = useConnectionStore.subscribe((state, previous) => {
    const hasNetworkReturned = state.isDeviceOnline && !previous.isDeviceOnline;
    const hasServerReturned = state.isServerReachable && !previous.isServerReachable;
    if (hasNetworkReturned || hasServerReturned) resyncEvents.emit();
  });
  const appStateSubscription = AppState.addEventListener('change', appState => {
    if (appState === 'active') resyncEvents.emit();
    else backgroundEvents.emit();
  });
  const probeTimer = setInterval(() => {
    if (!useConnectionStore.getState().isServerReachable) probeServer();
  }, PROBE_INTERVAL_MS);
  const resyncTimer = setInterval(() => {
    if (AppState.currentState === 'background' || connection.isConnected()) return;
    connection.reconnect();
    if (!selectIsOffline(useConnectionStore.getState())) resyncEvents.emit();
  }, RESYNC_INTERVAL_MS);

  return () => {
    clearInterval(probeTimer);
    clearInterval(resyncTimer);
    appStateSubscription.remove();
    unsubscribeFromConnection();
    connection.close();
  };
}
