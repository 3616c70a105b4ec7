import { routes, SECOND_MS } from '@hearthbeam/contract';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { setUpEnvironment } from '../support/test-environment';
import { waitUntil } from '../support/wait-until';
import { createHome, renderAcPress, renderPress, startCapture, waitForCapture } from './support';

const TV = { type: 'tv', codeSetId: 'keys:power=rc5.00.0c,volumeUp=10' };

const environment = setUpEnvironment();
let owner;
let hub;

beforeAll(() => environment.startReplica());
beforeEach(async () => {
  ({ owner, hub } = await createHome(environment));
});

async function listHeardCommands({ id }) {
  const { commands } = await owner.call(routes.listApplianceHistory, { params: { id } });
  return commands.filter(command => command.origin === 'remote');
}

async function getState(appliance) {
  return (await owner.getAppliance(appliance)).state;
}

/** A hub's signals are handled in order, so earlier ones are done once a later press has been followed. */
async function waitForHandling(...hubs) {
  await environment.advanceClock(SECOND_MS / 2);
  await Promise.all(
    hubs.map(async (listeningHub, index) => {
      const sentinel = await owner.addAppliance(listeningHub, {
        type: 'other',
        codeSetId: `keys:power=nec.77.0${index}`,
      });
      listeningHub.hear(renderPress(sentinel));
      await waitUntil(
        'the sentinel press to be followed',
        async () => (await getState(sentinel)).power,
      );
    }),
  );
}

async function hearPress(timings: number[]) {
  hub.hear(timings);
  await waitForHandling(hub);
}

describe("an air conditioner's remote", () => {
  test('moves the card to cool 25 and shows in the history, with no frame sent', async () => {
    const ac = await owner.addAppliance(hub);
    await hearPress(renderAcPress(ac, { setTempC: 25 }));
    expect(await getState(ac)).toMatchObject({ power: true, mode: 'cool', setTempC: 25 });
    expect(await listHeardCommands(ac)).toMatchObject([
      { status: 'acked', params: { setTempC: 25 } },
    ]);
    expect(hub.transmissions).toEqual([]);
  });

  test('with a toggling power key switches the card on, then off', async () => {
    const ac = await owner.addAppliance(hub, { brand: 'Airwell' });
    const togglePress = renderAcPress(ac, { power: false });
    hub.hear(togglePress);
    await environment.advanceClock(2 * SECOND_MS);
    await hearPress(togglePress);
    expect(await listHeardCommands(ac)).toMatchObject([
      { params: { power: false } },
      { params: { power: true } },
    ]);
  });

  test('pressed twice in quick succession leaves the last temperature', async () => {
    const ac = await owner.addAppliance(hub);
    await hearPress([
      ...renderAcPress(ac, { setTempC: 25 }),
      150_000,
      ...renderAcPress(ac, { setTempC: 26 }),
    ]);
    expect((await getState(ac)).setTempC).toBe(26);
  });
});

describe('during a mission that moved 24 °C to 26 °C', () => {
  const mission = { offsetC: 2, endAt: '2027-02-01T00:00:00.000Z' };

  async function hearDuringMission(state) {
    const ac = await owner.addAppliance(hub);
    const { applianceId, version, updatedAt, source, ...settings } = ac.state;
    await environment.db
      .updateTable('applianceStates')
      .set({ settings: JSON.stringify({ ...settings, power: true, setTempC: 26, mission }) })
      .where('applianceId', '=', applianceId)
      .execute();
    hub.hear(renderAcPress(ac, state));
    const command = await waitUntil(
      'the press to be followed',
      async () => (await listHeardCommands(ac))[0],
    );
    return command.resultState;
  }

  test('a fan press that carries 24 °C is an override', async () => {
    expect(await hearDuringMission({ setTempC: 24, fanSpeed: 2 })).toMatchObject({
      setTempC: 24,
      mission: null,
    });
  });

  test('a press that carries 26 °C is no override', async () => {
    expect(await hearDuringMission({ setTempC: 26, fanSpeed: 2 })).toMatchObject({
      fanSpeed: 2,
      mission,
    });
  });

  test('an off frame is no override, whatever temperature it carries', async () => {
    expect(await hearDuringMission({ power: false, setTempC: 20 })).toMatchObject({
      power: false,
      mission,
    });
  });
});

