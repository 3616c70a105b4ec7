import { SECOND_MS } from '@hearthbeam/contract';
import { ApiError } from '../http/api-error';
import type { Clock } from '../runtime/clock';

const WINDOW_MS = 10 * SECOND_MS;
/** Three times what the 20 hubs of a home can transmit in one window. */
const MAX_TARGETS_PER_WINDOW = 6000;

/** Returns a function that counts a user's command targets on this replica, and throws past the limit. */
export function createTargetRateLimit(clock: Clock): (userId: string, targetCount: number) => void {
  const targetCountsByUserId = new Map<string, number>();
  let windowStartMs = 0;

  return (userId, targetCount) => {
    const nowMs = clock.now().getTime();
    if (nowMs - windowStartMs >= WINDOW_MS) {
      windowStartMs = nowMs;
      targetCountsByUserId.clear();
    }
    const total = (targetCountsByUserId.get(userId) ?? 0) + targetCount;
    if (total > MAX_TARGETS_PER_WINDOW) {
      throw new ApiError('rate_limited', 'Too many commands at once. Try again in a few seconds.');
    }
    targetCountsByUserId.set(userId, total);
  };
}
