import { FRAME_LIMITS, SECOND_MS, type HubHeard } from '@hearthbeam/contract';
import { containsFrame, sumDurations } from '@hearthbeam/infrared';

/** Reports that are less than this far apart belong to one burst. */
const JOIN_GAP_MS = 300;
/** The silence after which a hub ends a report, and so the shortest gap between two. */
const RECEIVER_IDLE_MS = 60;
/** A hub drops reports beyond this rate, which leaves a hole in a held key's repeats. */
const MAX_REPORTS_PER_SECOND = 5;

/** Consecutive `heard` reports of one hub: a press in several parts, a held key, or quick presses. */
export interface Burst {
  /** The last reports of this burst that an earlier batch delivered. */
  handledReports: HubHeard[];
  reports: HubHeard[];
}

/** A report's `up` is taken at its end. The subtraction allows for uptime wrapping at 2^32. */
function measureGapMs(sinceUptimeMs: number, report: HubHeard): number {
  return ((report.up - sinceUptimeMs) | 0) - sumDurations(report.us) / 1000;
}

function continuesBurst({ handledReports, reports }: Burst, report: HubHeard): boolean {
  const earlierReports = [...handledReports, ...reports];
  const previous = earlierReports.at(-1);
  if (!previous) return false;
  const gapMs = measureGapMs(previous.up, report);
  // Within a batch, a busy hub reported two signals at once. Between batches, it has rebooted.
  if (gapMs < 0) return reports.length > 0;
  const windowStart = earlierReports.at(-MAX_REPORTS_PER_SECOND);
  return (
    gapMs < JOIN_GAP_MS ||
    (windowStart !== undefined && measureGapMs(windowStart.up + SECOND_MS, report) < JOIN_GAP_MS)
  );
}

/** Splits a batch of reports into bursts. The first may continue `previous`, the last batch's last. */
export function splitBursts(previous: Burst | undefined, reports: readonly HubHeard[]): Burst[] {
  const handledReports = previous
    ? [...previous.handledReports, ...previous.reports].slice(-MAX_REPORTS_PER_SECOND)
    : [];
  let burst: Burst = { handledReports, reports: [] };
  const bursts = [burst];
  for (const report of reports) {
    if (!continuesBurst(burst, report)) {
      burst = { handledReports: [], reports: [] };
      bursts.push(burst);
    }
    burst.reports.push(report);
  }
  return bursts.filter(({ reports }) => reports.length > 0);
}

/** Restores the signal of consecutive reports, without the noise and repeat codes at either end. */
export function joinReports(reports: readonly HubHeard[]): number[] {
  const hasFrame = reports.map(({ us }) => containsFrame(us));
  let timings: number[] = [];
  let previous: HubHeard | undefined;
  for (const report of reports.slice(hasFrame.indexOf(true), hasFrame.lastIndexOf(true) + 1)) {
    if (previous) {
      const gapMs = Math.max(RECEIVER_IDLE_MS, measureGapMs(previous.up, report));
      const trailingSpaceUs = timings.length % 2 === 0 ? (timings.pop() ?? 0) : 0;
      timings.push(trailingSpaceUs + Math.round(gapMs * 1000));
    }
    timings = timings.concat(report.us);
    previous = report;
    if (timings.length > FRAME_LIMITS.timingCount) break;
  }
  return timings;
}
