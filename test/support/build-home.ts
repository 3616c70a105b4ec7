import {
  createInitialSettings,
  getDefaultLevelCount,
  planCommand,
  type AcCapabilities,
  type Appliance,
  type ApplianceState,
  type ApplianceType,
  type Command,
  type CommandAction,
  type Home,
  type KeyRole,
} from '@hearthbeam/contract';

const TIMESTAMP = '2027-07-03T12:00:00.000Z';

export const AC_CAPABILITIES: AcCapabilities = {
  modes: { cool: { minC: 16, maxC: 30 }, heat: { minC: 16, maxC: 30 }, fan: null },
  fanSpeeds: [0, 1, 2, 3],
  modeFanSpeeds: {},
  hasSwing: true,
  hasPowerToggle: false,
};

const DEFAULT_KEYS: Partial<Record<ApplianceType, KeyRole[]>> = {
  tv: ['power', 'volumeUp', 'volumeDown', 'input'],
  speaker: ['power', 'volumeUp', 'volumeDown', 'playPause'],
  fan: ['power', 'speed'],
  light: ['powerOn', 'powerOff', 'brightnessUp', 'brightnessDown'],
};

type ApplianceOverrides = Partial<Omit<Appliance, 'state'>> & { state?: Partial<ApplianceState> };

/** An appliance that is off, on an online hub. Its id and name default to `type`. */
export function buildAppliance(type: ApplianceType, overrides: ApplianceOverrides = {}): Appliance {
  const {
    id = type,
    capabilities = { keys: DEFAULT_KEYS[type] ?? [], ac: type === 'ac' ? AC_CAPABILITIES : null },
  } = overrides;
  return {
    id,
    type,
    capabilities,
    name: id,
    hubId: 'hub',
    ownerId: 'owner',
    brand: '',
    codeSetId: null,
    learnedKeys: [],
    room: 'Living room',
    levelCount: getDefaultLevelCount(type),
    hubStatus: 'online',
    ...overrides,
    state: {
      ...createInitialSettings(type, capabilities, false),
      applianceId: id,
      version: 1,
      updatedAt: TIMESTAMP,
      source: 'user',
      ...overrides.state,
    },
  };
}

export function buildHome(appliances: Appliance[], overrides: Partial<Home> = {}): Home {
  return {
    id: 'home',
    ownerId: 'owner',
    ownerName: 'Owner',
    name: 'My home',
    timeZone: 'UTC',
    rooms: [],
    hubs: [],
    appliances,
    ...overrides,
  };
}

/** An acknowledged command, with the state that the control rules give it. */
export function buildCommand(
  appliance: Appliance,
  action: CommandAction,
  overrides: object = {},
): Command {
  const { state } = appliance;
  return {
    id: 'command',
    applianceId: appliance.id,
    userId: 'owner',
    status: 'acked',
    error: null,
    note: null,
    origin: 'user',
    originName: 'Owner',
    resultState: {
      ...state,
      ...planCommand(appliance, state, action, 'user')?.settings,
      version: state.version + 1,
    },
    createdAt: TIMESTAMP,
    ...action,
    ...overrides,
  };
}
