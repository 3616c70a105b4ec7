import { LIMITS } from '@hearthbeam/contract';
import { customAlphabet } from 'nanoid';
import { ApiError } from '../../../server/src/http/api-error';
import {
  filterByOwner,
  requireHubAck,
  requireOwnedHub,
  requireRow,
  requireWithinLimit,
} from '../access';
import type { Handlers } from '../handler';
import type { StoredHub } from '../state';
import { deleteAppliance, requireHubCapacity } from './appliances';

const generateHubId = customAlphabet('0123456789abcdef', 32);

export const hubHandlers = {
  createHub({ state, user, body }) {
    const hubs = filterByOwner(state.hubs, user.id);
    const pairingHub = hubs.find(
      ({ status, fingerprint }) => status === 'pairing' && fingerprint === body.fingerprint,
    );
    if (pairingHub) return pairingHub;

    requireWithinLimit(hubs.length + 1, LIMITS.hubsPerHome);
    const hub: StoredHub = {
      ...body,
      id: generateHubId(),
      homeId: requireRow(state.homes, home => home.ownerId === user.id).id,
      ownerId: user.id,
      name: `Hub ${body.serial.slice(-4).toUpperCase()}`,
      room: '',
      firmware: '',
      status: 'pairing',
      lastSeenAt: null,
      ackDelayMs: 0,
      dropsAcks: false,
    };
    state.hubs.push(hub);
    return hub;
  },

  getHub: ({ state, user, params }) => requireOwnedHub(state, user.id, params.id),

  updateHub: ({ state, user, params, body }) =>
    Object.assign(requireOwnedHub(state, user.id, params.id), body),

  restartHub({ state, user, params }) {
    requireHubAck(requireOwnedHub(state, user.id, params.id));
    return {};
  },

  deleteHub({ state, user, params, query: { moveToHubId } }) {
    const hub = requireOwnedHub(state, user.id, params.id);
    if (moveToHubId === hub.id) {
      throw new ApiError('invalid_input', 'Choose a different hub.', 'moveToHubId');
    }
    const appliances = state.appliances.filter(appliance => appliance.hubId === hub.id);
    if (moveToHubId) requireHubCapacity(state, user.id, moveToHubId, appliances.length);
    for (const appliance of appliances) {
      if (moveToHubId) appliance.hubId = moveToHubId;
      else deleteAppliance(state, appliance.id);
    }
    state.hubs = state.hubs.filter(other => other !== hub);
    return {};
  },
} satisfies Partial<Handlers>;
