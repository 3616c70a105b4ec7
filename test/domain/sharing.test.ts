import type { Share } from '@hearthbeam/contract';
import { describe, expect, test } from 'vitest';
import { buildChecklistRows, toggleSelection } from '../../src/domain/account/appliance-checklist';
import { describeSharing, formatExpiry, listMemberships } from '../../src/domain/account/shares';

const EXPIRES_AT = '2027-01-15T12:00:00.000Z';

function createShare(id: string, applianceIds: string[], overrides: Partial<Share> = {}): Share {
  return {
    id,
    applianceIds,
    applianceNames: applianceIds.map(applianceId => applianceId.toUpperCase()),
    ownerId: 'maya',
    ownerName: 'Maya',
    ownerEmail: 'maya@example.com',
    memberEmail: 'sam@example.com',
    memberId: 'sam',
    status: 'accepted',
    expiresAt: EXPIRES_AT,
    ...overrides,
  };
}

describe('memberships', () => {
  test("a person's overlapping shares become one membership", () => {
    const shares = [createShare('first', ['fan']), createShare('second', ['tv', 'fan'])];
    expect(listMemberships(shares)).toMatchObject([
      { shareIds: ['first', 'second'], appliances: [{ name: 'FAN' }, { name: 'TV' }] },
    ]);
  });

  test('two owners with one display name stay apart', () => {
    const otherShare = createShare('second', ['tv'], { ownerEmail: 'other@example.com' });
    expect(listMemberships([createShare('first', ['fan']), otherShare])).toHaveLength(2);
  });

  test('the summary counts people, and ignores shares that have ended', () => {
    const sent = (
      ['accepted', 'accepted', 'pending', 'pending', 'declined', 'revoked'] as const
    ).map(status => createShare('id', ['fan'], { status, memberEmail: `${status}@example.com` }));
    expect(describeSharing({ sent, received: [] })).toBe('1 member · 1 invited');
  });
});

test.each([
  ['2027-01-08T12:00:05Z', 'Expires in 7 days'],
  ['2027-01-15T09:00:00Z', 'Expires in 3 hours'],
  ['2027-01-15T15:00:00Z', 'Expires in a few seconds'],
])('at %s a pending invitation reads "%s"', (now, expectedText) => {
  expect(formatExpiry(EXPIRES_AT, Date.parse(now))).toBe(expectedText);
});

describe('the appliance checklist', () => {
  const appliances = [
    { id: 'a', name: 'Fan', room: 'Bedroom', type: 'fan' },
    { id: 'b', name: 'Fan', room: 'Café', type: 'fan' },
    { id: 'c', name: 'TV', room: 'Bedroom', type: 'tv' },
  ] as const;

  test.each([
    ['', ['All appliances: abc', 'Bedroom: ac', 'Fan: a', 'TV: c', 'Café: b', 'Fan: b']],
    ['fan', ['All matches: ab', 'Bedroom: a', 'Fan: a', 'Café: b', 'Fan: b']],
    [' FAN cafe', ['Café: b', 'Fan: b']],
    ['garage', []],
  ])('for "%s", each row stands for only the matches under it', (query, expectedRows) => {
    const rows = buildChecklistRows(appliances, query);
    expect(rows.map(row => `${row.label}: ${row.applianceIds.join('')}`)).toEqual(expectedRows);
  });

  test('toggling a partly selected group selects all of it', () => {
    expect(toggleSelection(new Set('ab'), ['a', 'c'])).toEqual(new Set('abc'));
  });

  test('toggling a selected group deselects only that group', () => {
    expect(toggleSelection(new Set('abc'), ['a', 'c'])).toEqual(new Set('b'));
  });
});
