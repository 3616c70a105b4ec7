import { MINUTE_MS } from '@hearthbeam/contract';
import { expect, test } from 'vitest';
import { createSetAction, saveSchedule, setUpIsolatedEnvironment, TestHome } from './test-home';

const environment = setUpIsolatedEnvironment();

/** The times, in UTC, at which daily schedules in Berlin transmit between 00:00 and 07:00 UTC on `date`. */
async function recordRunTimes(date: string, localTimes: string[]) {
  environment.clock.nowMs = Date.parse(`${date}T00:00:00Z`);
  const home = await TestHome.create(environment, 'Europe/Berlin');
  for (const timeLocal of localTimes) {
    await saveSchedule(home.owner, createSetAction(home.ac, { setTempC: 21 }), { timeLocal });
  }
  const runTimes: string[] = [];
  home.hub.on('transmit', () => runTimes.push(environment.clock.now().toISOString().slice(11, 16)));
  while (environment.clock.now().getUTCHours() < 7) await home.advanceClock(30 * MINUTE_MS);
  return runTimes;
}

test('when the clocks go forward, a skipped time runs once, an hour later', async () => {
  expect(await recordRunTimes('2027-03-28', ['02:30', '07:00'])).toEqual(['01:30', '05:00']);
});

test('when the clocks go back, a repeated time runs only the first time', async () => {
  expect(await recordRunTimes('2027-10-31', ['02:30', '07:00'])).toEqual(['00:30', '06:00']);
});
