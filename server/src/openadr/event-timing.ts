import { HOUR_MS } from '@hearthbeam/contract';
import moment from 'moment-timezone';
import { z } from 'zod';
import { ApiError } from '../http/api-error';

/** The length given to a period without an end, from its start or from now if that is later. */
const OPEN_ENDED_DURATION_MS = 4 * HOUR_MS;
const OPEN_ENDED_YEARS = 9999;
const MAX_SEGMENT_COUNT = 10_000;

/** The start `0001-01-01`: "now" on an event, and "after the previous interval" in an interval. */
const RELATIVE_START = 'relative';
const RELATIVE_START_PATTERN = /^0001-01-01(T00:00(:00(\.0+)?)?(Z|\+00:00)?)?$/;

const dateTimeSchema = z.iso.datetime({ offset: true });
const normalizedTextSchema = z
  .string()
  .overwrite(text => text.trim().toUpperCase().replace(' ', 'T'));

export const instantSchema = normalizedTextSchema
  .pipe(dateTimeSchema)
  .transform(text => new Date(text));

const startSchema = normalizedTextSchema
  .refine(
    text => RELATIVE_START_PATTERN.test(text) || dateTimeSchema.safeParse(text).success,
    'Expected an RFC 3339 date and time with a UTC offset, such as 2027-01-11T17:00:00Z.',
  )
  .transform(text => (RELATIVE_START_PATTERN.test(text) ? RELATIVE_START : Date.parse(text)));

/** Milliseconds; `Infinity` for `P9999Y`. */
const durationSchema = normalizedTextSchema
  .pipe(z.iso.duration('Expected an ISO 8601 duration that is not negative, such as PT2H.'))
  .transform(text => moment.duration(text))
  .transform(duration =>
    duration.asYears() < OPEN_ENDED_YEARS ? duration.asMilliseconds() : Infinity,
  );

const periodSchema = z.object({ start: startSchema.nullish(), duration: durationSchema.nullish() });

const INVALID_LEVEL = 'Expected SIMPLE values that are integers from 0 to 3.';
const simpleValuesSchema = z
  .array(z.literal([0, 1, 2, 3], INVALID_LEVEL), INVALID_LEVEL)
  .min(1, INVALID_LEVEL);

/** Reduces an interval's payloads to their SIMPLE levels. Without any, the level is 0: normal use. */
const levelsSchema = z
  .array(z.looseObject({ type: normalizedTextSchema }))
  .transform((payloads): unknown => payloads.filter(({ type }) => type === 'SIMPLE'))
  .pipe(z.array(z.object({ values: simpleValuesSchema })).max(1, 'Expected one SIMPLE payload.'))
  .transform(([payload]) => payload?.values ?? [0]);

export const eventTimingSchema = z.object({
  duration: durationSchema.nullish(),
  intervalPeriod: periodSchema.nullish(),
  intervals: z.array(
    z.object({
      intervalPeriod: periodSchema.nullish(),
      payloads: levelsSchema,
    }),
  ),
});
type EventTiming = z.infer<typeof eventTimingSchema>;

/** Epoch milliseconds. */
interface TimeRange {
  start: number;
  end: number;
}

/** A part of an interval with one SIMPLE level. */
interface Segment extends TimeRange {
  isReduction: boolean;
}

function createTimingError(message: string, field: string): ApiError {
  return new ApiError('invalid_input', message, field);
}

/** An update to the start `0001-01-01` with the duration `PT0S` cancels an event. */
export function isCancellationPeriod(intervalPeriod: unknown): boolean {
  const period = periodSchema.safeParse(intervalPeriod).data;
  return period?.start === RELATIVE_START && period.duration === 0;
}

