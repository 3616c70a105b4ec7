import {
  createInitialSettings,
  getDefaultLevelCount,
  LIMITS,
  mergeCapabilities,
  type Appliance,
  type Capabilities,
  type CommandTarget,
  type LearnedKey,
} from '@hearthbeam/contract';
import { formatIrCode, getCapabilities, isCodeSetOfType } from '@hearthbeam/infrared';
import { nanoid } from 'nanoid';
import { parseIrCodeInput } from '../../../server/src/codes/ir-code';
import { ApiError } from '../../../server/src/http/api-error';
import {
  filterByOwner,
  requireById,
  requireOwnedAppliance,
  requireOwnedHub,
  requireWithinLimit,
} from '../access';
import { listScheduleActions } from '../engines/scheduler';
import type { Handlers } from '../handler';
import type { FakeState, StoredAppliance } from '../state';
import { listMemberEmails } from './shares';

export function serializeAppliance(state: FakeState, appliance: StoredAppliance): Appliance {
  return { ...appliance, hubStatus: requireById(state.hubs, appliance.hubId).status };
}

export function requireHubCapacity(
  state: FakeState,
  userId: string,
  hubId: string,
  addedCount: number,
): void {
  requireOwnedHub(state, userId, hubId);
  const appliances = state.appliances.filter(appliance => appliance.hubId === hubId);
  requireWithinLimit(appliances.length + addedCount, LIMITS.appliancesPerHub);
}

/** The scheduler disables the schedules that this leaves without an action. */
function deleteActions(state: FakeState, isDeleted: (action: CommandTarget) => boolean): void {
  for (const scene of state.scenes) {
    scene.actions = scene.actions.filter(action => !isDeleted(action));
  }
  for (const schedule of state.schedules) {
    const { targetRef } = schedule;
    if (targetRef && 'applianceId' in targetRef && isDeleted(targetRef)) schedule.targetRef = null;
  }
}

export function deleteAppliance(state: FakeState, applianceId: string): void {
  state.appliances = state.appliances.filter(({ id }) => id !== applianceId);
  deleteActions(state, action => action.applianceId === applianceId);
  for (const share of state.shares) {
    share.applianceIds = share.applianceIds.filter(id => id !== applianceId);
  }
  state.shares = state.shares.filter(share => share.applianceIds.length > 0);
}

function deriveCapabilities(codeSetId: string | null, learnedKeys: LearnedKey[]): Capabilities {
  return mergeCapabilities(codeSetId === null ? null : getCapabilities(codeSetId), learnedKeys);
}

function setLearnedKeys(appliance: StoredAppliance, learnedKeys: LearnedKey[]): void {
  requireWithinLimit(learnedKeys.length, LIMITS.learnedKeysPerAppliance);
  appliance.learnedKeys = learnedKeys;
  appliance.capabilities = deriveCapabilities(appliance.codeSetId, learnedKeys);
}

/** Takes the role of `savedKey` from every other key. */
function reassignRole(keys: LearnedKey[], savedKey: LearnedKey): LearnedKey[] {
  return keys.map(key =>
    key !== savedKey && key.role === savedKey.role ? { ...key, role: null } : key,
  );
}

function addLearnedKey(appliance: StoredAppliance, input: Omit<LearnedKey, 'id'>): void {
  const irCode = formatIrCode(parseIrCodeInput(input.irCode, 'irCode'));
  const key = { ...input, id: nanoid(), irCode };
  setLearnedKeys(appliance, reassignRole([...appliance.learnedKeys, key], key));
}

export const applianceHandlers = {
  createAppliance({ state, user, body: { power, learnedKeys, ...fields } }) {
    const { type, codeSetId } = fields;
    if (codeSetId !== null && !isCodeSetOfType(codeSetId, type)) {
      throw new ApiError('invalid_input', 'Those codes are for another type.', 'codeSetId');
    }
    requireHubCapacity(state, user.id, fields.hubId, 1);
    const id = nanoid();
    const capabilities = deriveCapabilities(codeSetId, []);
    const appliance: StoredAppliance = {
      ...fields,
      id,
      ownerId: user.id,
      learnedKeys: [],
      levelCount: getDefaultLevelCount(type),
      capabilities,
      state: {
        ...createInitialSettings(type, capabilities, power),
        applianceId: id,
        version: 0,
        updatedAt: state.getTimestamp(),
        source: 'user',
      },
    };
    for (const key of learnedKeys) addLearnedKey(appliance, key);
    state.appliances.push(appliance);
    return serializeAppliance(state, appliance);
  },

  updateAppliance({ state, user, params, body }) {
    const appliance = requireOwnedAppliance(state, user.id, params.id);
    const { hubId = appliance.hubId, levelCount } = body;
    if (hubId !== appliance.hubId) requireHubCapacity(state, user.id, hubId, 1);
    if (levelCount !== undefined) {
      const { level, version } = appliance.state;
      if (level === null) {
        throw new ApiError('invalid_input', 'Only fans and lights have steps.', 'levelCount');
      }
      if (level > levelCount) {
        appliance.state = { ...appliance.state, level: levelCount, version: version + 1 };
      }
    }
    return serializeAppliance(state, Object.assign(appliance, body));
  },

  getApplianceDependents({ state, user, params }) {
    const { id } = requireOwnedAppliance(state, user.id, params.id);
    const usesAppliance = (action: CommandTarget): boolean => action.applianceId === id;
    return {
      memberEmails: listMemberEmails(state, id),
      sceneNames: filterByOwner(state.scenes, user.id)
        .filter(scene => scene.actions.some(usesAppliance))
        .map(scene => scene.name),
      scheduleNames: filterByOwner(state.schedules, user.id)
        .filter(schedule => listScheduleActions(state, schedule).some(usesAppliance))
        .map(schedule => schedule.name),
    };
  },

  deleteAppliance({ state, user, params }) {
    deleteAppliance(state, requireOwnedAppliance(state, user.id, params.id).id);
    return {};
  },

  createLearnedKey({ state, user, params, body }) {
    const appliance = requireOwnedAppliance(state, user.id, params.id);
    addLearnedKey(appliance, body);
    return serializeAppliance(state, appliance);
  },

  updateLearnedKey({ state, user, params, body }) {
    const appliance = requireOwnedAppliance(state, user.id, params.id);
    const key = Object.assign(requireById(appliance.learnedKeys, params.keyId), body);
    setLearnedKeys(appliance, reassignRole(appliance.learnedKeys, key));
    return serializeAppliance(state, appliance);
  },

  deleteLearnedKey({ state, user, params }) {
    const appliance = requireOwnedAppliance(state, user.id, params.id);
    const key = requireById(appliance.learnedKeys, params.keyId);
    setLearnedKeys(
      appliance,
      appliance.learnedKeys.filter(other => other !== key),
    );
    deleteActions(
      state,
      target => target.action === 'pressLearned' && target.params.keyId === key.id,
    );
    return serializeAppliance(state, appliance);
  },
} satisfies Partial<Handlers>;
