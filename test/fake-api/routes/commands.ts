import { HISTORY_LENGTH } from '../../../server/src/commands/rows';
import { canAccess, requireAccessibleAppliance, requireById, requireRow } from '../access';
import { enqueueCommand } from '../engines/command-queue';
import type { Handlers } from '../handler';

export const commandHandlers = {
  createCommands({ state, user, body: { clientId, targets } }) {
    const existingCommands = state.commands.filter(
      command => command.userId === user.id && command.clientId === clientId,
    );
    if (existingCommands.length > 0) return { commands: existingCommands };

    // With at least one accessible target, the inaccessible ones become failed commands.
    requireRow(targets, target => canAccess(state, user.id, target.applianceId));
    const sender = {
      userId: user.id,
      origin: 'user',
      originName: user.displayName,
      clientId,
    } as const;
    return { commands: targets.map(target => enqueueCommand(state, target, sender)) };
  },

  getCommand({ state, user, params }) {
    const command = requireById(state.commands, params.id);
    if (command.userId !== user.id) requireAccessibleAppliance(state, user.id, command.applianceId);
    return command;
  },

  listApplianceHistory({ state, user, params }) {
    const { id } = requireAccessibleAppliance(state, user.id, params.id);
    const commands = state.commands.filter(command => command.applianceId === id);
    return { commands: commands.slice(-HISTORY_LENGTH).reverse() };
  },
} satisfies Partial<Handlers>;
