import { EventEmitter } from 'node:events';
import { LIVE_EVENTS_NAME, routes } from '@hearthbeam/contract';
import { AxiosError } from 'axios';
import { io } from 'socket.io-client';
import { openLiveConnection } from '../../src/data/live-connection';
import { mapError } from '../../src/data/map-error';
import { parseResponse } from '../../src/data/parse-response';
import { AC_CAPABILITIES, buildAppliance, buildCommand, buildHome } from '../support/build-home';
import storedValues from './support/stored-values-v1.json';

const tv = buildAppliance('tv');
const POWER_ON = { applianceId: 'tv', action: 'set', params: { power: true }, delaySec: 0 };
const SCENE = { ...storedValues.scenes[0], actions: [POWER_ON], lastRun: null };

function parseBody(route, body) {
  return parseResponse(route.response, JSON.parse(JSON.stringify(body))).data;
}

function parseAppliance(appliance) {
  return parseBody(routes.listHomes, { homes: [buildHome([appliance])] })?.homes[0].appliances[0];
}

function parseScenes(...scenes) {
  return parseBody(routes.listScenes, { scenes }).scenes;
}

function receiveEvents(...payloads) {
  const socket = new EventEmitter();
  const onEvents = jest.fn();
  jest.mocked(io).mockReturnValue(socket);
  openLiveConnection({ onEvents, onConnect: jest.fn(), onDisconnect: jest.fn() });
  socket.emit(LIVE_EVENTS_NAME, payloads);
  return onEvents.mock.lastCall[0];
}

test('an unknown field is ignored', () => {
  expect(parseAppliance({ ...tv, colour: 'black' })).toEqual(tv);
});

test('an appliance of an unknown type is shown as Other', () => {
  expect(parseAppliance({ ...tv, type: 'projector' })).toEqual({ ...tv, type: 'other' });
});

test('unknown keys and modes are left out of the capabilities', () => {
  const ac = { ...AC_CAPABILITIES, modes: { ...AC_CAPABILITIES.modes, eco: null } };
  const appliance = parseAppliance({
    ...tv,
    capabilities: { keys: ['menu', 'power', 'zoom'], ac },
  });

  expect(appliance.capabilities).toEqual({ keys: ['power'], ac: AC_CAPABILITIES });
});

test('a unit in an unknown mode keeps its power state', () => {
  const { state } = parseAppliance(buildAppliance('ac', { state: { power: true, mode: 'eco' } }));

  expect(state).toMatchObject({ power: true, mode: null });
});

test('an unknown notice topic does not prevent signing in', () => {
  const { account } = storedValues;
  const user = { ...account, noticeSettings: { ...account.noticeSettings, firmware: true } };

  expect(parseBody(routes.verifySignInCode, { token: 'token', user }).user).toEqual(account);
});

test('an unknown setting is left out of its action', () => {
  const actions = [{ ...POWER_ON, params: { power: true, turbo: true } }];

  expect(parseScenes({ ...SCENE, actions })).toEqual([SCENE]);
});

test.each([
  ['kind', { action: 'hold' }],
  ['key', { action: 'press', params: { key: 'menu' } }],
  ['mode', { params: { mode: 'eco' } }],
  ['only setting', { params: { turbo: true } }],
])("a scene is left out whole when an action's %s is unknown", (_name, changes) => {
  const newerScene = { ...SCENE, id: 'newer', actions: [POWER_ON, { ...POWER_ON, ...changes }] };

  expect(parseScenes(newerScene, SCENE)).toEqual([SCENE]);
});

test('a malformed item still fails the response', () => {
  expect(parseBody(routes.listScenes, { scenes: [{ ...SCENE, name: 1 }] })).toBeUndefined();
});

test('an unknown error code keeps its message and is not taken for a lost connection', () => {
  const data = { error: { code: 'update_required', message: 'Update the app.' } };
  const error = mapError(new AxiosError('', '', undefined, undefined, { status: 426, data }));

  expect(error).toMatchObject({ code: 'internal', message: 'Update the app.' });
});

test('a live event of an unknown type is ignored', () => {
  const knownEvent = { type: 'state', state: tv.state };

  expect(receiveEvents({ type: 'firmware' }, knownEvent)).toEqual([knownEvent]);
});

test('a command of an unknown origin reloads the homes', () => {
  const command = buildCommand(tv, POWER_ON, { origin: 'voice' });

  expect(receiveEvents({ type: 'command', command })).toEqual([
    { type: 'invalidate', resource: 'homes' },
  ]);
});