describe('a key remote', () => {
  test('toggles power with each press', async () => {
    const tv = await owner.addAppliance(hub, TV);
    hub.hear(renderPress(tv));
    await environment.advanceClock(SECOND_MS / 2);
    await hearPress(renderPress(tv, 'power', 1));
    expect((await listHeardCommands(tv)).map(({ resultState }) => resultState.power)).toEqual([
      false,
      true,
    ]);
  });

  test('counts a held key once, also after it has been followed', async () => {
    const tv = await owner.addAppliance(hub, TV);
    const hearRepeat = () => {
      hub.hear(renderPress(tv));
      environment.clock.nowMs += 114;
    };
    for (let count = 0; count < 5; count++) hearRepeat();
    await waitUntil('the press to be followed', async () => (await getState(tv)).power);
    // The hub's rate limit drops four of these.
    for (let count = 0; count < 7; count++) hearRepeat();
    await waitForHandling(hub);
    expect(await listHeardCommands(tv)).toHaveLength(1);
  });

  test('is followed through a learned key', async () => {
    const learnedKeys = [{ label: 'Power', role: 'power', irCode: renderPress(TV).join(' ') }];
    const projector = await owner.addAppliance(hub, {
      type: 'other',
      codeSetId: null,
      learnedKeys,
    });
    await hearPress(renderPress(TV, 'power', 1));
    expect((await getState(projector)).power).toBe(true);
  });

  test('that fits no appliance changes nothing', async () => {
    const tv = await owner.addAppliance(hub, TV);
    await hearPress(renderPress({ codeSetId: 'keys:power=rc5.01.0c' }));
    expect(await getState(tv)).toEqual(tv.state);
  });

  test('that fits two appliances of the hub changes neither', async () => {
    const tvs = [await owner.addAppliance(hub, TV), await owner.addAppliance(hub, TV)];
    await hearPress(renderPress(TV));
    expect(await Promise.all(tvs.map(listHeardCommands))).toEqual([[], []]);
  });

  test('that is captured for Learn changes nothing', async () => {
    const tv = await owner.addAppliance(hub, TV);
    await startCapture(owner, hub);
    await hearPress(renderPress(tv));
    expect(await listHeardCommands(tv)).toEqual([]);
  });
});

describe.each([
  ['the same replica', 0],
  ['another replica', 1],
])('with a second hub on %s', (_where, replicaIndex) => {
  let secondHub;
  let tv;

  beforeEach(async () => {
    secondHub = await environment.pairHub(owner, environment.replicas[replicaIndex]);
    tv = await owner.addAppliance(hub, TV);
  });

  async function hearAtBothHubs() {
    for (const listeningHub of [hub, secondHub]) listeningHub.hear(renderPress(TV));
    await waitForHandling(hub, secondHub);
  }

  test('a press that both hear counts once', async () => {
    await hearAtBothHubs();
    expect(await listHeardCommands(tv)).toHaveLength(1);
  });

  test('a press that both hear, and that fits an appliance of each, changes neither', async () => {
    const secondTv = await owner.addAppliance(secondHub, TV);
    await hearAtBothHubs();
    expect(await Promise.all([tv, secondTv].map(listHeardCommands))).toEqual([[], []]);
  });

  test("a press that one hears changes only that hub's appliance", async () => {
    const secondTv = await owner.addAppliance(secondHub, TV);
    await hearPress(renderPress(TV));
    expect(await Promise.all([tv, secondTv].map(getState))).toMatchObject([
      { power: true },
      { power: false },
    ]);
  });

  test('a press that the other captures for Learn changes nothing', async () => {
    const capture = await startCapture(owner, secondHub);
    await hearAtBothHubs();
    await waitForCapture(owner, capture);
    expect(await listHeardCommands(tv)).toEqual([]);
  });

  test("the other's transmission changes nothing", async () => {
    secondHub.on('transmit', ({ us }) => hub.hear(us));
    await owner.runCommand(await owner.addAppliance(secondHub, TV), {
      action: 'set',
      params: { power: true },
    });
    await waitForHandling(hub);
    expect(await listHeardCommands(tv)).toEqual([]);
  });

  test("the same key three seconds after the other's transmission is followed", async () => {
    await owner.runCommand(await owner.addAppliance(secondHub, TV), {
      action: 'set',
      params: { power: true },
    });
    await environment.advanceClock(3 * SECOND_MS);
    await hearPress(renderPress(TV));
    expect(await listHeardCommands(tv)).toHaveLength(1);
  });
});
