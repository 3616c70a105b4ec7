import {
  advanceUntilSettled,
  bluetooth,
  DEVICE_ID,
  resetBluetooth,
  setAdapterState,
} from './support/simulated-bluetooth';
import { BleErrorCode } from 'react-native-ble-plx';
import { bluetoothProvisioner } from '../../../src/infrastructure/device/bluetooth/bluetooth-provisioner';

beforeEach(() => {
  jest.useFakeTimers();
  resetBluetooth();
});

function startScan() {
  const controller = new AbortController();
  const onHubFound = jest.fn();
  return {
    controller,
    onHubFound,
    scan: bluetoothProvisioner.scanForHubs(onHubFound, controller.signal),
  };
}

test('reports a hub that advertises the Improv service', async () => {
  const { controller, onHubFound } = startScan();
  await jest.advanceTimersByTimeAsync(100);
  controller.abort();

  expect(onHubFound.mock.calls).toEqual([
    [{ deviceId: DEVICE_ID, name: 'hearthbeam-00e5f6', rssi: -55 }],
  ]);
});

test('stops the scan and resolves when the signal aborts', async () => {
  const { controller, scan } = startScan();
  await jest.advanceTimersByTimeAsync(100);
  expect(bluetooth.isScanning).toBe(true);

  controller.abort();
  await scan;

  expect(bluetooth.isScanning).toBe(false);
});

test('starts no scan if the signal aborts before the adapter is ready', async () => {
  const { controller, scan } = startScan();
  controller.abort();
  await advanceUntilSettled(scan);

  expect(bluetooth.isScanning).toBe(false);
});

test('waits for the adapter to leave the Unknown state', async () => {
  setAdapterState('Unknown');
  const { controller, onHubFound } = startScan();
  await jest.advanceTimersByTimeAsync(500);
  expect(bluetooth.isScanning).toBe(false);

  setAdapterState('PoweredOn');
  await jest.advanceTimersByTimeAsync(100);
  controller.abort();

  expect(onHubFound).toHaveBeenCalledTimes(1);
});

test.each([
  ['PoweredOff', 'bluetooth_off'],
  ['Unknown', 'bluetooth_off'],
  ['Unauthorized', 'permission_denied'],
])('adapter state %s rejects with %s', async (state, code) => {
  setAdapterState(state);

  await expect(advanceUntilSettled(startScan().scan)).rejects.toMatchObject({ code });
});

test('disabled location services reject with location_off and stop the scan', async () => {
  bluetooth.scanErrorCode = BleErrorCode.LocationServicesDisabled;

  await expect(advanceUntilSettled(startScan().scan)).rejects.toMatchObject({
    code: 'location_off',
  });
  expect(bluetooth.isScanning).toBe(false);
});
