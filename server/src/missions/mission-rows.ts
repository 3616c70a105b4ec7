import { HOUR_MS } from '@hearthbeam/contract';
import type { Selectable } from 'kysely';
import type { Tables } from '../db/tables';
import type { MissionPhase, MissionUnitStatus } from '../db/tables/missions';

export const MISSION_ENGINE_NAME = 'missions';

export type Mission = Selectable<Tables['missions']>;

/** The statuses of a unit that should hold the mission's offset. */
export const PARTICIPATING_STATUSES: MissionUnitStatus[] = ['pending', 'adjusted', 'unconfirmed'];

const REMINDER_LEAD_TIME_MS = HOUR_MS;

/** The phase at `now`. A start or end is never undone, even if another replica's clock is behind. */
export function getPhase(mission: Mission, now: Date): MissionPhase {
  if (mission.phase === 'ended' || mission.isCancelled || now >= mission.endAt) return 'ended';
  if (mission.phase === 'active' || now >= mission.startAt) return 'active';
  const isImminent = mission.startAt.getTime() - now.getTime() <= REMINDER_LEAD_TIME_MS;
  return isImminent ? 'imminent' : 'announced';
}

export function getStatus(mission: Mission, now: Date): 'upcoming' | 'active' | 'ended' {
  const phase = getPhase(mission, now);
  return phase === 'announced' || phase === 'imminent' ? 'upcoming' : phase;
}
