import { MINUTE_MS, routes } from '@hearthbeam/contract';
import { nanoid } from 'nanoid';
import { afterEach, beforeAll, beforeEach, expect, test } from 'vitest';
import { setUpEnvironment } from '../support/test-environment';
import { TestUser } from '../support/test-user';
import { waitUntil } from '../support/wait-until';
import {
  createHousehold,
  IR_CODE,
  listLeakedValues,
  OTHER_USER_ROLES,
  POWER_ON,
  type Household,
} from './household';

const ROLES = ['owner', ...OTHER_USER_ROLES] as const;
const FAN_KEYS = ['power', 'speed'].map(role => ({ role, label: role, irCode: IR_CODE }));
const environment = setUpEnvironment();
let household: Household;

beforeAll(() => environment.startReplica().then(() => undefined));
beforeEach(async () => {
  household = await createHousehold(environment);
});
afterEach(() => environment.disconnectHubs());

/** Listens on the second replica, while requests and hubs use the first. */
async function startListening(user: TestUser) {
  const { socket, events } = await user.connectLive(environment.replicas[1].apiUrl);

  /** Events keep their order, so those published so far precede the marker event caused here. */
  async function takeEvents() {
    await user.call(routes.updateAccount, { body: {} });
    await waitUntil('the marker event', () => events.some(event => event.resource === 'account'));
    return events.splice(0).filter(event => event.resource !== 'account');
  }

  await takeEvents();
  return { socket, events, takeEvents };
}

const getEventKind = event => event.resource ?? event.type;

/** The kind of event, the roles that receive it, and what causes it. */
const EVENT_TABLE: [string, string[], (household: Household) => Promise<unknown>][] = [
  ['command', ['owner', 'member'], ({ owner, appliance }) => owner.runCommand(appliance, POWER_ON)],
  [
    'state',
    ['owner', 'member'],
    async ({ owner, member, hub }) => {
      const fan = await owner.addAppliance(hub, { type: 'fan', brand: '', learnedKeys: FAN_KEYS });
      await owner.shareWith(member, [fan]);
      await owner.runCommand(fan, { action: 'set', params: { power: true, level: 3 } });
      await owner.call(routes.updateAppliance, { params: { id: fan.id }, body: { levelCount: 2 } });
    },
  ],
  [
    'homes',
    ['owner', 'member'],
    ({ owner, appliance: { id } }) =>
      owner.call(routes.updateAppliance, { params: { id }, body: { name: 'Renamed' } }),
  ],
  [
    'scenes',
    ['owner'],
    ({ owner, scene: { id } }) =>
      owner.call(routes.runScene, { params: { id }, body: { clientId: nanoid() } }),
  ],
  [
    'schedules',
    ['owner'],
    ({ owner, schedule: { id } }) => owner.call(routes.deleteSchedule, { params: { id } }),
  ],
  [
    'missions',
    ['owner'],
    ({ owner, appliance: { id } }) =>
      owner.call(routes.setMissionUnit, { params: { id }, body: { included: false } }),
  ],
  [
    'shares',
    ['owner', 'member'],
    ({ owner, share: { id } }) => owner.call(routes.deleteShare, { params: { id } }),
  ],
  [
    'notice',
    ['member'],
    async ({ owner, member, appliance, share: { id } }) => {
      await member.call(routes.deleteShare, { params: { id } });
      await owner.shareWith(member, [appliance]);
    },
  ],
  [
    'hubStatus',
    ['owner', 'otherMember', 'member'],
    async ({ hub }) => {
      await hub.disconnect();
      await environment.advanceClock(3 * MINUTE_MS);
    },
  ],
];

test.each(EVENT_TABLE)('a %s event reaches only %j', async (kind, expectedRoles, causeEvent) => {
  const listeners = await Promise.all(
    ROLES.map(async role => ({ role, ...(await startListening(household[role])) })),
  );

  await causeEvent(household);

  for (const { role, events } of listeners.filter(({ role }) => expectedRoles.includes(role)))
    await waitUntil(`${role} to receive the event`, () => events.map(getEventKind).includes(kind));
  for (const { role, takeEvents } of listeners) {
    const events = await takeEvents();
    expect(events.map(getEventKind).includes(kind), role).toBe(expectedRoles.includes(role));
    expect(listLeakedValues(household, role, events), `leaked to ${role}`).toEqual([]);
  }
});

test.each([undefined, 'unknown-token'])(
  'a connection with the token %s is refused',
  async token => {
    await expect(new TestUser(environment.apiUrl, { token }).connectLive()).rejects.toThrow(
      'unauthorized',
    );
  },
);

test('revoking a share stops its events on an open connection', async () => {
  const { owner, member, appliance, share } = household;
  await member.runCommand(appliance, POWER_ON);
  const { takeEvents } = await startListening(member);
  await owner.call(routes.deleteShare, { params: { id: share.id } });
  await owner.runCommand(appliance, { action: 'set', params: { power: false } });
  expect((await takeEvents()).filter(event => event.type !== 'invalidate')).toEqual([]);
});

test('signing out closes the connection before any later event, and refuses a new one', async () => {
  const { owner, member, appliance } = household;
  const { socket, events } = await startListening(member);
  await member.call(routes.signOut);
  await owner.runCommand(appliance, POWER_ON);
  await waitUntil('the socket to close', () => socket.disconnected);
  expect(events).toEqual([]);
  await expect(startListening(member)).rejects.toThrow('unauthorized');
});
