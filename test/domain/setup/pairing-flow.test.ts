import { DURATIONS_MS, SECOND_MS, type Hub } from '@hearthbeam/contract';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { ApiError } from '../../../src/domain/api-error';
import { PairingError } from '../../../src/domain/device/hub-provisioner';
import { PairingFlow } from '../../../src/domain/setup/pairing-flow';
import type { PairingState } from '../../../src/domain/setup/pairing-state';

const SERIAL = 'a1b2c3d4e5f6';
const CREDENTIALS = { ssid: 'Home', password: 'password' };
const ONLINE_HUB = {
  id: 'existing',
  serial: SERIAL,
  status: 'online',
  lastSeenAt: '2027-01-01T00:00:00Z',
} as Hub;

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function advanceTime(durationMs = 0) {
  return vi.advanceTimersByTimeAsync(durationMs);
}

function resolveAfterOneSecond<Value>(value: Value) {
  return new Promise<Value>(resolve => setTimeout(resolve, SECOND_MS, value));
}

/** The fake server uses a pairing's fingerprint as its id. */
function createFixture(existingHub?: Hub) {
  const hubs = new Map<string, Hub>(existingHub && [[existingHub.id, existingHub]]);
  const states: PairingState[] = [];
  const connection = {
    waitForAuthorization: vi.fn(async () => {}),
    readIdentity: async () => ({
      serial: SERIAL,
      fingerprint: `connection-${hubProvisioner.connect.mock.calls.length}`,
    }),
    scanNetworks: async () => [],
    provision: vi.fn(async () => {}),
    disconnect: vi.fn(async () => {}),
  };
  const hubProvisioner = {
    scanForHubs: vi.fn(
      (_onHubFound, signal: AbortSignal) =>
        new Promise<void>(resolve => signal.addEventListener('abort', () => resolve())),
    ),
    connect: vi.fn(async () => connection),
  };
  const hubsService = {
    createHub: vi.fn(({ serial, fingerprint }) => {
      const hub = { id: fingerprint, serial, status: 'pairing', lastSeenAt: null } as Hub;
      hubs.set(hub.id, hub);
      return resolveAfterOneSecond(hub);
    }),
    getHub: vi.fn(async id => hubs.get(id) ?? Promise.reject(new ApiError('not_found', ''))),
    deleteHub: async id => void hubs.delete(id),
  };
  const onSendError = vi.fn();
  const flow = new PairingFlow({
    permissions: { requestPairingPermissions: async () => true, openAppSettings: vi.fn() },
    hubProvisioner,
    hubsService,
    existingHub,
    onStateChange: state => states.push(state),
    onSendError,
  });
  return {
    flow,
    hubs,
    connection,
    hubProvisioner,
    hubsService,
    onSendError,
    getState: () => states.at(-1),
    async connectAndSend(elapsedMs = SECOND_MS) {
      flow.connectToHub('device');
      await advanceTime();
      flow.sendCredentials(CREDENTIALS);
      await advanceTime(elapsedMs);
    },
    recordHeartbeat(id = 'connection-1') {
      hubs.set(id, { ...hubs.get(id)!, status: 'online', lastSeenAt: '2027-01-02T00:00:00Z' });
    },
  };
}

test('an expired authorization asks for the button, then repeats on the same connection', async () => {
  const { connection, connectAndSend, getState, hubProvisioner } = createFixture();
  connection.provision.mockRejectedValueOnce(new PairingError('not_authorized'));
  connection.waitForAuthorization
    .mockResolvedValueOnce()
    .mockImplementationOnce(() => resolveAfterOneSecond(undefined));

  await connectAndSend();
  expect(getState()).toEqual({ phase: 'authorizing', isRenewal: true });

  await advanceTime(2 * SECOND_MS);
  expect(getState()).toMatchObject({ phase: 'waiting' });
  expect(hubProvisioner.connect).toHaveBeenCalledOnce();
});

test('a reconnection claims the new fingerprint and deletes the old pairing', async () => {
  const { flow, connection, connectAndSend, getState, hubs } = createFixture();
  connection.provision.mockRejectedValueOnce(new PairingError('connection_lost'));
  await connectAndSend();
  expect(getState()).toEqual({ phase: 'failed', failure: 'connection_lost' });

  flow.scanForHubs();
  await connectAndSend();

  expect(connection.provision).toHaveBeenLastCalledWith({ ...CREDENTIALS, hubId: 'connection-2' });
  expect([...hubs.keys()]).toEqual(['connection-2']);
});

