import type { Home, Scene, Schedule, ScheduleInput, ScheduleTarget } from '@hearthbeam/contract';
import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';
import { formatList } from '../format-text';
import { formatDayAndTime } from './format-timing';

export const WEEKDAYS = [1, 2, 3, 4, 5];
export const WEEKEND_DAYS = [6, 0];
const ALL_DAYS = [...WEEKDAYS, ...WEEKEND_DAYS];

interface RepeatPreset {
  label: string;
  days: number[];
}

export const REPEAT_PRESETS: RepeatPreset[] = [
  { label: 'Once', days: [] },
  { label: 'Daily', days: ALL_DAYS },
  { label: 'Weekdays', days: WEEKDAYS },
  { label: 'Weekends', days: WEEKEND_DAYS },
];

export function findRepeatPreset(days: readonly number[]): RepeatPreset | undefined {
  return REPEAT_PRESETS.find(preset =>
    ALL_DAYS.every(day => preset.days.includes(day) === days.includes(day)),
  );
}

/** "Once", "Weekdays" or "Mon, Wed, Sun". */
export function describeDays(days: readonly number[]): string {
  const names = ALL_DAYS.filter(day => days.includes(day)).map(day => moment.weekdaysShort(day));
  return findRepeatPreset(days)?.label ?? names.join(', ');
}

/** "New York time" for America/New_York. Zones that name no city keep their full name. */
export function describeTimeZone(timeZone: string): string {
  const city = /^(?!Etc\/).+\/(.+)$/.exec(timeZone)?.[1];
  return city ? `${city.replaceAll('_', ' ')} time` : timeZone;
}

/** "Tomorrow, 07:00" in `timeZone`, which is named if the phone's clock would read differently. */
export function formatRunTime(timestamp: string, timeZone: string, nowMs: number): string {
  const text = formatDayAndTime(timestamp, nowMs, timeZone);
  const isPhoneOffset =
    moment.tz(timestamp, timeZone).utcOffset() === moment(timestamp).utcOffset();
  return isPhoneOffset ? text : `${text} ${describeTimeZone(timeZone)}`;
}

/** The next full hour in `timeZone`, as HH:mm. */
export function getDefaultTime(timeZone: string, nowMs: number): string {
  return moment.tz(nowMs, timeZone).add(1, 'hour').format('HH:00');
}

/** Undefined once the target has been deleted. */
export function getTarget(
  targetRef: Schedule['targetRef'] | undefined,
): ScheduleTarget | undefined {
  if (!targetRef) return undefined;
  return 'sceneId' in targetRef
    ? { targetType: 'scene', targetRef }
    : { targetType: 'action', targetRef };
}

/** The zone of the home of the target's first appliance, or without one, of the user's own home. */
export function getTargetTimeZone(
  target: ScheduleTarget | undefined,
  scenes: readonly Scene[],
  homes: readonly Home[],
): string {
  const applianceId =
    target?.targetType === 'scene'
      ? scenes.find(scene => scene.id === target.targetRef.sceneId)?.actions[0]?.applianceId
      : target?.targetRef.applianceId;
  const home = homes.find(({ appliances }) => appliances.some(({ id }) => id === applianceId));
  return (home ?? homes[0])?.timeZone ?? moment.tz.guess();
}

/**
 * A schedule that is off stays off, unless the edit repairs what made the server disable it or
 * gives a run-once schedule a new time or days.
 */
export function shouldEnableOnSave(
  previous: Schedule | undefined,
  { timeLocal, days }: Pick<ScheduleInput, 'timeLocal' | 'days'>,
): boolean {
  if (!previous || previous.enabled || previous.disabledReason) return true;
  return previous.days.length === 0 && (timeLocal !== previous.timeLocal || days.length > 0);
}

export function describeDisabledReason({
  disabledReason,
  targetType,
  targetRef,
}: Schedule): string | null {
  if (disabledReason === null) return null;
  if (disabledReason === 'access_revoked') {
    return 'Off because it uses an appliance that is no longer shared with you.';
  }
  if (targetType === 'scene' && targetRef) return 'Off because its scene has no actions left.';
  const deletedTarget = targetType === 'scene' ? 'scene' : 'appliance or key';
  return `Off because its ${deletedTarget} was deleted. Choose something else for it to run.`;
}

/** The text of the confirmation that precedes deleting a scene. */
export function describeSceneDeletion(sceneId: string, schedules: readonly Schedule[]): string {
  const names = schedules
    .filter(({ targetRef }) => targetRef && 'sceneId' in targetRef && targetRef.sceneId === sceneId)
    .map(({ name }) => `“${name}”`);
  if (names.length === 0) return "This can't be undone.";
  const noun = names.length === 1 ? 'schedule' : 'schedules';
  return `The ${noun} ${formatList(names)} will be switched off. This can't be undone.`;
}

export function isOffTimerFor({ isTimer, targetRef }: Schedule, applianceId: string): boolean {
  return (
    isTimer &&
    targetRef !== null &&
    'applianceId' in targetRef &&
    targetRef.applianceId === applianceId
  );
}

/** Identical times keep their order of creation, which is the order in which they run. */
export function sortByTime(schedules: readonly Schedule[]): Schedule[] {
  return [...schedules].sort((a, b) => a.timeLocal.localeCompare(b.timeLocal));
}
