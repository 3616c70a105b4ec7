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
  const hourAndMinute = timeLocal.split(':').map(Number);
  const localTime = moment.tz(after, timeZone);
  // A gap can move the previous day's occurrence past midnight, so the search starts one day back.
  for (let dayOffset = -1; ; dayOffset++) {
    const day = new Date(
      Date.UTC(localTime.year(), localTime.month(), localTime.date() + dayOffset),
    );
    if (days.length > 0 && !days.includes(day.getUTCDay())) continue;
    const dateParts = [day.getUTCFullYear(), day.getUTCMonth(), day.getUTCDate()];
    const occurrence = moment.tz([...dateParts, ...hourAndMinute], timeZone).toDate();
    if (occurrence > after) return occurrence;
  }
}
