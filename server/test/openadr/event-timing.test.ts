import { MINUTE_MS } from '@hearthbeam/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ApiError } from '../../src/http/api-error';
import { parseNotification } from '../../src/openadr/notification';

const NOW = new Date('2027-07-01T12:00:00Z');
const HOURLY_FROM_17 = { start: '2027-07-01T17:00:00Z', duration: 'PT1H' };

function createInterval(values: unknown[], intervalPeriod?: object) {
  return { id: 0, intervalPeriod, payloads: [{ type: 'SIMPLE', values }] };
}

function parseEvent(fields: object) {
  const object = {
    id: 'peak',
    intervalPeriod: HOURLY_FROM_17,
    intervals: [createInterval([1])],
    ...fields,
  };
  return parseNotification({ objectType: 'EVENT', operation: 'CREATE', object }, 2, NOW)!;
}

function formatWindows(fields: object) {
  const formatTime = (time: Date) => time.toISOString().slice(11, 16);
  return parseEvent(fields)
    .windows.map(({ startAt, endAt }) => `${formatTime(startAt)}-${formatTime(endAt)}`)
    .join(' ');
}

function createEventWithPeriod(period: object) {
  return { intervalPeriod: { ...HOURLY_FROM_17, ...period } };
}

function createEventWithLevels(...levels: unknown[]) {
  return { intervals: levels.map(level => createInterval([level])) };
}

test.each([
  ["the event's duration is that of each interval", createEventWithLevels(1, 2, 3), '17:00-20:00'],
  ['level 0 leaves a gap', createEventWithLevels(1, 0, 1), '17:00-18:00 19:00-20:00'],
  [
    'several values split an interval',
    { intervals: [createInterval([0, 1, 1, 0])] },
    '17:15-17:45',
  ],
  [
    "an interval's own period wins, and the next follows it",
    {
      intervals: [
        createInterval([0], { start: '2027-07-01T14:00:00Z', duration: 'PT30M' }),
        createInterval([1]),
      ],
    },
    '14:30-15:30',
  ],
  [
    'an interval that starts at 0001-01-01 follows on',
    { intervals: [createInterval([0]), createInterval([1], { start: '0001-01-01T00:00:00' })] },
    '18:00-19:00',
  ],
  [
    'an interval of another type only takes up time',
    { intervals: [{ payloads: [{ type: 'PRICE', values: [0.4] }] }, createInterval([1])] },
    '18:00-19:00',
  ],
  [
    'a short top-level duration cuts the intervals',
    { ...createEventWithLevels(1, 1), duration: 'PT90M' },
    '17:00-18:30',
  ],
  [
    'a long top-level duration repeats them',
    { ...createEventWithLevels(1, 0), duration: 'PT4H30M' },
    '17:00-18:00 19:00-20:00 21:00-21:30',
  ],
  [
    'an event that starts at 0001-01-01 starts now',
    createEventWithPeriod({ start: '0001-01-01' }),
    '12:00-13:00',
  ],
  [
    'a past start joins partway',
    createEventWithPeriod({ start: '2027-07-01T11:30:00Z' }),
    '11:30-12:30',
  ],
  [
    'an event that has ended has no window',
    createEventWithPeriod({ start: '2027-07-01T11:00:00Z' }),
    '',
  ],
  [
    'an open-ended interval lasts 4 hours',
    createEventWithPeriod({ duration: 'P9999Y' }),
    '17:00-21:00',
  ],
  ['an open-ended repetition lasts 4 hours', { duration: 'P9999Y' }, '17:00-21:00'],
  [
    'an open-ended interval that began long ago lasts 4 hours from now',
    createEventWithPeriod({ start: '2024-01-01T00:00:00Z', duration: 'P9999Y' }),
    '12:00-16:00',
  ],
  [
    'the long form of a duration is read',
    createEventWithPeriod({ duration: 'P0Y0M0DT2H0M0S' }),
    '17:00-19:00',
  ],
  [
    'a space, lower case and an offset are read',
    createEventWithPeriod({ start: ' 2027-07-01 19:00:00.000+02:00', duration: 'pt1h' }),
    '17:00-18:00',
  ],
  [
    'null stands for a missing field',
    {
      duration: null,
      modificationDateTime: null,
      intervals: [createInterval([1], { start: null, duration: null })],
    },
    '17:00-18:00',
  ],
])('%s', (_title, fields, expected) => {
  expect(formatWindows(fields)).toBe(expected);
});

