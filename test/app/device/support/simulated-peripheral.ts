const IMPROV_PREFIX = '00467768-6228-2272-4663-27747826800';
const HUB_SUFFIX = '-52a7-4b0e-9d35-8c41e7b2a9d4';

export const ADVERTISED_SERVICE_UUID = `${IMPROV_PREFIX}0`;
export const AUTHORIZATION_DURATION_MS = 300_000;

const CHARACTERISTIC_NAMES = Object.fromEntries([
  ...['state', 'error', 'command'].map((name, index) => [
    `${IMPROV_PREFIX}0/${IMPROV_PREFIX}${index + 1}`,
    name,
  ]),
  ...['serial', 'fingerprint', 'claim', 'networks', 'secure'].map((name, index) => [
    `6f1c0000${HUB_SUFFIX}/6f1c000${index + 1}${HUB_SUFFIX}`,
    name,
  ]),
]);

interface AccessPoint {
  ssid: string | Buffer;
  password: string;
  rssi: number;
}

/**
 * The GATT server of a hub in pairing mode at an MTU of 23. It shares no code or constant with the
 * app, and reassembles Improv frames by ESPHome's rules.
 */
export class SimulatedPeripheral {
  accessPoints: AccessPoint[] = [{ ssid: 'Home', password: 'password', rssi: -48 }];
  encryptionDelayMs = 1_000;
  scanDurationMs = 2_500;
  isConnected = false;
  writes: { name: string; bytes: Buffer; isEncrypted: boolean }[] = [];
  savedSettings: { hubId: string | null; ssid: string; password: string } | null = null;
  onLinkDropped = () => {};
  onWrite: (name: string) => void = () => {};

  private encryptedAt = Infinity;
  private authorizedUntil = 0;
  private scanEndsAt = Infinity;
  private isJoining = false;
  private error = 0;
  private claimedHubId: string | null = null;
  private commandBuffer = Buffer.alloc(0);
  private networkList = Buffer.alloc(0);
  private networkPage = Buffer.alloc(0);

  pressButton() {
    this.authorizedUntil = Date.now() + AUTHORIZATION_DURATION_MS;
  }

  acceptConnection() {
    this.isConnected = true;
    this.encryptedAt = Date.now() + this.encryptionDelayMs;
  }

  /** A disconnect while authorized reboots the hub, which discards a partial frame. */
  dropLink() {
    this.isConnected = false;
    this.error = 0;
    if (!this.isJoining) {
      this.authorizedUntil = 0;
      this.commandBuffer = Buffer.alloc(0);
      this.claimedHubId = null;
    }
    this.onLinkDropped();
  }

  readValue(serviceUuid: string, uuid: string): Buffer {
    return {
      state: Buffer.from([this.getState()]),
      error: Buffer.from([this.error]),
      serial: Buffer.from([0x0a, 0xb2, 0xc3, 0x00, 0xe5, 0xf6]),
      fingerprint: Buffer.from('00112233445566778899aabbccddeeff', 'hex'),
      claim: Buffer.from([this.claimedHubId ? 1 : 0]),
      networks: this.networkPage,
      secure: Buffer.from([Date.now() >= this.encryptedAt ? 1 : 0]),
    }[CHARACTERISTIC_NAMES[`${serviceUuid}/${uuid}`]];
  }

  writeValue(serviceUuid: string, uuid: string, bytes: Buffer) {
    if (bytes.length > 20) {
      throw new Error(`A write of ${bytes.length} bytes exceeds the ATT payload of 20 bytes`);
    }
    const name = CHARACTERISTIC_NAMES[`${serviceUuid}/${uuid}`];
    this.writes.push({ name, bytes, isEncrypted: Date.now() >= this.encryptedAt });
    if (name === 'command') {
      this.appendCommandBytes(bytes);
    } else if (name === 'networks') {
      this.selectNetworkPage(bytes[0]);
    } else if (name === 'claim') {
      this.claimedHubId =
        this.getState() === 2 && bytes.length === 16 ? bytes.toString('hex') : null;
    } else {
      throw new Error(`Characteristic ${uuid} is not writable`);
    }
    this.onWrite(name);
  }

  private getState() {
    if (this.savedSettings) {
      return 4;
    }
    if (this.isJoining) {
      return 3;
    }
    return Date.now() < this.authorizedUntil ? 2 : 1;
  }

  private selectNetworkPage(pageIndex: number) {
    this.networkPage = Buffer.alloc(0);
    if (this.getState() !== 2) {
      return;
    }
    if (pageIndex === 255) {
      this.scanEndsAt = Date.now() + this.scanDurationMs;
      return;
    }
    if (pageIndex === 0) {
      const scanResults = Date.now() >= this.scanEndsAt ? this.accessPoints : [];
      this.networkList = Buffer.concat(
        scanResults.map(({ ssid, password, rssi }) =>
          Buffer.from([rssi, password ? 1 : 0, Buffer.byteLength(ssid), ...Buffer.from(ssid)]),
        ),
      );
    }
    this.networkPage = this.networkList.subarray(pageIndex * 20, pageIndex * 20 + 20);
  }

  private appendCommandBytes(bytes: Buffer) {
    const frame = Buffer.concat([this.commandBuffer, bytes]);
    const expectedLength = (frame[1] ?? 0) + 3;
    this.commandBuffer = frame.length < expectedLength ? frame : Buffer.alloc(0);
    if (frame.length === expectedLength) {
      this.error = this.executeFrame(frame);
    }
  }

  /** Returns the Improv error code. */
  private executeFrame(frame: Buffer) {
    if (frame.subarray(0, -1).reduce((sum, byte) => (sum + byte) & 0xff, 0) !== frame.at(-1)) {
      return 1;
    }
    if (frame[0] !== 1) {
      return 2;
    }
    if (this.getState() !== 2) {
      return 4;
    }
    const ssidEnd = 3 + frame[2];
    const passwordEnd = ssidEnd + 1 + frame[ssidEnd];
    this.joinNetwork(
      frame.toString('utf8', 3, ssidEnd),
      frame.toString('utf8', ssidEnd + 1, passwordEnd),
    );
    return 0;
  }

  private joinNetwork(ssid: string, password: string) {
    this.isJoining = true;
    if (this.accessPoints.some(point => point.ssid === ssid && point.password === password)) {
      setTimeout(() => {
        this.savedSettings = { hubId: this.claimedHubId, ssid, password };
        setTimeout(() => this.dropLink(), 1_000);
      }, 3_000);
    } else {
      setTimeout(() => {
        this.isJoining = false;
        this.error = 3;
        this.authorizedUntil = Date.now() + AUTHORIZATION_DURATION_MS;
      }, 30_000);
    }
  }
}
