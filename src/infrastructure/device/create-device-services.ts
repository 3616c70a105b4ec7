import { Platform } from 'react-native';
import type { DeviceServices } from '../../domain/device/device-services';
import { bluetoothProvisioner } from './bluetooth/bluetooth-provisioner';
import { createConnectivity } from './connectivity';
import { keychainTokenStore } from './keychain-token-store';
import { passkeyAuthenticator } from './passkey-authenticator';
import { createPushNotifications } from './push/push-notifications';
import { systemPermissions } from './system-permissions';

function getDeviceName(): string {
  if (Platform.OS === 'android') {
    return Platform.constants.Model;
  }
  return Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone';
}

export function createDeviceServices(apiUrl: string): DeviceServices {
  return {
    apiUrl,
    deviceName: getDeviceName(),
    tokenStore: keychainTokenStore,
    connectivity: createConnectivity(),
    permissions: systemPermissions,
    hubProvisioner: bluetoothProvisioner,
    passkeys: passkeyAuthenticator,
    push: createPushNotifications(),
  };
}