function listSegments(
  { intervalPeriod: defaults, intervals }: EventTiming,
  nowMs: number,
): Segment[] {
  let previousEnd = defaults?.start === RELATIVE_START ? nowMs : defaults?.start;
  return intervals.flatMap((interval, index) => {
    const field = `intervals.${index}`;
    const ownStart = interval.intervalPeriod?.start;
    const start = typeof ownStart === 'number' ? ownStart : previousEnd;
    const duration = interval.intervalPeriod?.duration ?? defaults?.duration;
    if (typeof start !== 'number' || start === Infinity) {
      throw createTimingError('The interval has no start, and none follows from the event.', field);
    }
    if (typeof duration !== 'number') {
      throw createTimingError(
        "Neither the interval nor the event's intervalPeriod has a duration.",
        field,
      );
    }
    previousEnd = start + duration;

    const levels = interval.payloads;
    if (duration === Infinity && levels.length > 1) {
      throw createTimingError('An interval without an end cannot be split between values.', field);
    }
    const getBoundary = (levelIndex: number): number =>
      levelIndex === 0 ? start : start + (duration * levelIndex) / levels.length;
    return levels.map((level, levelIndex) => ({
      start: getBoundary(levelIndex),
      end: getBoundary(levelIndex + 1),
      isReduction: level > 0,
    }));
  });
}

function capOpenEnd(range: TimeRange, nowMs: number): TimeRange {
  if (range.end !== Infinity) return range;
  const start = Math.max(range.start, nowMs);
  return { start, end: start + OPEN_ENDED_DURATION_MS };
}

function requireSegmentCount(segmentCount: number): void {
  if (segmentCount <= MAX_SEGMENT_COUNT) return;
  throw createTimingError(
    `The event has more than ${MAX_SEGMENT_COUNT} values, counting repeats.`,
    'intervals',
  );
}

/** Cuts `segments` short, or repeats them, to last `duration`. Cycles that have ended are omitted. */
function fitToDuration(segments: readonly Segment[], duration: number, nowMs: number): Segment[] {
  const start = Math.min(...segments.map(segment => segment.start));
  const cycleMs = Math.max(...segments.map(segment => segment.end)) - start;
  const { end } = capOpenEnd({ start, end: start + duration }, nowMs);
  let shifts = [0];
  if (cycleMs > 0 && cycleMs < Infinity) {
    const firstCycle = Math.max(0, Math.floor((nowMs - start) / cycleMs));
    const cycleCount = Math.ceil((end - start) / cycleMs) - firstCycle;
    requireSegmentCount(cycleCount * segments.length);
    shifts = Array.from({ length: cycleCount }, (_, index) => (firstCycle + index) * cycleMs);
  }
  return shifts.flatMap(shift =>
    segments.map(segment => ({
      ...segment,
      start: segment.start + shift,
      end: Math.min(segment.end + shift, end),
    })),
  );
}

/** Joins ranges that overlap or touch. */
function mergeRanges(ranges: readonly TimeRange[]): TimeRange[] {
  const merged: TimeRange[] = [];
  for (const range of [...ranges].sort((left, right) => left.start - right.start)) {
    const previous = merged.at(-1);
    if (previous && range.start <= previous.end) previous.end = Math.max(previous.end, range.end);
    else merged.push({ ...range });
  }
  return merged;
}

/** The periods, ascending and not yet ended, in which the event's SIMPLE level is above 0. */
export function getReductionPeriods(
  timing: EventTiming,
  now: Date,
): { startAt: Date; endAt: Date }[] {
  const nowMs = now.getTime();
  const segments = listSegments(timing, nowMs);
  requireSegmentCount(segments.length);
  const fittedSegments =
    typeof timing.duration === 'number'
      ? fitToDuration(segments, timing.duration, nowMs)
      : segments;
  const ranges = fittedSegments
    .filter(segment => segment.isReduction)
    .map(segment => capOpenEnd(segment, nowMs))
    .map(({ start, end }) => ({ start: Math.round(start), end: Math.round(end) }))
    .filter(range => range.end > range.start);
  return mergeRanges(ranges)
    .filter(range => range.end > nowMs)
    .map(({ start, end }) => {
      const endAt = new Date(end);
      if (Number.isNaN(endAt.getTime()))
        throw createTimingError('The event ends too far in the future.', 'intervals');
      return { startAt: new Date(start), endAt };
    });
}
