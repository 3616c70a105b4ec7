import {
  PairingError,
  type HubConnection,
  type HubProvisioner,
  type WifiNetwork,
} from '../../../src/domain/device/hub-provisioner';
import { sleep } from '../../../src/domain/sleep';
import type { HubSnapshot, PhoneConditions } from '../../bench/protocol';
import type { BenchClient } from '../bench-client';

const POLL_INTERVAL_MS = 50;
const ADVERTISING_INTERVAL_MS = 500;
const HUB_RSSI = -52;

const NETWORKS: WifiNetwork[] = [
  { ssid: 'Home Wi-Fi', rssi: -44, isSecured: true },
  { ssid: 'Upstairs', rssi: -67, isSecured: true },
  { ssid: 'Guest', rssi: -78, isSecured: false },
];

function isAdvertising({ status }: HubSnapshot): boolean {
  return status === 'pairing' || status === 'authorized';
}

function assertCanScan(phone: PhoneConditions): void {
  if (phone.isPermissionRefused) throw new PairingError('permission_denied');
  if (phone.isBluetoothOff) throw new PairingError('bluetooth_off');
  if (phone.isLocationOff) throw new PairingError('location_off');
}

async function connectToHub(
  { store, sendAction }: BenchClient,
  serial: string,
): Promise<HubConnection> {
  const { pairingStepMs } = store.getState();
  let isConnected = true;

  function getConnectedHub(): HubSnapshot {
    const { phone, hubs } = store.getState();
    if (phone.isBluetoothOff) throw new PairingError('bluetooth_off');
    const hub = hubs.find(candidate => candidate.serial === serial);
    if (!isConnected || !hub || !isAdvertising(hub)) throw new PairingError('connection_lost');
    return hub;
  }

  async function runAuthorizedStep(): Promise<void> {
    await sleep(pairingStepMs);
    if (getConnectedHub().status !== 'authorized') throw new PairingError('not_authorized');
  }

  await sleep(pairingStepMs);
  sendAction({ type: 'connectPhone', serial: getConnectedHub().serial });

  return {
    async waitForAuthorization() {
      while (getConnectedHub().status !== 'authorized') await sleep(POLL_INTERVAL_MS);
    },
    async readIdentity() {
      await sleep(POLL_INTERVAL_MS);
      return { serial, fingerprint: getConnectedHub().fingerprint ?? '' };
    },
    async scanNetworks() {
      await runAuthorizedStep();
      return NETWORKS;
    },
    async provision({ hubId, ssid, password }) {
      await runAuthorizedStep();
      const needsPassword = NETWORKS.some(network => network.ssid === ssid && network.isSecured);
      if (/wrong/i.test(password) || (needsPassword && password === '')) {
        throw new PairingError('wifi_join_failed');
      }
      sendAction({ type: 'provision', serial, hubId });
    },
    disconnect() {
      if (isConnected) sendAction({ type: 'disconnectPhone', serial });
      isConnected = false;
      return Promise.resolve();
    },
  };
}

/** Pairs the bench's hubs. Any Wi-Fi password is accepted unless it contains "wrong". */
export function createHubProvisioner(bench: BenchClient): HubProvisioner {
  return {
    async scanForHubs(onHubFound, signal) {
      await sleep(bench.store.getState().pairingStepMs);
      while (!signal.aborted) {
        const { phone, hubs } = bench.store.getState();
        assertCanScan(phone);
        for (const { serial, name } of hubs.filter(isAdvertising)) {
          onHubFound({ deviceId: serial, name, rssi: HUB_RSSI });
        }
        await sleep(ADVERTISING_INTERVAL_MS);
      }
    },
    connect: deviceId => connectToHub(bench, deviceId),
  };
}
