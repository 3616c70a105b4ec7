import {
  createInitialSettings,
  getDefaultLevelCount,
  planCommand,
  type ApplianceType,
  type Capabilities,
  type CommandAction,
  type CommandOrigin,
  type KeyRole,
  type SetParams,
} from '../src';

/** An appliance whose every command is acknowledged. */
function createAppliance(type: ApplianceType, capabilities: Capabilities, power: boolean) {
  return {
    capabilities,
    levelCount: getDefaultLevelCount(type),
    learnedKeys: [],
    settings: createInitialSettings(type, capabilities, power),
    runCommand(command: CommandAction, origin: CommandOrigin = 'user') {
      const plan = planCommand(this, this.settings, command, origin);
      if (plan) this.settings = plan.settings;
      return plan;
    },
    applySettings(params: SetParams, origin?: CommandOrigin) {
      return this.runCommand({ action: 'set', params }, origin);
    },
    applyMissionOffset(offsetC: number | null) {
      const adjustment = offsetC === null ? null : { offsetC, endAt: '2027-07-01T19:00:00Z' };
      return this.runCommand({ action: 'mission', params: { adjustment } }, 'mission');
    },
  };
}

export function createAirConditioner({ power = true, hasPowerToggle = false, minC = 16 } = {}) {
  const modes = { cool: { minC, maxC: 32 }, heat: { minC: 10, maxC: 30 }, fan: null };
  return createAppliance(
    'ac',
    {
      keys: [],
      ac: { modes, fanSpeeds: [0, 1, 2, 3], modeFanSpeeds: {}, hasSwing: false, hasPowerToggle },
    },
    power,
  );
}

export function createKeyAppliance(type: ApplianceType, keys: KeyRole[], power = true) {
  return createAppliance(type, { keys, ac: null }, power);
}
