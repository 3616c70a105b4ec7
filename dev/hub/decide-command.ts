/** The decisions of the firmware's `hub_logic.h`. One case table tests both. */

export const MAX_PAYLOAD_BYTES = 8192;
const MAX_ID_LENGTH = 40;
const RECENT_ID_COUNT = 16;
const MAX_TIMING_COUNT = 1024;
const MAX_FRAME_DURATION_US = 2_000_000;
const MIN_CARRIER_HZ = 30_000;
const MAX_CARRIER_HZ = 60_000;

export type Decision =
  | { outcome: 'ignore' }
  | { outcome: 'duplicate' | 'expired' | 'invalid' | 'restart' | 'reset'; id: string }
  | { outcome: 'send'; id: string; hz: number; us: number[] };

function isUint32(value: unknown): value is number {
  return typeof value === 'number' && value >>> 0 === value;
}

function isCarrier(hz: unknown): hz is number {
  return isUint32(hz) && hz >= MIN_CARRIER_HZ && hz <= MAX_CARRIER_HZ;
}

function isFrame(us: unknown): us is number[] {
  if (!Array.isArray(us) || us.length === 0 || us.length > MAX_TIMING_COUNT) return false;
  if (!us.every(isUint32) || us.includes(0)) return false;
  return us.reduce((total, timing) => total + timing) <= MAX_FRAME_DURATION_US;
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
