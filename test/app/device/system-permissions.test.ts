import { Platform } from 'react-native';
import { checkMultiple, requestMultiple } from 'react-native-permissions';
import { systemPermissions } from '../../../src/infrastructure/device/system-permissions';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

function setPlatform(name: string, version: number | string) {
  jest.replaceProperty(Platform, 'OS', name);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

test.each([
  ['android', 30, ['android.permission.ACCESS_FINE_LOCATION']],
  ['android', 31, ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']],
  ['ios', '18.0', ['ios.permission.BLUETOOTH']],
])('%s %s requests %j', async (name, version, expectedPermissions) => {
  setPlatform(name, version);
  await systemPermissions.requestPairingPermissions();

  expect(requestMultiple).toHaveBeenLastCalledWith(expectedPermissions);
});

test('resolves to false if one of the permissions is denied', async () => {
  setPlatform('android', 34);
  jest.mocked(checkMultiple).mockResolvedValueOnce({
    'android.permission.BLUETOOTH_SCAN': 'granted',
    'android.permission.BLUETOOTH_CONNECT': 'denied',
  });

  expect(await systemPermissions.requestPairingPermissions()).toBe(false);
});

test('Bluetooth being off on iOS is not reported as a denied permission', async () => {
  setPlatform('ios', '18.0');
  jest.mocked(requestMultiple).mockResolvedValueOnce({ 'ios.permission.BLUETOOTH': 'unavailable' });

  expect(await systemPermissions.requestPairingPermissions()).toBe(true);
});
