import { SECOND_MS } from '@hearthbeam/contract';

/** A smaller offset is within the error of the header's whole seconds and the network's delay. */
const MIN_OFFSET_MS = 3 * SECOND_MS;
const MAX_ROUND_TRIP_MS = 2 * SECOND_MS;

let offsetMs = 0;

/** `dateHeader` is the `Date` header of the response to a request sent at `sentAtMs`. */
export function recordServerDate(dateHeader: unknown, sentAtMs: number): void {
  // A response can wait for as long as the app is suspended.
  if (Date.now() - sentAtMs > MAX_ROUND_TRIP_MS) return;
  const measuredOffsetMs = Date.parse(String(dateHeader)) - Date.now();
  offsetMs = Math.abs(measuredOffsetMs) >= MIN_OFFSET_MS ? measuredOffsetMs : 0;
}

export function toServerTimeMs(phoneTimeMs: number): number {
  return phoneTimeMs + offsetMs;
}
