import type { MissionEvent, MissionOverview, MissionParticipation } from '@hearthbeam/contract';
import { formatTemperature, type TemperatureUnit } from '../format-text';
import { formatClockTime } from '../format-time';
import { formatDayAndTime } from './format-timing';

/** Prevents a line break after the dash of a range. */
const WORD_JOINER = '\u2060';

export type UnitTemperatures = MissionParticipation['prevSetTemps'][number];

export const REASON_LABELS: Record<NonNullable<MissionParticipation['reason']>, string> = {
  overridden: 'The temperature or mode was changed',
  opted_out: 'You opted out',
  no_units: 'No air conditioner could take part',
  units_off: 'No air conditioner was on at the start',
  hub_offline: "The hub couldn't be reached",
  cancelled: 'Your supplier cancelled it',
  missed: 'Hearthbeam was unavailable',
};

/** An offset is a difference, so 2 °C is "3.6 °F". */
export function formatOffset(offsetC: number, unit: TemperatureUnit): string {
  return `${unit === 'F' ? (offsetC * 9) / 5 : offsetC} °${unit}`;
}

/** "24 °C → 26 °C". */
export function formatAdjustment(
  { tempC, adjustedTempC }: UnitTemperatures,
  unit: TemperatureUnit,
): string {
  if (tempC === adjustedTempC) return `Kept at ${formatTemperature(tempC, unit)}`;
  return `${formatTemperature(tempC, unit)} → ${formatTemperature(adjustedTempC, unit)}`;
}

/** "Tomorrow, 17:00–19:00", in the phone's time zone. */
export function formatEventPeriod({ startAt, endAt }: MissionEvent, nowMs: number): string {
  return `${formatDayAndTime(startAt, nowMs)}–${WORD_JOINER}${formatClockTime(endAt)}`;
}

/** Why an active event will not be achieved; null while it still can be. */
export function describeActiveOutcome(
  { participation }: MissionEvent,
  isOptedIn: boolean,
): string | null {
  if (participation?.reason) {
    return `${REASON_LABELS[participation.reason]}, so this mission won't be achieved.`;
  }
  if (participation?.applianceIds.length) return null;
  return isOptedIn
    ? "This event started before you opted in. You'll take part from the next one."
    : "You're not taking part in this event.";
}

/** "2 of 3 achieved". */
export function summarizeAchievements(endedEvents: readonly MissionEvent[]): string {
  const achievedCount = endedEvents.filter(event => event.participation?.achieved).length;
  return `${achievedCount} of ${endedEvents.length} achieved`;
}

/** "2 taking part" or "1 of 2 taking part". */
export function describeUnits(units: MissionOverview['units']): string {
  const includedCount = units.filter(unit => unit.included).length;
  return includedCount === units.length
    ? `${includedCount} taking part`
    : `${includedCount} of ${units.length} taking part`;
}
