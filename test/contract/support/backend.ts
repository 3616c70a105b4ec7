import type { ManualClock } from '../../../server/test/support/manual-clock';
import type { TestUser } from '../../../server/test/support/test-user';
import type { MissionWindow } from '../../fake-api/engines/mission-engine';

export interface ContractHub {
  id: string;
  dropAcks(): void;
  /** Disconnects the hub and moves the clock past the heartbeat timeout. */
  goOffline(): Promise<void>;
  receiveSignal(timings: number[]): void;
}

/** An implementation of the API, with controls for what happens outside its routes. */
export interface Backend {
  readonly apiUrl: string;
  readonly clock: ManualClock;
  /** Signs in to a new account, unless `email` names an existing one. */
  signIn(options?: { email?: string; timeZone?: string }): Promise<TestUser>;
  readSignInCode(email: string): Promise<string>;
  pairHub(owner: TestUser): Promise<ContractHub>;
  announceMission(window: MissionWindow): Promise<void>;
  advanceClock(milliseconds: number): Promise<void>;
}
