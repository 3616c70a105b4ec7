import type {
  RunResult,
  SceneIcon,
  SceneRunStep,
  Schedule,
  UserAction,
} from '@hearthbeam/contract';
import type { Generated, GeneratedAlways, JSONColumnType } from 'kysely';

/**
 * Each `id` ascends in order of creation. The API identifies a scene or schedule by `clientId`,
 * which the phone chooses and which is unique only for one owner.
 */
export interface AutomationTables {
  scenes: {
    id: GeneratedAlways<string>;
    ownerId: string;
    clientId: string;
    name: string;
    icon: SceneIcon;
  };
  sceneActions: {
    sceneId: string;
    actionIndex: number;
    applianceId: string;
    userAction: JSONColumnType<UserAction>;
    delaySec: number;
  };
  schedules: {
    id: GeneratedAlways<string>;
    ownerId: string;
    clientId: string;
    name: string;
    timeLocal: string;
    days: number[];
    timeZone: string;
    targetType: Schedule['targetType'];
    sceneId: string | null;
    applianceId: string | null;
    userAction: JSONColumnType<UserAction | null, string | null, string | null>;
    isTimer: Generated<boolean>;
    /** The next occurrence, even if `skipNext` passes over it. Null while disabled. */
    dueAt: Date | null;
    skipNext: Generated<boolean>;
    disabledReason: Schedule['disabledReason'];
    lastRunAt: Date | null;
    lastResult: RunResult | null;
  };
  /** A view of what each schedule does: its single action, or its scene's actions. */
  scheduleActions: Omit<AutomationTables['sceneActions'], 'sceneId'> & { scheduleId: string };
  /** One execution of a scene, or of a schedule's single action. */
  runs: {
    id: GeneratedAlways<string>;
    ownerId: string;
    /** The idempotency key of a run that a person started. */
    clientId: string | null;
    sceneId: string | null;
    scheduleId: string | null;
    origin: 'scene' | 'schedule';
    /** The name of the scene or schedule. */
    name: string;
    /** For a scheduled run, the occurrence's time. */
    startedAt: Date;
  };
  runSteps: {
    id: GeneratedAlways<string>;
    runId: string;
    applianceId: string;
    userAction: JSONColumnType<UserAction>;
    delaySec: number;
    /** In a scheduled run, the occurrence's time plus the delays up to this step. */
    plannedAt: Date | null;
    status: Generated<SceneRunStep['status']>;
    /** Set only on a run's next waiting step, once the step before it has a result. */
    dueAt: Date | null;
    /** Set only while the step is running. */
    commandId: string | null;
    error: string | null;
  };
}
