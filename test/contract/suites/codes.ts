import { DURATIONS_MS, routes } from '@hearthbeam/contract';
import { beforeEach, expect, test } from 'vitest';
import type { TestUser } from '../../../server/test/support/test-user';
import type { Backend, ContractHub } from '../support/backend';
import { pollValue } from '../support/fixtures';
import { TV_CODE_SET_ID, TV_POWER_CODE, TV_POWER_TIMINGS } from '../support/signals';

export function defineCodeTests(backend: Backend) {
  let owner: TestUser;
  let hub: ContractHub;

  beforeEach(async () => {
    owner = await backend.signIn();
    hub = await backend.pairHub(owner);
  });

  function startCapture() {
    return owner.call(routes.startCapture, { params: hub, body: { type: 'tv', brand: 'Samsung' } });
  }

  test("a type's brands are listed", async () => {
    const { brands } = await owner.call(routes.listBrands, { query: { type: 'tv' } });

    expect(brands).toContain('Samsung');
  });

  test("a brand's candidates name the second key to test", async () => {
    const { candidates } = await owner.call(routes.listCodeCandidates, {
      query: { type: 'tv', brand: 'Samsung' },
    });

    expect(candidates[0]).toMatchObject({ codeSetId: TV_CODE_SET_ID, secondKey: 'volumeUp' });
  });

  test('a pasted code is normalized', async () => {
    const body = { text: ` ${TV_POWER_CODE}\n` };

    expect(await owner.call(routes.parseCode, { body })).toEqual({ irCode: TV_POWER_CODE });
  });

  test('pasted text that is not a code is refused', async () => {
    await expect(owner.call(routes.parseCode, { body: { text: 'hello' } })).rejects.toMatchObject({
      code: 'invalid_input',
      field: 'text',
    });
  });

  test('a trial succeeds only while the hub is online', async () => {
    const request = { params: hub, body: { codeSetId: TV_CODE_SET_ID, step: 'power' } } as const;
    expect(await owner.call(routes.testCode, request)).toEqual({});

    await hub.goOffline();

    await expect(owner.call(routes.testCode, request)).rejects.toMatchObject({
      code: 'hub_offline',
    });
  });

  test('a capture identifies the code set of a received signal', async () => {
    const capture = await startCapture();
    hub.receiveSignal(TV_POWER_TIMINGS);

    await pollValue(() => owner.call(routes.getCapture, { params: capture })).toMatchObject({
      status: 'captured',
      irCode: expect.any(String),
      matches: expect.arrayContaining([{ codeSetId: TV_CODE_SET_ID, secondKey: 'volumeUp' }]),
    });
  });

  test('a capture expires after 20 s', async () => {
    const capture = await startCapture();
    expect(capture.status).toBe('listening');

    await backend.advanceClock(DURATIONS_MS.captureTimeout);

    expect((await owner.call(routes.getCapture, { params: capture })).status).toBe('expired');
  });

  test('a cancelled capture expires at once', async () => {
    const capture = await startCapture();
    await owner.call(routes.cancelCapture, { params: capture });

    expect((await owner.call(routes.getCapture, { params: capture })).status).toBe('expired');
  });
}
