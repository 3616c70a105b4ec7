import { create } from 'zustand';

interface ConnectionState {
  isDeviceOnline: boolean;
  /** False from a timeout or network error until the next successful response. */
  isServerReachable: boolean;
}

export const useConnectionStore = create<ConnectionState>(() => ({
  isDeviceOnline: true,
  isServerReachable: true,
}));

export function selectIsOffline(state: ConnectionState): boolean {
  return !state.isDeviceOnline || !state.isServerReachable;
}

/** While true, screens show cached data and disable every control that would change it. */
export function useIsOffline(): boolean {
  return useConnectionStore(selectIsOffline);
}
