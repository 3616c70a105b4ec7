import { COMMAND_ERRORS, routes } from '@hearthbeam/contract';
import { expect, test } from 'vitest';
import { setUpFakeBackend } from '../contract/support/fake-backend';
import { createHome } from '../contract/support/fixtures';
import { createSetAction } from '../contract/support/requests';
import { handlers } from './routes';

const backend = setUpFakeBackend();

/** Returns the function that fetches the command. */
async function postCommand(ackDelayMs: number) {
  const { owner, hub, ac } = await createHome(backend);
  backend.api.setHubConditions(hub.id, { ackDelayMs });
  const command = await owner.postCommand(ac, createSetAction({ power: true }));
  return () => owner.call(routes.getCommand, { params: command });
}

test("every route in the contract's table has a handler", () => {
  expect(Object.keys(handlers).sort()).toEqual(Object.keys(routes).sort());
});

test('a command is acked when ackDelayMs has passed on the injected clock', async () => {
  const getCommand = await postCommand(3000);

  await backend.advanceClock(2999);
  expect((await getCommand()).status).toBe('sent');
  await backend.advanceClock(1);
  expect((await getCommand()).status).toBe('acked');
});

test('an ackDelayMs above the ack timeout fails the command', async () => {
  const getCommand = await postCommand(11_000);

  await backend.advanceClock(11_000);

  expect((await getCommand()).error).toBe(COMMAND_ERRORS.noResponse);
});
