import { MINUTE_MS, routes } from '@hearthbeam/contract';
import { afterEach, beforeEach, expect, test } from 'vitest';
import {
  announceEvent,
  createHousehold,
  createSceneBody,
  createScheduleBody,
  POWER_ON,
  type Household,
} from '../access/household';
import { PASSKEY_DOMAIN, SoftwarePasskey } from '../auth/software-passkey';
import { setUpEnvironment } from '../support/test-environment';
import type { TestUser } from '../support/test-user';
import { waitUntil } from '../support/wait-until';
import { listTablesContaining } from './database-inspection';

const PUSH_TOKEN = 'push-token-of-the-owner';
const environment = setUpEnvironment({ settings: { PASSKEY_DOMAIN } });
let household: Household;

beforeEach(async () => {
  household = await createHousehold(environment);
});
afterEach(() => environment.disconnectHubs());

const deleteAccount = (user: TestUser, confirmation = 'DELETE') =>
  user.call(routes.deleteAccount, { body: { confirmation } });

async function useSignInFeatures({ owner }: Household) {
  await new SoftwarePasskey().enrol(owner);
  await owner.call(routes.createEnrolmentChallenge);
  await owner.call(routes.requestSignInCode, { body: { email: owner.user.email } });
  await owner.call(routes.registerPushToken, { body: { platform: 'ios', token: PUSH_TOKEN } });
}

async function automateAppliance(user: TestUser, { id }: { id: string }) {
  const scene = await user.call(routes.saveScene, { body: createSceneBody(id) });
  await user.call(routes.runScene, { params: { id: scene.id }, body: { clientId: scene.id } });
  await user.call(routes.saveSchedule, { body: createScheduleBody(id) });
  await user.call(routes.setOffTimer, { params: { id }, body: { minutes: 600 } });
  await user.runCommand({ id }, POWER_ON);
}

/** Makes the owner a member of another home, with a declined and a pending invitation too. */
async function joinOtherHome({ owner, stranger: neighbour }: Household) {
  const hub = await environment.pairHub(neighbour);
  const [accepted, declined, pending] = await Promise.all(
    [1, 2, 3].map(() => neighbour.addAppliance(hub)),
  );
  const sendInvitation = ({ id }) =>
    neighbour.call(routes.createShare, {
      body: { applianceIds: [id], memberEmail: owner.user.email },
    });
  await neighbour.shareWith(owner, [accepted]);
  await automateAppliance(owner, accepted);
  await owner.call(routes.declineShare, { params: { id: (await sendInvitation(declined)).id } });
  await sendInvitation(pending);
}

async function startMission({ owner, appliance, otherAppliance }: Household) {
  await owner.call(routes.setMissionOptIn, { body: { missionOptIn: true } });
  await owner.call(routes.setMissionUnit, {
    params: { id: otherAppliance.id },
    body: { included: false },
  });
  await announceEvent(environment, MINUTE_MS);
  await environment.advanceClock(MINUTE_MS);
  await waitUntil(
    'the unit to be adjusted',
    async () => (await owner.getAppliance(appliance))!.state.mission,
  );
}

test.each(['', 'delete', 'DELETE IT'])(
  'the confirmation %j deletes nothing',
  async confirmation => {
    const { owner } = household;
    await expect(deleteAccount(owner, confirmation)).rejects.toMatchObject({
      status: 400,
      field: 'confirmation',
    });
    expect(await owner.call(routes.getAccount)).toEqual(owner.user);
  },
);

test('no trace of a deleted user remains in any table of any schema', async () => {
  const { owner, member, hub, appliance, otherAppliance, share, scene, schedule } = household;
  await useSignInFeatures(household);
  await automateAppliance(owner, appliance);
  await automateAppliance(member, appliance);
  await joinOtherHome(household);
  await startMission(household);
  await owner.call(routes.startCapture, { params: { id: hub.id }, body: { type: 'tv' } });
  const traces = [
    ...[owner.user, hub, appliance, otherAppliance, share, scene, schedule].map(({ id }) => id),
    ...[owner.user.email, owner.user.displayName, hub.serial, hub.fingerprint, PUSH_TOKEN],
  ];
  expect(await listTablesContaining(environment.db, traces)).toEqual(
    expect.arrayContaining([
      'public.users',
      'public.commands',
      'public.notices',
      'public.rate_limits',
    ]),
  );

  await deleteAccount(owner);

  expect(await listTablesContaining(environment.db, traces)).toEqual([]);
});

test('requests that race with the deletion neither fail on the server nor leave a trace', async () => {
  const { owner } = household;
  async function repeatUntilRefused() {
    for (;;) await owner.call(routes.createEnrolmentChallenge);
  }
  const statuses = Array.from({ length: 4 }, () =>
    repeatUntilRefused().catch(error => error.status),
  );
  await deleteAccount(owner);
  for (const status of await Promise.all(statuses)) expect(status).toBeLessThan(500);
  expect(await listTablesContaining(environment.db, [owner.user.id])).toEqual([]);
});

test("the user's hubs are reset and locked out", async () => {
  const { owner, hub } = household;
  let isReset = false;
  hub.once('reset', () => (isReset = true));
  await deleteAccount(owner);
  await waitUntil('the hub to reset', () => isReset);
  await expect(environment.connectHub(hub)).rejects.toThrow('Connection refused');
});

test("the user's other devices are signed out and disconnected", async () => {
  const tablet = await environment.signIn({ email: household.owner.user.email });
  const { socket } = await tablet.connectLive();
  await deleteAccount(household.owner);
  await waitUntil('the socket to close', () => socket.disconnected);
  await expect(tablet.call(routes.listHomes)).rejects.toMatchObject({ status: 401 });
});

test("a deleted owner's member loses the appliance, and their schedule says why it is off", async () => {
  const { owner, member, appliance } = household;
  await member.call(routes.saveSchedule, { body: createScheduleBody(appliance.id) });
  await deleteAccount(owner);
  expect(await member.getAppliance(appliance)).toBeUndefined();
  expect(await member.call(routes.listSchedules)).toMatchObject({
    schedules: [{ enabled: false, disabledReason: 'target_deleted' }],
  });
});

test('a deleted member leaves the appliance as they set it', async () => {
  const { owner, member, appliance } = household;
  await member.runCommand(appliance, POWER_ON);
  await deleteAccount(member);
  expect(await owner.getAppliance(appliance)).toMatchObject({ state: { power: true } });
});

test('signing in again with the address gives an empty account', async () => {
  await deleteAccount(household.member);
  const newUser = await environment.signIn({ email: household.member.user.email });
  expect(await newUser.call(routes.listHomes)).toMatchObject({ homes: [{ appliances: [] }] });
  expect(await newUser.call(routes.listShares)).toEqual({ sent: [], received: [] });
});
