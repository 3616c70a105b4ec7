/** The behaviour of a hub's infrared receiver, as `firmware/` configures it. */

const IDLE_GAP_US = 60_000;
const MIN_TIMING_COUNT = 3;
export const ECHO_WINDOW_MS = 300;
const RATE_WINDOW_MS = 1000;
const MAX_CAPTURES_PER_WINDOW = 5;

interface Capture {
  us: number[];
  /** Time from the start of the signal to the end of this capture's last mark. */
  endOffsetUs: number;
}

/** Splits `timings` (mark first) at each space that the receiver takes for the end of a signal. */
export function splitCaptures(timings: readonly number[]): Capture[] {
  const captures: Capture[] = [];
  let us: number[] = [];
  let offsetUs = 0;
  timings.forEach((timing, index) => {
    const isSpace = index % 2 === 1;
    if (isSpace && (timing >= IDLE_GAP_US || index === timings.length - 1)) {
      captures.push({ us, endOffsetUs: offsetUs });
      us = [];
    } else {
      us.push(timing);
    }
    offsetUs += timing;
  });
  if (us.length > 0) captures.push({ us, endOffsetUs: offsetUs });
  return captures;
}

/** Rejects noise, the hub's own echo, and captures above the rate limit. */
export class CaptureFilter {
  private transmittedAt: number | undefined;
  private acceptedAt: number[] = [];

  recordTransmission(uptimeMs: number): void {
    this.transmittedAt = uptimeMs;
  }

  acceptCapture(timingCount: number, uptimeMs: number): boolean {
    const isWithin = (since: number | undefined, windowMs: number): boolean =>
      since !== undefined && (uptimeMs - since) >>> 0 < windowMs;
    if (timingCount < MIN_TIMING_COUNT) return false;
    if (isWithin(this.transmittedAt, ECHO_WINDOW_MS)) return false;
    if (isWithin(this.acceptedAt.at(-MAX_CAPTURES_PER_WINDOW), RATE_WINDOW_MS)) return false;
    this.acceptedAt = [...this.acceptedAt, uptimeMs].slice(-MAX_CAPTURES_PER_WINDOW);
    return true;
  }
}
