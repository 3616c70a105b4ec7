import { BleError, BleErrorCode } from 'react-native-ble-plx';
import { PairingError, type PairingErrorCode } from '../../../domain/device/hub-provisioner';

const PAIRING_ERROR_CODES: Partial<Record<BleErrorCode, PairingErrorCode>> = {
  [BleErrorCode.BluetoothUnauthorized]: 'permission_denied',
  [BleErrorCode.BluetoothPoweredOff]: 'bluetooth_off',
  [BleErrorCode.BluetoothUnsupported]: 'bluetooth_off',
  [BleErrorCode.LocationServicesDisabled]: 'location_off',
};

export function toPairingError(error: unknown): PairingError {
  if (error instanceof PairingError) {
    return error;
  }
  const code = error instanceof BleError ? PAIRING_ERROR_CODES[error.errorCode] : undefined;
  return new PairingError(code ?? 'connection_lost', { cause: error });
}
