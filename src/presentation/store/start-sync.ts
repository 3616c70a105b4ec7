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

/**
 * Probes an unreachable server and resyncs when it returns. A resync in which some requests fail
 * and others succeed is itself such a return, so at most one runs per probe interval.
 */
function startRecovery(): () => void {
  let isResyncDue = false;
  let canResync = true;

  function resyncIfDue(): void {
    if (!isResyncDue || !canResync) return;
    isResyncDue = false;
    canResync = false;
    resyncEvents.emit();
  }

  const unsubscribe = useConnectionStore.subscribe((state, previous) => {
    if (state.isDeviceOnline && !previous.isDeviceOnline) resyncEvents.emit();
    if (state.isServerReachable && !previous.isServerReachable) {
      isResyncDue = true;
      resyncIfDue();
    }
  });
  const probeTimer = setInterval(() => {
    canResync = true;
    if (useConnectionStore.getState().isServerReachable) resyncIfDue();
    else probeServer();
  }, PROBE_INTERVAL_MS);

  return () => {
    clearInterval(probeTimer);
    unsubscribe();
  };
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
  const stopRecovery = startRecovery();
  const appStateSubscription = AppState.addEventListener('change', appState => {
    if (appState === 'active') resyncEvents.emit();
    else backgroundEvents.emit();
  });
  const resyncTimer = setInterval(() => {
    if (AppState.currentState === 'background' || connection.isConnected()) return;
    connection.reconnect();
    if (!selectIsOffline(useConnectionStore.getState())) resyncEvents.emit();
  }, RESYNC_INTERVAL_MS);

  return () => {
    clearInterval(resyncTimer);
    appStateSubscription.remove();
    stopRecovery();
    connection.close();
  };
}
