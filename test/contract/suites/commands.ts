import { COMMAND_ERRORS, DURATIONS_MS, routes, SECOND_MS } from '@hearthbeam/contract';
import { expect, test } from 'vitest';
import type { TestUser } from '../../../server/test/support/test-user';
import type { Backend } from '../support/backend';
import { createHome, pollValue } from '../support/fixtures';
import { createPowerTarget, createSetAction } from '../support/requests';

const POWER_ON = createSetAction({ power: true });
const NO_RESPONSE = { status: 'failed', error: COMMAND_ERRORS.noResponse, resultState: null };

async function postAndWaitUntilSent(user: TestUser, appliance: { id: string }) {
  const command = await user.postCommand(appliance, POWER_ON);
  await pollValue(() => user.call(routes.getCommand, { params: command })).toMatchObject({
    status: 'sent',
  });
  return command;
}

export function defineCommandTests(backend: Backend) {
  test("an acked command carries the appliance's new state", async () => {
    const { owner, ac } = await createHome(backend);
    const command = await owner.runCommand(ac, POWER_ON);

    expect(command).toMatchObject({
      status: 'acked',
      error: null,
      origin: 'user',
      originName: owner.user.displayName,
      resultState: { power: true, version: ac.state.version + 1, source: 'user' },
    });
    expect((await owner.getAppliance(ac))?.state).toEqual(command.resultState);
  });

  test('a temperature above the range is clamped', async () => {
    const { owner, ac } = await createHome(backend);
    const command = await owner.runCommand(ac, createSetAction({ power: true, setTempC: 31 }));

    expect(command.resultState?.setTempC).toBe(30);
  });

  test('a toggle that is already off succeeds with a note, without waiting for an ack', async () => {
    const { owner, hub, fan } = await createHome(backend);
    hub.dropAcks();

    expect(await owner.runCommand(fan, createSetAction({ power: false }))).toMatchObject({
      status: 'acked',
      note: 'Already off',
    });
  });

  test('an action that the appliance lacks fails', async () => {
    const { owner, fan } = await createHome(backend);

    expect(await owner.runCommand(fan, createSetAction({ mode: 'heat' }))).toMatchObject({
      status: 'failed',
      error: COMMAND_ERRORS.unsupported,
    });
  });

  test('a command without an ack fails after 10 s and changes nothing', async () => {
    const { owner, hub, ac } = await createHome(backend);
    hub.dropAcks();
    const command = await postAndWaitUntilSent(owner, ac);

    await backend.advanceClock(DURATIONS_MS.ackTimeout - SECOND_MS);
    expect((await owner.call(routes.getCommand, { params: command })).status).toBe('sent');
    await backend.advanceClock(SECOND_MS);

    expect(await owner.waitForResult(command)).toMatchObject(NO_RESPONSE);
    expect(await owner.getAppliance(ac)).toEqual(ac);
  });

  test('a missed ack also fails the command queued behind it', async () => {
    const { owner, hub, ac, fan } = await createHome(backend);
    hub.dropAcks();
    await postAndWaitUntilSent(owner, ac);
    const queuedCommand = await owner.postCommand(fan, POWER_ON);
    expect(queuedCommand.status).toBe('queued');

    await backend.advanceClock(DURATIONS_MS.ackTimeout);

    expect(await owner.waitForResult(queuedCommand)).toMatchObject(NO_RESPONSE);
  });

  test('each target of a request has its own result', async () => {
    const { owner, ac } = await createHome(backend);
    const offlineHub = await backend.pairHub(owner);
    const offlineAc = await owner.addAppliance(offlineHub);
    await offlineHub.goOffline();
    const targets = [ac, offlineAc, { id: 'unknown' }].map(target =>
      createPowerTarget(target, true),
    );

    const { commands } = await owner.call(routes.createCommands, {
      body: { clientId: 'request', targets },
    });

    expect(
      await Promise.all(
        commands.map(command =>
          command.status === 'failed' ? command : owner.waitForResult(command),
        ),
      ),
    ).toMatchObject([
      { status: 'acked' },
      { status: 'failed', error: COMMAND_ERRORS.hubOffline },
      { status: 'failed', error: COMMAND_ERRORS.noAccess },
    ]);
  });

  test('an offline hub also refuses a correction', async () => {
    const { owner, hub, ac } = await createHome(backend);
    await hub.goOffline();

    expect(await owner.runCommand(ac, { action: 'mark', params: { power: true } })).toMatchObject({
      status: 'failed',
      error: COMMAND_ERRORS.hubOffline,
    });
  });

  test("another user's appliance is not found", async () => {
    const { ac } = await createHome(backend);
    const stranger = await backend.signIn();

    await expect(stranger.postCommand(ac, POWER_ON)).rejects.toMatchObject({ status: 404 });
  });

  test('a repeated clientId returns the same command', async () => {
    const { owner, ac } = await createHome(backend);
    const body = { clientId: 'request', targets: [createPowerTarget(ac, true)] };
    const { commands } = await owner.call(routes.createCommands, { body });

    expect(await owner.call(routes.createCommands, { body })).toMatchObject({
      commands: [{ id: commands[0].id }],
    });
  });

  test('the history holds the last 20 commands, newest first', async () => {
    const { owner, ac } = await createHome(backend);
    const targets = Array(21).fill({ applianceId: ac.id, action: 'mark', params: { power: true } });
    const { commands } = await owner.call(routes.createCommands, {
      body: { clientId: 'request', targets },
    });

    const history = await owner.call(routes.listApplianceHistory, { params: ac });

    const expectedIds = commands.slice(1).map(command => command.id);
    expect(history.commands.map(command => command.id)).toEqual(expectedIds.reverse());
  });
}
