import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { afterEach, expect, test, vi } from 'vitest';
import { createMissionsCommand } from '../../src/missions/admin-command';
import { setUpEnvironment } from '../support/test-environment';
import { waitUntil } from '../support/wait-until';
import { listEvents } from './test-missions';

const environment = setUpEnvironment({ startTime: '2027-03-01T12:00:00Z' });
const ANNOUNCED_LINE = '2027-03-01T17:00:00.000Z  2027-03-01T19:00:00.000Z  2 °C  upcoming   peak';

afterEach(async () => {
  await environment.db.deleteFrom('supplierEvents').execute();
});

/** Returns what the command printed. */
async function runCommand(...commandArguments: string[]) {
  const log = vi.spyOn(console, 'log').mockImplementation(() => undefined);
  try {
    await createMissionsCommand(work => work(environment.db), environment.clock).parseAsync(
      commandArguments,
      { from: 'user' },
    );
    return log.mock.calls.join('\n');
  } finally {
    log.mockRestore();
  }
}

/** A repeated option replaces the default given here. */
function announceEvent(...options: string[]) {
  return runCommand(
    'announce',
    '--id=peak',
    '--start=2027-03-01T17:00Z',
    '--end=2027-03-01T19:00Z',
    ...options,
  );
}

test.each([
  [['--start=2027-03-01T17:00:00.000Z']],
  [['--start= 2027-03-01  17:00 utc ']],
  [['--start=2027-03-01t18:00+01']],
  [['--start=2027-03-01 22:30 +0530']],
  [['--start=2027-03-01 9:00 -08:00', '--time-zone=Europe/Berlin']],
  [['--start=2027-03-01 18:00', '--time-zone=europe/berlin']],
  [['--offset=+2 °C']],
])('announce reads %j', async options => {
  expect(await announceEvent(...options)).toBe(ANNOUNCED_LINE);
});

test.each([
  [['--start=2027-03-01 17:00'], 'has no time zone'],
  [['--start=01/03/2027 17:00Z'], 'order of day and month'],
  [['--start=2027-02-30 17:00Z'], 'not a date and time that exists'],
  [['--start=2027-03-01 17:00', '--time-zone=Berlin'], 'not an IANA time zone'],
  [['--start=2027-03-28 02:30', '--time-zone=Europe/Berlin'], 'the clocks go forward'],
  [['--start=2027-10-31 02:30', '--time-zone=Europe/Berlin'], 'Add +02:00 or +01:00'],
  [['--end=2027-03-01T16:00Z'], 'is not after the start'],
  [['--start=2027-03-01T09:00Z', '--end=2027-03-01T10:00Z'], 'is in the past'],
  [['--end=2027-03-02T05:01Z'], 'limit of 12 hours'],
  [['--start=2028-03-01T17:00Z', '--end=2028-03-01T19:00Z'], 'more than 90 days ahead'],
  [['--offset=0'], 'from 1 to 5'],
  [['--offset=6'], 'from 1 to 5'],
  [['--offset=1.5'], 'not a whole number'],
  [['--offset=4F'], 'not a number of degrees Celsius'],
])('announce refuses %j and stores nothing', async (options, cause) => {
  await expect(announceEvent(...options)).rejects.toThrow(cause);
  expect(await environment.db.selectFrom('supplierEvents').selectAll().execute()).toEqual([]);
});

test('announce refuses an id that has been used', async () => {
  await announceEvent();

  await expect(announceEvent('--offset=3')).rejects.toThrow('already been used');
  expect(await runCommand('list')).toBe(ANNOUNCED_LINE);
});

test('change keeps the values that are not given', async () => {
  await announceEvent('--offset=3');

  expect(await runCommand('change', 'peak', '--end=2027-03-01T20:00Z')).toBe(
    '2027-03-01T17:00:00.000Z  2027-03-01T20:00:00.000Z  3 °C  upcoming   peak',
  );
});

test('a refused change leaves the event as it was', async () => {
  await announceEvent();

  await expect(runCommand('change', 'peak', '--start=2027-03-01T20:00Z')).rejects.toThrow(
    'is not after the start',
  );
  expect(await runCommand('list')).toBe(ANNOUNCED_LINE);
});

test('a cancelled event is listed only with --all', async () => {
  await announceEvent();

  await runCommand('cancel', 'peak');

  expect(await runCommand('list')).toBe('No events.');
  expect(await runCommand('list', '--all')).toContain('cancelled  peak');
});

test('cancel refuses an unknown id', async () => {
  await expect(runCommand('cancel', 'missing')).rejects.toThrow('No event has the id "missing"');
});

test('an announced event reaches an open app within one tick', async () => {
  const user = await environment.signIn();
  const { events } = await user.connectLive();

  await announceEvent('--start=now');
  await environment.clock.tick();

  await waitUntil('a live event', () => events.length > 0);
  expect(events).toContainEqual({ type: 'invalidate', resource: 'missions' });
  expect(await listEvents(user)).toMatchObject([{ status: 'active', participation: null }]);
});

test('the admin program lists the verbs under --help', async () => {
  const { stdout } = await promisify(execFile)(process.execPath, [
    '--import=tsx',
    'server/src/admin.ts',
    'missions',
    '--help',
  ]);

  expect(stdout).toMatch(/announce.*change.*cancel.*list/s);
});
