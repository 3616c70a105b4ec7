import { MINUTE_MS } from '@hearthbeam/contract';
import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';

/** "45 s", "1 min 30 s" or "2 h". */
export function formatDuration(durationSec: number): string {
  const parts = [
    [Math.floor(durationSec / 3600), 'h'],
    [Math.floor(durationSec / 60) % 60, 'min'],
    [durationSec % 60, 's'],
  ] as const;
  const nonZeroParts = parts.filter(([count]) => count > 0);
  return nonZeroParts.map(part => part.join(' ')).join(' ') || '0 s';
}

export function formatMinutes(minutes: number): string {
  return formatDuration(minutes * 60);
}

/** Whole minutes and at least one, since only the server decides that `endAt` has passed. */
export function formatTimeLeft(endAt: string, nowMs: number): string {
  return formatMinutes(Math.max(1, Math.round((Date.parse(endAt) - nowMs) / MINUTE_MS)));
}

/** "Today, 07:00", "Friday, 07:00" within the coming week, or "Mon 5 Jul, 07:00". */
export function formatDayAndTime(timestamp: string, nowMs: number, timeZone?: string): string {
  const time = timeZone ? moment.tz(timestamp, timeZone) : moment(timestamp);
  const date = time.isSame(nowMs, 'year') ? 'ddd D MMM' : 'D MMM YYYY';
  const day = time.calendar(nowMs, {
    lastDay: '[Yesterday]',
    sameDay: '[Today]',
    nextDay: '[Tomorrow]',
    nextWeek: 'dddd',
    lastWeek: date,
    sameElse: date,
  });
  return `${day}, ${time.format('HH:mm')}`;
}
