import type { Command } from '@hearthbeam/contract';
import type { ServerContext } from '../context';
import type { SettledListener } from './types';

/** `viewerIds` are the owner and the current members of the command's appliance. */
export type AnnounceSettled = (
  command: Command,
  viewerIds: readonly string[],
  endedMission?: boolean,
) => void;

export function createAnnouncer(
  { live }: ServerContext,
  listeners: readonly SettledListener[],
): AnnounceSettled {
  return (command, viewerIds, endedMission = false) => {
    const { status, resultState, userId } = command;
    if (!resultState) {
      // A sender who has lost access still learns of the failure, which reveals no state.
      live.publish([userId, ...viewerIds], { type: 'command', command });
    } else if (status === 'failed') {
      live.publish(viewerIds, { type: 'state', state: resultState });
    } else {
      live.publish(viewerIds, { type: 'command', command });
    }
    for (const listener of listeners) listener(command, endedMission);
  };
}
