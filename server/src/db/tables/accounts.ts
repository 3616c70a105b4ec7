import type { NoticeTopic } from '@hearthbeam/contract';
import type { Generated } from 'kysely';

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
  homes: { id: string; ownerId: string; name: string; rooms: Generated<string[]> };
}
