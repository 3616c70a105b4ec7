import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../../domain/device/device-services';

export function createConnectivity(): Connectivity {
  // By default NetInfo polls a Google URL. The app contacts only its own server, and the API client
  // detects when that is unreachable.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // `isConnected` is null while the state is unknown, which must not block requests.
    subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
