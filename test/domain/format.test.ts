import { expect, test } from 'vitest';
import { formatList, normalizeSearchText } from '../../src/domain/format-text';
import { formatCountdown, formatTimestamp } from '../../src/domain/format-time';

test.each([
  [['A'], 'A'],
  [['A', 'B', 'C'], 'A, B and C'],
  [['A', 'B', 'C', 'D', 'E'], 'A, B, C and 2 more'],
])('the list %j reads "%s"', (items, expected) => {
  expect(formatList(items, 3)).toBe(expected);
});

test.each([
  ['sao paulo', 'America/São_Paulo'],
  ['ｄｅｌｏｎｇｈｉ', "De'Longhi"],
  ['ﾃﾚﾋﾞ', '寝室のテレビ'],
])('the search "%s" finds "%s"', (query, label) => {
  expect(normalizeSearchText(label)).toContain(normalizeSearchText(query));
});

test.each([
  [90_000, '1:30'],
  [1, '0:01'],
  [-500, '0:00'],
])('a countdown of %i ms reads "%s"', (remainingMs, expected) => {
  expect(formatCountdown(remainingMs)).toBe(expected);
});

test.each([
  [10, '08:05'],
  [9, 'Yesterday 08:05'],
  [3, '3 Jul 08:05'],
])('on 10 July, a time on %i July reads "%s"', (day, expected) => {
  const nowMs = new Date(2027, 6, 10, 12).getTime();
  expect(formatTimestamp(new Date(2027, 6, day, 8, 5).toISOString(), nowMs)).toBe(expected);
});
