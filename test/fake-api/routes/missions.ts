import type { MissionOverview, MissionParticipation, User } from '@hearthbeam/contract';
import { ApiError } from '../../../server/src/http/api-error';
import {
  getStatus,
  PARTICIPATING_STATUSES,
  type Mission,
} from '../../../server/src/missions/mission-rows';
import { getOutcome } from '../../../server/src/missions/outcomes';
import { requireById, requireOwnedAppliance } from '../access';
import {
  ensureParticipation,
  findParticipation,
  listAirConditioners,
} from '../engines/mission-engine';
import type { Handlers } from '../handler';
import type { FakeState, MissionUnit, StoredParticipation } from '../state';

function listTemperatures({ adjustCommand }: MissionUnit): MissionParticipation['prevSetTemps'] {
  if (!adjustCommand?.resultState) return [];
  const { applianceId, mode, modeTemps, setTempC } = adjustCommand.resultState;
  const tempC = mode && modeTemps[mode];
  return tempC && setTempC ? [{ applianceId, tempC, adjustedTempC: setTempC }] : [];
}

function serializeParticipation(
  mission: Mission,
  participation: StoredParticipation,
  now: Date,
): MissionParticipation {
  const unitStatuses = participation.units.map(unit => unit.status);
  const outcome = getOutcome(mission, participation, unitStatuses, now);
  const units = participation.units.filter(unit => PARTICIPATING_STATUSES.includes(unit.status));
  return {
    ...participation,
    eventId: mission.id,
    applianceIds: units.map(unit => unit.appliance.id),
    prevSetTemps: units.flatMap(listTemperatures),
    achieved: outcome && outcome === 'achieved',
    reason: outcome === 'achieved' ? null : outcome,
  };
}

function getOverview(state: FakeState, user: User): MissionOverview {
  const now = state.clock.now();
  const events = state.missions.map(mission => {
    const participation = findParticipation(state, mission.id, user.id);
    return {
      ...mission,
      startAt: mission.startAt.toISOString(),
      endAt: mission.endAt.toISOString(),
      status: getStatus(mission, now),
      participation: participation ? serializeParticipation(mission, participation, now) : null,
    };
  });
  return {
    missionOptIn: user.missionOptIn,
    units: listAirConditioners(state, user.id).map(({ id }) => ({
      applianceId: id,
      included: !state.missionExcludedIds.has(id),
    })),
    events: events
      .filter(event => event.status !== 'ended' || event.participation)
      .sort((first, second) => first.startAt.localeCompare(second.startAt)),
  };
}

/** Opts the user out of the active missions, and drops those that they were only reminded of. */
function leaveMissions(state: FakeState, userId: string): void {
  state.participations = state.participations.filter(
    row => row.userId !== userId || row.isEnrolled || row.optedOut,
  );
  for (const mission of state.missions.filter(({ phase }) => phase === 'active')) {
    const participation = findParticipation(state, mission.id, userId);
    if (participation) participation.optedOut = true;
  }
}

export const missionHandlers = {
  getMissions: ({ state, user }) => getOverview(state, user),

  setMissionOptIn({ state, user, body }) {
    user.missionOptIn = body.missionOptIn;
    if (!user.missionOptIn) leaveMissions(state, user.id);
    return getOverview(state, user);
  },

  setEventOptOut({ state, user, params, body: { optedOut } }) {
    const { id, phase } = requireById(state.missions, params.id);
    if (phase === 'ended' || (phase === 'active' && !optedOut)) {
      throw new ApiError('conflict', "It's too late to change that event.");
    }
    ensureParticipation(state, id, user.id).optedOut = optedOut;
    return getOverview(state, user);
  },

  setMissionUnit({ state, user, params, body }) {
    const { id, type } = requireOwnedAppliance(state, user.id, params.id);
    if (type !== 'ac') throw new ApiError('invalid_input', 'Only air conditioners take part.');
    if (body.included) state.missionExcludedIds.delete(id);
    else state.missionExcludedIds.add(id);
    return getOverview(state, user);
  },
} satisfies Partial<Handlers>;
