import type { Notice, PushRegistration } from '@hearthbeam/contract';
import type { Transaction } from '../db/transaction';

export interface NoticeRequest extends Pick<Notice, 'topic' | 'title' | 'body' | 'link'> {
  userId: string;
  /** Another user whom the text names. The notice is deleted with their account. */
  senderId?: string;
  /** A user gets at most one notice per key. */
  deduplicationKey: string;
  /** No push is delivered after this time. */
  staleAt: Date;
}

export interface NoticeService {
  /**
   * Stores the notices, and delivers them once `transaction` commits. A notice on a topic that its
   * user has switched off only appears in the inbox.
   */
  createNotices(transaction: Transaction, requests: readonly NoticeRequest[]): Promise<void>;
}

export interface PushSender {
  /** Rejects on a failure that is worth retrying. */
  sendPush(
    registration: PushRegistration,
    notice: Notice,
    staleAt: Date,
  ): Promise<'sent' | 'skipped' | 'token_invalid'>;
}
