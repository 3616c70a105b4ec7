import { Buffer } from 'buffer';
import type { WifiNetwork } from '../../../domain/device/hub-provisioner';

export interface GattCharacteristic {
  serviceUuid: string;
  uuid: string;
}

export const IMPROV_SERVICE_UUID = '00467768-6228-2272-4663-277478268000';
const HUB_SERVICE_UUID = '6f1c0000-52a7-4b0e-9d35-8c41e7b2a9d4';

export const CHARACTERISTICS = {
  state: { serviceUuid: IMPROV_SERVICE_UUID, uuid: '00467768-6228-2272-4663-277478268001' },
  error: { serviceUuid: IMPROV_SERVICE_UUID, uuid: '00467768-6228-2272-4663-277478268002' },
  command: { serviceUuid: IMPROV_SERVICE_UUID, uuid: '00467768-6228-2272-4663-277478268003' },
  serial: { serviceUuid: HUB_SERVICE_UUID, uuid: '6f1c0001-52a7-4b0e-9d35-8c41e7b2a9d4' },
  fingerprint: { serviceUuid: HUB_SERVICE_UUID, uuid: '6f1c0002-52a7-4b0e-9d35-8c41e7b2a9d4' },
  claim: { serviceUuid: HUB_SERVICE_UUID, uuid: '6f1c0003-52a7-4b0e-9d35-8c41e7b2a9d4' },
  networks: { serviceUuid: HUB_SERVICE_UUID, uuid: '6f1c0004-52a7-4b0e-9d35-8c41e7b2a9d4' },
  secure: { serviceUuid: HUB_SERVICE_UUID, uuid: '6f1c0005-52a7-4b0e-9d35-8c41e7b2a9d4' },
} satisfies Record<string, GattCharacteristic>;

export const IMPROV_STATE = { authorized: 2, joining: 3, joined: 4 };
export const IMPROV_ERROR = { none: 0, notAuthorized: 4 };

/** The ATT payload at the minimum MTU of 23, and the size of a full page of the network list. */
export const CHUNK_BYTES = 20;
/** Written to the Networks characteristic to start a scan. Lower values select a page. */
export const START_NETWORK_SCAN = 255;

const WIFI_SETTINGS_COMMAND = 1;
const NETWORK_HEADER_BYTES = 3;

function prefixWithLength(bytes: Buffer): Buffer {
  return Buffer.from([bytes.length, ...bytes]);
}

/** Builds the Improv frame: command, data length, data, and the sum of those bytes modulo 256. */
export function encodeWifiSettings(ssid: string, password: string): Buffer {
  const fields = [ssid, password].map(text => prefixWithLength(Buffer.from(text, 'utf8')));
  const body = [WIFI_SETTINGS_COMMAND, ...prefixWithLength(Buffer.concat(fields))];
  const checksum = body.reduce((sum, byte) => sum + byte, 0) % 256;
  return Buffer.from([...body, checksum]);
}

/** Parses records of signed RSSI, secured flag, SSID length and SSID. */
function parseNetworkRecords(bytes: Buffer): WifiNetwork[] {
  const networks: WifiNetwork[] = [];
  let offset = 0;
  while (offset + NETWORK_HEADER_BYTES <= bytes.length) {
    const ssidStart = offset + NETWORK_HEADER_BYTES;
    const ssidEnd = ssidStart + bytes.readUInt8(offset + 2);
    if (ssidEnd > bytes.length) {
      break;
    }
    networks.push({
      ssid: bytes.toString('utf8', ssidStart, ssidEnd),
      rssi: bytes.readInt8(offset),
      isSecured: bytes.readUInt8(offset + 1) !== 0,
    });
    offset = ssidEnd;
  }
  return networks;
}

/**
 * Returns the strongest record of each SSID, strongest first. Hidden networks are omitted, and so
 * are SSIDs that are not valid UTF-8, which could not be sent back to the hub.
 */
export function decodeNetworkList(bytes: Buffer): WifiNetwork[] {
  const networksBySsid = new Map<string, WifiNetwork>();
  for (const network of parseNetworkRecords(bytes).sort((a, b) => b.rssi - a.rssi)) {
    const isJoinable = network.ssid !== '' && !network.ssid.includes('\uFFFD');
    if (isJoinable && !networksBySsid.has(network.ssid)) {
      networksBySsid.set(network.ssid, network);
    }
  }
  return [...networksBySsid.values()];
}
