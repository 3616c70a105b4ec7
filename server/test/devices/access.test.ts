import { routes } from '@hearthbeam/contract';
import { expect, test } from 'vitest';
import { setUpEnvironment } from '../support/test-environment';
import { waitUntil } from '../support/wait-until';
import { createHome, postWithHeldAck, POWER_OFF, POWER_ON } from './fixtures';

const environment = setUpEnvironment();

async function createSharedHome() {
  const home = await createHome(environment);
  const member = await environment.signIn();
  const share = await home.owner.shareWith(member, [home.appliance]);
  const privateAppliance = await home.owner.addAppliance(home.hub, { room: 'Study' });
  return { ...home, member, share, privateAppliance };
}

test("a member's view of a home holds only the shared appliances and their rooms", async () => {
  const { owner, member, appliance } = await createSharedHome();
  expect((await member.call(routes.listHomes)).homes).toMatchObject([
    { ownerId: member.user.id, rooms: [], hubs: [], appliances: [] },
    { ownerId: owner.user.id, rooms: ['Living room'], hubs: [], appliances: [appliance] },
  ]);
});

test('a member receives live events of shared appliances only', async () => {
  const { owner, member, appliance, privateAppliance } = await createSharedHome();
  const { events } = await member.connectLive();
  await environment.pairHub(owner);
  await owner.runCommand(privateAppliance, POWER_ON);
  await owner.call(routes.deleteAppliance, { params: privateAppliance });
  const command = await owner.runCommand(appliance, POWER_ON);
  await waitUntil('a command event', () => events.some(event => event.type === 'command'));
  expect(events).toEqual([{ type: 'command', command }]);
});

test.each([
  ['updateAppliance', { name: 'Mine' }],
  ['getApplianceDependents', undefined],
  ['deleteAppliance', undefined],
  ['createLearnedKey', { label: 'Key', irCode: '900 450 56 56 56' }],
  ['updateLearnedKey', { label: 'Key' }],
  ['deleteLearnedKey', undefined],
])('%s answers a member 403 for a shared appliance and 404 for any other', async (name, body) => {
  const { member, appliance, privateAppliance } = await createSharedHome();
  const callRoute = ({ id }) => member.call(routes[name], { params: { id, keyId: 'key' }, body });
  await expect(callRoute(appliance)).rejects.toMatchObject({ status: 403 });
  await expect(callRoute(privateAppliance)).rejects.toMatchObject({ status: 404 });
});

test('hubs, and the commands of unshared appliances, do not exist for a member', async () => {
  const { owner, member, hub, privateAppliance } = await createSharedHome();
  const command = await owner.runCommand(privateAppliance, POWER_ON);
  const ownHub = await environment.pairHub(member);
  const ownAppliance = await member.addAppliance(ownHub);
  const results = await Promise.allSettled([
    member.call(routes.getHub, { params: hub }),
    member.call(routes.updateHub, { params: hub, body: { name: 'Mine' } }),
    member.call(routes.restartHub, { params: hub }),
    member.call(routes.deleteHub, { params: hub }),
    member.call(routes.deleteHub, { params: ownHub, query: { moveToHubId: hub.id } }),
    member.call(routes.updateAppliance, { params: ownAppliance, body: { hubId: hub.id } }),
    member.addAppliance(hub),
    member.postCommand(privateAppliance, POWER_OFF),
    member.call(routes.getCommand, { params: command }),
    member.call(routes.listApplianceHistory, { params: privateAppliance }),
  ]);
  expect(results.map(result => result.reason?.status)).toEqual(results.map(() => 404));
});

test('only the owner renames a home', async () => {
  const { owner, member } = await createSharedHome();
  const stranger = await environment.signIn();
  const request = {
    params: (await owner.call(routes.listHomes)).homes[0],
    body: { name: 'Cabin' },
  };
  await expect(member.call(routes.updateHome, request)).rejects.toMatchObject({ status: 403 });
  await expect(stranger.call(routes.updateHome, request)).rejects.toMatchObject({ status: 404 });
  await owner.call(routes.updateHome, request);
  expect((await member.call(routes.listHomes)).homes[1].name).toBe('Cabin');
});

test('history names the person who sent each command', async () => {
  const { owner, member, appliance } = await createSharedHome();
  await member.runCommand(appliance, POWER_ON);
  const { commands } = await owner.call(routes.listApplianceHistory, { params: appliance });
  expect(commands).toMatchObject([{ origin: 'user', originName: member.user.displayName }]);
});

test("a member's queued command is not sent after the share is revoked", async () => {
  const home = await createSharedHome();
  const { owner, member, hub, appliance, share } = home;
  await postWithHeldAck(home, POWER_ON);
  const queued = await member.postCommand(appliance, POWER_OFF);
  await owner.call(routes.deleteShare, { params: share });
  hub.releaseHeldAcks();
  expect(await member.waitForResult(queued)).toMatchObject({
    error: 'No longer available to you',
    resultState: null,
  });
  expect(hub.transmissions).toHaveLength(1);
});
