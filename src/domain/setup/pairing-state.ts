import type { Hub } from '@hearthbeam/contract';
import type { DiscoveredHub, PairingErrorCode, WifiNetwork } from '../device/hub-provisioner';

export type PairingFailure =
  | Exclude<PairingErrorCode, 'not_authorized' | 'wifi_join_failed'>
  | 'no_hub_found'
  | 'different_hub'
  | 'pairing_expired';

export interface WifiCredentials {
  ssid: string;
  password: string;
}

export type PairingState =
  | { phase: 'permission' }
  | { phase: 'scanning'; hubs: DiscoveredHub[]; isScanning: boolean }
  | { phase: 'connecting' }
  /** `isRenewal` is set when the hub's earlier authorization has expired. */
  | { phase: 'authorizing'; isRenewal: boolean }
  /** `networks` is null during the hub's scan. */
  | { phase: 'wifi'; networks: WifiNetwork[] | null }
  | { phase: 'sending'; ssid: string }
  | { phase: 'waiting'; deadlineMs: number }
  | { phase: 'timedOut' }
  | { phase: 'online'; hub: Hub }
  | { phase: 'failed'; failure: PairingFailure };

export const PAIRING_STEP_COUNT = 5;

export function getPairingStepNumber(state: PairingState): number {
  switch (state.phase) {
    case 'permission':
      return 1;
    case 'failed':
      return state.failure === 'permission_denied' ? 1 : 2;
    case 'scanning':
    case 'connecting':
      return 2;
    case 'authorizing':
      return state.isRenewal ? 3 : 2;
    case 'wifi':
      return 3;
    case 'sending':
      return 4;
    default:
      return PAIRING_STEP_COUNT;
  }
}

export type SignalStrength = 'strong' | 'fair' | 'weak';

const MIN_STRONG_RSSI = -60;
const MIN_FAIR_RSSI = -75;

export function getSignalStrength(rssi: number): SignalStrength {
  if (rssi >= MIN_STRONG_RSSI) return 'strong';
  return rssi >= MIN_FAIR_RSSI ? 'fair' : 'weak';
}
