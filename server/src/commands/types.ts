import type { Command, CommandAction, CommandOrigin, UserAction } from '@hearthbeam/contract';
import type { Transaction } from '../db/transaction';

export type CommandRequest = CommandAction & {
  applianceId: string;
  /** Whose access is checked, both now and when the command is sent. */
  userId: string;
  origin: CommandOrigin;
  /** The name of the scene or schedule. */
  originName: string | null;
};

/** `endedMission` is true when the command overrode a mission's offset. */
export type SettledListener = (command: Command, endedMission: boolean) => void;

export interface CommandService {
  /**
   * Stores one command per request, in order, and dispatches them once `transaction` commits. The
   * result is in the same order. A command for an offline hub is stored as failed; one without
   * access is returned as failed and is not stored.
   */
  enqueue(transaction: Transaction, requests: readonly CommandRequest[]): Promise<Command[]>;
  /**
   * Calls `listener` after the commit that acks or fails a command, and again after a late ack, on
   * the committing replica only. A crash can lose a call, so `commands` stays the source of truth.
   */
  onSettled(listener: SettledListener): void;
  /** Applies what the original remote did, and stores it as an acked command without frames. */
  recordHeardAction(applianceId: string, action: UserAction): Promise<void>;
  /** Stops dispatching, and waits briefly for the acks of the commands in flight. */
  close(): Promise<void>;
}
