import { randomBytes } from 'node:crypto';
import { DEFAULT_MISSION_OFFSET_C, idSchema, MISSION_LIMITS } from '@hearthbeam/contract';
import { Command } from 'commander';
import type { Database } from '../db/database';
import { parseInput } from '../http/api-error';
import { systemClock, type Clock } from '../runtime/clock';
import { getStatus, type Mission } from './mission-rows';
import { parseOffsetOption, parseTimeOption } from './operator-input';
import { applySupplierEvent } from './supplier-events';

interface WindowOptions {
  start: string;
  end: string;
  offset: string;
  timeZone?: string;
}

const TIME_HELP = '"now", or YYYY-MM-DD HH:mm with a UTC offset or --time-zone';
const OFFSET_HELP = `degrees Celsius, ${MISSION_LIMITS.minOffsetC} to ${MISSION_LIMITS.maxOffsetC}`;
const TIME_ZONE_HELP = 'IANA time zone of the times that have no UTC offset';
const EXAMPLES_HELP = `
Examples:
  missions announce --start "2027-07-01 17:00" --end "2027-07-01 19:00" --time-zone Europe/Berlin
  missions change 3f9a1c07 --end 2027-07-01T20:00+02:00
  missions cancel 3f9a1c07`;

function listMissions(db: Database, eventId?: string): Promise<Mission[]> {
  const query = db.selectFrom('missions').selectAll().orderBy('startAt').orderBy('supplierEventId');
  return (eventId === undefined ? query : query.where('supplierEventId', '=', eventId)).execute();
}

async function requireOpenMissions(db: Database, eventId: string, now: Date): Promise<Mission[]> {
  const missions = await listMissions(db, eventId);
  if (missions.length === 0)
    throw new Error(`No event has the id "${eventId}". See "missions list".`);
  const openMissions = missions.filter(mission => getStatus(mission, now) !== 'ended');
  if (openMissions.length === 0) throw new Error(`Event "${eventId}" has ended or was cancelled.`);
  return openMissions;
}

function formatMission(mission: Mission, now: Date): string {
  const { supplierEventId, startAt, endAt, offsetC, isCancelled } = mission;
  const status = isCancelled ? 'cancelled' : getStatus(mission, now);
  return `${startAt.toISOString()}  ${endAt.toISOString()}  ${offsetC} °C  ${status.padEnd(9)}  ${supplierEventId}`;
}

function printMissions(missions: readonly Mission[], now: Date): void {
  console.log(missions.map(mission => formatMission(mission, now)).join('\n') || 'No events.');
}

export function createMissionsCommand(
  runWithDatabase: <Result>(work: (db: Database) => Promise<Result>) => Promise<Result>,
  clock: Clock = systemClock,
): Command {
  const command = new Command('missions')
    .description('Announce, change, cancel and list energy mission events')
    .addHelpText('after', EXAMPLES_HELP);

  command
    .command('announce')
    .description('Announce an event')
    .requiredOption('--start <time>', TIME_HELP)
    .requiredOption('--end <time>', `at most ${MISSION_LIMITS.durationHours} hours after the start`)
    .option('--offset <degrees>', OFFSET_HELP, String(DEFAULT_MISSION_OFFSET_C))
    .option('--time-zone <name>', TIME_ZONE_HELP)
    .option('--id <id>', "the supplier's reference (default: random)")
    .action(async (options: WindowOptions & { id?: string }) => {
      const now = clock.now();
      const id = parseInput(idSchema, options.id?.trim() ?? randomBytes(4).toString('hex'));
      const window = {
        startAt: parseTimeOption('--start', options.start, options.timeZone, now),
        endAt: parseTimeOption('--end', options.end, options.timeZone, now),
        offsetC: parseOffsetOption(options.offset),
      };
      await runWithDatabase(async db => {
        const result = await applySupplierEvent(
          db,
          { id, operation: 'create', windows: [window] },
          now,
        );
        if (result !== 'applied') throw new Error(`The id "${id}" has already been used.`);
        printMissions(await listMissions(db, id), now);
      });
    });

  command
    .command('change <id>')
    .description("Change an event's start, end or offset")
    .option('--start <time>', TIME_HELP)
    .option('--end <time>', 'as --start; to end an event now, cancel it')
    .option('--offset <degrees>', OFFSET_HELP)
    .option('--time-zone <name>', TIME_ZONE_HELP)
    .action((id: string, { start, end, offset, timeZone }: Partial<WindowOptions>) =>
      runWithDatabase(async db => {
        if (!start && !end && !offset) throw new Error('Pass --start, --end or --offset.');
        const now = clock.now();
        const [mission, ...otherMissions] = await requireOpenMissions(db, id, now);
        if (!mission || otherMissions.length > 0) {
          throw new Error(`Event "${id}" has several periods, so it can only be cancelled.`);
        }
        const window = {
          startAt: start ? parseTimeOption('--start', start, timeZone, now) : mission.startAt,
          endAt: end ? parseTimeOption('--end', end, timeZone, now) : mission.endAt,
          offsetC: offset ? parseOffsetOption(offset) : mission.offsetC,
        };
        await applySupplierEvent(db, { id, operation: 'change', windows: [window] }, now);
        printMissions(await listMissions(db, id), now);
      }),
    );

  command
    .command('cancel <id>')
    .description('Cancel an event; adjusted units are restored at once')
    .action((id: string) =>
      runWithDatabase(async db => {
        const now = clock.now();
        await requireOpenMissions(db, id, now);
        await applySupplierEvent(db, { id, operation: 'cancel', windows: [] }, now);
        printMissions(await listMissions(db, id), now);
      }),
    );

  command
    .command('list')
    .description('List upcoming and active events: start, end, offset, status and id')
    .option('--all', 'include ended and cancelled events')
    .action(async ({ all }: { all?: boolean }) => {
      const now = clock.now();
      const missions = await runWithDatabase(db => listMissions(db));
      printMissions(
        missions.filter(mission => all || getStatus(mission, now) !== 'ended'),
        now,
      );
    });

  return command;
}
