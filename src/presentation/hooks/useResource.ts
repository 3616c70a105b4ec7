import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import type { ResourceState, ResourceStore } from '../store/create-resource-store';

/** Reloads `store` each time the screen gains focus, without subscribing to it. */
export function useRefreshOnFocus<Data>(store: ResourceStore<Data>): void {
  useFocusEffect(useCallback(() => void store.getState().refresh(), [store]));
}

/** Subscribes to `store` and reloads it each time the screen gains focus. */
export function useResource<Data>(store: ResourceStore<Data>): ResourceState<Data> {
  useRefreshOnFocus(store);
  return useStore(store);
}
