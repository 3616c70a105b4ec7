import type { Schedule } from '@hearthbeam/contract';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import {
  describeDays,
  describeTimeZone,
  formatRunTime,
  shouldEnableOnSave,
} from '../../src/domain/automation/schedules';
import {
  extractDigits,
  isCompleteTimePart,
  padDigits,
  stepTimePart,
} from '../../src/domain/automation/time-input';

test.each([
  [[], 'Once'],
  [[0, 1, 2, 3, 4, 5, 6], 'Daily'],
  [[1, 2, 3, 4, 5], 'Weekdays'],
  [[0, 6], 'Weekends'],
  [[0, 1, 3], 'Mon, Wed, Sun'],
])('the days %j read "%s"', (days, expected) => {
  expect(describeDays(days)).toBe(expected);
});

test.each([
  ['America/Argentina/Buenos_Aires', 'Buenos Aires time'],
  ['UTC', 'UTC'],
  ['Etc/GMT+5', 'Etc/GMT+5'],
])('the zone %s reads "%s"', (timeZone, expected) => {
  expect(describeTimeZone(timeZone)).toBe(expected);
});

describe('on a phone in Berlin', () => {
  const nowMs = Date.parse('2027-03-27T12:00:00Z');
  beforeAll(() => void vi.stubEnv('TZ', 'Europe/Berlin'));
  afterAll(() => void vi.unstubAllEnvs());

  test('a run after a clock change shows its wall-clock time', () => {
    expect(formatRunTime('2027-03-28T05:00:00Z', 'Europe/Berlin', nowMs)).toBe('Tomorrow, 07:00');
  });

  test("a run in another zone shows that zone's day, time and name", () => {
    expect(formatRunTime('2027-03-27T22:00:00Z', 'Asia/Tokyo', nowMs)).toBe(
      'Tomorrow, 07:00 Tokyo time',
    );
  });
});

describe('saving a schedule that is off', () => {
  const disabled = {
    enabled: false,
    disabledReason: null,
    timeLocal: '07:00',
    days: [1],
  } as Schedule;
  const runOnce = { ...disabled, days: [] };

  test('leaves a repeating one off', () => {
    expect(shouldEnableOnSave(disabled, { timeLocal: '08:00', days: [1] })).toBe(false);
  });

  test('leaves a run-once one off if its timing is unchanged', () => {
    expect(shouldEnableOnSave(runOnce, runOnce)).toBe(false);
  });

  test('enables a run-once one that has a new time', () => {
    expect(shouldEnableOnSave(runOnce, { timeLocal: '08:00', days: [] })).toBe(true);
  });

  test('enables one that had lost its target', () => {
    expect(shouldEnableOnSave({ ...disabled, disabledReason: 'target_deleted' }, disabled)).toBe(
      true,
    );
  });
});

describe('the time picker', () => {
  test('reads full-width digits', () => {
    expect(padDigits(extractDigits('７'))).toBe('07');
  });

  test.each([
    ['', 'hour', false],
    ['2', 'hour', false],
    ['3', 'hour', true],
    ['23', 'hour', true],
    ['24', 'hour', false],
    ['5', 'minute', false],
    ['6', 'minute', true],
  ] as const)('%j as the %s is complete: %s', (digits, part, expected) => {
    expect(isCompleteTimePart(digits, part)).toBe(expected);
  });

  test('wraps around at both ends', () => {
    expect([stepTimePart('23', 'hour', 1), stepTimePart('00', 'minute', -1)]).toEqual(['00', '59']);
  });

  test('steps to a valid hour from any typed text', () => {
    fc.assert(
      fc.property(fc.string({ maxLength: 2 }), fc.constantFrom(1, -1), (text, delta) => {
        expect(stepTimePart(extractDigits(text), 'hour', delta)).toMatch(/^([01]\d|2[0-3])$/);
      }),
    );
  });
});
