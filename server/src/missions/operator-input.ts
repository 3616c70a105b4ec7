import { findTimeZone } from '@hearthbeam/contract/next-run';
import moment from 'moment-timezone';

const LOCAL_FORMAT = 'YYYY-MM-DD HH:mm:ss';
const TIME_PATTERN =
  /^(?<date>\d{4}-\d\d-\d\d)[T ](?<time>\d?\d:\d\d)(?<seconds>:\d\d)?(?:\.\d+)? ?(?<offset>Z|UTC|[+-](?:0\d|1[0-4])(?::?[0-5]\d)?)?$/;

/** The instants at which clocks in `timeZone` show `wallTime`: none in a gap, two in an overlap. */
function listInstants(wallTime: moment.Moment, timeZone: string): moment.Moment[] {
  const nearbyOffsets = [-1, 1].map(dayCount =>
    wallTime.clone().add(dayCount, 'day').tz(timeZone).utcOffset(),
  );
  return [...new Set(nearbyOffsets)]
    .map(offsetMinutes => wallTime.clone().subtract(offsetMinutes, 'minutes').tz(timeZone))
    .filter(instant => instant.format(LOCAL_FORMAT) === wallTime.format(LOCAL_FORMAT));
}

/** Parses the value of `option`: "now", or a date and time with a UTC offset or in `timeZoneName`. */
export function parseTimeOption(
  option: string,
  text: string,
  timeZoneName: string | undefined,
  now: Date,
): Date {
  const createError = (cause: string): Error => new Error(`${option} "${text}" ${cause}`);
  const normalizedText = text.normalize('NFKC').trim().replace(/\s+/g, ' ').toUpperCase();
  if (normalizedText === 'NOW') return now;

  const { date, time, seconds = ':00', offset } = TIME_PATTERN.exec(normalizedText)?.groups ?? {};
  if (!date || !time) {
    throw createError(
      'is not in the form YYYY-MM-DD HH:mm. Other forms leave the order of day and month, or the half of the day, ambiguous.',
    );
  }
  const wallTime = moment.utc(`${date} ${time.padStart(5, '0')}${seconds}`, LOCAL_FORMAT, true);
  if (!wallTime.isValid()) throw createError('is not a date and time that exists.');
  if (offset) return wallTime.utcOffset(offset.replace('UTC', 'Z'), true).toDate();

  if (!timeZoneName) {
    throw createError(
      'has no time zone. Add a UTC offset, such as Z or +01:00, or pass --time-zone.',
    );
  }
  const timeZone = findTimeZone(timeZoneName.trim());
  if (!timeZone)
    throw new Error(
      `--time-zone "${timeZoneName}" is not an IANA time zone, such as Europe/Berlin.`,
    );
  const [instant, secondInstant] = listInstants(wallTime, timeZone);
  if (!instant) throw createError(`does not occur in ${timeZone}, because the clocks go forward.`);
  if (secondInstant) {
    const offsets = `${instant.format('Z')} or ${secondInstant.format('Z')}`;
    throw createError(`occurs twice in ${timeZone}, because the clocks go back. Add ${offsets}.`);
  }
  return instant.toDate();
}

/** Accepts a unit, as in "2 °C". The range is checked together with the rest of the event. */
export function parseOffsetOption(text: string): number {
  const number = /^([+-]?\d+(?:\.\d+)?) ?°?C?$/i.exec(text.normalize('NFKC').trim())?.[1];
  if (!number) throw new Error(`--offset "${text}" is not a number of degrees Celsius.`);
  return Number(number);
}
