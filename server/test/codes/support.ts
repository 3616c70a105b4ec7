import { routes } from '@hearthbeam/contract';
import { renderAc, renderKey } from '@hearthbeam/infrared';
import type { TestEnvironment, TestHub } from '../support/test-environment';
import type { TestUser } from '../support/test-user';
import { waitUntil } from '../support/wait-until';

export async function createHome(environment: TestEnvironment) {
  const owner = await environment.signIn();
  return { owner, hub: await environment.pairHub(owner) };
}

export function renderPress({ codeSetId }, key = 'power', pressCount = 0) {
  return renderKey(codeSetId, key, pressCount)!.timings;
}

export function renderAcPress({ codeSetId }, state) {
  return renderAc(codeSetId, { power: true, mode: 'cool', ...state }, { power: true })!.timings;
}

export function startCapture(owner: TestUser, hub: TestHub, type = 'other') {
  return owner.call(routes.startCapture, { params: { id: hub.id }, body: { type } });
}

export function getCapture(owner: TestUser, { id }: { id: string }) {
  return owner.call(routes.getCapture, { params: { id } });
}

export function waitForCapture(owner: TestUser, capture: { id: string }) {
  return waitUntil('the press to be captured', async () => {
    const current = await getCapture(owner, capture);
    return current.status === 'captured' && current;
  });
}

export async function capturePress(
  owner: TestUser,
  hub: TestHub,
  timings: number[],
  type = 'other',
) {
  const capture = await startCapture(owner, hub, type);
  hub.hear(timings);
  return waitForCapture(owner, capture);
}

/** Returns the timings that the hub transmitted. */
export async function sendTrial(owner: TestUser, hub: TestHub, body) {
  await owner.call(routes.testCode, { params: { id: hub.id }, body });
  return hub.transmissions.at(-1)!.us;
}
