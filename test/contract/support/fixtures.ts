import { listBrands } from '@hearthbeam/infrared';
import { expect } from 'vitest';
import type { TestUser } from '../../../server/test/support/test-user';
import type { Backend } from './backend';

/** An owner with an online hub, an air conditioner and a fan, both off. */
export async function createHome(backend: Backend, timeZone?: string) {
  const owner = await backend.signIn({ timeZone });
  const hub = await backend.pairHub(owner);
  const ac = await owner.addAppliance(hub);
  const fan = await owner.addAppliance(hub, { type: 'fan', brand: listBrands('fan')[0] });
  return { owner, hub, ac, fan };
}

export function advanceClockTo(backend: Backend, time: string | Date) {
  return backend.advanceClock(new Date(time).getTime() - backend.clock.nowMs);
}

/** `expect.poll` with a timeout that covers the server's background work on a busy machine. */
export function pollValue<Value>(getValue: () => Promise<Value>) {
  return expect.poll(getValue, { timeout: 15_000, interval: 20 });
}

export function pollState(user: TestUser, appliance: { id: string }) {
  return pollValue(async () => (await user.getAppliance(appliance))?.state);
}
