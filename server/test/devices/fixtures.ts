import { routes, type SetParams } from '@hearthbeam/contract';
import { decodeForCodeSet } from '@hearthbeam/infrared';
import { nanoid } from 'nanoid';
import { onTestFinished } from 'vitest';
import type { TestEnvironment, TestHub } from '../support/test-environment';
import type { TestUser } from '../support/test-user';
import { waitUntil } from '../support/wait-until';

export const TOGGLE_TV = {
  type: 'tv',
  codeSetId: 'keys:power=nec.04.08,volumeUp=02,volumeDown=03',
};
export const RC5_TV = { type: 'tv', codeSetId: 'keys:power=rc5.00.0c,volumeUp=10' };
export const CYCLING_FAN = { type: 'fan', codeSetId: 'keys:power=symphony.1b.01,speed=02' };
export const DISCRETE_LIGHT = {
  type: 'light',
  codeSetId: 'keys:powerOn=necx.ef00.03,powerOff=02,brightnessUp=00,brightnessDown=01',
};

export function createSetAction(params: SetParams) {
  return { action: 'set', params } as const;
}

export const POWER_ON = createSetAction({ power: true });
export const POWER_OFF = createSetAction({ power: false });
export const VOLUME_UP = { action: 'press', params: { key: 'volumeUp' } } as const;

/** A new user with one connected hub and one appliance. */
export async function createHome(environment: TestEnvironment, applianceOptions = {}, replica?) {
  const owner = await environment.signIn();
  const hub = await environment.pairHub(owner, replica);
  onTestFinished(() => environment.disconnectHubs());
  return { owner, hub, appliance: await owner.addAppliance(hub, applianceOptions) };
}

export async function postTargets(user: TestUser, targets, clientId = nanoid()) {
  const { commands } = await user.call(routes.createCommands, {
    body: {
      clientId,
      targets: targets.map(([appliance, action]) => ({ applianceId: appliance.id, ...action })),
    },
  });
  return commands;
}

/** The key or air-conditioner state of each frame that `hub` has transmitted. */
export function decodeFrames(hub: TestHub, { codeSetId }) {
  return hub.transmissions
    .map(({ us }) => decodeForCodeSet(codeSetId, us))
    .map(match => match?.key ?? match?.state);
}

export function waitForFrames(hub: TestHub, count: number) {
  return waitUntil(`${count} frames`, () => hub.transmissions.length >= count);
}

/** Drops the hub's link, and waits until the server has noticed. */
export async function disconnectHub({ db }: TestEnvironment, hub: TestHub) {
  await hub.disconnect();
  await waitUntil('the disconnection to be stored', () =>
    db
      .selectFrom('hubs')
      .select('id')
      .where('id', '=', hub.id)
      .where('replicaId', 'is', null)
      .executeTakeFirst(),
  );
}

/** Posts a command whose frame is transmitted and whose ack the hub keeps back. */
export async function postWithHeldAck({ owner, hub, appliance }, action) {
  const frameCount = hub.transmissions.length;
  hub.ackMode = 'hold';
  const command = await owner.postCommand(appliance, action);
  await waitForFrames(hub, frameCount + 1);
  hub.ackMode = 'send';
  return command;
}
