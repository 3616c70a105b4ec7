import type { MissionParticipation } from '@hearthbeam/contract';
import type { Generated } from 'kysely';

/** A mission is `imminent` during the hour before it starts. */
export type MissionPhase = 'announced' | 'imminent' | 'active' | 'ended';

export type MissionOutcome = 'achieved' | NonNullable<MissionParticipation['reason']>;

export type MissionUnitStatus =
  /** The adjustment has no result yet. */
  | 'pending'
  | 'adjusted'
  /** The adjustment was sent and not acked, so the unit may have obeyed it. */
  | 'unconfirmed'
  /** Skipped because it was off, or in a mode without a set temperature. */
  | 'off'
  | 'offline'
  | 'overridden'
  /** Its owner opted out, or left the unit out, during the mission. */
  | 'withdrawn';

export interface MissionTables {
  /** What a supplier announced under one id. Each of its time windows is a mission. */
  supplierEvents: {
    id: string;
    modifiedAt: Date | null;
    contentHash: string | null;
    isCancelled: boolean;
    receivedAt: Date | null;
  };
  missions: {
    id: string;
    supplierEventId: string;
    startAt: Date;
    endAt: Date;
    offsetC: number;
    /** Cancelled before its start. Cancelling an active mission moves `endAt` instead. */
    isCancelled: Generated<boolean>;
    /** False from a change until the engine has acted on it. */
    isPublished: Generated<boolean>;
    /** The last phase that the engine entered. */
    phase: Generated<MissionPhase>;
    /** The last user id for which the work of `phase` is done; null once it is done for all. */
    userCursor: string | null;
  };
  missionExclusions: { applianceId: string };
  /** A view of the air conditioners whose code set carries a temperature. */
  missionCandidates: {
    applianceId: string;
    ownerId: string;
    name: string;
    sequenceNumber: string;
    isIncluded: boolean;
    /** On, and in a mode that has a set temperature. */
    isAdjustable: boolean;
  };
  missionParticipations: {
    userId: string;
    missionId: string;
    optedOut: Generated<boolean>;
    /** True if the user was opted in when the mission started. */
    isEnrolled: Generated<boolean>;
    outcome: MissionOutcome | null;
  };
  missionUnits: {
    applianceId: string;
    missionId: string;
    userId: string;
    status: MissionUnitStatus;
    /** The adjusting command's position in the queue. Only a later command can override it. */
    commandSequenceNumber: string | null;
    storedTempC: number | null;
    adjustedTempC: number | null;
  };
  /** One row per appliance, however many missions overlap, from enrolment until it is restored. */
  missionAdjustments: {
    applianceId: string;
    /** When the applied offset is next compared with the desired one. */
    dueAt: Date | null;
    /** The mission command whose result has not been recorded yet. */
    commandId: string | null;
    /** The last adjusting command that was sent and not acked. The unit may have obeyed it. */
    unconfirmedSequenceNumber: string | null;
    restoreDeadline: Date | null;
  };
}
