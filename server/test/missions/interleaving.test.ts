import { DURATIONS_MS, HOUR_MS, MINUTE_MS, routes } from '@hearthbeam/contract';
import { formatLocalTime } from '@hearthbeam/contract/next-run';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  clearEnvironment,
  createSetAction,
  hasOpenCommands,
  listNotices,
  saveSchedule,
  setUpIsolatedEnvironment,
  type TestHome,
} from '../automation/test-home';
import { waitUntil } from '../support/wait-until';
import { announceEvent, cancelEvent, createOptedInHome } from './test-missions';

/** No sum of two offsets is itself an offset, so a stacked one always shows. */
const OFFSETS_C = [2, 3];

const environment = setUpIsolatedEnvironment();

/** Drives one home, and tracks what its unit should be set to without consulting the engine. */
class Scenario {
  private storedTempC = 24;
  private isOn = true;
  private checkedFrameCount = 0;
  private restoreNoticeCount = 0;
  private readonly eventIds: string[] = [];

  constructor(private readonly home: TestHome) {}

  /** The setting of the physical unit, which obeys every frame. */
  private get actualTempC() {
    return this.home.sentTemperatures.at(-1) ?? 24;
  }

  async announce({ minutes, offsetC }: Operation) {
    const startMinute = minutes % 3;
    const event = await announceEvent(environment, {
      startMinute,
      endMinute: startMinute + minutes,
      offsetC,
    });
    this.eventIds.push(event.id);
    await this.advanceClock(MINUTE_MS);
  }

  async cancel() {
    const id = this.eventIds.pop();
    if (id) await cancelEvent(environment, id);
    await this.advanceClock(0);
  }

  wait({ minutes }: Operation) {
    return this.advanceClock(minutes * MINUTE_MS);
  }

  async loseAcks(operation: Operation) {
    this.home.hub.ackMode = 'drop';
    await this.wait(operation);
    this.home.hub.ackMode = 'send';
  }

  async override({ tempC }: Operation) {
    if (tempC === (await this.home.getState()).setTempC) return;
    if (this.home.hub.isConnected) this.storedTempC = tempC;
    await this.home.setAc({ setTempC: tempC });
  }

  async runSchedule({ tempC }: Operation) {
    const { owner, ac, hub } = this.home;
    const timeLocal = formatLocalTime(new Date(environment.clock.nowMs + MINUTE_MS), 'UTC');
    const schedule = await saveSchedule(owner, createSetAction(ac, { setTempC: tempC }), {
      timeLocal,
    });
    await this.advanceClock(MINUTE_MS);
    await owner.call(routes.deleteSchedule, { params: schedule });
    if (hub.isConnected) this.storedTempC = tempC;
  }

  async togglePower() {
    const power = !this.isOn;
    if (this.home.hub.isConnected) this.isOn = power;
    await this.home.setAc({ power });
  }

  async toggleHub() {
    if (!this.home.hub.isConnected) return environment.connectHub(this.home.hub);
    await this.home.hub.disconnect();
    await this.advanceClock(DURATIONS_MS.heartbeatTimeout);
  }

  async restart({ minutes }: Operation) {
    if (this.home.hub.isConnected) await this.home.restartServer(minutes * MINUTE_MS);
    else await environment.restartReplica(minutes * MINUTE_MS);
    await this.advanceClock(0);
  }

  async apply(operation: Operation) {
    const previousTempC = this.storedTempC;
    const wasOn = this.isOn;
    await this[operation.name](operation);

    const allowedTemperatures = [previousTempC, this.storedTempC].flatMap(tempC =>
      [0, ...OFFSETS_C].map(offsetC => Math.min(30, tempC + offsetC)),
    );
    const { frames } = this.home;
    for (const frame of frames.slice(this.checkedFrameCount)) {
      expect(allowedTemperatures, 'no offset is stacked').toContain(frame.setTempC);
      if (!wasOn && !this.isOn)
        expect(frame.power, 'a unit that is off is not started').toBe(false);
    }
    this.checkedFrameCount = frames.length;
  }

  async expectRestored() {
    await this.advanceClock(2 * HOUR_MS);
    await this.advanceClock(HOUR_MS);
    expect(await this.home.getState()).toMatchObject({
      power: this.isOn,
      setTempC: this.storedTempC,
      mission: null,
    });
    if (this.isOn && this.restoreNoticeCount === 0) expect(this.actualTempC).toBe(this.storedTempC);
    expect(await environment.db.selectFrom('missionAdjustments').selectAll().execute()).toEqual([]);
  }

  private async advanceClock(milliseconds: number) {
    const { hub, owner } = this.home;
    if (hub.isConnected && hub.ackMode === 'send') {
      await this.home.advanceClock(milliseconds);
    } else {
      await environment.advanceClock(milliseconds);
      await waitUntil('the commands to time out', async () => {
        await environment.advanceClock(DURATIONS_MS.ackTimeout);
        await environment.clock.tick();
        return !(await hasOpenCommands(environment));
      });
    }
    // Once the owner has been told of a failed restore, the unit keeps the temperature it shows.
    const restoreNotices = (await listNotices(owner)).filter(({ title }) =>
      title.includes('restore'),
    );
    if (restoreNotices.length > this.restoreNoticeCount) {
      this.restoreNoticeCount = restoreNotices.length;
      this.storedTempC = (await this.home.getState()).modeTemps.cool!;
    }
  }
}

const operationArbitrary = fc.record({
  name: fc.oneof(
    fc.constantFrom('announce', 'wait'),
    fc.constantFrom(
      'cancel',
      'override',
      'runSchedule',
      'togglePower',
      'toggleHub',
      'loseAcks',
      'restart',
    ),
  ),
  minutes: fc.integer({ min: 1, max: 70 }),
  offsetC: fc.constantFrom(...OFFSETS_C),
  tempC: fc.integer({ min: 17, max: 24 }),
});
type Operation = typeof operationArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

test('in any interleaving, no offset stacks, no unit is started, and each is restored or its owner told', async () => {
  await fc.assert(
    fc
      .asyncProperty(
        fc.array(operationArbitrary, { minLength: 12, maxLength: 20 }),
        async operations => {
          const scenario = new Scenario(await createOptedInHome(environment));
          for (const operation of operations) await scenario.apply(operation);
          await scenario.expectRestored();
        },
      )
      .afterEach(() => clearEnvironment(environment)),
    { numRuns: 10, endOnFailure: true },
  );
}, 120_000);
