import { systemClock, type Clock } from '@hearthbeam/server';

/** A clock that runs in real time at an adjustable distance from the system's. */
export class OffsetClock implements Clock {
  private readonly listeners = new Set<() => Promise<void>>();
  private isJumping = false;

  constructor(private offsetMs: number) {}

  now(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  subscribeToSeconds(listener: () => Promise<void>): () => void {
    this.listeners.add(listener);
    const unsubscribe = systemClock.subscribeToSeconds(async () => {
      if (!this.isJumping) await listener();
    });
    return () => {
      this.listeners.delete(listener);
      unsubscribe();
    };
  }

  /** Jumps forward, and withholds ticks until `prepare` has finished. Resolves after the next tick. */
  async jumpForward(milliseconds: number, prepare: () => Promise<void>): Promise<void> {
    this.isJumping = true;
    try {
      // Drains the tasks in progress, which would otherwise see the new time too early.
      await this.tick();
      this.offsetMs += milliseconds;
      await prepare();
    } finally {
      this.isJumping = false;
    }
    await this.tick();
  }

  private async tick(): Promise<void> {
    await Promise.all([...this.listeners].map(listener => listener()));
  }
}
