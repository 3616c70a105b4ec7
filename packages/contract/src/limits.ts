export const LIMITS = {
  hubsPerHome: 20,
  appliancesPerHub: 50,
  schedulesPerUser: 30,
  membersPerAppliance: 10,
  scenesPerUser: 100,
  actionsPerScene: 100,
  learnedKeysPerAppliance: 50,
  targetsPerRequest: 2000,
  nameLength: 40,
  sceneDelaySec: 600,
  levelCount: 20,
  minTempC: 16,
  maxTempC: 30,
} as const;

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const DURATIONS_MS = {
  ackTimeout: 10 * SECOND_MS,
  commandPollInterval: SECOND_MS,
  requestTimeout: 15 * SECOND_MS,
  captureTimeout: 20 * SECOND_MS,
  hubOnlineTimeout: 90 * SECOND_MS,
  heartbeatTimeout: 120 * SECOND_MS,
  pairingLifetime: 15 * MINUTE_MS,
  signInCodeLifetime: 10 * MINUTE_MS,
  invitationLifetime: 7 * DAY_MS,
} as const;
