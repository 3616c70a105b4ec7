import { Buffer } from 'buffer';
import {
  PairingError,
  type HubConnection,
  type HubIdentity,
  type ProvisioningRequest,
  type WifiNetwork,
} from '../../../domain/device/hub-provisioner';
import type { GattClient } from './gatt-client';
import {
  CHARACTERISTICS,
  CHUNK_BYTES,
  decodeNetworkList,
  encodeWifiSettings,
  IMPROV_ERROR,
  IMPROV_STATE,
  START_NETWORK_SCAN,
} from './pairing-protocol';

/** Must stay well below the 2 s between the hub joining a network and rebooting. */
const POLL_INTERVAL_MS = 250;
/** Bluetooth's own pairing timeout, during which the user answers the system's prompt. */
const ENCRYPTION_TIMEOUT_MS = 30_000;
/** The hub reports a failed join after 30 s. */
const JOIN_TIMEOUT_MS = 40_000;
const NETWORK_SCAN_WAIT_MS = 4_000;
const NETWORK_LIST_ATTEMPTS = 3;

/** Resolves to false if `predicate` is still false after `timeoutMs`. */
async function pollUntil(
  gatt: GattClient,
  timeoutMs: number,
  predicate: (gatt: GattClient) => Promise<boolean>,
): Promise<boolean> {
  const deadline = Date.now() + timeoutMs;
  do {
    await gatt.sleep(POLL_INTERVAL_MS);
    if (await predicate(gatt)) {
      return true;
    }
  } while (Date.now() < deadline);
  return false;
}

async function isEncrypted(gatt: GattClient): Promise<boolean> {
  return (await gatt.readByte(CHARACTERISTICS.secure)) === 1;
}

async function waitForEncryption(gatt: GattClient): Promise<void> {
  // The hub disconnects when encryption fails, for example if the user declines the system's prompt.
  const isSecure = await pollUntil(gatt, ENCRYPTION_TIMEOUT_MS, isEncrypted).catch(() => false);
  if (!isSecure) {
    throw new PairingError('encryption_failed');
  }
}

async function isAuthorized(gatt: GattClient): Promise<boolean> {
  return (await gatt.readByte(CHARACTERISTICS.state)) === IMPROV_STATE.authorized;
}

async function assertAuthorized(gatt: GattClient): Promise<void> {
  if (!(await isAuthorized(gatt))) {
    throw new PairingError('not_authorized');
  }
}

/** Rejects if the hub reports an error for the Wi-Fi settings. */
async function hasJoined(gatt: GattClient): Promise<boolean> {
  const state = await gatt.readByte(CHARACTERISTICS.state);
  if (state === IMPROV_STATE.joining || state === IMPROV_STATE.joined) {
    return state === IMPROV_STATE.joined;
  }
  const error = await gatt.readByte(CHARACTERISTICS.error);
  if (error === IMPROV_ERROR.none) {
    return false;
  }
  throw new PairingError(
    error === IMPROV_ERROR.notAuthorized ? 'not_authorized' : 'wifi_join_failed',
  );
}

async function readIdentity(gatt: GattClient): Promise<HubIdentity> {
  const serial = await gatt.readBytes(CHARACTERISTICS.serial);
  const fingerprint = await gatt.readBytes(CHARACTERISTICS.fingerprint);
  return { serial: serial.toString('hex'), fingerprint: fingerprint.toString('hex') };
}

async function readNetworkList(gatt: GattClient): Promise<WifiNetwork[]> {
  const pages: Buffer[] = [];
  for (let pageIndex = 0; pageIndex < START_NETWORK_SCAN; pageIndex++) {
    await gatt.writeBytes(CHARACTERISTICS.networks, Buffer.from([pageIndex]));
    const page = await gatt.readBytes(CHARACTERISTICS.networks);
    pages.push(page);
    if (page.length < CHUNK_BYTES) {
      break;
    }
  }
  // After its authorization expires the hub returns empty pages, which would truncate the list.
  await assertAuthorized(gatt);
  return decodeNetworkList(Buffer.concat(pages));
}

async function scanNetworks(gatt: GattClient): Promise<WifiNetwork[]> {
  await assertAuthorized(gatt);
  await gatt.writeBytes(CHARACTERISTICS.networks, Buffer.from([START_NETWORK_SCAN]));
  // The hub does not signal the end of its scan; the list is empty until then.
  for (let attempt = 0; attempt < NETWORK_LIST_ATTEMPTS; attempt++) {
    await gatt.sleep(NETWORK_SCAN_WAIT_MS);
    const networks = await readNetworkList(gatt);
    if (networks.length > 0) {
      return networks;
    }
  }
  return [];
}

async function claimHub(gatt: GattClient, hubId: string): Promise<void> {
  await gatt.writeBytes(CHARACTERISTICS.claim, Buffer.from(hubId, 'hex'));
  if ((await gatt.readByte(CHARACTERISTICS.claim)) !== 1) {
    throw new PairingError('not_authorized');
  }
}

async function provisionHub(gatt: GattClient, request: ProvisioningRequest): Promise<void> {
  await assertAuthorized(gatt);
  if (request.hubId !== null) {
    await claimHub(gatt, request.hubId);
  }
  await gatt.writeBytes(
    CHARACTERISTICS.command,
    encodeWifiSettings(request.ssid, request.password),
  );
  if (!(await pollUntil(gatt, JOIN_TIMEOUT_MS, hasJoined))) {
    throw new PairingError('wifi_join_failed');
  }
}

/** Resolves once the link is encrypted, so no write is made in clear. Closes `gatt` on failure. */
export async function openHubConnection(gatt: GattClient): Promise<HubConnection> {
  try {
    await gatt.discoverServices();
    await waitForEncryption(gatt);
  } catch (error) {
    await gatt.close();
    throw error;
  }

  return {
    async waitForAuthorization() {
      await pollUntil(gatt, Infinity, isAuthorized);
    },
    readIdentity: () => readIdentity(gatt),
    scanNetworks: () => scanNetworks(gatt),
    provision: request => provisionHub(gatt, request),
    disconnect: () => gatt.close(),
  };
}
