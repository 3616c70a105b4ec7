// Replaces only the native module of react-native-ble-plx, so its JavaScript runs unmodified.
// Import this file before any module that imports that library.
import { DeviceEventEmitter, NativeModules } from 'react-native';
import { ADVERTISED_SERVICE_UUID, SimulatedPeripheral } from './simulated-peripheral';

// Metro resolves `buffer` to the npm package, whereas Jest would use Node's built-in module.
jest.mock('buffer', () => jest.requireActual('buffer/'));

export const DEVICE_ID = '0A:B2:C3:00:E5:F8';
const DEVICE_NOT_CONNECTED = 205;
const ROUND_TRIP_MS = 30;

function createInitialState() {
  return {
    hub: new SimulatedPeripheral(),
    adapterState: 'PoweredOn',
    scanErrorCode: null as number | null,
    isScanning: false,
  };
}

export const bluetooth = createInitialState();

export function resetBluetooth() {
  Object.assign(bluetooth, createInitialState());
}

export function setAdapterState(state: string) {
  bluetooth.adapterState = state;
  DeviceEventEmitter.emit('StateChangeEvent', state);
}

/** Advances the fake timers until `promise` settles, and returns it. */
export async function advanceUntilSettled<Result>(promise: Promise<Result>) {
  let isSettled = false;
  void Promise.allSettled([promise]).then(() => (isSettled = true));
  for (let elapsedMs = 0; !isSettled; elapsedMs += 100) {
    if (elapsedMs > 120_000) {
      throw new Error('The promise is still pending after 120 s of simulated time');
    }
    await jest.advanceTimersByTimeAsync(100);
  }
  return promise;
}

async function waitForRoundTrip() {
  await new Promise(resolve => setTimeout(resolve, ROUND_TRIP_MS));
  if (!bluetooth.hub.isConnected) {
    throw new Error(JSON.stringify({ errorCode: DEVICE_NOT_CONNECTED }));
  }
}

const device = { id: DEVICE_ID, name: null, localName: 'hearthbeam-00e5f6', rssi: -55 };

NativeModules.BlePlx = {
  ScanEvent: 'ScanEvent',
  StateChangeEvent: 'StateChangeEvent',
  DisconnectionEvent: 'DisconnectionEvent',
  addListener() {},
  removeListeners() {},
  createClient: jest.fn(),
  state: async () => bluetooth.adapterState,
  async startDeviceScan(serviceUuids: string[]) {
    bluetooth.isScanning = true;
    if (bluetooth.scanErrorCode !== null) {
      DeviceEventEmitter.emit('ScanEvent', [
        JSON.stringify({ errorCode: bluetooth.scanErrorCode }),
        null,
      ]);
    } else if (serviceUuids.includes(ADVERTISED_SERVICE_UUID)) {
      DeviceEventEmitter.emit('ScanEvent', [null, device]);
    }
  },
  async stopDeviceScan() {
    bluetooth.isScanning = false;
  },
  async connectToDevice() {
    bluetooth.hub.onLinkDropped = () =>
      DeviceEventEmitter.emit('DisconnectionEvent', [null, device]);
    bluetooth.hub.acceptConnection();
    return device;
  },
  async cancelDeviceConnection() {
    bluetooth.hub.dropLink();
    return device;
  },
  async discoverAllServicesAndCharacteristicsForDevice() {
    await waitForRoundTrip();
    return device;
  },
  servicesForDevice: async () => [],
  async readCharacteristicForDevice(deviceID: string, serviceUuid: string, uuid: string) {
    await waitForRoundTrip();
    return { deviceID, value: bluetooth.hub.readValue(serviceUuid, uuid).toString('base64') };
  },
  async writeCharacteristicForDevice(
    deviceID: string,
    serviceUuid: string,
    uuid: string,
    value: string,
    withResponse: boolean,
  ) {
    if (!withResponse) {
      throw new Error(`Characteristic ${uuid} does not support write without response`);
    }
    await waitForRoundTrip();
    bluetooth.hub.writeValue(serviceUuid, uuid, Buffer.from(value, 'base64'));
    return { deviceID, value };
  },
};
