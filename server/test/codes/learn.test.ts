import { routes, SECOND_MS } from '@hearthbeam/contract';
import { decodeForCodeSet, listCandidates } from '@hearthbeam/infrared';
import { beforeEach, describe, expect, test } from 'vitest';
import { setUpEnvironment } from '../support/test-environment';
import {
  capturePress,
  createHome,
  getCapture,
  renderAcPress,
  renderPress,
  sendTrial,
  startCapture,
  waitForCapture,
} from './support';

const RC5_REMOTE = { codeSetId: 'keys:power=rc5.05.0c' };
const LG_REMOTE = { codeSetId: 'keys:power=nec.04.08,volumeUp=02' };

const environment = setUpEnvironment();
let owner;
let hub;

beforeEach(async () => {
  ({ owner, hub } = await createHome(environment));
});

function buildSection(timingCount: number, seed: number) {
  return Array.from({ length: timingCount }, (_, index) =>
    index % 2 === 1 && index % seed === 0 ? 1150 : 410,
  );
}

function addLearnedAppliance(irCode: string, role: string | null) {
  return owner.addAppliance(hub, {
    type: 'other',
    codeSetId: null,
    learnedKeys: [{ label: 'Key', irCode, role }],
  });
}

function pressFirstKey(appliance) {
  return owner.runCommand(appliance, {
    action: 'pressLearned',
    params: { keyId: appliance.learnedKeys[0].id },
  });
}

describe('a learned key', () => {
  test('of 717 timings with a 70 ms pause is stored and replayed whole', async () => {
    const timings = [...buildSection(357, 3), 70_000, ...buildSection(359, 5)];
    const { irCode } = await capturePress(owner, hub, timings);
    await pressFirstKey(await addLearnedAppliance(irCode, null));

    const [{ us }] = hub.transmissions;
    // The pause is measured in whole milliseconds of the hub's uptime.
    expect(Math.abs(us[357] - 70_000)).toBeLessThan(1000);
    expect(us.with(357, 70_000)).toEqual(timings);
  });

  test('in RC5 alternates its toggle bit, so it works twice in a row', async () => {
    const { irCode } = await capturePress(owner, hub, renderPress(RC5_REMOTE));
    const appliance = await addLearnedAppliance(irCode, null);
    await pressFirstKey(appliance);
    await pressFirstKey(appliance);
    expect(hub.transmissions).toMatchObject(
      [0, 1].map(toggle => ({ hz: 36_000, us: renderPress(RC5_REMOTE, 'power', toggle) })),
    );
  });

  test('can be tried twice before it is saved', async () => {
    const { irCode } = await capturePress(owner, hub, renderPress(RC5_REMOTE));
    const trials = [
      await sendTrial(owner, hub, { irCode }),
      await sendTrial(owner, hub, { irCode }),
    ];
    expect(trials).toEqual([1, 0].map(toggle => renderPress(RC5_REMOTE, 'power', toggle)));
  });

  test('with the power role is what the power button sends', async () => {
    const { irCode } = await capturePress(owner, hub, renderPress(LG_REMOTE));
    const appliance = await addLearnedAppliance(irCode, 'power');
    const command = await owner.runCommand(appliance, { action: 'set', params: { power: true } });
    expect(command.resultState.power).toBe(true);
    expect(hub.transmissions).toMatchObject([{ us: renderPress(LG_REMOTE) }]);
  });
});

describe('one press', () => {
  test("finds a TV's code set and names its second key", async () => {
    const { matches } = await capturePress(owner, hub, renderPress(LG_REMOTE), 'tv');
    expect(matches[0].secondKey).toBe('volumeUp');
    expect(renderPress(matches[0], 'volumeUp')).toEqual(renderPress(LG_REMOTE, 'volumeUp'));
  });

  test("finds an air conditioner's code set", async () => {
    const codeSetId = listCandidates('ac', 'Daikin')[0].codeSet;
    const { matches } = await capturePress(
      owner,
      hub,
      renderAcPress({ codeSetId }, { setTempC: 22 }),
      'ac',
    );
    expect(decodeForCodeSet(codeSetId, renderAcPress(matches[0], { setTempC: 27 }))).toMatchObject({
      state: { setTempC: 27 },
    });
  });

  test('of an unknown remote has no matches but can be learned', async () => {
    const timings = buildSection(41, 3);
    expect(await capturePress(owner, hub, timings, 'tv')).toMatchObject({
      matches: [],
      irCode: `38000Hz ${timings.join(' ')}`,
    });
  });
});

describe('a capture', () => {
  test('listens for 20 seconds', async () => {
    const capture = await startCapture(owner, hub);
    await environment.advanceClock(19 * SECOND_MS);
    expect((await getCapture(owner, capture)).status).toBe('listening');
    await environment.advanceClock(SECOND_MS);
    expect((await getCapture(owner, capture)).status).toBe('expired');
  });

  test('ends when it is cancelled', async () => {
    const capture = await startCapture(owner, hub);
    await owner.call(routes.cancelCapture, { params: { id: capture.id } });
    expect((await getCapture(owner, capture)).status).toBe('expired');
  });

  test('ends when its hub starts another', async () => {
    const first = await startCapture(owner, hub);
    await capturePress(owner, hub, renderPress(LG_REMOTE));
    expect(await getCapture(owner, first)).toMatchObject({ status: 'expired', irCode: null });
  });

  test('leaves out the noise and repeat codes around the press', async () => {
    const capture = await startCapture(owner, hub);
    hub.hear([200, 900, 150, 80_000, ...renderPress(LG_REMOTE), 96_000, 9000, 2250, 560]);
    expect((await waitForCapture(owner, capture)).irCode).toBe(
      `38000Hz ${renderPress(LG_REMOTE).join(' ')}`,
    );
  });

  test('works when another replica holds the hub', async () => {
    const otherHub = await environment.pairHub(owner, await environment.startReplica());
    expect((await capturePress(owner, otherHub, renderPress(LG_REMOTE), 'tv')).matches).not.toEqual(
      [],
    );
  });

  test("does not take another hub's transmission for the remote", async () => {
    const capture = await startCapture(owner, hub);
    hub.hear(
      await sendTrial(owner, await environment.pairHub(owner), { ...RC5_REMOTE, step: 'power' }),
    );
    await environment.advanceClock(SECOND_MS);
    hub.hear(renderPress(LG_REMOTE));
    expect((await waitForCapture(owner, capture)).irCode).toBe(
      `38000Hz ${renderPress(LG_REMOTE).join(' ')}`,
    );
  });

  test('is hidden from other users', async () => {
    const capture = await startCapture(owner, hub);
    await expect(getCapture(await environment.signIn(), capture)).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  test("cannot start on another user's hub", async () => {
    await expect(startCapture(await environment.signIn(), hub)).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  test('cannot start on an offline hub', async () => {
    await hub.disconnect();
    await environment.advanceClock(121 * SECOND_MS);
    await expect(startCapture(owner, hub)).rejects.toMatchObject({ code: 'hub_offline' });
  });
});

describe('a pasted code', () => {
  const parseCode = (text: string) => owner.call(routes.parseCode, { body: { text } });

  test('is returned in its stored form', async () => {
    expect(await parseCode('[9000, -4500, 560, -1690, 560]')).toEqual({
      irCode: '38000Hz 9000 4500 560 1690 560',
    });
  });

  test('is refused with the cause beside its field', async () => {
    await expect(parseCode('0000 006D 0022 0002 0155')).rejects.toMatchObject({
      code: 'invalid_input',
      field: 'text',
      message: expect.stringContaining('should have 76 groups'),
    });
  });
});
