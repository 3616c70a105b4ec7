import { missionOverviewSchema, type MissionOverview } from '@hearthbeam/contract';
import * as missionsService from '../../infrastructure/services/missions.service';
import { createResourceStore } from './create-resource-store';

export const useMissionsStore = createResourceStore({
  cacheKey: 'missions',
  schema: missionOverviewSchema,
  load: missionsService.getMissions,
  invalidatedBy: 'missions',
});

function storeOverview(overview: MissionOverview): void {
  useMissionsStore.getState().replace(overview);
}

export async function setMissionOptIn(isOptedIn: boolean): Promise<void> {
  storeOverview(await missionsService.setMissionOptIn(isOptedIn));
}

export async function setEventOptOut(eventId: string, isOptedOut: boolean): Promise<void> {
  storeOverview(await missionsService.setEventOptOut(eventId, isOptedOut));
}

export async function setMissionUnit(applianceId: string, isIncluded: boolean): Promise<void> {
  storeOverview(await missionsService.setMissionUnit(applianceId, isIncluded));
}
