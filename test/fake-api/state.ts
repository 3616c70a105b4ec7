import type {
  Appliance,
  ApplianceType,
  Capture,
  Command,
  Home,
  Hub,
  Notice,
  Passkey,
  Scene,
  SceneRun,
  SceneRunStep,
  Schedule,
  Session,
  Share,
  User,
} from '@hearthbeam/contract';
import type { MissionOutcome, MissionUnitStatus } from '../../server/src/db/tables/missions';
import type { Mission } from '../../server/src/missions/mission-rows';

// The stored types extend the contract's. Each route's response schema strips the extra fields.

export type StoredSession = Omit<Session, 'current'> & { user: User; token: string };

export type StoredHub = Hub & {
  ownerId: string;
  fingerprint: string;
  ackDelayMs: number;
  dropsAcks: boolean;
};

export type StoredAppliance = Omit<Appliance, 'hubStatus'>;

export type StoredCapture = Capture & { hub: StoredHub; type: ApplianceType; brand?: string };

export type StoredCommand = Command & { clientId?: string; sentAtMs?: number };

export type StoredSchedule = Omit<Schedule, 'enabled' | 'nextRunAt'> & {
  /** The next occurrence, skipped or not. Null while the schedule is disabled. */
  dueAt: Date | null;
};

/** One execution of a scene or of a schedule's target. */
export interface StoredRun extends Pick<SceneRun, 'id' | 'status' | 'startedAt'> {
  ownerId: string;
  name: string;
  steps: (SceneRunStep & { command?: Command })[];
  sceneId?: string;
  clientId?: string;
  schedule?: StoredSchedule;
}

export type StoredShare = Omit<Share, 'applianceNames' | 'ownerName' | 'ownerEmail'>;

export interface MissionUnit {
  appliance: StoredAppliance;
  status: MissionUnitStatus;
  adjustCommand?: Command;
  restoreCommand?: Command;
}

export interface StoredParticipation {
  missionId: string;
  userId: string;
  optedOut: boolean;
  isEnrolled: boolean;
  outcome: MissionOutcome | null;
  units: MissionUnit[];
}

export interface FakeClock {
  now(): Date;
}

/** The fake's tables. Each array is in order of creation. */
export class FakeState {
  users: User[] = [];
  sessions: StoredSession[] = [];
  signInCodesByEmail = new Map<string, { code: string; expiresAt: string }>();
  passkeys: (Passkey & { user: User; credentialId: unknown })[] = [];
  notices: (Notice & { userId: string })[] = [];
  homes: Pick<Home, 'id' | 'ownerId' | 'name'>[] = [];
  hubs: StoredHub[] = [];
  appliances: StoredAppliance[] = [];
  captures: StoredCapture[] = [];
  commands: StoredCommand[] = [];
  scenes: Omit<Scene, 'lastRun'>[] = [];
  runs: StoredRun[] = [];
  schedules: StoredSchedule[] = [];
  shares: StoredShare[] = [];
  missions: Mission[] = [];
  participations: StoredParticipation[] = [];
  missionExcludedIds = new Set<string>();

  constructor(readonly clock: FakeClock) {}

  getTimestamp(offsetMs = 0): string {
    return new Date(this.clock.now().getTime() + offsetMs).toISOString();
  }

  hasPassed(time: string | Date): boolean {
    return new Date(time) <= this.clock.now();
  }
}
