import type { Command, CommandAction, CommandOrigin } from '@hearthbeam/contract';
import type { Transaction } from '../db/transaction';

export type CommandRequest = CommandAction & {
  applianceId: string;
  /** Whose access is checked, both now and when the command is sent. */
  userId: string;
  origin: CommandOrigin;
  /** The name of the scene or schedule. */
  originName: string | null;
};

export interface CommandService {
  /**
   * Stores one command per request, in order, and dispatches them once `transaction` commits. The
   * result is in the same order; a command for an offline hub or without access is already failed.
   */
  enqueue(transaction: Transaction, requests: readonly CommandRequest[]): Promise<Command[]>;
}
