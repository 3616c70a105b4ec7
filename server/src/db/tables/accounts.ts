import type { NoticeTopic } from '@hearthbeam/contract';
import type { ColumnType, Generated } from 'kysely';

export interface AccountTables {
  users: {
    id: string;
    email: string;
    displayName: string;
    timeZone: string;
    missionOptIn: Generated<boolean>;
    mutedNoticeTopics: Generated<NoticeTopic[]>;
    createdAt: Date;
  };
  homes: { id: string; ownerId: string; name: string };
  sessions: {
    id: string;
    userId: string;
    tokenHash: string;
    deviceName: string;
    createdAt: Date;
    lastUsedAt: Date;
  };
  signInCodes: {
    id: string;
    email: string;
    /** Null until the mail job has generated the code. */
    codeHash: string | null;
    failedAttemptCount: number;
    expiresAt: Date;
  };
  passkeys: {
    id: string;
    userId: string;
    credentialId: string;
    publicKey: Buffer;
    /** pg reads a bigint as a string. */
    signatureCount: ColumnType<string, number, number>;
    name: string;
    createdAt: Date;
    lastUsedAt: Date | null;
  };
  passkeyChallenges: {
    id: string;
    /** The enrolling user, or null for a sign-in. */
    userId: string | null;
    challenge: string;
    expiresAt: Date;
  };
  rateLimits: { subject: string; name: string; network: string; hitCount: number; resetsAt: Date };
}
