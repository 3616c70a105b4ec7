import { SECOND_MS } from '@hearthbeam/contract';
import moment from 'moment';

/** "20:41", in the phone's time zone. */
export function formatClockTime(timestamp: string): string {
  return moment(timestamp).format('HH:mm');
}

/** "3 Jul 2027", in the phone's time zone. */
export function formatDate(timestamp: string): string {
  return moment(timestamp).format('D MMM YYYY');
}

/** "20:41", "Yesterday 20:41" or "3 Jul 20:41", in the phone's time zone. */
export function formatTimestamp(timestamp: string, nowMs: number = Date.now()): string {
  const dateAndTime = 'D MMM HH:mm';
  return moment(timestamp).calendar(nowMs, {
    sameDay: 'HH:mm',
    lastDay: '[Yesterday] HH:mm',
    nextDay: '[Tomorrow] HH:mm',
    lastWeek: dateAndTime,
    nextWeek: dateAndTime,
    sameElse: dateAndTime,
  });
}

/** "0:24". Rounds up, so that "0:00" appears only once `remainingMs` has reached zero. */
export function formatCountdown(remainingMs: number): string {
  const seconds = Math.max(0, Math.ceil(remainingMs / SECOND_MS));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
