import type { Socket } from 'node:net';
import { ApiError } from './api-error';

/** Under half of the database pool, so that one caller cannot occupy it. */
const MAX_RUNNING_COUNT = 4;
/** Twice the polls of a command to every appliance of a home. */
const MAX_WAITING_COUNT = 2000;

interface CallerQueue {
  runningCount: number;
  waiters: (() => void)[];
}

type RunQueued = <Result>(
  callerKey: string,
  socket: Socket,
  handler: () => Result | Promise<Result>,
) => Promise<Result>;

export function createRateLimitError(): ApiError {
  return new ApiError('rate_limited', 'Too many requests at once. Try again in a few seconds.');
}

/** Returns a function that limits how many handlers run at once for each `callerKey`. */
export function createRequestQueue(): RunQueued {
  const queues = new Map<string, CallerQueue>();

  return async (callerKey, socket, handler) => {
    const queue = queues.get(callerKey) ?? { runningCount: 0, waiters: [] };
    queues.set(callerKey, queue);
    if (queue.waiters.length === MAX_WAITING_COUNT) throw createRateLimitError();
    const mustWait = queue.runningCount === MAX_RUNNING_COUNT;
    if (mustWait) await new Promise<void>(resolve => queue.waiters.push(resolve));
    else queue.runningCount++;

    try {
      // A request that the phone has given up on must not take effect late.
      if (mustWait && socket.destroyed) throw createRateLimitError();
      return await handler();
    } finally {
      const resumeNext = queue.waiters.shift();
      if (resumeNext) resumeNext();
      else if (--queue.runningCount === 0) queues.delete(callerKey);
    }
  };
}
