import {
  groupBy,
  type ApplianceSettings,
  type MissionOverview,
  type MissionParticipation,
} from '@hearthbeam/contract';
import type { Selectable } from 'kysely';
import { matchAny } from '../db/set-queries';
import type { Database } from '../db/database';
import type { Tables } from '../db/tables';
import { getStoredTempC } from './command-results';
import { getStatus, type Mission } from './mission-rows';
import { getOutcome } from './outcomes';

type Unit = Selectable<Tables['missionUnits']> & { settings: ApplianceSettings };

/** During a mission these come from the current state, because a schedule can change them. */
function getTemperatures(unit: Unit, isActive: boolean): MissionParticipation['prevSetTemps'] {
  const { applianceId, settings } = unit;
  const isCurrent = isActive && settings.mission !== null;
  const tempC = isCurrent ? getStoredTempC(settings) : unit.storedTempC;
  const adjustedTempC = isCurrent ? settings.setTempC : unit.adjustedTempC;
  return tempC === null || adjustedTempC === null ? [] : [{ applianceId, tempC, adjustedTempC }];
}

function serializeParticipation(
  mission: Mission,
  participation: Selectable<Tables['missionParticipations']>,
  units: readonly Unit[],
  now: Date,
): MissionParticipation {
  const isActive = getStatus(mission, now) === 'active';
  const outcome = getOutcome(
    mission,
    participation,
    units.map(unit => unit.status),
    now,
  );
  const participatingUnits = units.filter(
    ({ status }) => status === 'adjusted' || (isActive && status === 'pending'),
  );
  return {
    eventId: mission.id,
    userId: participation.userId,
    applianceIds: participatingUnits.map(unit => unit.applianceId),
    optedOut: participation.optedOut,
    prevSetTemps: participatingUnits.flatMap(unit => getTemperatures(unit, isActive)),
    achieved: outcome && outcome === 'achieved',
    reason: outcome === 'achieved' ? null : outcome,
  };
}

export async function loadOverview(
  db: Database,
  userId: string,
  now: Date,
): Promise<MissionOverview> {
  const user = await db
    .selectFrom('users')
    .select('missionOptIn')
    .where('id', '=', userId)
    .executeTakeFirst();
  const candidates = await db
    .selectFrom('missionCandidates')
    .select(['applianceId', 'isIncluded as included'])
    .where('ownerId', '=', userId)
    .orderBy('sequenceNumber')
    .execute();
  const participations = await db
    .selectFrom('missionParticipations')
    .selectAll()
    .where('userId', '=', userId)
    .execute();
  const units = await db
    .selectFrom('missionUnits')
    .innerJoin('appliances', 'appliances.id', 'missionUnits.applianceId')
    .innerJoin('applianceStates', 'applianceStates.applianceId', 'appliances.id')
    .selectAll('missionUnits')
    .select('settings')
    .where('userId', '=', userId)
    .orderBy('sequenceNumber')
    .execute();
  const missions = await db
    .selectFrom('missions')
    .selectAll()
    .where(filter =>
      filter.or([
        filter('endAt', '>', now).and('isCancelled', '=', false),
        filter('id', '=', matchAny(participations.map(participation => participation.missionId))),
      ]),
    )
    .orderBy('startAt')
    .orderBy('endAt')
    .execute();

  const unitsByMissionId = groupBy(units, unit => unit.missionId);
  const participationsByMissionId = new Map(participations.map(row => [row.missionId, row]));
  return {
    missionOptIn: user?.missionOptIn ?? false,
    units: candidates,
    events: missions.map(mission => {
      const participation = participationsByMissionId.get(mission.id);
      const missionUnits = unitsByMissionId.get(mission.id) ?? [];
      return {
        id: mission.id,
        startAt: mission.startAt.toISOString(),
        endAt: mission.endAt.toISOString(),
        offsetC: mission.offsetC,
        status: getStatus(mission, now),
        participation: participation
          ? serializeParticipation(mission, participation, missionUnits, now)
          : null,
      };
    }),
  };
}
