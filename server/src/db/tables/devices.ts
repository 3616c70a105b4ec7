import type {
  ApplianceSettings,
  ApplianceState,
  ApplianceType,
  Command,
  CommandAction,
  CommandOrigin,
  HubStatus,
  LearnedKey,
} from '@hearthbeam/contract';
import type { Generated, GeneratedAlways, JSONColumnType } from 'kysely';

export interface DeviceTables {
  hubs: {
    id: string;
    sequenceNumber: GeneratedAlways<string>;
    homeId: string;
    serial: string;
    /** The first 16 bytes of SHA-256 over the hub's secret, as hex. */
    fingerprint: string;
    name: string;
    room: Generated<string>;
    firmware: Generated<string>;
    status: Generated<HubStatus>;
    /** Incremented by each login. Only the connection with the current epoch is sent commands. */
    epoch: Generated<number>;
    /** The replica that holds the current connection, from its first heartbeat until it closes. */
    replicaId: string | null;
    lastSeenAt: Date | null;
    /** When a command of this hub last became `sent` with others queued behind it. */
    lastDequeuedAt: Date | null;
    createdAt: Date;
  };
  appliances: {
    id: string;
    sequenceNumber: GeneratedAlways<string>;
    hubId: string;
    ownerId: string;
    name: string;
    room: string;
    type: ApplianceType;
    brand: string;
    codeSetId: string | null;
    learnedKeys: JSONColumnType<LearnedKey[], string | undefined>;
    levelCount: number | null;
  };
  applianceStates: {
    applianceId: string;
    settings: JSONColumnType<ApplianceSettings>;
    version: Generated<number>;
    source: Generated<ApplianceState['source']>;
    /** The number of acknowledged frames, from which toggle bits are derived. */
    pressCount: Generated<number>;
    updatedAt: Date;
  };
  commands: {
    id: string;
    /** The order of a hub's queue and of an appliance's history. */
    sequenceNumber: GeneratedAlways<string>;
    applianceId: string;
    userId: string;
    hubId: string;
    /** With `targetIndex`, the idempotency key of a command posted by a phone. */
    clientId: string | null;
    targetIndex: number | null;
    action: CommandAction['action'];
    params: JSONColumnType<CommandAction['params']>;
    origin: CommandOrigin;
    originName: string | null;
    status: Command['status'];
    error: string | null;
    note: string | null;
    /** The version of the appliance state from which the command's frames were built. */
    baseVersion: number | null;
    resultState: JSONColumnType<ApplianceState | null, string | undefined>;
    /** True when the command overrode a mission's offset. */
    endedMission: Generated<boolean>;
    createdAt: Date;
    sentAt: Date | null;
  };
}
