import { BleManager, ScanMode, State, type Device } from 'react-native-ble-plx';
import {
  PairingError,
  type DiscoveredHub,
  type HubProvisioner,
} from '../../../domain/device/hub-provisioner';
import { toPairingError } from './bluetooth-errors';
import { createGattClient } from './gatt-client';
import { openHubConnection } from './hub-connection';
import { IMPROV_SERVICE_UUID } from './pairing-protocol';

const ADAPTER_STATE_TIMEOUT_MS = 5_000;
const CONNECT_TIMEOUT_MS = 15_000;
const MIN_RSSI = -127;

/** iOS reports `Unknown` for a moment after the manager is created. */
function waitForAdapterState(manager: BleManager): Promise<State> {
  return new Promise(resolve => {
    const timer = setTimeout(() => resolveState(State.Unknown), ADAPTER_STATE_TIMEOUT_MS);
    const subscription = manager.onStateChange(state => {
      if (state !== State.Unknown && state !== State.Resetting) {
        resolveState(state);
      }
    }, true);

    function resolveState(state: State): void {
      clearTimeout(timer);
      subscription.remove();
      resolve(state);
    }
  });
}

async function getPoweredManager(): Promise<BleManager> {
  // The constructor returns a singleton. Its first call shows iOS's Bluetooth permission prompt,
  // so it must not run at startup.
  const manager = new BleManager();
  const state = await waitForAdapterState(manager);
  if (state !== State.PoweredOn) {
    throw new PairingError(state === State.Unauthorized ? 'permission_denied' : 'bluetooth_off');
  }
  return manager;
}

function toDiscoveredHub(device: Device): DiscoveredHub {
  return {
    deviceId: device.id,
    // Most of the hub's advertisements carry service data in place of its name.
    name: device.localName ?? device.name ?? 'Hearthbeam hub',
    rssi: device.rssi ?? MIN_RSSI,
  };
}

function scanUntilAborted(
  manager: BleManager,
  onHubFound: (hub: DiscoveredHub) => void,
  signal: AbortSignal,
): Promise<void> {
  return new Promise((resolve, reject) => {
    function stopScan(): void {
      signal.removeEventListener('abort', handleAbort);
      manager.stopDeviceScan().catch(console.error);
    }
    function handleAbort(): void {
      stopScan();
      resolve();
    }
    function handleError(error: unknown): void {
      stopScan();
      reject(toPairingError(error));
    }

    signal.addEventListener('abort', handleAbort);
    manager
      .startDeviceScan(
        [IMPROV_SERVICE_UUID],
        { scanMode: ScanMode.LowLatency },
        (error, device) => {
          if (device) {
            onHubFound(toDiscoveredHub(device));
          } else {
            handleError(error);
          }
        },
      )
      .catch(handleError);
  });
}

export const bluetoothProvisioner: HubProvisioner = {
  async scanForHubs(onHubFound, signal) {
    const manager = await getPoweredManager();
    if (!signal.aborted) {
      await scanUntilAborted(manager, onHubFound, signal);
    }
  },

  async connect(deviceId) {
    try {
      const manager = await getPoweredManager();
      const device = await manager.connectToDevice(deviceId, { timeout: CONNECT_TIMEOUT_MS });
      return await openHubConnection(createGattClient(device));
    } catch (error) {
      throw toPairingError(error);
    }
  },
};
