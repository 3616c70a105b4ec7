import { routes, type MissionOverview } from '@hearthbeam/contract';
import { callApi } from '../../data/api-client';

export function getMissions(): Promise<MissionOverview> {
  return callApi(routes.getMissions);
}

export function setMissionOptIn(missionOptIn: boolean): Promise<MissionOverview> {
  return callApi(routes.setMissionOptIn, { body: { missionOptIn } });
}

export function setEventOptOut(eventId: string, optedOut: boolean): Promise<MissionOverview> {
  return callApi(routes.setEventOptOut, { params: { id: eventId }, body: { optedOut } });
}

export function setMissionUnit(applianceId: string, included: boolean): Promise<MissionOverview> {
  return callApi(routes.setMissionUnit, { params: { id: applianceId }, body: { included } });
}
