import type { ApplianceSettings } from '../schemas/appliances';
import type { CommandAction, CommandOrigin } from '../schemas/commands';
import { planAcSettings, planMissionAdjustment } from './ac-control';
import type { CommandPlan, ControlledAppliance } from './command-plan';
import { applyKeyPress, planKeySettings } from './key-control';

/** The frames that `command` needs and the settings that result; null if the appliance cannot do it. */
export function planCommand(
  appliance: ControlledAppliance,
  current: ApplianceSettings,
  command: CommandAction,
  origin: CommandOrigin,
): CommandPlan | null {
  const { ac, keys } = appliance.capabilities;
  switch (command.action) {
    case 'set':
      return ac
        ? planAcSettings(ac, current, command.params, origin)
        : planKeySettings(appliance, current, command.params);
    case 'press': {
      const { key } = command.params;
      if (!keys.includes(key)) return null;
      return {
        transmissions: [{ kind: 'key', key }],
        settings: applyKeyPress(appliance, current, key),
      };
    }
    case 'pressLearned': {
      const learnedKey = appliance.learnedKeys.find(key => key.id === command.params.keyId);
      if (!learnedKey) return null;
      return {
        transmissions: [{ kind: 'learned', keyId: learnedKey.id }],
        settings: learnedKey.role ? applyKeyPress(appliance, current, learnedKey.role) : current,
      };
    }
    case 'mark':
      return { transmissions: [], settings: { ...current, power: command.params.power } };
    case 'mission':
      return ac && planMissionAdjustment(ac, current, command.params);
  }
}
