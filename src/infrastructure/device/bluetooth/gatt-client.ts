import { Buffer } from 'buffer';
import type { Device } from 'react-native-ble-plx';
import { PairingError } from '../../../domain/device/hub-provisioner';
import { sleep } from '../../../domain/sleep';
import { toPairingError } from './bluetooth-errors';
import { CHUNK_BYTES, type GattCharacteristic } from './pairing-protocol';

/** Once the link is closed by either side, pending and later calls reject with `connection_lost`. */
export interface GattClient {
  discoverServices(): Promise<void>;
  readBytes(characteristic: GattCharacteristic): Promise<Buffer>;
  /** Resolves to the first byte of the value, or undefined if the value is empty. */
  readByte(characteristic: GattCharacteristic): Promise<number | undefined>;
  /** Writes `bytes` with response, `CHUNK_BYTES` at a time. */
  writeBytes(characteristic: GattCharacteristic, bytes: Buffer): Promise<void>;
  sleep(durationMs: number): Promise<void>;
  close(): Promise<void>;
}

export function createGattClient(device: Device): GattClient {
  const pendingRejections = new Set<(error: PairingError) => void>();
  let isClosed = false;
  const disconnectSubscription = device.onDisconnected(markClosed);

  function markClosed(): void {
    isClosed = true;
    disconnectSubscription.remove();
    pendingRejections.forEach(reject => reject(new PairingError('connection_lost')));
  }

  function runWhileConnected<Result>(operation: () => Promise<Result>): Promise<Result> {
    if (isClosed) {
      return Promise.reject(new PairingError('connection_lost'));
    }
    return new Promise((resolve, reject) => {
      pendingRejections.add(reject);
      void operation()
        .then(resolve, (error: unknown) => reject(toPairingError(error)))
        .finally(() => pendingRejections.delete(reject));
    });
  }

  async function readBytes({ serviceUuid, uuid }: GattCharacteristic): Promise<Buffer> {
    const { value } = await runWhileConnected(() =>
      device.readCharacteristicForService(serviceUuid, uuid),
    );
    return Buffer.from(value ?? '', 'base64');
  }

  return {
    async discoverServices() {
      await runWhileConnected(() => device.discoverAllServicesAndCharacteristics());
    },
    readBytes,
    async readByte(characteristic) {
      return (await readBytes(characteristic))[0];
    },
    async writeBytes({ serviceUuid, uuid }, bytes) {
      for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
        const chunk = bytes.toString('base64', offset, offset + CHUNK_BYTES);
        await runWhileConnected(() =>
          device.writeCharacteristicWithResponseForService(serviceUuid, uuid, chunk),
        );
      }
    },
    sleep(durationMs) {
      return runWhileConnected(() => sleep(durationMs));
    },
    async close() {
      if (isClosed) {
        return;
      }
      markClosed();
      // Rejects if the hub has just closed the link itself, which has the same result.
      await device.cancelConnection().catch(() => undefined);
    },
  };
}
