import { HOUR_MS, MINUTE_MS } from '@hearthbeam/contract';
import { beforeEach, expect, test } from 'vitest';
import { setUpIsolatedEnvironment, waitUntilIdle } from '../automation/test-home';
import { createOptedInHome, listEvents, setEventOptOut } from '../missions/test-missions';
import type { TestUser } from '../support/test-user';

const TOKEN = 'token-of-the-supplier-0123456789abcdef';
const environment = setUpIsolatedEnvironment({ OPENADR_TOKEN: TOKEN, OPENADR_OFFSET_C: '3' });
let user: TestUser;

beforeEach(async () => {
  user = await environment.signIn();
});

function getTime(hoursFromNow: number) {
  return new Date(environment.clock.nowMs + hoursFromNow * HOUR_MS).toISOString();
}

/** One interval per value, by default of one hour each, from two hours ahead. */
function createEvent({
  start = getTime(2),
  duration = 'PT1H',
  type = 'SIMPLE',
  values = [1],
} = {}) {
  return {
    id: 'peak',
    programID: 'summer',
    intervalPeriod: { start, duration },
    intervals: values.map((value, id) => ({ id, payloads: [{ type, values: [value] }] })),
  };
}

async function postNotification(
  operation: string,
  object: object,
  { objectType = 'EVENT', token = TOKEN, apiUrl = environment.apiUrl } = {},
) {
  const response = await fetch(`${apiUrl}/openadr/events`, {
    method: 'POST',
    headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
    body: JSON.stringify({ objectType, operation, object }),
  });
  return { status: response.status, ...((await response.json()) as object) };
}

test('the webhook does not exist without a token', async () => {
  const { apiUrl } = await environment.startReplica({ OPENADR_TOKEN: '' });

  expect(await postNotification('CREATE', createEvent(), { apiUrl, token: '' })).toMatchObject({
    status: 404,
  });
  expect((await fetch(`${apiUrl}/openadr/events?echo=1`)).status).toBe(404);
});

test.each(['', 'wrong'])('the token %j is refused', async token => {
  expect(await postNotification('CREATE', createEvent(), { token })).toMatchObject({ status: 401 });
  expect(await listEvents(user)).toEqual([]);
});

test('the echo request needs no token and is answered as plain text', async () => {
  const response = await fetch(`${environment.apiUrl}/openadr/events?echo=%3Cb%3E42`);

  expect(await response.text()).toBe('<b>42');
  expect(response.headers.get('content-type')).toBe('text/plain; charset=utf-8');
});

test.each([
  ['CREATE', 'UPDATE'],
  ['POST', 'PUT'],
])('%s announces an event and %s changes it', async (createVerb, updateVerb) => {
  expect(await postNotification(createVerb, createEvent())).toEqual({
    status: 200,
    result: 'applied',
  });
  const [event] = await listEvents(user);
  expect(event).toMatchObject({ startAt: getTime(2), endAt: getTime(3), offsetC: 3 });

  await postNotification(updateVerb, createEvent({ duration: 'PT2H' }));

  expect(await listEvents(user)).toEqual([{ ...event, endAt: getTime(4) }]);
});

test.each([
  ['DELETE', { id: 'peak' }],
  ['UPDATE', { id: 'peak', intervalPeriod: { start: '0001-01-01T00:00:00Z', duration: 'PT0S' } }],
])('a cancellation by %s restores the unit at once', async (operation, object) => {
  const home = await createOptedInHome(environment);
  await postNotification('CREATE', createEvent({ start: '0001-01-01' }));
  await home.waitForFrameCount(1);

  await postNotification(operation, object);
  await home.waitForFrameCount(2);
  await waitUntilIdle(environment);

  expect(home.sentTemperatures).toEqual([27, 24]);
});

test('a cancelled event is not revived by a notification that arrives late', async () => {
  await postNotification('DELETE', createEvent());

  expect(await postNotification('UPDATE', createEvent())).toMatchObject({
    status: 200,
    result: 'ignored',
  });
  expect(await listEvents(user)).toEqual([]);
});

test('an update with an older modification time is ignored', async () => {
  await postNotification('UPDATE', {
    ...createEvent({ duration: 'PT2H' }),
    modificationDateTime: getTime(0),
  });

  await postNotification('UPDATE', { ...createEvent(), modificationDateTime: getTime(-1) });

  expect(await listEvents(user)).toMatchObject([{ endAt: getTime(4) }]);
});

test('a creation that arrives after its update is ignored, even without usable modification times', async () => {
  await postNotification('UPDATE', createEvent({ duration: 'PT2H' }));

  await postNotification('CREATE', { ...createEvent(), modificationDateTime: '09:30:00' });

  expect(await listEvents(user)).toMatchObject([{ endAt: getTime(4) }]);
});

test('repeating an event that starts now does not extend it', async () => {
  const endAt = getTime(1);
  await postNotification('UPDATE', createEvent({ start: '0001-01-01' }));
  await environment.advanceClock(30 * MINUTE_MS);

  await postNotification('UPDATE', {
    ...createEvent({ start: '0001-01-01' }),
    eventName: 'Renamed',
  });

  expect(await listEvents(user)).toMatchObject([{ endAt }]);
});

test('an opt-out stays with its period when an earlier period is added', async () => {
  await postNotification('CREATE', createEvent({ values: [0, 0, 1] }));
  const { events } = await setEventOptOut(user, true);

  await postNotification('UPDATE', createEvent({ values: [1, 0, 1] }));

  expect(await listEvents(user)).toMatchObject([{ startAt: getTime(2) }, events[0]]);
});

test('an update to level 0 removes the mission', async () => {
  await postNotification('CREATE', createEvent());

  await postNotification('UPDATE', createEvent({ values: [0] }));

  expect(await listEvents(user)).toEqual([]);
});

test('an update past a limit says why and changes nothing', async () => {
  await postNotification('CREATE', createEvent());

  const response = await postNotification('UPDATE', createEvent({ duration: 'PT13H' }));

  expect(response).toMatchObject({
    status: 400,
    error: { message: expect.stringContaining('12 hours') },
  });
  expect(await listEvents(user)).toMatchObject([{ endAt: getTime(3) }]);
});

test.each(['CONTROL_SETPOINT', 'CONTROL_LEVEL_OFFSET', 'ALERT_FLEX_ALERT', 'PRICE'])(
  'an event of type %s is accepted and ignored, even without timing',
  async type => {
    const response = await postNotification('CREATE', {
      ...createEvent({ type }),
      intervalPeriod: null,
    });

    expect(response).toMatchObject({ status: 200, result: 'ignored' });
    expect(await listEvents(user)).toEqual([]);
  },
);

test.each([
  ['POST', 'PROGRAM'],
  ['READ', 'EVENT'],
])('%s of %s is accepted and ignored', async (operation, objectType) => {
  expect(await postNotification(operation, createEvent(), { objectType })).toMatchObject({
    status: 200,
    result: 'ignored',
  });
  expect(await listEvents(user)).toEqual([]);
});
