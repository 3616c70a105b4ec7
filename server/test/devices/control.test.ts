import { routes } from '@hearthbeam/contract';
import { renderKey } from '@hearthbeam/infrared';
import { expect, test } from 'vitest';
import { setUpEnvironment } from '../support/test-environment';
import {
  createHome,
  createSetAction,
  CYCLING_FAN,
  decodeFrames,
  DISCRETE_LIGHT,
  POWER_OFF,
  POWER_ON,
  RC5_TV,
  TOGGLE_TV,
  VOLUME_UP,
} from './fixtures';

const environment = setUpEnvironment();

async function runCommands({ owner, appliance }, ...actions) {
  const commands = [];
  for (const action of actions) commands.push(await owner.runCommand(appliance, action));
  return commands;
}

test('an acked power command transmits its frame and moves the state', async () => {
  const { owner, hub, appliance } = await createHome(environment);
  const command = await owner.runCommand(appliance, POWER_ON);
  expect(command).toMatchObject({ status: 'acked', resultState: { power: true, version: 2 } });
  expect(decodeFrames(hub, appliance)).toMatchObject([{ power: true, mode: 'cool', setTempC: 24 }]);
  expect((await owner.getAppliance(appliance)).state).toEqual(command.resultState);
});

test('a toggle code is sent only when the believed state differs', async () => {
  const home = await createHome(environment, TOGGLE_TV);
  const markOn = { action: 'mark', params: { power: true } };
  expect(await runCommands(home, markOn, POWER_OFF, POWER_OFF)).toMatchObject([
    { status: 'acked', resultState: { power: true } },
    { status: 'acked', resultState: { power: false } },
    { status: 'acked', note: 'Already off' },
  ]);
  expect(decodeFrames(home.hub, home.appliance)).toEqual(['power']);
});

test('two people switching a toggle-only TV on at once send one frame', async () => {
  const { owner, hub, appliance } = await createHome(environment, TOGGLE_TV);
  const member = await environment.signIn();
  await owner.shareWith(member, [appliance]);
  await Promise.all([owner, member].map(user => user.runCommand(appliance, POWER_ON)));
  expect(hub.transmissions).toHaveLength(1);
});

test('a discrete off code is sent even when the appliance is believed off', async () => {
  const home = await createHome(environment, DISCRETE_LIGHT);
  await runCommands(home, POWER_OFF);
  expect(decodeFrames(home.hub, home.appliance)).toEqual(['powerOff']);
});

test('a member can correct the power state without a frame', async () => {
  const { owner, hub, appliance } = await createHome(environment);
  const member = await environment.signIn();
  await owner.shareWith(member, [appliance]);
  const command = await member.runCommand(appliance, { action: 'mark', params: { power: true } });
  expect(command.resultState.power).toBe(true);
  expect(hub.transmissions).toEqual([]);
});

test('four quick volume taps transmit four frames', async () => {
  const { owner, hub, appliance } = await createHome(environment, TOGGLE_TV);
  await Promise.all([1, 2, 3, 4].map(() => owner.runCommand(appliance, VOLUME_UP)));
  expect(decodeFrames(hub, appliance)).toEqual(Array(4).fill('volumeUp'));
});

test('a temperature set while off is transmitted only with the next power-on', async () => {
  const home = await createHome(environment);
  await runCommands(home, createSetAction({ setTempC: 22 }), POWER_ON);
  expect(decodeFrames(home.hub, home.appliance)).toMatchObject([{ power: true, setTempC: 22 }]);
});

test("the frame and the state are both clamped to the model's range", async () => {
  const home = await createHome(environment, {
    power: true,
    codeSetId:
      'ac:daikin-280:11da2700c50000d711da27004200005411da270000393000a0000006600000c1000042',
  });
  const [command] = await runCommands(home, createSetAction({ setTempC: 16 }));
  expect(command.resultState.setTempC).toBe(18);
  expect(decodeFrames(home.hub, home.appliance)).toMatchObject([{ setTempC: 18 }]);
});

test('each mode keeps its temperature', async () => {
  const home = await createHome(environment, { power: true });
  const changes = [{ setTempC: 26 }, { mode: 'heat', setTempC: 20 }, { mode: 'cool' }];
  await runCommands(home, ...changes.map(createSetAction));
  expect(decodeFrames(home.hub, home.appliance).map(state => state.setTempC)).toEqual([26, 20, 26]);
});

test('a cycling fan at speed 3 reaches speed 2 in two presses', async () => {
  const home = await createHome(environment, { ...CYCLING_FAN, power: true });
  await runCommands(home, createSetAction({ level: 3 }));
  home.hub.transmissions.length = 0;
  const [command] = await runCommands(home, createSetAction({ level: 2 }));
  expect(decodeFrames(home.hub, home.appliance)).toEqual(['speed', 'speed']);
  expect(command.resultState.level).toBe(2);
});

test('an action that the appliance lacks fails without blocking the next', async () => {
  const home = await createHome(environment);
  expect(await runCommands(home, VOLUME_UP, POWER_ON)).toMatchObject([
    { status: 'failed', error: 'Not available on this appliance' },
    { status: 'acked' },
  ]);
});

test("a learned key with a role replaces the code set's key", async () => {
  const timings = [3000, 1000, 500, 700, 500, 1400, 500];
  const learnedKeys = [{ label: 'Power', irCode: timings.join(' '), role: 'power' }];
  const home = await createHome(environment, { ...TOGGLE_TV, learnedKeys });
  await runCommands(home, POWER_ON);
  expect(home.hub.transmissions).toMatchObject([{ us: timings }]);
});

test("a learned RC5 key's toggle bit alternates", async () => {
  const home = await createHome(environment, { type: 'other', codeSetId: null });
  const { learnedKeys } = await home.owner.call(routes.createLearnedKey, {
    params: home.appliance,
    body: { label: 'Louder', irCode: renderKey(RC5_TV.codeSetId, 'volumeUp', 0).timings.join(' ') },
  });
  const press = { action: 'pressLearned', params: { keyId: learnedKeys[0].id } };
  await runCommands(home, press, press, press);
  const [first, second, third] = home.hub.transmissions.map(({ us }) => us);
  expect(second).not.toEqual(first);
  expect(third).toEqual(first);
});
