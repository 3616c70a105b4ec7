import type { Route } from '@hearthbeam/contract';
import type { DeviceServices } from '../../domain/device/device-services';
import { configureApiClient } from '../../infrastructure/services/connection.service';
import { useConnectionStore } from './connection.store';
import { setDeviceServices } from './device-services';
import { restorePreferences } from './preferences.store';
import { startRevocationRetries } from './session-revocation';
import { clearSession, closeSession, openSession } from './session.store';

/** While the server is unreachable, reads and sign-in attempts are what detect its return. */
function canSend(route: Route): boolean {
  const { isDeviceOnline, isServerReachable } = useConnectionStore.getState();
  return isDeviceOnline && (isServerReachable || route.method === 'GET' || route.isPublic === true);
}

/** Connects the stores to `services` and restores the session. Returns the cleanup function. */
export function startApp(services: DeviceServices): () => void {
  const { tokenStore } = services;
  let isStopped = false;
  let stopRevocationRetries: (() => void) | undefined;
  setDeviceServices(services);
  configureApiClient({
    baseUrl: services.apiUrl,
    canSend,
    onReachabilityChange: isServerReachable => useConnectionStore.setState({ isServerReachable }),
    onUnauthorized: () => void clearSession('expired'),
  });
  const unsubscribeFromConnectivity = services.connectivity.subscribe(isDeviceOnline =>
    useConnectionStore.setState({ isDeviceOnline }),
  );
  void Promise.all([
    tokenStore.readToken(),
    tokenStore.readPendingRevocations(),
    restorePreferences(),
  ]).then(([token, pendingRevocations]) => {
    if (isStopped) return;
    stopRevocationRetries = startRevocationRetries(pendingRevocations);
    if (token) openSession(token);
    else closeSession('signedOut');
  });

  return () => {
    isStopped = true;
    stopRevocationRetries?.();
    unsubscribeFromConnectivity();
    closeSession('restoring');
    useConnectionStore.setState(useConnectionStore.getInitialState());
  };
}
