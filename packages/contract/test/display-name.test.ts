import { expect, test } from 'vitest';
import { getDefaultDisplayName } from '../src';

test.each([
  ['owner@example.com', 'Owner'],
  ['first.last+home@example.com', 'First Last'],
  ['_flat--2_@example.com', 'Flat 2'],
  ['+home@example.com', '+home@example.com'],
])('the address %j gives the default name %j', (email, expectedName) => {
  expect(getDefaultDisplayName(email)).toBe(expectedName);
});
