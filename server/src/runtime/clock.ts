import { SECOND_MS } from '@hearthbeam/contract';

/** The server's only source of time. SQL takes `now()` as a parameter. */
export interface Clock {
  now(): Date;
  /** Calls `listener` on each whole second. Returns the unsubscribe function. */
  subscribeToSeconds(listener: () => Promise<void>): () => void;
}

export const systemClock: Clock = {
  now: () => new Date(),
  subscribeToSeconds(listener) {
    let timer: NodeJS.Timeout;
    function scheduleTick(): void {
      timer = setTimeout(
        () => {
          scheduleTick();
          void listener();
        },
        SECOND_MS - (Date.now() % SECOND_MS),
      );
    }
    scheduleTick();
    return () => clearTimeout(timer);
  },
};

export function addMilliseconds(time: Date, milliseconds: number): Date {
  return new Date(time.getTime() + milliseconds);
}
