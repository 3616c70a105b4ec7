import { expect, test } from 'vitest';
import { getRunResult } from '../src';

test.each([
  [3, 3, 'ok'],
  [1, 3, 'partial'],
  [0, 3, 'failed'],
  [0, 0, 'failed'],
])('%i of %i actions succeeding is %s', (succeededCount, actionCount, expected) => {
  expect(getRunResult(succeededCount, actionCount)).toBe(expected);
});