test.each([
  ['no timing', { intervalPeriod: null }, 'has no start'],
  ['no duration', createEventWithPeriod({ duration: null }), 'has a duration'],
  [
    'a start without an offset',
    createEventWithPeriod({ start: '2027-07-01T17:00:00' }),
    'UTC offset',
  ],
  [
    'a date that does not exist',
    createEventWithPeriod({ start: '2027-02-30T17:00:00Z' }),
    'RFC 3339',
  ],
  ['a negative duration', createEventWithPeriod({ duration: '-PT1H' }), 'not negative'],
  ['a level of 4', createEventWithLevels(4), 'from 0 to 3'],
  ['no level', { intervals: [createInterval([])] }, 'from 0 to 3'],
  [
    'an interval after one without an end',
    { ...createEventWithLevels(1, 1), ...createEventWithPeriod({ duration: 'P9999Y' }) },
    'has no start',
  ],
  [
    'millions of repeats',
    { ...createEventWithPeriod({ duration: 'PT1S' }), duration: 'P10Y' },
    'more than 10000',
  ],
])('an event with %s is refused', (_title, fields, cause) => {
  expect(() => parseEvent(fields)).toThrow(cause);
});

test('the windows cover exactly the minutes whose level is above 0', () => {
  const intervalArbitrary = fc.record({
    levels: fc.array(fc.integer({ min: 0, max: 3 }), { minLength: 1, maxLength: 4 }),
    minutesPerLevel: fc.integer({ min: 1, max: 20 }),
  });
  const startMs = Date.parse(HOURLY_FROM_17.start);
  fc.assert(
    fc.property(
      fc.array(intervalArbitrary, { minLength: 1, maxLength: 5 }),
      fc.option(fc.nat(500)),
      (intervals, totalMinutes) => {
        const levelByMinute = intervals.flatMap(({ levels, minutesPerLevel }) =>
          levels.flatMap(level => Array<number>(minutesPerLevel).fill(level)),
        );
        const minutes = Array.from({ length: 600 }, (_, minute) => minute);
        const expected = minutes
          .slice(0, totalMinutes ?? levelByMinute.length)
          .filter(minute => levelByMinute[minute % levelByMinute.length] > 0);

        const { windows } = parseEvent({
          duration: totalMinutes === null ? null : `PT${totalMinutes}M`,
          intervals: intervals.map(({ levels, minutesPerLevel }) =>
            createInterval(levels, { duration: `PT${levels.length * minutesPerLevel}M` }),
          ),
        });

        const toMinute = (time: Date) => (time.getTime() - startMs) / MINUTE_MS;
        expect(
          windows.flatMap(({ startAt, endAt }) =>
            minutes.slice(toMinute(startAt), toMinute(endAt)),
          ),
        ).toEqual(expected);
      },
    ),
  );
});

test('any timing gives separate, ascending windows that have not ended, or a refusal', () => {
  const durationArbitrary = fc.oneof(
    fc.constantFrom(null, 'P9999Y', 'P9998Y', 'PT0S', 'PT0.0001S', 'P2W', `P${'9'.repeat(400)}D`),
    fc.nat(600).map(minutes => `PT${minutes}M`),
  );
  const periodArbitrary = fc.record({
    start: fc.oneof(
      fc.constantFrom(null, '0001-01-01', '0002-01-01T00:00:00Z', '9999-12-31T23:59:59Z'),
      fc
        .integer({ min: -600, max: 600 })
        .map(minutes => new Date(NOW.getTime() + minutes * MINUTE_MS).toISOString()),
    ),
    duration: durationArbitrary,
  });
  const eventArbitrary = fc.record({
    duration: fc.option(durationArbitrary, { freq: 2 }),
    intervalPeriod: periodArbitrary,
    intervals: fc.array(
      fc
        .tuple(fc.array(fc.nat(3), { minLength: 1, maxLength: 2 }), periodArbitrary)
        .map(parts => createInterval(...parts)),
      { maxLength: 3 },
    ),
  });
  fc.assert(
    fc.property(eventArbitrary, event => {
      try {
        const { windows } = parseEvent(event);
        const boundaries = windows.flatMap(window => [window.startAt, window.endAt]);
        return (
          windows.every(window => window.endAt > NOW) &&
          boundaries.slice(1).every((time, index) => time > boundaries[index])
        );
      } catch (error) {
        return error instanceof ApiError;
      }
    }),
    { numRuns: 1000 },
  );
});
