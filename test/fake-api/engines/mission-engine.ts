import type { Command, MissionAdjustment, User } from '@hearthbeam/contract';
import { nanoid } from 'nanoid';
import {
  createReminderNotice,
  createStartNotice,
  type NoticeRecipient,
} from '../../../server/src/missions/mission-notices';
import {
  getPhase,
  PARTICIPATING_STATUSES,
  type Mission,
} from '../../../server/src/missions/mission-rows';
import { filterByOwner, requireById } from '../access';
import { addNotice } from '../routes/notices';
import type { FakeState, MissionUnit, StoredAppliance, StoredParticipation } from '../state';
import { advanceCommands, enqueueCommand, isPending } from './command-queue';

export type MissionWindow = Pick<Mission, 'startAt' | 'endAt' | 'offsetC'>;

export function addMission(state: FakeState, window: MissionWindow): void {
  // The server's mission rules read none of the row's other columns.
  const mission = { ...window, id: nanoid(), phase: 'announced', isCancelled: false } as Mission;
  state.missions.push(mission);
}

export function listAirConditioners(state: FakeState, ownerId: string): StoredAppliance[] {
  return filterByOwner(state.appliances, ownerId).filter(({ capabilities }) => capabilities.ac);
}

export function findParticipation(
  state: FakeState,
  missionId: string,
  userId: string,
): StoredParticipation | undefined {
  return state.participations.find(row => row.missionId === missionId && row.userId === userId);
}

export function ensureParticipation(
  state: FakeState,
  missionId: string,
  userId: string,
): StoredParticipation {
  const existingParticipation = findParticipation(state, missionId, userId);
  if (existingParticipation) return existingParticipation;
  const participation = {
    missionId,
    userId,
    optedOut: false,
    isEnrolled: false,
    outcome: null,
    units: [],
  };
  state.participations.push(participation);
  return participation;
}

function listIncludedUnits(state: FakeState, ownerId: string): StoredAppliance[] {
  return listAirConditioners(state, ownerId).filter(({ id }) => !state.missionExcludedIds.has(id));
}

function isAdjustable({ state }: StoredAppliance): boolean {
  return state.power && state.setTempC !== null;
}

function describeRecipient(state: FakeState, { id, timeZone }: User): NoticeRecipient {
  const units = listIncludedUnits(state, id).filter(isAdjustable);
  return { userId: id, timeZone, unitNames: units.map(unit => unit.name) };
}

function sendAdjustment(
  state: FakeState,
  { id, ownerId }: StoredAppliance,
  adjustment: MissionAdjustment | null,
): Command {
  const command = enqueueCommand(
    state,
    { applianceId: id, action: 'mission', params: { adjustment } },
    { userId: ownerId, origin: 'mission', originName: null },
  );
  advanceCommands(state);
  return command;
}

function enrolUnits(state: FakeState, mission: Mission, participation: StoredParticipation): void {
  const adjustment = { offsetC: mission.offsetC, endAt: mission.endAt.toISOString() };
  participation.isEnrolled = true;
  participation.units = listIncludedUnits(state, participation.userId).map(appliance =>
    isAdjustable(appliance)
      ? {
          appliance,
          status: 'pending',
          adjustCommand: sendAdjustment(state, appliance, adjustment),
        }
      : { appliance, status: 'off' },
  );
}

function advancePhase(state: FakeState, mission: Mission): void {
  const previousPhase = mission.phase;
  mission.phase = getPhase(mission, state.clock.now());
  if (mission.phase === previousPhase || mission.phase === 'ended') return;

  const hasStarted = mission.phase === 'active';
  const createNotice = hasStarted ? createStartNotice : createReminderNotice;
  for (const user of state.users.filter(({ missionOptIn }) => missionOptIn)) {
    const participation = ensureParticipation(state, mission.id, user.id);
    if (participation.optedOut) continue;
    addNotice(state, createNotice(mission, describeRecipient(state, user)));
    if (hasStarted) enrolUnits(state, mission, participation);
  }
}

function advanceUnit(
  state: FakeState,
  participation: StoredParticipation,
  unit: MissionUnit,
): void {
  const { appliance, adjustCommand, restoreCommand, status } = unit;
  if (restoreCommand || !PARTICIPATING_STATUSES.includes(status)) return;
  if (!adjustCommand || isPending(adjustCommand)) return;

  if (adjustCommand.status === 'failed') {
    unit.status = 'offline';
  } else if (!appliance.state.mission) {
    unit.status = 'overridden';
    participation.outcome = 'overridden';
  } else {
    const isWithdrawn = participation.optedOut || state.missionExcludedIds.has(appliance.id);
    const hasEnded = requireById(state.missions, participation.missionId).phase === 'ended';
    unit.status = isWithdrawn ? 'withdrawn' : 'adjusted';
    if (isWithdrawn || hasEnded) unit.restoreCommand = sendAdjustment(state, appliance, null);
  }
}

export function advanceMissions(state: FakeState): void {
  for (const mission of state.missions) {
    advancePhase(state, mission);
    for (const participation of state.participations.filter(row => row.missionId === mission.id)) {
      for (const unit of participation.units) advanceUnit(state, participation, unit);
    }
  }
}
