import { routes } from '@hearthbeam/contract';
import { sql } from 'kysely';
import { beforeEach, expect, test } from 'vitest';
import { BATCH_SIZE } from '../../src/automation/engine';
import {
  listNotices,
  setUpIsolatedEnvironment,
  waitUntilIdle,
  type TestHome,
} from '../automation/test-home';
import {
  announceEvent,
  cancelEvent,
  createOptedInHome,
  getParticipation,
  listEvents,
  setEventOptOut,
  setOptIn,
  startEvent,
} from './test-missions';

const environment = setUpIsolatedEnvironment();
let home: TestHome;

beforeEach(async () => {
  home = await createOptedInHome(environment);
});

function setUnitIncluded(included: boolean, appliance = home.ac) {
  return home.owner.call(routes.setMissionUnit, { params: appliance, body: { included } });
}

test("a member's opt-in does not enrol the owner's unit", async () => {
  const member = await home.addMember();
  await setOptIn(home.owner, false);
  expect(await setOptIn(member, true)).toEqual({ missionOptIn: true, units: [], events: [] });

  await home.advanceClockTo((await startEvent(home)).endAt);

  expect(home.frames).toEqual([]);
  expect(await listEvents(home.owner)).toEqual([]);
  expect(await getParticipation(member)).toMatchObject({ achieved: false, reason: 'no_units' });
});

test('a unit that is left out is not adjusted', async () => {
  const otherAc = await home.owner.addAppliance(home.hub, { power: true });
  const { units } = await setUnitIncluded(false, otherAc);

  await startEvent(home);

  expect(units).toEqual([
    { applianceId: home.ac.id, included: true },
    { applianceId: otherAc.id, included: false },
  ]);
  expect(await home.getState()).toMatchObject({ setTempC: 26 });
  expect(await home.getState(otherAc)).toMatchObject({ setTempC: 24 });
});

test('only an air conditioner can be included', async () => {
  const appliance = await home.owner.addAppliance(home.hub, {
    type: 'other',
    brand: '',
    codeSetId: null,
  });

  await expect(setUnitIncluded(true, appliance)).rejects.toMatchObject({ code: 'invalid_input' });
});

test('opting out before the start sends no frame and no notice', async () => {
  const { startAt, endAt } = await announceEvent(environment, { startMinute: 90, endMinute: 120 });
  await setEventOptOut(home.owner, true);

  for (const time of [startAt, endAt]) await home.advanceClockTo(time);

  expect(home.frames).toEqual([]);
  expect(await listNotices(home.owner)).toEqual([]);
  expect(await getParticipation(home.owner)).toMatchObject({
    optedOut: true,
    achieved: false,
    reason: 'opted_out',
  });
});

test('opting back in before the start takes part', async () => {
  const { startAt } = await announceEvent(environment);
  await setEventOptOut(home.owner, true);
  await setEventOptOut(home.owner, false);

  await home.advanceClockTo(startAt);

  expect(home.sentTemperatures).toEqual([26]);
});

test.each([
  ['opting out of the event', () => setEventOptOut(home.owner, true)],
  ['opting out of all missions', () => setOptIn(home.owner, false)],
  ['leaving out the only unit', () => setUnitIncluded(false)],
])('%s while it is active restores at once, and it is not achieved', async (_name, withdraw) => {
  const { endAt } = await startEvent(home);

  await withdraw();
  await home.waitForFrameCount(2);
  await waitUntilIdle(environment);
  await home.advanceClockTo(endAt);

  expect(home.sentTemperatures).toEqual([26, 24]);
  expect(await getParticipation(home.owner)).toMatchObject({
    achieved: false,
    reason: 'opted_out',
  });
});

test('an active event cannot be rejoined', async () => {
  await startEvent(home);
  await setEventOptOut(home.owner, true);

  await expect(setEventOptOut(home.owner, false)).rejects.toMatchObject({ code: 'conflict' });
});

test('an opt-out holds when the event is moved', async () => {
  const { id } = await announceEvent(environment);
  await setEventOptOut(home.owner, true);

  const { startAt } = await announceEvent(environment, { id, startMinute: 200, endMinute: 260 });
  await home.advanceClockTo(startAt);

  expect(await listEvents(home.owner)).toMatchObject([
    { status: 'active', participation: { optedOut: true } },
  ]);
  expect(home.frames).toEqual([]);
});

test('an opt-out holds when the event is extended after its end', async () => {
  const { id, endAt } = await announceEvent(environment);
  await setEventOptOut(home.owner, true);
  await home.advanceClockTo(endAt);

  await announceEvent(environment, { id, startMinute: -60, endMinute: 30 });
  await waitUntilIdle(environment);

  expect((await listEvents(home.owner)).map(event => event.status)).toEqual(['ended', 'active']);
  expect(home.frames).toEqual([]);
});

test('an event cancelled after its reminder says so', async () => {
  const { id, startAt } = await announceEvent(environment);
  await waitUntilIdle(environment);

  await cancelEvent(environment, id);
  await home.advanceClockTo(startAt);

  expect(home.frames).toEqual([]);
  expect(await listEvents(home.owner)).toMatchObject([
    { status: 'ended', participation: { achieved: false, reason: 'cancelled' } },
  ]);
});

test('every user gets one start notice and a result when there are several batches of them', async () => {
  const userCount = 2 * BATCH_SIZE + 1;
  await environment.startReplica();
  await sql`
    insert into users (id, email, display_name, time_zone, mission_opt_in, muted_notice_topics, created_at)
    select md5(n::text), n || '@example.com', 'User', 'UTC', true, '{missions}', now()
    from generate_series(2, ${userCount}) n
  `.execute(environment.db);

  await home.advanceClockTo((await startEvent(home)).endAt);

  const { rows } = await sql`
    select (select count(*)::int from notices where title = 'Energy mission started') as notice_count,
      (select count(outcome)::int from mission_participations) as outcome_count
  `.execute(environment.db);
  expect(rows).toEqual([{ noticeCount: userCount, outcomeCount: userCount }]);
});