test('a hub that joined before the link dropped completes the flow', async () => {
  const { connection, connectAndSend, getState, recordHeartbeat } = createFixture();
  connection.provision.mockRejectedValueOnce(new PairingError('connection_lost'));
  await connectAndSend();
  recordHeartbeat();
  await advanceTime(SECOND_MS);
  expect(getState()).toMatchObject({ phase: 'online' });
});

test('a hub that connects after the timeout completes the flow', async () => {
  const { connectAndSend, getState, recordHeartbeat } = createFixture();
  await connectAndSend();
  await advanceTime(DURATIONS_MS.hubOnlineTimeout);
  expect(getState()).toEqual({ phase: 'timedOut' });

  recordHeartbeat();
  await advanceTime(SECOND_MS);
  expect(getState()).toMatchObject({ phase: 'online' });
});

test('a failed status request does not end the wait', async () => {
  const { connectAndSend, getState, hubsService, recordHeartbeat } = createFixture();
  hubsService.getHub.mockRejectedValueOnce(new ApiError('unreachable', ''));
  await connectAndSend();
  recordHeartbeat();
  await advanceTime(DURATIONS_MS.hubOnlineTimeout);
  expect(getState()).toMatchObject({ phase: 'online' });
});

test('a pairing that the server has expired is reported', async () => {
  const { connectAndSend, getState, hubs } = createFixture();
  await connectAndSend();
  hubs.clear();
  await advanceTime(SECOND_MS);
  expect(getState()).toEqual({ phase: 'failed', failure: 'pairing_expired' });
});

test("the server's refusal returns to the Wi-Fi step and sends the hub nothing", async () => {
  const { connection, connectAndSend, getState, hubsService, onSendError } = createFixture();
  const refusal = new ApiError('limit_reached', 'A home can have up to 20 hubs.');
  hubsService.createHub.mockRejectedValueOnce(refusal);
  await connectAndSend();
  expect(getState()).toMatchObject({ phase: 'wifi' });
  expect(onSendError).toHaveBeenCalledWith(refusal);
  expect(connection.provision).not.toHaveBeenCalled();
});

test('leaving stops the scan', async () => {
  const { flow, hubProvisioner } = createFixture();
  flow.scanForHubs();
  await advanceTime();
  flow.releaseResources();
  await advanceTime();
  expect(hubProvisioner.scanForHubs.mock.calls[0][1].aborted).toBe(true);
});

test('leaving closes a connection that opens afterwards', async () => {
  const { flow, connection } = createFixture();
  flow.connectToHub('device');
  flow.releaseResources();
  await advanceTime();
  expect(connection.disconnect).toHaveBeenCalled();
});

test.each([
  ['while the server registers the hub', 0],
  ['while waiting for the hub', 5 * SECOND_MS],
])('leaving %s deletes the pairing and leaves no timer', async (_, elapsedMs) => {
  const { flow, connectAndSend, hubs } = createFixture();
  await connectAndSend(elapsedMs);
  expect(hubs.size).toBe(1);

  flow.releaseResources();
  await advanceTime(SECOND_MS);
  expect(hubs.size).toBe(0);
  expect(vi.getTimerCount()).toBe(0);
});

test('leaving keeps a hub that came online since the last poll', async () => {
  const { flow, connectAndSend, hubs, recordHeartbeat } = createFixture();
  await connectAndSend();
  recordHeartbeat();
  flow.releaseResources();
  await advanceTime();
  expect(hubs.size).toBe(1);
});

test('changing Wi-Fi writes no claim and waits for a new heartbeat', async () => {
  const { connection, connectAndSend, getState, recordHeartbeat } = createFixture(ONLINE_HUB);
  await connectAndSend();
  expect(connection.provision).toHaveBeenCalledWith({ ...CREDENTIALS, hubId: null });
  expect(getState()).toMatchObject({ phase: 'waiting' });

  recordHeartbeat(ONLINE_HUB.id);
  await advanceTime(SECOND_MS);
  expect(getState()).toMatchObject({ phase: 'online' });
});

test('changing Wi-Fi refuses a hub with another serial', async () => {
  const { flow, getState } = createFixture({ ...ONLINE_HUB, serial: '000000000000' });
  flow.connectToHub('device');
  await advanceTime();
  expect(getState()).toEqual({ phase: 'failed', failure: 'different_hub' });
});
