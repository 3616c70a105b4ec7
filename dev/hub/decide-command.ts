/** The decisions of the firmware's `hub_logic.h`. One case table tests both. */
import { FRAME_LIMITS } from '@hearthbeam/contract';

export const MAX_PAYLOAD_BYTES = 8192;
const MAX_ID_LENGTH = 40;
const RECENT_ID_COUNT = 16;

export type Decision =
  | { outcome: 'ignore' }
  | { outcome: 'duplicate' | 'expired' | 'invalid' | 'restart' | 'reset'; id: string }
  | { outcome: 'send'; id: string; hz: number; us: number[] };

function isUint32(value: unknown): value is number {
  return typeof value === 'number' && value >>> 0 === value;
}

function isCarrier(hz: unknown): hz is number {
  return isUint32(hz) && hz >= FRAME_LIMITS.minCarrierHz && hz <= FRAME_LIMITS.maxCarrierHz;
}

function isFrame(us: unknown): us is number[] {
  if (!Array.isArray(us) || us.length === 0 || us.length > FRAME_LIMITS.timingCount) return false;
  if (!us.every(isUint32) || us.includes(0)) return false;
  return us.reduce((total, timing) => total + timing) <= FRAME_LIMITS.durationUs;
}

/** Decides what a hub does with the parsed body of a `cmd` message at `uptimeMs`. */
export function decideCommand(
  message: unknown,
  recentIds: readonly string[],
  uptimeMs: number,
): Decision {
  if (typeof message !== 'object' || message === null) return { outcome: 'ignore' };
  const { id, op, exp, hz, us } = message as Record<string, unknown>;
  if (typeof id !== 'string' || id === '' || Buffer.byteLength(id) > MAX_ID_LENGTH) {
    return { outcome: 'ignore' };
  }
  if (recentIds.includes(id)) return { outcome: 'duplicate', id };
  if (!isUint32(exp)) return { outcome: 'invalid', id };
  // A signed 32-bit difference stays correct when the uptime wraps after 49.7 days.
  if (((uptimeMs - exp) | 0) > 0) return { outcome: 'expired', id };
  if (op === 'restart' || op === 'reset') return { outcome: op, id };
  if (op === 'send' && isCarrier(hz) && isFrame(us)) return { outcome: 'send', id, hz, us };
  return { outcome: 'invalid', id };
}

/** Returns the ids to remember after `decision`: those of the last commands that were executed. */
export function updateRecentIds(
  recentIds: readonly string[],
  decision: Decision,
): readonly string[] {
  const { outcome } = decision;
  if (outcome !== 'send' && outcome !== 'restart' && outcome !== 'reset') return recentIds;
  return [...recentIds, decision.id].slice(-RECENT_ID_COUNT);
}
