import { Platform } from 'react-native';
import {
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
  type Permission,
} from 'react-native-permissions';
import type { SystemPermissions } from '../../domain/device/device-services';

const ANDROID_12_API_LEVEL = 31;

function getPairingPermissions(): Permission[] {
  if (Platform.OS !== 'android') {
    return [PERMISSIONS.IOS.BLUETOOTH];
  }
  return Platform.Version >= ANDROID_12_API_LEVEL
    ? [PERMISSIONS.ANDROID.BLUETOOTH_SCAN, PERMISSIONS.ANDROID.BLUETOOTH_CONNECT]
    : [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION];
}

export const systemPermissions: SystemPermissions = {
  async requestPairingPermissions() {
    const permissions = getPairingPermissions();
    // On iOS a request resolves to `unavailable` while Bluetooth is off, even if the user allowed
    // it. A check reports the authorization alone.
    await requestMultiple(permissions);
    const statuses = await checkMultiple(permissions);
    return permissions.every(permission => statuses[permission] === RESULTS.GRANTED);
  },

  openAppSettings: () => openSettings('application'),
};
