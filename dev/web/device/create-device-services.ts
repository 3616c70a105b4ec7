import type {
  Connectivity,
  DeviceServices,
  TokenStore,
} from '../../../src/domain/device/device-services';
import { TOKEN_STORAGE_KEY } from '../../bench/protocol';
import type { BenchClient } from '../bench-client';
import { createHubProvisioner } from './hub-provisioner';
import { browserPasskeys } from './passkeys';
import { createPushNotifications } from './push-notifications';

const REVOCATIONS_STORAGE_KEY = 'dev.pendingRevocations';

const tokenStore: TokenStore = {
  readToken: () => Promise.resolve(localStorage.getItem(TOKEN_STORAGE_KEY)),
  writeToken: token => Promise.resolve(localStorage.setItem(TOKEN_STORAGE_KEY, token)),
  clearToken: () => Promise.resolve(localStorage.removeItem(TOKEN_STORAGE_KEY)),
  readPendingRevocations: () =>
    Promise.resolve(JSON.parse(localStorage.getItem(REVOCATIONS_STORAGE_KEY) ?? '[]') as string[]),
  writePendingRevocations: tokens =>
    Promise.resolve(localStorage.setItem(REVOCATIONS_STORAGE_KEY, JSON.stringify(tokens))),
};

function createConnectivity({ store }: BenchClient): Connectivity {
  return {
    subscribe(listener) {
      let wasOnline: boolean | undefined;
      function reportChange(): void {
        const isOnline = navigator.onLine && !store.getState().phone.isOffline;
        if (isOnline !== wasOnline) listener(isOnline);
        wasOnline = isOnline;
      }
      addEventListener('online', reportChange);
      addEventListener('offline', reportChange);
      const unsubscribe = store.subscribe(reportChange);
      reportChange();
      return () => {
        removeEventListener('online', reportChange);
        removeEventListener('offline', reportChange);
        unsubscribe();
      };
    },
  };
}

/** Stand-ins for what `index.js` hands to the app on a phone. */
export function createDeviceServices(bench: BenchClient): DeviceServices {
  const { store, sendAction } = bench;
  return {
    apiUrl: store.getState().apiUrl,
    deviceName: 'Browser',
    tokenStore,
    connectivity: createConnectivity(bench),
    permissions: {
      requestPairingPermissions: () => Promise.resolve(!store.getState().phone.isPermissionRefused),
      // Acts as a user who allows everything in the system settings and comes back.
      openAppSettings() {
        sendAction({
          type: 'setPhoneConditions',
          conditions: { isPermissionRefused: false, areNotificationsRefused: false },
        });
        return Promise.resolve();
      },
    },
    hubProvisioner: createHubProvisioner(bench),
    passkeys: browserPasskeys,
    push: createPushNotifications(bench),
  };
}
