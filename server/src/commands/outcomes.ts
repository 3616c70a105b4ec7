import {
  planCommand,
  type ApplianceSettings,
  type Command,
  type CommandAction,
  type CommandPlan,
  type Transmission,
} from '@hearthbeam/contract';
import { getApplianceCapabilities, toApplianceState } from '../appliances/queries';
import type { DispatchedCommand } from './rows';
import type { Outcome } from './store';

/** Plans `action`, by default the command's own, from `settings`, by default the stored ones. */
export function planDispatchedCommand(
  { command, appliance }: DispatchedCommand,
  action: CommandAction = command,
  settings = appliance.settings,
): CommandPlan | null {
  const { learnedKeys, levelCount } = appliance;
  const capabilities = getApplianceCapabilities(appliance);
  return planCommand({ capabilities, learnedKeys, levelCount }, settings, action, command.origin);
}

/**
 * Recomputes the settings of an executed `plan` for `current`, whose state changed while the plan's
 * frames were in flight.
 */
export function rebasePlan(plan: CommandPlan, current: DispatchedCommand): CommandPlan {
  function applyTransmission(
    settings: ApplianceSettings,
    transmission: Transmission,
  ): ApplianceSettings {
    if (transmission.kind === 'ac') {
      if (!getApplianceCapabilities(current.appliance).ac?.hasPowerToggle) return plan.settings;
      const togglesPower = transmission.previousPower !== plan.settings.power;
      return { ...plan.settings, power: togglesPower ? !settings.power : settings.power };
    }
    const press: CommandAction =
      transmission.kind === 'key'
        ? { action: 'press', params: { key: transmission.key } }
        : { action: 'pressLearned', params: { keyId: transmission.keyId } };
    return planDispatchedCommand(current, press, settings)?.settings ?? settings;
  }

  return {
    ...plan,
    settings: plan.transmissions.reduce(applyTransmission, current.appliance.settings),
  };
}

export function hasEndedMission(previous: ApplianceSettings, next: ApplianceSettings): boolean {
  return previous.mission !== null && next.mission === null;
}

export function createFailedOutcome({ id, applianceId }: Command, error: string): Outcome {
  return {
    id,
    applianceId,
    status: 'failed',
    error,
    note: null,
    resultState: null,
    endedMission: false,
  };
}

export function createAckedOutcome(
  { command, appliance }: DispatchedCommand,
  { settings, transmissions, note }: CommandPlan,
  now: Date,
): Outcome {
  const { id, applianceId, action, origin } = command;
  // A key such as volume keeps the version, so it does not stop a late ack's correction.
  const isStateless =
    (action === 'press' || action === 'pressLearned') && settings === appliance.settings;
  const source = origin === 'remote' ? 'user' : origin;
  return {
    id,
    applianceId,
    status: 'acked',
    error: null,
    note: note ?? null,
    resultState: toApplianceState(
      applianceId,
      isStateless
        ? appliance
        : { settings, version: appliance.version + 1, source, updatedAt: now },
    ),
    endedMission: action !== 'mission' && hasEndedMission(appliance.settings, settings),
    expectedVersion: appliance.version,
    pressCount: appliance.pressCount + transmissions.length,
  };
}
