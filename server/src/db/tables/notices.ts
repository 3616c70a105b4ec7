import type { NoticeLink, NoticeTopic, PushRegistration } from '@hearthbeam/contract';
import type { Generated, GeneratedAlways } from 'kysely';

export interface NoticeTables {
  notices: {
    id: string;
    sequenceNumber: GeneratedAlways<string>;
    userId: string;
    senderId: string | null;
    deduplicationKey: string;
    topic: NoticeTopic;
    title: string;
    body: string;
    link: NoticeLink;
    read: Generated<boolean>;
    createdAt: Date;
    staleAt: Date;
  };
  pushTokens: PushRegistration & { sessionId: string };
}
