import type { Selectable } from 'kysely';
import type { Tables } from '../db/tables';
import type { MissionOutcome, MissionUnitStatus } from '../db/tables/missions';
import { getStatus, type Mission } from './mission-rows';

/** Null while the outcome can still change. */
export function getOutcome(
  mission: Mission,
  participation: Selectable<Tables['missionParticipations']>,
  unitStatuses: readonly MissionUnitStatus[],
  now: Date,
): MissionOutcome | null {
  const status = getStatus(mission, now);
  if (status === 'upcoming') return null;
  if (participation.outcome) return participation.outcome;
  if (mission.isCancelled) return 'cancelled';
  if (participation.optedOut) return 'opted_out';

  const hasEnded = status === 'ended';
  if (!participation.isEnrolled) return hasEnded ? 'missed' : null;
  if (unitStatuses.includes('adjusted')) return hasEnded ? 'achieved' : null;
  if (unitStatuses.includes('pending')) return hasEnded ? 'hub_offline' : null;
  if (unitStatuses.includes('withdrawn')) return 'opted_out';
  if (unitStatuses.includes('offline') || unitStatuses.includes('unconfirmed'))
    return 'hub_offline';
  return unitStatuses.includes('off') ? 'units_off' : 'no_units';
}
