import type { LiveEvent } from '@hearthbeam/contract';

interface EventChannel<Payload> {
  /** Returns the unsubscribe function. */
  subscribe(listener: (payload: Payload) => void): () => void;
  emit(payload: Payload): void;
}

function createEventChannel<Payload = void>(): EventChannel<Payload> {
  const listeners = new Set<(payload: Payload) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: payload => listeners.forEach(listener => listener(payload)),
  };
}

/** Each batch of events from the live connection, and each command result that polling finds. */
export const liveEvents = createEventChannel<LiveEvent[]>();

/** Live events may have been missed: the app reconnected or returned to the foreground. */
export const resyncEvents = createEventChannel();

/** The app is leaving the foreground. */
export const backgroundEvents = createEventChannel();

/** The session ended. Every store that holds the user's data resets itself. */
export const signOutEvents = createEventChannel();
