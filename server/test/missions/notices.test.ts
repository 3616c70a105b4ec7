import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@hearthbeam/contract';
import { beforeEach, expect, test } from 'vitest';
import { listNotices, setUpIsolatedEnvironment, type TestHome } from '../automation/test-home';
import { announceEvent, createOptedInHome } from './test-missions';

const environment = setUpIsolatedEnvironment();
let home: TestHome;

// Each test starts at 15:00 in Tokyo.
beforeEach(async () => {
  home = await createOptedInHome(environment, 'Asia/Tokyo');
});

async function listTitles() {
  return (await listNotices(home.owner)).map(notice => notice.title);
}

test('a notice comes one hour before the start, and another at the start', async () => {
  await announceEvent(environment, { startMinute: 120, endMinute: 240 });

  await home.advanceClock(HOUR_MS - SECOND_MS);
  expect(await listTitles()).toEqual([]);
  await home.advanceClock(SECOND_MS);
  expect(await listTitles()).toEqual(['Energy mission at 17:00']);
  await home.advanceClock(HOUR_MS);
  expect(await listTitles()).toEqual(['Energy mission at 17:00', 'Energy mission started']);
});

test('an event announced under an hour ahead gets one reminder, at once', async () => {
  const { id } = await announceEvent(environment, { startMinute: 30 });
  await home.advanceClock(0);
  expect(await listTitles()).toEqual(['Energy mission at 15:30']);

  await announceEvent(environment, { id, startMinute: 30, endMinute: 120 });
  await home.advanceClock(29 * MINUTE_MS);

  expect(await listTitles()).toEqual(['Energy mission at 15:30']);
});

test('an event that starts as it is announced gets only the start notice', async () => {
  await announceEvent(environment, { startMinute: 0 });

  await home.advanceClock(0);

  expect(await listTitles()).toEqual(['Energy mission started']);
});

test('a new start time gets a new reminder', async () => {
  const { id } = await announceEvent(environment, { startMinute: 30 });
  await home.advanceClock(0);

  await announceEvent(environment, { id, startMinute: 45 });
  await home.advanceClock(0);

  expect(await listTitles()).toEqual(['Energy mission at 15:30', 'Energy mission at 15:45']);
});

test('a notice names the units that are on', async () => {
  await home.owner.addAppliance(home.hub, { name: 'Attic', power: false });
  await home.owner.addAppliance(home.hub, { name: '書斎', power: true });
  await announceEvent(environment);

  await home.advanceClock(0);

  expect(await listNotices(home.owner)).toMatchObject([
    {
      topic: 'missions',
      link: 'missions',
      body: 'Bedroom and 書斎 will ease off by 2\u00a0°C until 16:10. You can opt out in Missions.',
    },
  ]);
});

test('a notice says when no unit is on', async () => {
  await home.setAc({ power: false });
  await announceEvent(environment);

  await home.advanceClock(0);

  expect(await listNotices(home.owner)).toMatchObject([
    { body: expect.stringMatching(/^None of your air conditioners/) },
  ]);
});
