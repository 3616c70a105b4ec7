import { MINUTE_MS } from '@hearthbeam/contract';
import { expect, test } from 'vitest';
import { formatTimeLeft } from '../../src/domain/automation/format-timing';
import { formatAdjustment, formatOffset } from '../../src/domain/automation/missions';

test('an offset converts to Fahrenheit as a difference', () => {
  const offsets = [1, 2, 3, 4, 5].map(offsetC => formatOffset(offsetC, 'F'));
  expect(offsets).toEqual(['1.8 °F', '3.6 °F', '5.4 °F', '7.2 °F', '9 °F']);
});

test('an adjustment converts both of its temperatures', () => {
  const temperatures = { applianceId: 'ac', tempC: 24, adjustedTempC: 26 };
  expect(formatAdjustment(temperatures, 'F')).toMatch(/^75\s°F → 79\s°F$/);
});

test.each([
  [102, '1 h 42 min'],
  [60, '1 h'],
  [-5, '1 min'],
])('an end %i minutes ahead leaves "%s"', (minutes, expected) => {
  expect(formatTimeLeft(new Date(minutes * MINUTE_MS).toISOString(), 0)).toBe(expected);
});
