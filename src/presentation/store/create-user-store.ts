import { create, type StateCreator, type StoreApi, type UseBoundStore } from 'zustand';
import { signOutEvents } from './app-events';

/** A zustand store that returns to its initial state on sign-out. */
export function createUserStore<State>(
  initializer: StateCreator<State>,
): UseBoundStore<StoreApi<State>> {
  const store = create<State>(initializer);
  signOutEvents.subscribe(() => store.setState(store.getInitialState(), true));
  return store;
}
