import fc from 'fast-check';
import moment from 'moment-timezone';
import { expect, test } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../src';
import { findTimeZone, formatLocalTime, getNextRun } from '../src/rules/next-run';

test.each([
  ['Europe/Berlin', '07:00', [], '2027-03-28T00:00Z', '2027-03-28T05:00Z'],
  ['Europe/Berlin', '02:30', [], '2027-03-28T00:00Z', '2027-03-28T01:30Z'],
  ['Europe/Berlin', '02:30', [], '2027-10-31T00:00Z', '2027-10-31T00:30Z'],
  ['Europe/Berlin', '02:30', [], '2027-10-31T00:30Z', '2027-11-01T01:30Z'],
  ['America/Nuuk', '23:30', [6], '2027-03-28T01:10Z', '2027-03-28T01:30Z'],
  ['UTC', '07:00', [0], '2027-01-11T00:00Z', '2027-01-17T07:00Z'],
  ['UTC', '07:00', [1], '2027-01-11T07:00Z', '2027-01-18T07:00Z'],
  ['Pacific/Kiritimati', '07:00', [1], '2027-01-10T00:00Z', '2027-01-10T17:00Z'],
])('in %s, %s on days %j after %s is %s', (timeZone, timeLocal, days, after, expected) => {
  expect(getNextRun({ timeZone, timeLocal, days }, new Date(after))).toEqual(new Date(expected));
});

test('a time zone is found whatever its case', () => {
  expect(findTimeZone('europe/berlin')).toBe('Europe/Berlin');
  expect(findTimeZone('Europe/Atlantis')).toBeNull();
});

/** Clock changes of an hour and of half an hour, at night and at midnight. */
const CLOCK_CHANGES = [
  'Europe/Berlin',
  'America/Santiago',
  'America/Nuuk',
  'Australia/Lord_Howe',
].flatMap(timeZone =>
  moment.tz
    .zone(timeZone)!
    .untils.filter(changeMs => new Date(changeMs).getUTCFullYear() === 2027)
    .map(changeMs => ({ timeZone, changeMs })),
);

/** A schedule, and an instant within two days of a clock change in its zone. */
const caseArbitrary = fc
  .record({
    change: fc.constantFrom(...CLOCK_CHANGES),
    minutesFromChange: fc.integer({ min: -2880, max: 2880 }),
    minutesFromMidnight: fc.integer({ min: -120, max: 240 }),
    days: fc.subarray([0, 1, 2, 3, 4, 5, 6]),
  })
  .map(({ change: { timeZone, changeMs }, minutesFromChange, minutesFromMidnight, days }) => ({
    schedule: {
      timeZone,
      days,
      timeLocal: formatLocalTime(new Date(minutesFromMidnight * MINUTE_MS), 'UTC'),
    },
    after: new Date(changeMs + minutesFromChange * MINUTE_MS),
    changeMs,
  }));

test('the next run is the same from any instant before it', () => {
  fc.assert(
    fc.property(caseArbitrary, ({ schedule, after }) => {
      const nextRun = getNextRun(schedule, after);

      expect(nextRun.getTime()).toBeGreaterThan(after.getTime());
      expect(getNextRun(schedule, new Date(nextRun.getTime() - 1))).toEqual(nextRun);
    }),
    { numRuns: 500 },
  );
});

test('outside the hour after a clock change, a run is at its local time on one of its days', () => {
  fc.assert(
    fc.property(caseArbitrary, ({ schedule, after, changeMs }) => {
      const nextRun = moment.tz(getNextRun(schedule, after), schedule.timeZone);
      fc.pre(!nextRun.isBetween(changeMs, changeMs + 60 * MINUTE_MS, undefined, '[)'));

      expect(nextRun.format('HH:mm')).toBe(schedule.timeLocal);
      if (schedule.days.length > 0) expect(schedule.days).toContain(nextRun.day());
    }),
    { numRuns: 500 },
  );
});

test('a daily schedule neither misses a day nor runs twice in one across a clock change', () => {
  fc.assert(
    fc.property(caseArbitrary, ({ schedule, after }) => {
      const dailySchedule = { ...schedule, days: [] };
      const firstRun = getNextRun(dailySchedule, after);
      const intervalMs = getNextRun(dailySchedule, firstRun).getTime() - firstRun.getTime();

      expect(Math.abs(intervalMs - DAY_MS)).toBeLessThanOrEqual(60 * MINUTE_MS);
    }),
    { numRuns: 500 },
  );
});

test.each(['constructor', '__proto__'])('%j is not a time zone', name => {
  expect(findTimeZone(name)).toBeNull();
});
