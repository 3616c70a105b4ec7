import type { SignInResult } from '@hearthbeam/contract';
import { requireById } from './access';
import { advanceCommands } from './engines/command-queue';
import { addMission, advanceMissions, type MissionWindow } from './engines/mission-engine';
import { advanceRuns } from './engines/run-engine';
import { advanceSchedules } from './engines/scheduler';
import { routeRequest } from './router';
import { signInVerifiedEmail } from './routes/auth';
import { captureSignal } from './routes/codes';
import { FakeState, type FakeClock } from './state';

export interface HubConditions {
  /** `online` records a heartbeat, which also completes a pairing. */
  status?: 'online' | 'offline';
  /** Counted on the injected clock. An ack that is due after the ack timeout is dropped. */
  ackDelayMs?: number;
  dropsAcks?: boolean;
}

function waitForAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(signal.reason));
  });
}

/**
 * An in-memory fake of the API's HTTP routes. It starts no timers: whatever is due on the injected
 * clock runs before and after each request.
 *
 * It has no live socket, mail, push, rate limits, passkey signature checks or pairing expiry, and
 * its missions do not overlap, get cancelled or retry a restore.
 */
export class FakeApi {
  /** While true, requests have no effect and get no response. */
  isUnresponsive = false;

  private readonly state: FakeState;

  constructor(clock: FakeClock) {
    this.state = new FakeState(clock);
  }

  /** A replacement for the global `fetch` that answers for any origin. */
  readonly fetch: typeof fetch = async (input, init) => {
    const request = new Request(input, init);
    if (this.isUnresponsive) return waitForAbort(request.signal);
    const body: unknown = request.body ? await request.json() : undefined;
    this.runDueWork();
    const response = routeRequest(this.state, request, body);
    this.runDueWork();
    return response;
  };

  runDueWork(): void {
    advanceCommands(this.state);
    advanceSchedules(this.state);
    advanceRuns(this.state);
    advanceMissions(this.state);
  }

  /** Signs in without a code. The first sign-in of `email` creates the account. */
  signIn(email: string, { timeZone = 'UTC', deviceName = 'Phone' } = {}): SignInResult {
    return structuredClone(signInVerifiedEmail(this.state, { email, timeZone, deviceName }));
  }

  /** The code that the server would have e-mailed. */
  getSignInCode(email: string): string {
    const entry = this.state.signInCodesByEmail.get(email);
    if (!entry) throw new Error(`No sign-in code was requested for ${email}`);
    return entry.code;
  }

  setHubConditions(hubId: string, conditions: HubConditions): void {
    this.runDueWork();
    const hub = Object.assign(requireById(this.state.hubs, hubId), conditions);
    if (hub.status === 'online') {
      Object.assign(hub, { firmware: '1.0.0', lastSeenAt: this.state.getTimestamp() });
    }
  }

  /** Completes the hub's open capture with `timings`, in microseconds. */
  receiveSignal(hubId: string, timings: number[]): void {
    captureSignal(this.state, hubId, timings);
  }

  announceMission(window: MissionWindow): void {
    addMission(this.state, window);
  }
}
