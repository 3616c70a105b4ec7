import type { HubHeard } from '@hearthbeam/contract';
import type { HubIdentity } from '../../gateway/hub-connection';
import { splitBursts, type Burst } from './bursts';

/** Long enough for a press's next part, and for other hubs' reports of it, to arrive. */
const QUIET_PERIOD_MS = 450;
/** A held key never goes quiet, and must still be followed within a second. */
const MAX_DELAY_MS = 750;
/** How long a batch is kept, to recognize the next one as the same held key. */
const RETENTION_MS = 2000;
/** Twice what the firmware's rate limit allows. */
const MAX_BATCH_SIZE = 10;

interface HubBatch {
  hub: HubIdentity;
  reports: HubHeard[];
  /** On the `performance.now()` time line. */
  deadlineMs: number;
  timer?: NodeJS.Timeout;
  lastBurst?: Burst;
  lastRun: Promise<void>;
}

/** Collects each hub's `heard` reports and hands them on as bursts, one at a time per hub. */
export class ReportBatcher {
  private readonly batches = new Map<string, HubBatch>();

  /** `handleBurst` must not reject. */
  constructor(private readonly handleBurst: (hub: HubIdentity, burst: Burst) => Promise<void>) {}

  /** Returns false when the report was dropped because the hub sends too many. */
  addReport(hub: HubIdentity, report: HubHeard): boolean {
    const batch = this.batches.get(hub.hubId) ?? {
      hub,
      reports: [],
      deadlineMs: 0,
      lastRun: Promise.resolve(),
    };
    this.batches.set(hub.hubId, batch);
    if (batch.reports.length === MAX_BATCH_SIZE) return false;
    if (batch.reports.length === 0) batch.deadlineMs = performance.now() + MAX_DELAY_MS;
    batch.reports.push(report);
    clearTimeout(batch.timer);
    const delayMs = Math.min(QUIET_PERIOD_MS, Math.max(0, batch.deadlineMs - performance.now()));
    batch.timer = setTimeout(() => this.flushBatch(batch), delayMs);
    return true;
  }

  /** Handles the reports that are still waiting. */
  async close(): Promise<void> {
    const batches = [...this.batches.values()];
    for (const batch of batches) this.flushBatch(batch);
    await Promise.all(batches.map(({ lastRun }) => lastRun));
  }

  private flushBatch(batch: HubBatch): void {
    for (const burst of splitBursts(batch.lastBurst, batch.reports.splice(0))) {
      batch.lastBurst = burst;
      batch.lastRun = batch.lastRun.then(() => this.handleBurst(batch.hub, burst));
    }
    clearTimeout(batch.timer);
    batch.timer = setTimeout(() => this.batches.delete(batch.hub.hubId), RETENTION_MS).unref();
  }
}
