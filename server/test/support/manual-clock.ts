import type { Clock } from '../../src';

/** A clock that stands still until a test moves it, and ticks only when told to. */
export class ManualClock implements Clock {
  private readonly listeners = new Set<() => Promise<void>>();

  constructor(public nowMs: number) {}

  now() {
    return new Date(this.nowMs);
  }

  subscribeToSeconds(listener: () => Promise<void>) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  /** Runs every due periodic task of every replica concurrently, and waits for them. */
  async tick() {
    await Promise.all([...this.listeners].map(listener => listener()));
  }
}
