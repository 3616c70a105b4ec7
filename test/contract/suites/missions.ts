import { HOUR_MS, routes, type Appliance } from '@hearthbeam/contract';
import { afterEach, beforeEach, expect, test } from 'vitest';
import type { TestUser } from '../../../server/test/support/test-user';
import type { MissionWindow } from '../../fake-api/engines/mission-engine';
import type { Backend, ContractHub } from '../support/backend';
import { advanceClockTo, createHome, pollState, pollValue } from '../support/fixtures';
import { createSetAction } from '../support/requests';

export function defineMissionTests(backend: Backend) {
  let owner: TestUser;
  let hub: ContractHub;
  let ac: Appliance;
  let mission: MissionWindow;

  beforeEach(async () => {
    ({ owner, hub, ac } = await createHome(backend));
    await owner.runCommand(ac, { action: 'mark', params: { power: true } });
    await owner.call(routes.setMissionOptIn, { body: { missionOptIn: true } });
    const startMs = backend.clock.nowMs + 2 * HOUR_MS;
    mission = { startAt: new Date(startMs), endAt: new Date(startMs + HOUR_MS), offsetC: 2 };
    await backend.announceMission(mission);
  });

  // Every user sees a mission until it has ended.
  afterEach(() => advanceClockTo(backend, mission.endAt));

  async function getEvent() {
    return (await owner.call(routes.getMissions)).events[0];
  }

  function pollParticipation() {
    return pollValue(async () => (await getEvent()).participation);
  }

  async function advanceToAdjustment() {
    await advanceClockTo(backend, mission.startAt);
    await pollParticipation().toMatchObject({
      achieved: null,
      prevSetTemps: [{ applianceId: ac.id, tempC: 24, adjustedTempC: 26 }],
    });
  }

  test('the overview lists the air conditioners and the upcoming event', async () => {
    expect(await owner.call(routes.getMissions)).toMatchObject({
      missionOptIn: true,
      units: [{ applianceId: ac.id, included: true }],
      events: [{ status: 'upcoming', startAt: mission.startAt.toISOString(), participation: null }],
    });
  });

  test('a mission raises the temperature and restores it at the end', async () => {
    await advanceToAdjustment();
    await pollState(owner, ac).toMatchObject({
      setTempC: 26,
      source: 'mission',
      mission: { offsetC: 2 },
    });

    await advanceClockTo(backend, mission.endAt);

    await pollState(owner, ac).toMatchObject({ setTempC: 24, mission: null });
    await pollParticipation().toMatchObject({ achieved: true, reason: null });
  });

  test('notices come an hour before the start and at the start', async () => {
    await backend.advanceClock(HOUR_MS);
    await advanceToAdjustment();

    expect((await owner.call(routes.listNotices)).notices).toMatchObject([
      { title: 'Energy mission started' },
      { title: expect.stringContaining('Energy mission at') },
    ]);
  });

  test('an override fails the mission and outlasts its end', async () => {
    await advanceToAdjustment();
    await owner.runCommand(ac, createSetAction({ setTempC: 23 }));
    await pollParticipation().toMatchObject({
      applianceIds: [],
      achieved: false,
      reason: 'overridden',
    });

    await advanceClockTo(backend, mission.endAt);

    await pollState(owner, ac).toMatchObject({ setTempC: 23 });
  });

  test('opting out of an active event restores the temperature at once', async () => {
    await advanceToAdjustment();
    await owner.call(routes.setEventOptOut, { params: await getEvent(), body: { optedOut: true } });

    await pollState(owner, ac).toMatchObject({ setTempC: 24 });
    await pollParticipation().toMatchObject({ achieved: false, reason: 'opted_out' });
  });

  test('opting out of all missions restores the temperature at once', async () => {
    await advanceToAdjustment();
    await owner.call(routes.setMissionOptIn, { body: { missionOptIn: false } });

    await pollState(owner, ac).toMatchObject({ setTempC: 24 });
  });

  test('an event cannot be joined after its start', async () => {
    const event = await getEvent();
    await owner.call(routes.setEventOptOut, { params: event, body: { optedOut: true } });
    await advanceClockTo(backend, mission.startAt);

    await expect(
      owner.call(routes.setEventOptOut, { params: event, body: { optedOut: false } }),
    ).rejects.toMatchObject({ code: 'conflict' });
  });

  test.each([
    ['units_off', () => owner.runCommand(ac, createSetAction({ power: false }))],
    ['hub_offline', () => hub.goOffline()],
    [
      'no_units',
      () => owner.call(routes.setMissionUnit, { params: ac, body: { included: false } }),
    ],
  ])('when no unit takes part, the reason is %s', async (reason, preventParticipation) => {
    await preventParticipation();
    await advanceClockTo(backend, mission.startAt);

    await pollParticipation().toMatchObject({ applianceIds: [], achieved: false, reason });
  });
}
