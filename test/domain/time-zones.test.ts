import { timeZoneSchema } from '@hearthbeam/contract';
import fc from 'fast-check';
import moment from 'moment-timezone';
import { expect, test } from 'vitest';
import {
  formatTimeZone,
  listTimeZones,
  searchTimeZones,
} from '../../src/domain/account/time-zones';

const JANUARY_MS = Date.parse('2027-01-15T12:00:00Z');
const JULY_MS = Date.parse('2027-07-15T12:00:00Z');
const zones = listTimeZones([], JANUARY_MS);

function findZoneNames(query: string) {
  return searchTimeZones(zones, query).map(zone => zone.value);
}

test.each([
  ['  new york ', 'America/New_York'],
  ['NEWYORK', 'America/New_York'],
  ['america/new_york', 'America/New_York'],
  ['São Paulo', 'America/Sao_Paulo'],
  ['Zürich', 'Europe/Zurich'],
  ["St. John's", 'America/St_Johns'],
  ['Ｔｏｋｙｏ', 'Asia/Tokyo'],
  ['japan', 'Asia/Tokyo'],
  ['JST', 'Asia/Tokyo'],
  ['Germany, Berlin', 'Europe/Berlin'],
  ['uk', 'Europe/London'],
  ['England', 'Europe/London'],
  ['india', 'Asia/Kolkata'],
  ['Asia/Calcutta', 'Asia/Kolkata'],
  ['Beijing', 'Asia/Shanghai'],
  ['utc', 'UTC'],
  ['GMT +5:45', 'Asia/Kathmandu'],
  ['+0545', 'Asia/Kathmandu'],
  ['+545', 'Asia/Kathmandu'],
  ['UTC−03:30', 'America/St_Johns'],
])('the first match for "%s" is %s', (query, expectedZone) => {
  expect(findZoneNames(query)[0]).toBe(expectedZone);
});

test('the sign of an offset is significant', () => {
  expect(findZoneNames('utc+10')).toContain('Australia/Brisbane');
  expect(findZoneNames('utc-10')).not.toContain('Australia/Brisbane');
});

test('a blank query lists every zone in order', () => {
  expect(searchTimeZones(zones, ' ')).toEqual(zones);
});

test('every zone is found by its name in any case and with any separator', () => {
  fc.assert(
    fc.property(
      fc
        .constantFrom(...zones.map(zone => zone.value))
        .chain(name => fc.tuple(fc.constant(name), fc.mixedCase(fc.constant(name)))),
      fc.constantFrom(' ', '_', '-', ' / ', ''),
      ([name, typedName], separator) => {
        expect(findZoneNames(typedName.replace(/[/_]/g, separator))).toContain(name);
      },
    ),
  );
});

test('every listed zone is one that the server accepts', () => {
  const refusedZones = zones.filter(
    ({ value }) => !timeZoneSchema.safeParse(value).success || !moment.tz.zone(value),
  );
  expect(refusedZones).toEqual([]);
});

test('pinned zones come first, including former names but not unknown ones', () => {
  const options = listTimeZones(['Asia/Calcutta', 'Mars/Olympus', 'Asia/Tokyo'], JANUARY_MS);
  expect(options.slice(0, 3).map(zone => zone.label)).toEqual(['Calcutta', 'Tokyo', 'Abidjan']);
});

test('a zone is shown with its current offset', () => {
  expect(formatTimeZone('Europe/Berlin', JULY_MS)).toBe('Berlin · Germany · UTC+02:00');
});
