import moment from 'moment-timezone';
import type { Schedule } from '../schemas/schedules';

/** The canonical spelling of an IANA zone name, or null if there is no such zone. */
export function findTimeZone(name: string): string | null {
  return moment.tz.zone(name)?.name ?? null;
}

/** The wall-clock time in `timeZone`, as HH:mm. */
export function formatLocalTime(time: Date, timeZone: string): string {
  return moment.tz(time, timeZone).format('HH:mm');
}

/**
 * The first occurrence strictly after `after`. A local time that a clock change skips moves forward
 * by the length of the gap, and one that occurs twice runs the first time.
 */
export function getNextRun(
  { timeLocal, days, timeZone }: Pick<Schedule, 'timeLocal' | 'days' | 'timeZone'>,
  after: Date,
): Date {
  // A gap can move the previous day's occurrence past midnight, so the search starts one day back.
  const calendarDay = moment
    .utc(moment.tz(after, timeZone).format('YYYY-MM-DD'))
    .subtract(1, 'day');
  for (; ; calendarDay.add(1, 'day')) {
    if (days.length > 0 && !days.includes(calendarDay.day())) continue;
    const occurrence = moment.tz(`${calendarDay.format('YYYY-MM-DD')}T${timeLocal}`, timeZone);
    if (occurrence.isAfter(after)) return occurrence.toDate();
  }
}
