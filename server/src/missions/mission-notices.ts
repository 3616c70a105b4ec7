import { DAY_MS } from '@hearthbeam/contract';
import { formatLocalTime } from '@hearthbeam/contract/next-run';
import { formatNames } from '../notices/format-names';
import type { NoticeRequest } from '../notices/types';
import { addMilliseconds } from '../runtime/clock';
import type { Mission } from './mission-rows';

const MAX_NAMED_UNIT_COUNT = 5;
const MISSION_NOTICE = { topic: 'missions', link: 'missions' } as const;
const NO_UNIT_TEXT = 'None of your air conditioners that take part is on.';

export interface NoticeRecipient {
  userId: string;
  timeZone: string;
  /** The included air conditioners that are believed to be on. */
  unitNames: string[];
}

function formatAdjustment({ offsetC, endAt }: Mission, timeZone: string): string {
  return `will ease off by ${offsetC}\u00a0°C until ${formatLocalTime(endAt, timeZone)}`;
}

export function createReminderNotice(
  mission: Mission,
  { userId, timeZone, unitNames }: NoticeRecipient,
): NoticeRequest {
  const adjustment = formatAdjustment(mission, timeZone);
  return {
    ...MISSION_NOTICE,
    userId,
    title: `Energy mission at ${formatLocalTime(mission.startAt, timeZone)}`,
    body:
      unitNames.length > 0
        ? `${formatNames(unitNames, MAX_NAMED_UNIT_COUNT)} ${adjustment}. You can opt out in Missions.`
        : `${NO_UNIT_TEXT} Any that is on at the start ${adjustment}.`,
    deduplicationKey: `mission-reminder:${mission.id}:${mission.startAt.getTime()}`,
    staleAt: mission.startAt,
  };
}

export function createStartNotice(
  mission: Mission,
  { userId, timeZone, unitNames }: NoticeRecipient,
): NoticeRequest {
  return {
    ...MISSION_NOTICE,
    userId,
    title: 'Energy mission started',
    body:
      unitNames.length > 0
        ? `${formatNames(unitNames, MAX_NAMED_UNIT_COUNT)} ${formatAdjustment(mission, timeZone)}.`
        : `${NO_UNIT_TEXT} Nothing will change.`,
    deduplicationKey: `mission-start:${mission.id}`,
    staleAt: mission.endAt,
  };
}

export function createRestoreFailureNotice(
  unit: { applianceId: string; ownerId: string; name: string; storedTempC: number | null },
  now: Date,
): NoticeRequest {
  const advice =
    unit.storedTempC === null
      ? 'Check its temperature'
      : `Set it back to ${unit.storedTempC}\u00a0°C`;
  return {
    ...MISSION_NOTICE,
    userId: unit.ownerId,
    title: `Couldn't restore ${unit.name}`,
    body: `Its hub didn't respond for an hour after the energy mission. ${advice} when you can.`,
    deduplicationKey: `mission-restore:${unit.applianceId}:${now.getTime()}`,
    staleAt: addMilliseconds(now, DAY_MS),
  };
}
