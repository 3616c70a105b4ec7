import { routes } from '@hearthbeam/contract';
import { decodeForCodeSet } from '@hearthbeam/infrared';
import { beforeAll, expect, test } from 'vitest';
import { setUpEnvironment } from '../support/test-environment';
import { createHome, sendTrial } from './support';

const environment = setUpEnvironment();
let owner;
let hub;

beforeAll(async () => {
  ({ owner, hub } = await createHome(environment));
});

async function listCandidates(type: string, brand: string) {
  return (await owner.call(routes.listCodeCandidates, { query: { type, brand } })).candidates;
}

test("the brands of a type leave out other types' brands", async () => {
  const { brands } = await owner.call(routes.listBrands, { query: { type: 'fan' } });
  expect(brands).toContain('Dyson');
  expect(brands).not.toContain('Vizio');
});

test.each([
  ['tv', 'Samsung'],
  ['light', 'No such brand'],
  ['ac', 'Gree'],
])('the five %s candidates of %s transmit five different power codes', async (type, brand) => {
  const frames = new Set();
  for (const { codeSetId } of await listCandidates(type, brand)) {
    frames.add(String(await sendTrial(owner, hub, { codeSetId, step: 'power' })));
  }
  expect(frames.size).toBe(5);
});

test('when the second key gets no response, an alternative with the same power code does', async () => {
  const isObeyed = async ({ codeSetId }, step) =>
    decodeForCodeSet(
      'keys:power=symphony.1b.01,speed=10',
      await sendTrial(owner, hub, { codeSetId, step }),
    ) !== null;
  const [candidate] = await listCandidates('fan', 'Lasko');
  expect([await isObeyed(candidate, 'power'), await isObeyed(candidate, 'secondKey')]).toEqual([
    true,
    false,
  ]);

  const responses = [];
  for (const alternative of candidate.alternatives)
    responses.push(await isObeyed(alternative, 'secondKey'));
  expect(responses.filter(Boolean)).toHaveLength(1);
});

test.each([
  ['power', 26],
  ['secondKey', 24],
])("an air conditioner's %s test cools to %i °C", async (step, setTempC) => {
  const [{ codeSetId }] = await listCandidates('ac', 'Gree');
  const match = decodeForCodeSet(codeSetId, await sendTrial(owner, hub, { codeSetId, step }));
  expect(match).toMatchObject({ state: { power: true, mode: 'cool', setTempC } });
});

test.each([
  ['a malformed code set', { codeSetId: 'keys:power=?', step: 'power' }],
  ['a second key that the set lacks', { codeSetId: 'keys:power=nec.04.08', step: 'secondKey' }],
  ['an unreadable code', { irCode: 'hello' }],
])('a test of %s is refused', async (_case, body) => {
  await expect(sendTrial(owner, hub, body)).rejects.toMatchObject({ code: 'invalid_input' });
});

test("a test through another user's hub is refused", async () => {
  const body = { codeSetId: 'keys:power=nec.04.08', step: 'power' };
  await expect(sendTrial(await environment.signIn(), hub, body)).rejects.toMatchObject({
    code: 'not_found',
  });
});
