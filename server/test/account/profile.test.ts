import { routes } from '@hearthbeam/contract';
import { beforeEach, expect, test } from 'vitest';
import { setUpEnvironment } from '../support/test-environment';
import type { TestUser } from '../support/test-user';

const environment = setUpEnvironment();
let owner: TestUser;

beforeEach(async () => {
  owner = await environment.signIn();
});

test('an update normalizes and changes only the fields that it names', async () => {
  await owner.call(routes.updateAccount, {
    body: { displayName: '  Flat   2 ', timeZone: ' europe/berlin' },
  });
  expect(await owner.call(routes.getAccount)).toEqual({
    ...owner.user,
    displayName: 'Flat 2',
    timeZone: 'Europe/Berlin',
  });
});

test('an unknown time zone is refused and changes nothing', async () => {
  await expect(
    owner.call(routes.updateAccount, { body: { displayName: 'Flat 2', timeZone: 'Mars/Olympus' } }),
  ).rejects.toMatchObject({ status: 400, field: 'timeZone' });
  expect(await owner.call(routes.getAccount)).toEqual(owner.user);
});

test('concurrent changes to different notification settings are all kept', async () => {
  await Promise.all(
    [{ missions: false }, { invitations: false }].map(noticeSettings =>
      owner.call(routes.updateAccount, { body: { noticeSettings } }),
    ),
  );
  const { noticeSettings } = await owner.call(routes.getAccount);
  expect(noticeSettings).toEqual({ missions: false, schedules: true, invitations: false });
});

test('a long address gives a display name within the name limit', async () => {
  const { user } = await environment.signIn({ email: `${'a'.repeat(60)}@example.com` });
  expect(user.displayName).toBe('A'.padEnd(40, 'a'));
});
