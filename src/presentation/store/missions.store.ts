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
  const { update, refresh } = useMissionsStore.getState();
  update(() => overview);
  // Each response is the whole overview, and those of two switches can arrive out of order.
  void refresh();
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
